import type { ContextSize, LlmFailure, LlmMessage } from '../services/modelClient';
import { formatWithinLength, getContextBudget } from './budget';
import type { AssignedStep } from './chat';
import { buildTurnMessages } from './prompts';
import { requestReply } from './requestReply';
import { getRequestBatches } from './requestState';
import type { Run } from './run';
import type { Agent } from './skillPack';
import { runToolBatch } from './toolBatch';
import { selectSmallContextTools } from './tools/toolNames';
import { getToolDefinition, isReadingTool } from './tools/toolRegistry';

export type TurnResult =
  /** `hasRefusal` is true when the turn's last batch of edits had a rejected call. */
  | { code: 'answered'; text: string; hasChanges: boolean; hasRefusal: boolean }
  | { code: 'planned'; plan: readonly AssignedStep[] }
  | { code: 'callLimitReached'; readResults: string }
  | { code: 'failed'; failure: LlmFailure };

/** The distinct results of the reading calls in `toolRounds`, the latest first. */
function formatReadResults(toolRounds: readonly LlmMessage[], maxLength: number): string {
  const texts = toolRounds.flatMap((message) =>
    message.role === 'tool' && !message.isError && isReadingTool(message.toolName)
      ? `${message.toolName}: ${message.text}`
      : [],
  );
  const getHint = () => 'Read them again if you need them.';
  return formatWithinLength([...new Set(texts.reverse())], String, maxLength, getHint);
}

/** One agent working on one step: a loop of language model calls and tool batches, until it answers. */
export async function runAgentTurn(
  run: Run,
  packAgent: Agent,
  assignment?: string,
): Promise<TurnResult> {
  const { canvas, chat } = run;
  let contextSize: ContextSize = run.client.contextSize ?? 'large';
  const agent =
    contextSize === 'small'
      ? { ...packAgent, tools: selectSmallContextTools(packAgent.tools) }
      : packAgent;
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
      contextSize,
    );
  let openingMessages = buildOpeningMessages();
  let toolRounds: LlmMessage[] = [];
  const progress = { hasChanges: false, hasRefusal: false };

  for (let callCount = 0; callCount < getContextBudget(contextSize).callCount; callCount += 1) {
    const conversation = [...openingMessages, ...toolRounds];
    const reply = await requestReply(run, agent.role, conversation, tools);
    if (!reply.isOk) {
      const { failure } = reply;
      // Some providers send no closing text after a tool result. The cards say what was done.
      if (failure.code === 'emptyReply' && getRequestBatches(chat.getMessages()).length > 0)
        return { code: 'answered', text: '', ...progress };
      const canShorten = toolRounds.length > 0 || contextSize === 'large';
      if (failure.code !== 'contextFull' || !canShorten) return { code: 'failed', failure };

      // Rebuilt `openingMessages` list the applied batches. The medium budget omits the whole model.
      if (contextSize === 'large') contextSize = 'medium';
      openingMessages = buildOpeningMessages();
      toolRounds = [];
      continue;
    }

    const text = reply.message.text.trim();
    if (text) chat.postMessage({ role: 'agent', agentRole: agent.role, text });
    if (reply.message.toolCalls.length === 0) return { code: 'answered', text, ...progress };

    const sizedRun = { ...run, client: { ...run.client, contextSize } };
    const { results, plan, isApplied } = await runToolBatch(
      sizedRun,
      agent,
      reply.message.toolCalls,
      conversation,
    );
    if (run.signal.aborted) return { code: 'failed', failure: { code: 'cancelled' } };
    if (plan) return { code: 'planned', plan };

    const edits = results.filter(({ toolName }) => !isReadingTool(toolName));
    if (edits.length > 0) progress.hasRefusal = edits.some(({ isError }) => isError);
    if (isApplied) progress.hasChanges = true;
    toolRounds.push(reply.message, ...results);
  }
  const { toolResultLength } = getContextBudget(contextSize);
  return { code: 'callLimitReached', readResults: formatReadResults(toolRounds, toolResultLength) };
}
