import { TAB, type NodeShape } from '../../scene/shapes';
import type { Painter, TextLayout } from '../painter';
import type { NodeStyle } from '../styles/nodeStyles';
import { drawLegendEntries } from './drawLegendEntries';
import { getPaddedBoxes, insetBounds } from './labelBoxes';
import { drawBody, drawInnerLabel, toPoints } from './nodeParts';

const FOLD_SIZE = 12;
const NOTE_PADDING = 8;

function layOutTabLabel(painter: Painter, shape: NodeShape, style: NodeStyle): TextLayout {
  const { bounds, label, headerHeight = bounds.height / 2 } = shape;
  if (style.label.verticalAlign !== 'top')
    return painter.layOutText(
      label,
      style.label,
      getPaddedBoxes(insetBounds(bounds, TAB.height, 0, 0, 0)),
    );
  const maxHeight = Math.max(2 * TAB.height, 2 * style.label.fontSize);
  const header = { ...bounds, height: Math.max(Math.min(headerHeight, maxHeight), TAB.height) };
  return painter.layOutText(label, style.label, [
    insetBounds(header, 3, TAB.padding, 3, TAB.padding),
  ]);
}

/** A visual group or a Grouping: a body with a tab, which holds a name that is at the top. */
export function drawTabbedBox(painter: Painter, shape: NodeShape, style: NodeStyle): void {
  const { x, y, width, height } = shape.bounds;
  const text = shape.label ? layOutTabLabel(painter, shape, style) : undefined;
  const tabText = style.label.verticalAlign === 'top' ? text?.bounds : undefined;
  const textRight = tabText ? tabText.x + tabText.width + TAB.padding : x;
  const tabRight = Math.min(Math.max(textRight, x + TAB.minWidth), x + width);
  const tabBottom = y + Math.min(Math.max((tabText?.height ?? 0) + 6, TAB.height), height);
  const outline = toPoints(
    [x, y],
    [tabRight, y],
    [tabRight, tabBottom],
    [x + width, tabBottom],
    [x + width, y + height],
    [x, y + height],
  );
  drawBody(painter, shape, style, (appearance) => painter.drawPolygon(outline, appearance));
  if (style.stroke)
    painter.drawPolyline(toPoints([x, tabBottom], [tabRight, tabBottom]), style.stroke);
  text?.draw();
}

function drawFoldedBox(painter: Painter, shape: NodeShape, style: NodeStyle): void {
  const { x, y, width, height } = shape.bounds;
  const size = Math.min(FOLD_SIZE, width / 3, height / 3);
  const right = x + width;
  const bottom = y + height;
  const foldLeft = right - size;
  const foldTop = bottom - size;
  const outline = toPoints([x, y], [right, y], [right, foldTop], [foldLeft, bottom], [x, bottom]);
  drawBody(painter, shape, style, (appearance) => painter.drawPolygon(outline, appearance));
  const fold = toPoints([right, foldTop], [foldLeft, foldTop], [foldLeft, bottom]);
  if (style.stroke) painter.drawPolyline(fold, style.stroke);
}

export function drawNote(painter: Painter, shape: NodeShape, style: NodeStyle): void {
  const { bounds, legendEntries } = shape;
  // A borderless note's white fill is meant to be invisible, so it gets the canvas's colour.
  const isBlank = !style.stroke && style.fill === painter.colors.surfaceBackground;
  const boxStyle = isBlank ? { ...style, fill: painter.colors.canvasBackground } : style;
  if (style.figure === 'symbol') drawFoldedBox(painter, shape, boxStyle);
  else
    drawBody(painter, shape, boxStyle, (appearance) =>
      painter.drawRectangle(bounds, 2, appearance),
    );
  if (legendEntries) drawLegendEntries(painter, shape, legendEntries, style);
  else drawInnerLabel(painter, shape, style, getPaddedBoxes(bounds, NOTE_PADDING));
}
