import type { Size } from '../../geometry/bounds';
import { measureTextWidth } from '../../model/appearance/textWidth';

export const LINE_HEIGHT_FACTOR = 1.2;

/** Skia rounds the height of each line. */
export function getLineHeight(fontSize: number): number {
  return Math.round(fontSize * LINE_HEIGHT_FACTOR);
}

/** Covers kerning, which measureTextWidth leaves out. */
const WIDTH_MARGIN_FACTOR = 1.015;
/** A run of characters without a break opportunity, with the spaces after it. Each CJK character is one. */
const WORD_PATTERN = /(?:[\u2e80-\u{10ffff}]|[^ \u2e80-\u{10ffff}]+) */gu;

interface Word {
  width: number;
  /** Includes the spaces after the word. */
  advance: number;
}

/** The words of each line of a text, at a font size of 1. */
export type MeasuredText = readonly (readonly Word[])[];

/** The width on one line. It is an upper bound for the regular and the medium weight. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return measureTextWidth(text, 'medium') * fontSize * WIDTH_MARGIN_FACTOR;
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
