import type { CanvasEvent } from '../gestures/touchTypes';
import type { CanvasParts } from './canvasParts';

interface TouchCallbacks {
  onChange(): void;
  /** The last pointer has lifted. */
  onTouchEnd(): void;
}

/** Passes an event of the UI thread to the camera, the gesture machine or the ink. */
export function dispatchTouchEvent(
  { state, scenes, camera, cameraCommands, gestures, ink }: CanvasParts,
  { onChange, onTouchEnd }: TouchCallbacks,
  event: CanvasEvent,
): void {
  switch (event.type) {
    case 'press':
      state.touchPhase = 'touching';
      ink.pauseTimeout();
      if (event.stopsMomentum) return;
      // The UI thread may not have received the last command before this press.
      camera.finishAnimation();
      scenes.finishLayoutEffect();
      return gestures.press(event.point, event.pressId, event.canInk);
    case 'inkStart':
      state.touchPhase = 'inking';
      gestures.cancel();
      return onChange();
    case 'inkEnd':
      state.touchPhase = 'touching';
      return ink.addStroke(event.stroke);
    case 'move':
      return gestures.move(event.point);
    case 'release':
      return gestures.release(event.point);
    case 'cancel':
      return gestures.cancel();
    case 'cameraTouch':
      state.touchPhase = 'movingCamera';
      camera.followReport({ ...event, isAnimating: false });
      gestures.cancel();
      return onChange();
    case 'animationFrame':
      camera.followReport({ ...event, isAnimating: true });
      return onChange();
    case 'animationEnd':
      camera.followReport({ ...event, isAnimating: false });
      cameraCommands.storeViewport();
      return onChange();
    case 'end':
      state.touchPhase = 'none';
      ink.restartTimeout();
      cameraCommands.storeViewport();
      onTouchEnd();
      return onChange();
  }
}
