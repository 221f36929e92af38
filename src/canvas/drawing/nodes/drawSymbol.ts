import type { Bounds, Point } from '../../../geometry/bounds';
import { getGlyph, GLYPH_GRID_SIZE, type GlyphName } from '../../../notation/glyphs';
import { buildSymbolOutline, type SymbolOutline } from '../../../notation/symbols';
import { isIconShape, type NodeShape } from '../../scene/shapes';
import { drawBackedText } from '../drawBackedText';
import type { Appearance, Painter } from '../painter';
import { getTextColor } from '../styles/labelStyles';
import type { NodeStyle } from '../styles/nodeStyles';
import { getLabelArea, getPaddedBoxes, insetBounds } from './labelBoxes';
import { drawBody, drawInnerLabel, drawOuterLabel } from './nodeParts';

/** A glyph shrinks to this fraction of its node to make room for the label, and no further. */
const MIN_GLYPH_FRACTION = 0.38;
/** Glyphs leave a margin in their grid, which a symbol does not need. */
const GLYPH_OVERSCALE = 1.12;
/** By text alignment, where the glyph lies in the free width: opposite to the text. */
const HORIZONTAL_FRACTIONS = { left: 1, center: 0.5, right: 0 };

/** Takes an appearance in canvas coordinates, where `drawSvgPath` takes it in the path's. */
function drawPath(
  painter: Painter,
  pathData: string,
  origin: Point,
  scale: number,
  { fill, stroke }: Appearance,
): void {
  const convertPoint = ({ x, y }: Point) => ({
    x: (x - origin.x) / scale,
    y: (y - origin.y) / scale,
  });
  painter.drawSvgPath(pathData, origin, scale, {
    fill:
      typeof fill === 'object'
        ? { ...fill, start: convertPoint(fill.start), end: convertPoint(fill.end) }
        : fill,
    stroke: stroke && {
      ...stroke,
      width: stroke.width / scale,
      dash: stroke.dash?.map((length) => length / scale),
    },
  });
}

function drawOutline(painter: Painter, shape: NodeShape, style: NodeStyle, outline: SymbolOutline) {
  const { bounds } = shape;
  drawBody(painter, shape, style, (appearance) =>
    drawPath(painter, outline.body, bounds, 1, appearance),
  );
  if (outline.details) drawPath(painter, outline.details, bounds, 1, { stroke: style.stroke });
  if (isIconShape(shape)) return drawOuterLabel(painter, shape);
  const { top = 0, right = 0, bottom = 0, left = 0 } = outline.insets ?? {};
  const area = getLabelArea(shape, insetBounds(bounds, top, right, bottom, left), style.label);
  drawInnerLabel(painter, shape, style, getPaddedBoxes(area, 4));
}

/** The larger part of `bounds` above or below the text, if a glyph is still recognizable in it. */
function findFreeArea(bounds: Bounds, text: Bounds): Bounds | undefined {
  const above = { ...bounds, height: text.y - bounds.y };
  const below = insetBounds(bounds, text.y + text.height - bounds.y, 0, 0, 0);
  const area = above.height > below.height ? above : below;
  return area.height >= Math.min(bounds.width, bounds.height) * MIN_GLYPH_FRACTION
    ? area
    : undefined;
}

function drawFilledGlyph(
  painter: Painter,
  name: GlyphName,
  area: Bounds,
  style: NodeStyle,
  appearance: Appearance,
) {
  const glyph = getGlyph(name);
  const side = Math.min(area.width, area.height);
  const overhang = (side * (GLYPH_OVERSCALE - 1)) / 2;
  const origin = {
    x: area.x + (area.width - side) * HORIZONTAL_FRACTIONS[style.label.align] - overhang,
    y: area.y + (area.height - side) / 2 - overhang,
  };
  const scale = (side * GLYPH_OVERSCALE) / GLYPH_GRID_SIZE;
  const { fill, stroke } = appearance;
  const body = glyph.body ?? glyph.stroke;
  if (body) drawPath(painter, body, origin, scale, { fill });
  if (glyph.stroke) drawPath(painter, glyph.stroke, origin, scale, { stroke });
  if (glyph.fill) drawPath(painter, glyph.fill, origin, scale, { fill, stroke });
}

/** A symbol that keeps its proportions, such as a stick figure, with its label clear of it or over it. */
function drawLargeGlyph(painter: Painter, shape: NodeShape, style: NodeStyle, name: GlyphName) {
  const { bounds, label } = shape;
  const { canvasBackground, primaryText } = painter.colors;
  const labelStyle = {
    ...style.label,
    color: getTextColor(shape.style?.font, primaryText, canvasBackground),
  };
  const text =
    label && !isIconShape(shape)
      ? painter.layOutText(
          label,
          labelStyle,
          getPaddedBoxes(getLabelArea(shape, bounds, style.label), 2),
        )
      : undefined;
  const freeArea = text && findFreeArea(bounds, text.bounds);
  drawBody(painter, shape, style, (appearance) =>
    drawFilledGlyph(painter, name, freeArea ?? bounds, style, appearance),
  );
  if (!text) return drawOuterLabel(painter, shape);
  if (freeArea) text.draw();
  else drawBackedText(painter, text, canvasBackground);
}

/** The notation's own figure of a type, instead of a box with its glyph. */
export function drawSymbol(
  painter: Painter,
  shape: NodeShape,
  style: NodeStyle,
  name: GlyphName,
): void {
  const outline = buildSymbolOutline(name, shape.bounds.width, shape.bounds.height);
  if (outline) drawOutline(painter, shape, style, outline);
  else drawLargeGlyph(painter, shape, style, name);
}
