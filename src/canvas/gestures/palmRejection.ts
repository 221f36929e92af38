import type { StylusEvent } from '../../services/hardwareInput';
import type { CanvasEvent, TouchInput, TrackerContext, TrackerState } from './touchTypes';

/** Gesture Handler's ids start at 0, and it uses -1 for an unknown touch. */
const STYLUS_POINTER_ID = -2;

export function toStylusInput({ phase, x, y }: StylusEvent): TouchInput {
  'worklet';
  return { phase, pointer: { id: STYLUS_POINTER_ID, x, y, timeMs: Date.now() }, isStylus: true };
}

/**
 * While a stylus is tracked, any other pointer is a palm, or the same stylus from a second source:
 * Gesture Handler and the pointer area can both report it.
 */
export function isRejectedInput(state: TrackerState, { pointer }: TouchInput): boolean {
  'worklet';
  return 'isStylus' in state && state.isStylus && state.pointer.id !== pointer.id;
}

/** The events that cancel the tracked touch and restore its `startViewport`. */
export function revertTouch(state: TrackerState, { motion }: TrackerContext): CanvasEvent[] {
  'worklet';
  if (state.mode === 'idle') return [];
  if (state.mode === 'pressing' || state.mode === 'inking') return [{ type: 'cancel' }];
  return [
    { type: 'cancel' },
    { type: 'cameraTouch', viewport: state.startViewport, commandId: motion.commandId },
  ];
}
