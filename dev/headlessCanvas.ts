import { DEFAULT_VIEWPORT } from '../src/canvas/camera/camera';
import { createCanvasController, type CanvasLayout } from '../src/canvas/canvasController';
import type { Frame } from '../src/canvas/frame';
import type { CanvasDelegate } from '../src/canvas/gestures/gestureContext';
import {
  trackTouch,
  type TouchInput,
  type TrackerState,
} from '../src/canvas/gestures/touchTracker';
import type { Point } from '../src/geometry/bounds';
import { getFirstView } from '../src/model/queries/queries';
import type { Model, Viewport } from '../src/model/records';
import { createEditorStore } from '../src/stores/editor/editorStore';

const SIZE = { width: 1194, height: 774 };

export const HEADLESS_LAYOUT: CanvasLayout = {
  size: SIZE,
  visibleArea: { x: 0, y: 0, ...SIZE },
  isMeasured: true,
};

interface HeadlessOptions {
  viewport?: Viewport;
  isReadOnly?: boolean;
  delegate?: Partial<CanvasDelegate>;
  onFrame?(frame: Frame): void;
}

/** Node has no animation frames, so this installs them. The returned function runs the pending ones. */
function installAnimationFrames(): () => void {
  const callbacks = new Map<number, () => void>();
  let lastId = 0;
  Object.assign(globalThis, {
    requestAnimationFrame(callback: () => void) {
      lastId += 1;
      callbacks.set(lastId, callback);
      return lastId;
    },
    cancelAnimationFrame: (id: number) => callbacks.delete(id),
  });
  return () => {
    const pendingCallbacks = [...callbacks.values()];
    callbacks.clear();
    for (const callback of pendingCallbacks) callback();
  };
}

/** Both halves of the gesture state machine and a real editor store, with no screen. Points are in surface coordinates. */
export function createHeadlessCanvas(model: Model, options: HeadlessOptions = {}) {
  const { viewport: initialViewport = DEFAULT_VIEWPORT, isReadOnly = false } = options;
  const runFrame = installAnimationFrames();
  const editor = createEditorStore(model, { tier: 'pro', isReadOnly });
  editor.getState().setViewport(getFirstView(model).id, initialViewport);

  const ignoreCall = () => undefined;
  const uiThread = { viewport: initialViewport, pressId: 0, pannablePressId: NaN };
  let trackerState: TrackerState = { mode: 'idle' };
  const controller = createCanvasController(
    editor,
    {
      showViewport: (viewport) => Object.assign(uiThread, { viewport }),
      permitPan: (pannablePressId) => Object.assign(uiThread, { pannablePressId }),
    },
    {
      isAddingToSelection: false,
      isMotionReduced: true,
      execute: editor.getState().execute,
      playFeedback: ignoreCall,
      showToast: ignoreCall,
      onTap: ignoreCall,
      onDoubleTap: ignoreCall,
      onConnectingChange: ignoreCall,
      onConnect: ignoreCall,
      onConnectToEmpty: ignoreCall,
      onReconnect: ignoreCall,
      onNest: ignoreCall,
      onZoomChange: ignoreCall,
      ...options.delegate,
    },
    HEADLESS_LAYOUT,
  );
  controller.start(options.onFrame ?? ignoreCall);

  function sendTouch(phase: TouchInput['phase'], point: Point, { id = 0, isStylus = false } = {}) {
    const { state, events } = trackTouch(
      trackerState,
      { phase, pointer: { id, ...point, timeMs: Date.now() }, isStylus },
      {
        viewport: uiThread.viewport,
        nextPressId: uiThread.pressId + 1,
        canPan: uiThread.pannablePressId === uiThread.pressId,
      },
    );
    trackerState = state;
    for (const event of events) {
      if (event.type === 'press') uiThread.pressId = event.pressId;
      if (event.type === 'camera') uiThread.viewport = event.viewport;
      controller.handleEvent(event);
    }
  }

  return {
    editor,
    controller,
    runFrame,
    sendTouch,
    getViewport: () => uiThread.viewport,

    tapAt(point: Point) {
      sendTouch('down', point);
      sendTouch('up', point);
    },

    dragBetween(from: Point, to: Point) {
      sendTouch('down', from);
      sendTouch('move', to);
      sendTouch('up', to);
    },
  };
}
