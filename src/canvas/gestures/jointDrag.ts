import { isSamePoint, type Point } from '../../geometry/bounds';
import { snapPoint } from '../../geometry/snapping';
import type { Command } from '../../model/commands/command';
import { setJoints } from '../../model/commands/connectionCommands';
import { previewEdit } from './draftPreview';
import type { Drag, GestureContext } from './gestureContext';
import type { Handle } from './handles';

type JointHandle = Extract<Handle, { kind: 'joint' | 'segment' }>;

/** The route's joints, with `replacements` in the handle's position. */
function buildJointCommand(
  { kind, shape, index }: JointHandle,
  replacements: Point[],
): Command<'setJoints'> {
  // The route also has the corners of an automatic loop, which an edit turns into joints.
  const joints = shape.route.slice(1, -1);
  joints.splice(index, kind === 'joint' ? 1 : 0, ...replacements);
  return { type: 'setJoints', connectionId: shape.id, joints };
}

/** Moves a joint, or adds one in the middle of a segment. */
export function startJointDrag(
  { scene, delegate }: GestureContext,
  handle: JointHandle,
  start: Point,
): Drag {
  const grid = scene.model.canvas;
  let joint = handle.point;
  return {
    update(point) {
      const snapped = snapPoint(
        { x: handle.point.x + point.x - start.x, y: handle.point.y + point.y - start.y },
        grid,
      );
      if (grid.snapToGrid && !isSamePoint(snapped, joint)) delegate.playFeedback('snap');
      joint = snapped;
      const command = buildJointCommand(handle, [joint]);
      return {
        shapes: previewEdit(scene, [handle.shape.id], (draft) => setJoints(draft, command)),
        activeJoint: joint,
      };
    },
    commit: () => void delegate.execute([buildJointCommand(handle, [joint])]),
  };
}

export function deleteJoint(getContext: () => GestureContext, handle: JointHandle): void {
  const { delegate } = getContext();
  const { stepId } = delegate.execute([buildJointCommand(handle, [])]);
  if (!stepId) return;
  delegate.playFeedback('delete');
  delegate.showUndoToast(stepId, { tone: 'info', title: 'Joint deleted' });
}
