// The part of llama.rn's API that Lintel uses. The device services assign llama.rn to these types,
// so the compiler checks them against the published ones.

export interface RuntimeMessage {
  role: string;
  content: string;
}

export interface CompletionRequest {
  prompt: string;
  n_predict: number;
  temperature: number;
  response_format?: { type: 'json_schema'; json_schema: { schema: object } };
}

export interface Completion {
  text: string;
  /** Declared as a number, and delivered as a boolean. */
  stopped_limit: number | boolean;
  context_full: boolean;
  truncated: boolean;
}

export interface RuntimeContext {
  /** With a null `template`, applies the model's own chat template. */
  getFormattedChat: (
    messages: RuntimeMessage[],
    template: null,
    options: { enable_thinking: boolean },
  ) => Promise<{ prompt: string }>;
  completion: (
    request: CompletionRequest,
    onToken: (data: { token: string }) => void,
  ) => Promise<Completion>;
  /** The pending completion then resolves. */
  stopCompletion: () => Promise<void>;
  release: () => Promise<void>;
}

export interface LlmRuntime {
  /** The `maxMemorySize` of the device of type `cpu` is the RAM, in bytes. */
  getBackendDevicesInfo: () => Promise<{ type: string; maxMemorySize: number }[]>;
  initLlama: (
    parameters: { model: string; n_ctx: number; n_gpu_layers: number; ctx_shift: boolean },
    onProgress: (percentage: number) => void,
  ) => Promise<RuntimeContext>;
}
