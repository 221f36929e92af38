import type { RequestFocus } from '../../agents/chat';
import type { RunCanvas } from '../../agents/run';
import type { CoreStores } from '../coreStores';
import type { EditorStore } from '../editor/editorStore';
import type { Confirmation, FeedbackStore } from '../app/feedbackStore';

/** Closes the dialog with a refusal when `signal` is aborted. */
function requestAbortableConfirmation(
  feedback: FeedbackStore,
  confirmation: Confirmation,
  signal: AbortSignal,
): Promise<boolean> {
  const answer = feedback.getState().requestConfirmation(confirmation);
  const dialog = feedback.getState().dialogs.at(-1);
  signal.addEventListener('abort', () => dialog?.kind === 'confirmation' && dialog.resolve(false));
  return answer;
}

export function getFocus(editor: EditorStore): RequestFocus {
  const { activeViewId, selectedIds } = editor.getState();
  return { viewId: activeViewId, selectedIds };
}

/** Binds a run to `editor`, even after the user opens another canvas. */
export function createRunCanvas(
  editor: EditorStore,
  { feedback, library }: CoreStores,
  signal: AbortSignal,
  focus = getFocus(editor),
): RunCanvas {
  let hasVersion = false;
  let runViewId = focus.viewId;

  function getViewId(): string {
    const { model, activeViewId } = editor.getState();
    return model.views.has(runViewId) ? runViewId : activeViewId;
  }

  return {
    selectedIds: focus.selectedIds,
    getState: editor.getState,
    getViewId,

    executeBatch(commands, viewId) {
      // The editor switches to `viewId` only if it shows the run's current view and has no `textInput`.
      const { model, activeViewId, textInput } = editor.getState();
      const shouldFollowRun = activeViewId === getViewId() && !textInput;
      if (!hasVersion && commands.length > 0) {
        library.getState().queueVersion(model.canvas.id, { kind: 'beforeAgent' });
        hasVersion = true;
      }
      const result = editor.getState().execute(commands, 'agent');
      runViewId = viewId;
      if (!shouldFollowRun) return result;

      editor.getState().setActiveView(viewId);
      const changedIds = result.diff.nodes
        .filter(({ after }) => after?.viewId === viewId)
        .map(({ id }) => id);
      if (changedIds.length > 0) editor.getState().requestReveal(changedIds);
      return result;
    },

    revertChange(change) {
      const stepId = editor.getState().revertChange(change);
      const { model, lastChange } = editor.getState();
      return { model, diff: lastChange.diff, stepId };
    },

    requestConfirmation(question) {
      const cancelLabel = question.isDestructive ? 'Keep' : 'Cancel';
      return requestAbortableConfirmation(feedback, { ...question, cancelLabel }, signal);
    },
  };
}
