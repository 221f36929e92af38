import { interpretInk, type SketchIntent } from '../../sketch/interpretInk';
import type { GestureContext } from '../gestures/gestureContext';
import type { TrackedStroke } from '../gestures/touchTypes';
import { getSketchView } from './sketchView';

/** How long unrecognized strokes are kept for the remaining strokes of a box. */
export const NEXT_STROKE_TIMEOUT_MS = 900;
/** Four sides and one correction. */
const MAX_BOX_STROKE_COUNT = 5;

/** Collects strokes until they are recognized or time out, and then fades them. */
export function createInkSession(
  getContext: () => GestureContext,
  fadeStrokes: (firstPressId: number, lastPressId: number) => void,
) {
  let pendingStrokes: TrackedStroke[] = [];
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function clearStrokes(): void {
    clearTimeout(timeoutId);
    const [first, last] = [pendingStrokes[0], pendingStrokes.at(-1)];
    if (first && last) fadeStrokes(first.pressId, last.pressId);
    pendingStrokes = [];
  }

  /** Interprets each suffix of the strokes, longest first, so that an earlier unrelated stroke is ignored. */
  function findIntent(): SketchIntent | undefined {
    const strokes = pendingStrokes.slice(-MAX_BOX_STROKE_COUNT).map(({ points }) => points);
    const view = getSketchView(getContext());
    for (let index = 0; index < strokes.length; index += 1) {
      const intent = interpretInk(strokes.slice(index), view);
      if (intent) return intent;
    }
    return undefined;
  }

  return {
    clearStrokes,
    pauseTimeout: () => clearTimeout(timeoutId),
    restartTimeout(): void {
      clearTimeout(timeoutId);
      if (pendingStrokes.length > 0) timeoutId = setTimeout(clearStrokes, NEXT_STROKE_TIMEOUT_MS);
    },
    addStroke(stroke: TrackedStroke): void {
      pendingStrokes.push(stroke);
      const intent = findIntent();
      if (!intent) return;
      clearStrokes();
      getContext().delegate.onSketch?.(intent);
    },
  };
}
