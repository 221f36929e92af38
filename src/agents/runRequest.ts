import type { ModelFailure } from '../services/modelClient';
import { runAgentTurn } from './agentTurn';
import { findRequestIndex, type ChatMessage, type MessageContent, type PlanStep } from './chat';
import type { Run } from './run';
import { getLeadAgent, getTeam, MAX_STEP_COUNT, type Team } from './team';

const NARRATOR_ASSIGNMENT =
  'Write the final reply to the request. Say what the architecture now shows and what changed, and name any step that is unfinished or skipped.';

function formatPlannerAssignment({ specialists }: Team): string {
  return [
    `Call submit_plan with the fewest steps that satisfy the request, at most ${MAX_STEP_COUNT}. The narrator writes the final reply, so plan no step for that, and no steps at all for a question. The specialists and their tools:`,
    ...specialists.map(({ role, tools }) => `- ${role}: ${tools.join(', ')}`),
  ].join('\n');
}

function postLimit({ chat }: Run, limit: MessageContent['limit']): void {
  chat.postMessage({ role: 'agent', text: '', limit });
}

function findPlanMessage({ chat }: Run): ChatMessage | undefined {
  const messages = chat.getMessages();
  return messages.slice(findRequestIndex(messages)).find(({ plan }) => plan);
}

async function runSingleAgent(run: Run): Promise<ModelFailure | undefined> {
  const result = await runAgentTurn(run, getLeadAgent(run.pack));
  if (result.code === 'failed') return result.failure;
  if (result.code === 'modelCallLimitReached') postLimit(run, 'modelCalls');
  return undefined;
}

/** Runs the pending steps of the request's plan, and then the narrator. */
async function runPlan(run: Run, team: Team): Promise<ModelFailure | undefined> {
  const { id, plan: initialPlan = [] } = findPlanMessage(run) ?? {};
  let plan: readonly PlanStep[] = initialPlan;
  for (const step of initialPlan.filter(({ status }) => status === 'pending')) {
    // The user can choose another pack between a failure and its Retry.
    const agent = team.specialists.find(({ role }) => role === step.agentRole);
    const assignment = `Do only this step of the plan, then report briefly what you did or found: ${step.title}. ${step.instruction}`;
    const result = await runAgentTurn(run, agent ?? team.specialists[0], assignment);
    if (result.code === 'failed') return result.failure;

    const status = result.code === 'answered' ? 'done' : 'unfinished';
    plan = plan.map((other) => (other === step ? { ...step, status } : other));
    if (id !== undefined) run.chat.updatePlan(id, plan);
  }

  const result = await runAgentTurn(run, team.narrator, NARRATOR_ASSIGNMENT);
  if (result.code === 'failed') return result.failure;
  if (plan.some(({ status }) => status === 'skipped')) postLimit(run, 'turns');
  else if (result.code !== 'answered' || plan.some(({ status }) => status === 'unfinished'))
    postLimit(run, 'modelCalls');
  return undefined;
}

async function runTeam(run: Run): Promise<ModelFailure | undefined> {
  const team = getTeam(run.pack);
  if (findPlanMessage(run)) return runPlan(run, team);

  const result = await runAgentTurn(run, team.planner, formatPlannerAssignment(team));
  if (result.code === 'failed') return result.failure;
  if (result.code === 'modelCallLimitReached') postLimit(run, 'modelCalls');
  // A planner that answers without a plan has asked the user a question.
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
export function runRequest(run: Run): Promise<ModelFailure | undefined> {
  return run.mode === 'single' ? runSingleAgent(run) : runTeam(run);
}
