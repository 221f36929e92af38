import { useCallback } from 'react';

import { useStores } from '../../../context/appContext';
import { useFeedback } from '../../../hooks/useFeedback';

export const SAVE_FAILURE = {
  tone: 'error',
  title: "Couldn't save this canvas",
  detail:
    'Lintel keeps your edits and tries again while it is open. Check the free space on this device.',
} as const;

/** Saves at once, and reports a failure in a toast with Retry. */
export function useSaveCanvas(canvasId: string): () => Promise<boolean> {
  const { library } = useStores();
  const { showToast } = useFeedback();
  return useCallback(async () => {
    async function saveCanvas(): Promise<boolean> {
      const isSaved = await library.getState().saveCanvas(canvasId);
      if (!isSaved) showToast({ ...SAVE_FAILURE, action: { label: 'Retry', onPress: saveCanvas } });
      return isSaved;
    }
    return saveCanvas();
  }, [library, canvasId, showToast]);
}
