import { findRepairedIds } from '../model/history/invalidRelationships';
import type { ToolCall } from '../services/modelClient';
import { summarizeBatch } from './batchSummary';
import type { AppliedBatch, AssignedStep, ChatMessage } from './chat';
import { getAgentConfirmation, getViewConfirmation } from './confirmations';
import { dryRunUntilCurrent, isOutdated, type DryRun, type ToolResult } from './dryRun';
import { describeRefusedCall } from './refusals';
import { getCallKey, getDeletedRelationships, getRequestMessages } from './requestState';
import type { Run } from './run';
import type { Agent } from './skillPack';
import { isReadingTool } from './tools/toolRegistry';

const CONFLICT_MESSAGE =
  'Nothing was applied, because the same records were being edited. Read them again before you retry.';

export interface BatchOutcome {
  results: ToolResult[];
  plan?: readonly AssignedStep[];
  isApplied?: boolean;
}

/** Stores the user's answer on the request's message, where it holds for all later batches. */
function updateRequest({ chat }: Run, getChanges: (request: ChatMessage) => Partial<ChatMessage>) {
  const [request] = getRequestMessages(chat.getMessages());
  if (request) chat.updateMessage(request.id, getChanges(request));
}

/** Resolves with false when the user declines, so that the calls must run again. */
async function confirmViews(run: Run, agent: Agent, dryRun: DryRun): Promise<boolean> {
  const { unconfirmedViews, batch } = dryRun;
  if (unconfirmedViews.size === 0 || run.signal.aborted) return true;
  const question = getViewConfirmation(batch.baseModel, agent.role, [...unconfirmedViews.values()]);
  const isConfirmed = await run.canvas.requestConfirmation(question);
  const answers = Object.fromEntries([...unconfirmedViews.keys()].map((id) => [id, isConfirmed]));
  updateRequest(run, ({ viewAnswers }) => ({ viewAnswers: { ...viewAnswers, ...answers } }));
  return isConfirmed;
}

/** Resolves with false when the user declines, so that the calls must run again. */
async function confirmOperations(run: Run, agent: Agent, dryRun: DryRun): Promise<boolean> {
  const question = getAgentConfirmation(
    dryRun.batch.baseModel,
    agent.role,
    dryRun.operations,
    getDeletedRelationships(run.chat.getMessages()),
  );
  if (!question || run.signal.aborted) return true;
  const isConfirmed = await run.canvas.requestConfirmation(question);
  if (!isConfirmed) updateRequest(run, () => ({ isDeclined: true }));
  return isConfirmed;
}

function executeBatch({ canvas }: Run, { batch }: DryRun): AppliedBatch | undefined {
  const { model, diff, stepId } = canvas.executeBatch(batch.commands, batch.viewId);
  if (stepId === undefined) return undefined;
  return {
    ...summarizeBatch(diff, batch.layout, batch.commands),
    diff,
    repairedIds: findRepairedIds(model, diff),
    stepId,
    viewId: batch.viewId,
    isUndone: false,
  };
}

/** Posts what the editing calls changed and which were refused. A batch with neither posts nothing. */
function postCard(
  { chat }: Run,
  agent: Agent,
  calls: readonly ToolCall[],
  results: readonly ToolResult[],
  applied: AppliedBatch | undefined,
): void {
  const edits = calls.flatMap((call, index) => {
    const result = results[index];
    return result && !isReadingTool(call.name) ? { call, ...result } : [];
  });
  const accepted = edits.filter(({ isError }) => !isError);
  const refusals = edits
    .filter(({ isError }) => isError)
    .map(({ call, text }) => describeRefusedCall(call, text));
  if (!applied && refusals.length === 0) return;
  chat.postMessage({
    role: 'tool',
    agentRole: agent.role,
    text: accepted.map(({ text }) => text).join(' '),
    toolCall: applied && { ...applied, callKeys: accepted.map(({ call }) => getCallKey(call)) },
    ...(refusals.length > 0 && { refusals }),
  });
}

/** Runs the calls of one reply on a copy of the model, then applies them as one undo step. */
export async function runToolBatch(
  run: Run,
  agent: Agent,
  calls: readonly ToolCall[],
): Promise<BatchOutcome> {
  let dryRun = await dryRunUntilCurrent({ run, agent, calls });
  for (const confirm of [confirmViews, confirmOperations]) {
    const isConfirmed = await confirm(run, agent, dryRun);
    if (!isConfirmed) dryRun = await dryRunUntilCurrent({ run, agent, calls });
  }
  if (run.signal.aborted) return { results: [] };

  if (isOutdated(run, dryRun)) {
    const results = dryRun.results.map((item) => ({
      ...item,
      text: CONFLICT_MESSAGE,
      isError: true,
    }));
    postCard(run, agent, calls, results, undefined);
    return { results };
  }
  const applied = executeBatch(run, dryRun);
  postCard(run, agent, calls, dryRun.results, applied);
  return { results: dryRun.results, plan: dryRun.batch.plan, isApplied: applied !== undefined };
}
