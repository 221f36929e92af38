import {
  cancelAnimation,
  Easing,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { getMotionViewport, type CameraCommand, type CameraMotion } from './cameraMotion';
import type { Momentum } from './momentum';

const TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

/** Reanimated animates the one number `progress`, from which `motion` gives the viewport. */
export interface AnimatedCamera {
  motion: SharedValue<CameraMotion>;
  progress: SharedValue<number>;
}

function finishMotion({ motion, progress }: AnimatedCamera): void {
  'worklet';
  const viewport = getMotionViewport(motion.get(), progress.get());
  motion.set({ kind: 'finished', commandId: motion.get().commandId, viewport });
}

/** Replaces any running animation. Runs on either thread. */
export function moveCamera(camera: AnimatedCamera, command: CameraCommand): void {
  'worklet';
  cancelAnimation(camera.progress);
  camera.motion.set(command);
  if (command.kind === 'rest') return;
  camera.progress.set(0);
  camera.progress.set(
    withTiming(1, TIMING, (isFinished) => {
      if (isFinished) finishMotion(camera);
    }),
  );
}

/** Continues a pan. With reduced motion, Reanimated finishes the decay at once. */
export function startMomentum(camera: AnimatedCamera, { direction, speed }: Momentum): void {
  'worklet';
  const motion = camera.motion.get();
  const from = getMotionViewport(motion, camera.progress.get());
  camera.progress.set(0);
  camera.motion.set({ kind: 'decay', commandId: motion.commandId, from, direction });
  camera.progress.set(
    withDecay({ velocity: speed }, (isFinished) => {
      if (isFinished) finishMotion(camera);
    }),
  );
}
