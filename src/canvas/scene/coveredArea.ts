import type { Bounds } from '../../geometry/bounds';
import type { Scene } from './scene';
import { isContainerShape } from './shapes';

function getOverlapArea(first: Bounds, second: Bounds): number {
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  const width = right - Math.max(first.x, second.x);
  const height = bottom - Math.max(first.y, second.y);
  return Math.max(width, 0) * Math.max(height, 0);
}

/** The area of the nodes that a control at `bounds` would hide. Containers count as background. */
function getCoveredArea(scene: Scene, bounds: Bounds): number {
  return scene
    .findUnsortedShapes(bounds)
    .filter((shape) => shape.kind === 'node' && !isContainerShape(shape))
    .reduce((sum, shape) => sum + getOverlapArea(shape.bounds, bounds), 0);
}

/** The first of the candidates that hide the least. Undefined when there are no candidates. */
export function findLeastCovering<Candidate>(
  scene: Scene,
  candidates: readonly Candidate[],
  getBounds: (candidate: Candidate) => Bounds,
): Candidate | undefined {
  const areas = candidates.map((candidate) => getCoveredArea(scene, getBounds(candidate)));
  return candidates[areas.indexOf(Math.min(...areas))];
}
