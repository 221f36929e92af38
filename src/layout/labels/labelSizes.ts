import type { Size } from '../../geometry/bounds';
import { CONNECTION_FONT_SIZE, getFontSize } from '../../model/appearance/fontSizes';
import type { Style } from '../../model/appearance/style';
import { getWrappedSize, measureText } from './textMetrics';

/** The widths at which a label can wrap, widest first, at CONNECTION_FONT_SIZE. */
const WRAP_WIDTHS = [150, 100, 70, 40];
/** A label wraps at a narrower width only while it has at most this many lines. */
const MAX_WRAPPED_LINE_COUNT = 4;
/** A longer word or text is set smaller, and then truncated. */
const MAX_SIZE = { width: 300, height: 160 };
const BOLD_WIDTH_FACTOR = 1.05;
const SIGN_FONT_SCALE = 1.5;
/** The width of a wide character, or the height of a line, in font sizes. */
const MAX_CHARACTER_SIDE = 1.3;

export interface LabelText {
  label: string;
  style?: Style;
}

/** True for a label that is only the sign of an influence, which is drawn larger and in bold. */
export function isSignLabel(label: string): boolean {
  return /^[-+−]{1,3}$/.test(label);
}

export function getLabelFontSize({ label, style }: LabelText): number {
  const fontSize = getFontSize(style?.font, CONNECTION_FONT_SIZE);
  return isSignLabel(label) ? Math.round(fontSize * SIGN_FONT_SCALE) : fontSize;
}

/** An upper bound for both sides of the sizes in `listLabelSizes`, which measures no text. */
export function getMaxLabelSide(text: LabelText): number {
  const fontSize = getLabelFontSize(text);
  const maxSide = MAX_SIZE.width * Math.max(fontSize / CONNECTION_FONT_SIZE, 1);
  return Math.min(text.label.length * fontSize * MAX_CHARACTER_SIDE, maxSide);
}

/** The distinct sizes that a connection's label can wrap to, widest first. */
export function listLabelSizes(text: LabelText): Size[] {
  const fontSize = getLabelFontSize(text);
  const scale = Math.max(fontSize / CONNECTION_FONT_SIZE, 1);
  const isBold = isSignLabel(text.label) || text.style?.font?.styles?.includes('bold');
  const measured = measureText(text.label);
  const sizes = WRAP_WIDTHS.map((width) => getWrappedSize(measured, fontSize, width * scale));
  return sizes
    .filter(
      ({ width, lineCount }, index) =>
        index === 0 || (lineCount <= MAX_WRAPPED_LINE_COUNT && width !== sizes[index - 1]?.width),
    )
    .map(({ width, height }) => ({
      width: Math.min(Math.ceil(width * (isBold ? BOLD_WIDTH_FACTOR : 1)), MAX_SIZE.width * scale),
      height: Math.min(height, MAX_SIZE.height * scale),
    }));
}
