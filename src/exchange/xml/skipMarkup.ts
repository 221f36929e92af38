// These use `indexOf`. Hermes runs a lazy quantifier to the end of the text before it tries the
// shortest match, so one pattern per section would take quadratic time.

const WHITESPACE = /\s*/y;
/** A document has one DOCTYPE at most, so this lazy quantifier runs once. */
const DOCTYPE = /<!DOCTYPE[^"'[>]*(?:(?:"[^"]*"|'[^']*')[^"'[>]*)*(?:\[[^]*?\]\s*)?>/y;

const COMMENT_START = '<!--';
export const CDATA_START = '<![CDATA[';
export const CDATA_END = ']]>';
export const INSTRUCTION_START = '<?';

const SECTION_ENDS = {
  [COMMENT_START]: '-->',
  [CDATA_START]: CDATA_END,
  [INSTRUCTION_START]: '?>',
};

export type SectionStart = keyof typeof SECTION_ENDS;

/** The index after the section that `start` opens at `index`. Undefined when none does, or it has no end. */
export function skipSection(text: string, index: number, start: SectionStart): number | undefined {
  if (!text.startsWith(start, index)) return undefined;
  const end = SECTION_ENDS[start];
  const endIndex = text.indexOf(end, index + start.length);
  return endIndex < 0 ? undefined : endIndex + end.length;
}

function skipPattern(text: string, index: number, pattern: RegExp): number {
  pattern.lastIndex = index;
  return pattern.test(text) ? pattern.lastIndex : index;
}

/** The index after the whitespace, comments and processing instructions that begin at `startIndex`. */
export function skipIgnorableMarkup(text: string, startIndex: number): number {
  let index = startIndex;
  for (;;) {
    index = skipPattern(text, index, WHITESPACE);
    const endIndex =
      skipSection(text, index, COMMENT_START) ?? skipSection(text, index, INSTRUCTION_START);
    if (endIndex === undefined) return index;
    index = endIndex;
  }
}

/** In a well-formed document, the root begins at `endIndex`. `doctype` is empty when there is none. */
export function readProlog(text: string): { doctype: string; endIndex: number } {
  const doctypeStart = skipIgnorableMarkup(text, 0);
  const doctypeEnd = skipPattern(text, doctypeStart, DOCTYPE);
  return {
    doctype: text.slice(doctypeStart, doctypeEnd),
    endIndex: skipIgnorableMarkup(text, doctypeEnd),
  };
}
