import { applyHistoryMove, updateBatch } from '../../agents/chatEdits';
import { describeReversal } from '../../agents/confirmations';
import { isDiffEmpty } from '../../model/history/diff';
import { revertDiff } from '../../model/history/revertDiff';
import { selectChatEntry, type ChatDataStore } from './chatDataStore';
import type { EditorStore } from '../editor/editorStore';
import type { FeedbackStore } from '../app/feedbackStore';

/** Updates `isUndone` of the tool cards on each undo and redo of `editor`. */
export function trackHistory(editor: EditorStore, chatData: ChatDataStore): void {
  editor.subscribe(({ model, history }, { history: previous }) => {
    const moves = [
      { direction: 'undo', step: history.redoSteps.at(-1), origin: previous.undoSteps.at(-1) },
      { direction: 'redo', step: history.undoSteps.at(-1), origin: previous.redoSteps.at(-1) },
    ] as const;
    for (const { direction, step, origin } of moves) {
      if (!step || step !== origin) continue;
      chatData
        .getState()
        .updateChat(model.canvas.id, (chat) => applyHistoryMove(chat, step.id, direction));
    }
  });
}

/** Reverts one card's batch as a new undo step, and asks first when later edits are affected. */
export async function undoBatch(
  editor: EditorStore,
  messageId: string,
  { chatData, feedback }: { chatData: ChatDataStore; feedback: FeedbackStore },
  confirmedMessage = '',
): Promise<void> {
  const canvasId = editor.getState().model.canvas.id;
  const { chat } = selectChatEntry(chatData.getState(), canvasId);
  const batch = chat?.messages.find(({ id }) => id === messageId)?.toolCall;
  if (!batch?.diff || batch.isUndone) return;

  const { model } = editor.getState();
  const change = { diff: batch.diff, repairedIds: batch.repairedIds };
  const reversal = revertDiff(model, change);
  if (isDiffEmpty(reversal.diff)) {
    const detail = 'Later edits have removed or replaced all of it.';
    return feedback.getState().showToast({ tone: 'info', title: 'Nothing left to undo', detail });
  }

  const message = describeReversal(model, reversal);
  if (message && message !== confirmedMessage) {
    const title = `Undo “${batch.title}”?`;
    const isConfirmed = await feedback
      .getState()
      .requestConfirmation({ title, message, confirmLabel: 'Undo anyway', isDestructive: true });
    // A run can change the model behind the dialog, so the reversal is computed again.
    if (isConfirmed) await undoBatch(editor, messageId, { chatData, feedback }, message);
    return;
  }

  const revertStepId = editor.getState().revertChange(change);
  if (revertStepId === undefined) return;
  chatData
    .getState()
    .updateChat(canvasId, (latest) =>
      updateBatch(latest, messageId, { isUndone: true, revertStepId }),
    );
}
