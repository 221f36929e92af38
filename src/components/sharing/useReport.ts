import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../context/appContext';
import { useEditor } from '../../context/editorContext';
import type { Bounds } from '../../geometry/bounds';
import { runTaskInSlices } from '../../tasks/pausableTask';
import { logError } from '../../logging/log';
import { createReport } from '../../publishing/report/report';
import { runWithScreenAwake } from '../../services/keepAwake';
import { waitForPaint } from '../../stores/library/waitForPaint';
import { getFailureAdvice } from '../settings/failureAdvice';

export type ReportOutput = 'pdf' | 'html' | 'print';

export type ReportProgress = { step: 'drawing'; fraction: number } | { step: 'paginating' };

/** Makes a report and hands it to the share sheet or the print dialog. Unmounting cancels it. */
export function useReport(anchor: Bounds | undefined, onDelivered: () => void) {
  const { sharing, printing, keepAwake } = useServices();
  const editor = useEditor();
  const [progress, setProgress] = useState<ReportProgress>();
  const [failureAdvice, setFailureAdvice] = useState<string>();
  const abortControllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  /** Resolves with the function that delivers the report. */
  async function prepareReport(
    viewIds: readonly string[],
    output: ReportOutput,
    signal: AbortSignal,
  ) {
    const { model } = editor.getState();
    setProgress({ step: 'drawing', fraction: 0 });
    await waitForPaint();
    const report = await runTaskInSlices(createReport(model, viewIds, new Date()), {
      signal,
      onProgress: (fraction) => setProgress({ step: 'drawing', fraction }),
    });
    if (!report) return undefined;
    if (output === 'print') return () => printing.printDocument(report);
    if (output === 'pdf') setProgress({ step: 'paginating' });
    const content = output === 'pdf' ? await printing.createPdf(report) : report.html;
    return () => sharing.shareFile({ title: model.canvas.name, format: output, content }, anchor);
  }

  async function startReport(viewIds: readonly string[], output: ReportOutput): Promise<void> {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setFailureAdvice(undefined);
    try {
      const deliver = await runWithScreenAwake(keepAwake, () =>
        prepareReport(viewIds, output, signal),
      );
      // The system's conversion to PDF cannot be stopped, so Cancel discards its result.
      if (!deliver || signal.aborted) return;
      setProgress(undefined);
      await deliver();
      if (!signal.aborted) onDelivered();
    } catch (error) {
      logError(`Making a report with output ${output} failed`, error);
      if (signal.aborted) return;
      setProgress(undefined);
      setFailureAdvice(getFailureAdvice(error));
    }
  }

  function cancelReport(): void {
    abortControllerRef.current?.abort();
    setProgress(undefined);
  }

  return { progress, failureAdvice, startReport, cancelReport };
}
