import { measureTextWidth, type FontWeight } from './textWidth';

const ELLIPSIS = '…';
/** A line can break after spaces, after a dash or slash before a letter, and around CJK and emoji. */
const BREAK_PATTERN =
  /( +|[-–—/|?!](?=[^\s\d/|?!)-])|[\u2e80-\ud7ff\uf900-\ufaff\u{1f000}-\u{3ffff}](?![ 、。，）」\u200d\ufe0f]))/u;

/** Widths are at a font size of 1. */
export interface TextLine {
  text: string;
  /** Without trailing spaces. */
  width: number;
}

/** A run of characters without a break opportunity, and the spaces after it. */
export interface TextWord extends TextLine {
  /** Includes the trailing spaces. */
  advance: number;
}

/** The words of each paragraph. */
export type MeasuredText = readonly (readonly TextWord[])[];

function measureWord(text: string, weight: FontWeight): TextWord {
  const trimmed = text.trimEnd();
  const width = measureTextWidth(trimmed, weight);
  return { text, width, advance: width + measureTextWidth(text.slice(trimmed.length), weight) };
}

function splitWords(paragraph: string): string[] {
  // The pattern's group puts each separator at an odd index, after the text that it ends.
  const parts = paragraph.replaceAll('\t', ' ').split(BREAK_PATTERN);
  const words: string[] = [];
  for (let index = 0; index < parts.length; index += 2)
    words.push(`${parts[index]}${parts[index + 1] ?? ''}`);
  return words.filter((word) => word !== '');
}

export function measureWords(text: string, weight: FontWeight): MeasuredText {
  // The space ends the last word of a paragraph, as it does that of a wrapped line.
  return text
    .replace(/\r\n?|\n/g, ' \n')
    .split('\n')
    .map((paragraph) => splitWords(paragraph).map((word) => measureWord(word, weight)));
}

export function getMaxWidth(runs: readonly TextLine[]): number {
  return runs.reduce((maxWidth, { width }) => Math.max(maxWidth, width), 0);
}

/** Lets the words that are wider than `maxWidth` break after any character. */
export function splitLongWords(
  text: MeasuredText,
  maxWidth: number,
  weight: FontWeight,
): MeasuredText {
  const splitWord = (word: TextWord) =>
    word.width <= maxWidth ? word : [...word.text].map((part) => measureWord(part, weight));
  return text.map((words) => words.flatMap(splitWord));
}

/** Fills each line in turn. A word is never broken, so a line can be wider than `maxWidth`. */
export function breakLines(text: MeasuredText, maxWidth: number): TextLine[] {
  const lines: TextLine[] = [];
  for (const words of text) {
    let line = { text: '', width: 0 };
    let x = 0;
    for (const word of words) {
      if (x > 0 && word.width > 0 && x + word.width > maxWidth) {
        lines.push(line);
        line = { text: '', width: 0 };
        x = 0;
      }
      line.text += word.text;
      if (word.width > 0) line.width = x + word.width;
      x += word.advance;
    }
    lines.push(line);
  }
  return lines;
}

/** Ends the line with an ellipsis, in place of the characters that then do not fit. */
export function appendEllipsis(line: TextLine, maxWidth: number, weight: FontWeight): TextLine {
  const characters = [...line.text.trimEnd()];
  let width = line.width + measureTextWidth(ELLIPSIS, weight);
  while (width > maxWidth && characters.length > 0)
    width -= measureTextWidth(characters.pop() ?? '', weight);
  return { text: `${characters.join('')}${ELLIPSIS}`, width };
}
