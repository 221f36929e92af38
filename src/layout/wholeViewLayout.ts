import { getUnionBounds, type Point } from '../geometry/bounds';
import { getGridStep, snapPoint, type GridSettings } from '../geometry/snapping';
import { ARRANGEMENT_SHARE, arrangeNodes, type Arrangement } from './arrangement/arrangeNodes';
import { CONNECTED_GAP } from './arrangement/spacing';
import { findLabelCollisionRoutes, lengthenRoutes } from './labels/labelSpace';
import { moveSubtrees, type LayoutGraph } from './layoutGraph';
import { runSubtask, type PausableTask } from '../tasks/pausableTask';
import { routeConnections, type RoutedConnection } from './routing/routeConnections';
import { findTitles } from './titles';

/** Leaves room for routes around the outside, so that their coordinates stay positive. */
const VIEW_ORIGIN: Point = { x: 60, y: 60 };
/** Each round routes all connections again, so a larger view keeps its estimated gaps. */
const MAX_CONNECTION_COUNT_FOR_SPACING = 120;
const MAX_SPACING_ROUND_COUNT = 5;

/** Titles keep their positions relative to each other, above everything else. */
function* arrangeView(
  graph: LayoutGraph,
  arrangement: Arrangement,
  grid: GridSettings,
): PausableTask {
  const roots = [...graph.nodesById.values()].filter(({ parent }) => !parent);
  const titles = findTitles(graph, roots);
  const content = roots.filter((node) => !titles.includes(node));
  yield* arrangeNodes(content, graph.edges, arrangement, getGridStep(grid));
  moveSubtrees(titles, VIEW_ORIGIN);
  for (const title of titles) moveSubtrees([title], snapPoint(title, grid));
  const titleBounds = getUnionBounds(titles);
  const y = titleBounds ? titleBounds.y + titleBounds.height + CONNECTED_GAP : VIEW_ORIGIN.y;
  moveSubtrees(content, snapPoint({ ...VIEW_ORIGIN, y }, grid));
}

function listPoints({ sourceAttachment, joints, targetAttachment }: RoutedConnection): Point[] {
  return sourceAttachment && targetAttachment
    ? [sourceAttachment, ...joints, targetAttachment]
    : [];
}

/** Routes all connections, and moves the nodes apart wherever a label then has no legible position. */
function* routeWithLabelSpace(graph: LayoutGraph, step: number): PausableTask<RoutedConnection[]> {
  let connections = yield* routeConnections(graph, graph.connections);
  const hasLabels = graph.edges.some(({ label }) => label);
  if (!hasLabels || connections.length > MAX_CONNECTION_COUNT_FOR_SPACING) return connections;
  for (let round = 0; round < MAX_SPACING_ROUND_COUNT; round++) {
    const routes = new Map(connections.map((routed) => [routed.id, listPoints(routed)]));
    const collisionRoutes = findLabelCollisionRoutes(graph, routes);
    if (collisionRoutes.length === 0) break;
    lengthenRoutes(graph, collisionRoutes, step);
    connections = yield* runSubtask(routeConnections(graph, graph.connections), 1, 1);
  }
  return connections;
}

/** Moves the nodes of `graph`, unless `arrangement` is undefined, and routes all its connections. */
export function* layOutWholeView(
  graph: LayoutGraph,
  arrangement: Arrangement | undefined,
  grid: GridSettings,
): PausableTask<RoutedConnection[]> {
  if (!arrangement) return yield* routeConnections(graph, graph.connections);
  yield* runSubtask(arrangeView(graph, arrangement, grid), 0, ARRANGEMENT_SHARE);
  return yield* runSubtask(routeWithLabelSpace(graph, getGridStep(grid)), ARRANGEMENT_SHARE, 1);
}
