import { z } from 'zod';

import type { AssistantMessage, LlmMessage } from '../../services/modelClient';
import { FailureError } from '../failureError';
import { createResponsesStream } from '../streams/responsesStream';
import {
  createReply,
  getBearerHeaders,
  listLlmIds,
  MAX_OUTPUT_TOKENS,
  parseArguments,
  type WireFormat,
} from './wireFormat';

const REPLY_SCHEMA = z.object({
  status: z.string().optional(),
  incomplete_details: z.object({ reason: z.string().optional() }).nullish(),
  output: z.array(z.looseObject({ type: z.string() })),
});
const MESSAGE_SCHEMA = z.object({
  content: z.array(z.object({ type: z.string(), text: z.string().optional() })),
});
const CALL_SCHEMA = z.object({ call_id: z.string(), name: z.string(), arguments: z.string() });

function formatItems(message: LlmMessage): unknown[] {
  if (message.role === 'tool')
    return [{ type: 'function_call_output', call_id: message.toolCallId, output: message.text }];
  if (message.role !== 'assistant') return [{ role: message.role, content: message.text }];
  if (Array.isArray(message.providerState)) return message.providerState;
  return [
    ...(message.text ? [{ role: 'assistant', content: message.text }] : []),
    ...message.toolCalls.map((call) => ({
      type: 'function_call',
      call_id: call.id,
      name: call.name,
      arguments: JSON.stringify(call.arguments),
    })),
  ];
}

function parseReply(body: unknown): AssistantMessage {
  const { status, incomplete_details, output } = REPLY_SCHEMA.parse(body);
  if (status === 'incomplete') {
    const isFiltered = incomplete_details?.reason === 'content_filter';
    throw new FailureError({ code: isFiltered ? 'refused' : 'truncated' });
  }

  const parts = output
    .filter(({ type }) => type === 'message')
    .flatMap((item) => MESSAGE_SCHEMA.parse(item).content);
  if (parts.some(({ type }) => type === 'refusal')) throw new FailureError({ code: 'refused' });

  const toolCalls = output
    .filter(({ type }) => type === 'function_call')
    .map((item) => CALL_SCHEMA.parse(item))
    .map((call) => ({
      id: call.call_id,
      name: call.name,
      arguments: parseArguments(call.arguments),
    }));
  return createReply(parts.map(({ text }) => text).join('\n\n'), toolCalls, output);
}

/** OpenAI's Responses API. */
export const OPENAI_FORMAT: WireFormat = {
  getHeaders: getBearerHeaders,
  buildChatRequest: ({ model, messages, tools, hasOptionalParameters, isStreamed }) => ({
    path: '/responses',
    body: {
      model,
      // Both providers store responses for 30 days by default.
      store: false,
      stream: isStreamed,
      max_output_tokens: MAX_OUTPUT_TOKENS,
      input: messages.flatMap(formatItems),
      ...(hasOptionalParameters && { reasoning: { effort: 'low' } }),
      ...(tools.length > 0 && {
        tools: tools.map((tool) => ({ type: 'function', ...tool, strict: false })),
      }),
    },
  }),
  createStream: createResponsesStream,
  parseReply,
  listLlms: (send) => listLlmIds(send, '/models'),
};

/** xAI returns the reasoning state only on request, which OpenAI's non-reasoning models reject. */
export const XAI_FORMAT: WireFormat = {
  ...OPENAI_FORMAT,
  buildChatRequest(chatRequest) {
    const { path, body } = OPENAI_FORMAT.buildChatRequest(chatRequest);
    return { path, body: { ...body, include: ['reasoning.encrypted_content'] } };
  },
};
