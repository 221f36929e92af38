import {
  A_CENTER,
  buildCanvasModel,
  C_CENTER,
  CONNECTION_ID,
  createCanvasHarness,
  EMPTY_POINT,
} from '../../../test/support/canvasHarness';
import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';

jest.useFakeTimers();

const CONNECT_HANDLE = { x: 276, y: 130 };
const JOINT = { x: 360, y: 260 };

function selectNodeA() {
  const canvas = createCanvasHarness();
  canvas.tapAt(A_CENTER);
  return canvas;
}

function selectConnection(joints = [JOINT]) {
  const model = applyOrThrow(buildCanvasModel(), [
    { type: 'setJoints', connectionId: CONNECTION_ID, joints },
  ]);
  const canvas = createCanvasHarness({ model });
  canvas.editor.getState().setSelection([CONNECTION_ID]);
  return canvas;
}

describe('the green "+"', () => {
  it('connects to the node that is tapped next', () => {
    const canvas = selectNodeA();
    canvas.tapAt(CONNECT_HANDLE);
    canvas.tapAt(C_CENTER);
    expect(canvas.delegate.onConnect.mock.calls).toEqual([['A-node', 'C-node']]);
  });

  it('stops waiting after a tap on empty canvas', () => {
    const canvas = selectNodeA();
    canvas.tapAt(CONNECT_HANDLE);
    canvas.tapAt(EMPTY_POINT);
    expect(canvas.delegate.onConnectingChange.mock.calls).toEqual([[true], [false]]);
  });

  it('stops waiting when its node is deleted', () => {
    const canvas = selectNodeA();
    canvas.tapAt(CONNECT_HANDLE);
    canvas.editor.getState().execute([{ type: 'deleteRecords', ids: ['A'] }]);
    expect(canvas.delegate.onConnectingChange).toHaveBeenLastCalledWith(false);
  });

  it('stops waiting when another item becomes the selection', () => {
    const canvas = selectNodeA();
    canvas.tapAt(CONNECT_HANDLE);
    canvas.editor.getState().setSelection(['C-node']);
    expect(canvas.delegate.onConnectingChange).toHaveBeenLastCalledWith(false);
  });

  it('connects an element to itself', () => {
    const canvas = selectNodeA();
    canvas.tapAt(CONNECT_HANDLE);
    canvas.tapAt(A_CENTER);
    expect(canvas.delegate.onConnect.mock.calls).toEqual([['A-node', 'A-node']]);
  });

  it('draws no line from a note to itself', () => {
    const model = buildModel();
    const [viewId] = model.views.keys();
    const note = { id: 'note', viewId, content: { kind: 'note' }, position: { x: 100, y: 100 } };
    const canvas = createCanvasHarness({
      model: applyOrThrow(model, [{ type: 'createNode', ...note }]),
    });
    canvas.tapAt(A_CENTER);
    canvas.controller.actions.startConnecting('note');
    canvas.tapAt(A_CENTER);
    expect(canvas.delegate.onConnect).not.toHaveBeenCalled();
  });

  it('moves to the free side at 50%, where it would cover the neighbour', () => {
    const elements = { A: { type: 'Node', x: 300, y: 100 }, B: { type: 'Node', x: 500, y: 100 } };
    const viewport = { x: 0, y: 0, zoom: 0.5 };
    const canvas = createCanvasHarness({ model: buildModel({ elements }), viewport });
    canvas.editor.getState().setSelection(['A-node']);
    expect(canvas.renderFrame()?.handles[0]?.point).toEqual({ x: 228, y: 130 });
  });

  it('moves to the free side where it would cover the name of a connector', () => {
    const elements = { A: { type: 'Node', x: 300, y: 100 }, B: { type: 'Node', x: 520, y: 100 } };
    const model = applyOrThrow(buildModel({ elements, relationships: [['A', 'flow', 'B']] }), [
      { type: 'updateRelationship', id: 'A-flow-B', fields: { name: 'orders' } },
    ]);
    const canvas = createCanvasHarness({ model });
    canvas.renderFrame();
    canvas.editor.getState().setSelection(['A-node']);
    expect(canvas.renderFrame()?.handles[0]?.point).toEqual({ x: 264, y: 130 });
  });

  it('connects to the node that it is dragged to', () => {
    const canvas = selectNodeA();
    canvas.dragBetween(CONNECT_HANDLE, C_CENTER);
    expect(canvas.delegate.onConnect.mock.calls).toEqual([['A-node', 'C-node']]);
  });

  it('reports a drop on empty canvas', () => {
    const canvas = selectNodeA();
    canvas.dragBetween(CONNECT_HANDLE, EMPTY_POINT);
    expect(canvas.delegate.onConnectToEmpty.mock.calls).toEqual([['A-node', { x: 900, y: 600 }]]);
  });

  it('moves to the left of a node at the right edge', () => {
    const canvas = createCanvasHarness({ viewport: { x: -940, y: 0, zoom: 1 } });
    canvas.editor.getState().setSelection(['A-node']);
    expect(canvas.renderFrame()?.handles[0]?.point).toEqual({ x: 64, y: 130 });
  });

  it('is absent on a read-only canvas', () => {
    const canvas = createCanvasHarness({ isReadOnly: true });
    canvas.tapAt(A_CENTER);
    expect(canvas.renderFrame()?.handles).toEqual([]);
  });
});

describe('the selected connection', () => {
  it('gains a joint when the middle of a segment is dragged', () => {
    const canvas = selectConnection([]);
    canvas.dragBetween({ x: 370, y: 130 }, { x: 373, y: 247 });
    expect(canvas.getJoints()).toEqual([{ x: 380, y: 240 }]);
  });

  it('lets a joint be grabbed from 21 points away', () => {
    const canvas = selectConnection();
    canvas.dragBetween({ x: 360, y: 281 }, { x: 400, y: 321 });
    expect(canvas.getJoints()).toEqual([{ x: 400, y: 300 }]);
  });

  it('plays a haptic when a joint snaps', () => {
    const canvas = selectConnection();
    canvas.dragBetween(JOINT, { x: 400, y: 300 });
    expect(canvas.delegate.playFeedback.mock.calls).toEqual([['snap']]);
  });

  it('loses a joint to a long press', () => {
    const canvas = selectConnection();
    canvas.holdAt(JOINT);
    expect(canvas.getJoints()).toEqual([]);
  });

  it('plays a haptic when a joint is deleted', () => {
    const canvas = selectConnection();
    canvas.holdAt(JOINT);
    expect(canvas.delegate.playFeedback.mock.calls).toEqual([['delete']]);
  });

  it('keeps a joint that rests after it has moved', () => {
    const canvas = selectConnection();
    canvas.sendTouch('down', JOINT);
    canvas.sendTouch('move', { x: 400, y: 300 });
    jest.advanceTimersByTime(2000);
    canvas.sendTouch('up', { x: 400, y: 300 });
    expect(canvas.getJoints()).toEqual([{ x: 400, y: 300 }]);
  });

  it('offers to undo the step that deleted a joint', () => {
    const canvas = selectConnection();
    canvas.holdAt(JOINT);
    const stepId = canvas.editor.getState().history.undoSteps.at(-1).id;
    expect(canvas.delegate.showUndoToast.mock.calls).toEqual([
      [stepId, { tone: 'info', title: 'Joint deleted' }],
    ]);
  });

  it('reports an end that is dragged to another node', () => {
    const canvas = selectConnection([]);
    canvas.dragBetween({ x: 500, y: 130 }, C_CENTER);
    expect(canvas.delegate.onReconnect.mock.calls).toEqual([[CONNECTION_ID, 'target', 'C-node']]);
  });
});
