import { expandBounds, translatePoint, type Bounds, type Point } from '../../geometry/bounds';
import type { Segment } from '../../geometry/polyline';
import type { Scene } from '../scene/scene';

/** Only nodes within this distance give guides, so a frame's cost does not depend on the view's size. */
const SEARCH_DISTANCE = 280;
/** Two lines closer than this count as aligned. */
export const EXACT_TOLERANCE = 0.5;

type Axis = keyof Point;

export interface GuideAlignment {
  /** The extra movement that completes the alignment. */
  correction: Point;
  guides: Segment[];
}

/** The centre line first, so that it wins among equal matches. */
function getLines(bounds: Bounds, axis: Axis): [center: number, start: number, end: number] {
  const length = axis === 'x' ? bounds.width : bounds.height;
  return [bounds[axis] + length / 2, bounds[axis], bounds[axis] + length];
}

function findMatch(bounds: Bounds, neighbors: readonly Bounds[], axis: Axis, tolerance: number) {
  const lines = getLines(bounds, axis);
  let best: { position: number; correction: number; neighbors: Bounds[] } | undefined;
  for (const neighbor of neighbors) {
    getLines(neighbor, axis).forEach((position, index) => {
      const correction = position - (lines[index] ?? Infinity);
      if (position === best?.position) best.neighbors.push(neighbor);
      else if (Math.abs(correction) < Math.abs(best?.correction ?? tolerance))
        best = { position, correction, neighbors: [neighbor] };
    });
  }
  return best;
}

function createGuide(axis: Axis, position: number, alignedBounds: readonly Bounds[]): Segment {
  const crossLines = alignedBounds.flatMap((bounds) => getLines(bounds, axis === 'x' ? 'y' : 'x'));
  const createPoint = (cross: number) =>
    axis === 'x' ? { x: position, y: cross } : { x: cross, y: position };
  return [createPoint(Math.min(...crossLines)), createPoint(Math.max(...crossLines))];
}

/** Aligns the edges or the centre of `bounds` with those of nearby nodes, within `tolerance`. */
export function findAlignment(
  scene: Scene,
  bounds: Bounds,
  excludedIds: ReadonlySet<string>,
  tolerance: number,
): GuideAlignment {
  const neighbors = scene
    .findUnsortedShapes(expandBounds(bounds, SEARCH_DISTANCE))
    .filter(({ kind, id }) => kind === 'node' && !excludedIds.has(id))
    .map((shape) => shape.bounds);
  const matches = {
    x: findMatch(bounds, neighbors, 'x', tolerance),
    y: findMatch(bounds, neighbors, 'y', tolerance),
  };
  const correction = { x: matches.x?.correction ?? 0, y: matches.y?.correction ?? 0 };
  const corrected = { ...bounds, ...translatePoint(bounds, correction) };
  const guides = (['x', 'y'] as const).flatMap((axis) => {
    const match = matches[axis];
    return match ? [createGuide(axis, match.position, [corrected, ...match.neighbors])] : [];
  });
  return { correction, guides };
}
