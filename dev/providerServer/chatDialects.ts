import { z } from 'zod';

import {
  assertCallsAnswered,
  createBearerCheck,
  getItemsAfterReplay,
  getReplayedReplies,
  type Dialect,
  type IssuedReply,
} from './dialect';

const TOOL_SCHEMA = z.strictObject({
  type: z.literal('function'),
  function: z.strictObject({
    name: z.string(),
    description: z.string(),
    parameters: z.looseObject({ type: z.literal('object') }),
  }),
});
const COMMON_FIELDS = {
  model: z.string(),
  messages: z.array(z.looseObject({ role: z.enum(['system', 'user', 'assistant', 'tool']) })),
  tools: z.array(TOOL_SCHEMA).min(1).optional(),
};
const COMPLETIONS_SCHEMA = z.strictObject({ ...COMMON_FIELDS, max_tokens: z.number().optional() });
const OLLAMA_SCHEMA = z.strictObject({
  ...COMMON_FIELDS,
  stream: z.literal(false),
  truncate: z.literal(false),
  shift: z.literal(false),
  think: z.literal(false).optional(),
  options: z.strictObject({ num_ctx: z.literal(16_384) }),
});

function createValidator(
  schema: typeof COMPLETIONS_SCHEMA | typeof OLLAMA_SCHEMA,
  formatMessage: (reply: IssuedReply) => unknown,
): Dialect['validateRequest'] {
  return (body, _headers, issued) => {
    const { messages } = schema.parse(body);
    for (const reply of getReplayedReplies(body, issued)) {
      const resultIds = getItemsAfterReplay(messages, [formatMessage(reply)]).map(
        (message) => message.role === 'tool' && message.tool_call_id,
      );
      assertCallsAnswered(resultIds, reply);
    }
  };
}

function formatCompletionsMessage({ text, calls, signature }: IssuedReply): unknown {
  return {
    role: 'assistant',
    content: text || null,
    tool_calls: calls.map((call) => ({
      id: call.id,
      type: 'function',
      function: { name: call.name, arguments: JSON.stringify(call.arguments) },
      extra_content: { google: { thought_signature: signature } },
    })),
  };
}

function formatOllamaMessage({ text, calls, signature }: IssuedReply): unknown {
  return {
    role: 'assistant',
    content: text,
    thinking: signature,
    tool_calls: calls.map(({ id, ...call }) => ({ id, function: call })),
  };
}

/** LM Studio and llama.cpp. */
export const COMPATIBLE_DIALECT: Dialect = {
  chatPathPattern: /^\/v1\/chat\/completions$/,
  modelListPath: '/v1/models',
  findKeyRejection: () => undefined,
  validateRequest: createValidator(COMPLETIONS_SCHEMA, formatCompletionsMessage),
  formatReply: (reply) => ({
    choices: [
      {
        finish_reason: reply.calls.length > 0 ? 'tool_calls' : 'stop',
        message: formatCompletionsMessage(reply),
      },
    ],
  }),
  formatModelPage: () => ({ data: [{ id: 'model-a' }, { id: 'model-b' }] }),
};

export const AIMLAPI_DIALECT: Dialect = {
  ...COMPATIBLE_DIALECT,
  findKeyRejection: createBearerCheck({
    status: 401,
    body: { status: 401, message: 'Unauthorized' },
  }),
  formatModelPage: (query) => ({
    data: [
      { id: 'model-a' },
      { id: 'model-b' },
      ...(query.get('type') === 'openai/chat-completions' ? [] : [{ id: 'image-model' }]),
    ],
  }),
};

export const OLLAMA_DIALECT: Dialect = {
  chatPathPattern: /^\/api\/chat$/,
  modelListPath: '/api/tags',
  findKeyRejection: () => undefined,
  validateRequest: createValidator(OLLAMA_SCHEMA, formatOllamaMessage),
  formatReply: (reply) => ({ done_reason: 'stop', message: formatOllamaMessage(reply) }),
  formatModelPage: () => ({
    models: [
      { name: 'qwen3:8b' },
      { name: 'llama3.2:3b' },
      { name: 'forwarded:latest', remote_host: 'https://cloud.example' },
    ],
  }),
};
