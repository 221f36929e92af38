import type { Font } from '../../model/appearance/style';

export const NODE_FONT_SIZE = 13;
export const CONNECTION_FONT_SIZE = 11;
/** Tools write their default font as 9 to 12 points, and lay out their boxes for 12 pixels. */
const MAX_DEFAULT_POINT_SIZE = 12;
const MIN_POINT_SIZE = 3;
const MAX_POINT_SIZE = 200;

/** In canvas units. */
export function getFontSize(font: Font | undefined, defaultSize: number): number {
  if (font?.size === undefined) return defaultSize;
  const pointSize = Math.min(Math.max(font.size, MIN_POINT_SIZE), MAX_POINT_SIZE);
  if (pointSize > MAX_DEFAULT_POINT_SIZE) return pointSize;
  return Math.min((pointSize * 4) / 3, MAX_DEFAULT_POINT_SIZE, defaultSize);
}
