import type { Bounds, Point } from '../../geometry/bounds';
import type { CellTable } from './cellTable';
import type { Link, Vertex } from './siblingGraph';

// These functions run for every move. Without a JIT, comparisons are faster than Math.abs and Math.min.

// Costs are in bends: a placement that costs 1 more is as bad as one more bend.
const COLUMN_COST = 0.5;
const ROW_COST = 0.4;
const BLOCKED_LINE_COST = 2;
const BLOCKED_CORNER_COST = 0.7;
const CROSSING_COST = 3;
const TOUCHING_COST = 1;
const OUTSIDE_FRAME_COST = 2.4;

/** The straight line between the end cells of a link, with its current costs. */
export interface LinkLine {
  link: Link;
  startX: number;
  startY: number;
  endX: number;
  endY: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
  /** The shape cost and the detour cost. */
  cost: number;
  /** The sum of getConflictCost with all other lines. */
  conflictCost: number;
}

/** Follows the current position of the link's vertices. */
export function updateLine(line: LinkLine): void {
  const { source, sourceOffset, target, targetOffset } = line.link;
  const startX = source.x + sourceOffset.x;
  const startY = source.y + sourceOffset.y;
  const endX = target.x + targetOffset.x;
  const endY = target.y + targetOffset.y;
  line.startX = startX;
  line.startY = startY;
  line.endX = endX;
  line.endY = endY;
  line.left = startX < endX ? startX : endX;
  line.right = startX < endX ? endX : startX;
  line.top = startY < endY ? startY : endY;
  line.bottom = startY < endY ? endY : startY;
}

export function createLine(link: Link): LinkLine {
  const line = {
    link,
    startX: 0,
    startY: 0,
    endX: 0,
    endY: 0,
    left: 0,
    top: 0,
    right: 0,
    bottom: 0,
    cost: 0,
    conflictCost: 0,
  };
  updateLine(line);
  return line;
}

/** The cost of a link's length, of its bend if its ends are not aligned, and of its direction. */
export function getShapeCost(link: Link): number {
  const { source, target, direction } = link;
  const deltaX = target.x + link.targetOffset.x - source.x - link.sourceOffset.x;
  const deltaY = target.y + link.targetOffset.y - source.y - link.sourceOffset.y;
  const cost =
    (deltaX < 0 ? -deltaX : deltaX) * COLUMN_COST +
    (deltaY < 0 ? -deltaY : deltaY) * ROW_COST +
    (deltaX !== 0 && deltaY !== 0 ? 1 : 0);
  if (direction === 'any') return cost;

  const advance = direction === 'right' ? deltaX : direction === 'down' ? deltaY : -deltaY;
  if (advance > 0) return cost;
  return cost + (advance === 0 ? 1 : 2) * link.directionCost;
}

/** The cost of the columns and rows by which `vertex`, at this position, overflows `frame`. */
export function getFrameCost(frame: Bounds, vertex: Vertex, { x, y }: Point): number {
  const overflowX = Math.max(0, frame.x - x, x + vertex.width - frame.x - frame.width);
  const overflowY = Math.max(0, frame.y - y, y + vertex.height - frame.y - frame.height);
  return (overflowX + overflowY) * OUTSIDE_FRAME_COST;
}

function isRangeBlocked(
  table: CellTable,
  { source, target }: Link,
  left: number,
  top: number,
  right: number,
  bottom: number,
): boolean {
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const occupant = table.getOccupant(x, y);
      if (occupant && occupant !== source && occupant !== target) return true;
    }
  }
  return false;
}

/** The cost of the additional bends when other vertices block the straight or L-shaped route. */
export function getDetourCost(line: LinkLine, table: CellTable): number {
  const { link, left, top, right, bottom } = line;
  if (right - left + bottom - top <= 1) return 0;
  if (left === right || top === bottom)
    return isRangeBlocked(table, link, left, top, right, bottom) ? BLOCKED_LINE_COST : 0;
  const { startX, startY, endX, endY } = line;
  const isBlocked =
    (isRangeBlocked(table, link, left, startY, right, startY) ||
      isRangeBlocked(table, link, endX, top, endX, bottom)) &&
    (isRangeBlocked(table, link, startX, top, startX, bottom) ||
      isRangeBlocked(table, link, left, endY, right, endY));
  return isBlocked ? BLOCKED_CORNER_COST : 0;
}

/** The cost of two lines that cross, or of one that ends on the other. */
function getConflictCost(first: LinkLine, second: LinkLine): number {
  const firstX = first.endX - first.startX;
  const firstY = first.endY - first.startY;
  const secondX = second.endX - second.startX;
  const secondY = second.endY - second.startY;
  const offsetX = second.startX - first.startX;
  const offsetY = second.startY - first.startY;
  const determinant = firstX * secondY - firstY * secondX;
  if (determinant === 0) return 0;
  // The fractions of each line's length at which they intersect.
  const alongFirst = (offsetX * secondY - offsetY * secondX) / determinant;
  if (alongFirst < 0 || alongFirst > 1) return 0;
  const alongSecond = (offsetX * firstY - offsetY * firstX) / determinant;
  if (alongSecond < 0 || alongSecond > 1) return 0;
  const isAtEnd = alongFirst === 0 || alongFirst === 1 || alongSecond === 0 || alongSecond === 1;
  return isAtEnd ? TOUCHING_COST : CROSSING_COST;
}

/**
 * Sums the conflicts of `line` with `lines`. An `updateSign` of 1 also adds each conflict to the
 * other line's `conflictCost`, and -1 subtracts it. Stops once the sum exceeds `maxSum`.
 */
export function sumConflictCosts(
  line: LinkLine,
  lines: readonly LinkLine[],
  updateSign: -1 | 0 | 1 = 0,
  maxSum = Infinity,
): number {
  const { left, top, right, bottom } = line;
  const { source, target } = line.link;
  let sum = 0;
  for (const other of lines) {
    if (other.left > right || other.right < left || other.top > bottom || other.bottom < top)
      continue;
    const { source: otherSource, target: otherTarget } = other.link;
    if (otherSource === source || otherSource === target) continue;
    if (otherTarget === source || otherTarget === target) continue;
    const cost = getConflictCost(line, other);
    if (cost === 0) continue;
    other.conflictCost += updateSign * cost;
    sum += cost;
    if (sum > maxSum) break;
  }
  return sum;
}

/** True when the line is as short and as straight as it can be, and runs in its direction. */
export function hasMinimalCost(line: LinkLine): boolean {
  return line.cost + line.conflictCost <= COLUMN_COST;
}
