import isEqual from 'fast-deep-equal';

import { applyCommands } from '../model/commands/applyCommands';
import type { LlmMessage, ToolCall } from '../services/modelClient';
import { getContextBudget } from './budget';
import { getCallKey, getViewCallKey } from './requestState';
import type { Run } from './run';
import type { Agent } from './skillPack';
import { getTeam } from './team';
import { PendingBatch } from './tools/pendingBatch';
import { tidyViews } from './tools/tidyViews';
import { ToolError, type ToolContext } from './tools/tool';
import { isReadingTool, TOOLS } from './tools/toolRegistry';

const MAX_CALL_COUNT = 100;
/** A result may have this length when earlier calls have used up the budget. */
const MIN_RESULT_LENGTH = 600;
const MAX_DRY_RUN_COUNT = 3;
/** Never skipped as repeats: these tools create no duplicate, and later calls can depend on their effect. */
const REPEATABLE_TOOL_NAMES = ['create_view', 'layout'];

export type ToolResult = Extract<LlmMessage, { role: 'tool' }>;

export interface DryRun extends Pick<ToolContext, 'batch' | 'operations' | 'unconfirmedViews'> {
  /** One per call. */
  results: ToolResult[];
  /** The keys of the accepted editing calls. */
  callKeys: string[];
}

interface BatchRequest {
  run: Run;
  agent: Agent;
  calls: readonly ToolCall[];
  conversation: readonly LlmMessage[];
}

/** Once a resumed run has switched views, only the earlier calls on the same view are repeats. */
function isAlreadyApplied(run: Run, call: ToolCall, viewId: string): boolean {
  const key = viewId === run.initialViewId ? getCallKey(call) : getViewCallKey(call, viewId);
  return run.earlierCallKeys.has(key) && !REPEATABLE_TOOL_NAMES.includes(call.name);
}

async function runCall({ run, agent, calls }: BatchRequest, call: ToolCall, context: ToolContext) {
  if (calls.indexOf(call) >= MAX_CALL_COUNT)
    throw new ToolError(`A reply holds at most ${MAX_CALL_COUNT} calls. Send this one again.`);
  const name = agent.tools.find((toolName) => toolName === call.name);
  if (!name) throw new ToolError(`This agent has no such tool. Yours: ${agent.tools.join(', ')}.`);
  if (isAlreadyApplied(run, call, context.batch.viewId))
    return 'Skipped: this call was already applied for this request.';
  return TOOLS[name].run(call.arguments, context);
}

/** On a ToolError, rolls back the commands, operations and unconfirmed views that `call` added to `context`. */
async function runCallAtomically(request: BatchRequest, call: ToolCall, context: ToolContext) {
  const restoreBatch = context.batch.createCheckpoint();
  const operationCount = context.operations.length;
  const unconfirmedViews = new Map(context.unconfirmedViews);
  try {
    return { text: await runCall(request, call, context), isError: false };
  } catch (error) {
    if (!(error instanceof ToolError)) throw error;
    restoreBatch();
    context.operations.length = operationCount;
    context.unconfirmedViews = unconfirmedViews;
    context.hasRejection = true;
    return { text: error.message, isError: true };
  }
}

async function dryRunCalls(request: BatchRequest, hasRejection = false): Promise<DryRun> {
  const { run, calls, conversation } = request;
  const { model, tier } = run.canvas.getState();
  const context: ToolContext = {
    batch: new PendingBatch(model, tier, run.canvas.getViewId()),
    messages: run.chat.getMessages(),
    conversation,
    operations: [],
    unconfirmedViews: new Map(),
    hasRejection,
    hasDeletion: false,
    maxResultLength: 0,
    specialistRoles: getTeam(run.pack).specialists.map(({ role }) => role),
    signal: run.signal,
  };

  const results: ToolResult[] = [];
  const callKeys: string[] = [];
  let remainingLength = getContextBudget(run.client.contextSize).toolResultLength;
  for (const [index, call] of calls.entries()) {
    const laterReadCount = calls.slice(index + 1).filter(({ name }) => isReadingTool(name)).length;
    context.maxResultLength = Math.max(remainingLength / (laterReadCount + 1), MIN_RESULT_LENGTH);
    const { viewId } = context.batch;
    const answer = await runCallAtomically(request, call, context);
    if (!answer.isError && !isReadingTool(call.name))
      callKeys.push(getCallKey(call), getViewCallKey(call, viewId));
    remainingLength -= answer.text.length;
    results.push({ role: 'tool', toolCallId: call.id, toolName: call.name, ...answer });
  }

  // A later rejected edit may have been the replacement of a deleted record, so the batch runs again without deletions.
  const hasRejectedEdit = results.some((item) => item.isError && !isReadingTool(item.toolName));
  if (context.hasDeletion && hasRejectedEdit) return dryRunCalls(request, true);

  context.batch.flushViews();
  await tidyViews(context.batch, run.signal);
  return { ...context, results, callKeys };
}

/** Whether edits made since `batch.baseModel`, during a layout or a dialog, change the effect of `batch.commands`. */
export function isOutdated({ canvas }: Run, { batch }: DryRun): boolean {
  const { model, tier } = canvas.getState();
  if (model === batch.baseModel) return false;
  const planned = applyCommands(batch.baseModel, batch.commands, tier);
  const current = applyCommands(model, batch.commands, tier);
  return !isEqual([planned.diff, planned.rejections], [current.diff, current.rejections]);
}

/** Repeats an outdated dry run on the edited model. The last attempt can still be outdated. */
export async function dryRunUntilCurrent(request: BatchRequest): Promise<DryRun> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const dryRun = await dryRunCalls(request);
    const isLastAttempt = attemptCount === MAX_DRY_RUN_COUNT || request.run.signal.aborted;
    if (isLastAttempt || !isOutdated(request.run, dryRun)) return dryRun;
  }
}
