import { expandBounds, getCenter, type Bounds, type Point } from '../../geometry/bounds';
import type { Viewport } from '../../model/records';

// Surface coordinates are points from the top-left corner of the drawing surface.

export const DEFAULT_MIN_ZOOM = 0.25;
const MAX_ZOOM = 4;
const MAX_FIT_ZOOM = 1;
const FIT_MARGIN = 20;
/** Canvas points around revealed content, for its selection outline or mark. */
const OUTLINE_MARGIN = 8;

export function clampZoom(zoom: number, minZoom: number): number {
  'worklet';
  return Math.min(Math.max(zoom, minZoom), MAX_ZOOM);
}

export function toCanvasPoint({ x, y, zoom }: Viewport, surfacePoint: Point): Point {
  'worklet';
  return { x: x + surfacePoint.x / zoom, y: y + surfacePoint.y / zoom };
}

export function toSurfacePoint({ x, y, zoom }: Viewport, canvasPoint: Point): Point {
  'worklet';
  return { x: (canvasPoint.x - x) * zoom, y: (canvasPoint.y - y) * zoom };
}

/** The viewport that shows `canvasPoint` at `surfacePoint`. */
export function anchorViewport(canvasPoint: Point, surfacePoint: Point, zoom: number): Viewport {
  'worklet';
  return {
    x: canvasPoint.x - surfacePoint.x / zoom,
    y: canvasPoint.y - surfacePoint.y / zoom,
    zoom,
  };
}

export function toCanvasBounds(viewport: Viewport, surfaceBounds: Bounds): Bounds {
  return {
    ...toCanvasPoint(viewport, surfaceBounds),
    width: surfaceBounds.width / viewport.zoom,
    height: surfaceBounds.height / viewport.zoom,
  };
}

export function getFitZoom(content: Bounds, area: Bounds): number {
  return Math.min(
    (area.width - 2 * FIT_MARGIN) / Math.max(content.width, 1),
    (area.height - 2 * FIT_MARGIN) / Math.max(content.height, 1),
  );
}

/** Centres `content` in `area`, a part of the surface, enlarged to at most `maxZoom`. */
export function fitViewport(content: Bounds, area: Bounds, maxZoom = MAX_FIT_ZOOM): Viewport {
  const zoom = Math.min(getFitZoom(content, area), maxZoom);
  return anchorViewport(getCenter(content), getCenter(area), zoom);
}

/** How far a window must move along one axis to contain a span with a margin, or to lie within it. */
function getScrollDistance(
  [start, length]: [number, number],
  [windowStart, windowLength]: [number, number],
  margin: number,
): number {
  const toStart = start - windowStart;
  const toEnd = start + length - windowStart - windowLength;
  if (length > windowLength) return Math.max(toStart, 0) + Math.min(toEnd, 0);
  if (toStart >= 0 && toEnd <= 0) return 0;
  const gap = Math.min(margin, (windowLength - length) / 2);
  return toStart < 0 ? toStart - gap : toEnd + gap;
}

/** Pans as little as possible to bring `content` into `area`. `margin` is in surface points. */
export function panViewportTo(
  viewport: Viewport,
  content: Bounds,
  area: Bounds,
  margin: number,
): Viewport {
  const { zoom } = viewport;
  const { x, y, width, height } = toCanvasBounds(viewport, area);
  return {
    x: viewport.x + getScrollDistance([content.x, content.width], [x, width], margin / zoom),
    y: viewport.y + getScrollDistance([content.y, content.height], [y, height], margin / zoom),
    zoom,
  };
}

/** Like `panViewportTo`, but zooms out when `content` is too large. */
export function revealInViewport(
  viewport: Viewport,
  content: Bounds,
  area: Bounds,
  margin: number,
  minZoom: number,
): Viewport {
  const zoom = clampZoom(getFitZoom(content, area), minZoom);
  return zoom < viewport.zoom
    ? anchorViewport(getCenter(content), getCenter(area), zoom)
    : panViewportTo(viewport, expandBounds(content, OUTLINE_MARGIN), area, margin);
}
