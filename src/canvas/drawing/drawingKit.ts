import type {
  SkCanvas,
  SkData,
  SkImage,
  SkPicture,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import type { Bounds } from '../../geometry/bounds';
import type { ThemeColors } from '../../theme/colors';
import { createCache, type Cache } from './cache';
import type { Painter } from './painter';
import { createRecorderPool } from './pictures';
import type { SkiaApi } from './skiaApi';
import { createPainterFactory } from './skiaPainter';

const MAX_CACHED_IMAGE_COUNT = 400;

export interface Drawing {
  /** The area that the result covers, in the coordinates that `draw` uses. */
  bounds: Bounds;
  draw(painter: Painter, canvas: SkCanvas): void;
}

/** A bitmap that is drawn on the CPU, so that it needs no graphics context. */
interface ImageSurface {
  painter: Painter;
  canvas: SkCanvas;
  /** Also disposes of the surface. */
  finish<Result>(encode: (image: SkImage) => Result): Result;
}

export interface DrawingKit {
  api: SkiaApi;
  /** Data URIs of small images that many components show. */
  imageUris: Cache<string>;
  /** The caller disposes of the picture. */
  recordPicture(drawing: Drawing, colors: ThemeColors): SkPicture;
  /** `scale` is pixels per unit. */
  createSurface(bounds: Bounds, colors: ThemeColors, scale: number): ImageSurface;
  /** Draws on a new surface, and finishes it. */
  renderImage<Result>(
    drawing: Drawing,
    colors: ThemeColors,
    scale: number,
    encode: (image: SkImage) => Result,
  ): Result;
}

export type FontFiles = readonly (readonly [family: string, data: SkData])[];

function registerFonts({ Skia }: SkiaApi, fontFiles: FontFiles): SkTypefaceFontProvider {
  const fonts = Skia.TypefaceFontProvider.Make();
  for (const [family, data] of fontFiles) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) throw new TypeError(`the data of font family ${family} is not a font`);
    fonts.registerFont(typeface, family);
  }
  return fonts;
}

export function createDrawingKit(api: SkiaApi, fontFiles: FontFiles): DrawingKit {
  const { Skia } = api;
  const recordCanvas = createRecorderPool(Skia);
  const createPainter = createPainterFactory(api, registerFonts(api, fontFiles), recordCanvas);

  function createSurface(bounds: Bounds, colors: ThemeColors, scale: number): ImageSurface {
    const width = Math.max(1, Math.round(bounds.width * scale));
    const height = Math.max(1, Math.round(bounds.height * scale));
    const surface = Skia.Surface.Make(width, height);
    if (!surface) throw new RangeError(`cannot allocate a surface of ${width} x ${height} pixels`);
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    canvas.scale(scale, scale);
    canvas.translate(-bounds.x, -bounds.y);
    return {
      painter: createPainter(canvas, colors),
      canvas,
      finish(encode) {
        const image = surface.makeImageSnapshot();
        const result = encode(image);
        image.dispose();
        surface.dispose();
        return result;
      },
    };
  }

  return {
    api,
    imageUris: createCache(MAX_CACHED_IMAGE_COUNT),

    recordPicture: ({ bounds, draw }, colors) =>
      recordCanvas(bounds, (canvas) => draw(createPainter(canvas, colors), canvas)),

    createSurface,

    renderImage({ bounds, draw }, colors, scale, encode) {
      const { painter, canvas, finish } = createSurface(bounds, colors, scale);
      draw(painter, canvas);
      return finish(encode);
    },
  };
}
