import { expandBounds, getCenter, getUnionBounds, type Size } from '../../geometry/bounds';
import { getPropertyLegend } from '../../model/appearance/propertyColoring';
import type { Model } from '../../model/records';
import { LIGHT_COLORS, type ThemeColors } from '../../theme/colors';
import { buildViewShapes } from '../scene/buildShapes';
import { compareStacking, getExtent, isDrawn, type Shape } from '../scene/shapes';
import { WHITE } from './colorMath';
import type { Drawing, DrawingKit } from './drawingKit';
import { drawShape } from './drawShape';
import { createLegendDrawing } from './legendDrawing';
import { getMinFontSize, MIN_LABEL_SCALE, skipSmallText } from './legibleText';
import type { Painter } from './painter';

/** The texture size that every supported GPU, and so every receiving app, can display. */
const MAX_IMAGE_SIDE = 4096;
const MAX_SHARED_SCALE = 3;
const SHARED_MARGIN = 16;
const MAX_THUMBNAIL_ZOOM = 0.6;
const PAPER_COLORS: ThemeColors = { ...LIGHT_COLORS, canvasBackground: WHITE };

export interface ViewImage {
  png: Uint8Array;
  /** False for a view so large that its labels would be unreadable. */
  hasLabels: boolean;
}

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

/** A PNG of the whole view and its legend on white paper. Undefined for an empty view. */
export function renderViewImage(
  kit: DrawingKit,
  model: Model,
  viewId: string,
): ViewImage | undefined {
  const shapes = getDrawnShapes(model, viewId);
  const content = getUnionBounds(shapes.map(getExtent));
  if (!content) return undefined;
  const legend = getPropertyLegend(model, viewId);
  const legendOrigin = { x: content.x + content.width, y: content.y + SHARED_MARGIN };
  const legendDrawing = legend && createLegendDrawing(legend, legendOrigin);
  const union = getUnionBounds([content, legendDrawing?.bounds ?? content]) ?? content;
  const bounds = expandBounds(union, SHARED_MARGIN);
  const scale = Math.min(MAX_SHARED_SCALE, MAX_IMAGE_SIDE / Math.max(bounds.width, bounds.height));

  const drawing: Drawing = {
    bounds,
    draw(painter, canvas) {
      painter.drawRectangle(expandBounds(bounds, 1 / scale), 0, { fill: WHITE });
      drawShapes(painter, shapes, scale);
      legendDrawing?.draw(painter, canvas);
    },
  };
  const png = kit.renderImage(drawing, PAPER_COLORS, scale, (image) => image.encodeToBytes());
  return { png, hasLabels: scale >= MIN_LABEL_SCALE };
}
