import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../model/limits';
import { truncateText } from '../model/wording/wording';
import type { ToolCall } from '../services/modelClient';
import type { RefusedCall } from './chat';
import { findTool } from './tools/toolRegistry';

const MAX_REASON_LENGTH = 200;
/** Matches the first sentence: up to the first full stop outside quotation marks. */
const FIRST_SENTENCE_PATTERN = /^(?:"(?:[^"\\]|\\.)*"|[^"])*?\.(?=\s|$)/;

const OPTIONAL_TEXT = z.string().optional().catch(undefined);
const SUBJECT_SCHEMA = z.object({
  source: OPTIONAL_TEXT,
  target: OPTIONAL_TEXT,
  element: OPTIONAL_TEXT,
  name: OPTIONAL_TEXT,
  view: OPTIONAL_TEXT,
});

/** Describes a rejected call to the user. The reason is the first sentence of `errorText`. */
export function describeRefusedCall(call: ToolCall, errorText: string): RefusedCall {
  const { source, target, element, name, view } =
    SUBJECT_SCHEMA.safeParse(call.arguments).data ?? {};
  const subject = source && target ? `${source} → ${target}` : element || name || view;
  const label = findTool(call.name)?.label ?? call.name;
  const [cause = errorText] = FIRST_SENTENCE_PATTERN.exec(errorText) ?? [];
  return {
    title: truncateText(subject ? `${label}: ${subject}` : label, MAX_NAME_LENGTH),
    reason: truncateText(cause.charAt(0).toUpperCase() + cause.slice(1), MAX_REASON_LENGTH),
  };
}
