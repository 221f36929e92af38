import type { Point } from '../../geometry/bounds';
import type { Viewport } from '../../model/records';

/**
 * The camera on the UI thread. `commandId` names the last command from JavaScript, which uses it
 * to discard the reports that were in transit. `finished` is the state after an animation.
 */
export type CameraMotion = { commandId: number } & (
  | { kind: 'rest'; viewport: Viewport }
  | { kind: 'finished'; viewport: Viewport }
  | { kind: 'timing'; from: Viewport; to: Viewport }
  | { kind: 'decay'; from: Viewport; direction: Point }
);

export type CameraCommand = Extract<CameraMotion, { kind: 'rest' | 'timing' }>;

/** `progress` is the eased fraction of a timing, or the surface points that a decay has covered. */
export function getMotionViewport(motion: CameraMotion, progress: number): Viewport {
  'worklet';
  if (motion.kind === 'rest' || motion.kind === 'finished') return motion.viewport;
  const { x, y, zoom } = motion.from;
  if (motion.kind === 'decay') {
    const distance = progress / zoom;
    return { x: x - motion.direction.x * distance, y: y - motion.direction.y * distance, zoom };
  }
  const { to } = motion;
  if (progress === 1) return to;
  return {
    x: x + (to.x - x) * progress,
    y: y + (to.y - y) * progress,
    // The visible width changes linearly, like the origin, so every point moves in a straight line.
    zoom: 1 / ((1 - progress) / zoom + progress / to.zoom),
  };
}
