import type { LlmFailure } from '../services/modelClient';
import { runAgentTurn, type TurnResult } from './agentTurn';
import { findRequestIndex, type AssignedStep, type ChatMessage, type MessageContent } from './chat';
import { getRequestBatches, getRequestMessages, isBatchReverted } from './requestState';
import type { Run } from './run';
import type { Agent } from './skillPack';
import { getLeadAgent, getTeam, MAX_STEP_COUNT, type Team } from './team';
import { isReadingTool } from './tools/toolRegistry';

const NARRATOR_ASSIGNMENT =
  'Write the final reply to the request. Say what the architecture now shows and what changed, and name any step that is not done.';
const LIST_ITEM_PATTERN = /^\s*(\d+[.)]|[-*]) /m;

function formatPlannerAssignment({ specialists }: Team): string {
  return [
    `Call submit_plan with the fewest steps that satisfy the request, at most ${MAX_STEP_COUNT}. The narrator writes the final reply, so plan no step for that, and no steps at all for a question. The specialists and their tools:`,
    ...specialists.map(({ role, tools }) => `- ${role}: ${tools.join(', ')}`),
  ].join('\n');
}

function postLimit({ chat }: Run, limit: MessageContent['limit'], readResults?: string): void {
  chat.postMessage({ role: 'agent', text: '', limit, ...(readResults && { readResults }) });
}

function findPlanMessage({ chat }: Run): ChatMessage | undefined {
  const messages = chat.getMessages();
  return messages.slice(findRequestIndex(messages)).find(({ plan }) => plan);
}

async function runSingleAgent(run: Run, agent: Agent): Promise<LlmFailure | undefined> {
  const result = await runAgentTurn(run, agent);
  if (result.code === 'failed') return result.failure;
  if (result.code === 'callLimitReached') postLimit(run, 'modelCalls', result.readResults);
  return undefined;
}

function getStepStatus(agent: Agent, result: TurnResult): AssignedStep['status'] {
  if (result.code !== 'answered') return 'unfinished';
  if (result.hasRefusal) return result.hasChanges ? 'partial' : 'refused';
  return result.hasChanges || agent.tools.every(isReadingTool) ? 'done' : 'unchanged';
}

/** Runs the pending steps of the request's plan, and then the narrator. */
async function runPlan(run: Run, team: Team): Promise<LlmFailure | undefined> {
  const { id, plan: initialPlan = [] } = findPlanMessage(run) ?? {};
  let plan: readonly AssignedStep[] = initialPlan;
  let readResults: string | undefined;
  for (const step of initialPlan.filter(({ status }) => status === 'pending')) {
    // The user can choose another pack between a failure and its Retry.
    const agent =
      team.specialists.find(({ role }) => role === step.agentRole) ?? team.specialists[0];
    const assignment = `Do only this step of the plan, then report briefly what you did or found: ${step.title}. ${step.instruction}`;
    const result = await runAgentTurn(run, agent, assignment);
    if (result.code === 'failed') return result.failure;
    if (result.code === 'callLimitReached') readResults = result.readResults;

    const status = getStepStatus(agent, result);
    plan = plan.map((other) => (other === step ? { ...step, status } : other));
    if (id !== undefined) run.chat.updateMessage(id, { plan });
  }

  const result = await runAgentTurn(run, team.narrator, NARRATOR_ASSIGNMENT);
  if (result.code === 'failed') return result.failure;
  if (result.code === 'callLimitReached') readResults = result.readResults;
  if (plan.some(({ status }) => status === 'skipped')) postLimit(run, 'turns', readResults);
  else if (result.code !== 'answered' || plan.some(({ status }) => status === 'unfinished'))
    postLimit(run, 'modelCalls', readResults);
  return undefined;
}

/** False for a text that lists steps, even if it ends by asking whether to go ahead. */
function isQuestion(text: string): boolean {
  return /[?？؟]/.test(text) && !LIST_ITEM_PATTERN.test(text);
}

async function runTeam(run: Run): Promise<LlmFailure | undefined> {
  const team = getTeam(run.pack);
  if (findPlanMessage(run)) return runPlan(run, team);
  // A planner that wrote prose once would do so again, so Continue goes to a specialist.
  if (getRequestMessages(run.chat.getMessages()).some(({ limit }) => limit === 'noPlan'))
    return runSingleAgent(run, team.specialists[0]);

  const result = await runAgentTurn(run, team.planner, formatPlannerAssignment(team));
  if (result.code === 'failed') return result.failure;
  if (result.code === 'callLimitReached') postLimit(run, 'noPlan', result.readResults);
  if (result.code === 'answered' && !isQuestion(result.text)) postLimit(run, 'noPlan');
  if (result.code !== 'planned') return undefined;

  const { plan } = result;
  if (plan.length > 0)
    run.chat.postMessage({ role: 'agent', agentRole: team.planner.role, text: '', plan });
  return runPlan(run, team);
}

/**
 * Works on the chat's latest request and resolves with the failure that ended it, if any.
 * All progress is read from the chat, so the same call resumes a failed or interrupted run.
 */
export function runRequest(
  setup: Omit<Run, 'earlierCallKeys' | 'initialViewId'>,
): Promise<LlmFailure | undefined> {
  const { model } = setup.canvas.getState();
  const batches = getRequestBatches(setup.chat.getMessages()).filter(
    (batch) => !isBatchReverted(model, batch),
  );
  const run = {
    ...setup,
    initialViewId: setup.canvas.getViewId(),
    earlierCallKeys: new Set(batches.flatMap((item) => item.callKeys ?? [])),
  };
  return run.mode === 'single' ? runSingleAgent(run, getLeadAgent(run.pack)) : runTeam(run);
}
