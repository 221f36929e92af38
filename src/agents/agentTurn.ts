import type { ModelFailure, ModelMessage } from '../services/modelClient';
import type { PlanStep } from './chat';
import { buildTurnMessages } from './prompts';
import { requestReply } from './requestReply';
import type { Run } from './run';
import type { Agent } from './skillPack';
import { MAX_MODEL_CALL_COUNT } from './team';
import { runToolBatch } from './toolBatch';
import { getToolDefinition } from './tools/toolRegistry';

export type TurnResult =
  | { code: 'answered' }
  | { code: 'planned'; plan: readonly PlanStep[] }
  | { code: 'modelCallLimitReached' }
  | { code: 'failed'; failure: ModelFailure };

/** One agent working on one step: a loop of model calls and tool batches, until it answers. */
export async function runAgentTurn(
  run: Run,
  agent: Agent,
  assignment?: string,
): Promise<TurnResult> {
  const { canvas, chat } = run;
  const tools = agent.tools.map(getToolDefinition);
  const buildOpeningMessages = () =>
    buildTurnMessages(
      {
        agent,
        assignment,
        messages: chat.getMessages(),
        model: canvas.getState().model,
        viewId: canvas.getViewId(),
        selectedIds: canvas.selectedIds,
      },
      run.client,
    );
  let openingMessages = buildOpeningMessages();
  let toolRounds: ModelMessage[] = [];

  for (let callCount = 0; callCount < MAX_MODEL_CALL_COUNT; callCount += 1) {
    const reply = await requestReply(run, agent.role, [...openingMessages, ...toolRounds], tools);
    if (!reply.isOk && reply.failure.code === 'contextFull' && toolRounds.length > 0) {
      // New opening messages hold what the rounds achieved, within the budget.
      openingMessages = buildOpeningMessages();
      toolRounds = [];
      continue;
    }
    if (!reply.isOk) return { code: 'failed', failure: reply.failure };

    const text = reply.message.text.trim();
    if (text) chat.postMessage({ role: 'agent', agentRole: agent.role, text });
    if (reply.message.toolCalls.length === 0) return { code: 'answered' };

    const { results, plan } = await runToolBatch(run, agent, reply.message.toolCalls);
    if (run.signal.aborted) return { code: 'failed', failure: { code: 'cancelled' } };
    if (plan) return { code: 'planned', plan };
    toolRounds.push(reply.message, ...results);
  }
  return { code: 'modelCallLimitReached' };
}
