import { getLabelFontSize, isSignLabel } from '../../../layout/labels/labelSizes';
import type { Font } from '../../../model/appearance/style';
import type { ThemeColors } from '../../../theme/colors';
import { getFontSize, CONNECTION_FONT_SIZE } from '../../../model/appearance/fontSizes';
import type { ConnectionShape } from '../../scene/shapes';
import { BLACK, ensureContrast, getContrast, isDarkColor, isGrayColor, WHITE } from '../colorMath';
import type { TextStyle } from '../painter';

const MIN_TEXT_CONTRAST = 4.5;

export type LabelStyle = Omit<TextStyle, 'align' | 'verticalAlign'>;

/** A stated hue can carry meaning, so it is adjusted until it is readable. A grey is replaced. */
export function getTextColor(
  font: Font | undefined,
  defaultHex: string,
  background: string,
): string {
  const statedHex = font?.color?.hex;
  if (statedHex && !isGrayColor(statedHex))
    return ensureContrast(statedHex, background, MIN_TEXT_CONTRAST);
  if (statedHex && getContrast(statedHex, background) >= MIN_TEXT_CONTRAST) return statedHex;
  if (getContrast(defaultHex, background) >= MIN_TEXT_CONTRAST) return defaultHex;
  return isDarkColor(background) ? WHITE : BLACK;
}

export function getLabelStyle(
  font: Font | undefined,
  defaults: LabelStyle,
  background: string,
): LabelStyle {
  return {
    color: getTextColor(font, defaults.color, background),
    fontSize: getFontSize(font, defaults.fontSize),
    weight: font?.styles?.includes('bold') ? 'bold' : defaults.weight,
    isItalic: font?.styles?.includes('italic'),
    isUnderlined: font?.styles?.includes('underline'),
  };
}

export function getConnectionLabelStyle(shape: ConnectionShape, colors: ThemeColors): LabelStyle {
  const defaults: LabelStyle = isSignLabel(shape.label)
    ? { color: colors.primaryText, fontSize: CONNECTION_FONT_SIZE, weight: 'bold' }
    : { color: colors.mutedText, fontSize: CONNECTION_FONT_SIZE, weight: 'regular' };
  const style = getLabelStyle(shape.style?.font, defaults, colors.canvasBackground);
  return { ...style, fontSize: getLabelFontSize(shape) };
}
