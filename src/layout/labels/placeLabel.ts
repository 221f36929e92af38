import { containsPoint, expandBounds, getUnionBounds, type Bounds } from '../../geometry/bounds';
import {
  getLabelBounds,
  getPreferredCandidate,
  listAlternativeCandidates,
  type LabelCandidate,
  type LabeledRoute,
  type LabelPlacement,
} from './labelCandidates';
import { getCollisionCost, type LabelObstacle, type ObstacleKind } from './labelObstacles';

/** Two labels closer than this read as one text. */
const LABEL_SPACING = 3;
/** Bounds the search in a dense view, where no candidate is free. */
const MAX_OBSTACLE_TEST_COUNT = 1500;

export interface LabelResult {
  placement: LabelPlacement;
  bounds: Bounds;
  /** What the label covers all the same, because no candidate was better. */
  collisions: ObstacleKind[];
  /** Only an obstacle in this area can change the result. */
  searchedArea: Bounds;
}

/** A label may interrupt its own line, and may lie on a node that is the background of its whole route. */
function isExempt(
  { id, route }: LabeledRoute & { id: string },
  { anchor }: LabelPlacement,
  { kind, ownerId, bounds }: LabelObstacle,
): boolean {
  if (kind === 'line') return ownerId === id && anchor === 'center';
  return kind === 'node' && route.every((point) => containsPoint(expandBounds(bounds, -1), point));
}

/** The only rule for where a connection's label is: the candidate with the lowest total cost. */
export function placeLabel(
  line: LabeledRoute & { id: string },
  findObstacles: (area: Bounds) => LabelObstacle[],
): LabelResult {
  const testedAreas: Bounds[] = [];
  let testCount = 0;

  function evaluateCandidate({ placement, point, cost }: LabelCandidate) {
    const bounds = getLabelBounds(point, placement);
    const area = expandBounds(bounds, LABEL_SPACING);
    const result = { placement, bounds, cost, collisions: [] as ObstacleKind[] };
    testedAreas.push(area);
    for (const obstacle of findObstacles(area)) {
      testCount += 1;
      const collisionCost = getCollisionCost(obstacle.kind === 'label' ? area : bounds, obstacle);
      if (collisionCost === 0 || isExempt(line, placement, obstacle)) continue;
      result.cost += collisionCost;
      result.collisions.push(obstacle.kind);
    }
    return result;
  }

  let best = evaluateCandidate(getPreferredCandidate(line));
  for (const candidate of best.cost > 0 ? listAlternativeCandidates(line) : []) {
    if (candidate.cost >= best.cost || testCount > MAX_OBSTACLE_TEST_COUNT) break;
    const result = evaluateCandidate(candidate);
    if (result.cost < best.cost) best = result;
  }
  const { placement, bounds, collisions } = best;
  return { placement, bounds, collisions, searchedArea: getUnionBounds(testedAreas) ?? bounds };
}
