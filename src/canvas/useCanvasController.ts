import { useLayoutEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../context/appContext';
import { useEditor } from '../context/editorContext';
import { useExecute } from '../hooks/useExecute';
import { useUndoToast } from '../hooks/useUndoToast';
import type { DiagramCanvasProps } from './canvasContract';
import { createCanvasController, type CanvasLayout } from './canvasController';
import type { CanvasDelegate } from './gestures/gestureContext';
import { useUiThread } from './useUiThread';

/** Creates the controller once, keeps its inputs current and connects it to the UI thread. */
export function useCanvasController(props: DiagramCanvasProps, layout: CanvasLayout) {
  const editor = useEditor();
  const delegate: CanvasDelegate = {
    ...props,
    execute: useExecute(),
    showUndoToast: useUndoToast(),
    playFeedback: useServices().haptics.playFeedback,
    isMotionReduced: useReducedMotion(),
  };
  const uiThread = useUiThread((host) => createCanvasController(editor, host, delegate, layout));
  const { controller } = uiThread;

  useLayoutEffect(() => controller.setDelegate(delegate));
  useLayoutEffect(() => controller.setLayout(layout), [controller, layout]);

  return uiThread;
}
