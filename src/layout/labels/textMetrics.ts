import type { Size } from '../../geometry/bounds';

export const LINE_HEIGHT_FACTOR = 1.2;

/** Skia rounds the height of each line. */
export function getLineHeight(fontSize: number): number {
  return Math.round(fontSize * LINE_HEIGHT_FACTOR);
}

/** The advances of Inter, in hundredths of the font size, rounded up to a multiple of 4. */
const CHARACTERS_BY_ADVANCE = {
  28: 'Iijl',
  32: " !',.:;",
  36: '`t|',
  40: '()/[\\]fr',
  48: '1{}"-^',
  56: '?_ksxz',
  60: '57FJLacehnouvy',
  68: '$&*+−<=>~4BKRSTY',
  76: 'AVXCDGHNU',
  84: 'OQw',
  92: 'Mm',
  100: '%@W',
};
const DEFAULT_ADVANCE = 64;
/** CJK, Hangul and emoji. A line can break after each of them. */
const FIRST_WIDE_CHARACTER = '\u2e80';
const WIDE_ADVANCE = 104;
/** A run of characters without a break opportunity, with the spaces after it. */
const WORD_PATTERN = /(?:[\u2e80-\u{10ffff}]|[^ \u2e80-\u{10ffff}]+) */gu;

const ADVANCES = new Map(
  Object.entries(CHARACTERS_BY_ADVANCE).flatMap(([advance, characters]) =>
    [...characters].map((character) => [character, Number(advance)] as const),
  ),
);

interface Word {
  width: number;
  /** Includes the spaces after the word. */
  advance: number;
}

/** The words of each line of a text, at a font size of 1. */
export type MeasuredText = readonly (readonly Word[])[];

/** The width on one line. Layout has no font engine, so this is an estimate, slightly too high. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let advance = 0;
  for (const character of text)
    advance +=
      ADVANCES.get(character) ??
      (character < FIRST_WIDE_CHARACTER ? DEFAULT_ADVANCE : WIDE_ADVANCE);
  return (advance * fontSize) / 100;
}

const SPACE_WIDTH = estimateTextWidth(' ', 1);

function measureWord(word: string): Word {
  const advance = estimateTextWidth(word, 1);
  return { advance, width: advance - (word.length - word.trimEnd().length) * SPACE_WIDTH };
}

export function measureText(text: string): MeasuredText {
  return text.split('\n').map((line) => (line.match(WORD_PATTERN) ?? []).map(measureWord));
}

/** The size of `text` when it wraps at `maxWidth`. No word is broken, so the result can be wider. */
export function getWrappedSize(
  text: MeasuredText,
  fontSize: number,
  maxWidth: number,
): Size & { lineCount: number } {
  let width = 0;
  let lineCount = text.length;
  for (const words of text) {
    let x = 0;
    for (const word of words) {
      if (x > 0 && x + word.width * fontSize > maxWidth) {
        lineCount += 1;
        x = 0;
      }
      width = Math.max(width, x + word.width * fontSize);
      x += word.advance * fontSize;
    }
  }
  const height = lineCount * getLineHeight(fontSize);
  return { width: Math.ceil(width), height, lineCount };
}
