import { loadHeadlessDrawingKit } from '../../dev/headlessDrawingKit';
import { addViewCopy, buildModel } from '../../test/support/modelBuilder';
import type { DrawingKit } from '../canvas/drawing/drawingKit';
import type { Painter } from '../canvas/drawing/painter';
import { getFirstView } from '../model/queries/queries';
import { LIGHT_COLORS } from '../theme/colors';
import { renderScreenImage } from './pictures';
import { getViewTitle } from './viewTitle';

const SURFACE = { x: 0, y: 0, width: 800, height: 400 };
const VISIBLE_AREA = { x: 200, y: 0, width: 400, height: 300 };
const HEADING_HEIGHT = 48;
const BLUE = [0, 0, 255];

let kit: DrawingKit;
beforeAll(async () => {
  kit = await loadHeadlessDrawingKit();
});

/** Shares a capture at 2 pixels per point that is blue in the visible area and red under the panels. */
function shareScreen(legend?) {
  function draw(painter: Painter) {
    painter.drawRectangle(SURFACE, 0, { fill: '#ff0000' });
    painter.drawRectangle(VISIBLE_AREA, 0, { fill: '#0000ff' });
  }
  const png = kit.renderImage({ bounds: SURFACE, draw }, LIGHT_COLORS, 2, (image) =>
    image.encodeToBytes(),
  );
  const capture = { png, surfaceWidth: SURFACE.width, visibleArea: VISIBLE_AREA, legend };
  const { Skia } = kit.api;
  const image = Skia.Image.MakeImageFromEncoded(
    Skia.Data.fromBytes(renderScreenImage(kit, capture, { title: 'Sales' }, LIGHT_COLORS)),
  );
  const pixels = image.readPixels();
  function readColor(x: number, y: number) {
    const offset = ((y + HEADING_HEIGHT) * 2 * image.width() + x * 2) * 4;
    return [...pixels.slice(offset, offset + 3)];
  }
  return { size: [image.width() / 2, image.height() / 2], readColor };
}

it('crops a capture to the visible area, under a heading', () => {
  const { size, readColor } = shareScreen();

  expect(size).toEqual([400, 348]);
  expect(readColor(0, 0)).toEqual(BLUE);
  expect(readColor(399, 299)).toEqual(BLUE);
});

it('draws the legend over the capture', () => {
  const { readColor } = shareScreen({ propertyName: 'Life', scale: 'categories', entries: [] });

  expect(readColor(370, 40)).toEqual([255, 255, 255]);
});

it('titles a view with its name over that of the canvas', () => {
  const model = addViewCopy(buildModel({ name: 'Harbour' }));

  expect(getViewTitle(model, 'copy')).toEqual({ title: 'Copy', subtitle: 'Harbour' });
});

it('titles the only view with the name of the canvas until it is renamed', () => {
  const model = buildModel({ name: 'Harbour' });

  expect(getViewTitle(model, getFirstView(model).id)).toEqual({ title: 'Harbour' });
});
