import { z } from 'zod';

import { createId } from '../../model/ids';
import type { AssistantMessage, LlmFailure } from '../../services/modelClient';
import { FailureError } from '../failureError';
import { createGeminiStream } from '../streams/geminiStream';
import {
  collectPages,
  createReply,
  MAX_OUTPUT_TOKENS,
  splitMessages,
  type ToolMessage,
  type Turn,
  type WireFormat,
} from './wireFormat';

/** Marks the id given to a call that arrived without one. Such an id is not echoed. */
const GENERATED_ID_PREFIX = 'lintel-';
/** The documented signature for a call that this model did not make. */
const FOREIGN_CALL_SIGNATURE = 'skip_thought_signature_validator';
const LLM_PREFIX_PATTERN = /^models\//;

const TRUNCATION_REASONS = ['MAX_TOKENS', 'CONTINUATION'];
const REFUSAL_REASONS = ['SAFETY', 'RECITATION', 'BLOCKLIST', 'PROHIBITED_CONTENT', 'SPII'];

const PART_SCHEMA = z.looseObject({
  text: z.string().optional(),
  thought: z.boolean().optional(),
  functionCall: z
    .looseObject({ id: z.string().optional(), name: z.string(), args: z.unknown().optional() })
    .optional(),
});
const CANDIDATE_SCHEMA = z.object({
  finishReason: z.string().default('STOP'),
  content: z.object({ parts: z.array(PART_SCHEMA).optional() }).optional(),
});
const REPLY_SCHEMA = z.object({
  promptFeedback: z.object({ blockReason: z.string().optional() }).optional(),
  candidates: z.array(CANDIDATE_SCHEMA).default([]),
});
const LLM_PAGE_SCHEMA = z.object({
  models: z.array(
    z.object({ name: z.string(), supportedGenerationMethods: z.array(z.string()).default([]) }),
  ),
  nextPageToken: z.string().optional(),
});

function getWireId(callId: string): string | undefined {
  return callId.startsWith(GENERATED_ID_PREFIX) ? undefined : callId;
}

function formatResult({ toolCallId, toolName, text, isError }: ToolMessage) {
  const response = isError ? { error: text } : { output: text };
  return { functionResponse: { id: getWireId(toolCallId), name: toolName, response } };
}

function formatParts(turn: Turn): unknown {
  if (turn.role === 'user') return [{ text: turn.text }];
  if (turn.role === 'tool') return turn.results.map(formatResult);
  return (
    turn.providerState ?? [
      ...(turn.text ? [{ text: turn.text }] : []),
      ...turn.toolCalls.map(({ id, name, arguments: args }) => ({
        functionCall: { id: getWireId(id), name, args },
        thoughtSignature: FOREIGN_CALL_SIGNATURE,
      })),
    ]
  );
}

function getFinishFailure(finishReason: string): LlmFailure {
  if (TRUNCATION_REASONS.includes(finishReason)) return { code: 'truncated' };
  return { code: REFUSAL_REASONS.includes(finishReason) ? 'refused' : 'malformedReply' };
}

function parseReply(body: unknown): AssistantMessage {
  const { promptFeedback, candidates } = REPLY_SCHEMA.parse(body);
  const [candidate] = candidates;
  if (promptFeedback?.blockReason) throw new FailureError({ code: 'refused' });
  if (candidate && candidate.finishReason !== 'STOP')
    throw new FailureError(getFinishFailure(candidate.finishReason));

  const parts = candidate?.content?.parts ?? [];
  const texts = parts.filter(({ thought }) => !thought).map(({ text }) => text);
  const toolCalls = parts
    .flatMap(({ functionCall }) => functionCall ?? [])
    .map(({ id = GENERATED_ID_PREFIX + createId(), name, args = {} }) => ({
      id,
      name,
      arguments: args,
    }));
  return createReply(texts.join(''), toolCalls, parts);
}

/** Google's generateContent API. */
export const GEMINI_FORMAT: WireFormat = {
  getHeaders: (apiKey = '') => ({ 'x-goog-api-key': apiKey }),
  buildChatRequest({ model, messages, tools, hasOptionalParameters, isStreamed }) {
    const { systemText, turns } = splitMessages(messages);
    const functionDeclarations = tools.map(({ name, description, parameters }) => ({
      name,
      description,
      parametersJsonSchema: parameters,
    }));
    const method = isStreamed ? 'streamGenerateContent?alt=sse' : 'generateContent';
    return {
      path: `/models/${encodeURIComponent(model.replace(LLM_PREFIX_PATTERN, ''))}:${method}`,
      body: {
        store: false,
        systemInstruction: systemText && { parts: [{ text: systemText }] },
        contents: turns.map((turn) => ({
          role: turn.role === 'assistant' ? 'model' : 'user',
          parts: formatParts(turn),
        })),
        generationConfig: {
          maxOutputTokens: MAX_OUTPUT_TOKENS,
          ...(hasOptionalParameters && { thinkingConfig: { thinkingLevel: 'low' } }),
        },
        ...(tools.length > 0 && { tools: [{ functionDeclarations }] }),
      },
    };
  },
  createStream: createGeminiStream,
  parseReply,
  listLlms: (send) =>
    collectPages(async (cursor) => {
      const path = cursor ? `/models?pageToken=${cursor}` : '/models';
      const { models, nextPageToken } = LLM_PAGE_SCHEMA.parse(await send({ path }));
      return {
        models: models
          .filter((model) => model.supportedGenerationMethods.includes('generateContent'))
          .map(({ name }) => name.replace(LLM_PREFIX_PATTERN, '')),
        nextCursor: nextPageToken,
      };
    }),
};
