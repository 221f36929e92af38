import { getCenter, isOverlapping, type Bounds, type Point } from './bounds';

export type Segment = readonly [start: Point, end: Point];

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function getSegments(points: readonly Point[]): Segment[] {
  return points.slice(1).map((end, index) => [points[index] ?? end, end]);
}

export function getPolylineLength(points: readonly Point[]): number {
  return getSegments(points).reduce((sum, segment) => sum + getDistance(...segment), 0);
}

export function getSegmentBounds([start, end]: Segment): Bounds {
  return {
    x: Math.min(start.x, end.x),
    y: Math.min(start.y, end.y),
    width: Math.abs(end.x - start.x),
    height: Math.abs(end.y - start.y),
  };
}

/** True when `segment` passes through the inside of `bounds`. */
export function intersectsSegment(bounds: Bounds, segment: Segment): boolean {
  if (!isOverlapping(bounds, getSegmentBounds(segment))) return false;
  const [start, end] = segment;
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const center = getCenter(bounds);
  // Both are distances along the segment's normal, times the segment's length.
  const centerDistance = Math.abs(deltaX * (center.y - start.y) - deltaY * (center.x - start.x));
  const halfExtent = (Math.abs(deltaX) * bounds.height + Math.abs(deltaY) * bounds.width) / 2;
  return centerDistance < halfExtent;
}

function getDistanceToSegment(point: Point, [start, end]: Segment): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY || 1;
  const fraction = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  return getDistance(point, interpolatePoint(start, end, Math.min(Math.max(fraction, 0), 1)));
}

export function getDistanceToPolyline(point: Point, points: readonly Point[]): number {
  return Math.min(...getSegments(points).map((segment) => getDistanceToSegment(point, segment)));
}

/** The point at `fraction` of the polyline's length, and the segment that it lies on. */
export function locateOnPolyline(
  points: readonly Point[],
  fraction: number,
): { point: Point; segment: Segment } {
  const segments = getSegments(points);
  let remainingLength = fraction * getPolylineLength(points);
  for (const segment of segments) {
    const length = getDistance(...segment);
    if (remainingLength <= length || segment === segments.at(-1))
      return { point: interpolatePoint(...segment, remainingLength / (length || 1)), segment };
    remainingLength -= length;
  }
  throw new RangeError(`points must have at least 2 entries, got ${points.length}`);
}
