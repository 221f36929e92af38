import isEqual from 'fast-deep-equal';

import { applyCommands } from '../model/commands/applyCommands';
import type { Operation } from '../model/editing/operation';
import { findRepairedIds } from '../model/history/invalidRelationships';
import type { Model } from '../model/records';
import type { ModelMessage, ToolCall } from '../services/modelClient';
import { summarizeBatch } from './batchSummary';
import { getContextBudget } from './budget';
import type { PlanStep } from './chat';
import { getAgentConfirmation } from './confirmations';
import type { Run } from './run';
import type { Agent } from './skillPack';
import { getTeam } from './team';
import { tidyView } from './tools/tidyView';
import { ToolError, type ToolContext } from './tools/tool';
import { TOOLS } from './tools/toolRegistry';
import { Workspace } from './tools/workspace';

const MAX_CALL_COUNT = 100;
/** A result keeps this length however many calls share the budget. */
const MIN_RESULT_LENGTH = 300;
const MAX_DRY_RUN_COUNT = 3;
const CONFLICT_MESSAGE =
  'Nothing was applied, because the user is editing the same records. Read them again before you retry.';

type ToolResult = Extract<ModelMessage, { role: 'tool' }>;

interface DryRun {
  baseModel: Model;
  workspace: Workspace;
  operations: readonly Operation[];
  results: ToolResult[];
}

async function runCall(agent: Agent, call: ToolCall, callIndex: number, context: ToolContext) {
  if (callIndex >= MAX_CALL_COUNT)
    throw new ToolError(`A reply holds at most ${MAX_CALL_COUNT} calls. Send this one again.`);
  const name = agent.tools.find((toolName) => toolName === call.name);
  if (!name) throw new ToolError(`You have no such tool. Yours: ${agent.tools.join(', ')}.`);
  return TOOLS[name].run(call.arguments, context);
}

async function dryRunCalls(
  run: Run,
  agent: Agent,
  calls: readonly ToolCall[],
  isDeclined: boolean,
): Promise<DryRun> {
  const { model, tier } = run.canvas.getState();
  const workspace = new Workspace(model, tier, run.canvas.getViewId());
  const sharedLength = getContextBudget(run.client).toolResultLength / calls.length;
  const context: ToolContext = {
    workspace,
    baseModel: model,
    operations: [],
    isDeclined,
    maxResultLength: Math.max(sharedLength, MIN_RESULT_LENGTH),
    specialistRoles: getTeam(run.pack).specialists.map(({ role }) => role),
    signal: run.signal,
  };

  const results: ToolResult[] = [];
  for (const [callIndex, call] of calls.entries()) {
    const answer = await runCall(agent, call, callIndex, context).then(
      (text) => ({ text, isError: false }),
      (error: unknown) => {
        if (error instanceof ToolError) return { text: error.message, isError: true };
        throw error;
      },
    );
    results.push({ role: 'tool', toolCallId: call.id, toolName: call.name, ...answer });
  }
  workspace.flushPlacements();
  await tidyView(workspace, run.signal);
  return { baseModel: model, workspace, operations: context.operations, results };
}

/** A layout yields to the user, whose edits can change what the dry run's commands would do. */
function isOutdated({ canvas }: Run, { baseModel, workspace }: DryRun): boolean {
  const { model, tier } = canvas.getState();
  if (model === baseModel) return false;
  const planned = applyCommands(baseModel, workspace.commands, tier);
  const current = applyCommands(model, workspace.commands, tier);
  return !isEqual([planned.diff, planned.rejections], [current.diff, current.rejections]);
}

/** Repeats an outdated dry run on the edited model. The last attempt can still be outdated. */
async function dryRunUntilCurrent(
  run: Run,
  agent: Agent,
  calls: readonly ToolCall[],
  isDeclined: boolean,
): Promise<DryRun> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const dryRun = await dryRunCalls(run, agent, calls, isDeclined);
    const isLastAttempt = attemptCount === MAX_DRY_RUN_COUNT || run.signal.aborted;
    if (isLastAttempt || !isOutdated(run, dryRun)) return dryRun;
  }
}

/** Runs the calls of one reply on a copy of the model, then applies them as one undo step. */
export async function runToolBatch(
  run: Run,
  agent: Agent,
  calls: readonly ToolCall[],
): Promise<{ results: ToolResult[]; plan?: readonly PlanStep[] }> {
  const { canvas, chat, signal } = run;
  let dryRun = await dryRunUntilCurrent(run, agent, calls, false);
  const question = getAgentConfirmation(dryRun.baseModel, agent.role, dryRun.operations);
  if (!signal.aborted && question) {
    const isConfirmed = await canvas.requestConfirmation(question);
    if (!isConfirmed) dryRun = await dryRunUntilCurrent(run, agent, calls, true);
  }
  if (signal.aborted) return { results: [] };

  const { workspace, results } = dryRun;
  if (isOutdated(run, dryRun))
    return {
      results: results.map((result) => ({ ...result, text: CONFLICT_MESSAGE, isError: true })),
    };

  const { model, diff, stepId } = canvas.executeBatch(workspace.commands, workspace.viewId);
  if (stepId !== undefined) {
    const changes = results.filter(
      ({ isError, toolName }) =>
        !isError && agent.tools.some((name) => name === toolName && TOOLS[name].isEditing),
    );
    chat.postMessage({
      role: 'tool',
      agentRole: agent.role,
      text: changes.map(({ text }) => text).join(' '),
      toolCall: {
        ...summarizeBatch(diff, workspace.arrangement),
        diff,
        repairedIds: findRepairedIds(model, diff),
        stepId,
        isUndone: false,
      },
    });
  }
  return { results, plan: workspace.plan };
}
