import isEqual from 'fast-deep-equal';

import { applyCommands } from '../model/commands/applyCommands';
import type { LlmMessage, ToolCall } from '../services/modelClient';
import { getContextBudget } from './budget';
import { getCallKey } from './requestState';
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
/** Repeating these creates nothing, and the calls after them can depend on their effect. */
const REPEATABLE_TOOL_NAMES = ['create_view', 'layout'];

export type ToolResult = Extract<LlmMessage, { role: 'tool' }>;

export interface DryRun extends Pick<ToolContext, 'batch' | 'operations' | 'unconfirmedViews'> {
  /** One per call. */
  results: ToolResult[];
}

interface BatchRequest {
  run: Run;
  agent: Agent;
  calls: readonly ToolCall[];
}

async function runCall({ run, agent, calls }: BatchRequest, call: ToolCall, context: ToolContext) {
  if (calls.indexOf(call) >= MAX_CALL_COUNT)
    throw new ToolError(`A reply holds at most ${MAX_CALL_COUNT} calls. Send this one again.`);
  const name = agent.tools.find((toolName) => toolName === call.name);
  if (!name) throw new ToolError(`This agent has no such tool. Yours: ${agent.tools.join(', ')}.`);
  if (run.earlierCallKeys.has(getCallKey(call)) && !REPEATABLE_TOOL_NAMES.includes(name))
    return 'Skipped: this call was already applied for this request.';
  return TOOLS[name].run(call.arguments, context);
}

/** A rejected call leaves nothing behind, also when its tool had applied some of its commands. */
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
  const { run, calls } = request;
  const { model, tier } = run.canvas.getState();
  const context: ToolContext = {
    batch: new PendingBatch(model, tier, run.canvas.getViewId()),
    messages: run.chat.getMessages(),
    operations: [],
    unconfirmedViews: new Map(),
    hasRejection,
    hasDeletion: false,
    maxResultLength: 0,
    specialistRoles: getTeam(run.pack).specialists.map(({ role }) => role),
    signal: run.signal,
  };

  const results: ToolResult[] = [];
  let remainingLength = getContextBudget(run.client.contextSize).toolResultLength;
  for (const [index, call] of calls.entries()) {
    const laterReadCount = calls.slice(index + 1).filter(({ name }) => isReadingTool(name)).length;
    context.maxResultLength = Math.max(remainingLength / (laterReadCount + 1), MIN_RESULT_LENGTH);
    const answer = await runCallAtomically(request, call, context);
    remainingLength -= answer.text.length;
    results.push({ role: 'tool', toolCallId: call.id, toolName: call.name, ...answer });
  }

  // A deletion that ran before a rejected edit may have depended on that edit, as on its replacement.
  const hasRejectedEdit = results.some((item) => item.isError && !isReadingTool(item.toolName));
  if (context.hasDeletion && hasRejectedEdit) return dryRunCalls(request, true);

  context.batch.flushViews();
  await tidyViews(context.batch, run.signal);
  return { ...context, results };
}

/** A layout yields to the user, whose edits can change what the dry run's commands would do. */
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
