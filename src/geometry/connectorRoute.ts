import {
  containsBounds,
  containsPoint,
  expandBounds,
  getCenter,
  translatePoint,
  type Bounds,
  type Point,
} from './bounds';
import { getDistance, interpolatePoint } from './polyline';

const LANE_SPACING = 20;
const MIN_LANE_SPACING = 8;
const LOOP_SIZE = 24;
const LOOP_SPACING = 12;
/** Tools round their coordinates, so an attachment this close to the border counts as on it. */
const BORDER_TOLERANCE = 2;

export interface RouteEnd {
  /** Has no area when the end is a point, such as the middle of another connector. */
  bounds: Bounds;
  attachment?: Point;
  /**
   * With it, a line that faces no side ends this far inside the nearest corner on each axis. Without
   * it, such a line aims at the centre.
   */
  cornerInset?: number;
}

/** A connector's position among those that join the same two ends and have no joints. */
export interface Lane {
  index: number;
  count: number;
}

function clampPoint({ x, y }: Point, bounds: Bounds): Point {
  return {
    x: Math.min(Math.max(x, bounds.x), bounds.x + bounds.width),
    y: Math.min(Math.max(y, bounds.y), bounds.y + bounds.height),
  };
}

/** Where the ray from `inside` towards `outside` leaves the bounds. */
function findExitPoint(bounds: Bounds, inside: Point, outside: Point): Point {
  const limit = clampPoint(outside, bounds);
  const fractionX = limit.x === outside.x ? 1 : (limit.x - inside.x) / (outside.x - inside.x);
  const fractionY = limit.y === outside.y ? 1 : (limit.y - inside.y) / (outside.y - inside.y);
  return interpolatePoint(inside, outside, Math.min(fractionX, fractionY));
}

function findNearestBorderPoint(bounds: Bounds, inside: Point): Point {
  return [
    { x: inside.x, y: bounds.y },
    { x: inside.x, y: bounds.y + bounds.height },
    { x: bounds.x, y: inside.y },
    { x: bounds.x + bounds.width, y: inside.y },
  ].reduce((nearest, point) =>
    getDistance(point, inside) < getDistance(nearest, inside) ? point : nearest,
  );
}

/** The point on the border from which a line leads to `next`, at a right angle where it can. */
function findAnchor({ bounds, attachment, cornerInset }: RouteEnd, next: Point): Point {
  if (attachment && !containsPoint(expandBounds(bounds, -BORDER_TOLERANCE), attachment))
    return clampPoint(attachment, bounds);
  if (containsPoint(bounds, next)) return findNearestBorderPoint(bounds, next);
  if (attachment) return findExitPoint(bounds, attachment, next);
  const nearest = clampPoint(next, bounds);
  const isFacingSide = nearest.x === next.x || nearest.y === next.y;
  if (isFacingSide) return nearest;
  return cornerInset === undefined
    ? findExitPoint(bounds, getCenter(bounds), next)
    : clampPoint(next, expandBounds(bounds, -cornerInset));
}

function getLaneOffset({ index, count }: Lane, availableWidth: number): number {
  return (index - (count - 1) / 2) * Math.min(LANE_SPACING, availableWidth / count);
}

/** The common part of two bounds. A negative width or height is the gap between them. */
function getOverlap(first: Bounds, second: Bounds): Bounds {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  return {
    x,
    y,
    width: Math.min(first.x + first.width, second.x + second.width) - x,
    height: Math.min(first.y + first.height, second.y + second.height) - y,
  };
}

function routeBetweenCorners(source: RouteEnd, target: RouteEnd): Point[] {
  const gapCenter = getCenter(getOverlap(source.bounds, target.bounds));
  const start = findAnchor(source, gapCenter);
  const end = findAnchor(target, gapCenter);
  // An end that aims at its centre does so from the other end.
  return [findAnchor(source, end), findAnchor(target, start)];
}

function routeDiagonally(source: Bounds, target: Bounds, lane: Lane): Point[] {
  const from = getCenter(source);
  const to = getCenter(target);
  if (lane.count === 1) return [findExitPoint(source, from, to), findExitPoint(target, to, from)];
  const width = Math.min(source.width, source.height, target.width, target.height);
  // The sign makes a lane the same line for both directions between two nodes.
  const sign = Math.sign(to.x - from.x || to.y - from.y);
  const scale = (sign * getLaneOffset(lane, width)) / (getDistance(from, to) || 1);
  const offset = { x: (from.y - to.y) * scale, y: (to.x - from.x) * scale };
  const start = translatePoint(from, offset);
  const end = translatePoint(to, offset);
  return [findExitPoint(source, start, end), findExitPoint(target, end, start)];
}

function routeOutwards(inner: Bounds, outer: Bounds, lane: Lane): Point[] {
  const offset = getLaneOffset(lane, Math.min(inner.width, inner.height));
  const start = translatePoint(getCenter(inner), { x: offset, y: offset });
  const end = findNearestBorderPoint(outer, start);
  return [clampPoint(end, inner), end];
}

function routeDirectly(sourceEnd: RouteEnd, targetEnd: RouteEnd, lane: Lane): Point[] {
  const { bounds: source } = sourceEnd;
  const { bounds: target } = targetEnd;
  const overlap = getOverlap(source, target);
  if (overlap.width >= 0 && overlap.height >= 0) {
    if (containsBounds(target, source)) return routeOutwards(source, target, lane);
    if (containsBounds(source, target)) return routeOutwards(target, source, lane).reverse();
  }

  const isVertical = overlap.width > overlap.height;
  const sharedWidth = Math.max(overlap.width, overlap.height);
  const usesCorners = (sourceEnd.cornerInset ?? targetEnd.cornerInset) !== undefined;
  if (usesCorners && sharedWidth < 0 && lane.count === 1)
    return routeBetweenCorners(sourceEnd, targetEnd);
  if (sharedWidth < (lane.count - 1) * MIN_LANE_SPACING * 2)
    return routeDiagonally(source, target, lane);

  const offset = getLaneOffset(lane, sharedWidth);
  const middle = translatePoint(
    getCenter(overlap),
    isVertical ? { x: offset, y: 0 } : { x: 0, y: offset },
  );
  return [findAnchor({ bounds: source }, middle), findAnchor({ bounds: target }, middle)];
}

/** A connector from a node to itself, around the top-right corner. */
export function computeLoopRoute({ x, y, width, height }: Bounds, lane: Lane): Point[] {
  const size = LOOP_SIZE + lane.index * LOOP_SPACING;
  const right = x + width;
  const exitX = right - Math.min(size + LOOP_SPACING, width * 0.8);
  const entryY = y + Math.min(size - LOOP_SPACING / 2, height * 0.8);
  return [
    { x: exitX, y },
    { x: exitX, y: y - size },
    { x: right + size, y: y - size },
    { x: right + size, y: entryY },
    { x: right, y: entryY },
  ];
}

/** The polyline of a connector: a point on the source, the joints, and a point on the target. */
export function computeRoute(
  source: RouteEnd,
  target: RouteEnd,
  joints: readonly Point[],
  lane: Lane,
): Point[] {
  const [firstJoint] = joints;
  const lastJoint = joints.at(-1);
  if (firstJoint && lastJoint)
    return [findAnchor(source, firstJoint), ...joints, findAnchor(target, lastJoint)];
  if (source.attachment) {
    const end = findAnchor(target, source.attachment);
    return [findAnchor(source, end), end];
  }
  if (target.attachment) return computeRoute(target, source, [], lane).reverse();
  return routeDirectly(source, target, lane);
}
