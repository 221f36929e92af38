import { useCallback, useRef } from 'react';

import { getFailureAdvice } from '../settings/failureAdvice';
import { logError } from '../../logging/log';
import { useServices, useStores } from '../../context/appContext';
import { EXPORT_FORMATS } from '../../exchange/exportFormats';
import { createLossTask } from '../../exchange/exportLosses';
import type { Bounds } from '../../geometry/bounds';
import { useTier } from '../../hooks/useTier';
import { runTaskInSlices } from '../../tasks/pausableTask';
import type { Model, ModelFormat } from '../../model/records';
import { exportCanvas } from '../../stores/library/exportCanvas';

/** Returns a function that says what the format leaves out, then opens the share sheet. Pro only. */
export function useExport(): (model: Model, format: ModelFormat, anchor?: Bounds) => Promise<void> {
  const { sharing } = useServices();
  const { feedback, library } = useStores();
  const tier = useTier();
  const isExportingRef = useRef(false);

  return useCallback(
    async (model, requestedFormat, anchor) => {
      const { showToast, openUpgrade, requestExportFormat } = feedback.getState();

      async function shareModel(format: ModelFormat): Promise<void> {
        if (isExportingRef.current) return;
        isExportingRef.current = true;
        try {
          const content = await exportCanvas({ feedback, library }, model, format);
          if (content === undefined) return;
          const { extension } = EXPORT_FORMATS[format];
          await sharing.shareFile({ title: model.canvas.name, format: extension, content }, anchor);
        } catch (error) {
          logError('Exporting a model failed', error);
          showToast({
            tone: 'error',
            title: "Couldn't export the model",
            detail: getFailureAdvice(error),
            action: { label: 'Retry', onPress: () => void shareModel(format) },
          });
        } finally {
          isExportingRef.current = false;
        }
      }

      if (tier === 'free') return openUpgrade();
      const losses = await runTaskInSlices(createLossTask(model, requestedFormat));
      if (losses.length === 0) return shareModel(requestedFormat);
      const otherFormat = requestedFormat === 'archi' ? 'exchange' : 'archi';
      const otherLosses = await runTaskInSlices(createLossTask(model, otherFormat));
      const format = await requestExportFormat({
        format: requestedFormat,
        losses,
        isAlternativeLossless: otherLosses.length === 0,
      });
      if (format) await shareModel(format);
    },
    [tier, sharing, feedback, library],
  );
}
