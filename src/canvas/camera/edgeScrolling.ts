import type { Bounds, Point } from '../../geometry/bounds';

const EDGE_WIDTH = 32;
/** Surface points per millisecond, reached at the very edge. */
const MAX_SPEED = 0.7;

function getAxisVelocity(position: number, origin: number, start: number, length: number): number {
  const startDepth = start + EDGE_WIDTH - position;
  const endDepth = position - (start + length - EDGE_WIDTH);
  // A drag that begins near an edge and leads away from it must not scroll.
  if (startDepth > 0 && position < origin) return -MAX_SPEED * Math.min(startDepth / EDGE_WIDTH, 1);
  if (endDepth > 0 && position > origin) return MAX_SPEED * Math.min(endDepth / EDGE_WIDTH, 1);
  return 0;
}

/** The scrolling velocity for a drag from `origin` that is now at `pointer`, in surface coordinates. */
export function getEdgeScrollVelocity(pointer: Point, origin: Point, area: Bounds): Point {
  return {
    x: getAxisVelocity(pointer.x, origin.x, area.x, area.width),
    y: getAxisVelocity(pointer.y, origin.y, area.y, area.height),
  };
}
