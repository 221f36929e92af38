import { z } from 'zod';

import {
  assertCallsAnswered,
  assertRule,
  createBearerCheck,
  formatIdPage,
  getItemsAfterReplay,
  getReplayedReplies,
  type Dialect,
  type IssuedReply,
} from './dialect';
import { formatEventStream, splitIntoFragments } from './streamEvents';

const TOOL_SCHEMA = z.strictObject({
  name: z.string(),
  description: z.string(),
  input_schema: z.looseObject({ type: z.literal('object') }),
});
const MESSAGE_SCHEMA = z.strictObject({
  role: z.enum(['user', 'assistant']),
  content: z.union([z.string().min(1), z.array(z.record(z.string(), z.unknown())).min(1)]),
});
const REQUEST_SCHEMA = z.strictObject({
  model: z.string(),
  max_tokens: z.number(),
  stream: z.boolean(),
  system: z.string().optional(),
  output_config: z.strictObject({ effort: z.literal('low') }).optional(),
  messages: z.array(MESSAGE_SCHEMA).min(1),
  tools: z.array(TOOL_SCHEMA).min(1).optional(),
});
const RESULTS_SCHEMA = z.array(
  z.strictObject({
    type: z.literal('tool_result'),
    tool_use_id: z.string(),
    content: z.string(),
    is_error: z.boolean(),
  }),
);

function formatContent({ text, calls, signature }: IssuedReply): unknown[] {
  return [
    { type: 'thinking', thinking: '', signature },
    { type: 'text', text },
    ...calls.map(({ id, name, arguments: input }) => ({ type: 'tool_use', id, name, input })),
  ];
}

function formatBlockEvents({ text, calls, signature }: IssuedReply): object[] {
  const blocks = [
    {
      start: { type: 'thinking', thinking: '', signature: '' },
      deltas: [{ type: 'signature_delta', signature }],
    },
    {
      start: { type: 'text', text: '' },
      deltas: splitIntoFragments(text).map((fragment) => ({ type: 'text_delta', text: fragment })),
    },
    ...calls.map(({ id, name, arguments: input }) => ({
      start: { type: 'tool_use', id, name, input: {} },
      deltas: splitIntoFragments(JSON.stringify(input)).map((fragment) => ({
        type: 'input_json_delta',
        partial_json: fragment,
      })),
    })),
  ];
  return blocks.flatMap(({ start, deltas }, index) => [
    { type: 'content_block_start', index, content_block: start },
    ...deltas.map((delta) => ({ type: 'content_block_delta', index, delta })),
    { type: 'content_block_stop', index },
  ]);
}

function getStopReason({ calls }: IssuedReply): string {
  return calls.length > 0 ? 'tool_use' : 'end_turn';
}

export const ANTHROPIC_DIALECT: Dialect = {
  chatPathPattern: /^\/v1\/messages$/,
  llmListPath: '/v1/models',
  findKeyRejection: createBearerCheck({
    status: 401,
    body: { type: 'error', error: { type: 'authentication_error', message: 'invalid key' } },
  }),
  validateRequest(body, headers, issued) {
    assertRule(headers['anthropic-version'] === '2026-10-21', 'anthropic-version is required');
    const { messages } = REQUEST_SCHEMA.parse(body);
    for (const reply of getReplayedReplies(body, issued)) {
      const turn = { role: 'assistant', content: formatContent(reply) };
      const [nextMessage] = getItemsAfterReplay(messages, [turn]);
      const resultIds = RESULTS_SCHEMA.parse(nextMessage?.content).map(
        (result) => result.tool_use_id,
      );
      assertCallsAnswered(resultIds, reply);
    }
  },
  formatReply: (reply) => ({
    stop_reason: getStopReason(reply),
    content: formatContent(reply),
  }),
  formatStream: (reply) =>
    formatEventStream([
      { type: 'message_start', message: { role: 'assistant', content: [] } },
      { type: 'ping' },
      ...formatBlockEvents(reply),
      { type: 'message_delta', delta: { stop_reason: getStopReason(reply) } },
      { type: 'message_stop' },
    ]),
  formatLlmPage: (query) => formatIdPage(query, 'after_id'),
};
