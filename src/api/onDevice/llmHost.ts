import { logRejection } from '../../logging/log';
import type { ChatResult, ModelClient, LlmFailure, TextListener } from '../../services/modelClient';
import type { LlmFileService } from '../../services/llmFiles';
import type { CompletionRequest, LlmRuntime, RuntimeContext } from '../../services/llmRuntime';
import { captureFailure, FailureError, getErrorMessage } from '../failureError';
import { REQUEST_TIMEOUT_MS } from '../httpTransport';
import {
  buildCompletionRequest,
  buildRuntimeMessages,
  getPartialReply,
  parseCompletion,
} from './batchFormat';

const CONTEXT_PARAMETERS = {
  // The default is the model's training context, which can exhaust the device's memory.
  n_ctx: 6144,
  n_gpu_layers: 99,
  // Shifting would silently drop the start of the prompt.
  ctx_shift: false,
};

/** The system ends an app that exhausts the memory, with no error to catch. */
const MAX_MEMORY_FRACTION = 0.5;
/** No token arrives while the prompt is evaluated, which can take minutes without a GPU. */
const FIRST_TOKEN_TIMEOUT_MS = 300_000;

const UNLOADED_FAILURE: LlmFailure = {
  code: 'providerError',
  detail: 'The AI model was unloaded before it finished. Keep Lintel open while it works.',
};
const MISSING_FILE_FAILURE: LlmFailure = {
  code: 'providerError',
  detail: 'The AI model is no longer on this device. Add it again under AI provider.',
};
const OVERSIZED_FILE_FAILURE: LlmFailure = {
  code: 'providerError',
  detail: "This AI model needs more than half of this device's memory. Choose a smaller one.",
};

/** One chat call. `end` resolves its promise at once, before the native completion has stopped. */
interface Call {
  isEnded: boolean;
  end(result: ChatResult): void;
}

export interface LlmHost {
  createClient(fileName: string): ModelClient;
  /** Fails the pending calls, and resolves when the model's memory is free. */
  releaseLlm(): Promise<void>;
}

/**
 * Keeps at most one model in memory and runs one completion at a time.
 * `onLoadProgress` receives a fraction while a model loads, and then undefined.
 */
export function createLlmHost(
  runtime: LlmRuntime,
  files: LlmFileService,
  onLoadProgress: (fraction: number | undefined) => void,
): LlmHost {
  const pendingCalls = new Set<Call>();
  let loaded: { fileName: string; context: RuntimeContext } | undefined;
  let runningCall: Call | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = queue.then(task);
    queue = result.catch(logRejection('A task of the on-device model failed'));
    return result;
  }

  async function unloadContext(): Promise<void> {
    const context = loaded?.context;
    loaded = undefined;
    await context?.release();
  }

  async function loadContext(fileName: string): Promise<RuntimeContext> {
    if (loaded?.fileName === fileName) return loaded.context;
    await unloadContext();
    const byteCount = files.getByteCount(fileName);
    if (byteCount === undefined) throw new FailureError(MISSING_FILE_FAILURE);
    const cpu = (await runtime.getBackendDevicesInfo()).find(({ type }) => type === 'cpu');
    if (cpu && byteCount > cpu.maxMemorySize * MAX_MEMORY_FRACTION)
      throw new FailureError(OVERSIZED_FILE_FAILURE);

    let isLoading = true;
    try {
      const context = await runtime.initLlama(
        { model: files.getUri(fileName), ...CONTEXT_PARAMETERS },
        // A native progress event can arrive after the promise has settled.
        (percentage) => isLoading && onLoadProgress(percentage / 100),
      );
      loaded = { fileName, context };
      return context;
    } finally {
      isLoading = false;
      onLoadProgress(undefined);
    }
  }

  function failCall(call: Call, failure: LlmFailure): void {
    call.end({ isOk: false, failure });
    if (call === runningCall) void loaded?.context.stopCompletion();
  }

  /** A device may need minutes for a long reply, so the timeout applies between tokens. */
  async function runCompletion(
    call: Call,
    context: RuntimeContext,
    request: CompletionRequest,
    onText: TextListener,
  ) {
    let text = '';
    const startTimer = (timeoutMs: number) =>
      setTimeout(() => failCall(call, { code: 'timeout' }), timeoutMs);
    let timer = startTimer(FIRST_TOKEN_TIMEOUT_MS);
    runningCall = call;
    try {
      return await context.completion(request, ({ token }) => {
        if (call !== runningCall) return;
        clearTimeout(timer);
        timer = startTimer(REQUEST_TIMEOUT_MS);
        // llama.rn ignores `stopCompletion` before the completion has begun, so it is repeated here.
        if (call.isEnded) void context.stopCompletion();
        else onText((text += token));
      });
    } catch (error) {
      const isContextFull = getErrorMessage(error).includes('Context is full');
      throw isContextFull ? new FailureError({ code: 'contextFull' }) : error;
    } finally {
      clearTimeout(timer);
      runningCall = undefined;
    }
  }

  function createCall(signal: AbortSignal, resolve: (result: ChatResult) => void): Call {
    const cancelCall = () => failCall(call, { code: 'cancelled' });
    const call: Call = {
      isEnded: false,
      end(result) {
        call.isEnded = true;
        pendingCalls.delete(call);
        signal.removeEventListener('abort', cancelCall);
        resolve(result);
      },
    };
    pendingCalls.add(call);
    signal.addEventListener('abort', cancelCall);
    if (signal.aborted) cancelCall();
    return call;
  }

  return {
    createClient: (fileName) => ({
      contextSize: 'small',
      chat: (messages, tools, signal, onText) =>
        new Promise((resolve) => {
          const call = createCall(signal, resolve);
          async function generateReply() {
            const context = await loadContext(fileName);
            // Given messages and a schema together, llama.rn 0.12.9 builds a grammar that makes
            // the model repeat the template's assistant header before the JSON.
            const { prompt } = await context.getFormattedChat(
              buildRuntimeMessages(messages, tools),
              null,
              { enable_thinking: false },
            );
            if (call.isEnded) throw new FailureError({ code: 'cancelled' });
            const request = buildCompletionRequest(prompt, tools);
            const completion = await runCompletion(call, context, request, (text) =>
              onText?.(getPartialReply(text, tools.length > 0)),
            );
            return { message: parseCompletion(completion, tools.length > 0) };
          }
          void enqueueTask(async () => {
            if (!call.isEnded) call.end(await captureFailure(generateReply));
          });
        }),
    }),

    releaseLlm() {
      for (const call of [...pendingCalls]) failCall(call, UNLOADED_FAILURE);
      return enqueueTask(unloadContext);
    },
  };
}
