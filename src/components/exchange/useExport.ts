import { useCallback, useRef } from 'react';

import { getFailureAdvice } from '../settings/failureAdvice';
import { logError } from '../../logging/log';
import { useServices, useStores } from '../../context/appContext';
import { exportModel } from '../../exchange/exportModel';
import type { Bounds } from '../../geometry/bounds';
import { useTier } from '../../hooks/useTier';
import type { Model } from '../../model/records';
import type { Toast } from '../../stores/app/feedbackStore';
import { waitForPaint } from '../../stores/library/waitForPaint';

const WORKING_TOAST: Toast = { tone: 'info', title: 'Preparing the export…' };

/** Returns a function that sends a model's exchange file to the share sheet, on Pro only. */
export function useExport(): (model: Model, anchor?: Bounds) => Promise<void> {
  const { sharing } = useServices();
  const { feedback } = useStores();
  const tier = useTier();
  const isExportingRef = useRef(false);

  return useCallback(
    async function shareModel(model, anchor) {
      const { showToast, dismissToast, openUpgrade } = feedback.getState();
      if (tier === 'free') return openUpgrade();
      if (isExportingRef.current) return;
      isExportingRef.current = true;
      try {
        showToast(WORKING_TOAST);
        await waitForPaint();
        const content = exportModel(model);
        if (feedback.getState().toast === WORKING_TOAST) dismissToast();
        await sharing.shareFile({ title: model.canvas.name, format: 'xml', content }, anchor);
      } catch (error) {
        logError('Exporting a model failed', error);
        showToast({
          tone: 'error',
          title: 'The model could not be exported',
          detail: getFailureAdvice(error),
          action: { label: 'Retry', onPress: () => void shareModel(model, anchor) },
        });
      } finally {
        isExportingRef.current = false;
      }
    },
    [tier, sharing, feedback],
  );
}
