import { getNameKey } from '../model/identity';
import type { Model } from '../model/records';
import type { ToolCall } from '../services/modelClient';
import { hasRemainingChange } from './batchSummary';
import { CONTINUE_REQUEST, type AppliedBatch, type ChatMessage, type RequestFocus } from './chat';

// A request's state is read from its messages, so it survives Retry, Continue and a restart.

/** The latest request that the user wrote and all messages after it, including any Continue. */
export function getRequestMessages(messages: readonly ChatMessage[]): readonly ChatMessage[] {
  const index = messages.findLastIndex(
    ({ role, text }) => role === 'user' && text !== CONTINUE_REQUEST,
  );
  return messages.slice(Math.max(index, 0));
}

/** The batches of the latest request that are not undone. */
export function getRequestBatches(messages: readonly ChatMessage[]): AppliedBatch[] {
  return getRequestMessages(messages).flatMap(({ toolCall }) =>
    toolCall && !toolCall.isUndone ? toolCall : [],
  );
}

/** Whether an edit other than its own Undo, such as a restore, removed all changes of `batch` from `model`. */
export function isBatchReverted(model: Model, { diff }: AppliedBatch): boolean {
  return diff !== undefined && !hasRemainingChange(model, diff);
}

/** The selection at the latest request, and the view on which its work continues. */
export function findRequestFocus(messages: readonly ChatMessage[]): RequestFocus | undefined {
  const focus = getRequestMessages(messages)[0]?.focus;
  return focus && { ...focus, viewId: getRequestBatches(messages).at(-1)?.viewId ?? focus.viewId };
}

/** Equal for two calls that make the same change. A created element's description is ignored. */
export function getCallKey({ name, arguments: callArguments }: ToolCall): string {
  const entries = Object.entries(callArguments ?? {})
    .filter(([key]) => name !== 'create_element' || ['type', 'name', 'view'].includes(key))
    .map(([key, value]) => `${key}=${JSON.stringify(value)}`);
  const key = `${name} ${entries.sort().join(' ')}`;
  return name === 'create_element' ? getNameKey(key) : key;
}

/** Equal for two calls that make the same change while `viewId` is the agent's current view. */
export function getViewCallKey(call: ToolCall, viewId: string): string {
  return `${viewId} ${getCallKey(call)}`;
}
