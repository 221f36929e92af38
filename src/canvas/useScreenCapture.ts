import { useRef } from 'react';
import type { View } from 'react-native';

import { useServices } from '../context/appContext';
import { TRANSITION_DURATION_MS } from '../theme/tokens';
import type { ScreenCapture } from './canvasContract';
import type { CanvasController, CanvasLayout } from './canvasController';

/** Long enough for the next frame to be displayed and for a closing menu to disappear. */
function waitForTransition(): Promise<void> {
  return new Promise((resolve) =>
    requestAnimationFrame(() => setTimeout(resolve, TRANSITION_DURATION_MS)),
  );
}

/** Captures the view that `surfaceRef` is set on. The selection is hidden, not cleared, so no panel closes. */
export function useScreenCapture(controller: CanvasController, layout: CanvasLayout) {
  const { screenCapture } = useServices();
  const surfaceRef = useRef<View>(null);

  async function captureScreen(): Promise<ScreenCapture> {
    controller.setIsCapturing(true);
    try {
      await waitForTransition();
      return {
        png: await screenCapture.captureView(surfaceRef),
        surfaceWidth: layout.size.width,
        visibleArea: layout.visibleArea,
        legend: controller.status.getState().legend,
      };
    } finally {
      controller.setIsCapturing(false);
    }
  }

  return { surfaceRef, captureScreen };
}
