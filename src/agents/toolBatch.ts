import type { RecordDiff } from '../model/history/diff';
import type { Rejection } from '../model/commands/rejection';
import type { ModelMessage, ToolCall } from '../services/modelClient';
import { summarizeBatch } from './batchSummary';
import { getContextBudget } from './budget';
import type { PlanStep } from './chat';
import type { Run } from './run';
import type { Agent } from './skillPack';
import { getTeam } from './team';
import { explainRejection } from './tools/rejectionText';
import { tidyView } from './tools/tidyView';
import { ToolError, type ToolContext } from './tools/tool';
import { TOOLS } from './tools/toolRegistry';
import { Workspace } from './tools/workspace';

const MAX_CALL_COUNT = 100;
/** A result keeps this length however many calls share the budget. */
const MIN_RESULT_LENGTH = 300;

type ToolResult = Extract<ModelMessage, { role: 'tool' }>;

interface DryRun {
  workspace: Workspace;
  /** Per call, its result and the range of `workspace.commands` that it added. */
  outcomes: { result: ToolResult; startIndex: number; endIndex: number }[];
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
  isDeletionDeclined: boolean,
): Promise<DryRun> {
  const { model, tier } = run.canvas.getState();
  const workspace = new Workspace(model, tier, run.canvas.getViewId());
  const sharedLength = getContextBudget(run.client).toolResultLength / calls.length;
  const context: ToolContext = {
    workspace,
    isDeletionDeclined,
    maxResultLength: Math.max(sharedLength, MIN_RESULT_LENGTH),
    specialistRoles: getTeam(run.pack).specialists.map(({ role }) => role),
    signal: run.signal,
  };

  const outcomes: DryRun['outcomes'] = [];
  for (const [callIndex, call] of calls.entries()) {
    const startIndex = workspace.commands.length;
    const answer = await runCall(agent, call, callIndex, context).then(
      (text) => ({ text, isError: false }),
      (error: unknown) => {
        if (error instanceof ToolError) return { text: error.message, isError: true };
        throw error;
      },
    );
    const result = { role: 'tool', toolCallId: call.id, toolName: call.name, ...answer } as const;
    outcomes.push({ result, startIndex, endIndex: workspace.commands.length });
  }
  workspace.flushPlacements();
  await tidyView(workspace, run.signal);
  return { workspace, outcomes };
}

/** True when an element is deleted together with relationships, which by hand needs consent too. */
function needsConfirmation(diff: RecordDiff): boolean {
  const deletedIds = new Set(diff.elements.filter(({ after }) => !after).map(({ id }) => id));
  return diff.relationships.some(
    ({ before }) => before && (deletedIds.has(before.sourceId) || deletedIds.has(before.targetId)),
  );
}

/** A command that passed the dry run is rejected when the user edited its records meanwhile. */
function getFinalResults(
  { outcomes }: DryRun,
  rejections: readonly (Rejection | undefined)[],
): ToolResult[] {
  return outcomes.map(({ result, startIndex, endIndex }) => {
    const rejection = rejections.slice(startIndex, endIndex).find(Boolean);
    return rejection ? { ...result, text: explainRejection(rejection), isError: true } : result;
  });
}

/** Runs the calls of one reply on a copy of the model, then applies them as one undo step. */
export async function runToolBatch(
  run: Run,
  agent: Agent,
  calls: readonly ToolCall[],
): Promise<{ results: ToolResult[]; plan?: readonly PlanStep[] }> {
  const { canvas, chat, signal } = run;
  let dryRun = await dryRunCalls(run, agent, calls, false);
  const plannedDiff = dryRun.workspace.getDiff();
  if (!signal.aborted && needsConfirmation(plannedDiff)) {
    const isConfirmed = await canvas.confirmDeletion(agent.role, plannedDiff);
    if (!isConfirmed) dryRun = await dryRunCalls(run, agent, calls, true);
  }
  if (signal.aborted) return { results: [] };

  const { workspace } = dryRun;
  const { diff, rejections, stepId } = canvas.executeBatch(workspace.commands, workspace.viewId);
  const results = getFinalResults(dryRun, rejections);
  if (stepId !== undefined) {
    const changes = results.filter(
      ({ isError, toolName }) =>
        !isError && agent.tools.some((name) => name === toolName && TOOLS[name].isEditing),
    );
    chat.postMessage({
      role: 'tool',
      agentRole: agent.role,
      text: changes.map(({ text }) => text).join(' '),
      toolCall: { ...summarizeBatch(diff, workspace.arrangement), diff, stepId, isUndone: false },
    });
  }
  return { results, plan: workspace.plan };
}
