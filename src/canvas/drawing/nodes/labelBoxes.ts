import type { Bounds } from '../../../geometry/bounds';
import type { NodeShape } from '../../scene/shapes';
import type { TextBoxes, TextStyle } from '../painter';

export const PADDING = 5;
/** The size of the area that is reserved for the glyph in a node's top-right corner. */
const GLYPH_AREA = { width: 24, height: 18 };
/** One line at the smallest font size. */
const MIN_HEADER_HEIGHT = 12;

export function insetBounds(
  bounds: Bounds,
  top: number,
  right: number,
  bottom: number,
  left: number,
): Bounds {
  const width = bounds.width - left - right;
  const height = bounds.height - top - bottom;
  return {
    x: bounds.x + left,
    y: bounds.y + top,
    width: width > 1 ? width : 1,
    height: height > 1 ? height : 1,
  };
}

/** The part of `area` that a label can use: at the top of a container, the part above its children. */
export function getLabelArea(
  { bounds, headerHeight }: NodeShape,
  area: Bounds,
  { verticalAlign }: TextStyle,
): Bounds {
  if (headerHeight === undefined || verticalAlign !== 'top') return area;
  const freeHeight = Math.max(bounds.y + headerHeight - area.y, MIN_HEADER_HEIGHT);
  return { ...area, height: Math.min(freeHeight, area.height) };
}

export function getPaddedBoxes(area: Bounds, padding = PADDING): TextBoxes {
  return [insetBounds(area, padding, padding, padding, padding), insetBounds(area, 1, 3, 1, 3)];
}

/** Alternative areas for a name that stay clear of the glyph, the best-looking first. */
export function getBoxesBesideGlyph(
  area: Bounds,
  { align, verticalAlign }: Pick<TextStyle, 'align' | 'verticalAlign'>,
): TextBoxes {
  const side = GLYPH_AREA.width;
  // A centred name keeps the glyph's width free on both sides for as long as it can.
  const left = align === 'center' ? side : PADDING;
  const belowGlyph = insetBounds(area, GLYPH_AREA.height, 3, 1, 3);
  const leftOfGlyph = insetBounds(area, 2, side - 2, 2, 3);
  if (verticalAlign === 'top')
    return [
      insetBounds(area, PADDING, side, 1, left),
      insetBounds(area, PADDING, side - 2, 1, 3),
      insetBounds(area, 1, side, 0, left),
      belowGlyph,
      insetBounds(area, 1, side - 2, 0, 3),
    ];
  return [
    insetBounds(area, GLYPH_AREA.height, PADDING, 7, PADDING),
    insetBounds(area, 2, side, 2, left),
    belowGlyph,
    leftOfGlyph,
  ];
}
