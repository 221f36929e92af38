import type { Font } from './style';

export const NODE_FONT_SIZE = 13;
export const CONNECTION_FONT_SIZE = 11;
/** The width of an average character, in font sizes. */
export const CHARACTER_WIDTH = 0.53;
/** Windows draws a point as 4/3 pixels, and macOS as one. Only the family tells them apart. */
const WINDOWS_FAMILY = /^(Segoe|Calibri|Tahoma|Microsoft|Malgun|Meiryo|Yu Gothic|Consolas|Aptos)/;
const WINDOWS_DEFAULT_POINT_SIZE = 9;
/** Tools write their default font as 9 to 12 points, and lay out their boxes for 12 pixels. */
const MAX_DEFAULT_POINT_SIZE = 12;
const MIN_FONT_SIZE = 8;
const SHRINK_FACTOR = 0.92;
const MIN_POINT_SIZE = 3;
const MAX_POINT_SIZE = 200;

/** In canvas units. */
export function getFontSize(font: Font | undefined, defaultSize: number): number {
  if (font?.size === undefined) return defaultSize;
  const pointSize = Math.min(Math.max(font.size, MIN_POINT_SIZE), MAX_POINT_SIZE);
  if (pointSize > WINDOWS_DEFAULT_POINT_SIZE && font.name && WINDOWS_FAMILY.test(font.name))
    return (pointSize * 4) / 3;
  if (pointSize > MAX_DEFAULT_POINT_SIZE) return pointSize;
  return Math.min((pointSize * 4) / 3, MAX_DEFAULT_POINT_SIZE, defaultSize);
}

/** The sizes that are tried for a text until it fits, from `preferredSize` down. */
export function listFittingFontSizes(preferredSize: number): number[] {
  const sizes: number[] = [];
  for (let size = preferredSize; size > MIN_FONT_SIZE; size *= SHRINK_FACTOR) sizes.push(size);
  return [...sizes, Math.min(preferredSize, MIN_FONT_SIZE)];
}
