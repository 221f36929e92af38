import { expandBounds, translatePoint } from '../../geometry/bounds';
import { getDistance, locateOnPolyline } from '../../geometry/polyline';
import { OUTER_LABEL_SIZE, type ConnectionShape, type Shape } from '../scene/shapes';
import { applyOpacity } from './colorMath';
import { drawNode } from './drawNode';
import { drawRelationshipLine } from './drawRelationshipLine';
import type { Painter } from './painter';
import { getConnectionLabelStyle, getConnectionStroke } from './shapeStyles';

const MIN_LABEL_WIDTH = 72;
const LABEL_WIDTH_STEP = 8;
const LABEL_GAP = 4;
const LABEL_BACKGROUND_OPACITY = 0.8;
const FLAG_RADIUS = 7;

/** A label sits above a horizontal segment and on top of any other. */
function drawConnectionLabel(painter: Painter, shape: ConnectionShape): void {
  const { point, segment } = locateOnPolyline(shape.route, shape.labelFraction);
  const isHorizontal = Math.abs(segment[0].y - segment[1].y) < 1;
  // Whole steps let the label keep its cached layout while the segment is dragged longer.
  const freeWidth = (Math.floor(getDistance(...segment) / LABEL_WIDTH_STEP) - 1) * LABEL_WIDTH_STEP;
  const { width: maxWidth, height } = OUTER_LABEL_SIZE;
  const width = isHorizontal ? Math.min(Math.max(freeWidth, MIN_LABEL_WIDTH), maxWidth) : maxWidth;
  const y = point.y - (isHorizontal ? height + LABEL_GAP : height / 2);
  const text = painter.layOutText(
    shape.label,
    {
      ...getConnectionLabelStyle(shape, painter.colors),
      align: 'center',
      verticalAlign: isHorizontal ? 'bottom' : 'middle',
    },
    [{ x: point.x - width / 2, y, width, height }],
  );
  const fill = applyOpacity(painter.colors.canvasBackground, LABEL_BACKGROUND_OPACITY);
  painter.drawRectangle(expandBounds(text.bounds, 1.5), 3, { fill });
  text.draw();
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

export function drawShape(painter: Painter, shape: Shape): void {
  if (shape.kind === 'node') return drawNode(painter, shape);
  if (shape.isShownByNesting) return;
  const stroke = getConnectionStroke(shape, painter.colors);
  drawRelationshipLine(painter, shape.route, shape.notation, stroke);
  if (shape.label) drawConnectionLabel(painter, shape);
  if (shape.isForbidden) drawForbiddenFlag(painter, shape);
}
