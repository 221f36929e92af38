import type { Bounds, Point } from './bounds';

/** Tools round their coordinates, so a smaller slope counts as none. */
const ALIGNMENT_TOLERANCE = 1;

export interface AnchoredEnd {
  bounds: Bounds;
  /** The point on the border at which the connector starts or ends. */
  anchor: Point;
}

function leavesHorizontally({ bounds, anchor }: AnchoredEnd): boolean {
  const sideDistance = Math.min(anchor.x - bounds.x, bounds.x + bounds.width - anchor.x);
  const edgeDistance = Math.min(anchor.y - bounds.y, bounds.y + bounds.height - anchor.y);
  return sideDistance < edgeDistance;
}

/** Joins two anchors in right angles, and meets both borders at a right angle. */
export function computeManhattanRoute(source: AnchoredEnd, target: AnchoredEnd): Point[] {
  const { anchor: start } = source;
  const { anchor: end } = target;
  if (Math.min(Math.abs(end.x - start.x), Math.abs(end.y - start.y)) < ALIGNMENT_TOLERANCE)
    return [start, end];

  const startsHorizontally = leavesHorizontally(source);
  if (startsHorizontally !== leavesHorizontally(target))
    return [start, startsHorizontally ? { x: end.x, y: start.y } : { x: start.x, y: end.y }, end];
  const x = (start.x + end.x) / 2;
  const y = (start.y + end.y) / 2;
  return startsHorizontally
    ? [start, { x, y: start.y }, { x, y: end.y }, end]
    : [start, { x: start.x, y }, { x: end.x, y }, end];
}
