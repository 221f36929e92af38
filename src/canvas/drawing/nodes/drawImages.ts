import { expandBounds, getCenter, type Bounds, type Size } from '../../../geometry/bounds';
import { ANCHORS, type Anchor } from '../../../model/appearance/style';
import type { Glyph } from '../../../notation/glyphs';
import type { NodeShape, ShapeImage } from '../../scene/shapes';
import { isDarkColor, WHITE } from '../colorMath';
import { drawGlyph } from '../drawGlyph';
import type { Painter } from '../painter';
import type { NodeStyle } from '../styles/nodeStyles';

const PLACEHOLDER_SIZE = { width: 20, height: 20 };
const MAX_PLACEHOLDER_GLYPH_SIZE = 32;
/** An image up to this size stands in for the type's glyph. */
const MAX_ICON_SIZE = 28;
const ICON_MARGIN = 3;
const PLACEHOLDER_GLYPH: Glyph = {
  stroke: 'M2.5 4H17.5V16H2.5ZM2.5 14L7.5 9L11.5 13L14 10.5L17.5 14',
  fill: 'M12 7.3a1.2 1.2 0 1 0 2.4 0a1.2 1.2 0 1 0 -2.4 0Z',
};

/** Undefined when the image is missing from the model or cannot be decoded. */
function measureImage(
  painter: Painter,
  { record, maxSize = Infinity }: ShapeImage,
): Size | undefined {
  const size = record && painter.measureImage(record);
  if (!size) return undefined;
  const scale = Math.min(maxSize / Math.max(size.width, size.height), 1);
  return { width: size.width * scale, height: size.height * scale };
}

function isIconSize({ width, height }: Size): boolean {
  return width <= MAX_ICON_SIZE && height <= MAX_ICON_SIZE;
}

function drawPlaceholder(painter: Painter, bounds: Bounds): void {
  const { insetBackground, mutedText } = painter.colors;
  const size = Math.min(bounds.width * 0.8, bounds.height * 0.8, MAX_PLACEHOLDER_GLYPH_SIZE);
  const { x, y } = getCenter(bounds);
  painter.drawRectangle(bounds, 3, { fill: insetBackground });
  drawGlyph(painter, PLACEHOLDER_GLYPH, { x: x - size / 2, y: y - size / 2 }, size, mutedText);
}

/** Stretches the image to `bounds` and shows the part inside `clip`, or else draws a placeholder. */
export function drawImage(
  painter: Painter,
  image: ShapeImage | undefined,
  bounds: Bounds,
  { clip = bounds, opacity = 1 } = {},
): void {
  if (image?.record && measureImage(painter, image))
    painter.drawImage(image.record, bounds, clip, opacity);
  else drawPlaceholder(painter, bounds);
}

function alignInBounds(size: Size, area: Bounds, anchor: Anchor): Bounds {
  const index = ANCHORS.indexOf(anchor);
  return {
    ...size,
    x: area.x + ((area.width - size.width) * (index % 3)) / 2,
    y: area.y + ((area.height - size.height) * Math.floor(index / 3)) / 2,
  };
}

function coverBounds({ width, height }: Size, area: Bounds): Bounds {
  const scale = Math.max(area.width / width, area.height / height);
  return alignInBounds({ width: width * scale, height: height * scale }, area, 'center');
}

/** True when the node's image takes the position of the type's glyph. */
export function hasCornerIcon(painter: Painter, { image, style }: NodeShape): boolean {
  if (!image || (style?.imagePosition ?? 'topRight') !== 'topRight') return false;
  return isIconSize(measureImage(painter, image) ?? PLACEHOLDER_SIZE);
}

/** The bounds of a node's image: its own size at one of nine positions, or scaled to cover the node. */
export function getNodeImageBounds(
  painter: Painter,
  { bounds, image, style }: NodeShape,
): Bounds | undefined {
  if (!image) return undefined;
  const position = style?.imagePosition ?? 'topRight';
  const size = measureImage(painter, image);
  if (position === 'fill') return size ? coverBounds(size, bounds) : bounds;
  const area = !size || isIconSize(size) ? expandBounds(bounds, -ICON_MARGIN) : bounds;
  return alignInBounds(size ?? PLACEHOLDER_SIZE, area, position);
}

/** A node that is only an image. */
export function drawImageFigure(painter: Painter, shape: NodeShape, { stroke }: NodeStyle): void {
  const { bounds, image } = shape;
  const opacity = (shape.style?.fillColor?.opacity ?? 100) / 100;
  // An image with transparency assumes a white background.
  if (isDarkColor(painter.colors.canvasBackground) && opacity === 1)
    painter.drawRectangle(bounds, 0, { fill: WHITE });
  drawImage(painter, image, bounds, { opacity });
  painter.drawRectangle(bounds, 0, { stroke });
}
