import { toBase64 } from '@exodus/bytes/base64.js';

/** Byte offsets in a PNG's header chunk, which always comes first. */
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;

export interface PrintDocument {
  html: string;
  orientation: 'portrait' | 'landscape';
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** One page with a heading and the image, turned to suit the image. */
export function createPrintDocument(title: string, png: Uint8Array): PrintDocument {
  const header = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const isWide = header.getUint32(WIDTH_OFFSET) > header.getUint32(HEIGHT_OFFSET);
  const orientation = isWide ? 'landscape' : 'portrait';
  // A height in relation to the width fits A4 and Letter, whatever the web view takes as its viewport.
  const imageHeight = isWide ? '60%' : '120%';
  // The margin is the body's padding, because expo-print on iOS does not apply that of @page.
  const html = `<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(title)}</title>
    <style>
      @page { size: ${orientation}; margin: 0; }
      body { margin: 0; padding: 12mm 12mm 0; font-family: -apple-system, Roboto, sans-serif; }
      h1 { margin: 0 0 3mm; font-size: 12pt; }
      figure { position: relative; margin: 0; padding-top: ${imageHeight}; }
      img { position: absolute; top: 0; width: 100%; height: 100%; object-fit: contain; }
    </style>
  </head>
  <body>
    <h1>${escapeHtml(title)}</h1>
    <figure><img alt="" src="data:image/png;base64,${toBase64(png)}"></figure>
  </body>
</html>`;
  return { html, orientation };
}
