import { z } from 'zod';

import type { AssistantMessage, LlmMessage, ToolDefinition } from '../../services/modelClient';
import { FailureError } from '../failureError';
import { createChatCompletionsStream } from '../streams/chatCompletionsStream';
import {
  createReply,
  getBearerHeaders,
  listLlmIds,
  MAX_OUTPUT_TOKENS,
  parseArguments,
  type WireFormat,
} from './wireFormat';

const CALL_SCHEMA = z.looseObject({
  id: z.string(),
  function: z.looseObject({ name: z.string(), arguments: z.string() }),
});
const REPLY_SCHEMA = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.looseObject({
        content: z.string().nullish(),
        refusal: z.string().nullish(),
        tool_calls: z.array(CALL_SCHEMA).nullish(),
      }),
    }),
  ),
});

export function formatFunctionTools(tools: readonly ToolDefinition[]) {
  return tools.length > 0 ? tools.map((tool) => ({ type: 'function', function: tool })) : undefined;
}

function formatMessage(message: LlmMessage): unknown {
  if (message.role === 'tool')
    return { role: 'tool', tool_call_id: message.toolCallId, content: message.text };
  if (message.role !== 'assistant') return { role: message.role, content: message.text };
  const calls = message.toolCalls.map((call) => ({
    id: call.id,
    type: 'function',
    function: { name: call.name, arguments: JSON.stringify(call.arguments) },
  }));
  return (
    message.providerState ?? {
      role: 'assistant',
      content: message.text,
      ...(calls.length > 0 && { tool_calls: calls }),
    }
  );
}

function parseReply(body: unknown): AssistantMessage {
  const [choice] = REPLY_SCHEMA.parse(body).choices;
  if (!choice) throw new FailureError({ code: 'emptyReply' });
  const { finish_reason, message } = choice;
  if (finish_reason === 'length') throw new FailureError({ code: 'truncated' });
  if (finish_reason === 'content_filter' || message.refusal)
    throw new FailureError({ code: 'refused' });

  const toolCalls = (message.tool_calls ?? []).map((call) => ({
    id: call.id,
    name: call.function.name,
    arguments: parseArguments(call.function.arguments),
  }));
  return createReply(message.content ?? '', toolCalls, message);
}

/** The Chat Completions API. `llmListPath` is where the server lists its chat models. */
export function createChatCompletionsFormat(llmListPath: string): WireFormat {
  return {
    getHeaders: getBearerHeaders,
    buildChatRequest: ({ model, messages, tools, hasOptionalParameters, isStreamed }) => ({
      path: '/chat/completions',
      body: {
        model,
        stream: isStreamed,
        messages: messages.map(formatMessage),
        tools: formatFunctionTools(tools),
        ...(hasOptionalParameters && { max_tokens: MAX_OUTPUT_TOKENS }),
      },
    }),
    createStream: createChatCompletionsStream,
    parseReply,
    listLlms: (send) => listLlmIds(send, llmListPath),
  };
}
