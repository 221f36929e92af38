import { createPrintDocument } from './printDocument';

function createPngHeader(width: number, height: number): Uint8Array {
  const header = Buffer.alloc(24);
  header.writeUInt32BE(width, 16);
  header.writeUInt32BE(height, 20);
  return new Uint8Array(header);
}

it.each([
  [800, 600, 'landscape'],
  [600, 800, 'portrait'],
])('prints an image of %d x %d in %s', (width, height, orientation) => {
  expect(createPrintDocument('Title', createPngHeader(width, height)).orientation).toBe(
    orientation,
  );
});

it('prints markup in the title as text', () => {
  const { html } = createPrintDocument('<img src="x"> & Co', createPngHeader(1, 1));
  expect(html).toContain('<h1>&#60;img src=&#34;x&#34;&#62; &#38; Co</h1>');
});
