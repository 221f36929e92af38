import { getCenter, type Bounds } from '../../../geometry/bounds';
import type { CornerStyle } from '../../../notation/elementTypes';
import type { Glyph } from '../../../notation/glyphs';
import { isIconShape, type NodeShape } from '../../scene/shapes';
import { drawGlyph } from '../drawGlyph';
import type { Appearance, Painter } from '../painter';
import type { NodeStyle } from '../styles/nodeStyles';
import { hasCornerIcon } from './drawImages';
import { getBoxesBesideGlyph, getLabelArea, getPaddedBoxes, PADDING } from './labelBoxes';
import { drawBody, drawInnerLabel, drawOuterLabel, toPoints } from './nodeParts';

const CORNER_SIZES = { none: 0, square: 2, round: 14, cut: 9 };
const GLYPH_SIZE = 16;
const MIN_GLYPH_NODE_SIZE = { width: 48, height: 22 };
const ICON_GLYPH_FRACTION = 0.75;

function drawBoxOutline(painter: Painter, bounds: Bounds, corner: CornerStyle, style: Appearance) {
  const { x, y, width, height } = bounds;
  const size = Math.min(CORNER_SIZES[corner], width / 3, height / 3);
  if (corner !== 'cut') return painter.drawRectangle(bounds, size, style);
  const right = x + width;
  const bottom = y + height;
  const outline = toPoints(
    [x + size, y],
    [right - size, y],
    [right, y + size],
    [right, bottom - size],
    [right - size, bottom],
    [x + size, bottom],
    [x, bottom - size],
    [x, y + size],
  );
  painter.drawPolygon(outline, style);
}

function drawCenteredGlyph(painter: Painter, bounds: Bounds, glyph: Glyph, color: string): void {
  const center = getCenter(bounds);
  const size = Math.min(bounds.width, bounds.height) * ICON_GLYPH_FRACTION;
  drawGlyph(painter, glyph, { x: center.x - size / 2, y: center.y - size / 2 }, size, color);
}

/** A box with its label, and with `typeGlyph` in the top-right corner unless the style hides it. */
export function drawBox(
  painter: Painter,
  shape: NodeShape,
  style: NodeStyle,
  corner: CornerStyle,
  typeGlyph?: Glyph,
): void {
  const { bounds } = shape;
  drawBody(painter, shape, style, (appearance) =>
    drawBoxOutline(painter, bounds, corner, appearance),
  );
  const glyph = (shape.style?.isIconVisible ?? !shape.image) ? typeGlyph : undefined;
  if (isIconShape(shape)) {
    if (glyph) drawCenteredGlyph(painter, bounds, glyph, style.glyphColor);
    return drawOuterLabel(painter, shape);
  }
  const hasGlyph =
    glyph &&
    bounds.width >= MIN_GLYPH_NODE_SIZE.width &&
    bounds.height >= MIN_GLYPH_NODE_SIZE.height;
  if (hasGlyph && !painter.isDetailOmitted) {
    const origin = {
      x: bounds.x + bounds.width - GLYPH_SIZE - PADDING - (corner === 'square' ? 0 : 2),
      y: bounds.y + Math.min(PADDING - 1, (bounds.height - GLYPH_SIZE) / 2),
    };
    drawGlyph(painter, glyph, origin, GLYPH_SIZE, style.glyphColor);
  }
  const area = getLabelArea(shape, bounds, style.label);
  const isCornerOccupied = hasGlyph || hasCornerIcon(painter, shape);
  const boxes = isCornerOccupied ? getBoxesBesideGlyph(area, style.label) : getPaddedBoxes(area);
  drawInnerLabel(painter, shape, style, boxes);
}
