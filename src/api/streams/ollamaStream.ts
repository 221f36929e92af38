import { z } from 'zod';

import type { ReplyStream } from './replyStream';

const CHUNK_SCHEMA = z.object({
  done: z.boolean(),
  done_reason: z.string().optional(),
  message: z.object({
    content: z.string(),
    thinking: z.string().default(''),
    tool_calls: z.array(z.unknown()).default([]),
  }),
});

/** Collects Ollama's stream, which sends each tool call in a single event. */
export function createOllamaStream(): ReplyStream {
  const message = { role: 'assistant', content: '', thinking: '', tool_calls: [] as unknown[] };
  let body: unknown;
  return {
    addEvent(event) {
      const { done, done_reason, message: delta } = CHUNK_SCHEMA.parse(event);
      message.content += delta.content;
      message.thinking += delta.thinking;
      message.tool_calls.push(...delta.tool_calls);
      if (done) body = { done_reason, message };
      return delta.content;
    },
    getBody: () => body,
  };
}
