import { createStore, type StoreApi } from 'zustand/vanilla';

import { importModelInSteps, type ImportStep } from '../../exchange/importModel';
import { runTaskInSlices, yieldToEventLoop } from '../../tasks/pausableTask';
import { logError } from '../../logging/log';
import { MAX_FILE_BYTE_COUNT } from '../../exchange/limits';
import type { Refusal } from '../../exchange/refusal';
import type { ImportReport } from '../../exchange/report';
import { isSpreadsheetName } from '../../exchange/spreadsheets/read/readSheets';
import { indexViewItems } from '../../model/queries/references';
import type { IncomingFile } from '../../services/files';
import type { Services } from '../../services/services';
import type { CoreStores } from '../coreStores';
import { startFileUpdate, type FileUpdate, type IncomingModel } from '../review/fileUpdate';
import type { RowImportStore } from '../rows/rowImportStore';
import { findSameModel } from './findSameModel';
import { waitForPaint } from './waitForPaint';

/** The maximum time for which an import blocks the JavaScript thread between two pauses. */
const PAINT_INTERVAL_MS = 80;

export type ImportProgress = {
  code: 'working';
  step: ImportStep | 'opening' | 'comparing' | 'readingRows';
  fraction?: number;
};

type Refused = { code: 'refused'; refusal: Refusal };

export type ImportOutcome =
  | { code: 'imported'; canvasId: string; canvasName: string; report: ImportReport }
  /** Waits for `chooseTarget`. */
  | { code: 'alreadyHere'; canvasIds: string[]; incoming: IncomingModel }
  /** Ready for the review screen. */
  | { code: 'compared'; update: FileUpdate }
  | Refused
  | { code: 'canvasLimitReached' }
  | { code: 'elementLimitExceeded'; excessElementCount: number };

interface ImportRequest {
  files: readonly IncomingFile[];
  /** The canvas to merge the files into. */
  targetId?: string;
}

export interface ImportState {
  /** The import on screen: running, or finished and not yet dismissed. */
  job?: ImportRequest & { status: ImportProgress | ImportOutcome };
  /** Opens the picker and imports the chosen model, which can be several files. A spreadsheet goes to `rowImports`. */
  pickAndImport(): Promise<void>;
  /** Opens the picker and compares the chosen model with the canvas. */
  pickAndMerge(canvasId: string): Promise<void>;
  /** A file that arrives while a job is on screen waits until that job is dismissed. */
  importFile(file: IncomingFile): Promise<void>;
  /** Continues a job whose model is already here: with the canvas to update, or with none to add one. */
  chooseTarget(canvasId: string | undefined): Promise<void>;
  /** Cancels a running import, which then adds no canvas, or closes a finished one. */
  dismissJob(): void;
}

export type ImportStore = StoreApi<ImportState>;

function refuseFile(code: 'tooLarge' | 'unreadable'): Refused {
  return { code: 'refused', refusal: { code } };
}

export function createImportStore(
  services: Pick<Services, 'files'>,
  stores: CoreStores,
  rowImports: RowImportStore,
): ImportStore {
  const { library, settings, feedback, entitlement } = stores;
  const waitingJobs: ImportRequest[] = [];
  let isPicking = false;
  /** Aborted when the job on screen is dismissed. */
  let jobController = new AbortController();

  const isCurrentJob = ({ files }: ImportRequest) => store.getState().job?.files === files;

  /** Resolves with false when the job was dismissed in the meantime. */
  async function showProgress(
    request: ImportRequest,
    progress: Omit<ImportProgress, 'code'>,
    pause = waitForPaint,
  ): Promise<boolean> {
    store.setState({ job: { ...request, status: { code: 'working', ...progress } } });
    await pause();
    return isCurrentJob(request);
  }

  /** Resolves with undefined when the user cancels. */
  async function readFiles(request: ImportRequest): Promise<IncomingModel | Refused | undefined> {
    const { files } = request;
    if (!(await showProgress(request, { step: 'opening' }))) return undefined;
    if (files.reduce((sum, { byteCount = 0 }) => sum + byteCount, 0) > MAX_FILE_BYTE_COUNT)
      return refuseFile('tooLarge');
    const contents = await Promise.all(files.map((file) => file.readBytes()));
    if (!isCurrentJob(request)) return undefined;

    const fileName = files[0]?.name;
    const options = {
      language: new Intl.DateTimeFormat().resolvedOptions().locale,
      fallbackName: fileName?.replace(/\.\w+$/, '') || undefined,
      gridSize: settings.getState().gridSize,
    };
    const steps = importModelInSteps(contents, options);
    let painted: { step?: ImportStep; time: number } = { time: 0 };
    for (let next = steps.next(); ; next = steps.next()) {
      if (next.done)
        return next.value.code === 'refused' ? next.value : { ...next.value, fileName, options };
      const { step } = next.value;
      if (step === painted.step && Date.now() - painted.time < PAINT_INTERVAL_MS) continue;
      // Waiting for two frames at every pause would add a quarter to the time.
      const pause = step === painted.step ? yieldToEventLoop : waitForPaint;
      if (!(await showProgress(request, next.value, pause))) return undefined;
      painted = { step, time: Date.now() };
    }
  }

  function addCanvas({ model, report, fileName }: IncomingModel): ImportOutcome {
    const added = library.getState().addCanvas(model, { isReading: true });
    if (added.code !== 'added') return added;
    library.getState().queueVersion(added.canvasId, { kind: 'import', fileName });
    return { code: 'imported', canvasId: added.canvasId, canvasName: model.canvas.name, report };
  }

  /** A tap on Cancel during the last step is delivered only once the thread is free. */
  async function finishJob(request: ImportRequest, getOutcome: () => ImportOutcome): Promise<void> {
    await waitForPaint();
    if (isCurrentJob(request)) store.setState({ job: { ...request, status: getOutcome() } });
  }

  async function compareWithCanvas(
    request: ImportRequest,
    canvasId: string,
    incoming: IncomingModel,
  ) {
    const { signal } = jobController;
    if (!(await showProgress(request, { step: 'comparing' }))) return;
    try {
      const update = await startFileUpdate(library, canvasId, incoming, signal);
      await finishJob(request, () => ({ code: 'compared', update }));
    } catch (error) {
      if (signal.aborted) return;
      logError('Comparing a file with a canvas failed', error);
      store.getState().dismissJob();
      feedback.getState().showToast({
        tone: 'error',
        title: 'The file could not be compared',
        detail: 'Nothing was changed. Try again, or import it as a separate canvas.',
      });
    }
  }

  async function runJob(request: ImportRequest): Promise<void> {
    const { signal } = jobController;
    if (!library.getState().canAddCanvas())
      return store.setState({ job: { ...request, status: { code: 'canvasLimitReached' } } });
    const incoming = await readFiles(request).catch((error: unknown) => {
      logError('Importing a model failed', error);
      return refuseFile('unreadable');
    });
    if (!incoming) return;
    if ('refusal' in incoming) return finishJob(request, () => incoming);
    if (request.targetId) return compareWithCanvas(request, request.targetId, incoming);

    // The canvas's thumbnail would create these indexes without a pause.
    await runTaskInSlices(indexViewItems(incoming.model), { signal });
    const isPro = entitlement.getState().tier === 'pro';
    const canvasIds = isPro ? await findSameModel(stores, incoming.model, signal) : [];
    await finishJob(request, () =>
      canvasIds.length > 0 ? { code: 'alreadyHere', canvasIds, incoming } : addCanvas(incoming),
    );
  }

  async function importFiles(request: ImportRequest): Promise<void> {
    if (store.getState().job) return void waitingJobs.push(request);
    const [first] = request.files;
    if (first && request.files.length === 1 && !request.targetId && isSpreadsheetName(first.name))
      return rowImports.getState().importFile(first, {});
    await runJob(request);
    for (const file of request.files) file.deleteCopy?.();
  }

  async function pickFiles(targetId?: string): Promise<void> {
    if (isPicking || store.getState().job) return;
    if (!library.getState().canAddCanvas()) return feedback.getState().openUpgrade();
    isPicking = true;
    const files = await services.files.pickFiles().catch((error: unknown) => {
      logError('Picking files failed', error);
      feedback.getState().showToast({
        tone: 'error',
        title: 'The file could not be opened',
        detail: 'Download it to this device and try again.',
      });
    });
    isPicking = false;
    if (files && files.length > 0) await importFiles({ files, targetId });
  }

  const store: ImportStore = createStore<ImportState>((set, get) => ({
    pickAndImport: () => pickFiles(),

    pickAndMerge: pickFiles,

    importFile: (file) => importFiles({ files: [file] }),

    async chooseTarget(canvasId) {
      const { job } = get();
      if (job?.status.code !== 'alreadyHere') return;
      const { incoming } = job.status;
      if (canvasId) await compareWithCanvas(job, canvasId, incoming);
      else set({ job: { ...job, status: addCanvas(incoming) } });
    },

    dismissJob() {
      jobController.abort();
      jobController = new AbortController();
      set({ job: undefined });
      const nextRequest = waitingJobs.shift();
      if (nextRequest) void importFiles(nextRequest);
    },
  }));
  return store;
}
