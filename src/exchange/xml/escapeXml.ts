import { replaceControls } from './controlCharacters';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

/** XML 1.0 cannot represent these, not even as references: most controls, lone surrogates, U+FFFE-F. */
const ILLEGAL_CHARACTERS = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
/** Most values have none of these, and need only this one test. */
const SPECIAL_OR_ILLEGAL = /[^ !#-%'-;=?-\uD7FF]/;

export const NAMED_REFERENCES = { '&': '&amp;', '<': '&lt;', '"': '&quot;' };

/** Returns a function that replaces each key of `references`, and removes what XML cannot hold. */
export function createEscaper(references: Record<string, string>): (value: string) => string {
  const specials = new RegExp(Object.keys(references).join('|').replaceAll(']', '\\]'), 'g');
  return (value) =>
    SPECIAL_OR_ILLEGAL.test(value)
      ? replaceControls(value)
          .replace(ILLEGAL_CHARACTERS, '')
          .replace(specials, (special) => references[special] ?? special)
      : value;
}
