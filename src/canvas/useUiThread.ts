import { useMemo, useState } from 'react';
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { moveCamera } from './camera/animatedCamera';
import { DEFAULT_VIEWPORT } from './camera/camera';
import { getMotionViewport, type CameraMotion } from './camera/cameraMotion';
import type { CanvasController, CanvasHost } from './canvasController';
import { INITIAL_TOUCH_RULES } from './gestures/touchRules';
import type { PanDecision } from './gestures/touchTypes';
import { useInk } from './ink/useInk';
import { useCanvasGesture } from './useCanvasGesture';

const INITIAL_MOTION: CameraMotion = { kind: 'rest', commandId: 0, viewport: DEFAULT_VIEWPORT };

/** The canvas's state on the UI thread, connected in both directions to a controller that is created once. */
export function useUiThread<Controller extends Pick<CanvasController, 'handleEvent'>>(
  createController: (host: CanvasHost) => Controller,
) {
  const motion = useSharedValue(INITIAL_MOTION);
  const progress = useSharedValue(0);
  const rules = useSharedValue(INITIAL_TOUCH_RULES);
  const panDecision = useSharedValue<PanDecision | undefined>(undefined);
  const ink = useInk();
  const animatedCamera = useMemo(() => ({ motion, progress }), [motion, progress]);
  const [controller] = useState(() =>
    createController({
      moveCamera: (command) => moveCamera(animatedCamera, command),
      sendTouchRules: (nextRules) => rules.set(nextRules),
      sendPanDecision: (decision) => panDecision.set(decision),
      fadeStrokes: ink.fadeStrokes,
    }),
  );
  const { handleEvent } = controller;

  const camera = useDerivedValue(
    () => getMotionViewport(motion.get(), progress.get()),
    [motion, progress],
  );

  // JavaScript records the tiles that an animation uncovers, so it follows every frame.
  useAnimatedReaction(
    () => ({ current: motion.get(), viewport: getMotionViewport(motion.get(), progress.get()) }),
    ({ current: { kind, commandId }, viewport }) => {
      if (kind === 'rest') return;
      const type = kind === 'finished' ? 'animationEnd' : 'animationFrame';
      scheduleOnRN(handleEvent, { type, viewport, commandId });
    },
    [motion, progress, handleEvent],
  );

  const { gesture, trackStylus } = useCanvasGesture(
    animatedCamera,
    rules,
    panDecision,
    ink,
    handleEvent,
  );
  return { controller, camera, gesture, trackStylus, ink };
}
