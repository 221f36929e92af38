import { parse as parsePartialJson } from 'partial-json';
import { z } from 'zod';

import { createId } from '../../model/ids';
import type {
  AssistantMessage,
  JsonSchema,
  LlmMessage,
  ToolDefinition,
} from '../../services/modelClient';
import type { Completion, CompletionRequest, RuntimeMessage } from '../../services/llmRuntime';
import { FailureError } from '../failureError';
import { createReply, parseArguments, splitMessages, type Turn } from '../formats/wireFormat';
import { getVisibleText } from '../replyText';

// Small models are weak at tool calls, and llama.rn yields one call per reply. So a reply is one
// JSON object, enforced by a grammar, that holds a whole batch.

const MAX_OUTPUT_TOKENS = 1536;
const MAX_CALL_COUNT = 20;
const TEMPERATURE = 0.2;

const INSTRUCTIONS =
  'Answer with one JSON object: {"calls":[{"tool":NAME,"arguments":{...}}],"reply":TEXT}. ' +
  'Put every call that you need in "calls" and leave "reply" empty. When the work is done, leave "calls" empty and answer in "reply". Tools:';

const BATCH_SCHEMA = z.object({
  calls: z.array(z.object({ tool: z.string(), arguments: z.unknown() })),
  reply: z.string(),
});

const PARAMETER_SCHEMA = z.object({
  type: z.unknown().optional(),
  enum: z.array(z.unknown()).optional(),
  required: z.array(z.string()).optional(),
  properties: z.record(z.string(), z.unknown()).optional(),
  items: z.unknown().optional(),
});

/** A TypeScript-like type, which takes far fewer tokens than its JSON Schema. */
function formatType(schema: unknown): string {
  const { type, enum: values, required, properties, items } = PARAMETER_SCHEMA.parse(schema);
  if (values) return values.join('|');
  if (items) return `[${formatType(items)}]`;
  if (!properties) return String(type);
  const fields = Object.entries(properties).map(
    ([name, property]) => `${name}${required?.includes(name) ? '' : '?'}: ${formatType(property)}`,
  );
  return `{${fields.join(', ')}}`;
}

function formatTool({ name, description, parameters }: ToolDefinition): string {
  return `- ${name} ${formatType(parameters)} ${description}`;
}

function createObjectSchema(properties: Record<string, JsonSchema>): JsonSchema {
  return {
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}

function createBatchSchema(tools: readonly ToolDefinition[]): JsonSchema {
  const callSchemas = tools.map(({ name, parameters }) =>
    createObjectSchema({ tool: { const: name }, arguments: parameters }),
  );
  return createObjectSchema({
    calls: { type: 'array', maxItems: MAX_CALL_COUNT, items: { anyOf: callSchemas } },
    reply: { type: 'string' },
  });
}

function formatTurn(turn: Turn, hasTools: boolean): string {
  if (turn.role === 'tool') {
    const lines = turn.results.map(
      ({ toolName, text, isError }) => `- ${toolName}${isError ? ' failed' : ''}: ${text}`,
    );
    return ['Results:', ...lines].join('\n');
  }
  if (turn.role === 'user' || !hasTools) return turn.text;
  const calls = turn.toolCalls.map((call) => ({ tool: call.name, arguments: call.arguments }));
  return JSON.stringify({ calls, reply: turn.text });
}

export function buildRuntimeMessages(
  llmMessages: readonly LlmMessage[],
  tools: readonly ToolDefinition[],
): RuntimeMessage[] {
  const hasTools = tools.length > 0;
  const { systemText, turns } = splitMessages(llmMessages);
  const toolText = hasTools && [INSTRUCTIONS, ...tools.map(formatTool)].join('\n');
  const systemContent = [systemText, toolText].filter(Boolean).join('\n\n');

  // Many chat templates require user and assistant messages to alternate.
  const messages = systemContent ? [{ role: 'system', content: systemContent }] : [];
  for (const turn of turns) {
    const role = turn.role === 'assistant' ? 'assistant' : 'user';
    const content = formatTurn(turn, hasTools);
    const lastMessage = messages.at(-1);
    if (lastMessage?.role === role) lastMessage.content += `\n\n${content}`;
    else messages.push({ role, content });
  }
  return messages;
}

export function buildCompletionRequest(
  prompt: string,
  tools: readonly ToolDefinition[],
): CompletionRequest {
  return {
    prompt,
    n_predict: MAX_OUTPUT_TOKENS,
    temperature: TEMPERATURE,
    ...(tools.length > 0 && {
      response_format: { type: 'json_schema', json_schema: { schema: createBatchSchema(tools) } },
    }),
  };
}

/** The text to show of a completion that is still being generated. */
export function getPartialReply(text: string, hasTools: boolean): string {
  if (!hasTools || text.trim() === '') return getVisibleText(text);
  const batch = BATCH_SCHEMA.safeParse(parsePartialJson(text)).data;
  return batch?.calls.length === 0 ? batch.reply : '';
}

export function parseCompletion(completion: Completion, hasTools: boolean): AssistantMessage {
  if (completion.context_full || completion.truncated)
    throw new FailureError({ code: 'contextFull' });
  if (completion.stopped_limit) throw new FailureError({ code: 'truncated' });

  const { text } = completion;
  if (!hasTools || text.trim() === '') return createReply(text, []);
  const { calls, reply } = BATCH_SCHEMA.parse(parseArguments(text));
  return createReply(
    // A reply beside calls was written before their results, which may be rejections.
    calls.length > 0 ? '' : reply,
    calls.map((call) => ({ id: createId(), name: call.tool, arguments: call.arguments })),
  );
}
