import { getOverlapArea, type Bounds } from '../../geometry/bounds';
import type { Scene } from './scene';
import { isContainerShape } from './shapes';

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
