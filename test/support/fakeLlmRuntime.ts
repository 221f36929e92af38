import type { CompletionParams, ContextParams, NativeCompletionResult } from 'llama.rn';

import type { LlmRuntime } from '../../src/services/llmRuntime';

type Result = Pick<
  NativeCompletionResult,
  'text' | 'stopped_limit' | 'context_full' | 'truncated' | 'interrupted'
>;

const DEFAULT_RESULT: Result = {
  text: '',
  stopped_limit: 0,
  context_full: false,
  truncated: false,
  interrupted: false,
};

interface PendingCompletion {
  parameters: CompletionParams;
  emitToken(token?: string): void;
  finish(result: Partial<Result>): void;
  fail(error: Error): void;
}

/** Plays llama.rn by its published types and documented errors. The test ends each completion. */
export function createFakeLlmRuntime({ memoryByteCount = 8e9 } = {}) {
  const events: string[] = [];
  const loadParameters: ContextParams[] = [];
  let pending: PendingCompletion | undefined;

  const runtime: LlmRuntime = {
    getBackendDevicesInfo: async () => [{ type: 'cpu', maxMemorySize: memoryByteCount }],
    async initLlama(parameters, onProgress) {
      events.push('load');
      loadParameters.push(parameters);
      onProgress(40);
      return {
        getFormattedChat: async (messages, _template, { enable_thinking }) => ({
          prompt: `${messages.map(({ role }) => `<${role}>`).join('')}${enable_thinking ? '<think>' : ''}`,
        }),
        completion: (request, onToken) =>
          new Promise<Result>((resolve, reject) => {
            if (pending) throw new Error('Context is busy');
            events.push('complete');
            const finish = (result: Partial<Result>) => resolve({ ...DEFAULT_RESULT, ...result });
            const emitToken = (token = ' ') => onToken({ token });
            pending = { parameters: request, emitToken, finish, fail: reject };
          }).finally(() => (pending = undefined)),
        async stopCompletion() {
          events.push('stop');
          pending?.finish({ text: '{"calls":[', interrupted: true });
        },
        async release() {
          events.push(pending ? 'release while busy' : 'release');
        },
      };
    },
  };

  return {
    runtime,
    events,
    loadParameters,
    async waitForCompletion(): Promise<PendingCompletion> {
      do await new Promise(setImmediate);
      while (!pending);
      return pending;
    },
  };
}
