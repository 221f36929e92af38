import { getUnionBounds, type Bounds, type Point } from '../geometry/bounds';
import { getDistanceToPolyline } from '../geometry/polyline';
import {
  findDominantDirection,
  rotatePoint,
  sampleInk,
  type InkSample,
  type InkStroke,
} from './ink';

const SAMPLE_COUNT = 80;
const DEGREE = Math.PI / 180;
const MAX_TILT = 30 * DEGREE;
const MAX_ASPECT_RATIO = 10;
/** Ink that deviates further from an axis belongs to a corner, not to a side. */
const MAX_SIDE_DEVIATION = 25 * DEGREE;
/** A square has a concentration of 1, and a hand-drawn circle of about 0.15. */
const MIN_RIGHT_ANGLE_CONCENTRATION = 0.42;
const MIN_SIDE_COVERAGE = 0.25;
const MIN_MEAN_SIDE_COVERAGE = 0.62;
/** As a fraction of the box's size. */
const MAX_OUTLINE_DISTANCE = 0.17;
/** The remainder may be overshoot. */
const MIN_OUTLINE_SAMPLE_FRACTION = 0.8;

type Axis = keyof Point;

interface Side {
  /** The side's coordinate on the axis that it crosses. */
  position: number;
  length: number;
}

/** The directions of the horizontal and the vertical ink. A quick rectangle is a parallelogram. */
function findSideDirections(strokes: readonly InkStroke[]) {
  const samples = sampleInk(strokes, SAMPLE_COUNT);
  const isHorizontal = ({ angle }: InkSample) => Math.abs(Math.tan(angle)) < 1;
  const verticalSamples = samples.filter((sample) => !isHorizontal(sample));
  return {
    horizontal: findDominantDirection(samples.filter(isHorizontal), 2).angle,
    vertical: findDominantDirection(verticalSamples, 2).angle,
  };
}

/** Maps `strokes` onto the unit square. Undefined when they are too tilted or too flat for a box. */
function normalizeStrokes(strokes: readonly InkStroke[]): InkStroke[] | undefined {
  const { horizontal, vertical } = findSideDirections(strokes);
  if (Math.abs(horizontal) > MAX_TILT || Math.abs(vertical) < Math.PI / 2 - MAX_TILT)
    return undefined;
  const uprightStrokes = strokes.map((stroke) =>
    stroke.map((point) => ({
      x: rotatePoint(point, -vertical).y,
      y: rotatePoint(point, -horizontal).y,
    })),
  );
  const bounds = getUnionBounds(uprightStrokes.flat());
  if (!bounds) return undefined;
  const { x, y, width, height } = bounds;
  if (Math.max(width / height, height / width) > MAX_ASPECT_RATIO) return undefined;
  return uprightStrokes.map((stroke) =>
    stroke.map((point) => ({ x: (point.x - x) / width, y: (point.y - y) / height })),
  );
}

/** The side that runs along `axis`, in the lower or upper half of the unit square. */
function findSide(samples: readonly InkSample[], axis: Axis, half: 'lower' | 'upper'): Side {
  const crossAxis = axis === 'x' ? 'y' : 'x';
  const getDeviationSine = axis === 'x' ? Math.sin : Math.cos;
  const sideSamples = samples
    .filter(({ angle }) => Math.abs(getDeviationSine(angle)) < Math.sin(MAX_SIDE_DEVIATION))
    .filter((sample) => (half === 'lower' ? sample[crossAxis] < 0.5 : sample[crossAxis] >= 0.5))
    .sort((first, second) => first[crossAxis] - second[crossAxis]);
  const medianSample = sideSamples[Math.floor(sideSamples.length / 2)];
  if (!medianSample) return { position: half === 'lower' ? 0 : 1, length: 0 };
  const coordinates = sideSamples.map((sample) => sample[axis]);
  return {
    position: medianSample[crossAxis],
    length: Math.max(...coordinates) - Math.min(...coordinates),
  };
}

/** Whether `samples`, in the unit square, have four sides and little else. */
function hasFourSides(samples: readonly InkSample[]): boolean {
  const top = findSide(samples, 'x', 'lower');
  const bottom = findSide(samples, 'x', 'upper');
  const left = findSide(samples, 'y', 'lower');
  const right = findSide(samples, 'y', 'upper');
  const coverages = [
    ...[top, bottom].map(({ length }) => length / (right.position - left.position)),
    ...[left, right].map(({ length }) => length / (bottom.position - top.position)),
  ];
  const meanCoverage = coverages.reduce((sum, coverage) => sum + Math.min(coverage, 1), 0) / 4;
  if (Math.min(...coverages) < MIN_SIDE_COVERAGE || meanCoverage < MIN_MEAN_SIDE_COVERAGE)
    return false;

  const outline = [
    { x: left.position, y: top.position },
    { x: right.position, y: top.position },
    { x: right.position, y: bottom.position },
    { x: left.position, y: bottom.position },
    { x: left.position, y: top.position },
  ];
  const outlineSamples = samples.filter(
    (sample) => getDistanceToPolyline(sample, outline) < MAX_OUTLINE_DISTANCE,
  );
  return outlineSamples.length >= MIN_OUTLINE_SAMPLE_FRACTION * samples.length;
}

/** The bounds of the rectangle that `strokes` draw together, in any order and direction. */
export function recognizeBox(strokes: readonly InkStroke[]): Bounds | undefined {
  const unitStrokes = normalizeStrokes(strokes);
  if (!unitStrokes) return undefined;
  const samples = sampleInk(unitStrokes, SAMPLE_COUNT);
  const isRectilinear =
    findDominantDirection(samples, 4).concentration >= MIN_RIGHT_ANGLE_CONCENTRATION;
  return isRectilinear && hasFourSides(samples) ? getUnionBounds(strokes.flat()) : undefined;
}
