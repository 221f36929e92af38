import { DEFAULT_VIEWPORT } from '../src/canvas/camera/camera';
import type { CanvasController, CanvasHost } from '../src/canvas/canvasController';
import { getMotionViewport, type CameraMotion } from '../src/canvas/camera/cameraMotion';
import { INITIAL_TOUCH_RULES } from '../src/canvas/gestures/touchRules';
import { trackTouch } from '../src/canvas/gestures/touchTracker';
import type {
  CanvasEvent,
  PanDecision,
  TouchInput,
  TrackerState,
} from '../src/canvas/gestures/touchTypes';
import type { Point } from '../src/geometry/bounds';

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

/**
 * The UI thread's half of the gesture state machine, connected to a controller. Points are in surface
 * coordinates. Reanimated is absent: a camera animation ends at the next frame, and a pan has no momentum.
 */
export function createHeadlessUiThread<Controller extends Pick<CanvasController, 'handleEvent'>>(
  createController: (host: CanvasHost) => Controller,
  initialViewport = DEFAULT_VIEWPORT,
) {
  const runAnimationFrame = installAnimationFrames();
  let motion: CameraMotion = { kind: 'rest', commandId: 0, viewport: initialViewport };
  let rules = INITIAL_TOUCH_RULES;
  let panDecision: PanDecision | undefined;
  let pressId = 0;
  let lastFadedPressId = 0;
  let delayedEvents: CanvasEvent[] | undefined;
  let trackerState: TrackerState = { mode: 'idle' };
  const controller = createController({
    moveCamera: (command) => void (motion = command),
    sendTouchRules: (nextRules) => void (rules = nextRules),
    sendPanDecision: (decision) => void (panDecision = decision),
    fadeStrokes: (_firstPressId, lastPressId) => void (lastFadedPressId = lastPressId),
  });

  const getViewport = () => getMotionViewport(motion, 0);

  function runFrame(): void {
    if (motion.kind === 'timing') {
      const end = { commandId: motion.commandId, viewport: motion.to };
      motion = { kind: 'rest', ...end };
      controller.handleEvent({ type: 'animationEnd', ...end });
    }
    runAnimationFrame();
  }

  function sendTouch(phase: TouchInput['phase'], point: Point, { id = 0, isStylus = false } = {}) {
    const { state, events } = trackTouch(
      trackerState,
      { phase, pointer: { id, ...point, timeMs: Date.now() }, isStylus },
      {
        motion,
        viewport: getViewport(),
        nextPressId: pressId + 1,
        rules,
        panDecision,
      },
    );
    trackerState = state;
    for (const event of events) {
      if (event.type === 'press') pressId = event.pressId;
      if ('viewport' in event)
        motion = { kind: 'rest', commandId: event.commandId, viewport: event.viewport };
      if (delayedEvents) delayedEvents.push(event);
      else controller.handleEvent(event);
    }
  }

  return {
    controller,
    runFrame,
    sendTouch,
    getViewport,
    hasLastStrokeFaded: () => lastFadedPressId === pressId,

    /** The JavaScript half receives no touch event until `sendTouches` returns. */
    blockJsThreadDuring(sendTouches: () => void) {
      const events: CanvasEvent[] = [];
      delayedEvents = events;
      sendTouches();
      delayedEvents = undefined;
      for (const event of events) controller.handleEvent(event);
    },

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
