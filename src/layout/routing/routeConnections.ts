import { expandBounds, isOverlapping, type Point } from '../../geometry/bounds';
import { locateOnPolyline } from '../../geometry/polyline';
import type { ConnectionGeometry, ViewConnection } from '../../model/records';
import type { LayoutGraph } from '../layoutGraph';
import { runSubtask, type LayoutTask } from '../layoutTask';
import { getCurrentRoutes, type Routes } from './currentRoutes';
import { findRoutes } from './findRoutes';
import type { RouteEnd, RouteRequest, Side } from './pathSearch';

const ALL_SIDES: readonly Side[] = ['top', 'bottom', 'left', 'right'];
/** The middle of a connection is routed to as if it were a node of this radius. */
const MIDPOINT_RADIUS = 5;

/** A node, or the middle of a connection. */
interface ConnectionEnd extends RouteEnd {
  midpoint?: Point;
}

interface Job extends RouteRequest {
  id: string;
  source: ConnectionEnd;
  target: ConnectionEnd;
}

/** Undefined for a missing end, and for a connection that has no route yet. */
function findEnd(graph: LayoutGraph, routes: Routes, id = ''): ConnectionEnd | undefined {
  const node = graph.nodesById.get(id);
  if (node) return { node, sides: ALL_SIDES };
  const route = routes.get(id);
  if (!route) return undefined;

  const { point, segment } = locateOnPolyline(route, 0.5);
  const midpoint = { x: Math.round(point.x), y: Math.round(point.y) };
  const bounds = expandBounds({ ...midpoint, width: 0, height: 0 }, MIDPOINT_RADIUS);
  return {
    node: { ...bounds, children: [] },
    sides: segment[0].y === segment[1].y ? ['top', 'bottom'] : ['left', 'right'],
    midpoint,
  };
}

function createJob(graph: LayoutGraph, routes: Routes, connection: ViewConnection): Job[] {
  const { id, sourceId, targetId } = connection;
  const source = findEnd(graph, routes, sourceId);
  const target = findEnd(graph, routes, targetId);
  if (!source || !target) return [];
  if (source.node === target.node)
    return [{ id, source: { ...source, sides: ['top'] }, target: { ...target, sides: ['right'] } }];
  // Nested or overlapping ends have no space between them for a route.
  return isOverlapping(source.node, target.node) ? [] : [{ id, source, target }];
}

/** Moves the first segment sideways so that it starts exactly at `midpoint`. */
function startAtMidpoint(points: Point[], midpoint: Point | undefined): Point[] {
  const [first, second, ...rest] = points;
  if (!midpoint || !first || !second) return points;
  const axis = first.x === second.x ? 'x' : 'y';
  return [midpoint, { ...second, [axis]: midpoint[axis] }, ...rest];
}

/**
 * New geometry for `connections`, around all nodes of the graph. A connection that ends on another
 * is routed in a later round than that one.
 */
export function* routeConnections(
  graph: LayoutGraph,
  connections: readonly ViewConnection[],
): LayoutTask<(ConnectionGeometry & { id: string })[]> {
  const rerouted = new Set(connections);
  const routes = getCurrentRoutes(
    graph,
    graph.connections.filter((other) => !rerouted.has(other)),
  );
  const listJobs = () =>
    connections.flatMap((connection) =>
      routes.has(connection.id) ? [] : createJob(graph, routes, connection),
    );

  let progress = 0;
  for (let jobs = listJobs(); jobs.length > 0; jobs = listJobs()) {
    const ends = jobs.flatMap(({ source, target }) => [source.node, target.node]);
    const obstacles = [...new Set([...graph.nodesById.values(), ...ends])];
    const start = progress;
    progress += jobs.length / connections.length;
    const task = findRoutes(obstacles, jobs, [...routes.values()]);
    const pointLists = yield* runSubtask(task, start, progress);
    jobs.forEach(({ id, source, target }, index) => {
      const points = startAtMidpoint(pointLists[index] ?? [], source.midpoint);
      routes.set(id, startAtMidpoint(points.reverse(), target.midpoint).reverse());
    });
  }

  return connections.map(({ id, sourceId, targetId, ...current }) => {
    const route = routes.get(id) ?? [];
    // The attachment of a line without an end record is that end's only position.
    if (!sourceId || !targetId) {
      const { joints, sourceAttachment, targetAttachment } = current;
      return {
        id,
        joints,
        sourceAttachment: sourceId ? undefined : sourceAttachment,
        targetAttachment: targetId ? undefined : targetAttachment,
      };
    }
    return {
      id,
      joints: route.slice(1, -1),
      sourceAttachment: route[0],
      targetAttachment: route.at(-1),
    };
  });
}
