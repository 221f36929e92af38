/** The eased progress, from 0 to 1, of an animation that decelerates. */
export function getEasedProgress(elapsedMs: number, durationMs: number): number {
  return 1 - (1 - Math.min(elapsedMs / durationMs, 1)) ** 3;
}
