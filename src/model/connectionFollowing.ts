import { containsPoint, translatePoint, type Bounds, type Point } from '../geometry/bounds';
import type { ConnectionGeometry } from './records';

/** The bounds of a connection's end node before and after a move or resize. */
export interface BoundsChange {
  before: Bounds;
  after: Bounds;
}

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

/** Moves the joint next to an attachment along with it, where that keeps their segment axis-parallel. */
function followAttachment(joint: Point, before: Point, after: Point): Point {
  if (joint.x === before.x) return { x: after.x, y: joint.y };
  if (joint.y === before.y) return { x: joint.x, y: after.y };
  return joint;
}

function followSource(
  geometry: ConnectionGeometry,
  change: BoundsChange | undefined,
): ConnectionGeometry {
  if (!change || !geometry.sourceAttachment) return geometry;
  const [joint, ...otherJoints] = geometry.joints;
  // Without joints, automatic routing gives a better line than the old attachments would.
  if (!joint) return { joints: [], sourceAttachment: undefined, targetAttachment: undefined };

  const attachment = mapOntoBounds(geometry.sourceAttachment, change);
  const movedJoint = followAttachment(joint, geometry.sourceAttachment, attachment);
  const firstStep = {
    x: attachment.x + Math.sign(movedJoint.x - attachment.x),
    y: attachment.y + Math.sign(movedJoint.y - attachment.y),
  };
  // Once the joint is behind the attachment's side, the segment would cross the node.
  const isCrossingNode = containsPoint(change.after, firstStep);
  return {
    ...geometry,
    joints: [movedJoint, ...otherJoints],
    sourceAttachment: isCrossingNode ? undefined : attachment,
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
