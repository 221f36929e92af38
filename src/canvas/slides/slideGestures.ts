import type { Point } from '../../geometry/bounds';
import { TOUCH_SLOP } from '../gestures/touchTracker';
import type { CanvasEvent } from '../gestures/touchTypes';

/** A press without movement shows the pointer after this delay. */
export const HOLD_DURATION_MS = 350;
/** The horizontal distance, in surface points, from which a drag changes the view. */
const MIN_SWIPE_DISTANCE = 60;

interface SlideGestureHost {
  isPointerOn(): boolean;
  /** Keeps the press from panning a view that is zoomed in. */
  preventPan(pressId: number): void;
  /** `point` is in surface coordinates, and undefined when the pointer lifts. */
  onPointerMove(point: Point | undefined): void;
  onSwipeMove(offsetX: number): void;
  onSwipe(direction: 'next' | 'previous'): void;
  onTap(): void;
}

type Press =
  | { mode: 'pending'; start: Point; holdTimeoutId: ReturnType<typeof setTimeout> }
  | { mode: 'swiping'; start: Point }
  | { mode: 'pointing' };

/** Turns the one-pointer events that did not pan into a tap, a swipe or the pointer. */
export function createSlideGestures(host: SlideGestureHost) {
  let press: Press | undefined;

  function setPress(nextPress: Press | undefined): void {
    if (press?.mode === 'pending') clearTimeout(press.holdTimeoutId);
    if (press?.mode === 'pointing') host.onPointerMove(undefined);
    press = nextPress;
  }

  function startPointing(point: Point, pressId: number): void {
    setPress({ mode: 'pointing' });
    host.preventPan(pressId);
    host.onPointerMove(point);
  }

  return {
    startPress({ point, pressId, isStylus }: Extract<CanvasEvent, { type: 'press' }>): void {
      if (isStylus || host.isPointerOn()) return startPointing(point, pressId);
      const holdTimeoutId = setTimeout(() => startPointing(point, pressId), HOLD_DURATION_MS);
      setPress({ mode: 'pending', start: point, holdTimeoutId });
    },

    movePress(point: Point): void {
      if (!press) return;
      if (press.mode === 'pointing') return host.onPointerMove(point);
      const { start } = press;
      const distance = Math.hypot(point.x - start.x, point.y - start.y);
      if (press.mode === 'pending' && distance <= TOUCH_SLOP) return;
      setPress({ mode: 'swiping', start });
      host.onSwipeMove(point.x - start.x);
    },

    releasePress(point: Point): void {
      const released = press;
      setPress(undefined);
      if (released?.mode === 'pending') host.onTap();
      if (released?.mode !== 'swiping') return;
      const offsetX = point.x - released.start.x;
      const offsetY = point.y - released.start.y;
      if (Math.abs(offsetX) >= Math.max(MIN_SWIPE_DISTANCE, Math.abs(offsetY)))
        host.onSwipe(offsetX < 0 ? 'next' : 'previous');
    },

    cancelPress: () => setPress(undefined),
  };
}
