import type { Point } from '../../geometry/bounds';

/** A pointer that rests this long before it is lifted has no velocity. */
export const VELOCITY_WINDOW_MS = 100;
/** Surface points per second. */
const MIN_SPEED = 300;
const MAX_SPEED = 5000;

export interface PointerSample extends Point {
  timeMs: number;
}

export interface Momentum {
  /** The pointer's direction, of length 1. */
  direction: Point;
  /** Surface points per second. */
  speed: number;
}

/** Drops the samples that are older than `VELOCITY_WINDOW_MS`. */
export function appendSample(
  samples: readonly PointerSample[],
  sample: PointerSample,
): PointerSample[] {
  'worklet';
  return [...samples.filter(({ timeMs }) => sample.timeMs - timeMs < VELOCITY_WINDOW_MS), sample];
}

/** Undefined when a pan that ended with `samples` was too slow to continue. */
export function getMomentum(samples: readonly PointerSample[]): Momentum | undefined {
  'worklet';
  const first = samples[0];
  const last = samples.at(-1);
  if (!first || !last || last.timeMs <= first.timeMs) return undefined;
  const distance = Math.hypot(last.x - first.x, last.y - first.y);
  const speed = Math.min((1000 * distance) / (last.timeMs - first.timeMs), MAX_SPEED);
  if (speed < MIN_SPEED) return undefined;
  const direction = { x: (last.x - first.x) / distance, y: (last.y - first.y) / distance };
  return { direction, speed };
}
