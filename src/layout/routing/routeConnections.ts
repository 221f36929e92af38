import type { Point } from '../../geometry/bounds';
import type { ConnectionGeometry, ViewConnection } from '../../model/records';
import type { LayoutGraph } from '../layoutGraph';
import { runSubtask, type PausableTask } from '../../tasks/pausableTask';
import { getCurrentRoutes, type Routes } from './currentRoutes';
import { findRoutes } from './findRoutes';
import { createRequest, listApproachObstacles, type ConnectionRequest } from './routeEnds';

export type RoutedConnection = ConnectionGeometry & { id: string };

/** Moves the first segment sideways so that it starts exactly at `midpoint`. */
function startAtMidpoint(points: Point[], midpoint: Point | undefined): Point[] {
  const [first, second, ...rest] = points;
  if (!midpoint || !first || !second) return points;
  const axis = first.x === second.x ? 'x' : 'y';
  return [midpoint, { ...second, [axis]: midpoint[axis] }, ...rest];
}

/** Adds a route for each of `requests` to `routes`. */
function* addRoutes(
  graph: LayoutGraph,
  requests: readonly ConnectionRequest[],
  routes: Routes,
): PausableTask {
  const ends = requests.flatMap(({ source, target }) => [source, target]);
  const obstacles = new Set([
    ...graph.nodesById.values(),
    ...ends.map(({ node }) => node),
    ...ends.flatMap((end) => listApproachObstacles(end, routes)),
  ]);
  yield 0;
  const pointLists = yield* findRoutes([...obstacles], requests, [...routes.values()]);
  yield 1;
  requests.forEach(({ id, source, target }, index) => {
    const points = startAtMidpoint(pointLists[index] ?? [], source.midpoint);
    routes.set(id, startAtMidpoint(points.reverse(), target.midpoint).reverse());
  });
}

function getGeometry(connection: ViewConnection, route: readonly Point[] = []): ConnectionGeometry {
  const { sourceId, targetId, joints, sourceAttachment, targetAttachment } = connection;
  if (sourceId && targetId)
    return {
      joints: route.slice(1, -1),
      sourceAttachment: route[0],
      targetAttachment: route.at(-1),
    };
  // The attachment of a line without an end record is that end's only position.
  return {
    joints,
    sourceAttachment: sourceId ? undefined : sourceAttachment,
    targetAttachment: targetId ? undefined : targetAttachment,
  };
}

/**
 * New geometry for `connections`, around all nodes of the graph. A connection that ends on another
 * is routed in a later round than that one.
 */
export function* routeConnections(
  graph: LayoutGraph,
  connections: readonly ViewConnection[],
): PausableTask<RoutedConnection[]> {
  const rerouted = new Set(connections);
  const routes = getCurrentRoutes(
    graph,
    graph.connections.filter((other) => !rerouted.has(other)),
  );
  const listRequests = () =>
    connections.flatMap((connection) =>
      routes.has(connection.id) ? [] : (createRequest(graph, routes, connection) ?? []),
    );

  let progress = 0;
  yield progress;
  for (let requests = listRequests(); requests.length > 0; requests = listRequests()) {
    const start = progress;
    progress += requests.length / connections.length;
    yield* runSubtask(addRoutes(graph, requests, routes), start, progress);
  }
  return connections.map((connection) => ({
    id: connection.id,
    ...getGeometry(connection, routes.get(connection.id)),
  }));
}
