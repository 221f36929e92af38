/** A JSON Schema with an object root, in the subset that every provider accepts. */
export type JsonSchema = Record<string, unknown>;

export interface ToolDefinition {
  name: string;
  description: string;
  parameters: JsonSchema;
}

export interface ToolCall {
  id: string;
  name: string;
  /** Not validated. Arguments that are not JSON arrive as the raw string. */
  arguments: unknown;
}

export interface AssistantMessage {
  role: 'assistant';
  text: string;
  toolCalls: ToolCall[];
  /** The provider's own form of this turn, replayed unchanged within one tool loop. */
  providerState?: unknown;
}

export type LlmMessage =
  | { role: 'system'; text: string }
  | { role: 'user'; text: string }
  | AssistantMessage
  | { role: 'tool'; toolCallId: string; toolName: string; text: string; isError: boolean };

/** Holds no key and no prompt, so it is safe to store and to show. */
export type LlmFailure =
  | { code: 'keyRejected' }
  | { code: 'keyMissing' }
  | { code: 'rateLimited'; retryAfterMs?: number }
  | { code: 'noCredit' }
  | { code: 'overloaded'; retryAfterMs?: number }
  | { code: 'modelLoading'; retryAfterMs?: number }
  | { code: 'serverError'; detail: string; retryAfterMs?: number }
  | { code: 'accessDenied' }
  | { code: 'timeout' }
  | { code: 'offline' }
  | { code: 'serverUnreachable'; baseUrl: string }
  | { code: 'modelNotFound'; model: string }
  | { code: 'toolsUnsupported' }
  | { code: 'contextFull' }
  | { code: 'truncated' }
  | { code: 'refused' }
  | { code: 'emptyReply' }
  | { code: 'malformedReply' }
  | { code: 'replyTooLarge' }
  | { code: 'providerChanged' }
  | { code: 'cancelled' }
  | { code: 'providerError'; detail: string };

export type ChatResult =
  { isOk: true; message: AssistantMessage } | { isOk: false; failure: LlmFailure };

/** Receives the whole text of a reply so far, each time that it grows. */
export type TextListener = (text: string) => void;

/** How much a language model can read: one on the device, on a self-hosted server, or in a cloud. */
export type ContextSize = 'small' | 'medium' | 'large';

export interface ModelClient {
  /** Absent for `large`. */
  contextSize?: ContextSize;
  /** Makes one attempt and never rejects: every failure is a result. The caller retries. */
  chat(
    messages: readonly LlmMessage[],
    tools: readonly ToolDefinition[],
    signal: AbortSignal,
    onText?: TextListener,
  ): Promise<ChatResult>;
}
