import type { ChatResult, LlmFailure, LlmMessage, ToolDefinition } from '../services/modelClient';
import type { Run } from './run';

const MAX_RETRY_COUNT = 3;
const FIRST_BACKOFF_DELAY_MS = 2000;
/** A longer stated delay fails the message, so that the chat is not blocked by a countdown. */
const MAX_RETRY_DELAY_MS = 120_000;
const TRANSIENT_CODES: readonly LlmFailure['code'][] = [
  'rateLimited',
  'overloaded',
  'modelLoading',
  'serverError',
];

/** Undefined when the failure is not retried automatically. */
function getRetryDelayMs(failure: LlmFailure, retryCount: number): number | undefined {
  if (!TRANSIENT_CODES.includes(failure.code) || retryCount >= MAX_RETRY_COUNT) return undefined;
  const statedDelayMs = 'retryAfterMs' in failure ? failure.retryAfterMs : undefined;
  const delayMs = statedDelayMs ?? FIRST_BACKOFF_DELAY_MS * 2 ** retryCount;
  return delayMs <= MAX_RETRY_DELAY_MS ? delayMs : undefined;
}

/** One model call, repeated after a countdown while its failure is transient. */
export async function requestReply(
  { client, chat, signal }: Run,
  agentRole: string,
  messages: readonly LlmMessage[],
  tools: readonly ToolDefinition[],
): Promise<ChatResult> {
  for (let retryCount = 0; !signal.aborted; retryCount += 1) {
    chat.setActivity({ agentRole, failure: undefined, retryAt: undefined });
    const result = await client.chat(messages, tools, signal, chat.setStreamedText);
    if (signal.aborted) break;
    chat.setStreamedText('');
    if (result.isOk) return result;

    const delayMs = getRetryDelayMs(result.failure, retryCount);
    if (delayMs === undefined) return result;
    chat.setActivity({ agentRole, failure: result.failure, retryAt: Date.now() + delayMs });
    await chat.waitForRetry(delayMs);
  }
  return { isOk: false, failure: { code: 'cancelled' } };
}
