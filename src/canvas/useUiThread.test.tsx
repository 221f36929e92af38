import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';

import { HEADLESS_LAYOUT, createHeadlessDelegate } from '../../dev/headlessCanvas';
import { A_CENTER, buildCanvasModel } from '../../test/support/canvasHarness';
import type { Point } from '../geometry/bounds';
import { createEditorStore } from '../stores/editor/editorStore';
import { createCanvasController } from './canvasController';
import { useUiThread } from './useUiThread';

// Reanimated's own animations run here. Events reach JavaScript in microtasks, so JavaScript
// stalls for as long as a test does not await.
jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });

const PAN_END = { x: 820, y: 600 };
/** The pan itself ends at 80. How much a decay adds depends on the frame rate. */
const MIN_X_AFTER_MOMENTUM = 150;

async function renderCanvas() {
  const editor = createEditorStore(buildCanvasModel(), { tier: 'pro', isReadOnly: false });
  const { activeViewId, setViewport } = editor.getState();
  setViewport(activeViewId, { x: 0, y: 0, zoom: 1 });
  const delegate = { ...createHeadlessDelegate(editor), isMotionReduced: false };
  const { result } = renderHook(() =>
    useUiThread((host) => createCanvasController(editor, host, delegate, HEADLESS_LAYOUT)),
  );
  const { controller, camera, gesture } = result.current;
  const manager = { handlerTag: 0, begin() {}, activate() {}, fail() {}, end: jest.fn() };
  controller.start(() => undefined);
  await jest.advanceTimersByTimeAsync(50);

  function sendTouch(phase: 'Down' | 'Move' | 'Up' | 'Cancelled', { x, y }: Point) {
    const touches = [{ id: 0, x, y, absoluteX: x, absoluteY: y }];
    const event = {
      handlerTag: 0,
      eventType: 1,
      state: State.ACTIVE,
      pointerType: PointerType.TOUCH,
      numberOfTouches: phase === 'Up' ? 0 : 1,
      changedTouches: touches,
      allTouches: touches,
    } as const;
    gesture.handlers[`onTouches${phase}`]?.(event, manager);
  }

  return {
    editor,
    controller,
    manager,
    sendTouch,
    getShownViewport: () => camera.get(),
    getStoredViewport: () => editor.getState().viewports.get(activeViewId),

    tapAt(point: Point) {
      sendTouch('Down', point);
      sendTouch('Up', point);
    },

    /** Pans 80 points to the left at 1 point per millisecond, and leaves the finger down. */
    startFastPan() {
      sendTouch('Down', { x: 900, y: 600 });
      for (let x = 880; x >= PAN_END.x; x -= 20) {
        jest.advanceTimersByTime(20);
        sendTouch('Move', { x, y: 600 });
      }
    },
  };
}

describe('the gesture', () => {
  it('ends with cancelled touches on iOS, and leaves that to the system on Android', async () => {
    const canvas = await renderCanvas();

    canvas.sendTouch('Down', A_CENTER);
    canvas.sendTouch('Cancelled', A_CENTER);

    expect(canvas.manager.end).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });

  it('starts a press, not a pinch, after a touch whose last event was lost', async () => {
    const canvas = await renderCanvas();

    canvas.sendTouch('Down', PAN_END);
    canvas.tapAt(A_CENTER);
    await jest.advanceTimersByTimeAsync(50);

    expect(canvas.editor.getState().selectedIds).toEqual(['A-node']);
  });
});

describe('momentum', () => {
  it('continues a fast pan while JavaScript stalls', async () => {
    const canvas = await renderCanvas();

    canvas.startFastPan();
    canvas.sendTouch('Up', PAN_END);
    jest.advanceTimersByTime(2000);

    expect(canvas.getStoredViewport()).toEqual({ x: 0, y: 0, zoom: 1 });
    expect(canvas.getShownViewport().x).toBeGreaterThan(MIN_X_AFTER_MOMENTUM);
  });

  it('stores the viewport at which it ends', async () => {
    const canvas = await renderCanvas();

    canvas.startFastPan();
    canvas.sendTouch('Up', PAN_END);
    await jest.advanceTimersByTimeAsync(2000);

    expect(canvas.getStoredViewport()?.x).toBeGreaterThan(MIN_X_AFTER_MOMENTUM);
    expect(canvas.getStoredViewport()).toEqual(canvas.getShownViewport());
  });

  it('is absent when the finger rests before it is lifted', async () => {
    const canvas = await renderCanvas();

    canvas.startFastPan();
    jest.advanceTimersByTime(100);
    canvas.sendTouch('Up', PAN_END);
    await jest.advanceTimersByTimeAsync(2000);

    expect(canvas.getShownViewport()).toEqual({ x: 80, y: 0, zoom: 1 });
  });

  it('stops at the next touch, which selects nothing', async () => {
    const canvas = await renderCanvas();
    canvas.startFastPan();
    canvas.sendTouch('Up', PAN_END);

    canvas.tapAt({ x: 490, y: 130 });
    await jest.advanceTimersByTimeAsync(2000);

    expect(canvas.getShownViewport()).toEqual({ x: 80, y: 0, zoom: 1 });
    expect(canvas.editor.getState().selectedIds).toEqual([]);
  });

  it('gives way to a camera command', async () => {
    const canvas = await renderCanvas();
    canvas.startFastPan();
    canvas.sendTouch('Up', PAN_END);
    await jest.advanceTimersByTimeAsync(100);

    canvas.controller.actions.zoomToFit();
    await jest.advanceTimersByTimeAsync(2000);

    expect(canvas.getShownViewport()).toEqual({ x: -227, y: -107, zoom: 1 });
  });
});

describe('a camera animation', () => {
  it('runs while JavaScript stalls', async () => {
    const canvas = await renderCanvas();

    canvas.controller.actions.setZoom(2);
    jest.advanceTimersByTime(100);
    const intermediateZoom = canvas.getShownViewport().zoom;
    jest.advanceTimersByTime(300);

    expect(intermediateZoom).toBeGreaterThan(1);
    expect(intermediateZoom).toBeLessThan(2);
    expect(canvas.getShownViewport().zoom).toBe(2);
  });

  it('ends at its destination on a touch, which hits what is shown there', async () => {
    const canvas = await renderCanvas();
    canvas.controller.actions.zoomToFit();

    canvas.tapAt({ x: A_CENTER.x + 227, y: A_CENTER.y + 107 });
    await jest.advanceTimersByTimeAsync(50);

    expect(canvas.getShownViewport()).toEqual({ x: -227, y: -107, zoom: 1 });
    expect(canvas.editor.getState().selectedIds).toEqual(['A-node']);
  });
});
