import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_FILE_BYTE_COUNT } from '../../exchange/limits';
import { createSheetRefusal, RefusalError, type Refusal } from '../../exchange/refusal';
import { planRows, type RowPlan } from '../../exchange/spreadsheets/plan/planRows';
import { createRowOptions, type RowOptions } from '../../exchange/spreadsheets/plan/rowOptions';
import { readSheets } from '../../exchange/spreadsheets/read/readSheets';
import type { Worksheet } from '../../exchange/spreadsheets/sheet';
import { runTaskInSlices } from '../../tasks/pausableTask';
import { logError } from '../../logging/log';
import { createEmptyModel } from '../../model/defaults';
import { MAX_CANVAS_NAME_LENGTH } from '../../model/limits';
import type { Model } from '../../model/records';
import { truncateText } from '../../model/wording/wording';
import type { ElementType } from '../../notation/elementTypes';
import type { IncomingFile } from '../../services/files';
import type { Services } from '../../services/services';
import type { CoreStores } from '../coreStores';
import type { EditorStore } from '../editor/editorStore';
import { waitForPaint } from '../library/waitForPaint';
import { addCanvasFromRows, applyRowsToCanvas, createRowBatchTask } from './applyRowPlan';

export interface RowTarget {
  /** Absent for a new canvas. */
  editor?: EditorStore;
  /** Of the rows that name none, such as the type of the open table. */
  elementType?: ElementType;
}

interface RowRequest extends RowTarget {
  /** Absent for pasted cells. */
  fileName?: string;
}

export interface RowPreview {
  code: 'preview';
  sheets: readonly Worksheet[];
  options: RowOptions;
  plan: RowPlan;
  /** True while `plan` is still that of the previous options. */
  isPlanning?: boolean;
  isApplying?: boolean;
  /** True when the canvas changed under the last preview, which was therefore not applied. */
  isRefreshed?: boolean;
}

type JobStatus = { code: 'reading' } | { code: 'refused'; refusal: Refusal } | RowPreview;

export interface RowImportState {
  /** The import on screen. Nothing changes until `applyRows`. */
  job?: { request: RowRequest; status: JobStatus };
  pickFile(target: RowTarget): Promise<void>;
  pasteCells(target: RowTarget): Promise<void>;
  importFile(file: IncomingFile, target: RowTarget): Promise<void>;
  /** Resolves once the preview has its new plan, or a later correction has replaced it. */
  updateOptions(changes: Partial<RowOptions>): Promise<void>;
  /** Resolves with the id of the canvas that it added, if any. */
  applyRows(): Promise<string | undefined>;
  dismissJob(): void;
}

export type RowImportStore = StoreApi<RowImportState>;

export function createRowImportStore(
  services: Pick<Services, 'files' | 'clipboard'>,
  stores: CoreStores,
): RowImportStore {
  const { entitlement, settings } = stores;
  let isPicking = false;
  let workController: AbortController | undefined;

  const isCurrentJob = (request: RowRequest) => store.getState().job?.request === request;
  const setStatus = (request: RowRequest, status: JobStatus) =>
    store.setState({ job: { request, status } });

  /** Aborts the reading, planning or applying that is running, and returns the signal for the next. */
  function restartWork(): AbortSignal {
    workController?.abort();
    workController = new AbortController();
    return workController.signal;
  }

  function getTargetModel({ editor, fileName = '' }: RowRequest): Model {
    if (editor) return editor.getState().model;
    const name = truncateText(fileName.replace(/\.\w+$/, '').trim(), MAX_CANVAS_NAME_LENGTH);
    return createEmptyModel({ name: name || undefined, gridSize: settings.getState().gridSize });
  }

  /** Plans in time slices, so that the screen stays usable. A later call cancels this one. */
  async function showPreview(
    request: RowRequest,
    preview: Pick<RowPreview, 'sheets' | 'options' | 'isRefreshed'>,
  ): Promise<void> {
    const signal = restartWork();
    const task = planRows(getTargetModel(request), preview.options, entitlement.getState().tier);
    const plan = await runTaskInSlices(task, { signal });
    if (plan && !signal.aborted && isCurrentJob(request))
      setStatus(request, { code: 'preview', ...preview, plan });
  }

  async function refreshPreview(changes: Partial<RowOptions> = {}): Promise<void> {
    const { job } = store.getState();
    if (job?.status.code !== 'preview' || job.status.isApplying) return;
    const options = { ...job.status.options, ...changes };
    setStatus(job.request, { ...job.status, options, isPlanning: true });
    await showPreview(job.request, { sheets: job.status.sheets, options });
  }

  async function startJob(request: RowRequest, readContent: () => Promise<Uint8Array | string>) {
    request.editor?.getState().textInput?.commit();
    const signal = restartWork();
    setStatus(request, { code: 'reading' });
    await waitForPaint();
    try {
      const { sheets, defaultSheet } = await readSheets(await readContent(), signal);
      // A tap on Cancel is delivered only once the thread is free.
      await waitForPaint();
      if (!isCurrentJob(request)) return;
      const options = createRowOptions(defaultSheet, request.elementType);
      await showPreview(request, { sheets, options });
    } catch (error) {
      if (!isCurrentJob(request)) return;
      if (!(error instanceof RefusalError)) logError('Reading a spreadsheet failed', error);
      const refusal: Refusal =
        error instanceof RefusalError ? error.refusal : { code: 'unreadable' };
      setStatus(request, { code: 'refused', refusal });
    }
  }

  const store: RowImportStore = createStore<RowImportState>((set, get) => ({
    async pickFile(target) {
      if (isPicking) return;
      isPicking = true;
      const file = await services.files.pickFile().catch((error: unknown) => {
        logError('Picking a spreadsheet failed', error);
        setStatus(
          { ...target, fileName: 'Spreadsheet' },
          { code: 'refused', refusal: { code: 'unreadable' } },
        );
      });
      isPicking = false;
      if (file) await get().importFile(file, target);
    },

    pasteCells: (target) =>
      startJob({ ...target, fileName: undefined }, () =>
        services.clipboard.readText().catch((error: unknown) => {
          logError('Reading the clipboard failed', error);
          return '';
        }),
      ),

    async importFile(file, target) {
      await startJob({ ...target, fileName: file.name }, () => {
        if ((file.byteCount ?? 0) > MAX_FILE_BYTE_COUNT)
          throw createSheetRefusal({ code: 'tooLarge' });
        return file.readBytes();
      });
      file.deleteCopy?.();
    },

    updateOptions: refreshPreview,

    async applyRows() {
      const { job } = get();
      if (job?.status.code !== 'preview' || job.status.isApplying || job.status.isPlanning)
        return undefined;
      const { request, status } = job;
      setStatus(request, { ...status, isApplying: true });
      await waitForPaint();
      if (!isCurrentJob(request)) return undefined;
      const task = createRowBatchTask(status.plan);
      const batch = await runTaskInSlices(task, { signal: restartWork() });
      if (!batch || !isCurrentJob(request)) return undefined;

      const { editor, fileName } = request;
      if (!editor) {
        const canvasId = addCanvasFromRows(stores, status.plan, batch);
        set({ job: canvasId ? undefined : job });
        return canvasId;
      }
      if (editor.getState().model === status.plan.model) {
        applyRowsToCanvas(stores, editor, status.plan, batch, fileName);
        get().dismissJob();
      } else
        await showPreview(request, {
          sheets: status.sheets,
          options: status.options,
          isRefreshed: true,
        });
      return undefined;
    },

    dismissJob() {
      workController?.abort();
      set({ job: undefined });
    },
  }));

  entitlement.subscribe(({ tier }, previous) => {
    if (tier !== previous.tier) void refreshPreview();
  });
  return store;
}
