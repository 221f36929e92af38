import { z } from 'zod';

import { logError } from '../../logging/log';
import type {
  AssistantMessage,
  LlmMessage,
  ToolCall,
  ToolDefinition,
} from '../../services/modelClient';
import { FailureError } from '../failureError';
import type { JsonRequest, SendRequest } from '../httpTransport';
import { getVisibleText } from '../replyText';
import type { ReplyStream } from '../streams/replyStream';

/** Reasoning counts towards the output limit. */
export const MAX_OUTPUT_TOKENS = 16_000;
const MAX_PAGE_COUNT = 20;

export interface ChatRequest {
  model: string;
  messages: readonly LlmMessage[];
  tools: readonly ToolDefinition[];
  /** Whether to send the optional parameters, such as low reasoning effort, that some models reject. */
  hasOptionalParameters: boolean;
  isStreamed: boolean;
}

export interface WireFormat {
  getHeaders(apiKey: string | undefined): Record<string, string>;
  /** Runs before each chat request, and rejects when the model cannot be used. */
  prepareLlm?(send: SendRequest, model: string): Promise<void>;
  buildChatRequest(request: ChatRequest): JsonRequest;
  createStream(): ReplyStream;
  /** Throws a FailureError for an unusable reply, and a ZodError for an unexpected shape. */
  parseReply(body: unknown): AssistantMessage;
  listLlms(send: SendRequest): Promise<string[]>;
}

export type ToolMessage = Extract<LlmMessage, { role: 'tool' }>;

/** A conversation turn in which the results of one batch of calls are together. */
export type Turn =
  { role: 'user'; text: string } | AssistantMessage | { role: 'tool'; results: ToolMessage[] };

export function getBearerHeaders(apiKey: string | undefined): Record<string, string> {
  return apiKey ? { Authorization: `Bearer ${apiKey}` } : {};
}

export function splitMessages(messages: readonly LlmMessage[]): {
  systemText: string | undefined;
  turns: Turn[];
} {
  const systemTexts: string[] = [];
  const turns: Turn[] = [];
  for (const message of messages) {
    const lastTurn = turns.at(-1);
    if (message.role === 'system') systemTexts.push(message.text);
    else if (message.role !== 'tool') turns.push(message);
    else if (lastTurn?.role === 'tool') lastTurn.results.push(message);
    else turns.push({ role: 'tool', results: [message] });
  }
  return { systemText: systemTexts.join('\n\n') || undefined, turns };
}

/** Text that is not JSON is kept, so that the tool's rejection can tell the model. */
export function parseArguments(json: string): unknown {
  try {
    return JSON.parse(json || '{}');
  } catch (error) {
    logError('Parsing the arguments of a tool call failed', error);
    return json;
  }
}

export function createReply(
  rawText: string,
  toolCalls: ToolCall[],
  providerState?: unknown,
): AssistantMessage {
  const text = getVisibleText(rawText);
  if (text === '' && toolCalls.length === 0) throw new FailureError({ code: 'emptyReply' });
  return { role: 'assistant', text, toolCalls, providerState };
}

const LLM_PAGE_SCHEMA = z.object({
  data: z.array(z.object({ id: z.string() })),
  has_more: z.boolean().nullish(),
});

interface LlmPage {
  models: string[];
  nextCursor?: string;
}

export async function collectPages(
  getPage: (cursor: string | undefined) => Promise<LlmPage>,
): Promise<string[]> {
  const models: string[] = [];
  let cursor: string | undefined;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const page = await getPage(cursor && encodeURIComponent(cursor));
    models.push(...page.models);
    cursor = page.nextCursor;
    if (!cursor) break;
  }
  return models;
}

/** Reads a `{data: [{id}], has_more}` list, whose cursor is the last id of the previous page. */
export function listLlmIds(send: SendRequest, path: string, cursorName = 'after') {
  return collectPages(async (cursor) => {
    const pagePath = cursor
      ? `${path}${path.includes('?') ? '&' : '?'}${cursorName}=${cursor}`
      : path;
    const page = LLM_PAGE_SCHEMA.parse(await send({ path: pagePath }));
    const models = page.data.map(({ id }) => id);
    return { models, nextCursor: page.has_more ? models.at(-1) : undefined };
  });
}
