import { z } from 'zod';

import {
  assertCallsAnswered,
  createBearerCheck,
  formatIdPage,
  getItemsAfterReplay,
  getReplayedReplies,
  type Dialect,
  type IssuedReply,
} from './dialect';
import { formatEventStream, splitIntoFragments } from './streamEvents';

const TOOL_SCHEMA = z.strictObject({
  type: z.literal('function'),
  name: z.string(),
  description: z.string(),
  parameters: z.looseObject({ type: z.literal('object') }),
  strict: z.literal(false),
});
const REQUEST_SCHEMA = z.strictObject({
  model: z.string(),
  store: z.literal(false),
  stream: z.boolean(),
  max_output_tokens: z.number(),
  reasoning: z.strictObject({ effort: z.literal('low') }).optional(),
  input: z.array(z.record(z.string(), z.unknown())).min(1),
  tools: z.array(TOOL_SCHEMA).min(1).optional(),
});
const XAI_REQUEST_SCHEMA = z.looseObject({
  include: z.tuple([z.literal('reasoning.encrypted_content')]),
});

function formatOutput({ text, calls, signature }: IssuedReply): unknown[] {
  return [
    { type: 'reasoning', summary: [], encrypted_content: signature },
    {
      type: 'message',
      role: 'assistant',
      phase: 'commentary',
      content: [{ type: 'output_text', text }],
    },
    ...calls.map((call) => ({
      type: 'function_call',
      id: `item-${call.id}`,
      call_id: call.id,
      name: call.name,
      arguments: JSON.stringify(call.arguments),
    })),
  ];
}

export const OPENAI_DIALECT: Dialect = {
  chatPathPattern: /^\/v1\/responses$/,
  llmListPath: '/v1/models',
  findKeyRejection: createBearerCheck({
    status: 401,
    body: { error: { message: 'Incorrect API key provided', code: 'invalid_api_key' } },
  }),
  validateRequest(body, _headers, issued) {
    const { input } = REQUEST_SCHEMA.parse(body);
    for (const reply of getReplayedReplies(body, issued)) {
      const resultIds = getItemsAfterReplay(input, formatOutput(reply)).map(
        (item) => item.type === 'function_call_output' && item.call_id,
      );
      assertCallsAnswered(resultIds, reply);
    }
  },
  formatReply: (reply) => ({ status: 'completed', error: null, output: formatOutput(reply) }),
  formatStream: (reply) =>
    formatEventStream([
      { type: 'response.created', response: { status: 'in_progress', error: null, output: [] } },
      ...splitIntoFragments(reply.text).map((delta) => ({
        type: 'response.output_text.delta',
        delta,
      })),
      { type: 'response.function_call_arguments.delta', delta: '{' },
      { type: 'response.completed', response: OPENAI_DIALECT.formatReply(reply) },
    ]),
  formatLlmPage: (query) => formatIdPage(query, 'after'),
};

export const XAI_DIALECT: Dialect = {
  ...OPENAI_DIALECT,
  findKeyRejection: createBearerCheck({
    status: 400,
    body: { code: 'Client specified an invalid argument', error: 'Incorrect API key provided' },
  }),
  validateRequest(body, headers, issued) {
    const { include: _include, ...commonFields } = XAI_REQUEST_SCHEMA.parse(body);
    OPENAI_DIALECT.validateRequest(commonFields, headers, issued);
  },
  formatLlmPage: () => ({ data: [{ id: 'model-b' }, { id: 'model-a' }] }),
};
