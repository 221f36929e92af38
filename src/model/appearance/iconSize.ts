import type { Size } from '../../geometry/bounds';

const MAX_ICON_SIZE = 40;
/** The name of an icon is drawn below it, in at most this size. */
export const ICON_NAME_SIZE = { width: 150, height: 44 };
export const ICON_NAME_FONT_SIZE = 11;

/** True for an element's node that is too small to hold its name. */
export function isIconSize({ width, height }: Size): boolean {
  return width <= MAX_ICON_SIZE && height <= MAX_ICON_SIZE;
}
