import {
  A_CENTER,
  B_CENTER,
  buildCanvasModel,
  CONNECTION_ID,
  createCanvasHarness,
  EMPTY_POINT,
} from '../../../test/support/canvasHarness';
import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';

jest.useFakeTimers();

describe('a tap', () => {
  it('selects a node', () => {
    const canvas = createCanvasHarness();
    canvas.tapAt(A_CENTER);
    expect(canvas.getSelectedIds()).toEqual(['A-node']);
  });

  it('selects a connection from 20 points away', () => {
    const canvas = createCanvasHarness();
    canvas.tapAt({ x: 370, y: 150 });
    expect(canvas.getSelectedIds()).toEqual([CONNECTION_ID]);
  });

  it('clears the selection on empty canvas', () => {
    const canvas = createCanvasHarness();
    canvas.tapAt(A_CENTER);
    canvas.tapAt(EMPTY_POINT);
    expect(canvas.getSelectedIds()).toEqual([]);
  });

  it('reaches a junction through a 44 point target', () => {
    const model = buildModel({ elements: { J: { type: 'AndJunction', x: 100, y: 100 } } });
    const canvas = createCanvasHarness({ model });
    canvas.tapAt({ x: 131, y: 110 });
    expect(canvas.getSelectedIds()).toEqual(['J-node']);
  });

  it('survives a rename that the touch itself causes by ending an edit', () => {
    const canvas = createCanvasHarness();
    canvas.sendTouch('down', B_CENTER);
    canvas.editor.getState().execute([{ type: 'updateElement', id: 'A', fields: { name: 'CRM' } }]);
    canvas.sendTouch('up', B_CENTER);
    expect(canvas.getSelectedIds()).toEqual(['B-node']);
  });

  it('toggles an item while adding to the selection', () => {
    const canvas = createCanvasHarness({ delegate: { isAddingToSelection: true } });
    for (const point of [A_CENTER, B_CENTER, A_CENTER]) canvas.tapAt(point);
    expect(canvas.getSelectedIds()).toEqual(['B-node']);
  });
});

describe('a second tap', () => {
  it('is a double tap on the same node', () => {
    const canvas = createCanvasHarness();
    canvas.tapAt(A_CENTER);
    canvas.tapAt(A_CENTER);
    expect(canvas.delegate.onDoubleTap.mock.calls).toEqual([['A-node']]);
  });

  it('is a double tap on a connection, although a handle has appeared there', () => {
    const canvas = createCanvasHarness();
    canvas.tapAt({ x: 370, y: 130 });
    canvas.tapAt({ x: 370, y: 130 });
    expect(canvas.delegate.onDoubleTap.mock.calls).toEqual([[CONNECTION_ID]]);
  });

  it('is a single tap after the timeout', () => {
    const canvas = createCanvasHarness();
    canvas.tapAt(A_CENTER);
    canvas.renderFrame();
    jest.advanceTimersByTime(400);
    canvas.tapAt(A_CENTER);
    expect(canvas.delegate.onDoubleTap).not.toHaveBeenCalled();
  });
});

describe('a drag after a long press', () => {
  it('selects the nodes that the rectangle touches', () => {
    const canvas = createCanvasHarness();
    canvas.holdAt({ x: 700, y: 60 });
    canvas.sendTouch('up', { x: 600, y: 420 });
    expect([...canvas.getSelectedIds()].sort()).toEqual(['B-node', 'C-node']);
  });

  it('does not pan', () => {
    const canvas = createCanvasHarness();
    canvas.holdAt(EMPTY_POINT);
    canvas.sendTouch('move', { x: 600, y: 420 });
    expect(canvas.getViewport()).toEqual({ x: 0, y: 0, zoom: 1 });
  });

  it('selects only the children when it stays inside their container', () => {
    const model = applyOrThrow(buildCanvasModel(), [
      { type: 'resizeNode', id: 'B-node', bounds: { x: 400, y: 100, width: 400, height: 400 } },
      { type: 'setParent', ids: ['C-node'], parentId: 'B-node' },
    ]);
    const canvas = createCanvasHarness({ model });
    canvas.holdAt({ x: 700, y: 300 });
    canvas.sendTouch('up', { x: 480, y: 480 });
    expect(canvas.getSelectedIds()).toEqual(['C-node']);
  });
});
