import isDeepEqual from 'fast-deep-equal';

import type { PropertyLegend } from '../../analysis/heatMaps/heatMap';
import {
  getCenter,
  getUnionBounds,
  translatePoint,
  type Bounds,
  type Point,
} from '../../geometry/bounds';
import type { Viewport } from '../../model/records';
import type { ScrollStep } from '../../services/hardwareInput';
import { getLegendClearance } from '../drawing/legendDrawing';
import type { GestureContext } from '../gestures/gestureContext';
import type { Shape } from '../scene/shapes';
import { DEFAULT_VIEWPORT, type Camera } from './camera';
import { fitView } from './viewFitting';
import {
  anchorViewport,
  clampZoom,
  DEFAULT_MIN_ZOOM,
  panViewportTo,
  revealInViewport,
  toCanvasPoint,
} from './viewportMath';

/** Surface points around a revealed item, for its handles and its menu. */
const REVEAL_MARGIN = 72;

interface CameraCommandHost {
  getContext(): GestureContext;
  /** The uncovered part of the surface. */
  getVisibleArea(): Bounds;
  getReservedWidth(): number | undefined;
  getGhosts(): readonly Shape[];
  requestFrame(): void;
}

function includeShapes(bounds: Bounds | undefined, shapes: readonly Shape[]): Bounds | undefined {
  if (shapes.length === 0) return bounds;
  return getUnionBounds(shapes.map((shape) => shape.bounds).concat(bounds ?? []));
}

/** The camera moves that do not come from a touch. Each stores its destination at once. */
export function createCameraCommands(camera: Camera, host: CameraCommandHost) {
  function getContentBounds(): Bounds | undefined {
    return includeShapes(host.getContext().scene.getContentBounds(), host.getGhosts());
  }

  function getMinZoom(): number {
    return Math.min(getFittedViewport().zoom, DEFAULT_MIN_ZOOM);
  }

  function storeViewport(): void {
    const { scene, editor, delegate } = host.getContext();
    const viewport = camera.getTarget();
    if (!isDeepEqual(viewport, editor.viewports.get(scene.viewId)))
      editor.setViewport(scene.viewId, viewport);
    delegate.onZoomChange(viewport.zoom);
  }

  function moveTo(viewport: Viewport): void {
    if (isDeepEqual(viewport, camera.getTarget())) return;
    if (host.getContext().delegate.isMotionReduced) camera.jumpTo(viewport);
    else camera.animateTo(viewport);
    storeViewport();
    host.requestFrame();
  }

  function getFittedViewport(): Viewport {
    return fitBesideLegend(host.getContext().scene.legend);
  }

  function fitBesideLegend(legend: PropertyLegend | undefined): Viewport {
    const content = getContentBounds();
    const area = host.getVisibleArea();
    if (!content) return anchorViewport(DEFAULT_VIEWPORT, area, 1);
    const legendSize = legend && getLegendClearance(legend, area.width);
    return fitView(content, area, { legendSize, reservedWidth: host.getReservedWidth() });
  }

  /** Pans, and zooms out where `content` needs it. */
  function revealBounds(content: Bounds): void {
    const area = host.getVisibleArea();
    moveTo(revealInViewport(camera.getTarget(), content, area, REVEAL_MARGIN, getMinZoom()));
  }

  return {
    storeViewport,
    getMinZoom,
    getContentBounds,
    isFitted: () =>
      getContentBounds() !== undefined && isDeepEqual(camera.getTarget(), getFittedViewport()),

    /** Shows the active view where it was left, or fitted when it is opened for the first time. */
    restoreViewport(): void {
      const { scene, editor } = host.getContext();
      const stored = editor.viewports.get(scene.viewId);
      camera.jumpTo(stored ?? getFittedViewport());
    },

    zoomToFit: () => moveTo(getFittedViewport()),

    /** Keeps a fitted view clear of a legend that appeared or changed its size. */
    followLegend(previousLegend: PropertyLegend | undefined): void {
      if (isDeepEqual(previousLegend, host.getContext().scene.legend)) return;
      if (isDeepEqual(camera.getTarget(), fitBesideLegend(previousLegend)))
        moveTo(getFittedViewport());
    },

    setZoom(zoom: number): void {
      const center = getCenter(host.getVisibleArea());
      moveTo(
        anchorViewport(
          toCanvasPoint(camera.getTarget(), center),
          center,
          clampZoom(zoom, getMinZoom()),
        ),
      );
    },

    /** Keeps the canvas point under the pointer there while it zooms. */
    applyScroll({ point, offset, scale }: ScrollStep): void {
      const viewport = camera.getViewport();
      const zoom = scale === 1 ? viewport.zoom : clampZoom(viewport.zoom * scale, getMinZoom());
      camera.jumpTo(
        anchorViewport(toCanvasPoint(viewport, point), translatePoint(point, offset), zoom),
      );
      storeViewport();
    },

    revealBounds,

    revealItems(ids: readonly string[]): void {
      const ghosts = host.getGhosts().filter(({ id }) => ids.includes(id));
      const content = includeShapes(host.getContext().scene.getBounds(ids), ghosts);
      if (content) revealBounds(content);
    },

    /** Shows `canvasPoint` at the centre of the visible area, without an animation. */
    centerOn(canvasPoint: Point): void {
      const { zoom } = camera.getTarget();
      camera.jumpTo(anchorViewport(canvasPoint, getCenter(host.getVisibleArea()), zoom));
      storeViewport();
    },

    /** Does not change the zoom. */
    keepVisible(content: Bounds): void {
      moveTo(panViewportTo(camera.getTarget(), content, host.getVisibleArea(), REVEAL_MARGIN));
    },
  };
}
