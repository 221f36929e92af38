import type { Size } from '../../geometry/bounds';
import {
  breakLines,
  getMaxWidth,
  measureWords,
  type MeasuredText,
} from '../../model/appearance/lineBreaking';
import { measureTextWidth } from '../../model/appearance/textWidth';

export const LINE_HEIGHT_FACTOR = 1.2;

/** Skia rounds the height of each line. */
export function getLineHeight(fontSize: number): number {
  return Math.round(fontSize * LINE_HEIGHT_FACTOR);
}

/** Covers kerning, which measureTextWidth leaves out. */
const WIDTH_MARGIN_FACTOR = 1.015;

/** The width on one line. It is an upper bound for the regular and the medium weight. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return measureTextWidth(text, 'medium') * fontSize * WIDTH_MARGIN_FACTOR;
}

export function measureText(text: string): MeasuredText {
  return measureWords(text, 'medium');
}

/** The size of `text` when it wraps at `maxWidth`. No word is broken, so the result can be wider. */
export function getWrappedSize(
  text: MeasuredText,
  fontSize: number,
  maxWidth: number,
): Size & { lineCount: number } {
  const scale = fontSize * WIDTH_MARGIN_FACTOR;
  const lines = breakLines(text, maxWidth / scale);
  const width = Math.ceil(getMaxWidth(lines) * scale);
  return { width, height: lines.length * getLineHeight(fontSize), lineCount: lines.length };
}
