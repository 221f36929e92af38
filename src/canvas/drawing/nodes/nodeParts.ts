import { isOverlapping, type Bounds, type Point } from '../../../geometry/bounds';
import { ICON_NAME_FONT_SIZE } from '../../../model/appearance/iconSize';
import { getOuterLabelBox, type NodeShape } from '../../scene/shapes';
import { drawBackedText } from '../drawBackedText';
import type { Appearance, Painter, TextBoxes } from '../painter';
import type { NodeStyle } from '../styles/nodeStyles';
import { drawImage, getNodeImageBounds } from './drawImages';
import { insetBounds } from './labelBoxes';

const IMAGE_GAP = 2;
const MIN_SIDE_FRACTION = 0.6;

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

/** The part of `box` to the left or right of `image`, if that is most of it. */
function findBoxBeside(image: Bounds, box: Bounds): Bounds | undefined {
  const leftBox = insetBounds(box, 0, box.x + box.width - image.x + IMAGE_GAP, 0, 0);
  const rightBox = insetBounds(box, 0, 0, 0, image.x + image.width - box.x + IMAGE_GAP);
  return [leftBox, rightBox].find(({ width }) => width >= box.width * MIN_SIDE_FRACTION);
}

/** A label that meets the node's image moves beside it, or else is drawn over it on a background. */
export function drawInnerLabel(
  painter: Painter,
  shape: NodeShape,
  style: NodeStyle,
  boxes: TextBoxes,
): void {
  if (!shape.label) return;
  const imageBounds = getNodeImageBounds(painter, shape);
  const text = painter.layOutText(shape.label, style.label, boxes);
  if (!imageBounds || !isOverlapping(imageBounds, text.bounds)) return text.draw();
  const sideBox = findBoxBeside(imageBounds, boxes.at(-1) ?? boxes[0]);
  if (sideBox) painter.layOutText(shape.label, style.label, [sideBox]).draw();
  else drawBackedText(painter, text, style.background);
}

/** The name of a node that is too small to hold it. */
export function drawOuterLabel(painter: Painter, shape: NodeShape): void {
  const box = getOuterLabelBox(shape);
  if (!box) return;
  const style = {
    color: painter.colors.primaryText,
    fontSize: ICON_NAME_FONT_SIZE,
    weight: 'medium',
  } as const;
  painter
    .layOutText(shape.label, { ...style, align: 'center', verticalAlign: 'top' }, [box])
    .draw();
}
