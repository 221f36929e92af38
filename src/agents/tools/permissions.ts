import type { Command } from '../../model/commands/command';
import type { Operation } from '../../model/editing/operation';
import type { View } from '../../model/records';
import { MAX_BRIEF_DESCRIPTION_LENGTH } from '../budget';
import { quoteText } from '../modelText';
import { getRequestMessages } from '../requestState';
import { getViewConsent, type ViewChange } from '../viewConsent';
import { ToolError, type ToolContext } from './tool';

function isDeclined({ messages }: ToolContext): boolean {
  return getRequestMessages(messages)[0]?.isDeclined ?? false;
}

/** Whether `view` was open when the user sent the request. */
export function isRequestView({ messages }: ToolContext, view: View): boolean {
  return getRequestMessages(messages)[0]?.focus?.viewId === view.id;
}

/** Throws a ToolError after the user has declined a change, or when the batch has a rejected call. */
export function checkDeletion(context: ToolContext): void {
  if (isDeclined(context))
    throw new ToolError(
      'Kept, because a deletion or change was declined. Delete nothing more for this request.',
    );
  if (context.hasRejection)
    throw new ToolError(
      'Not deleted, because another change beside it was refused. Correct that call, then send this one again if it is still right.',
    );
  context.hasDeletion = true;
}

/** Throws a ToolError when the user has declined `change`, and records it when they must be asked. */
export function checkViewChange(context: ToolContext, view: View, change: ViewChange): void {
  const consent = getViewConsent(context.batch.baseModel, context.messages, view, change);
  // Consent to rearrange includes consent to fill, so a pending `rearrange` is not replaced.
  if (consent === undefined && context.unconfirmedViews.get(view.id)?.change !== 'rearrange')
    context.unconfirmedViews.set(view.id, { view, change });
  if (consent === false)
    throw new ToolError(
      'The view stays as it is, because the change was declined. Use a new view instead.',
    );
}

/** Throws a ToolError that quotes `current` when the agent would replace it without having received all of it. */
export function checkDescriptionChange(
  { conversation }: ToolContext,
  current: string,
  replacement: string | undefined,
): void {
  if (replacement === undefined || replacement.includes(current)) return;
  if (current.length <= MAX_BRIEF_DESCRIPTION_LENGTH) return;
  const quoted = quoteText(current, Infinity);
  if (conversation.some(({ text }) => text.includes(quoted))) return;
  throw new ToolError(
    `Not changed, because only part of the description had been read. Send the call again with the whole new text. The description is now: ${quoted}`,
  );
}

/** Applies `operation` after `precedingCommands`, all or nothing, and records it for the batch's confirmation. */
export function applyOperation(
  context: ToolContext,
  operation: Operation,
  precedingCommands: readonly Command[] = [],
): void {
  const { intent, consequences, commands } = operation;
  if (intent.kind === 'delete') checkDeletion(context);
  if (isDeclined(context) && (intent.kind === 'merge' || consequences.length > 0))
    throw new ToolError(
      'Not changed, because a deletion or change was declined. Do not try it again.',
    );

  context.batch.applyCommands([...precedingCommands, ...commands]);
  context.operations.push(operation);
}
