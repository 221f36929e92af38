import type { HeatMap } from '../../analysis/heatMaps/heatMap';
import { EMPTY_BOUNDS, getUnionBounds, type Bounds, type Point } from '../../geometry/bounds';
import { computeLoopRoute, computeRoute, type Lane } from '../../geometry/connectorRoute';
import { computeManhattanRoute } from '../../geometry/manhattanRoute';
import { getConnectionLabel } from '../../model/appearance/labels/itemLabels';
import { isConnectionShownByNesting } from '../../model/queries/nestedRelationships';
import { getAttachedConnections } from '../../model/queries/queries';
import type { Model, ViewConnection } from '../../model/records';
import { isRelationshipAllowed } from '../../model/commands/relationshipValidity';
import { getMiddleFraction } from './archiConventions';
import { getConnectionLine } from './lineNotation';
import { createPointEnd, getRouteEnd, moveOntoOutline } from './routeEnds';
import type { ConnectionShape, Shape } from './shapes';

type ShapeLookup = (id: string | undefined) => Shape | undefined;

/** Parallel connections spread their labels over this fraction of their length. */
const LABEL_SPREAD = 0.7;
const ONLY_LANE: Lane = { index: 0, count: 1 };

function isManhattanRouted(model: Model, { viewId, sourceId, targetId }: ViewConnection): boolean {
  const hasBothEnds = sourceId !== undefined && targetId !== undefined;
  return hasBothEnds && model.views.get(viewId)?.routing === 'manhattan';
}

function hasAutomaticRoute(model: Model, connection: ViewConnection): boolean {
  if (isManhattanRouted(model, connection)) return true;
  const { sourceId, targetId, joints, sourceAttachment, targetAttachment } = connection;
  // A loop through fewer than two joints would double back on itself.
  if (sourceId !== undefined && sourceId === targetId) return joints.length < 2;
  return joints.length === 0 && !sourceAttachment && !targetAttachment;
}

/** The connections between the same two ends, in either direction. */
export function getParallelConnections(
  model: Model,
  { sourceId, targetId }: ViewConnection,
): ViewConnection[] {
  if (sourceId === undefined) return [];
  return getAttachedConnections(model, sourceId).filter(
    (other) =>
      (other.sourceId === sourceId && other.targetId === targetId) ||
      (other.sourceId === targetId && other.targetId === sourceId),
  );
}

function findLane(model: Model, connection: ViewConnection): Lane {
  const parallels = getParallelConnections(model, connection);
  if (parallels.length <= 1 || !hasAutomaticRoute(model, connection)) return ONLY_LANE;
  const others = parallels.filter(
    (other) => other.id !== connection.id && hasAutomaticRoute(model, other),
  );
  const earlier = others.filter(
    ({ id, zIndex }) =>
      zIndex < connection.zIndex || (zIndex === connection.zIndex && id < connection.id),
  );
  return { index: earlier.length, count: others.length + 1 };
}

function findManhattanRoute(source: Bounds, target: Bounds, lane: Lane): Point[] {
  const [start, end] = computeRoute({ bounds: source }, { bounds: target }, [], lane);
  if (!start || !end) return [];
  return computeManhattanRoute({ bounds: source, anchor: start }, { bounds: target, anchor: end });
}

function findRoute(
  model: Model,
  connection: ViewConnection,
  lane: Lane,
  isManhattan: boolean,
  sourceShape: Shape | undefined,
  targetShape: Shape | undefined,
): Point[] {
  const { sourceId, targetId, joints } = connection;
  const source = getRouteEnd(model, sourceShape, connection.sourceAttachment);
  const target = getRouteEnd(model, targetShape, connection.targetAttachment);
  if (source && sourceId && sourceId === targetId && hasAutomaticRoute(model, connection))
    return computeLoopRoute(source.bounds, lane);
  if (source && target && isManhattan)
    return findManhattanRoute(source.bounds, target.bounds, lane);

  // An imported plain line can lack an end, and then stops at its outermost joint.
  const start = source ?? createPointEnd(joints[0]);
  const end = target ?? createPointEnd(joints.at(-1));
  return start && end ? computeRoute(start, end, joints, lane) : [];
}

/** The `labelFraction` in `lane`, measured so that both directions between two ends agree. */
function getSpreadFraction({ sourceId, targetId }: ViewConnection, lane: Lane): number {
  const isForward = !sourceId || !targetId || sourceId <= targetId;
  const offset = ((lane.index + 0.5) / lane.count - 0.5) * LABEL_SPREAD;
  return 0.5 + (isForward ? offset : -offset);
}

function isChildShape(shape: Shape | undefined): boolean {
  return shape?.kind === 'node' && shape.parentId !== undefined;
}

/** Undefined for a line that has no position at all. */
export function createConnectionShape(
  model: Model,
  connection: ViewConnection,
  heatMap: HeatMap | undefined,
  getShape: ShapeLookup,
): ConnectionShape | undefined {
  const lane = findLane(model, connection);
  const { sourceId, targetId } = connection;
  const source = getShape(sourceId);
  const target = getShape(targetId);
  const isManhattan = isManhattanRouted(model, connection);
  const route = findRoute(model, connection, lane, isManhattan, source, target);
  const start = route[0];
  const end = route[route.length - 1];
  if (!start || !end) return undefined;
  route[0] = moveOntoOutline(start, source);
  route[route.length - 1] = moveOntoOutline(end, target);
  const bounds = getUnionBounds(route) ?? EMPTY_BOUNDS;

  const relationship = model.relationships.get(connection.relationshipId);
  const isLabelSpread = lane.count > 1 && bounds.height > 0;
  return {
    kind: 'connection',
    id: connection.id,
    bounds,
    route,
    isRouteFixed: isManhattan,
    label: getConnectionLabel(model, connection),
    labelFraction: isLabelSpread
      ? getSpreadFraction(connection, lane)
      : getMiddleFraction(model, route),
    style: connection.style,
    stackingOrder: [connection.zIndex],
    line: getConnectionLine(relationship, connection.style, source, target),
    isForbidden: !!relationship && !isRelationshipAllowed(model, relationship),
    isOnHeatMap: heatMap && true,
    isShownByNesting:
      (isChildShape(source) || isChildShape(target)) &&
      isConnectionShownByNesting(model, connection),
  };
}

/** Orders connections so that each follows those that it ends on. A cycle is left as it is. */
export function orderByDependency(connections: readonly ViewConnection[]): ViewConnection[] {
  const pending = new Map(connections.map((connection) => [connection.id, connection]));
  const isPending = (id: string | undefined) => id !== undefined && pending.has(id);
  const ordered: ViewConnection[] = [];
  for (let previousSize = Infinity; pending.size < previousSize;) {
    previousSize = pending.size;
    pending.forEach((connection) => {
      if (isPending(connection.sourceId) || isPending(connection.targetId)) return;
      ordered.push(connection);
      pending.delete(connection.id);
    });
  }
  return [...ordered, ...pending.values()];
}

/** `ids` and the ids of all connections that end on them, directly or through another connection. */
export function addDependentConnections(model: Model, ids: Iterable<string>): Set<string> {
  const allIds = new Set(ids);
  for (const id of allIds) {
    for (const connection of getAttachedConnections(model, id)) allIds.add(connection.id);
  }
  return allIds;
}
