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

export interface DrawingKit {
  api: SkiaApi;
  /** Data URIs of small images that many components show. */
  imageUris: Cache<string>;
  /** The caller disposes of the picture. */
  recordPicture(drawing: Drawing, colors: ThemeColors): SkPicture;
  /** Renders on the CPU, so it needs no graphics context. `scale` is pixels per unit. */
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

  return {
    api,
    imageUris: createCache(MAX_CACHED_IMAGE_COUNT),

    recordPicture: ({ bounds, draw }, colors) =>
      recordCanvas(bounds, (canvas) => draw(createPainter(canvas, colors), canvas)),

    renderImage({ bounds, draw }, colors, scale, encode) {
      const width = Math.max(1, Math.round(bounds.width * scale));
      const height = Math.max(1, Math.round(bounds.height * scale));
      const surface = Skia.Surface.Make(width, height);
      if (!surface)
        throw new RangeError(`cannot allocate a surface of ${width} x ${height} pixels`);
      const canvas = surface.getCanvas();
      canvas.clear(Skia.Color('transparent'));
      canvas.scale(scale, scale);
      canvas.translate(-bounds.x, -bounds.y);
      draw(createPainter(canvas, colors), canvas);
      const image = surface.makeImageSnapshot();
      const result = encode(image);
      image.dispose();
      surface.dispose();
      return result;
    },
  };
}
