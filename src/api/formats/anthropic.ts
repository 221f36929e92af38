import { z } from 'zod';

import type { AssistantMessage } from '../../services/modelClient';
import { FailureError } from '../failureError';
import { createAnthropicStream } from '../streams/anthropicStream';
import {
  createReply,
  getBearerHeaders,
  listLlmIds,
  MAX_OUTPUT_TOKENS,
  splitMessages,
  type Turn,
  type WireFormat,
} from './wireFormat';

const API_VERSION = '2026-10-21';

const FAILURE_CODES = new Map<string, 'truncated' | 'refused' | 'malformedReply'>([
  ['max_tokens', 'truncated'],
  ['model_context_window_exceeded', 'truncated'],
  ['refusal', 'refused'],
  ['schema_enforcement_failed', 'malformedReply'],
]);

const REPLY_SCHEMA = z.object({
  stop_reason: z.string().nullish(),
  content: z.array(z.looseObject({ type: z.string(), text: z.string().optional() })),
});
const CALL_SCHEMA = z.object({ id: z.string(), name: z.string(), input: z.unknown() });

function formatContent(turn: Turn): unknown {
  if (turn.role === 'user') return turn.text;
  if (turn.role === 'tool') {
    return turn.results.map((result) => ({
      type: 'tool_result',
      tool_use_id: result.toolCallId,
      content: result.text,
      is_error: result.isError,
    }));
  }
  return (
    turn.providerState ?? [
      ...(turn.text ? [{ type: 'text', text: turn.text }] : []),
      ...turn.toolCalls.map(({ id, name, arguments: input }) => ({
        type: 'tool_use',
        id,
        name,
        input,
      })),
    ]
  );
}

function parseReply(body: unknown): AssistantMessage {
  const { stop_reason, content } = REPLY_SCHEMA.parse(body);
  const code = FAILURE_CODES.get(stop_reason ?? '');
  if (code) throw new FailureError({ code });

  const texts = content.filter(({ type }) => type === 'text').map(({ text }) => text);
  const toolCalls = content
    .filter(({ type }) => type === 'tool_use')
    .map((block) => CALL_SCHEMA.parse(block))
    .map(({ id, name, input }) => ({ id, name, arguments: input }));
  return createReply(texts.join('\n\n'), toolCalls, content);
}

/** Anthropic's Messages API. */
export const ANTHROPIC_FORMAT: WireFormat = {
  getHeaders: (apiKey) => ({ ...getBearerHeaders(apiKey), 'anthropic-version': API_VERSION }),
  buildChatRequest({ model, messages, tools, hasOptionalParameters, isStreamed }) {
    const { systemText, turns } = splitMessages(messages);
    return {
      path: '/messages',
      body: {
        model,
        max_tokens: MAX_OUTPUT_TOKENS,
        stream: isStreamed,
        system: systemText,
        messages: turns.map((turn) => ({
          role: turn.role === 'assistant' ? 'assistant' : 'user',
          content: formatContent(turn),
        })),
        ...(hasOptionalParameters && { output_config: { effort: 'low' } }),
        ...(tools.length > 0 && {
          tools: tools.map(({ name, description, parameters }) => ({
            name,
            description,
            input_schema: parameters,
          })),
        }),
      },
    };
  },
  createStream: createAnthropicStream,
  parseReply,
  listLlms: (send) => listLlmIds(send, '/models', 'after_id'),
};
