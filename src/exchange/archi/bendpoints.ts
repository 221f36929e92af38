import { getUnionBounds, type Bounds, type Point } from '../../geometry/bounds';
import type { ArchiExtras, ViewConnection } from '../../model/records';

export type Bendpoints = NonNullable<ArchiExtras['bendpoints']>;

/** The attributes that hold a bendpoint's four offsets. */
export const OFFSET_NAMES = ['startX', 'startY', 'endX', 'endY'] as const;

export function roundPoint({ x, y }: Point): Point {
  return { x: Math.round(x), y: Math.round(y) };
}

/** Archi computes in integers. */
export function getNodeCenter({ x, y, width, height }: Bounds): Point {
  return { x: x + Math.floor(width / 2), y: y + Math.floor(height / 2) };
}

/**
 * The offsets to a connection are from the centre of its bounds, although the line ends on its
 * middle. The centres of its ends stand in for the points where it leaves them.
 */
function getRouteCenter(source: Point, joints: readonly Point[], target: Point): Point {
  const bounds = getUnionBounds([source, ...joints, target]);
  return bounds ? getNodeCenter(bounds) : source;
}

/** A bendpoint is an offset from the centre of each end, weighted by its position along the line. */
export function convertToJoints(bendpoints: Bendpoints, source: Point, target: Point): Point[] {
  const divisor = bendpoints.length + 1;
  return bendpoints.map(([startX, startY, endX, endY], index) => {
    const interpolateCoordinate = (start: number, end: number) =>
      start + Math.round(((index + 1) * (end - start)) / divisor);
    return {
      x: interpolateCoordinate(source.x + startX, target.x + endX),
      y: interpolateCoordinate(source.y + startY, target.y + endY),
    };
  });
}

/** Archi has no attachment points, so they become joints, as in its own import. */
export function listArchiJoints(connection: ViewConnection): Point[] {
  const { sourceAttachment, joints, targetAttachment = [] } = connection;
  return (sourceAttachment ? [sourceAttachment] : [])
    .concat(joints, targetAttachment)
    .map(roundPoint);
}

export function convertToBendpoints(
  joints: readonly Point[],
  source: Point,
  target: Point,
): Bendpoints {
  return joints.map(({ x, y }) => [x - source.x, y - source.y, x - target.x, y - target.y]);
}

/**
 * Calls `getJoints` with the centres of each connection's ends, and adds the connection's own centre
 * to `centers`. A connection must come after those that it ends on.
 */
export function visitConnectionEnds(
  connections: Iterable<ViewConnection>,
  centers: Map<string | undefined, Point>,
  getJoints: (connection: ViewConnection, source: Point, target: Point) => readonly Point[],
): void {
  for (const connection of connections) {
    const source = centers.get(connection.sourceId);
    const target = centers.get(connection.targetId);
    if (!source || !target) continue;
    const joints = getJoints(connection, source, target);
    centers.set(connection.id, getRouteCenter(source, joints, target));
  }
}
