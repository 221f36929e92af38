import { createHeadlessCanvas } from '../../dev/headlessCanvas';
import type { Frame } from '../../src/canvas/frame';
import { LONG_PRESS_DELAY_MS } from '../../src/canvas/gestures/gestureMachine';
import { pickBounds, type Point } from '../../src/geometry/bounds';
import type { Model } from '../../src/model/records';
import { buildModel } from './modelBuilder';

export const CONNECTION_ID = 'A-flow-B-connection';
export const A_CENTER = { x: 170, y: 130 };
export const B_CENTER = { x: 570, y: 130 };
export const C_CENTER = { x: 570, y: 430 };
export const EMPTY_POINT = { x: 900, y: 600 };

/** Three nodes of 140 x 60, and a flow from (240, 130) on A to (500, 130) on B. */
export function buildCanvasModel(): Model {
  return buildModel({
    elements: {
      A: { type: 'ApplicationComponent', x: 100, y: 100 },
      B: { type: 'ApplicationComponent', x: 500, y: 100 },
      C: { type: 'ApplicationComponent', x: 500, y: 400 },
    },
    relationships: [['A', 'flow', 'B']],
  });
}

/** A headless canvas with mock callbacks, for tests that use fake timers. */
export function createCanvasHarness({
  model = buildCanvasModel(),
  ...options
}: Parameters<typeof createHeadlessCanvas>[1] & { model?: Model } = {}) {
  const delegate = {
    playFeedback: jest.fn(),
    showUndoToast: jest.fn(),
    onDoubleTap: jest.fn(),
    onConnectingChange: jest.fn(),
    onConnect: jest.fn(),
    onConnectToEmpty: jest.fn(),
    onReconnect: jest.fn(),
    onNest: jest.fn(),
  };
  const frames: Frame[] = [];
  const canvas = createHeadlessCanvas(model, {
    ...options,
    delegate: { ...delegate, ...options.delegate },
    onFrame: (frame) => frames.push(frame),
  });
  const getModel = () => canvas.editor.getState().model;

  return {
    ...canvas,
    delegate,
    getModel,
    getSelectedIds: () => canvas.editor.getState().selectedIds,
    getJoints: () => getModel().connections.get(CONNECTION_ID)?.joints,

    getBounds(name: string) {
      const node = getModel().nodes.get(`${name}-node`);
      return node && pickBounds(node);
    },

    /** Leaves the finger down. */
    holdAt(point: Point) {
      canvas.sendTouch('down', point);
      jest.advanceTimersByTime(LONG_PRESS_DELAY_MS);
    },

    /** Lets time pass, and returns the latest frame. */
    renderFrame(elapsedMs = 16) {
      jest.advanceTimersByTime(elapsedMs);
      canvas.runFrame();
      return frames.at(-1);
    },
  };
}
