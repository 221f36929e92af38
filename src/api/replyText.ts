import type { TextListener } from '../services/modelClient';
import { FailureError } from './failureError';

/** About three times the characters of MAX_OUTPUT_TOKENS. The chat stores and lays out all of a reply's text. */
const MAX_REPLY_TEXT_LENGTH = 200_000;
const REASONING_START = '<think>';
const REASONING_END = '</think>';

/**
 * A reply's text without the reasoning that some models write before it. A chat template can open
 * the reasoning in the prompt, so the start tag can be missing. `text` may be incomplete.
 */
export function getVisibleText(text: string): string {
  if (text.length > MAX_REPLY_TEXT_LENGTH) throw new FailureError({ code: 'replyTooLarge' });
  const endIndex = text.indexOf(REASONING_END);
  if (endIndex >= 0) return text.slice(endIndex + REASONING_END.length).trim();
  const trimmedText = text.trim();
  return trimmedText.startsWith(REASONING_START) ? '' : trimmedText;
}

/** Returns the function that takes each fragment of one reply, and reports its visible text so far. */
export function createTextCollector(onText: TextListener | undefined): (fragment: string) => void {
  let text = '';
  return (fragment) => {
    if (fragment === '') return;
    text += fragment;
    const visibleText = getVisibleText(text);
    onText?.(visibleText);
  };
}
