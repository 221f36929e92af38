import { containsPoint, translatePoint, type Bounds, type Point } from '../../geometry/bounds';
import type { ConnectionGeometry, ViewConnection } from '../records';

/** The bounds of a connection's end node before and after a move or resize. */
export interface BoundsChange {
  before: Bounds;
  after: Bounds;
}

const AUTOMATIC_ROUTE: ConnectionGeometry = {
  joints: [],
  sourceAttachment: undefined,
  targetAttachment: undefined,
};

function getTranslation(change: BoundsChange | undefined): Point | undefined {
  if (!change) return undefined;
  const { before, after } = change;
  const isSameSize = before.width === after.width && before.height === after.height;
  return isSameSize ? { x: after.x - before.x, y: after.y - before.y } : undefined;
}

/** Keeps `point` at the same relative position on the node. */
function mapOntoBounds(point: Point, { before, after }: BoundsChange): Point {
  return {
    x: Math.round(after.x + ((point.x - before.x) * after.width) / before.width),
    y: Math.round(after.y + ((point.y - before.y) * after.height) / before.height),
  };
}

/** True when `after` is not on the same side of `origin` as `before`, along an axis-parallel segment. */
function hasPassed(origin: Point, before: Point, after: Point): boolean {
  const getAdvance = (axis: keyof Point) =>
    (before[axis] - origin[axis]) * (after[axis] - origin[axis]);
  return getAdvance('x') + getAdvance('y') <= 0;
}

/** The point on the border of `bounds` from which a vertical or horizontal segment reaches `joint`. */
function findFacingPoint(
  { x, y, width, height }: Bounds,
  joint: Point,
  isVertical: boolean,
): Point {
  return isVertical
    ? { x: joint.x, y: joint.y < y ? y : y + height }
    : { x: joint.x < x ? x : x + width, y: joint.y };
}

function followSource(
  geometry: ConnectionGeometry,
  change: BoundsChange | undefined,
): ConnectionGeometry {
  const { sourceAttachment, targetAttachment } = geometry;
  if (!change || !sourceAttachment) return geometry;
  const [joint, ...otherJoints] = geometry.joints;
  // Without joints, automatic routing gives a better line than the old attachments would.
  if (!joint) return AUTOMATIC_ROUTE;

  const attachment = mapOntoBounds(sourceAttachment, change);
  const isVertical = joint.x === sourceAttachment.x;
  if (!isVertical && joint.y !== sourceAttachment.y)
    return { ...geometry, sourceAttachment: undefined };

  // The joint moves along, so that the first segment stays axis-parallel.
  const movedJoint = isVertical ? { ...joint, x: attachment.x } : { ...joint, y: attachment.y };
  const isInsideTarget =
    otherJoints.length === 0 &&
    !!targetAttachment &&
    hasPassed(targetAttachment, joint, movedJoint);
  if (isInsideTarget || containsPoint(change.after, movedJoint)) return AUTOMATIC_ROUTE;
  // A node that was dragged past the joint is attached on its opposite side.
  return {
    joints: [movedJoint, ...otherJoints],
    sourceAttachment: findFacingPoint(change.after, movedJoint, isVertical),
    targetAttachment,
  };
}

function reverseGeometry({
  joints,
  sourceAttachment,
  targetAttachment,
}: ConnectionGeometry): ConnectionGeometry {
  return {
    joints: [...joints].reverse(),
    sourceAttachment: targetAttachment,
    targetAttachment: sourceAttachment,
  };
}

/** The same line, drawn from its target to its source. */
export function reverseConnection(connection: ViewConnection): ViewConnection {
  const { sourceId, targetId } = connection;
  return { ...connection, ...reverseGeometry(connection), sourceId: targetId, targetId: sourceId };
}

/** The geometry of a connection after its end nodes changed. The drag preview and the commands share it. */
export function followEndNodes(
  geometry: ConnectionGeometry,
  sourceChange: BoundsChange | undefined,
  targetChange: BoundsChange | undefined,
): ConnectionGeometry {
  const offset = getTranslation(sourceChange);
  const targetOffset = getTranslation(targetChange);
  if (offset && offset.x === targetOffset?.x && offset.y === targetOffset.y) {
    return {
      joints: geometry.joints.map((joint) => translatePoint(joint, offset)),
      sourceAttachment:
        geometry.sourceAttachment && translatePoint(geometry.sourceAttachment, offset),
      targetAttachment:
        geometry.targetAttachment && translatePoint(geometry.targetAttachment, offset),
    };
  }
  return reverseGeometry(
    followSource(reverseGeometry(followSource(geometry, sourceChange)), targetChange),
  );
}
