import { HEADLESS_LAYOUT } from '../../../dev/headlessCanvas';
import { A_CENTER, createCanvasHarness, EMPTY_POINT } from '../../../test/support/canvasHarness';
import { buildModel } from '../../../test/support/modelBuilder';

jest.useFakeTimers();

const ORIGIN = { x: 0, y: 0, zoom: 1 };

function createDrawnCanvas(options?: Parameters<typeof createCanvasHarness>[0]) {
  const canvas = createCanvasHarness(options);
  canvas.renderFrame();
  return canvas;
}

describe('while JavaScript stalls', () => {
  it('a drag on empty canvas pans at once', () => {
    const canvas = createDrawnCanvas();

    canvas.blockJsThreadDuring(() => {
      canvas.dragBetween(EMPTY_POINT, { x: 700, y: 650 });
      expect(canvas.getViewport()).toEqual({ x: 200, y: -50, zoom: 1 });
    });

    expect(canvas.controller.toCanvasPoint({ x: 0, y: 0 })).toEqual({ x: 200, y: -50 });
  });

  it('a drag on a node moves the node afterwards and does not pan', () => {
    const canvas = createDrawnCanvas();

    canvas.blockJsThreadDuring(() => canvas.dragBetween(A_CENTER, { x: 170, y: 330 }));

    expect(canvas.getBounds('A')).toMatchObject({ x: 100, y: 300 });
    expect(canvas.getViewport()).toEqual(ORIGIN);
  });

  it('a drag pans from where a node was before it moved', () => {
    const canvas = createDrawnCanvas();
    canvas.dragBetween(A_CENTER, { x: 170, y: 630 });
    canvas.renderFrame();

    canvas.blockJsThreadDuring(() => canvas.dragBetween(A_CENTER, { x: 170, y: 230 }));

    expect(canvas.getViewport()).toEqual({ x: 0, y: -100, zoom: 1 });
  });

  it('a drag on the connect handle connects afterwards', () => {
    const canvas = createDrawnCanvas();
    canvas.tapAt(A_CENTER);
    canvas.renderFrame();

    canvas.blockJsThreadDuring(() => canvas.dragBetween({ x: 276, y: 130 }, { x: 570, y: 430 }));

    expect(canvas.delegate.onConnect).toHaveBeenCalledWith('A-node', 'C-node');
  });

  it('a drag on a node of a read-only canvas pans', () => {
    const canvas = createDrawnCanvas({ isReadOnly: true });

    canvas.blockJsThreadDuring(() => canvas.dragBetween(A_CENTER, { x: 170, y: 330 }));

    expect(canvas.getViewport()).toEqual({ x: 0, y: -200, zoom: 1 });
  });

  it('a pan that a later command replaced is discarded on both threads', () => {
    const canvas = createDrawnCanvas();

    canvas.blockJsThreadDuring(() => {
      canvas.dragBetween(EMPTY_POINT, { x: 700, y: 650 });
      canvas.controller.actions.zoomToFit();
    });

    expect(canvas.getViewport()).toEqual({ x: -227, y: -107, zoom: 1 });
    expect(canvas.controller.toCanvasPoint({ x: 0, y: 0 })).toEqual({ x: -227, y: -107 });
  });
});

describe('with isPanOnly', () => {
  const options = { delegate: { isPanOnly: true } };

  it('a drag on a node pans', () => {
    const canvas = createDrawnCanvas(options);

    canvas.dragBetween(A_CENTER, { x: 170, y: 330 });

    expect(canvas.getViewport()).toEqual({ x: 0, y: -200, zoom: 1 });
    expect(canvas.getBounds('A')).toMatchObject({ x: 100, y: 100 });
  });

  it('a drag after a long press pans', () => {
    const canvas = createDrawnCanvas(options);

    canvas.holdAt(EMPTY_POINT);
    canvas.sendTouch('move', { x: 700, y: 650 });

    expect(canvas.getViewport()).toEqual({ x: 200, y: -50, zoom: 1 });
  });

  it('a tap selects a node without showing handles', () => {
    const canvas = createDrawnCanvas(options);

    canvas.tapAt(A_CENTER);

    expect(canvas.renderFrame()).toMatchObject({ selectedIds: ['A-node'], handles: [] });
  });
});

describe('a view that fits at a zoom of 0.1', () => {
  const contentWidth = (HEADLESS_LAYOUT.size.width - 40) * 10;
  const model = buildModel({
    elements: {
      A: { type: 'ApplicationComponent', x: 0, y: 0 },
      B: { type: 'ApplicationComponent', x: contentWidth - 140, y: 0 },
    },
  });
  const options = { model };

  it('is fitted', () => {
    const canvas = createDrawnCanvas(options);

    canvas.controller.actions.zoomToFit();

    expect(canvas.getViewport().zoom).toBe(0.1);
  });

  it('limits a pinch to that zoom', () => {
    const canvas = createDrawnCanvas(options);

    canvas.sendTouch('down', { x: 100, y: 600 });
    canvas.sendTouch('down', { x: 900, y: 600 }, { id: 1 });
    canvas.sendTouch('move', { x: 110, y: 600 }, { id: 1 });

    expect(canvas.getViewport().zoom).toBe(0.1);
  });
});
