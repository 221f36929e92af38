import isDeepEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import type { Bounds, Point, Size } from '../../geometry/bounds';
import type { PropertyLegend } from '../../analysis/heatMaps/heatMap';
import type { Model, Viewport } from '../../model/records';
import { createCamera, DEFAULT_VIEWPORT } from '../camera/camera';
import { fitView } from '../camera/viewFitting';
import { toCanvasBounds } from '../camera/viewportMath';
import type { CanvasHost } from '../canvasController';
import { getLegendClearance } from '../drawing/legendDrawing';
import type { FramePresenter } from '../frame';
import { createFrameLoop } from '../frameLoop';
import { NO_DRAG_TARGETS, WHOLE_CANVAS_DRAG_TARGET } from '../gestures/dragTargets';
import { INITIAL_TOUCH_RULES } from '../gestures/touchRules';
import type { CanvasEvent } from '../gestures/touchTypes';
import { openScene } from '../scene/openScene';
import { createScenePresenter, type ScenePresenter } from '../scenePresenter';
import { createSlideGestures } from './slideGestures';

/** Above 1, so that a small view is enlarged for an audience. */
const MAX_FIT_ZOOM = 2;
/** A pinch that ends within this factor of the fitted zoom returns to it. */
const FIT_ZOOM_TOLERANCE = 1.05;
/** The fraction of a swipe that the view follows when no view lies in that direction. */
const END_RESISTANCE = 0.25;
/** The fraction of the surface's width over which the next view slides in. */
const ENTRY_FRACTION = 0.3;

export interface SlideProps {
  model: Model;
  viewId: string;
  index: number;
  slideCount: number;
  size: Size;
  /** The part of the surface into which the view is fitted. */
  area: Bounds;
  isPointerOn: boolean;
  isMotionReduced: boolean;
  onSwipe(direction: 'next' | 'previous'): void;
  onTap(): void;
  /** `point` is in surface coordinates, and undefined when the pointer lifts. */
  onPointerMove(point: Point | undefined): void;
}

interface SlideStatus {
  isZoomed: boolean;
  isEmpty: boolean;
  legend?: PropertyLegend;
}

/** A presented view without React or Skia. It never writes to the editor. */
export function createSlideController(host: CanvasHost, initialProps: SlideProps) {
  let props = initialProps;
  let scene = openScene(props.model, props.viewId);
  let fitted = DEFAULT_VIEWPORT;
  let presentScene: ScenePresenter | undefined;
  const status = createStore<SlideStatus>(() => ({ isZoomed: false, isEmpty: false }));
  const camera = createCamera(host.moveCamera);
  const { requestFrame, stop: stopFrames } = createFrameLoop(renderFrame);
  const gestures = createSlideGestures({
    isPointerOn: () => props.isPointerOn,
    preventPan: (pressId) => host.sendPanDecision({ pressId, canPan: false }),
    onPointerMove: (point) => props.onPointerMove(point),
    onSwipe: (direction) => props.onSwipe(direction),
    onTap: () => props.onTap(),
    onSwipeMove(offsetX) {
      const isAtEnd = props.index === (offsetX < 0 ? props.slideCount - 1 : 0);
      camera.jumpTo(shiftFitted(isAtEnd ? offsetX * END_RESISTANCE : offsetX));
      requestFrame();
    },
  });
  const isZoomed = () => camera.getTarget().zoom > fitted.zoom * FIT_ZOOM_TOLERANCE;

  function shiftFitted(offsetX: number): Viewport {
    return { ...fitted, x: fitted.x - offsetX / fitted.zoom };
  }

  function renderFrame(): boolean {
    const viewport = camera.getViewport();
    const surfaceBounds = toCanvasBounds(viewport, { x: 0, y: 0, ...props.size });
    const { zoom } = viewport;
    return !!presentScene?.({ scene, surfaceBounds, zoom, selectedIds: [], handles: [] });
  }

  /** One finger pans only a view that is zoomed in. On a fitted one it swipes. */
  function publishZoomState(): void {
    const canPan = isZoomed() && !props.isPointerOn;
    const dragTargets = canPan ? NO_DRAG_TARGETS : WHOLE_CANVAS_DRAG_TARGET;
    host.sendTouchRules({ ...INITIAL_TOUCH_RULES, dragTargets, minZoom: fitted.zoom });
    status.setState({
      isZoomed: isZoomed(),
      isEmpty: scene.shapes.size === 0,
      legend: scene.legend,
    });
    requestFrame();
  }

  function zoomToFit(): void {
    if (props.isMotionReduced) camera.jumpTo(fitted);
    else if (!isDeepEqual(camera.getTarget(), fitted)) camera.animateTo(fitted);
    publishZoomState();
  }

  /** `entrySide` is 1 for a view that enters from the right, -1 from the left and 0 for no motion. */
  function showFitted(entrySide: number): void {
    const content = scene.getContentBounds() ?? props.area;
    const legendSize = scene.legend && getLegendClearance(scene.legend, props.area.width);
    fitted = fitView(content, props.area, { legendSize, maxZoom: MAX_FIT_ZOOM });
    camera.jumpTo(shiftFitted(entrySide * props.size.width * ENTRY_FRACTION));
    // A frame later, the previous view would show at this viewport.
    renderFrame();
    zoomToFit();
  }

  function handleEvent(event: CanvasEvent): void {
    switch (event.type) {
      case 'press':
        if (!event.stopsMomentum) gestures.startPress(event);
        return;
      case 'move':
        return gestures.movePress(event.point);
      case 'release':
        return gestures.releasePress(event.point);
      case 'cancel':
        return gestures.cancelPress();
      case 'cameraTouch':
        gestures.cancelPress();
        camera.followReport({ ...event, isAnimating: false });
        return requestFrame();
      case 'animationFrame':
      case 'animationEnd':
        camera.followReport({ ...event, isAnimating: event.type === 'animationFrame' });
        return requestFrame();
      case 'end':
        return isZoomed() ? publishZoomState() : zoomToFit();
    }
  }

  return {
    status,
    handleEvent,
    zoomToFit,

    setProps(nextProps: SlideProps): void {
      const previous = props;
      props = nextProps;
      if (props.viewId !== previous.viewId || props.model !== previous.model) {
        scene = openScene(props.model, props.viewId);
        showFitted(Math.sign(props.index - previous.index));
      } else if (!isDeepEqual(props.area, previous.area)) showFitted(0);
      else if (props.isPointerOn !== previous.isPointerOn) publishZoomState();
    },

    /** Presents frames until the returned function is called. */
    start(onFrame: FramePresenter): () => void {
      presentScene = createScenePresenter(onFrame);
      showFitted(0);
      return () => {
        presentScene = undefined;
        gestures.cancelPress();
        stopFrames();
      };
    },
  };
}
