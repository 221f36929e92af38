import { isOverlapping, type Point } from '../../../geometry/bounds';
import { getOuterLabelBox, type NodeShape } from '../../scene/shapes';
import { drawBackedText } from '../drawBackedText';
import type { Appearance, Painter, TextBoxes } from '../painter';
import type { NodeStyle } from '../styles/nodeStyles';
import { drawImage, getNodeImageBounds } from './drawImages';

export function toPoints(...coordinates: [x: number, y: number][]): Point[] {
  return coordinates.map(([x, y]) => ({ x, y }));
}

/** The fill, the node's image and the outline, in that order. */
export function drawBody(
  painter: Painter,
  shape: NodeShape,
  style: NodeStyle,
  drawOutline: (appearance: Appearance) => void,
): void {
  const imageBounds = getNodeImageBounds(painter, shape);
  if (!imageBounds) return drawOutline(style);
  drawOutline({ fill: style.fill });
  drawImage(painter, shape.image, imageBounds, { clip: shape.bounds });
  drawOutline({ stroke: style.stroke });
}

export function drawInnerLabel(
  painter: Painter,
  shape: NodeShape,
  style: NodeStyle,
  boxes: TextBoxes,
): void {
  if (!shape.label) return;
  const imageBounds = getNodeImageBounds(painter, shape);
  const text = painter.layOutText(shape.label, style.label, boxes);
  if (imageBounds && isOverlapping(imageBounds, text.bounds))
    drawBackedText(painter, text, style.background);
  else text.draw();
}

/** The name of a node that is too small to hold it. */
export function drawOuterLabel(painter: Painter, shape: NodeShape): void {
  const box = getOuterLabelBox(shape);
  if (!box) return;
  const style = { color: painter.colors.primaryText, fontSize: 11, weight: 'medium' } as const;
  painter
    .layOutText(shape.label, { ...style, align: 'center', verticalAlign: 'top' }, [box])
    .draw();
}
