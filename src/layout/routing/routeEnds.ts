import {
  containsBounds,
  expandBounds,
  getUnionBounds,
  isOverlapping,
  type Bounds,
  type Point,
} from '../../geometry/bounds';
import { getSegments, locateOnPolyline } from '../../geometry/polyline';
import type { ViewConnection } from '../../model/records';
import type { LayoutGraph } from '../layoutGraph';
import type { Routes } from './currentRoutes';
import type { PathEnd, RouteRequest, Side } from './pathSearch';
import type { Obstacle } from './tileGrid';

const ALL_SIDES: readonly Side[] = ['top', 'bottom', 'left', 'right'];
/** The middle of a connection is routed to as if it were a node of this radius. */
const MIDPOINT_RADIUS = 5;
/** A node closer than this to the border of its container leaves no strip for a route between them. */
const MIN_NESTING_INSET = 10;

/** A node, one border of a container, or the middle of a connection. */
interface ConnectionEnd extends PathEnd {
  midpoint?: Point;
}

export interface ConnectionRequest extends RouteRequest {
  id: string;
  source: ConnectionEnd;
  target: ConnectionEnd;
}

/** Undefined for a missing end, and for a connection that has no route yet. */
function findEnd(
  graph: LayoutGraph,
  routes: Routes,
  id: string | undefined,
): ConnectionEnd | undefined {
  if (id === undefined) return undefined;
  const node = graph.nodesById.get(id);
  if (node) return { node, sides: ALL_SIDES };
  const route = routes.get(id);
  if (!route?.length) return undefined;

  const { point, segment } = locateOnPolyline(route, 0.5);
  const midpoint = { x: Math.round(point.x), y: Math.round(point.y) };
  const bounds = expandBounds({ ...midpoint, width: 0, height: 0 }, MIDPOINT_RADIUS);
  return {
    node: { ...bounds, children: [] },
    sides: segment[0].y === segment[1].y ? ['top', 'bottom'] : ['left', 'right'],
    midpoint,
  };
}

/** The border of `container` nearest to `inner`, met from inside. The top holds the name. */
function createBorderEnd(container: Bounds, inner: Bounds): ConnectionEnd {
  const { x, y, width, height } = container;
  const createEnd = (bounds: Bounds, side: Side): ConnectionEnd => ({
    node: { ...bounds, children: [], isPassable: true },
    sides: [side],
  });
  const leftGap = inner.x - x;
  const rightGap = x + width - inner.x - inner.width;
  const bottomGap = y + height - inner.y - inner.height;
  if (bottomGap <= Math.min(leftGap, rightGap))
    return createEnd({ x, y: y + height, width, height: 1 }, 'top');
  return leftGap <= rightGap
    ? createEnd({ x: x - 1, y, width: 1, height }, 'right')
    : createEnd({ x: x + width, y, width: 1, height }, 'left');
}

function containsWithInset(container: Bounds, inner: Bounds): boolean {
  return containsBounds(container, expandBounds(inner, MIN_NESTING_INSET));
}

/** Undefined while an end has no position, and for a connection that gets no route. */
export function createRequest(
  graph: LayoutGraph,
  routes: Routes,
  connection: ViewConnection,
): ConnectionRequest | undefined {
  const { id } = connection;
  const source = findEnd(graph, routes, connection.sourceId);
  const target = findEnd(graph, routes, connection.targetId);
  if (!source || !target) return undefined;
  if (source.node === target.node)
    return { id, source: { ...source, sides: ['top'] }, target: { ...target, sides: ['right'] } };
  if (!isOverlapping(source.node, target.node)) return { id, source, target };

  if (graph.hiddenConnections.has(connection)) return undefined;
  if (containsWithInset(source.node, target.node))
    return { id, source: createBorderEnd(source.node, target.node), target };
  if (containsWithInset(target.node, source.node))
    return { id, source, target: createBorderEnd(target.node, source.node) };
  return undefined;
}

/**
 * The segments of `routes` that are in line with the approach to a midpoint. The approach cannot
 * shift to another track, so the search has to avoid them.
 */
export function listApproachObstacles(
  { midpoint, sides }: ConnectionEnd,
  routes: Routes,
): Obstacle[] {
  if (!midpoint) return [];
  const [axis, size] = sides.includes('top')
    ? (['x', 'width'] as const)
    : (['y', 'height'] as const);
  return [...routes.values()]
    .flatMap(getSegments)
    .filter((segment) => segment.every((point) => point[axis] === midpoint[axis]))
    .flatMap((segment) => getUnionBounds(segment) ?? [])
    .map((bounds) => ({
      ...bounds,
      [axis]: midpoint[axis] - MIDPOINT_RADIUS,
      [size]: 2 * MIDPOINT_RADIUS,
      children: [],
    }));
}
