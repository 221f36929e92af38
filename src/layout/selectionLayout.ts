import { getUnionBounds } from '../geometry/bounds';
import { getGridStep, type GridSettings } from '../geometry/snapping';
import { followEndNodes } from '../model/commands/connectionFollowing';
import type { Model } from '../model/records';
import { ARRANGEMENT_SHARE, arrangeNodes, type Arrangement } from './arrangement/arrangeNodes';
import { listMovedNodes, type LayoutGraph, type LayoutNode } from './layoutGraph';
import { runSubtask, type PausableTask } from '../tasks/pausableTask';
import { findAffectedConnections } from './routing/currentRoutes';
import { routeConnections, type RoutedConnection } from './routing/routeConnections';
import { fitSelection } from './selectionFitting';

/** Selected nodes that have the same parent are arranged together and stay in that parent. */
function* arrangeSelection(
  graph: LayoutGraph,
  selection: ReadonlySet<LayoutNode>,
  arrangement: Arrangement,
  grid: GridSettings,
): PausableTask {
  const roots = [...graph.nodesById.values()].filter(
    (node) => selection.has(node) && !(node.parent && selection.has(node.parent)),
  );
  const parents = [...new Set(roots.map(({ parent }) => parent))];
  for (const [index, parent] of parents.entries()) {
    const block = roots.filter((node) => node.parent === parent);
    const previousBounds = getUnionBounds(block);
    const task = arrangeNodes(block, graph.edges, arrangement, getGridStep(grid));
    yield* runSubtask(task, index / parents.length, (index + 1) / parents.length);
    if (previousBounds) fitSelection(graph, block, previousBounds, grid);
  }
}

/** A copy of `graph` in which the connections of `movedNodes` follow them, as they do in a drag. */
function followMovedNodes(
  model: Model,
  graph: LayoutGraph,
  movedNodes: readonly LayoutNode[],
): LayoutGraph {
  const movedIds = new Set<string | undefined>(movedNodes.map(({ id }) => id));
  function getBoundsChange(id: string | undefined) {
    const before = model.nodes.get(id);
    const after = graph.nodesById.get(id);
    return movedIds.has(id) && before && after ? { before, after } : undefined;
  }
  const hiddenConnections = new Set(graph.hiddenConnections);
  const connections = graph.connections.map((connection) => {
    const sourceChange = getBoundsChange(connection.sourceId);
    const targetChange = getBoundsChange(connection.targetId);
    if (!sourceChange && !targetChange) return connection;
    const followed = { ...connection, ...followEndNodes(connection, sourceChange, targetChange) };
    if (hiddenConnections.delete(connection)) hiddenConnections.add(followed);
    return followed;
  });
  return { ...graph, connections, hiddenConnections };
}

/** Moves the nodes of `selection`, unless `arrangement` is undefined, and returns the changed routes. */
export function* layOutSelection(
  model: Model,
  graph: LayoutGraph,
  selection: ReadonlySet<LayoutNode>,
  arrangement: Arrangement | undefined,
): PausableTask<RoutedConnection[]> {
  const start = arrangement ? ARRANGEMENT_SHARE : 0;
  if (arrangement)
    yield* runSubtask(arrangeSelection(graph, selection, arrangement, model.canvas), 0, start);
  const movedNodes = listMovedNodes(model, graph);
  const followedGraph = followMovedNodes(model, graph, movedNodes);
  const search = findAffectedConnections(model, followedGraph, selection, movedNodes);
  const affected = new Set(yield* runSubtask(search, start, start));
  const followed = followedGraph.connections
    .filter((connection) => !affected.has(connection))
    .filter((connection) => connection !== model.connections.get(connection.id))
    .map(({ id, joints, sourceAttachment, targetAttachment }) => ({
      id,
      joints,
      sourceAttachment,
      targetAttachment,
    }));
  const routing = routeConnections(followedGraph, [...affected]);
  return [...followed, ...(yield* runSubtask(routing, start, 1))];
}
