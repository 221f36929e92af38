import { applyCommands } from '../../model/commands/applyCommands';
import type { Command } from '../../model/commands/command';
import { applyDiff, composeDiffs, invertDiff, isDiffEmpty } from '../../model/history/diff';
import { getChangedState, type EditorStore, type ExecutionResult } from './editorStore';

/**
 * Replaces the undo step `stepId` with the effect of `commands`, so that a run of keystrokes stays
 * one step. The commands apply to the model as it was before that step. When `stepId` is not the
 * latest step, they are executed as a new one.
 */
export function amendStep(
  editor: EditorStore,
  stepId: string | undefined,
  commands: readonly Command[],
): ExecutionResult {
  const { model, history, tier, isReadOnly, execute } = editor.getState();
  const step = history.undoSteps.at(-1);
  if (!step || step.id !== stepId || isReadOnly) return execute(commands);

  const modelBeforeStep = applyDiff(model, invertDiff(step.diff));
  const result = applyCommands(modelBeforeStep, commands, tier);
  if (result.rejections.some(Boolean)) return { ...result, model, stepId };

  const amendedSteps = isDiffEmpty(result.diff) ? [] : [{ id: stepId, diff: result.diff }];
  editor.setState({
    ...getChangedState(editor.getState(), result.model, {
      diff: composeDiffs([invertDiff(step.diff), result.diff]),
      source: 'user',
    }),
    history: { undoSteps: [...history.undoSteps.slice(0, -1), ...amendedSteps], redoSteps: [] },
  });
  return { ...result, stepId: amendedSteps[0]?.id };
}
