import { MAX_XML_DEPTH } from '../limits';
import { RefusalError, type Refusal } from '../refusal';
import { describeFault, describeMismatch, getLineNumber } from './describeXmlFault';
import { createStyleRegistry } from './repeatedStyles';
import {
  INSTRUCTION_START,
  readProlog,
  skipIgnorableMarkup,
  skipSection,
  type SectionStart,
} from './skipMarkup';
import { STYLE_TAG_NAME } from './xmlNode';

/** In characters of the document. Parsing this many takes about 20 ms without a JIT. */
export const CHUNK_LENGTH = 32_768;

/** The frequent tags that hold no text in either format. */
const CONTAINER_NAMES = new Set(
  `elements element relationships relationship properties property organization organizations item
  views diagrams view node connection folder child sourceConnection`.split(/\s+/),
);

/** Excludes what `\s` matches. Otherwise a run of such spaces would backtrack for minutes. */
const NON_ASCII_LETTERS =
  '\\u00C0-\\u167F\\u1681-\\u1FFF\\u200C\\u200D\\u203F\\u2040\\u2070-\\u2FFF\\u3001-\\uFEFE\\uFF00-\\uFFFD';
const NAME = `[:A-Z_a-z${NON_ASCII_LETTERS}][:\\w.\\u00B7${NON_ASCII_LETTERS}-]*`;
const ATTRIBUTE = `\\s+${NAME}\\s*=\\s*(?:"[^"]*"|'[^']*')`;
const TAG = `</(${NAME})\\s*>|<(${NAME})(?:${ATTRIBUTE})*\\s*(/?)>`;
/** A token of its own, because a loop over the references of a text could overflow the regex stack. */
const REFERENCE = '&(?:\\w{1,20}|#\\d+|#x[\\da-fA-F]+);';
const SECTION_START = '<!--|<!\\[CDATA\\[|<\\?';
const INDENTATION = '[\\r\\n][\\t\\n\\r ]*(?=<)';
/**
 * A text and the markup after it. Group 1 is the text if it is INDENTATION, 2 an end tag's name, 3 a
 * start tag's name, 4 the slash of `/>`, and 5 a SectionStart.
 */
const TOKEN = new RegExp(
  `(?:(${INDENTATION})|[^<&]*)(?:${TAG}|${REFERENCE}|(${SECTION_START}))`,
  'y',
);

export interface XmlDocument {
  text: string;
  /** Includes the namespace prefix. */
  rootName: string;
}

/** A style that is omitted from a chunk, because an earlier one has the same source text. */
export interface RepeatedStyle {
  originalTagIndex: number;
  parentTagIndex: number;
  childIndex: number;
}

/** A well-formed document that holds a part of a larger one. */
export interface XmlChunk {
  xml: string;
  /** The number of start tags that `xml` begins with to reopen those of the previous chunk. */
  reopenedTagCount: number;
  repeatedStyles: RepeatedStyle[];
  /**
   * The offset in the document of each start tag of this and the earlier chunks, without reopened
   * and omitted tags. A tag index is an index of this array.
   */
  tagOffsets: readonly number[];
  /** The fraction of the document up to the end of this chunk. */
  fraction: number;
}

interface OpenTag {
  name: string;
  offset: number;
  tagIndex: number;
  childCount: number;
  /** True for a tag of CONTAINER_NAMES whose parent is the root or a container. */
  isContainer: boolean;
}

function formatStartTags(tags: readonly OpenTag[]): string {
  return tags.map(({ name }) => `<${name}>`).join('');
}

function formatEndTags(tags: readonly OpenTag[]): string {
  return tags.reduce((endTags, { name }) => `</${name}>${endTags}`, '');
}

/** Only comments and processing instructions may follow the root, which ends at `offset`. */
function checkEpilog(text: string, offset: number): void {
  const endOffset = skipIgnorableMarkup(text, offset);
  if (endOffset < text.length) throw new RefusalError(describeFault(text, endOffset, '<a></a>'));
}

/**
 * Checks that the tags of `text` are well-formed and at most MAX_XML_DEPTH deep, and cuts its root
 * between tokens: fast-xml-parser cannot pause, and its validator takes as long as its parser.
 *
 * The chunks omit a container's indentation and repeated styles, which are half of a typical file.
 * They omit processing instructions too, because the parser reads past one with an unpaired quote.
 */
export function* splitXml({ text, rootName }: XmlDocument): Generator<XmlChunk, void> {
  const openTags: OpenTag[] = [];
  const tagOffsets: number[] = [];
  const styles = createStyleRegistry(text);
  /** The end of the last token. */
  let offset = readProlog(text).endIndex;
  /** The next chunk is `parts`, followed by `text` from `partOffset`. */
  let parts: string[] = [];
  let partOffset = offset;
  let repeatedStyles: RepeatedStyle[] = [];

  function throwRefusal(refusal: Refusal): never {
    if (text.includes(`</${rootName}>`, offset)) throw new RefusalError(refusal);
    throw new RefusalError({ code: 'truncated', line: getLineNumber(text, text.trimEnd().length) });
  }

  function throwSyntaxRefusal(): never {
    throwRefusal(describeFault(text, offset, formatStartTags(openTags)));
  }

  function omitRange(startOffset: number, endOffset: number): void {
    if (startOffset > partOffset) parts.push(text.slice(partOffset, startOffset));
    partOffset = endOffset;
  }

  /** Returns the offset after the style, or undefined if it must be parsed. */
  function omitRepeatedStyle(tagOffset: number, parent: OpenTag): number | undefined {
    const original = styles.findOriginal(tagOffset);
    // At a greater depth, the style's content must be checked against MAX_XML_DEPTH again.
    if (!original || openTags.length > original.depth) return undefined;
    repeatedStyles.push({
      originalTagIndex: original.tagIndex,
      parentTagIndex: parent.tagIndex,
      childIndex: parent.childCount,
    });
    omitRange(tagOffset, tagOffset + original.sourceLength);
    return partOffset;
  }

  function openTag(name: string, tagOffset: number, parent: OpenTag | undefined): void {
    if (openTags.length === MAX_XML_DEPTH) throw new RefusalError({ code: 'tooDeep' });
    const isContainer =
      (openTags.length === 1 || !!parent?.isContainer) && CONTAINER_NAMES.has(name);
    const tagIndex = tagOffsets.length;
    openTags.push({ name, offset: tagOffset, tagIndex, childCount: 0, isContainer });
  }

  function closeTag(tag: OpenTag, name: string, endOffset: number): void {
    if (tag.name !== name) throwRefusal(describeMismatch(text, tag, name, offset));
    openTags.pop();
    if (name === STYLE_TAG_NAME && openTags.at(-1)?.isContainer)
      styles.addStyle(tag.offset, {
        tagIndex: tag.tagIndex,
        sourceLength: endOffset - tag.offset,
        depth: openTags.length,
      });
  }

  /** Reads the token at `offset`, and returns the offset after it. */
  function readToken(): number {
    TOKEN.lastIndex = offset;
    const token = TOKEN.exec(text) ?? throwSyntaxRefusal();
    const endOffset = TOKEN.lastIndex;
    const indentation = token[1];
    const endName = token[2];
    const startName = token[3];
    const sectionStart = token[5] as SectionStart | undefined;
    const parent = openTags[openTags.length - 1];
    if (!parent && (!startName || text[offset] !== '<')) throwSyntaxRefusal();

    if (indentation && parent?.isContainer && (startName || (endName && parent.childCount > 0)))
      omitRange(offset, offset + indentation.length);
    if (startName) {
      const tagOffset = indentation ? offset + indentation.length : text.indexOf('<', offset);
      const isStyle = startName === STYLE_TAG_NAME && parent?.isContainer;
      const styleEndOffset = isStyle ? omitRepeatedStyle(tagOffset, parent) : undefined;
      if (parent) parent.childCount += 1;
      if (styleEndOffset !== undefined) return styleEndOffset;
      if (!token[4]) openTag(startName, tagOffset, parent);
      tagOffsets.push(tagOffset);
    } else if (endName && parent) {
      closeTag(parent, endName, endOffset);
    } else if (sectionStart) {
      const startOffset = endOffset - sectionStart.length;
      const sectionEndOffset = skipSection(text, startOffset, sectionStart) ?? throwSyntaxRefusal();
      if (sectionStart === INSTRUCTION_START) omitRange(startOffset, sectionEndOffset);
      return sectionEndOffset;
    }
    return endOffset;
  }

  do {
    const reopenedTagCount = openTags.length;
    const chunkEndOffset = offset + CHUNK_LENGTH;
    parts = [formatStartTags(openTags)];
    partOffset = offset;
    repeatedStyles = [];
    do offset = readToken();
    while (openTags.length > 0 && offset < chunkEndOffset);

    if (openTags.length === 0) checkEpilog(text, offset);
    parts.push(text.slice(partOffset, offset), formatEndTags(openTags));
    const fraction = offset / text.length;
    yield { xml: parts.join(''), reopenedTagCount, repeatedStyles, tagOffsets, fraction };
  } while (openTags.length > 0);
}
