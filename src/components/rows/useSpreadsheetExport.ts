import { useRef } from 'react';

import { useServices, useStores } from '../../context/appContext';
import { exportArchiCsv } from '../../exchange/spreadsheets/write/exportArchiCsv';
import { listTableCells } from '../../exchange/spreadsheets/write/tableCells';
import { writeCsv, writeWorkbook } from '../../exchange/spreadsheets/write/writeSheet';
import type { Bounds } from '../../geometry/bounds';
import { logError } from '../../logging/log';
import type { Model } from '../../model/records';
import type { SavedTable } from '../../model/savedTable';
import type { OutgoingFile } from '../../services/sharing';
import type { Toast } from '../../stores/app/feedbackStore';
import { waitForPaint } from '../../stores/library/waitForPaint';
import { getFailureAdvice } from '../settings/failureAdvice';

const WORKING_TOAST: Toast = { tone: 'info', title: 'Preparing the export…' };

type SpreadsheetJob = { format: 'xlsx' | 'csv'; table: SavedTable } | { format: 'archiCsv' };

async function createFile(model: Model, job: SpreadsheetJob): Promise<OutgoingFile> {
  if (job.format === 'archiCsv')
    return { title: `${model.canvas.name} CSV`, format: 'zip', content: exportArchiCsv(model) };
  const { format, table } = job;
  const cells = listTableCells(model, table);
  const content = format === 'csv' ? writeCsv(cells) : await writeWorkbook(cells, table.name);
  return { title: table.name, format, content };
}

/** Returns a function that writes a spreadsheet and opens the share sheet. Pro only. */
export function useSpreadsheetExport() {
  const { sharing } = useServices();
  const { feedback, entitlement, library } = useStores();
  const isExportingRef = useRef(false);

  async function exportSpreadsheet(model: Model, job: SpreadsheetJob, anchor?: Bounds) {
    const { showToast, dismissToast, openUpgrade } = feedback.getState();
    if (entitlement.getState().tier === 'free') return openUpgrade();
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    try {
      showToast(WORKING_TOAST);
      await waitForPaint();
      const file = await createFile(model, job);
      // The files can come back as an update, whose base is this version.
      if (job.format === 'archiCsv')
        library.getState().queueVersion(model.canvas.id, { kind: 'export', model });
      if (feedback.getState().toast === WORKING_TOAST) dismissToast();
      await sharing.shareFile(file, anchor);
    } catch (error) {
      logError(`Exporting as ${job.format} failed`, error);
      showToast({
        tone: 'error',
        title: "Couldn't export the spreadsheet",
        detail: getFailureAdvice(error),
        action: { label: 'Retry', onPress: () => void exportSpreadsheet(model, job, anchor) },
      });
    } finally {
      isExportingRef.current = false;
    }
  }

  return exportSpreadsheet;
}
