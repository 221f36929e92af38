import { z } from 'zod';

import {
  assertCallsAnswered,
  createBearerCheck,
  getItemsAfterReplay,
  getReplayedReplies,
  type Dialect,
  type IssuedReply,
} from './dialect';
import { formatEventStream, formatLineStream, splitIntoFragments } from './streamEvents';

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
  stream: z.boolean(),
  messages: z.array(z.looseObject({ role: z.enum(['system', 'user', 'assistant', 'tool']) })),
  tools: z.array(TOOL_SCHEMA).min(1).optional(),
};
const COMPLETIONS_SCHEMA = z.strictObject({ ...COMMON_FIELDS, max_tokens: z.number().optional() });
const OLLAMA_SCHEMA = z.strictObject({
  ...COMMON_FIELDS,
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

function formatCompletionsMessage({ text, calls, signature }: IssuedReply) {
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

function formatOllamaMessage({ text, calls, signature }: IssuedReply) {
  return {
    role: 'assistant',
    content: text,
    thinking: signature,
    tool_calls: calls.map(({ id, ...call }) => ({ id, function: call })),
  };
}

function getFinishReason({ calls }: IssuedReply): string {
  return calls.length > 0 ? 'tool_calls' : 'stop';
}

function formatCompletionsChunks(reply: IssuedReply): object[] {
  const callDeltas = formatCompletionsMessage(reply).tool_calls.flatMap((call, index) => [
    { ...call, index, function: { name: call.function.name, arguments: '' } },
    ...splitIntoFragments(call.function.arguments).map((fragment) => ({
      index,
      function: { arguments: fragment },
    })),
  ]);
  const deltas = [
    { role: 'assistant', content: '' },
    ...splitIntoFragments(reply.text).map((content) => ({ content })),
    ...callDeltas.map((callDelta) => ({ tool_calls: [callDelta] })),
  ];
  return [
    ...deltas.map((delta) => ({ choices: [{ finish_reason: null, delta }] })),
    { choices: [{ finish_reason: getFinishReason(reply), delta: {} }] },
    { choices: [], usage: {} },
  ];
}

function formatOllamaChunks(reply: IssuedReply): object[] {
  const { thinking, tool_calls } = formatOllamaMessage(reply);
  const deltas = [
    { content: '', thinking },
    ...splitIntoFragments(reply.text).map((content) => ({ content })),
    ...tool_calls.map((call) => ({ content: '', tool_calls: [call] })),
  ];
  return [
    ...deltas.map((message) => ({ done: false, message })),
    { done: true, done_reason: 'stop', message: { content: '' } },
  ];
}

/** LM Studio and llama.cpp. */
export const COMPATIBLE_DIALECT: Dialect = {
  chatPathPattern: /^\/v1\/chat\/completions$/,
  llmListPath: '/v1/models',
  findKeyRejection: () => undefined,
  validateRequest: createValidator(COMPLETIONS_SCHEMA, formatCompletionsMessage),
  formatReply: (reply) => ({
    choices: [
      {
        finish_reason: getFinishReason(reply),
        message: formatCompletionsMessage(reply),
      },
    ],
  }),
  formatStream: (reply) => formatEventStream([...formatCompletionsChunks(reply), '[DONE]']),
  formatLlmPage: () => ({ data: [{ id: 'model-a' }, { id: 'model-b' }] }),
};

export const AIMLAPI_DIALECT: Dialect = {
  ...COMPATIBLE_DIALECT,
  findKeyRejection: createBearerCheck({
    status: 401,
    body: { status: 401, message: 'Unauthorized' },
  }),
  formatLlmPage: (query) => ({
    data: [
      { id: 'model-a' },
      { id: 'model-b' },
      ...(query.get('type') === 'openai/chat-completions' ? [] : [{ id: 'image-model' }]),
    ],
  }),
};

export const OLLAMA_DIALECT: Dialect = {
  chatPathPattern: /^\/api\/chat$/,
  llmListPath: '/api/tags',
  findKeyRejection: () => undefined,
  validateRequest: createValidator(OLLAMA_SCHEMA, formatOllamaMessage),
  formatReply: (reply) => ({ done_reason: 'stop', message: formatOllamaMessage(reply) }),
  formatStream: (reply) => formatLineStream(formatOllamaChunks(reply)),
  formatLlmPage: () => ({
    models: [
      { name: 'qwen3:8b' },
      { name: 'llama3.2:3b' },
      { name: 'forwarded:latest', remote_host: 'https://cloud.example' },
    ],
  }),
};
