import type { CanvasEvent, Pointer, TrackerContext, TrackerState } from './touchTypes';

/** The two fingers of a pinch land within this time. */
export const MIN_PALM_REST_MS = 300;
/** In surface points. */
const MAX_PALM_DRIFT = 40;
export const STYLUS_IN_HAND_TIMEOUT_MS = 60_000;

/**
 * Gesture Handler reports the type of a gesture's first pointer for all later ones. While a stylus
 * is in use, a `pointer` that lands beside a resting touch is therefore taken to be the stylus.
 */
export function isStylusBesidePalm(
  state: TrackerState,
  pointer: Pointer,
  { lastStylusTimeMs }: TrackerContext,
): boolean {
  'worklet';
  if (state.mode !== 'pressing' && state.mode !== 'panning') return false;
  const drift = Math.hypot(state.pointer.x - state.start.x, state.pointer.y - state.start.y);
  return (
    lastStylusTimeMs !== undefined &&
    pointer.timeMs - lastStylusTimeMs < STYLUS_IN_HAND_TIMEOUT_MS &&
    pointer.timeMs - state.start.timeMs >= MIN_PALM_REST_MS &&
    drift <= MAX_PALM_DRIFT
  );
}

/** The events that cancel the tracked touch and move the camera back to where it found it. */
export function revertTouch(state: TrackerState, { motion }: TrackerContext): CanvasEvent[] {
  'worklet';
  if (state.mode === 'idle') return [];
  if (state.mode === 'pressing' || state.mode === 'inking') return [{ type: 'cancel' }];
  return [
    { type: 'cancel' },
    { type: 'cameraTouch', viewport: state.startViewport, commandId: motion.commandId },
  ];
}
