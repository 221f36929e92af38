import type { ChatResult, ModelClient, LlmFailure } from '../../src/services/modelClient';
import { getDemoReply } from './demoScript';
import { toChatResult } from './scriptedReply';

const REPLY_DELAY_MS = 500;
const TIMEOUT_MS = 60_000;
const RATE_LIMIT_DELAY_MS = 10_000;

export const FAKE_LLM_LABELS = {
  scripted: 'Scripted tool calls',
  keyRejected: '401 Unauthorized',
  rateLimited: '429 Too Many Requests',
  hanging: 'Hang until the timeout',
  connectionRefused: 'Connection refused',
};

export type FakeLlmBehavior = keyof typeof FAKE_LLM_LABELS;

function toFailure(failure: LlmFailure): ChatResult {
  return { isOk: false, failure };
}

function delayResult(
  result: ChatResult,
  delayMs: number,
  signal: AbortSignal,
): Promise<ChatResult> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(result), delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve(toFailure({ code: 'cancelled' }));
    });
  });
}

/** A model that needs no network. `rateLimited` refuses the first call of each run only. */
export function createFakeLlm(behavior: FakeLlmBehavior, delayMs = REPLY_DELAY_MS): ModelClient {
  const limitedSignals = new WeakSet<AbortSignal>();

  function getFailure(signal: AbortSignal): LlmFailure | undefined {
    switch (behavior) {
      case 'scripted':
        return undefined;
      case 'keyRejected':
        return { code: 'keyRejected' };
      case 'hanging':
        return { code: 'timeout' };
      case 'connectionRefused':
        return { code: 'serverUnreachable', baseUrl: 'http://localhost:11434' };
      case 'rateLimited':
        if (limitedSignals.has(signal)) return undefined;
        limitedSignals.add(signal);
        return { code: 'rateLimited', retryAfterMs: RATE_LIMIT_DELAY_MS };
    }
  }

  return {
    chat(messages, tools, signal) {
      const failure = getFailure(signal);
      const result = failure ? toFailure(failure) : toChatResult(getDemoReply(messages, tools));
      return delayResult(result, behavior === 'hanging' ? TIMEOUT_MS : delayMs, signal);
    },
  };
}
