import type {
  SkCanvas,
  SkColor,
  SkPaint,
  SkPath,
  SkPathEffect,
  SkShader,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import type { Point } from '../../geometry/bounds';
import type { ThemeColors } from '../../theme/colors';
import { createCache } from './cache';
import { createImageDecoder } from './imageDecoder';
import { alignText, type Appearance, type Gradient, type Painter, type Stroke } from './painter';
import { drawPictureAt, type RecordCanvas } from './pictures';
import type { SkiaApi } from './skiaApi';
import { createTextFitter } from './textFitter';

const MAX_CACHED_OBJECT_COUNT = 256;

export type PainterFactory = (canvas: SkCanvas, colors: ThemeColors) => Painter;

/** The painters of one factory share its paints, paths and laid-out texts. */
export function createPainterFactory(
  api: SkiaApi,
  fonts: SkTypefaceFontProvider,
  recordCanvas: RecordCanvas,
): PainterFactory {
  const { Skia, ClipOp, FilterMode, MipmapMode, PaintStyle, StrokeCap, StrokeJoin, TileMode } = api;
  const fitText = createTextFitter(api, fonts, recordCanvas);
  const decodeImage = createImageDecoder(api);
  const skiaColors = createCache<SkColor>(MAX_CACHED_OBJECT_COUNT);
  const svgPaths = createCache<SkPath>(MAX_CACHED_OBJECT_COUNT, (path) => path.dispose());
  const dashes = createCache<SkPathEffect>(MAX_CACHED_OBJECT_COUNT, (dash) => dash.dispose());
  const shaders = createCache<SkShader>(MAX_CACHED_OBJECT_COUNT, (shader) => shader.dispose());

  const fillPaint = Skia.Paint();
  const gradientPaint = Skia.Paint();
  const imagePaint = Skia.Paint();
  const strokePaint = Skia.Paint();
  strokePaint.setStyle(PaintStyle.Stroke);
  strokePaint.setStrokeCap(StrokeCap.Round);
  strokePaint.setStrokeJoin(StrokeJoin.Round);
  let currentStroke: Stroke | undefined;

  const getColor = (color: string) => skiaColors.getOrCreate(color, () => Skia.Color(color));
  const getDash = (dash: readonly number[]) =>
    dashes.getOrCreate(dash.join(), () => Skia.PathEffect.MakeDash([...dash]));
  const getShader = ({ start, end, colors }: Gradient) =>
    shaders.getOrCreate([start.x, start.y, end.x, end.y, ...colors].join(), () =>
      Skia.Shader.MakeLinearGradient(start, end, colors.map(getColor), null, TileMode.Clamp),
    );

  function parseSvgPath(pathData: string): SkPath {
    const path = Skia.Path.MakeFromSVGString(pathData);
    if (!path) throw new SyntaxError(`pathData is not valid SVG path data: ${pathData}`);
    return path;
  }

  /** Each setter is a native call, and successive strokes are mostly alike. */
  function getStrokePaint(stroke: Stroke): SkPaint {
    if (stroke.color !== currentStroke?.color) strokePaint.setColor(getColor(stroke.color));
    if (stroke.width !== currentStroke?.width) strokePaint.setStrokeWidth(stroke.width);
    if (stroke.dash !== currentStroke?.dash)
      strokePaint.setPathEffect(stroke.dash ? getDash(stroke.dash) : null);
    currentStroke = stroke;
    return strokePaint;
  }

  function applyPaints({ fill, stroke }: Appearance, draw: (paint: SkPaint) => void): void {
    if (typeof fill === 'object') {
      gradientPaint.setShader(getShader(fill));
      draw(gradientPaint);
    } else if (fill) {
      fillPaint.setColor(getColor(fill));
      draw(fillPaint);
    }
    if (stroke) draw(getStrokePaint(stroke));
  }

  return (canvas, colors) => {
    function drawPoints(points: readonly Point[], isClosed: boolean, appearance: Appearance) {
      const path = Skia.Path.Polygon(points.slice(), isClosed);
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
      drawPolyline(points, stroke) {
        const start = points[0];
        const end = points[1];
        // Most routes are one segment, which needs no path object.
        if (points.length === 2 && start && end)
          canvas.drawLine(start.x, start.y, end.x, end.y, getStrokePaint(stroke));
        else drawPoints(points, false, { stroke });
      },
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
        const fitted = fitText(text, style, boxes);
        const box = boxes[fitted.boxIndex] ?? boxes[0];
        const bounds = alignText(fitted, box, style);
        return {
          bounds,
          draw: () => drawPictureAt(canvas, fitted.picture, { x: box.x, y: bounds.y }),
        };
      },

      measureImage(image) {
        const decoded = decodeImage(image);
        return decoded ? { width: decoded.width(), height: decoded.height() } : undefined;
      },

      drawImage(image, bounds, clip, opacity) {
        const decoded = decodeImage(image);
        if (!decoded) throw new TypeError(`image ${image.id} cannot be decoded`);
        const source = { x: 0, y: 0, width: decoded.width(), height: decoded.height() };
        imagePaint.setAlphaf(opacity);
        canvas.save();
        canvas.clipRect(clip, ClipOp.Intersect, true);
        canvas.drawImageRectOptions(
          decoded,
          source,
          bounds,
          FilterMode.Linear,
          MipmapMode.Linear,
          imagePaint,
        );
        canvas.restore();
      },
    };
  };
}
