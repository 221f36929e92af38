import { translatePoint, type Point } from '../../geometry/bounds';
import { getOutermostNodes } from '../../model/editing/arrangement';
import type { EditorStore } from './editorStore';

/**
 * Returns a function that moves the selected nodes by `steps`: grid cells while Snap is on, and
 * points otherwise. Consecutive moves of one selection are one undo step.
 */
export function createNudger(editor: EditorStore): (steps: Point) => void {
  let lastRun: { stepId: string; selectedIds: readonly string[]; offset: Point } | undefined;

  return (steps) => {
    const { model, selectedIds, history, amendStep } = editor.getState();
    const stepSize = model.canvas.snapToGrid ? model.canvas.gridSize : 1;
    const move = { x: steps.x * stepSize, y: steps.y * stepSize };
    const isContinued =
      lastRun?.selectedIds === selectedIds && lastRun.stepId === history.undoSteps.at(-1)?.id;
    const run = isContinued ? lastRun : undefined;
    const offset = run ? translatePoint(run.offset, move) : move;
    const ids = getOutermostNodes(model, selectedIds).map(({ id }) => id);
    const { stepId } = amendStep(run?.stepId, [{ type: 'moveNodes', ids, offset, isExact: true }]);
    lastRun = stepId === undefined ? undefined : { stepId, selectedIds, offset };
  };
}
