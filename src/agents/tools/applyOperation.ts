import type { Command } from '../../model/commands/command';
import type { Operation } from '../../model/editing/operation';
import { ToolError, type ToolContext } from './tool';

/**
 * Applies `operation` after `precedingCommands`, all or nothing, and records it for the batch's
 * confirmation. After a refusal, the batch runs again without deletions and consequences.
 */
export function applyOperation(
  { workspace, operations, isDeclined }: ToolContext,
  operation: Operation,
  precedingCommands: readonly Command[] = [],
): void {
  if (isDeclined && operation.intent.kind === 'delete')
    throw new ToolError('The user chose to keep this. Do not try to delete it again.');
  if (isDeclined && operation.consequences.length > 0)
    throw new ToolError('The user declined this change. Do not try it again.');

  workspace.applyCommands([...precedingCommands, ...operation.commands]);
  operations.push(operation);
}
