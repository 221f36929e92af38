import { z } from 'zod';

import { createId } from '../../model/ids';
import type { AssistantMessage, LlmMessage } from '../../services/modelClient';
import { FailureError } from '../failureError';
import { createOllamaStream } from '../streams/ollamaStream';
import { formatFunctionTools } from './chatCompletions';
import { createReply, getBearerHeaders, type WireFormat } from './wireFormat';

/** Ollama's default context size can be as low as 4,096 tokens. */
const OPTIONS = { num_ctx: 16_384 };
/**
 * Ollama reloads a model when a request's settings differ from those that it was loaded with.
 * Without `truncate` and `shift`, an overflow silently drops the oldest messages.
 */
const SETTINGS = { truncate: false, shift: false, options: OPTIONS };
/** Loading a model can exceed the request timeout, and disconnecting aborts the load. */
const LOAD_TIMEOUT_MS = 300_000;

const CALL_SCHEMA = z.looseObject({
  id: z.string().optional(),
  function: z.looseObject({ name: z.string(), arguments: z.unknown() }),
});
const REPLY_SCHEMA = z.object({
  done_reason: z.string().optional(),
  message: z.looseObject({ content: z.string(), tool_calls: z.array(CALL_SCHEMA).optional() }),
});

export const OLLAMA_TAGS_SCHEMA = z.object({
  models: z.array(z.object({ name: z.string(), remote_host: z.string().optional() })),
});

function formatMessage(message: LlmMessage): unknown {
  const content = message.text;
  if (message.role === 'tool')
    return { role: 'tool', tool_name: message.toolName, tool_call_id: message.toolCallId, content };
  if (message.role !== 'assistant') return { role: message.role, content };
  const calls = message.toolCalls.map(({ id, ...call }) => ({ id, function: call }));
  return message.providerState ?? { role: 'assistant', content, tool_calls: calls };
}

function parseReply(body: unknown): AssistantMessage {
  const { done_reason, message } = REPLY_SCHEMA.parse(body);
  if (done_reason === 'length') throw new FailureError({ code: 'truncated' });
  const toolCalls = (message.tool_calls ?? []).map((call) => ({
    id: call.id ?? createId(),
    name: call.function.name,
    arguments: call.function.arguments,
  }));
  return createReply(message.content, toolCalls, message);
}

/** Ollama's own API, which unlike its Chat Completions endpoint can set the context size. */
export const OLLAMA_FORMAT: WireFormat = {
  getHeaders: getBearerHeaders,
  async prepareLlm(send, model) {
    const body = { model, messages: [], stream: false, ...SETTINGS };
    await send({ path: '/api/chat', body, timeoutMs: LOAD_TIMEOUT_MS });
  },
  buildChatRequest: ({ model, messages, tools, hasOptionalParameters, isStreamed }) => ({
    path: '/api/chat',
    body: {
      model,
      messages: messages.map(formatMessage),
      tools: formatFunctionTools(tools),
      stream: isStreamed,
      ...SETTINGS,
      ...(hasOptionalParameters && { think: false }),
    },
  }),
  createStream: createOllamaStream,
  parseReply,
  async listLlms(send) {
    const { models } = OLLAMA_TAGS_SCHEMA.parse(await send({ path: '/api/tags' }));
    return models.map(({ name }) => name);
  },
};
