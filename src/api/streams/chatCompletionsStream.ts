import { z } from 'zod';

import type { ReplyStream } from './replyStream';

const CALL_DELTA_SCHEMA = z.looseObject({
  index: z.number().optional(),
  id: z.string().nullish(),
  function: z.object({ name: z.string().nullish(), arguments: z.string().nullish() }).optional(),
});
const CHOICE_SCHEMA = z.object({
  finish_reason: z.string().nullish(),
  delta: z
    .object({
      content: z.string().nullish(),
      refusal: z.string().nullish(),
      tool_calls: z.array(CALL_DELTA_SCHEMA).nullish(),
    })
    .default({}),
});
/** A chunk that only reports usage has no choice. */
const CHUNK_SCHEMA = z.object({ choices: z.array(CHOICE_SCHEMA).default([]) });

interface Call {
  id: string | undefined;
  function: { name: string; arguments: string };
}

/** Other fields of `delta`, such as a reasoning signature, are kept for the replay. */
function extendCall(call: Call | undefined, delta: z.infer<typeof CALL_DELTA_SCHEMA>) {
  const { index: _index, id, function: fragment, ...otherFields } = delta;
  return {
    ...call,
    ...otherFields,
    id: id || call?.id,
    type: 'function',
    function: {
      name: fragment?.name || (call?.function.name ?? ''),
      arguments: (call?.function.arguments ?? '') + (fragment?.arguments ?? ''),
    },
  };
}

export function createChatCompletionsStream(): ReplyStream {
  const callsByIndex = new Map<number, Call>();
  let content = '';
  let refusal: string | undefined;
  let finishReason: string | undefined;
  return {
    addEvent(event) {
      const [choice] = CHUNK_SCHEMA.parse(event).choices;
      if (!choice) return '';
      const { delta } = choice;
      finishReason = choice.finish_reason ?? finishReason;
      refusal = delta.refusal || refusal;
      content += delta.content ?? '';
      for (const callDelta of delta.tool_calls ?? []) {
        // A server that sends each call whole can omit the index.
        const index = callDelta.index ?? callsByIndex.size;
        callsByIndex.set(index, extendCall(callsByIndex.get(index), callDelta));
      }
      return delta.content ?? '';
    },
    getBody() {
      const message = {
        role: 'assistant',
        content: content || null,
        ...(refusal && { refusal }),
        ...(callsByIndex.size > 0 && { tool_calls: [...callsByIndex.values()] }),
      };
      return finishReason ? { choices: [{ finish_reason: finishReason, message }] } : undefined;
    },
  };
}
