import { findRepairedIds } from '../model/history/revertDiff';
import { formatCount } from '../model/wording/wording';
import type { LlmMessage, ToolCall } from '../services/modelClient';
import { summarizeBatch } from './batchSummary';
import type { AppliedBatch, AssignedStep, ChatMessage } from './chat';
import { getAgentConfirmation, getViewConfirmation } from './confirmations';
import { dryRunUntilCurrent, isOutdated, type DryRun, type ToolResult } from './dryRun';
import { describeRefusedCall } from './refusals';
import { getRequestMessages } from './requestState';
import { findRestoration } from './restoration';
import type { AppliedStep, Run } from './run';
import type { Agent } from './skillPack';
import { isReadingTool } from './tools/toolRegistry';
import { buildViewAnswers } from './viewConsent';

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
  const answers = buildViewAnswers([...unconfirmedViews.values()], isConfirmed);
  updateRequest(run, ({ viewAnswers }) => ({ viewAnswers: { ...viewAnswers, ...answers } }));
  return isConfirmed;
}

function createAppliedBatch(
  { model, diff, stepId }: AppliedStep,
  fields: Pick<AppliedBatch, 'title' | 'detail' | 'viewId' | 'callKeys'>,
): AppliedBatch | undefined {
  if (stepId === undefined) return undefined;
  return { ...fields, diff, repairedIds: findRepairedIds(model, diff), stepId, isUndone: false };
}

/** Restores the relationships that earlier batches deleted from the elements that the user kept. */
function restoreRelationships({ canvas, chat }: Run, agent: Agent, { operations }: DryRun): void {
  const restoration = findRestoration(canvas.getState().model, chat.getMessages(), operations);
  if (!restoration) return;
  const toolCall = createAppliedBatch(canvas.revertChange(restoration.change), {
    title: `Restored ${formatCount(restoration.relationshipCount, 'relationship')}`,
    detail: 'Because you chose Keep',
    viewId: canvas.getViewId(),
  });
  if (toolCall) chat.postMessage({ role: 'tool', agentRole: agent.role, text: '', toolCall });
}

/** Resolves with false when the user declines, so that the calls must run again. */
async function confirmOperations(run: Run, agent: Agent, dryRun: DryRun): Promise<boolean> {
  const { batch, operations } = dryRun;
  const restoration = findRestoration(batch.baseModel, run.chat.getMessages(), operations);
  const question = getAgentConfirmation(batch.baseModel, agent.role, operations, restoration);
  if (!question || run.signal.aborted) return true;
  if (await run.canvas.requestConfirmation(question)) return true;
  updateRequest(run, () => ({ isDeclined: true }));
  if (!run.signal.aborted) restoreRelationships(run, agent, dryRun);
  return false;
}

function executeBatch({ canvas }: Run, { batch, callKeys }: DryRun): AppliedBatch | undefined {
  const step = canvas.executeBatch(batch.commands, batch.viewId);
  const summary = summarizeBatch(step.diff, batch.layout, batch.commands);
  return createAppliedBatch(step, { ...summary, viewId: batch.viewId, callKeys });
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
    toolCall: applied,
    ...(refusals.length > 0 && { refusals }),
  });
}

/** Runs the calls of one reply on a copy of the model, then applies them as one undo step. */
export async function runToolBatch(
  run: Run,
  agent: Agent,
  calls: readonly ToolCall[],
  conversation: readonly LlmMessage[] = [],
): Promise<BatchOutcome> {
  const request = { run, agent, calls, conversation };
  let dryRun = await dryRunUntilCurrent(request);
  // After a refusal the remaining calls can affect other views, which needs a new question.
  while (
    !(await confirmViews(run, agent, dryRun)) ||
    !(await confirmOperations(run, agent, dryRun))
  )
    dryRun = await dryRunUntilCurrent(request);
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
