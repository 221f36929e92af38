import RBush, { type BBox } from 'rbush';

import { containsPoint, type Point } from '../../geometry/bounds';
import { computeRoute, type RouteEnd } from '../../geometry/connectorRoute';
import { toIndexBox } from '../../geometry/indexBox';
import { getSegmentBounds, getSegments, intersectsSegment } from '../../geometry/polyline';
import { getAttachedConnections } from '../../model/queries/queries';
import type { Model, ViewConnection } from '../../model/records';
import type { LayoutGraph, LayoutNode } from '../layoutGraph';
import type { PausableTask } from '../../tasks/pausableTask';

type NodeIndex = RBush<BBox & { node: LayoutNode }>;

export type Routes = Map<string, readonly Point[]>;

/** An end that is not a node is taken to be at its attachment. */
function findCurrentEnd(
  graph: LayoutGraph,
  id: string | undefined,
  attachment?: Point,
): RouteEnd | undefined {
  const bounds = graph.nodesById.get(id) ?? (attachment && { ...attachment, width: 0, height: 0 });
  return bounds && { bounds, attachment };
}

/** The routes of `connections`, as the canvas draws them now. */
export function getCurrentRoutes(
  graph: LayoutGraph,
  connections: readonly ViewConnection[],
): Routes {
  const routes: Routes = new Map();
  for (const connection of connections) {
    const source = findCurrentEnd(graph, connection.sourceId, connection.sourceAttachment);
    const target = findCurrentEnd(graph, connection.targetId, connection.targetAttachment);
    if (source && target)
      routes.set(
        connection.id,
        computeRoute(source, target, connection.joints, { index: 0, count: 1 }),
      );
  }
  return routes;
}

/** A node that holds an end of the route is a container of that end, and does not block it. */
function isRouteBlocked(route: readonly Point[], nodeIndex: NodeIndex): boolean {
  const ends = [...route.slice(0, 1), ...route.slice(-1)];
  return getSegments(route).some((segment) =>
    nodeIndex
      .search(toIndexBox(getSegmentBounds(segment)))
      .some(
        ({ node }) =>
          intersectsSegment(node, segment) && !ends.some((end) => containsPoint(node, end)),
      ),
  );
}

function createNodeIndex(nodes: Iterable<LayoutNode>): NodeIndex {
  const index: NodeIndex = new RBush();
  return index.load([...nodes].map((node) => ({ ...toIndexBox(node), node })));
}

/**
 * The connections that need a new route: those that end on `selection`, those that run into it or
 * into `movedNodes`, those that followed a moved node into any other, and those that end on them.
 */
export function* findAffectedConnections(
  model: Model,
  graph: LayoutGraph,
  selection: ReadonlySet<LayoutNode>,
  movedNodes: readonly LayoutNode[],
): PausableTask<ViewConnection[]> {
  const changedNodeIndex = createNodeIndex(new Set([...selection, ...movedNodes]));
  const allNodeIndex = createNodeIndex(graph.nodesById.values());
  const affectedIds = new Set([...selection].map(({ id }) => id));
  const routes = getCurrentRoutes(graph, graph.connections);
  for (const connection of graph.connections) {
    const hasFollowed = connection !== model.connections.get(connection.id);
    const nodeIndex = hasFollowed ? allNodeIndex : changedNodeIndex;
    if (isRouteBlocked(routes.get(connection.id) ?? [], nodeIndex)) affectedIds.add(connection.id);
    yield 0;
  }
  for (const id of affectedIds) {
    for (const connection of getAttachedConnections(model, id)) affectedIds.add(connection.id);
  }
  return graph.connections.filter(({ id }) => affectedIds.has(id));
}
