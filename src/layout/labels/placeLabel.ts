import {
  containsPoint,
  EMPTY_BOUNDS,
  expandBounds,
  getUnionBounds,
  type Bounds,
} from '../../geometry/bounds';
import { areBoxesTouching, toIndexBox } from '../../geometry/indexBox';
import {
  generateAlternatives,
  getLabelBounds,
  getPreferredCandidate,
  type LabelCandidate,
  type LabeledLine,
  type LabelPlacement,
} from './labelCandidates';
import { getCollisionCost, type LabelObstacle, type ObstacleKind } from './labelObstacles';

/** Bounds the search in a dense view, where no candidate is free. */
const MAX_OBSTACLE_COUNT = 400;

export interface LabelResult {
  placement: LabelPlacement;
  bounds: Bounds;
  /** The kinds of obstacle that the label overlaps, because no candidate had a lower cost. */
  collisions: ObstacleKind[];
  /** Only an obstacle in this area can change the result. */
  searchedArea: Bounds;
}

/** A label may interrupt its own line, and may lie on a node that is the background of its whole route. */
function isExempt(
  { id, route }: LabeledLine,
  { anchor }: LabelPlacement,
  { kind, ownerId, bounds }: LabelObstacle,
): boolean {
  if (kind === 'line') return ownerId === id && anchor === 'center';
  return kind === 'node' && route.every((point) => containsPoint(expandBounds(bounds, -1), point));
}

function evaluateCandidate(
  line: LabeledLine,
  { placement, point, cost }: LabelCandidate,
  obstacles: readonly LabelObstacle[],
) {
  const bounds = getLabelBounds(point, placement);
  const box = toIndexBox(bounds);
  const result = { placement, bounds, cost, collisions: [] as ObstacleKind[] };
  for (const obstacle of obstacles) {
    if (!areBoxesTouching(obstacle, box)) continue;
    const collisionCost = getCollisionCost(bounds, obstacle);
    if (collisionCost === 0 || isExempt(line, placement, obstacle)) continue;
    result.cost += collisionCost;
    result.collisions.push(obstacle.kind);
  }
  return result;
}

function getSearchArea(candidates: readonly LabelCandidate[]): Bounds {
  const boxes = candidates.map(({ point, placement }) => getLabelBounds(point, placement));
  return getUnionBounds(boxes) ?? EMPTY_BOUNDS;
}

/** The only rule for where a connection's label is: the candidate with the lowest total cost. */
export function placeLabel(
  line: LabeledLine,
  findObstacles: (area: Bounds) => LabelObstacle[],
): LabelResult {
  const preferred = getPreferredCandidate(line);
  let searchedArea = getSearchArea([preferred]);
  let best = evaluateCandidate(line, preferred, findObstacles(searchedArea));
  let obstacleCount = 0;
  for (const candidates of best.cost > 0 ? generateAlternatives(line) : []) {
    const cheaper = candidates.filter(({ cost }) => cost < best.cost);
    if (cheaper.length === 0 || obstacleCount > MAX_OBSTACLE_COUNT) break;
    const area = getSearchArea(cheaper);
    const obstacles = findObstacles(area);
    obstacleCount += obstacles.length;
    searchedArea = getUnionBounds([searchedArea, area]) ?? area;
    for (const candidate of cheaper) {
      if (candidate.cost >= best.cost) continue;
      const result = evaluateCandidate(line, candidate, obstacles);
      if (result.cost < best.cost) best = result;
    }
  }
  const { placement, bounds, collisions } = best;
  return { placement, bounds, collisions, searchedArea };
}
