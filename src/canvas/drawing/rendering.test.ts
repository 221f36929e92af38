import { generateModel } from '../../../dev/benchmarks/generatedModel';
import { createHeadlessCanvas } from '../../../dev/headlessCanvas';
import { loadHeadlessDrawingKit } from '../../../dev/headlessDrawingKit';
import { A_CENTER, buildCanvasModel } from '../../../test/support/canvasHarness';
import { buildModel } from '../../../test/support/modelBuilder';
import { containsBounds, type Bounds } from '../../geometry/bounds';
import { runTask } from '../../tasks/pausableTask';
import { FIGURES } from '../../model/appearance/style';
import { getFirstView } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import { ELEMENT_TYPES, isJunctionType } from '../../notation/elementTypes';
import { LIGHT_COLORS } from '../../theme/colors';
import type { Frame } from '../frame';
import type { NodeShape } from '../scene/shapes';
import { createDrawingKit, type DrawingKit } from './drawingKit';
import { createFrameRecorder, type FrameRecorder } from './frameRecorder';
import { drawNode } from './nodes/drawNode';
import type { Painter } from './painter';
import { renderViewImage } from '../../publishing/pictures';

const ARCHI_BOUNDS = { x: 0, y: 0, width: 120, height: 55 };
const NODE: NodeShape = {
  kind: 'node',
  id: 'node',
  nodeType: 'Node',
  label: '',
  bounds: ARCHI_BOUNDS,
  stackingOrder: [],
};

let kit: DrawingKit;
beforeAll(async () => {
  kit = await loadHeadlessDrawingKit();
});

function renderFrame(recorder: FrameRecorder, frame: Frame): string {
  const picture = recorder.recordFrame(frame);
  return kit.renderImage(
    { bounds: frame.surfaceBounds, draw: (_, canvas) => canvas.drawPicture(picture) },
    LIGHT_COLORS,
    0.5,
    (image) => image.encodeToBase64(),
  );
}

function captureFrame(model: Model): Frame {
  const onFrame = jest.fn();
  createHeadlessCanvas(model, { onFrame }).runFrame();
  return onFrame.mock.lastCall[0];
}

function measureLabel(label: string, overrides?: Partial<NodeShape>): Bounds | undefined {
  let labelBounds: Bounds | undefined;
  function drawMeasured(painter: Painter) {
    const layOutText: Painter['layOutText'] = (...parameters) => {
      const layout = painter.layOutText(...parameters);
      labelBounds = layout.bounds;
      return layout;
    };
    drawNode({ ...painter, layOutText }, { ...NODE, label, ...overrides });
  }
  kit.recordPicture({ bounds: ARCHI_BOUNDS, draw: drawMeasured }, LIGHT_COLORS);
  return labelBounds;
}

function renderSharedImage(model: Model): Buffer {
  return Buffer.from(runTask(renderViewImage(kit, model, getFirstView(model).id)).png);
}

it.each(['CRM', 'Customer Relationship Management System', 'W'.repeat(120), 'word '.repeat(24)])(
  'fits the name "%s" into a box of 120 x 55',
  (label) => {
    const bounds = measureLabel(label);
    expect(bounds && bounds.width > 0 && containsBounds(ARCHI_BOUNDS, bounds)).toBe(true);
  },
);

it('breaks no word to make a name fit', () => {
  const twoLinesHeight = 34;
  const bounds = measureLabel('Application Component', { style: { font: { size: 14 } } });
  expect(bounds?.height).toBeLessThanOrEqual(twoLinesHeight);
});

it('keeps the name of a container above a child that starts 16 units below its top', () => {
  const bounds = measureLabel('Billing', { headerHeight: 16 });
  expect(bounds && bounds.y + bounds.height).toBeLessThanOrEqual(16);
});

it('shows the same pixels from cached tiles as from new ones, during and after a drag', () => {
  const recorder = createFrameRecorder(kit, LIGHT_COLORS);
  const matches: boolean[] = [];
  const canvas = createHeadlessCanvas(buildCanvasModel(), {
    onFrame(frame) {
      const freshImage = renderFrame(createFrameRecorder(kit, LIGHT_COLORS), frame);
      matches.push(renderFrame(recorder, frame) === freshImage);
    },
  });
  const steps = [
    () => canvas.sendTouch('down', A_CENTER),
    () => canvas.sendTouch('move', { x: 900, y: 700 }),
    () => canvas.sendTouch('up', { x: 900, y: 700 }),
    () => canvas.editor.getState().undo(),
  ];

  for (const runStep of steps) {
    runStep();
    canvas.runFrame();
  }

  expect(matches).toEqual([true, true, true, true]);
});

it('records as many pictures for a view of 3,000 nodes as for one of 300', () => {
  function countPictures(elementCount: number): number {
    const recordPicture = jest.fn(kit.recordPicture);
    const recorder = createFrameRecorder({ ...kit, recordPicture }, LIGHT_COLORS);
    createHeadlessCanvas(generateModel({ elementCount }), {
      onFrame: recorder.recordFrame,
    }).runFrame();
    return recordPicture.mock.calls.length;
  }

  expect(countPictures(3000)).toBe(countPictures(300));
});

it.each([
  { zoom: 1, hasDetail: true },
  { zoom: 0.1, hasDetail: false },
])('draws glyphs at a zoom of $zoom: $hasDetail', ({ zoom, hasDetail }) => {
  const drawSvgPath = jest.fn();
  const recordPicture = ({ bounds, draw }, colors) =>
    kit.recordPicture(
      { bounds, draw: (painter, canvas) => draw({ ...painter, drawSvgPath }, canvas) },
      colors,
    );
  const recorder = createFrameRecorder({ ...kit, recordPicture }, LIGHT_COLORS);

  recorder.recordFrame({ ...captureFrame(buildCanvasModel()), zoom });

  expect(drawSvgPath.mock.calls.length > 0).toBe(hasDetail);
});

it('records nothing during a pan that reaches no new tile', () => {
  const recorder = createFrameRecorder(kit, LIGHT_COLORS);
  const frame = captureFrame(buildCanvasModel());
  recorder.recordFrame(frame);

  const surfaceBounds = { ...frame.surfaceBounds, x: frame.surfaceBounds.x + 10 };

  expect(recorder.recordFrame({ ...frame, surfaceBounds })).toBeUndefined();
});

it.each([
  ['a pan to new tiles', { surfaceBounds: { x: 2000, y: 0, width: 800, height: 600 } }],
  ['a selection', { selectedIds: ['A-node'] }],
  ['a changed shape', { dirtyAreas: [ARCHI_BOUNDS] }],
])('records again after %s', (_, change) => {
  const recorder = createFrameRecorder(kit, LIGHT_COLORS);
  const frame = captureFrame(buildCanvasModel());
  recorder.recordFrame(frame);

  expect(recorder.recordFrame({ ...frame, ...change })).toBeDefined();
});

it('creates two recorders for all the tiles and labels of a frame', () => {
  const PictureRecorder = jest.fn(kit.api.Skia.PictureRecorder);
  const countingKit = createDrawingKit(
    { ...kit.api, Skia: { ...kit.api.Skia, PictureRecorder } },
    [],
  );

  createFrameRecorder(countingKit, LIGHT_COLORS).recordFrame(
    captureFrame(generateModel({ elementCount: 100 })),
  );

  expect(PictureRecorder).toHaveBeenCalledTimes(2);
});

it.each([
  { elementCount: 3, zoom: 0.25, hasParagraphs: true },
  { elementCount: 3, zoom: 0.15, hasParagraphs: false },
  { elementCount: 310, zoom: 0.25, hasParagraphs: false },
])(
  'builds paragraphs for $elementCount nodes at a zoom of $zoom: $hasParagraphs',
  ({ elementCount, zoom, hasParagraphs }) => {
    const ParagraphBuilder = {
      Make: jest.fn((...args) => kit.api.Skia.ParagraphBuilder.Make(...args)),
    };
    const countingKit = createDrawingKit(
      { ...kit.api, Skia: { ...kit.api.Skia, ParagraphBuilder } },
      [],
    );

    createFrameRecorder(countingKit, LIGHT_COLORS).recordFrame({
      ...captureFrame(generateModel({ elementCount })),
      zoom,
    });

    expect(ParagraphBuilder.Make.mock.calls.length > 0).toBe(hasParagraphs);
  },
);

it('draws the labels again after zooming in', () => {
  const recorder = createFrameRecorder(kit, LIGHT_COLORS);
  const frame = captureFrame(buildCanvasModel());
  recorder.recordFrame({ ...frame, zoom: 0.15 });

  expect(renderFrame(recorder, frame)).toBe(
    renderFrame(createFrameRecorder(kit, LIGHT_COLORS), frame),
  );
});

it.each(FIGURES.filter((figure) => figure !== 'image'))(
  'keeps the label of every type inside the figure %s',
  (figure) => {
    const types = ELEMENT_TYPES.filter((type) => !isJunctionType(type));
    const overflowingTypes = types.filter(
      (nodeType) =>
        !containsBounds(
          ARCHI_BOUNDS,
          measureLabel('Order handling', { nodeType, style: { figure } }),
        ),
    );
    expect(overflowingTypes).toEqual([]);
  },
);

it('puts a label where its alignment and position say', () => {
  const { x, y, width, height } = measureLabel('CRM', {
    style: { textAlignment: 'right', textPosition: 'bottom' },
  });
  expect([x + width, y + height].map(Math.round)).toEqual([115, 48]);
});

it('moves a name aside for an image at its left', () => {
  const style = { imagePosition: 'left', textAlignment: 'left' } as const;
  const placeholderRight = 23;
  expect(measureLabel('Underwriting', { style, image: {} }).x).toBeGreaterThan(placeholderRight);
});

describe('an image', () => {
  function renderImageNode(bytes?: Uint8Array): string {
    const image = { record: bytes && { id: 'logo', mediaType: 'image/png', bytes } };
    const shape = { ...NODE, nodeType: 'note', style: { figure: 'image' }, image };
    const drawing = { bounds: ARCHI_BOUNDS, draw: (painter) => drawNode(painter, shape) };
    return kit.renderImage(drawing, LIGHT_COLORS, 1, (result) => result.encodeToBase64());
  }

  it('is drawn when it can be decoded', () => {
    expect(renderImageNode(renderSharedImage(buildCanvasModel()))).not.toBe(renderImageNode());
  });

  it.each([[[]], [[1, 2, 3]], [[0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10]]])(
    'of the bytes %j is drawn as the placeholder of a missing one',
    (bytes) => {
      expect(renderImageNode(Uint8Array.from(bytes))).toBe(renderImageNode());
    },
  );
});

it('draws every element type', () => {
  const model = buildModel({
    elements: Object.fromEntries(ELEMENT_TYPES.map((type) => [type, type])),
  });
  expect(renderSharedImage(model).toString('latin1', 1, 4)).toBe('PNG');
});

it('keeps a shared image within 4,096 pixels', () => {
  const model = buildModel({ elements: { A: 'Node', B: { type: 'Node', x: 30_000, y: 0 } } });
  const widthOffset = 16;
  expect(renderSharedImage(model).readUInt32BE(widthOffset)).toBe(4096);
});

it.each([
  [12_000, true],
  [13_000, false],
])('reports for a shared view of %d units that hasLabels is %s', (x, hasLabels) => {
  const model = buildModel({ elements: { A: 'Node', B: { type: 'Node', x, y: 0 } } });
  expect(runTask(renderViewImage(kit, model, getFirstView(model).id)).hasLabels).toBe(hasLabels);
});

describe('marks', () => {
  const frame = captureFrame(buildCanvasModel());
  const markElement = (id, mark) => ({ ...frame, marks: { byId: new Map([[id, mark]]) } });
  const renderWithNewRecorder = (shown) =>
    renderFrame(createFrameRecorder(kit, LIGHT_COLORS), shown);

  it('reach the node of a marked element', () => {
    const mark = { tone: 'success', badge: '+', outline: 'solid' };

    expect(renderWithNewRecorder(markElement('A', mark))).not.toBe(renderWithNewRecorder(frame));
    expect(renderWithNewRecorder(markElement('A', mark))).toBe(
      renderWithNewRecorder(markElement('A-node', mark)),
    );
  });

  it('replace the cached tiles when they change', () => {
    const recorder = createFrameRecorder(kit, LIGHT_COLORS);
    const dimmed = markElement('B', { tone: 'error', isDimmed: true });
    renderFrame(recorder, markElement('A', { tone: 'error', isDimmed: true }));

    expect(renderFrame(recorder, { ...dimmed, dirtyAreas: [] })).toBe(
      renderWithNewRecorder(dimmed),
    );
  });
});
