import { z } from 'zod';

import type { ReplyStream } from './replyStream';

const PART_SCHEMA = z.looseObject({ text: z.string().optional(), thought: z.boolean().optional() });
const CANDIDATE_SCHEMA = z.object({
  finishReason: z.string().optional(),
  content: z.object({ parts: z.array(PART_SCHEMA).optional() }).optional(),
});
const CHUNK_SCHEMA = z.object({
  promptFeedback: z.object({ blockReason: z.string().optional() }).optional(),
  candidates: z.array(CANDIDATE_SCHEMA).default([]),
});

/** The parts stay separate, because a signature is valid only on the part that it came with. */
export function createGeminiStream(): ReplyStream {
  const parts: z.infer<typeof PART_SCHEMA>[] = [];
  let body: unknown;
  return {
    addEvent(event) {
      const { promptFeedback, candidates } = CHUNK_SCHEMA.parse(event);
      const { finishReason, content } = candidates[0] ?? {};
      const addedParts = content?.parts ?? [];
      // The API rejects a replayed part that holds nothing but an empty text.
      parts.push(...addedParts.filter((part) => part.text !== '' || 'thoughtSignature' in part));
      if (promptFeedback?.blockReason) body = { promptFeedback };
      if (finishReason) body = { candidates: [{ finishReason, content: { parts } }] };
      return addedParts.map(({ text = '', thought }) => (thought ? '' : text)).join('');
    },
    getBody: () => body,
  };
}
