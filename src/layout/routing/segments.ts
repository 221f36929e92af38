import type { Step } from './pathSearch';
import type { Strip } from './tileGrid';

/** A straight part of a route. */
export interface RouteSegment {
  routeIndex: number;
  isHorizontal: boolean;
  /** 1 when the route runs right or down here, and -1 otherwise. */
  sign: number;
  strip: Strip;
  /** Where the segment starts and ends: the index of the strip it bends in, or a half at a node. */
  from: number;
  to: number;
  previous: RouteSegment | undefined;
  next: RouteSegment | undefined;
  /** The y of a horizontal segment, or the x of a vertical one. */
  track: number;
}

export function splitIntoSegments(path: readonly Step[], routeIndex: number): RouteSegment[] {
  const segments: RouteSegment[] = [];
  let segment: RouteSegment | undefined;
  for (const { lane, sign } of path) {
    const { isHorizontal, strip, tile } = lane;
    const index = (isHorizontal ? tile.column : tile.row).index;
    if (segment?.isHorizontal !== isHorizontal) {
      const previous: RouteSegment | undefined = segment;
      const from = previous ? index - sign : index - sign / 2;
      segment = {
        routeIndex,
        isHorizontal,
        sign,
        strip,
        from,
        to: index,
        previous,
        next: undefined,
        track: strip.center,
      };
      if (previous) previous.next = segment;
      segments.push(segment);
    }
    segment.to = index;
  }
  if (segment) segment.to -= segment.sign / 2;
  return segments;
}

/** A position on a route, and whether it is being followed toward the route's target. */
interface Cursor {
  segment: RouteSegment;
  isForward: boolean;
}

function getHeading({ segment, isForward }: Cursor): number {
  return isForward ? segment.sign : -segment.sign;
}

function getNextCursor({ segment, isForward }: Cursor): Cursor | undefined {
  const next = isForward ? segment.next : segment.previous;
  return next && { segment: next, isForward };
}

function getEndDistance(cursor: Cursor): number {
  return getHeading(cursor) * (cursor.isForward ? cursor.segment.to : cursor.segment.from);
}

/** 1 when the higher tracks of the cursor's strip are on its right-hand side, and -1 otherwise. */
function getRightHandSign(cursor: Cursor): number {
  return cursor.segment.isHorizontal ? getHeading(cursor) : -getHeading(cursor);
}

/** 1 for a right turn, -1 for a left turn and 0 at the end of the route. */
function getTurn(cursor: Cursor, next: Cursor | undefined): number {
  return next ? getHeading(next) * getRightHandSign(cursor) : 0;
}

/**
 * Follows two routes in one direction until they diverge. The result is 1 when the first must be on
 * the right-hand side not to cross there, -1 for the left-hand side, and 0 when they end together.
 */
function findSideAtDivergence(firstStart: Cursor, secondStart: Cursor): number {
  let first: Cursor | undefined = firstStart;
  let second: Cursor | undefined = secondStart;
  while (first && second) {
    const firstNext = getNextCursor(first);
    const secondNext = getNextCursor(second);
    const firstTurn = getTurn(first, firstNext);
    const secondTurn = getTurn(second, secondNext);
    const lead = getEndDistance(first) - getEndDistance(second);
    if (lead !== 0) return lead < 0 ? firstTurn : -secondTurn;
    if (firstTurn !== secondTurn) return firstTurn;
    first = firstNext;
    second = secondNext;
  }
  return 0;
}

const CROSSING_PREFERENCE_WEIGHT = 10;

/**
 * Positive when `first` should have the higher track of two overlapping segments. The magnitude is
 * 1 when the order adds no crossing in itself, but must be the same all along the shared path.
 * `first` must belong to the route with the lower index.
 */
export function getOrderPreference(first: RouteSegment, second: RouteSegment): number {
  const isSameHeading = first.sign === second.sign;
  const forward = { segment: first, isForward: true };
  const forwardSide = findSideAtDivergence(forward, { segment: second, isForward: isSameHeading });
  const backwardSide = -findSideAtDivergence(
    { segment: first, isForward: false },
    { segment: second, isForward: !isSameHeading },
  );
  const agreement = Math.sign(forwardSide + backwardSide);
  if (agreement !== 0) return getRightHandSign(forward) * agreement * CROSSING_PREFERENCE_WEIGHT;
  return getRightHandSign(forward) * (forwardSide || -1);
}
