import { XMLValidator } from 'fast-xml-parser';

import { MAX_XML_DEPTH } from '../limits';
import { RefusalError, type Refusal } from '../refusal';
import {
  INSTRUCTION_START,
  readProlog,
  skipIgnorableMarkup,
  skipSection,
  type SectionStart,
} from './skipMarkup';

/** In characters. Parsing this many takes about 20 ms without a JIT. */
export const CHUNK_LENGTH = 32_768;
/** The parser reads the content of this tag in one piece, so no chunk ends inside it. */
export const STYLE_TAG_NAME = 'style';
/** The length of the excerpt that XMLValidator reads, starting at the first invalid token. */
const DIAGNOSED_LENGTH = 4 * CHUNK_LENGTH;
/** XMLValidator's errors about unbalanced tags, which an excerpt of a valid document causes too. */
const UNBALANCED_EXCERPT_ERROR = /^(Unclosed|Expected closing|Invalid '\[)/;

const NAME = '[:A-Z_a-z\\u00C0-\\uFFFD][:\\w.\\u00B7-\\uFFFD-]*';
const VALUE = `\\s*=\\s*(?:"[^"]*"|'[^']*')`;
/** The lookahead rejects a name (group 3) that one of the next 50 attributes repeats. */
const ATTRIBUTE = `\\s+(${NAME})${VALUE}(?!(?:\\s+[^\\s=>]+${VALUE}){0,50}?\\s+\\3\\s*=)`;
const TAG = `</(${NAME})\\s*>|<(${NAME})(?:${ATTRIBUTE})*\\s*(/?)>`;
/** A token of its own, because a loop over the references of a text could overflow the regex stack. */
const REFERENCE = '&(?:\\w{1,20}|#\\d+|#x[\\da-fA-F]+);';
const SECTION_START = '<!--|<!\\[CDATA\\[|<\\?';
/**
 * A text and the markup after it. Group 1 is an end tag's name, 2 a start tag's name, 4 the slash of
 * `/>`, and 5 a SectionStart.
 */
const TOKEN = new RegExp(`[^<&]*(?:${TAG}|${REFERENCE}|(${SECTION_START}))`, 'y');

export interface XmlDocument {
  text: string;
  /** Includes the namespace prefix. */
  rootName: string;
}

/** A well-formed document that holds a part of a larger one. */
export interface XmlChunk {
  xml: string;
  /** The number of start tags that `xml` begins with to reopen those of the previous chunk. */
  reopenedTagCount: number;
  /** The fraction of the document up to the end of this chunk. */
  fraction: number;
}

interface OpenTag {
  name: string;
  tokenIndex: number;
}

export function getLineNumber(text: string, index: number): number {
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

/** The validator's message for the fault at `index`. It reads `context` in place of the earlier text. */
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
  const endIndex = skipIgnorableMarkup(text, index);
  if (endIndex < text.length) throw new RefusalError(describeFault(text, endIndex, '<a></a>'));
}

/**
 * Checks that `text` is well-formed and at most MAX_XML_DEPTH deep, and cuts its root between tokens.
 * fast-xml-parser cannot pause, and its validator takes as long as its parser. The chunks lack the
 * processing instructions, because the parser reads past the end of one that has an unpaired quote.
 */
export function* splitXml({ text, rootName }: XmlDocument): Generator<XmlChunk, void> {
  const openTags: OpenTag[] = [];
  let reopenedTags: OpenTag[] = [];
  let index = readProlog(text).endIndex;
  /** The next chunk is `content`, followed by `text` from `startIndex`. */
  let content = '';
  let startIndex = index;

  function throwRefusal(refusal: Refusal): never {
    if (text.includes(`</${rootName}>`, index)) throw new RefusalError(refusal);
    throw new RefusalError({ code: 'truncated', line: getLineNumber(text, text.trimEnd().length) });
  }

  function throwSyntaxRefusal(): never {
    throwRefusal(describeFault(text, index, formatStartTags(openTags)));
  }

  do {
    TOKEN.lastIndex = index;
    const token = TOKEN.exec(text) ?? throwSyntaxRefusal();
    let endIndex = TOKEN.lastIndex;
    const endName = token[1];
    const startName = token[2];
    const sectionStart = token[5] as SectionStart | undefined;
    if (openTags.length === 0 && (!startName || text[index] !== '<')) throwSyntaxRefusal();

    if (endName) {
      const openTag = openTags.pop();
      if (openTag && openTag.name !== endName)
        throwRefusal(describeMismatch(text, openTag, endName, index));
    } else if (startName && !token[4]) {
      if (openTags.length === MAX_XML_DEPTH) throw new RefusalError({ code: 'tooDeep' });
      openTags.push({ name: startName, tokenIndex: index });
    } else if (sectionStart) {
      const sectionIndex = endIndex - sectionStart.length;
      endIndex = skipSection(text, sectionIndex, sectionStart) ?? throwSyntaxRefusal();
      if (sectionStart === INSTRUCTION_START) {
        content += text.slice(startIndex, sectionIndex);
        startIndex = endIndex;
      }
    }
    index = endIndex;

    if (openTags.length === 0) checkEpilog(text, index);
    else if (content.length + index - startIndex < CHUNK_LENGTH) continue;
    else if (openTags.some(({ name }) => name === STYLE_TAG_NAME)) continue;
    content += text.slice(startIndex, index);
    yield {
      xml: formatStartTags(reopenedTags) + content + formatEndTags(openTags),
      reopenedTagCount: reopenedTags.length,
      fraction: index / text.length,
    };
    reopenedTags = [...openTags];
    content = '';
    startIndex = index;
  } while (openTags.length > 0);
}
