import { z } from 'zod';

import {
  assertCallsAnswered,
  getItemsAfterReplay,
  getReplayedReplies,
  VALID_API_KEY,
  type Dialect,
  type IssuedReply,
} from './dialect';
import { formatEventStream, splitIntoFragments } from './streamEvents';

const PARTS_SCHEMA = z.array(z.record(z.string(), z.unknown())).min(1);
const DECLARATION_SCHEMA = z.strictObject({
  name: z.string(),
  description: z.string(),
  parametersJsonSchema: z.looseObject({ type: z.literal('object') }),
});
const REQUEST_SCHEMA = z.strictObject({
  store: z.literal(false),
  systemInstruction: z.strictObject({ parts: PARTS_SCHEMA }).optional(),
  contents: z.array(z.strictObject({ role: z.enum(['user', 'model']), parts: PARTS_SCHEMA })),
  tools: z
    .array(z.strictObject({ functionDeclarations: z.array(DECLARATION_SCHEMA).min(1) }))
    .optional(),
  generationConfig: z.strictObject({
    maxOutputTokens: z.number(),
    thinkingConfig: z.strictObject({ thinkingLevel: z.literal('low') }).optional(),
  }),
});
const RESULTS_SCHEMA = z.array(
  z.object({
    functionResponse: z.object({ id: z.string(), name: z.string(), response: z.object({}) }),
  }),
);

const KEY_REJECTION = {
  status: 400,
  body: {
    error: {
      code: 400,
      message: 'Please pass a valid API key.',
      status: 'INVALID_ARGUMENT',
      details: [{ '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason: 'API_KEY_INVALID' }],
    },
  },
};

function formatContent({ text, calls, signature }: IssuedReply) {
  const callParts = calls.map(({ id, name, arguments: args }) => ({
    functionCall: { id, name, args },
    thoughtSignature: signature,
  }));
  const textParts = splitIntoFragments(text).map((fragment) => ({ text: fragment }));
  return {
    role: 'model',
    parts: [{ text: 'Reasoning', thought: true }, ...textParts, ...callParts],
  };
}

function formatLlm(name: string, method: string): unknown {
  return { name: `models/${name}`, supportedGenerationMethods: [method] };
}

export const GOOGLE_DIALECT: Dialect = {
  chatPathPattern: /^\/v1\/models\/[^/]+:(streamG|g)enerateContent$/,
  llmListPath: '/v1/models',
  findKeyRejection: (headers) =>
    headers['x-goog-api-key'] === VALID_API_KEY ? undefined : KEY_REJECTION,
  validateRequest(body, _headers, issued) {
    const { contents } = REQUEST_SCHEMA.parse(body);
    for (const reply of getReplayedReplies(body, issued)) {
      const [nextContent] = getItemsAfterReplay(contents, [formatContent(reply)]);
      const results = RESULTS_SCHEMA.parse(nextContent?.parts);
      assertCallsAnswered(
        results.map(({ functionResponse }) => functionResponse.id),
        reply,
      );
    }
  },
  formatReply: (reply) => ({
    candidates: [{ finishReason: 'STOP', content: formatContent(reply) }],
  }),
  formatStream: (reply) =>
    formatEventStream([
      ...formatContent(reply).parts.map((part) => ({
        candidates: [{ content: { parts: [part] } }],
      })),
      { candidates: [{ finishReason: 'STOP', content: { parts: [{ text: '' }] } }] },
    ]),
  formatLlmPage: (query) =>
    query.get('pageToken') === 'page+2='
      ? { models: [formatLlm('model-b', 'generateContent'), formatLlm('e', 'embedContent')] }
      : { models: [formatLlm('model-a', 'generateContent')], nextPageToken: 'page+2=' },
};
