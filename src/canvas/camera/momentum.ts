import type { Point } from '../../geometry/bounds';
import type { Viewport } from '../../model/records';

/** A pointer that rests this long before it is lifted has no velocity. */
export const VELOCITY_WINDOW_MS = 100;
export const MOMENTUM_DURATION_MS = 900;
/** Surface points per millisecond. */
const MIN_SPEED = 0.3;
const MAX_SPEED = 5;
/** The cubic of `getEasedProgress` starts at three times its mean speed. */
const INITIAL_SPEED_FACTOR = 3;

export interface PointerSample extends Point {
  timeMs: number;
}

/** Drops the samples that are older than `VELOCITY_WINDOW_MS`. */
export function appendSample(
  samples: readonly PointerSample[],
  sample: PointerSample,
): PointerSample[] {
  'worklet';
  return [...samples.filter(({ timeMs }) => sample.timeMs - timeMs < VELOCITY_WINDOW_MS), sample];
}

/** Where a pan that ended with `samples` comes to rest. Undefined when it was too slow to continue. */
export function getMomentumTarget(
  viewport: Viewport,
  samples: readonly PointerSample[],
): Viewport | undefined {
  const [first] = samples;
  const last = samples.at(-1);
  if (!first || !last || last.timeMs <= first.timeMs) return undefined;
  const distance = Math.hypot(last.x - first.x, last.y - first.y);
  const speed = Math.min(distance / (last.timeMs - first.timeMs), MAX_SPEED);
  if (speed < MIN_SPEED) return undefined;
  const remainingDistance = (speed * MOMENTUM_DURATION_MS) / INITIAL_SPEED_FACTOR;
  const scale = remainingDistance / distance / viewport.zoom;
  return {
    x: viewport.x - (last.x - first.x) * scale,
    y: viewport.y - (last.y - first.y) * scale,
    zoom: viewport.zoom,
  };
}
