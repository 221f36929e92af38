import { XMLValidator } from 'fast-xml-parser';

import type { Refusal } from '../refusal';

/** The length of the excerpt that XMLValidator reads, starting at the first invalid token. */
const DIAGNOSED_LENGTH = 131_072;
/** XMLValidator's errors about unbalanced tags, which an excerpt of a valid document causes too. */
const UNBALANCED_EXCERPT_ERROR = /^(Unclosed|Expected closing|Invalid '\[)/;

export function getLineNumber(text: string, index: number): number {
  return text.slice(0, index).split('\n').length;
}

export function describeMismatch(
  text: string,
  openTag: { name: string; offset: number },
  name: string,
  index: number,
): Refusal {
  const startLine = getLineNumber(text, openTag.offset);
  return {
    code: 'malformed',
    cause: `Expected closing tag '${openTag.name}' (opened in line ${startLine}) instead of closing tag '${name}'.`,
    line: getLineNumber(text, text.indexOf('<', index)),
  };
}

/** The validator's message for the fault at `index`. It reads `context` in place of the earlier text. */
export function describeFault(text: string, index: number, context: string): Refusal {
  const validation = XMLValidator.validate(context + text.slice(index, index + DIAGNOSED_LENGTH));
  if (validation === true || UNBALANCED_EXCERPT_ERROR.test(validation.err.msg)) {
    const line = getLineNumber(text, text.indexOf('<', index));
    return { code: 'malformed', cause: 'A tag or comment is not well-formed.', line };
  }
  const { msg: cause, line } = validation.err;
  return { code: 'malformed', cause, line: getLineNumber(text, index) + line - 1 };
}
