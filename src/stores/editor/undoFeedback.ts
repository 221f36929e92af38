import { isChangeDrawn } from '../../model/history/locateChange';
import { describeStep } from '../../model/wording/stepSummary';
import type { FeedbackStore, Toast } from '../app/feedbackStore';
import type { EditorStore } from './editorStore';

export type ShowUndoToast = (stepId: string, toast: Omit<Toast, 'action'>) => void;

/** Undoes or redoes a step, and names it in a toast unless the diagram shows the change. */
export function moveInHistory(
  editor: EditorStore,
  feedback: FeedbackStore,
  direction: 'undo' | 'redo',
  { isDiagramShown = true } = {},
): void {
  const previous = editor.getState();
  const step = previous[direction]();
  if (!step) return;

  const { model, activeViewId, lastChange, revealRequest } = editor.getState();
  const hasViewSwitched = isDiagramShown && activeViewId !== previous.activeViewId;
  const isRevealed = revealRequest !== previous.revealRequest && isChangeDrawn(lastChange.diff);
  if (isDiagramShown && isRevealed && !hasViewSwitched) return;
  feedback.getState().showToast({
    tone: 'info',
    title:
      direction === 'undo'
        ? `Undid ${describeStep(model, previous.model, step.diff)}`
        : `Redid ${describeStep(previous.model, model, step.diff)}`,
    detail: hasViewSwitched ? `Now showing “${model.views.get(activeViewId)?.name}”.` : undefined,
  });
}

/** Shows a toast with an Undo for the latest step, and withdraws it once that step cannot be undone next. */
export function showUndoToast(
  editor: EditorStore,
  feedback: FeedbackStore,
  stepId: string,
  content: Omit<Toast, 'action'>,
): void {
  function canUndoStep(): boolean {
    const { history, isReadOnly } = editor.getState();
    return history.undoSteps.at(-1)?.id === stepId && !isReadOnly;
  }

  function undoStep(): void {
    editor.getState().textInput?.commit();
    if (canUndoStep()) editor.getState().undo();
  }

  const toast = { ...content, action: { label: 'Undo', onPress: undoStep } };
  feedback.getState().showToast(toast);
  const unsubscribe = editor.subscribe(() => {
    if (canUndoStep()) return;
    unsubscribe();
    if (feedback.getState().toast === toast) feedback.getState().dismissToast();
  });
}
