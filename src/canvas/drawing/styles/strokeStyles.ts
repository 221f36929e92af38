import type { Color } from '../../../model/appearance/style';
import type { ThemeColors } from '../../../theme/colors';
import type { ConnectionShape } from '../../scene/shapes';
import { applyOpacity, ensureContrast, isDarkColor } from '../colorMath';
import type { Stroke } from '../painter';

export const CONNECTION_STROKE_WIDTH = 1.5;
const MAX_STROKE_WIDTH = 8;
const MIN_DARK_LINE_CONTRAST = 6;

/** A `lineWidth` of 1 is every tool's default, and so is drawn as `defaultWidth`. */
export function getStrokeWidth(lineWidth: number | undefined, defaultWidth: number): number {
  return Math.min(defaultWidth + Math.max((lineWidth ?? 1) - 1, 0), MAX_STROKE_WIDTH);
}

/** A stated colour assumes a white background, so the dark theme raises its contrast. */
export function getLineColor(
  { hex, opacity = 100 }: Partial<Color> = {},
  defaultHex: string,
  { canvasBackground }: ThemeColors,
): string {
  const visibleHex =
    hex && isDarkColor(canvasBackground)
      ? ensureContrast(hex, canvasBackground, MIN_DARK_LINE_CONTRAST)
      : hex;
  return applyOpacity(visibleHex ?? defaultHex, opacity / 100);
}

export function getConnectionStroke({ style }: ConnectionShape, colors: ThemeColors): Stroke {
  if (!style) return { color: colors.connectorStroke, width: CONNECTION_STROKE_WIDTH };
  return {
    color: getLineColor(style?.lineColor, colors.connectorStroke, colors),
    width: getStrokeWidth(style?.lineWidth, CONNECTION_STROKE_WIDTH),
  };
}
