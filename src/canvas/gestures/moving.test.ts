import {
  A_CENTER,
  B_CENTER,
  buildCanvasModel,
  C_CENTER,
  CONNECTION_ID,
  createCanvasHarness,
  EMPTY_POINT,
} from '../../../test/support/canvasHarness';
import { applyOrThrow } from '../../../test/support/modelBuilder';
import type { Command } from '../../model/commands/command';

jest.useFakeTimers();

const SNAP_OFF: Command = { type: 'updateCanvas', fields: { snapToGrid: false } };
const NEST_C_IN_B: Command[] = [
  { type: 'resizeNode', id: 'B-node', bounds: { x: 400, y: 100, width: 400, height: 400 } },
  { type: 'setParent', ids: ['C-node'], parentId: 'B-node' },
];

function createCanvasAfter(commands: Command[]) {
  return createCanvasHarness({ model: applyOrThrow(buildCanvasModel(), commands) });
}

describe('dragging a node', () => {
  it('drops it on the grid', () => {
    const canvas = createCanvasHarness();
    canvas.dragBetween(A_CENTER, { x: 203, y: 277 });
    expect(canvas.getBounds('A')).toMatchObject({ x: 140, y: 240 });
  });

  it('leaves the model unchanged until the drop', () => {
    const canvas = createCanvasHarness();
    canvas.sendTouch('down', A_CENTER);
    canvas.sendTouch('move', { x: 200, y: 300 });
    expect(canvas.getBounds('A')).toMatchObject({ x: 100, y: 100 });
  });

  it('previews the route that the drop produces', () => {
    const geometry = {
      id: CONNECTION_ID,
      sourceAttachment: { x: 170, y: 160 },
      joints: [
        { x: 170, y: 300 },
        { x: 570, y: 300 },
      ],
    };
    const canvas = createCanvasAfter([{ type: 'setGeometry', nodes: [], connections: [geometry] }]);
    canvas.sendTouch('down', A_CENTER);
    canvas.sendTouch('move', { x: 250, y: 170 });
    const previewShapes = canvas.renderFrame()?.shapes;
    canvas.sendTouch('up', { x: 250, y: 170 });
    expect(previewShapes).toEqual([canvas.renderFrame()?.scene.shapes.get(CONNECTION_ID)]);
  });

  it('moves the rest of the selection along', () => {
    const canvas = createCanvasHarness();
    canvas.editor.getState().setSelection(['A-node', 'C-node']);
    canvas.dragBetween(A_CENTER, { x: 210, y: 230 });
    expect(canvas.getBounds('C')).toMatchObject({ x: 540, y: 500 });
  });

  it('aligns it with a neighbour when Snap is off', () => {
    const canvas = createCanvasAfter([SNAP_OFF]);
    canvas.dragBetween(C_CENTER, { x: 573, y: 307 });
    expect(canvas.getBounds('C')).toMatchObject({ x: 500, y: 277 });
  });

  it('shows a guide through the aligned nodes', () => {
    const canvas = createCanvasHarness();
    canvas.sendTouch('down', C_CENTER);
    canvas.sendTouch('move', { x: 570, y: 330 });
    expect(canvas.renderFrame()?.guides).toEqual([
      [
        { x: 570, y: 100 },
        { x: 570, y: 360 },
      ],
    ]);
  });

  it('is cancelled by a second finger', () => {
    const canvas = createCanvasHarness();
    canvas.sendTouch('down', A_CENTER);
    canvas.sendTouch('move', { x: 300, y: 300 });
    canvas.sendTouch('down', EMPTY_POINT, { id: 1 });
    canvas.sendTouch('up', EMPTY_POINT, { id: 1 });
    canvas.sendTouch('up', { x: 300, y: 300 });
    expect(canvas.getBounds('A')).toMatchObject({ x: 100, y: 100 });
  });

  it('is cancelled when something else deletes the node', () => {
    const canvas = createCanvasHarness();
    canvas.sendTouch('down', A_CENTER);
    canvas.sendTouch('move', { x: 300, y: 300 });
    canvas.editor.getState().execute([{ type: 'deleteRecords', ids: ['A'] }], 'agent');
    expect(canvas.renderFrame()?.translated).toBeUndefined();
  });

  it('ignores a hand while a stylus is down', () => {
    const canvas = createCanvasHarness();
    canvas.sendTouch('down', A_CENTER, { isStylus: true });
    canvas.sendTouch('down', EMPTY_POINT, { id: 1 });
    canvas.sendTouch('up', { x: 170, y: 330 });
    expect(canvas.getBounds('A')).toMatchObject({ x: 100, y: 300 });
  });

  it('lets a stylus take over from a resting hand', () => {
    const canvas = createCanvasHarness();
    canvas.sendTouch('down', EMPTY_POINT, { id: 1 });
    canvas.sendTouch('down', A_CENTER, { isStylus: true });
    canvas.sendTouch('up', { x: 170, y: 330 });
    expect(canvas.getBounds('A')).toMatchObject({ x: 100, y: 300 });
  });

  it('pans instead on a read-only canvas', () => {
    const canvas = createCanvasHarness({ isReadOnly: true });
    canvas.dragBetween(A_CENTER, { x: 270, y: 130 });
    expect(canvas.getViewport()).toEqual({ x: -100, y: 0, zoom: 1 });
  });
});

describe('dropping a node', () => {
  it('on another nests it', () => {
    const canvas = createCanvasHarness();
    canvas.dragBetween(C_CENTER, B_CENTER);
    expect(canvas.delegate.onNest.mock.calls).toEqual([[['C-node'], 'B-node']]);
  });

  it('on another makes room for it and for the name', () => {
    const canvas = createCanvasHarness();
    canvas.dragBetween(C_CENTER, B_CENTER);
    expect(canvas.getBounds('B')).toEqual({ x: 480, y: 60, width: 180, height: 120 });
  });

  it('on another is one undo step', () => {
    const canvas = createCanvasHarness();
    canvas.dragBetween(C_CENTER, B_CENTER);
    expect(canvas.editor.getState().history.undoSteps).toHaveLength(1);
  });

  it('outside its parent releases it', () => {
    const canvas = createCanvasAfter(NEST_C_IN_B);
    canvas.dragBetween(C_CENTER, EMPTY_POINT);
    expect(canvas.getModel().nodes.get('C-node')?.parentId).toBeUndefined();
  });
});

describe('dragging a corner handle', () => {
  it('resizes the node', () => {
    const canvas = createCanvasHarness();
    canvas.tapAt(A_CENTER);
    canvas.dragBetween({ x: 245, y: 165 }, { x: 302, y: 208 });
    expect(canvas.getBounds('A')).toEqual({ x: 100, y: 100, width: 200, height: 100 });
  });

  it('stops at the padding around the children', () => {
    const canvas = createCanvasAfter(NEST_C_IN_B);
    canvas.editor.getState().setSelection(['B-node']);
    canvas.dragBetween({ x: 805, y: 505 }, { x: 300, y: 200 });
    expect(canvas.getBounds('B')).toEqual({ x: 400, y: 100, width: 260, height: 380 });
  });

  it('does not take a drag from the body of a node that is small on screen', () => {
    const canvas = createCanvasHarness({ viewport: { x: -400, y: -400, zoom: 0.25 } });
    canvas.editor.getState().setSelection(['A-node']);
    canvas.dragBetween({ x: 155, y: 137 }, { x: 155, y: 187 });
    expect(canvas.getBounds('A')).toEqual({ x: 100, y: 300, width: 140, height: 60 });
  });
});
