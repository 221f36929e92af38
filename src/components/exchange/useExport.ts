import { useCallback, useRef } from 'react';

import { getFailureAdvice } from '../settings/failureAdvice';
import { logError } from '../../logging/log';
import { useServices, useStores } from '../../context/appContext';
import { EXPORT_FORMATS } from '../../exchange/exportFormats';
import { listExportLosses } from '../../exchange/exportLosses';
import type { Bounds } from '../../geometry/bounds';
import { useTier } from '../../hooks/useTier';
import type { Model, ModelFormat } from '../../model/records';
import type { Confirmation, Toast } from '../../stores/app/feedbackStore';
import { waitForPaint } from '../../stores/library/waitForPaint';

const WORKING_TOAST: Toast = { tone: 'info', title: 'Preparing the export…' };

const LOSS_TEXTS: Record<ModelFormat, { introduction: string; advice: string }> = {
  exchange: {
    introduction: 'Only Archi’s format holds:',
    advice: 'Choose “Export for Archi” to keep them.',
  },
  archi: {
    introduction: 'Only exchange XML holds:',
    advice: 'Choose “Export as exchange XML” to keep them.',
  },
};

function createLossConfirmation(losses: readonly string[], format: ModelFormat): Confirmation {
  const { introduction, advice } = LOSS_TEXTS[format];
  return {
    title: 'This file will leave some things out',
    message: [introduction, ...losses.map((loss) => `•  ${loss}`), '', advice].join('\n'),
    confirmLabel: 'Export anyway',
  };
}

/** Returns a function that says what the format leaves out, then opens the share sheet. Pro only. */
export function useExport(): (model: Model, format: ModelFormat, anchor?: Bounds) => Promise<void> {
  const { sharing } = useServices();
  const { feedback, library } = useStores();
  const tier = useTier();
  const isExportingRef = useRef(false);

  return useCallback(
    async (model, format, anchor) => {
      const { showToast, dismissToast, openUpgrade, requestConfirmation } = feedback.getState();

      async function shareModel(): Promise<void> {
        if (isExportingRef.current) return;
        isExportingRef.current = true;
        try {
          showToast(WORKING_TOAST);
          await waitForPaint();
          const { extension, exportModel } = EXPORT_FORMATS[format];
          const content = exportModel(model);
          library.getState().queueVersion(model.canvas.id, { kind: 'export', model });
          if (feedback.getState().toast === WORKING_TOAST) dismissToast();
          await sharing.shareFile({ title: model.canvas.name, format: extension, content }, anchor);
        } catch (error) {
          logError('Exporting a model failed', error);
          showToast({
            tone: 'error',
            title: 'The model could not be exported',
            detail: getFailureAdvice(error),
            action: { label: 'Retry', onPress: () => void shareModel() },
          });
        } finally {
          isExportingRef.current = false;
        }
      }

      if (tier === 'free') return openUpgrade();
      const losses = listExportLosses(model, format);
      if (losses.length > 0 && !(await requestConfirmation(createLossConfirmation(losses, format))))
        return;
      await shareModel();
    },
    [tier, sharing, feedback, library],
  );
}
