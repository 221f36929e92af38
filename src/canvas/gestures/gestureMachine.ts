import type { Point } from '../../geometry/bounds';
import { getDistance } from '../../geometry/polyline';
import { isContainerShape } from '../scene/shapes';
import type { Drag, GestureContext, Preview } from './gestureContext';
import { deleteJoint } from './jointDrag';
import { createPress, type Press } from './press';
import { startRectangleDrag } from './rectangleDrag';
import type { TapHandler } from './tapHandler';
import { TOUCH_SLOP } from './touchTracker';
import type { PanDecision } from './touchTypes';

export const LONG_PRESS_DELAY_MS = 500;

/**
 * idle -> pressed -> idle (a tap, or a long press that deletes a joint)
 *                 -> dragging -> idle (committed on release, discarded on cancel)
 */
export type GestureState =
  | { name: 'idle' }
  | { name: 'pressed'; press: Press }
  | { name: 'dragging'; press: Press; drag: Drag; pointer: Point; preview: Preview };

export interface GestureMachineHost {
  getContext(): GestureContext;
  toCanvasPoint(surfacePoint: Point): Point;
  sendPanDecision(decision: PanDecision): void;
  onStateChange(): void;
}

/** The JavaScript thread's half of the gestures. Its input is one pointer, in surface coordinates. */
export interface GestureMachine {
  getState(): GestureState;
  /** With `canInk` the press can only be a tap, because the UI thread turns its movement into ink. */
  press(point: Point, pressId: number, canInk: boolean): void;
  move(point: Point): void;
  release(point: Point): void;
  cancel(): void;
}

export function createGestureMachine(host: GestureMachineHost, taps: TapHandler): GestureMachine {
  let state: GestureState = { name: 'idle' };
  let longPressTimerId: ReturnType<typeof setTimeout> | undefined;

  function enterState(nextState: GestureState): void {
    clearTimeout(longPressTimerId);
    state = nextState;
    host.onStateChange();
  }

  function continueDrag(press: Press, drag: Drag, pointer: Point): void {
    const preview = drag.update(host.toCanvasPoint(pointer));
    enterState({ name: 'dragging', press, drag, pointer, preview });
  }

  function cancel(): void {
    taps.clearLastTap();
    if (state.name !== 'idle') enterState({ name: 'idle' });
  }

  function handleLongPress(press: Press, pressId: number): void {
    const { handle, shape } = press;
    if (handle?.kind === 'joint') {
      cancel();
      deleteJoint(host.getContext, handle);
    } else if (!handle && (!shape || isContainerShape(shape))) {
      const context = host.getContext();
      host.sendPanDecision({ pressId, canPan: false });
      context.delegate.playFeedback('grab');
      continueDrag(press, startRectangleDrag(context, press.canvasPoint), press.surfacePoint);
    }
  }

  function move(point: Point): void {
    if (state.name === 'dragging') return continueDrag(state.press, state.drag, point);
    if (state.name === 'idle' || getDistance(state.press.surfacePoint, point) <= TOUCH_SLOP) return;
    const { press } = state;
    taps.clearLastTap();
    if (press.startDrag) continueDrag(press, press.startDrag(host.getContext()), point);
    else cancel();
  }

  return {
    getState: () => state,
    move,
    cancel,

    press(point, pressId, canInk) {
      const context = host.getContext();
      const isConnecting = taps.getConnectingSourceId() !== undefined;
      const isPanOnly = canInk || isConnecting || !!context.delegate.isPanOnly;
      const press = createPress(context, point, host.toCanvasPoint(point), isPanOnly);
      host.sendPanDecision({ pressId, canPan: !press.startDrag });
      enterState({ name: 'pressed', press });
      if (!isPanOnly)
        longPressTimerId = setTimeout(() => handleLongPress(press, pressId), LONG_PRESS_DELAY_MS);
    },

    release(point) {
      move(point);
      const lastState = state;
      enterState({ name: 'idle' });
      if (lastState.name === 'dragging') lastState.drag.commit();
      if (lastState.name === 'pressed') taps.handleTap(lastState.press);
    },
  };
}
