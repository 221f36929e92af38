import type {
  SkCanvas,
  SkColor,
  SkPaint,
  SkPath,
  SkPathEffect,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import type { Point } from '../../geometry/bounds';
import type { ThemeColors } from '../../theme/colors';
import { createCache } from './cache';
import type { Appearance, Painter } from './painter';
import { drawPictureAt } from './pictures';
import type { SkiaApi } from './skiaApi';
import { createTextFitter } from './textFitter';

const MAX_CACHED_OBJECT_COUNT = 256;
const VERTICAL_ALIGN_FRACTIONS = { top: 0, middle: 0.5, bottom: 1 };

export type PainterFactory = (canvas: SkCanvas, colors: ThemeColors) => Painter;

/** The painters of one factory share its paints, paths and laid-out texts. */
export function createPainterFactory(api: SkiaApi, fonts: SkTypefaceFontProvider): PainterFactory {
  const { Skia, PaintStyle, StrokeCap, StrokeJoin } = api;
  const fitText = createTextFitter(api, fonts);
  const skiaColors = createCache<SkColor>(MAX_CACHED_OBJECT_COUNT);
  const svgPaths = createCache<SkPath>(MAX_CACHED_OBJECT_COUNT, (path) => path.dispose());
  const dashes = createCache<SkPathEffect>(MAX_CACHED_OBJECT_COUNT, (dash) => dash.dispose());

  const fillPaint = Skia.Paint();
  const strokePaint = Skia.Paint();
  strokePaint.setStyle(PaintStyle.Stroke);
  strokePaint.setStrokeCap(StrokeCap.Round);
  strokePaint.setStrokeJoin(StrokeJoin.Round);

  const getColor = (color: string) => skiaColors.getOrCreate(color, () => Skia.Color(color));
  const getDash = (dash: readonly number[]) =>
    dashes.getOrCreate(dash.join(), () => Skia.PathEffect.MakeDash([...dash]));

  function parseSvgPath(pathData: string): SkPath {
    const path = Skia.Path.MakeFromSVGString(pathData);
    if (!path) throw new SyntaxError(`pathData is not valid SVG path data: ${pathData}`);
    return path;
  }

  function applyPaints({ fill, stroke }: Appearance, draw: (paint: SkPaint) => void): void {
    if (fill) {
      fillPaint.setColor(getColor(fill));
      draw(fillPaint);
    }
    if (stroke) {
      strokePaint.setColor(getColor(stroke.color));
      strokePaint.setStrokeWidth(stroke.width);
      strokePaint.setPathEffect(stroke.dash ? getDash(stroke.dash) : null);
      draw(strokePaint);
    }
  }

  return (canvas, colors) => {
    function drawPoints(points: readonly Point[], isClosed: boolean, appearance: Appearance) {
      const path = Skia.Path.Polygon([...points], isClosed);
      applyPaints(appearance, (paint) => canvas.drawPath(path, paint));
      path.dispose();
    }

    return {
      colors,
      drawRectangle: (rect, radius, appearance) =>
        applyPaints(appearance, (paint) =>
          canvas.drawRRect({ rect, rx: radius, ry: radius }, paint),
        ),
      drawCircle: ({ x, y }, radius, appearance) =>
        applyPaints(appearance, (paint) => canvas.drawCircle(x, y, radius, paint)),
      drawPolyline: (points, stroke) => drawPoints(points, false, { stroke }),
      drawPolygon: (points, appearance) => drawPoints(points, true, appearance),

      drawSvgPath(pathData, origin, scale, appearance) {
        const path = svgPaths.getOrCreate(pathData, () => parseSvgPath(pathData));
        canvas.save();
        canvas.translate(origin.x, origin.y);
        canvas.scale(scale, scale);
        applyPaints(appearance, (paint) => canvas.drawPath(path, paint));
        canvas.restore();
      },

      layOutText(text, style, boxes) {
        const { picture, boxIndex, width, height } = fitText(text, style, boxes);
        const box = boxes[boxIndex] ?? boxes[0];
        const x = style.align === 'center' ? box.x + (box.width - width) / 2 : box.x;
        const y = box.y + (box.height - height) * VERTICAL_ALIGN_FRACTIONS[style.verticalAlign];
        return {
          bounds: { x, y, width, height },
          draw: () => drawPictureAt(canvas, picture, { x: box.x, y }),
        };
      },
    };
  };
}
