import type { Point } from '../geometry/bounds';
import { getDistance, getSegments, interpolatePoint } from '../geometry/polyline';

/** The positions of one pointer from touch-down to lift. */
export type InkStroke = readonly Point[];

/** The middle of a short piece of ink, and the piece's direction in radians. */
export interface InkSample extends Point {
  angle: number;
}

export function getStrokeLength(stroke: InkStroke): number {
  return getSegments(stroke).reduce((sum, segment) => sum + getDistance(...segment), 0);
}

/** Points `spacing` apart along `stroke`, so that drawing speed and event rate have no effect. */
function resampleStroke(stroke: InkStroke, spacing: number): Point[] {
  const points = stroke.slice(0, 1);
  let offset = spacing;
  for (const segment of getSegments(stroke)) {
    const length = getDistance(...segment);
    for (; offset <= length; offset += spacing)
      points.push(interpolatePoint(...segment, offset / length));
    offset -= length;
  }
  return points;
}

/** Cuts `strokes` into about `sampleCount` pieces of equal length. */
export function sampleInk(strokes: readonly InkStroke[], sampleCount: number): InkSample[] {
  const spacing = strokes.reduce((sum, stroke) => sum + getStrokeLength(stroke), 0) / sampleCount;
  if (spacing === 0) return [];
  return strokes
    .flatMap((stroke) => getSegments(resampleStroke(stroke, spacing)))
    .map(([start, end]) => ({
      ...interpolatePoint(start, end, 0.5),
      angle: Math.atan2(end.y - start.y, end.x - start.x),
    }));
}

/**
 * The dominant direction of `samples`, where directions that differ by 1 / `symmetryOrder` of a
 * turn count as equal. `concentration` is 1 when all samples have it, and 0 for a circle.
 */
export function findDominantDirection(samples: readonly InkSample[], symmetryOrder: number) {
  const x = samples.reduce((sum, { angle }) => sum + Math.cos(symmetryOrder * angle), 0);
  const y = samples.reduce((sum, { angle }) => sum + Math.sin(symmetryOrder * angle), 0);
  return {
    angle: Math.atan2(y, x) / symmetryOrder,
    concentration: Math.hypot(x, y) / samples.length,
  };
}

export function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}
