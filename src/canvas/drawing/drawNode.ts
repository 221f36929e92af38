import { getCenter, type Bounds, type Point } from '../../geometry/bounds';
import { ELEMENT_DEFINITIONS, type CornerStyle } from '../../notation/elementTypes';
import { getGlyph, type Glyph } from '../../notation/glyphs';
import { isIconShape, OUTER_LABEL_SIZE, type NodeShape } from '../scene/shapes';
import { drawGlyph } from './drawGlyph';
import type { Painter } from './painter';
import { getNodeStyle, type NodeStyle } from './shapeStyles';

const CORNER_SIZES = { none: 0, square: 2, round: 14, cut: 9 };
const GLYPH_SIZE = 16;
/** The room that the glyph takes from the right and from the top of a node. */
const GLYPH_AREA = { width: 24, height: 18 };
const MIN_GLYPH_NODE_SIZE = { width: 48, height: 22 };
const ICON_GLYPH_FRACTION = 0.75;
const PADDING = 5;
const TAB_HEIGHT = 22;
/** One line at the smallest font size. */
const MIN_HEADER_HEIGHT = 12;
const MIN_TAB_WIDTH = 60;
const FOLD_SIZE = 12;
const GROUPING_DASH = [5, 5];
const VIEW_GLYPH: Glyph = {
  stroke: 'M10 3L18 7L10 11L2 7ZM2 10.5L10 14.5L18 10.5M2 14L10 18L18 14',
};

type Boxes = [Bounds, ...Bounds[]];

function toPoints(...coordinates: [x: number, y: number][]): Point[] {
  return coordinates.map(([x, y]) => ({ x, y }));
}

function insetBounds(bounds: Bounds, top: number, right: number, bottom: number, left: number) {
  return {
    x: bounds.x + left,
    y: bounds.y + top,
    width: Math.max(bounds.width - left - right, 1),
    height: Math.max(bounds.height - top - bottom, 1),
  };
}

function drawBox(painter: Painter, bounds: Bounds, corner: CornerStyle, style: NodeStyle): void {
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

/** Alternative areas for a name that stay clear of the glyph, the best-looking first. */
function getLabelBoxes({ bounds, headerHeight }: NodeShape, hasGlyph: boolean): Boxes {
  if (!hasGlyph) return [insetBounds(bounds, 1, 2, 1, 2)];
  const side = GLYPH_AREA.width;
  if (headerHeight !== undefined) {
    const header = { ...bounds, height: Math.max(headerHeight, MIN_HEADER_HEIGHT) };
    return [
      insetBounds(header, PADDING, side, 1, side),
      insetBounds(header, 1, side, 0, side),
      insetBounds(header, 1, side, 0, PADDING),
    ];
  }
  return [
    insetBounds(bounds, GLYPH_AREA.height, PADDING, 7, PADDING),
    insetBounds(bounds, 2, side, 2, side),
    insetBounds(bounds, GLYPH_AREA.height, 3, 1, 3),
    insetBounds(bounds, 2, side - 2, 2, 3),
  ];
}

function drawIconContent(painter: Painter, shape: NodeShape, glyph: Glyph, color: string): void {
  const { bounds, label } = shape;
  const center = getCenter(bounds);
  const size = Math.min(bounds.width, bounds.height) * ICON_GLYPH_FRACTION;
  drawGlyph(painter, glyph, { x: center.x - size / 2, y: center.y - size / 2 }, size, color);
  const { width, height } = OUTER_LABEL_SIZE;
  const box = { x: center.x - width / 2, y: bounds.y + bounds.height + 2, width, height };
  const style = { color: painter.colors.primaryText, fontSize: 11, weight: 'medium' } as const;
  painter.layOutText(label, { ...style, align: 'center', verticalAlign: 'top' }, [box]).draw();
}

function drawElement(painter: Painter, shape: NodeShape, corner: CornerStyle, glyph: Glyph): void {
  const { bounds, label, headerHeight } = shape;
  const style = getNodeStyle(shape, painter.colors);
  drawBox(painter, bounds, corner, style);
  if (isIconShape(shape)) return drawIconContent(painter, shape, glyph, style.glyphColor);
  const hasGlyph =
    bounds.width >= MIN_GLYPH_NODE_SIZE.width && bounds.height >= MIN_GLYPH_NODE_SIZE.height;
  if (hasGlyph) {
    const origin = {
      x: bounds.x + bounds.width - GLYPH_SIZE - PADDING - (corner === 'square' ? 0 : 2),
      y: bounds.y + Math.min(PADDING - 1, (bounds.height - GLYPH_SIZE) / 2),
    };
    drawGlyph(painter, glyph, origin, GLYPH_SIZE, style.glyphColor);
  }
  if (!label) return;
  const verticalAlign = headerHeight === undefined ? 'middle' : 'top';
  const boxes = getLabelBoxes(shape, hasGlyph);
  painter.layOutText(label, { ...style.label, align: 'center', verticalAlign }, boxes).draw();
}

function drawJunction(painter: Painter, { figure, bounds }: NodeShape): void {
  const { connectorStroke, canvasBackground } = painter.colors;
  painter.drawCircle(getCenter(bounds), Math.min(bounds.width, bounds.height) / 2, {
    fill: figure === 'AndJunction' ? connectorStroke : canvasBackground,
    stroke: { color: connectorStroke, width: 1.5 },
  });
}

/** A visual group or a Grouping: a body with a name tab. */
function drawTabbedBox(painter: Painter, shape: NodeShape): void {
  const { x, y, width, height } = shape.bounds;
  const style = getNodeStyle(shape, painter.colors);
  const freeHeight = Math.min(shape.headerHeight ?? height / 2, 2 * TAB_HEIGHT);
  const header = { x, y, width, height: Math.max(freeHeight, TAB_HEIGHT) };
  const text = shape.label
    ? painter.layOutText(shape.label, { ...style.label, align: 'left', verticalAlign: 'top' }, [
        insetBounds(header, 3, 8, 3, 8),
      ])
    : undefined;
  const tabRight = x + Math.min(Math.max((text?.bounds.width ?? 0) + 16, MIN_TAB_WIDTH), width);
  const tabBottom = y + Math.min(Math.max((text?.bounds.height ?? 0) + 6, TAB_HEIGHT - 2), height);
  const stroke = { ...style.stroke, dash: shape.figure === 'Grouping' ? GROUPING_DASH : undefined };
  const outline = toPoints(
    [x, y],
    [tabRight, y],
    [tabRight, tabBottom],
    [x + width, tabBottom],
    [x + width, y + height],
    [x, y + height],
  );
  painter.drawPolygon(outline, { fill: style.fill, stroke });
  painter.drawPolyline(toPoints([x, tabBottom], [tabRight, tabBottom]), stroke);
  text?.draw();
}

function drawNote(painter: Painter, shape: NodeShape): void {
  const { x, y, width, height } = shape.bounds;
  const style = getNodeStyle(shape, painter.colors);
  const size = Math.min(FOLD_SIZE, width / 3, height / 3);
  const right = x + width;
  const bottom = y + height;
  const foldLeft = right - size;
  const foldTop = bottom - size;
  painter.drawPolygon(
    toPoints([x, y], [right, y], [right, foldTop], [foldLeft, bottom], [x, bottom]),
    style,
  );
  painter.drawPolyline(
    toPoints([right, foldTop], [foldLeft, foldTop], [foldLeft, bottom]),
    style.stroke,
  );
  if (!shape.label) return;
  const boxes: Boxes = [
    insetBounds(shape.bounds, 8, 8, 8, 8),
    insetBounds(shape.bounds, 2, 4, 2, 4),
  ];
  painter
    .layOutText(shape.label, { ...style.label, align: 'left', verticalAlign: 'top' }, boxes)
    .draw();
}

export function drawNode(painter: Painter, shape: NodeShape): void {
  switch (shape.figure) {
    case 'note':
      return drawNote(painter, shape);
    case 'viewReference':
      return drawElement(painter, shape, 'square', VIEW_GLYPH);
    case 'group':
    case 'Grouping':
      return drawTabbedBox(painter, shape);
    case 'AndJunction':
    case 'OrJunction':
      return drawJunction(painter, shape);
    default: {
      const { corner, glyph } = ELEMENT_DEFINITIONS[shape.figure];
      return drawElement(painter, shape, corner, getGlyph(glyph));
    }
  }
}
