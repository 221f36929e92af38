import { z } from 'zod';

import { parseArguments } from '../formats/wireFormat';
import type { ReplyStream } from './replyStream';

const BLOCK_SCHEMA = z.looseObject({
  type: z.string(),
  text: z.string().optional(),
  thinking: z.string().optional(),
});
const EVENT_SCHEMA = z.object({
  type: z.string(),
  index: z.number().default(0),
  content_block: BLOCK_SCHEMA.optional(),
  delta: z
    .object({
      text: z.string().optional(),
      thinking: z.string().optional(),
      signature: z.string().optional(),
      partial_json: z.string().optional(),
      stop_reason: z.string().nullish(),
    })
    .default({}),
});

interface OpenBlock {
  block: z.infer<typeof BLOCK_SCHEMA>;
  inputJson: string;
}

function closeBlock({ block, inputJson }: OpenBlock): unknown {
  return inputJson === '' ? block : { ...block, input: parseArguments(inputJson) };
}

export function createAnthropicStream(): ReplyStream {
  const blocksByIndex = new Map<number, OpenBlock>();
  let stopReason: string | undefined;
  let isEnded = false;
  return {
    addEvent(event) {
      const { type, index, content_block, delta } = EVENT_SCHEMA.parse(event);
      isEnded ||= type === 'message_stop';
      stopReason = delta.stop_reason ?? stopReason;
      if (content_block) blocksByIndex.set(index, { block: content_block, inputJson: '' });
      const openBlock = blocksByIndex.get(index);
      if (type !== 'content_block_delta' || !openBlock) return '';

      const { block } = openBlock;
      if (delta.text) block.text = (block.text ?? '') + delta.text;
      if (delta.thinking) block.thinking = (block.thinking ?? '') + delta.thinking;
      if (delta.signature) block.signature = delta.signature;
      openBlock.inputJson += delta.partial_json ?? '';
      return delta.text ?? '';
    },
    getBody: () =>
      isEnded
        ? { stop_reason: stopReason, content: [...blocksByIndex.values()].map(closeBlock) }
        : undefined,
  };
}
