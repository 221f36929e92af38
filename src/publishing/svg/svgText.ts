import { alignText, type TextBoxes, type TextStyle } from '../../canvas/drawing/painter';
import { findTruncationBox } from '../../canvas/drawing/textFitter';
import type { Bounds } from '../../geometry/bounds';
import { getLineHeight } from '../../layout/labels/textMetrics';
import { listFittingFontSizes } from '../../model/appearance/fontSizes';
import { hasKnownWidth } from '../../model/appearance/textWidth';
import { escapeMarkup, formatNumber } from '../markup';
import {
  appendEllipsis,
  breakLines,
  getMaxWidth,
  measureWords,
  splitLongWords,
  type TextLine,
} from '../../model/appearance/lineBreaking';
import { formatPaint } from './svgAttributes';

/** Inter's baseline, in font sizes below the middle of a line. */
const BASELINE_OFFSET = 0.36;
const WEIGHT_ATTRIBUTES = { regular: '', medium: ' font-weight="500"', bold: ' font-weight="700"' };
const ANCHORS = {
  left: { name: 'start', fraction: 0 },
  center: { name: 'middle', fraction: 0.5 },
  right: { name: 'end', fraction: 1 },
};

export interface FittedLines {
  lines: readonly TextLine[];
  fontSize: number;
  bounds: Bounds;
  isTruncated: boolean;
}

/** Chooses the size, the box and the line breaks as the canvas's text fitter does. */
export function fitLines(text: string, style: TextStyle, boxes: TextBoxes): FittedLines {
  const words = measureWords(text, style.weight);
  const wordWidth = getMaxWidth(words.flat());
  const fontSizes = listFittingFontSizes(style.fontSize);

  function alignLines(lines: TextLine[], fontSize: number, box: Bounds, isTruncated = false) {
    const width = getMaxWidth(lines) * fontSize;
    const height = lines.length * getLineHeight(fontSize);
    return { lines, fontSize, isTruncated, bounds: alignText({ width, height }, box, style) };
  }

  for (const fontSize of fontSizes) {
    for (const box of boxes) {
      if (wordWidth * fontSize > box.width) continue;
      const lines = breakLines(words, box.width / fontSize);
      if (lines.length * getLineHeight(fontSize) <= box.height)
        return alignLines(lines, fontSize, box);
    }
  }

  const fontSize = Math.min(...fontSizes);
  const box = findTruncationBox(boxes, wordWidth * fontSize);
  const maxWidth = box.width / fontSize;
  const lines = breakLines(splitLongWords(words, maxWidth, style.weight), maxWidth);
  const maxLineCount = Math.max(1, Math.floor(box.height / getLineHeight(fontSize)));
  if (lines.length <= maxLineCount) return alignLines(lines, fontSize, box);
  const keptLines = lines
    .slice(0, maxLineCount)
    .map((line, index) =>
      index === maxLineCount - 1 ? appendEllipsis(line, maxWidth, style.weight) : line,
    );
  return alignLines(keptLines, fontSize, box, true);
}

function formatLine({ text, width }: TextLine, position: string, fontSize: number): string {
  const content = text.trimEnd();
  // A reader without Inter gets another font, which is scaled to the width that was fitted.
  const length =
    content !== '' && hasKnownWidth(content)
      ? ` textLength="${formatNumber(width * fontSize)}" lengthAdjust="spacingAndGlyphs"`
      : '';
  // A renderer collapses ordinary spaces, and with them the indentation of a note.
  const spaced = content.replace(/^ +| {2,}/g, (spaces) => '\u00a0'.repeat(spaces.length));
  // The space keeps the words of two lines apart for search. It has its own position, so it moves no line.
  const separator = content === text ? '' : `<tspan ${position}> </tspan>`;
  return `<tspan ${position}${length}>${escapeMarkup(spaced)}</tspan>${separator}`;
}

/** One `text` element. A text that was cut off has its whole content as a tooltip. */
export function formatText(text: string, style: TextStyle, fitted: FittedLines): string {
  const { lines, fontSize, bounds, isTruncated } = fitted;
  const anchor = ANCHORS[style.align];
  const x = formatNumber(bounds.x + bounds.width * anchor.fraction);
  const lineHeight = getLineHeight(fontSize);
  const firstBaseline = bounds.y + lineHeight / 2 + fontSize * BASELINE_OFFSET;
  const spans = lines.map((line, index) => {
    const y = formatNumber(firstBaseline + index * lineHeight);
    return formatLine(line, `x="${x}" y="${y}"`, fontSize);
  });
  const attributes =
    `font-size="${formatNumber(fontSize)}" text-anchor="${anchor.name}"` +
    formatPaint('fill', style.color) +
    WEIGHT_ATTRIBUTES[style.weight] +
    (style.isItalic ? ' font-style="italic"' : '') +
    (style.isUnderlined ? ' text-decoration="underline"' : '');
  const element = `<text ${attributes}>${spans.join('')}</text>`;
  return isTruncated ? `<g><title>${escapeMarkup(text)}</title>${element}</g>` : element;
}
