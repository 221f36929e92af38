import { getUnionBounds, type Point } from '../geometry/bounds';
import {
  findDominantDirection,
  getStrokeLength,
  rotatePoint,
  sampleInk,
  type InkStroke,
} from './ink';

const SAMPLE_COUNT = 240;
/** The letters W and M have four passes. */
const MIN_PASS_COUNT = 5;
/** A pass spans at least this fraction of the scribble's extent along the passes. */
const MIN_PASS_FRACTION = 0.25;
/** A five-pointed star also has five passes, but in five directions. */
const MIN_PARALLEL_CONCENTRATION = 0.45;
/** The ink's length over its bounds' perimeter. A curly brace has five passes, and about 0.6. */
const MIN_PARALLEL_FILL_RATIO = 0.9;
/** From this ratio the ink fills its bounds, whatever its directions. */
const MIN_FILL_RATIO = 2.5;

/** How many alternating runs of at least `minDistance` the `points` make along the x axis. */
function countPasses(points: readonly Point[], minDistance: number): number {
  let passCount = 0;
  let direction = 0;
  let [minX, maxX] = [Infinity, -Infinity];
  for (const { x } of points) {
    minX = Math.min(minX, x);
    maxX = Math.max(maxX, x);
    const isTurningForward = direction !== 1 && x - minX >= minDistance;
    const isTurningBackward = direction !== -1 && maxX - x >= minDistance;
    if (isTurningForward || isTurningBackward) {
      passCount += 1;
      direction = isTurningForward ? 1 : -1;
      [minX, maxX] = [x, x];
    }
  }
  return passCount;
}

/** Whether `stroke` goes back and forth, or round and round, as when striking something out. */
export function isScribble(stroke: InkStroke): boolean {
  const samples = sampleInk([stroke], SAMPLE_COUNT);
  const { angle, concentration } = findDominantDirection(samples, 2);
  const alignedPoints = samples.map((sample) => rotatePoint(sample, -angle));
  const bounds = getUnionBounds(alignedPoints);
  if (!bounds || countPasses(alignedPoints, MIN_PASS_FRACTION * bounds.width) < MIN_PASS_COUNT)
    return false;
  const fillRatio = getStrokeLength(stroke) / (2 * (bounds.width + bounds.height));
  const isParallel = concentration >= MIN_PARALLEL_CONCENTRATION;
  return fillRatio >= (isParallel ? MIN_PARALLEL_FILL_RATIO : MIN_FILL_RATIO);
}
