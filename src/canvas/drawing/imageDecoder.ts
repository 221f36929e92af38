import type { SkImage } from '@shopify/react-native-skia';

import type { Image } from '../../model/records';
import type { SkiaApi } from './skiaApi';

/** A small file can declare a huge image. This many pixels take 128 MB once they are drawn. */
export const MAX_PIXEL_COUNT = 32_000_000;

/** Null for an image that Skia cannot decode, or that is too large. */
export type ImageDecoder = (image: Image) => SkImage | null;

export function createImageDecoder({ Skia }: SkiaApi): ImageDecoder {
  const decodedImages = new WeakMap<Uint8Array, SkImage | null>();

  function decodeBytes(bytes: Uint8Array): SkImage | null {
    if (bytes.length === 0) return null;
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
    return image && image.width() * image.height() <= MAX_PIXEL_COUNT ? image : null;
  }

  return ({ bytes }) => {
    if (!decodedImages.has(bytes)) decodedImages.set(bytes, decodeBytes(bytes));
    return decodedImages.get(bytes) ?? null;
  };
}
