import { z } from 'zod';

import type { ReplyStream } from './replyStream';

/** Each of these events holds the whole response, so earlier deltas are not accumulated. */
const FINAL_EVENT_TYPES = ['response.completed', 'response.incomplete', 'response.failed'];

const EVENT_SCHEMA = z.looseObject({ type: z.string() });

export function createResponsesStream(): ReplyStream {
  let body: unknown;
  return {
    addEvent(event) {
      const { type, delta, response, ...fields } = EVENT_SCHEMA.parse(event);
      if (FINAL_EVENT_TYPES.includes(type)) body = response;
      if (type === 'error') body = { error: fields };
      return type === 'response.output_text.delta' ? z.string().parse(delta) : '';
    },
    getBody: () => body,
  };
}
