import { createId } from '../model/ids';
import type { AppliedBatch, Chat, ChatMessage, MessageContent, RunFailure } from './chat';
import { isRunning } from './chat';

/** A diff can be as large as a whole view, so only the latest batches keep theirs. */
const MAX_REVERTIBLE_BATCH_COUNT = 50;

export function appendMessage(
  chat: Chat,
  content: MessageContent,
  status: ChatMessage['status'],
): Chat {
  const message = {
    ...content,
    id: createId(),
    sessionId: chat.session.id,
    status,
    createdAt: Date.now(),
  };
  return { ...chat, messages: [...chat.messages, message] };
}

export function appendPendingMessage(chat: Chat, agentRole?: string): Chat {
  return appendMessage(chat, { role: 'agent', agentRole, text: '' }, 'pending');
}

export function removeLastMessage(chat: Chat): Chat {
  return { ...chat, messages: chat.messages.slice(0, -1) };
}

export function updateMessage(chat: Chat, id: string, changes: Partial<ChatMessage>): Chat {
  const messages = chat.messages.map((message) =>
    message.id === id ? { ...message, ...changes } : message,
  );
  return { ...chat, messages };
}

export function updatePendingMessage(chat: Chat, changes: Partial<ChatMessage>): Chat {
  const pending = chat.messages.at(-1);
  return pending && isRunning(chat) ? updateMessage(chat, pending.id, changes) : chat;
}

export function failPendingMessage(chat: Chat, failure: RunFailure): Chat {
  return updatePendingMessage(chat, { status: 'failed', failure, retryAt: undefined });
}

export function updateBatch(chat: Chat, messageId: string, changes: Partial<AppliedBatch>): Chat {
  const batch = chat.messages.find(({ id }) => id === messageId)?.toolCall;
  return batch ? updateMessage(chat, messageId, { toolCall: { ...batch, ...changes } }) : chat;
}

function dropOldestDiff(chat: Chat): Chat {
  const expired = chat.messages
    .filter(({ toolCall }) => toolCall?.diff)
    .at(-MAX_REVERTIBLE_BATCH_COUNT - 1);
  return expired ? updateBatch(chat, expired.id, { diff: undefined }) : chat;
}

/** Adds a finished message of the current run, before its pending message. */
export function insertRunMessage(chat: Chat, content: MessageContent): Chat {
  const withMessage = appendMessage(removeLastMessage(chat), content, 'done');
  return appendPendingMessage(dropOldestDiff(withMessage), content.agentRole);
}

/** Mirrors a toolbar Undo or Redo of step `stepId` on the card that the step belongs to. */
export function applyHistoryMove(chat: Chat, stepId: string, direction: 'undo' | 'redo'): Chat {
  const message = chat.messages.findLast(
    ({ toolCall }) => toolCall?.stepId === stepId || toolCall?.revertStepId === stepId,
  );
  if (!message) return chat;
  const isBatchStep = message.toolCall?.stepId === stepId;
  return updateBatch(chat, message.id, { isUndone: isBatchStep === (direction === 'undo') });
}
