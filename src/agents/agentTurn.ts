import type { ModelFailure } from '../services/modelClient';
import type { PlanStep } from './chat';
import { buildTurnMessages } from './prompts';
import { requestReply } from './requestReply';
import type { Run } from './run';
import type { Agent } from './skillPack';
import { runToolBatch } from './toolBatch';
import { getToolDefinition } from './tools/toolRegistry';

export const MAX_MODEL_CALL_COUNT = 6;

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
  let transcript = buildTurnMessages(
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

  for (let callCount = 0; callCount < MAX_MODEL_CALL_COUNT; callCount += 1) {
    const reply = await requestReply(run, agent.role, transcript, tools);
    if (!reply.isOk) return { code: 'failed', failure: reply.failure };

    const text = reply.message.text.trim();
    if (text) chat.postMessage({ role: 'agent', agentRole: agent.role, text });
    if (reply.message.toolCalls.length === 0) return { code: 'answered' };

    const { results, plan } = await runToolBatch(run, agent, reply.message.toolCalls);
    if (run.signal.aborted) return { code: 'failed', failure: { code: 'cancelled' } };
    if (plan) return { code: 'planned', plan };
    transcript = [...transcript, reply.message, ...results];
  }
  return { code: 'modelCallLimitReached' };
}
