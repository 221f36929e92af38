import type { TrackedStroke, TrackerState, Transition } from '../gestures/touchTypes';

/** `strokes` after a transition from `previous`: with the growing stroke, and without a cancelled one. */
export function updateStrokes(
  strokes: TrackedStroke[],
  previous: TrackerState,
  { state, events }: Transition,
  firstVisiblePressId: number,
): TrackedStroke[] {
  'worklet';
  if (state.mode === 'inking') {
    const earlierStrokes = strokes.filter(
      ({ pressId }) => pressId >= firstVisiblePressId && pressId < state.stroke.pressId,
    );
    return [...earlierStrokes, state.stroke];
  }
  const isCanceled = previous.mode === 'inking' && !events.some(({ type }) => type === 'inkEnd');
  return isCanceled ? strokes.slice(0, -1) : strokes;
}
