import { useLayoutEffect, useState } from 'react';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';

import { useServices } from '../context/appContext';
import { useEditor } from '../context/editorContext';
import { useExecute } from '../hooks/useExecute';
import { useFeedback } from '../hooks/useFeedback';
import { DEFAULT_VIEWPORT } from './camera/camera';
import type { DiagramCanvasProps } from './canvasContract';
import { createCanvasController, type CanvasLayout } from './canvasController';
import type { CanvasDelegate } from './gestures/gestureContext';
import { useCanvasGesture } from './useCanvasGesture';

/** Creates the controller once, keeps its inputs current and connects it to the UI thread. */
export function useCanvasController(props: DiagramCanvasProps, layout: CanvasLayout) {
  const editor = useEditor();
  const delegate: CanvasDelegate = {
    ...props,
    execute: useExecute(),
    showToast: useFeedback().showToast,
    playFeedback: useServices().haptics.playFeedback,
    isMotionReduced: useReducedMotion(),
  };
  const camera = useSharedValue(DEFAULT_VIEWPORT);
  const pannablePressId = useSharedValue<number | undefined>(undefined);
  const [controller] = useState(() =>
    createCanvasController(
      editor,
      {
        showViewport: (viewport) => camera.set(viewport),
        permitPan: (pressId) => pannablePressId.set(pressId),
      },
      delegate,
      layout,
    ),
  );

  useLayoutEffect(() => controller.setDelegate(delegate));
  useLayoutEffect(() => controller.setLayout(layout), [controller, layout]);

  const gesture = useCanvasGesture(camera, pannablePressId, controller.handleEvent);
  return { controller, camera, gesture };
}
