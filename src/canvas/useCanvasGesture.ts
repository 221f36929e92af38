import { useMemo } from 'react';
import { Platform } from 'react-native';
import {
  Gesture,
  PointerType,
  State,
  type GestureTouchEvent,
  type ManualGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { StylusEvent } from '../services/hardwareInput';
import { moveCamera, startMomentum, type AnimatedCamera } from './camera/animatedCamera';
import { getMotionViewport } from './camera/cameraMotion';
import { toStylusInput } from './gestures/palmRejection';
import { trackTouch } from './gestures/touchTracker';
import type {
  CanvasEvent,
  PanDecision,
  TouchInput,
  TouchRules,
  TrackerState,
} from './gestures/touchTypes';
import { updateStrokes } from './ink/updateStrokes';
import type { Ink } from './ink/useInk';

export const CANVAS_GESTURE_TEST_ID = 'diagram-gesture';
const STYLUS = PointerType.STYLUS;
const CANCELLED = State.CANCELLED;
/**
 * On iOS, a manual recogniser stays active after the system cancels its touches. Android reports
 * them from inside its own change of state, where a second change can crash.
 */
const MUST_END_AFTER_CANCEL = Platform.OS === 'ios';

function toTouchInputs(phase: TouchInput['phase'], event: GestureTouchEvent): TouchInput[] {
  'worklet';
  // `pointerType` belongs to the gesture, so it identifies a pointer only when that is alone.
  const isStylus = event.pointerType === STYLUS && event.numberOfTouches === 1;
  const timeMs = Date.now();
  return event.changedTouches.map(({ id, x, y }) => ({
    phase,
    pointer: { id, x, y, timeMs },
    isStylus,
  }));
}

/** Feeds raw touches to the touch tracker on the UI thread, which moves `camera` without waiting for JavaScript. */
export function useCanvasGesture(
  camera: AnimatedCamera,
  rules: SharedValue<TouchRules>,
  panDecision: SharedValue<PanDecision | undefined>,
  { strokes, fadingRange }: Ink,
  handleEvent: (event: CanvasEvent) => void,
): { gesture: ManualGesture; trackStylus: (event: StylusEvent) => void } {
  const trackerState = useSharedValue<TrackerState>({ mode: 'idle' });
  const pressId = useSharedValue(0);

  return useMemo(() => {
    const trackInput = (input: TouchInput) => {
      'worklet';
      const motion = camera.motion.get();
      const previous = trackerState.get();
      const transition = trackTouch(previous, input, {
        motion,
        viewport: getMotionViewport(motion, camera.progress.get()),
        nextPressId: pressId.get() + 1,
        rules: rules.get(),
        panDecision: panDecision.get(),
      });
      const { state, events, momentum } = transition;
      trackerState.set(state);
      if (state.mode === 'inking' || previous.mode === 'inking')
        strokes.set(
          updateStrokes(strokes.get(), previous, transition, fadingRange.get().firstPressId),
        );
      for (const event of events) {
        if (event.type === 'press') pressId.set(event.pressId);
        if ('viewport' in event)
          moveCamera(camera, {
            kind: 'rest',
            commandId: event.commandId,
            viewport: event.viewport,
          });
        scheduleOnRN(handleEvent, event);
      }
      if (momentum) startMomentum(camera, momentum);
    };
    const trackTouches = (phase: TouchInput['phase'], event: GestureTouchEvent) => {
      'worklet';
      for (const input of toTouchInputs(phase, event)) trackInput(input);
    };

    const trackStylus = (event: StylusEvent) => {
      'worklet';
      trackInput(toStylusInput(event));
    };

    const gesture = Gesture.Manual()
      .withTestId(CANVAS_GESTURE_TEST_ID)
      .shouldCancelWhenOutside(false)
      .onTouchesDown((event, manager) => {
        'worklet';
        if (event.numberOfTouches === event.changedTouches.length) {
          // A pointer whose last event was lost would turn every later touch into a pinch.
          trackTouches('cancel', event);
          // An active gesture keeps the screen's back swipe from taking over a drag.
          manager.begin();
          manager.activate();
        }
        trackTouches('down', event);
      })
      .onTouchesMove((event) => {
        'worklet';
        trackTouches('move', event);
      })
      .onTouchesUp((event, manager) => {
        'worklet';
        trackTouches('up', event);
        if (event.numberOfTouches === 0) manager.end();
      })
      .onTouchesCancelled((event, manager) => {
        'worklet';
        trackTouches('cancel', event);
        if (MUST_END_AFTER_CANCEL && event.state !== CANCELLED) manager.end();
      });
    return { gesture, trackStylus };
  }, [camera, rules, panDecision, handleEvent, trackerState, pressId, strokes, fadingRange]);
}
