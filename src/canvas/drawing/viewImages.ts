import { expandBounds, getCenter, getUnionBounds, type Size } from '../../geometry/bounds';
import type { Model } from '../../model/records';
import type { ThemeColors } from '../../theme/colors';
import { buildViewShapes } from '../scene/scene';
import { compareStacking, isDrawn, type Shape } from '../scene/shapes';
import type { Drawing, DrawingKit } from './drawingKit';
import { drawShape } from './drawShape';
import { getMinFontSize, skipSmallText } from './legibleText';
import type { Painter } from './painter';

const MAX_THUMBNAIL_ZOOM = 0.6;

/** From bottom to top. */
export function getDrawnShapes(model: Model, viewId: string): Shape[] {
  return [...buildViewShapes(model, viewId).values()].filter(isDrawn).sort(compareStacking);
}

function drawShapes(painter: Painter, shapes: readonly Shape[], scale: number): void {
  const legiblePainter = skipSmallText(painter, getMinFontSize(scale));
  for (const shape of shapes) drawShape(legiblePainter, shape);
}

export function renderImageUri(
  kit: DrawingKit,
  drawing: Drawing,
  colors: ThemeColors,
  scale: number,
): string {
  const base64 = kit.renderImage(drawing, colors, scale, (image) => image.encodeToBase64());
  return `data:image/png;base64,${base64}`;
}

export function getThumbnailZoom(content: Size, size: Size): number {
  return Math.min(size.width / content.width, size.height / content.height, MAX_THUMBNAIL_ZOOM);
}

/** The whole view, fitted and centred in `size`. Undefined for an empty view. */
export function renderThumbnailUri(
  kit: DrawingKit,
  shapes: readonly Shape[],
  { size, pixelRatio, colors }: { size: Size; pixelRatio: number; colors: ThemeColors },
): string | undefined {
  const content = getUnionBounds(shapes.map(({ bounds }) => expandBounds(bounds, 4)));
  if (!content || size.width <= 0 || size.height <= 0) return undefined;
  const zoom = getThumbnailZoom(content, size);
  const center = getCenter(content);
  const width = size.width / zoom;
  const height = size.height / zoom;
  const bounds = { x: center.x - width / 2, y: center.y - height / 2, width, height };
  const scale = zoom * pixelRatio;
  const drawing: Drawing = { bounds, draw: (painter) => drawShapes(painter, shapes, scale) };
  return renderImageUri(kit, drawing, colors, scale);
}
