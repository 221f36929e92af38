import { XMLValidator } from 'fast-xml-parser';

import { MAX_XML_DEPTH } from '../limits';
import { RefusalError, type Refusal } from '../refusal';

/** In characters. Parsing this many takes about 20 ms without a JIT. */
export const CHUNK_LENGTH = 32_768;
/** The parser reads the content of this tag in one piece, so no chunk ends inside it. */
export const STYLE_TAG_NAME = 'style';
/** The validator gets this many characters, from the first that is not well-formed. */
const DIAGNOSED_LENGTH = 4 * CHUNK_LENGTH;
/** The tags of those characters need not be balanced, so these errors say nothing about the document. */
const UNBALANCED_EXCERPT_ERROR = /^(Unclosed|Expected closing|Invalid '\[)/;

const NAME = '[:A-Z_a-z\\u00C0-\\uFFFD][:\\w.\\u00B7-\\uFFFD-]*';
const TEXT = '[^<&]*(?:&(?:\\w{1,20}|#\\d+|#x[\\da-fA-F]+);[^<&]*)*';
const VALUE = `\\s*=\\s*(?:"[^"]*"|'[^']*')`;
/** The lookahead rejects a repeated name (group 3). Its bound keeps the time linear. */
const ATTRIBUTE = `\\s+(${NAME})${VALUE}(?!(?:\\s+[^\\s=>]+${VALUE}){0,50}?\\s+\\3\\s*=)`;
const OTHER_MARKUP =
  '!--[^]*?-->|!\\[CDATA\\[[^]*?\\]\\]>|\\?[^]*?\\?>|!DOCTYPE[^[>]*(?:\\[[^]*?\\]\\s*)?>';
/** A text and the markup after it. Groups: 1 an end tag's name, 2 a start tag's, 4 the slash of `/>`. */
const TOKEN_PATTERN = `${TEXT}<(?:/(${NAME})\\s*>|(${NAME})(?:${ATTRIBUTE})*\\s*(/?)>|${OTHER_MARKUP})`;
const TOKEN = new RegExp(TOKEN_PATTERN, 'y');
const EPILOG_ITEM = /\s*(?:<!--[^]*?-->|<\?[^]*?\?>)/y;

export interface XmlDocument {
  text: string;
  /** With its prefix. */
  rootName: string;
}

/** A well-formed document that holds a part of a larger one. */
export interface XmlChunk {
  xml: string;
  /** How many of the start tags that `xml` begins with repeat those that the last chunk left open. */
  reopenedTagCount: number;
  /** The share of the document that ends with this chunk. */
  fraction: number;
}

interface OpenTag {
  name: string;
  tokenIndex: number;
}

function getLineNumber(text: string, index: number): number {
  return text.slice(0, index).split('\n').length;
}

function describeMismatch(text: string, openTag: OpenTag, name: string, index: number): Refusal {
  const startLine = getLineNumber(text, text.indexOf('<', openTag.tokenIndex));
  return {
    code: 'malformed',
    cause: `Expected closing tag '${openTag.name}' (opened in line ${startLine}) instead of closing tag '${name}'.`,
    line: getLineNumber(text, text.indexOf('<', index)),
  };
}

/** Lets the validator word the fault at `index`. `context` stands in for the text before it. */
function describeFault(text: string, index: number, context: string): Refusal {
  const validation = XMLValidator.validate(context + text.slice(index, index + DIAGNOSED_LENGTH));
  if (validation === true || UNBALANCED_EXCERPT_ERROR.test(validation.err.msg)) {
    const line = getLineNumber(text, text.indexOf('<', index));
    return { code: 'malformed', cause: 'A tag or comment is not well-formed.', line };
  }
  const { msg: cause, line } = validation.err;
  return { code: 'malformed', cause, line: getLineNumber(text, index) + line - 1 };
}

function formatStartTags(tags: readonly OpenTag[]): string {
  return tags.map(({ name }) => `<${name}>`).join('');
}

function formatEndTags(tags: readonly OpenTag[]): string {
  return tags.reduce((endTags, { name }) => `</${name}>${endTags}`, '');
}

/** Only comments and processing instructions may follow the root, which ends at `index`. */
function checkEpilog(text: string, index: number): void {
  let endIndex = (EPILOG_ITEM.lastIndex = index);
  while (EPILOG_ITEM.test(text)) endIndex = EPILOG_ITEM.lastIndex;
  if (text.slice(endIndex).trim()) throw new RefusalError(describeFault(text, endIndex, '<a></a>'));
}

/**
 * Checks that `text` is well-formed and at most MAX_XML_DEPTH deep, and cuts it between tags.
 * fast-xml-parser cannot pause, and its validator takes as long as its parser.
 */
export function* splitXml({ text, rootName }: XmlDocument): Generator<XmlChunk, void> {
  const openTags: OpenTag[] = [];
  let reopenedTags: OpenTag[] = [];
  let startIndex = 0;
  let index = 0;
  let isRootClosed = false;

  function refuse(refusal: Refusal): never {
    if (text.includes(`</${rootName}>`, index)) throw new RefusalError(refusal);
    throw new RefusalError({ code: 'truncated', line: getLineNumber(text, text.trimEnd().length) });
  }

  while (!isRootClosed) {
    TOKEN.lastIndex = index;
    const token = TOKEN.exec(text) ?? refuse(describeFault(text, index, formatStartTags(openTags)));
    const endName = token[1];
    const startName = token[2];
    if (endName) {
      const openTag = openTags[openTags.length - 1] ?? refuse(describeFault(text, index, ''));
      if (openTag.name !== endName) refuse(describeMismatch(text, openTag, endName, index));
      openTags.pop();
    } else if (startName && !token[4]) {
      if (openTags.length === MAX_XML_DEPTH) throw new RefusalError({ code: 'tooDeep' });
      openTags.push({ name: startName, tokenIndex: index });
    }
    index = TOKEN.lastIndex;
    isRootClosed = openTags.length === 0 && (endName ?? startName) !== undefined;

    if (isRootClosed) checkEpilog(text, index);
    else if (index - startIndex < CHUNK_LENGTH || openTags.length === 0) continue;
    else if (openTags.some(({ name }) => name === STYLE_TAG_NAME)) continue;
    yield {
      xml: formatStartTags(reopenedTags) + text.slice(startIndex, index) + formatEndTags(openTags),
      reopenedTagCount: reopenedTags.length,
      fraction: index / text.length,
    };
    reopenedTags = [...openTags];
    startIndex = index;
  }
}
