import { expandBounds, translatePoint } from '../../geometry/bounds';
import { locateOnPolyline } from '../../geometry/polyline';
import { getLabelBox, isLabelDrawn } from '../scene/labelPosition';
import type { ConnectionShape, Shape } from '../scene/shapes';
import { isDarkColor } from './colorMath';
import { drawBackedText } from './drawBackedText';
import { drawRelationshipLine } from './drawRelationshipLine';
import { drawNode } from './nodes/drawNode';
import type { Painter, Stroke, TextLayout } from './painter';
import { getConnectionLabelStyle } from './styles/labelStyles';
import { getConnectionStroke } from './styles/strokeStyles';

const FLAG_RADIUS = 7;
const CASING_WIDTH = 1;

function layOutConnectionLabel(painter: Painter, shape: ConnectionShape): TextLayout {
  const { box, align, verticalAlign } = getLabelBox(shape);
  const style = { ...getConnectionLabelStyle(shape, painter.colors), align, verticalAlign };
  const text = painter.layOutText(shape.label, style, [box]);
  const lineAlign = shape.style?.textAlignment ?? align;
  if (lineAlign === align || !shape.label.includes('\n')) return text;
  // The style aligns the lines with each other, and leaves the label where it is.
  return painter.layOutText(shape.label, { ...style, align: lineAlign }, [
    expandBounds(text.bounds, 1),
  ]);
}

/** An exclamation mark on a relationship that the notation does not allow. */
function drawForbiddenFlag(painter: Painter, { route, label }: ConnectionShape): void {
  const { warning, canvasBackground: color } = painter.colors;
  const { point } = locateOnPolyline(route, label ? 0.25 : 0.5);
  const getPoint = (y: number) => translatePoint(point, { x: 0, y });
  painter.drawCircle(point, FLAG_RADIUS, { fill: warning, stroke: { color, width: 1 } });
  painter.drawPolyline([getPoint(-3.4), getPoint(0.4)], { color, width: 1.7 });
  painter.drawCircle(getPoint(3.3), 1, { fill: color });
}

/** A dark edge around the dark theme's light line, which a heat map's bright containers would hide. */
function drawCasing(painter: Painter, { route, line }: ConnectionShape, stroke: Stroke): void {
  const color = painter.colors.canvasBackground;
  if (!isDarkColor(color)) return;
  const casing = { color, width: stroke.width + 2 * CASING_WIDTH };
  drawRelationshipLine(painter, route, { ...line, lineStyle: 'solid' }, casing);
}

export function drawShape(painter: Painter, shape: Shape): void {
  if (shape.kind === 'node') return drawNode(painter, shape);
  if (shape.isShownByNesting) return;
  const stroke = getConnectionStroke(shape, painter.colors);
  if (shape.isOnHeatMap) drawCasing(painter, shape, stroke);
  drawRelationshipLine(painter, shape.route, shape.line, stroke);
  if (isLabelDrawn(shape))
    drawBackedText(painter, layOutConnectionLabel(painter, shape), painter.colors.canvasBackground);
  if (shape.isForbidden) drawForbiddenFlag(painter, shape);
}
