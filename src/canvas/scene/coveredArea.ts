import { getOverlapArea, type Bounds } from '../../geometry/bounds';
import type { Scene } from './scene';
import { getOuterLabelBox, isContainerShape, type Shape } from './shapes';

/** The parts of a shape that a control should not cover. */
type ObstacleGetter = (shape: Shape) => Bounds[];

/** Containers count as background. */
function getNodeObstacles(shape: Shape): Bounds[] {
  return shape.kind === 'node' && !isContainerShape(shape) ? [shape.bounds] : [];
}

export function getNodeAndLabelObstacles(shape: Shape): Bounds[] {
  return getNodeObstacles(shape).concat(getOuterLabelBox(shape) ?? []);
}

/** The first of the candidates that hide the least. Undefined when there are no candidates. */
export function findLeastCovering<Candidate>(
  scene: Scene,
  candidates: readonly Candidate[],
  getBounds: (candidate: Candidate) => Bounds,
  getObstacles: ObstacleGetter = getNodeObstacles,
): Candidate | undefined {
  const areas = candidates.map(getBounds).map((bounds) =>
    scene
      .findUnsortedShapes(bounds)
      .flatMap(getObstacles)
      .reduce((sum, obstacle) => sum + getOverlapArea(obstacle, bounds), 0),
  );
  return candidates[areas.indexOf(Math.min(...areas))];
}
