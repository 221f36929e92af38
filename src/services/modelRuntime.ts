// The part of llama.rn's API that Lintel uses. The device services assign llama.rn to these types,
// so the compiler checks them against the published ones.

export interface CompletionRequest {
  messages: { role: string; content: string }[];
  n_predict: number;
  temperature: number;
  enable_thinking: boolean;
  response_format?: { type: 'json_schema'; json_schema: { schema: object } };
}

export interface Completion {
  text: string;
  /** `text` without reasoning. Absent when empty. */
  content?: string;
  /** Declared as a number, and delivered as a boolean. */
  stopped_limit: number | boolean;
  context_full: boolean;
  truncated: boolean;
}

export interface RuntimeContext {
  completion: (request: CompletionRequest, onToken: () => void) => Promise<Completion>;
  /** The pending completion then resolves. */
  stopCompletion: () => Promise<void>;
  release: () => Promise<void>;
}

export interface ModelRuntime {
  initLlama: (
    parameters: { model: string; n_ctx: number; n_gpu_layers: number; ctx_shift: boolean },
    onProgress: (percentage: number) => void,
  ) => Promise<RuntimeContext>;
}
