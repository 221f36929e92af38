import { toBase64 } from '@exodus/bytes/base64.js';
import { imageSize } from 'image-size';

import { MAX_PIXEL_COUNT } from '../../canvas/drawing/imageDecoder';
import type { Gradient } from '../../canvas/drawing/painter';
import type { Bounds, Size } from '../../geometry/bounds';
import { logError } from '../../logging/log';
import type { Image } from '../../model/records';
import { formatNumber } from '../markup';
import { formatBounds, formatPaint } from './svgAttributes';

/** The bitmaps that both Skia and browsers decode. An SVG image could hold scripts and links. */
const MEDIA_TYPES = new Map([
  ['png', 'image/png'],
  ['jpg', 'image/jpeg'],
  ['gif', 'image/gif'],
  ['bmp', 'image/bmp'],
  ['webp', 'image/webp'],
  ['ico', 'image/x-icon'],
]);

export interface ImageHeader extends Size {
  mediaType: string;
}

function readImageHeader({ bytes }: Image): ImageHeader | undefined {
  try {
    const { width, height, type } = imageSize(bytes);
    const mediaType = type && MEDIA_TYPES.get(type);
    const pixelCount = width * height;
    const isDrawable = pixelCount > 0 && pixelCount <= MAX_PIXEL_COUNT;
    return mediaType && isDrawable ? { width, height, mediaType } : undefined;
  } catch (error) {
    logError('Reading the header of an image failed', error);
    return undefined;
  }
}

/** What the drawings of one document refer to. An image is stored once, however many views show it. */
export function createSvgDefinitions() {
  const ids = new Map<unknown, string>();
  const elements: string[] = [];
  const imageHeaders = new Map<Image, ImageHeader | undefined>();

  function addDefinition(key: unknown, formatElement: (id: string) => string): string {
    const existingId = ids.get(key);
    if (existingId !== undefined) return existingId;
    const id = `definition-${ids.size}`;
    ids.set(key, id);
    elements.push(formatElement(id));
    return id;
  }

  return {
    /** Undefined for an image that cannot be embedded. */
    getImageHeader(image: Image): ImageHeader | undefined {
      if (!imageHeaders.has(image)) imageHeaders.set(image, readImageHeader(image));
      return imageHeaders.get(image);
    },

    defineImage: (image: Image, { width, height, mediaType }: ImageHeader) =>
      addDefinition(image, (id) => {
        const uri = `data:${mediaType};base64,${toBase64(image.bytes)}`;
        return `<image id="${id}" width="${width}" height="${height}" preserveAspectRatio="none" xlink:href="${uri}"/>`;
      }),

    defineClip(bounds: Bounds): string {
      const rectangle = `<rect ${formatBounds(bounds)}/>`;
      return addDefinition(rectangle, (id) => `<clipPath id="${id}">${rectangle}</clipPath>`);
    },

    defineGradient({ start, end, colors }: Gradient): string {
      const [x1, y1, x2, y2] = [start.x, start.y, end.x, end.y].map(formatNumber);
      const stops = colors.map(
        (color, offset) => `<stop offset="${offset}"${formatPaint('stop-color', color)}/>`,
      );
      const content = `gradientUnits="userSpaceOnUse" x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}">${stops.join('')}`;
      return addDefinition(
        content,
        (id) => `<linearGradient id="${id}" ${content}</linearGradient>`,
      );
    },

    formatDefinitions: () => (elements.length > 0 ? `<defs>${elements.join('\n')}</defs>` : ''),
  };
}

export type SvgDefinitions = ReturnType<typeof createSvgDefinitions>;
