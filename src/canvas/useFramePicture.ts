import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { useColors } from '../theme/theme';
import type { CanvasController } from './canvasController';
import { createFrameRecorder, TILE_BUDGET_MS } from './drawing/frameRecorder';
import { createRecorderPool } from './drawing/pictures';
import { useDrawingKit } from './DrawingFontsProvider';

const EMPTY_PICTURE = createRecorderPool(Skia)(
  { x: 0, y: 0, width: 1, height: 1 },
  () => undefined,
);

/** Replaced pictures, oldest first, which the UI thread may still be reading. */
const replacedPictures: SkPicture[] = [];

function disposeOldestPicture(): void {
  replacedPictures.shift()?.dispose();
}

/**
 * Skia throws when it reads a disposed picture from the shared value, on either thread, and both
 * read the UI thread's copy. That thread runs its jobs in order, so the copy is replaced before this
 * job runs. A picture that is still on screen is kept alive by Skia's own reference.
 */
function schedulePictureDisposal(picture: SkPicture): void {
  replacedPictures.push(picture);
  scheduleOnUI(() => {
    'worklet';
    scheduleOnRN(disposeOldestPicture);
  });
}

/** Runs the controller and publishes each of its frames to the UI thread, without a React render. */
export function useFramePicture(
  controller: Pick<CanvasController, 'start'>,
): SharedValue<SkPicture> {
  const kit = useDrawingKit();
  const colors = useColors();
  const sharedPicture = useSharedValue(EMPTY_PICTURE);

  useEffect(() => {
    const recorder = createFrameRecorder(kit, colors, TILE_BUDGET_MS);
    let shownPicture = EMPTY_PICTURE;
    function showPicture(picture: SkPicture) {
      sharedPicture.set(picture);
      if (shownPicture !== EMPTY_PICTURE) schedulePictureDisposal(shownPicture);
      shownPicture = picture;
    }
    const stop = controller.start((frame) => {
      const picture = recorder.recordFrame(frame);
      if (picture) showPicture(picture);
      return recorder.isComplete() ? 'complete' : 'partial';
    });
    return () => {
      stop();
      showPicture(EMPTY_PICTURE);
      recorder.dispose();
    };
  }, [controller, kit, colors, sharedPicture]);

  return sharedPicture;
}
