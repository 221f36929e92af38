import { useCallback, useRef } from 'react';

import { useServices } from '../../context/appContext';
import { exportModel } from '../../exchange/exportModel';
import type { Bounds } from '../../geometry/bounds';
import { useFeedback } from '../../hooks/useFeedback';
import { useTier } from '../../hooks/useTier';
import type { Model } from '../../model/records';

/** Returns a function that sends a model's exchange file to the share sheet, on Pro only. */
export function useExport(): (model: Model, anchor?: Bounds) => Promise<void> {
  const { sharing } = useServices();
  const { showToast, openUpgrade } = useFeedback();
  const tier = useTier();
  const isExportingRef = useRef(false);

  return useCallback(
    async function shareModel(model, anchor) {
      if (tier === 'free') return openUpgrade();
      if (isExportingRef.current) return;
      isExportingRef.current = true;
      try {
        const content = exportModel(model);
        await sharing.shareFile({ title: model.canvas.name, format: 'xml', content }, anchor);
      } catch {
        showToast({
          tone: 'error',
          title: 'The model could not be exported',
          detail: 'Check that this device has free storage.',
          action: { label: 'Retry', onPress: () => void shareModel(model, anchor) },
        });
      } finally {
        isExportingRef.current = false;
      }
    },
    [tier, sharing, showToast, openUpgrade],
  );
}
