import type { SkImage } from '@shopify/react-native-skia';

import type { ScreenCapture } from '../canvas/canvasContract';
import type { Drawing, DrawingKit } from '../canvas/drawing/drawingKit';
import { drawShape } from '../canvas/drawing/drawShape';
import { createScreenLegendDrawing } from '../canvas/drawing/legendDrawing';
import { getMinFontSize, MIN_LABEL_SCALE, skipSmallText } from '../canvas/drawing/legibleText';
import type { TextStyle } from '../canvas/drawing/painter';
import { buildDrawnShapes } from '../canvas/drawing/viewImages';
import { expandBounds } from '../geometry/bounds';
import { runSubtask, type PausableTask } from '../tasks/pausableTask';
import type { Model } from '../model/records';
import type { ThemeColors } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { createMarginAndLegend, PAPER_COLORS } from './paper';
import type { ViewTitle } from './viewTitle';

/** The texture size that every supported GPU, and so every receiving app, can display. */
const MAX_IMAGE_SIDE = 4096;
const MAX_SCALE = 3;
/** The heading of a wider picture grows with it, so that it can be read when the picture is fitted. */
const HEADING_REFERENCE_WIDTH = 1000;
const MIN_HEADING_WIDTH = 320;
const TITLE_ROW = { top: 14, height: 26, fontSize: 18, weight: 'bold' } as const;
const SUBTITLE_ROW = { top: 40, height: 18, fontSize: 12, weight: 'regular' } as const;

/** Extends `content` upwards by a heading. */
function addHeading(content: Drawing, { title, subtitle }: ViewTitle): Drawing {
  const width = Math.max(content.bounds.width, MIN_HEADING_WIDTH);
  const scale = Math.max(1, width / HEADING_REFERENCE_WIDTH);
  const lastRow = subtitle ? SUBTITLE_ROW : TITLE_ROW;
  const height = (lastRow.top + lastRow.height + SPACING.sm) * scale;
  const { x } = content.bounds;
  const y = content.bounds.y - height;
  const margin = SPACING.lg * scale;
  return {
    bounds: { x, y, width, height: content.bounds.height + height },
    draw(painter, canvas) {
      function drawRow(text: string, row: typeof lastRow, color: string) {
        const style: TextStyle = {
          color,
          fontSize: row.fontSize * scale,
          weight: row.weight,
          align: 'left',
          verticalAlign: 'middle',
        };
        const box = {
          x: x + margin,
          y: y + row.top * scale,
          width: width - 2 * margin,
          height: row.height * scale,
        };
        painter.layOutText(text, style, [box]).draw();
      }

      content.draw(painter, canvas);
      drawRow(title, TITLE_ROW, painter.colors.primaryText);
      if (subtitle) drawRow(subtitle, SUBTITLE_ROW, painter.colors.mutedText);
    },
  };
}

/** A surface that shows `content` on the canvas's background. */
function startOpaqueImage(kit: DrawingKit, content: Drawing, colors: ThemeColors, scale: number) {
  const { painter: fullPainter, canvas, finish } = kit.createSurface(content.bounds, colors, scale);
  const painter = skipSmallText(fullPainter, getMinFontSize(scale));
  painter.drawRectangle(expandBounds(content.bounds, 1 / scale), 0, {
    fill: colors.canvasBackground,
  });
  content.draw(painter, canvas);
  return { painter, finishPng: () => finish((image) => image.encodeToBytes()) };
}

export interface ViewImage {
  png: Uint8Array;
  /** False for a view so large that its labels would be unreadable. */
  hasLabels: boolean;
}

/** A PNG of the whole view and its legend on white paper. Only the final encoding cannot pause. */
export function* renderViewImage(
  kit: DrawingKit,
  model: Model,
  viewId: string,
  heading?: ViewTitle,
): PausableTask<ViewImage> {
  const shapes = yield* runSubtask(buildDrawnShapes(model, viewId), 0, 0.5);
  yield 0.5;
  const content = createMarginAndLegend(model, viewId, shapes);
  const drawing = heading ? addHeading(content, heading) : content;
  const { width, height } = drawing.bounds;
  const scale = Math.min(MAX_SCALE, MAX_IMAGE_SIDE / Math.max(width, height));
  const { painter, finishPng } = startOpaqueImage(kit, drawing, PAPER_COLORS, scale);
  for (const [index, shape] of shapes.entries()) {
    yield 0.5 + (0.5 * index) / shapes.length;
    drawShape(painter, shape);
  }
  return { png: finishPng(), hasLabels: scale >= MIN_LABEL_SCALE };
}

function createCaptureDrawing(kit: DrawingKit, image: SkImage, capture: ScreenCapture): Drawing {
  const { visibleArea: bounds, legend, surfaceWidth } = capture;
  const scale = image.width() / surfaceWidth;
  const source = {
    x: bounds.x * scale,
    y: bounds.y * scale,
    width: bounds.width * scale,
    height: bounds.height * scale,
  };
  return {
    bounds,
    draw(painter, canvas) {
      canvas.drawImageRect(image, source, bounds, kit.api.Skia.Paint());
      if (!legend) return;
      const { width } = createScreenLegendDrawing(legend, bounds.width).bounds;
      const origin = { x: bounds.x + bounds.width - width - SPACING.md, y: bounds.y + SPACING.md };
      createScreenLegendDrawing(legend, bounds.width, origin).draw(painter);
    },
  };
}

/**
 * A PNG of the part of a capture that no panel covered. The legend is drawn here, because a capture
 * on Android draws the surface over every other view.
 */
export function renderScreenImage(
  kit: DrawingKit,
  capture: ScreenCapture,
  heading: ViewTitle,
  colors: ThemeColors,
): Uint8Array {
  const { Skia } = kit.api;
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(capture.png));
  if (!image) throw new TypeError(`capture.png (${capture.png.length} bytes) is not an image`);
  try {
    const drawing = addHeading(createCaptureDrawing(kit, image, capture), heading);
    return startOpaqueImage(kit, drawing, colors, image.width() / capture.surfaceWidth).finishPng();
  } finally {
    image.dispose();
  }
}
