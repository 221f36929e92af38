import { act, fireEvent, screen } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';
import { Dimensions, StyleSheet } from 'react-native';
import { PointerType, State, type ManualGesture } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createCanvasGestures, type CanvasSnapshot } from '../../dev/canvasGestures';
import { LONG_PRESS_DELAY_MS } from '../../src/canvas/gestures/gestureMachine';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/canvas/gestures/tapHandler';
import { CANVAS_GESTURE_TEST_ID } from '../../src/canvas/useCanvasGesture';
import type { Point } from '../../src/geometry/bounds';
import { interpolatePoint } from '../../src/geometry/polyline';
import type { EditorStore } from '../../src/stores/editor/editorStore';

const TOOLBAR_HEIGHT = 60;
const TIMER_MARGIN_MS = 50;
const EVENT_TYPES = { onTouchesDown: 1, onTouchesMove: 2, onTouchesUp: 3 } as const;
const STATE_MANAGER = { handlerTag: 0, begin() {}, activate() {}, fail() {}, end() {} };

/** fireGestureHandler cannot send touch events, so this calls the gesture's own callbacks. */
async function sendTouch(
  callbackName: keyof typeof EVENT_TYPES,
  { x, y }: Point,
  pointerType = PointerType.TOUCH,
): Promise<void> {
  const { handlers, handlerTag } = getByGestureTestId(CANVAS_GESTURE_TEST_ID) as ManualGesture;
  const touches = [{ id: 0, x, y, absoluteX: x, absoluteY: y }];
  const event = {
    handlerTag,
    eventType: EVENT_TYPES[callbackName],
    state: State.ACTIVE,
    pointerType,
    numberOfTouches: callbackName === 'onTouchesUp' ? 0 : 1,
    changedTouches: touches,
    allTouches: touches,
  };
  handlers[callbackName]?.(event, STATE_MANAGER);
  // The event reaches the JavaScript half of the gestures in a microtask.
  await Promise.resolve();
}

/** `points` are in surface coordinates. */
export function drawWithStylus(points: readonly Point[]): Promise<void> {
  return act(async () => {
    // The canvas tells the UI thread with each frame which pointers draw.
    await new Promise(requestAnimationFrame);
    for (const [index, point] of points.entries())
      await sendTouch(index === 0 ? 'onTouchesDown' : 'onTouchesMove', point, PointerType.STYLUS);
    await sendTouch('onTouchesUp', points.at(-1), PointerType.STYLUS);
  });
}

/** Touches on the canvas of the rendered app. */
export function createCanvasDriver(editor: EditorStore) {
  async function readSnapshot(): Promise<CanvasSnapshot> {
    const { width, height } = Dimensions.get('window');
    const layout = { x: 0, y: 0, width, height: height - TOOLBAR_HEIGHT };
    const options = { includeHiddenElements: true };
    const surface = await screen.findByTestId('diagram-canvas', options);
    await act(async () => fireEvent(surface, 'layout', { nativeEvent: { layout } }));

    const area = StyleSheet.flatten(
      screen.getByTestId('diagram-visible-area', options).props.style,
    );
    const visibleArea = { x: area.left, y: area.top, width: area.width, height: area.height };
    const { model, activeViewId: viewId, viewports } = editor.getState();
    const viewport = viewports.get(viewId);
    if (!viewport) throw new Error(`view ${viewId} has no viewport after the layout event`);
    return { model, viewId, viewport, visibleArea, origin: { x: 0, y: 0 } };
  }

  // One act() per gesture keeps slow renders from stretching a tap into a long press.
  return createCanvasGestures({
    readSnapshot,

    tapAt: (point, tapCount) =>
      act(async () => {
        for (let index = 0; index < tapCount; index += 1) {
          await sendTouch('onTouchesDown', point);
          await sendTouch('onTouchesUp', point);
        }
      }),

    longPressAt: (point) =>
      act(async () => {
        await sendTouch('onTouchesDown', point);
        await setTimeout(LONG_PRESS_DELAY_MS + TIMER_MARGIN_MS);
        await sendTouch('onTouchesUp', point);
      }),

    dragBetween: (from, to, { isAfterLongPress }) =>
      act(async () => {
        await sendTouch('onTouchesDown', from);
        if (isAfterLongPress) await setTimeout(LONG_PRESS_DELAY_MS + TIMER_MARGIN_MS);
        await sendTouch('onTouchesMove', interpolatePoint(from, to, 0.5));
        await sendTouch('onTouchesMove', to);
        await sendTouch('onTouchesUp', to);
      }),

    waitForDoubleTapTimeout: () =>
      act(async () => {
        await new Promise(requestAnimationFrame);
        await setTimeout(DOUBLE_TAP_TIMEOUT_MS + TIMER_MARGIN_MS);
      }),
  });
}
