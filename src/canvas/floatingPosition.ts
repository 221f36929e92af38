import type { Bounds, Point, Size } from '../geometry/bounds';
import type { Viewport } from '../model/records';
import { toSurfacePoint } from './camera/viewportMath';

const EDGE_MARGIN = 8;
/** Clears the touch targets of the handles around the anchor. */
const ANCHOR_GAP = 26;

export type Placement = 'centered' | 'adjacent';

function clampToSpan(start: number, length: number, spanStart: number, spanLength: number): number {
  'worklet';
  const maxStart = spanStart + spanLength - length - EDGE_MARGIN;
  return Math.round(Math.max(Math.min(start, maxStart), spanStart + EDGE_MARGIN));
}

/** The surface position of a view over `anchor`, or below it, or above it, and always inside `area`. */
export function getFloatingPosition(
  anchor: Bounds,
  viewport: Viewport,
  size: Size,
  area: Bounds,
  placement: Placement,
): Point {
  'worklet';
  const { x: left, y: top } = toSurfacePoint(viewport, anchor);
  const bottom = top + anchor.height * viewport.zoom;
  const fitsBelow = bottom + ANCHOR_GAP + size.height + EDGE_MARGIN <= area.y + area.height;
  const adjacentY = fitsBelow ? bottom + ANCHOR_GAP : top - ANCHOR_GAP - size.height;
  const x = left + (anchor.width * viewport.zoom - size.width) / 2;
  const y = placement === 'centered' ? (top + bottom - size.height) / 2 : adjacentY;
  return {
    x: clampToSpan(x, size.width, area.x, area.width),
    y: clampToSpan(y, size.height, area.y, area.height),
  };
}
