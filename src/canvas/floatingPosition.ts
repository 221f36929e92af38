import type { Bounds, Point, Size } from '../geometry/bounds';
import type { Viewport } from '../model/records';
import { toSurfacePoint } from './camera/viewportMath';

const EDGE_MARGIN = 8;

function clampToSpan(start: number, length: number, spanStart: number, spanLength: number): number {
  'worklet';
  const maxStart = spanStart + spanLength - length - EDGE_MARGIN;
  return Math.round(Math.max(Math.min(start, maxStart), spanStart + EDGE_MARGIN));
}

/** The surface position of a view that is centred on `canvasPoint`, as far as `area` allows. */
export function getFloatingPosition(
  canvasPoint: Point,
  viewport: Viewport,
  size: Size,
  area: Bounds,
): Point {
  'worklet';
  const { x, y } = toSurfacePoint(viewport, canvasPoint);
  return {
    x: clampToSpan(x - size.width / 2, size.width, area.x, area.width),
    y: clampToSpan(y - size.height / 2, size.height, area.y, area.height),
  };
}
