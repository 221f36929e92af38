import { HEADLESS_LAYOUT } from '../../../dev/headlessCanvas';
import { A_CENTER, createCanvasHarness, EMPTY_POINT } from '../../../test/support/canvasHarness';
import { getFirstView } from '../../model/queries/queries';

jest.useFakeTimers();

const FAR_VIEWPORT = { x: 5000, y: 0, zoom: 1 };

/** Leaves both fingers down, 100 points apart at first, on either side of (600, 600). */
function pinchTo(canvas: ReturnType<typeof createCanvasHarness>, distance: number) {
  canvas.sendTouch('down', { x: 550, y: 600 });
  canvas.sendTouch('down', { x: 650, y: 600 }, { id: 1 });
  canvas.sendTouch('move', { x: 600 - distance / 2, y: 600 });
  canvas.sendTouch('move', { x: 600 + distance / 2, y: 600 }, { id: 1 });
}

describe('touches', () => {
  it('pan with one finger on empty canvas', () => {
    const canvas = createCanvasHarness();
    canvas.dragBetween(EMPTY_POINT, { x: 700, y: 650 });
    expect(canvas.editor.getState().viewports.get(getFirstView(canvas.getModel()).id)).toEqual({
      x: 200,
      y: -50,
      zoom: 1,
    });
  });

  it('zoom about the fingers', () => {
    const canvas = createCanvasHarness();
    pinchTo(canvas, 200);
    expect(canvas.getViewport()).toEqual({ x: 300, y: 300, zoom: 2 });
  });

  it.each([
    [1000, 4],
    [10, 0.25],
  ])('limit a pinch from 100 to %d points to a zoom of %d', (distance, zoom) => {
    const canvas = createCanvasHarness();
    pinchTo(canvas, distance);
    expect(canvas.getViewport().zoom).toBe(zoom);
  });

  it('start nothing with the finger that remains after a pinch', () => {
    const canvas = createCanvasHarness();
    pinchTo(canvas, 200);
    canvas.sendTouch('up', { x: 700, y: 600 }, { id: 1 });
    canvas.sendTouch('move', { x: 100, y: 100 });
    expect(canvas.getViewport()).toEqual({ x: 300, y: 300, zoom: 2 });
  });

  it('change no store while the camera moves, so React does not render', () => {
    const canvas = createCanvasHarness();
    canvas.tapAt(A_CENTER);
    pinchTo(canvas, 120);
    const listener = jest.fn();
    canvas.editor.subscribe(listener);
    canvas.controller.status.subscribe(listener);
    for (let x = 700; x < 900; x += 10) {
      canvas.sendTouch('move', { x, y: 600 }, { id: 1 });
      canvas.renderFrame();
    }
    expect(listener).not.toHaveBeenCalled();
  });

  it('scroll the canvas while a node is held at the edge', () => {
    const canvas = createCanvasHarness();
    canvas.sendTouch('down', A_CENTER);
    canvas.sendTouch('move', { x: 1194, y: 130 });
    for (let index = 0; index < 10; index += 1) canvas.renderFrame();
    expect(canvas.getViewport().x).toBeCloseTo(112);
  });
});

describe('the camera', () => {
  it('fits the view without enlarging it', () => {
    const canvas = createCanvasHarness({ viewport: { x: 0, y: 0, zoom: 3 } });
    canvas.controller.actions.zoomToFit();
    expect(canvas.getViewport()).toEqual({ x: -227, y: -107, zoom: 1 });
  });

  it('reveals a node that is off screen', () => {
    const canvas = createCanvasHarness({ viewport: FAR_VIEWPORT });
    canvas.editor.getState().revealRecord('A');
    expect(canvas.getViewport()).toEqual({ x: 20, y: 0, zoom: 1 });
  });

  it('pans to a node whose outline the edge cuts off', () => {
    const canvas = createCanvasHarness({ viewport: { x: 100, y: 0, zoom: 1 } });
    canvas.editor.getState().revealRecord('A');
    expect(canvas.getViewport()).toEqual({ x: 20, y: 0, zoom: 1 });
  });

  it('does not move for a node that is on screen', () => {
    const canvas = createCanvasHarness();
    canvas.editor.getState().revealRecord('C');
    expect(canvas.getViewport()).toEqual({ x: 0, y: 0, zoom: 1 });
  });

  it('does not reveal under a finger', () => {
    const canvas = createCanvasHarness({ viewport: FAR_VIEWPORT });
    canvas.sendTouch('down', EMPTY_POINT);
    canvas.editor.getState().requestReveal(['A-node']);
    expect(canvas.getViewport()).toEqual(FAR_VIEWPORT);
  });

  it('arrives at its destination when it animates', () => {
    const canvas = createCanvasHarness({
      viewport: FAR_VIEWPORT,
      delegate: { isMotionReduced: false },
    });
    canvas.editor.getState().revealRecord('A');
    canvas.renderFrame();
    canvas.renderFrame(300);
    expect(canvas.getViewport()).toEqual({ x: 20, y: 0, zoom: 1 });
  });

  it('keeps the selection visible when a panel covers it', () => {
    const canvas = createCanvasHarness();
    canvas.editor.getState().setSelection(['C-node']);
    const visibleArea = { ...HEADLESS_LAYOUT.visibleArea, height: 300 };
    canvas.controller.setLayout({ ...HEADLESS_LAYOUT, visibleArea });
    expect(canvas.getViewport()).toEqual({ x: 0, y: 232, zoom: 1 });
  });

  it('keeps the centre of the visible area when the device is rotated', () => {
    const canvas = createCanvasHarness();
    const size = { width: 834, height: 1134 };
    canvas.controller.setLayout({ ...HEADLESS_LAYOUT, size, visibleArea: { x: 0, y: 0, ...size } });
    expect(canvas.getViewport()).toEqual({ x: 180, y: -180, zoom: 1 });
  });

  it('stays when a panel opens with nothing selected', () => {
    const canvas = createCanvasHarness();
    const visibleArea = { ...HEADLESS_LAYOUT.visibleArea, x: 300, width: 400 };
    canvas.controller.setLayout({ ...HEADLESS_LAYOUT, visibleArea });
    expect(canvas.getViewport()).toEqual({ x: 0, y: 0, zoom: 1 });
  });
});

describe('a new legend on a phone', () => {
  const PHONE_AREA = { x: 0, y: 0, width: 390, height: 300 };

  function createPhoneCanvas() {
    const canvas = createCanvasHarness({ delegate: { isMotionReduced: true } });
    canvas.controller.setLayout({ ...HEADLESS_LAYOUT, visibleArea: PHONE_AREA });
    return canvas;
  }

  function colorView({ editor }) {
    const { execute, activeViewId } = editor.getState();
    execute([{ type: 'updateView', id: activeViewId, fields: { colorPropertyName: 'Cost' } }]);
  }

  it('moves a fitted view below it', () => {
    const canvas = createPhoneCanvas();
    canvas.controller.actions.zoomToFit();

    colorView(canvas);

    const { y, zoom } = canvas.getViewport();
    expect((canvas.getBounds('A').y - y) * zoom).toBeGreaterThan(44);
  });

  it('leaves a view that the user has moved', () => {
    const canvas = createPhoneCanvas();
    const viewport = canvas.getViewport();

    colorView(canvas);

    expect(canvas.getViewport()).toEqual(viewport);
  });
});
