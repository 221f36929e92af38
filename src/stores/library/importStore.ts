import { createStore, type StoreApi } from 'zustand/vanilla';

import { importModelInSteps, type ImportResult, type ImportStep } from '../../exchange/importModel';
import { logError } from '../../logging/log';
import { MAX_FILE_BYTE_COUNT } from '../../exchange/limits';
import type { Refusal } from '../../exchange/refusal';
import type { ImportReport } from '../../exchange/report';
import type { IncomingFile } from '../../services/files';
import type { Services } from '../../services/services';
import type { CoreStores } from '../coreStores';
import { waitForPaint } from './waitForPaint';

/** The longest that an import keeps the thread from painting, where its steps allow. */
const PAINT_INTERVAL_MS = 100;

export type ImportProgress = { code: 'working'; step: ImportStep | 'opening'; fraction?: number };

export type ImportOutcome =
  | { code: 'imported'; canvasId: string; canvasName: string; report: ImportReport }
  | { code: 'refused'; refusal: Refusal }
  | { code: 'canvasLimitReached' }
  | { code: 'elementLimitExceeded'; excessElementCount: number };

export interface ImportState {
  /** The import on screen: running, or finished and not yet dismissed. */
  job?: { files: readonly IncomingFile[]; status: ImportProgress | ImportOutcome };
  /** Opens the picker and imports the chosen model, which can be several files. */
  pickAndImport(): Promise<void>;
  /** A file that arrives while a job is on screen waits until that job is dismissed. */
  importFile(file: IncomingFile): Promise<void>;
  /** Cancels a running import, which then adds no canvas, or closes a finished one. */
  dismissJob(): void;
}

export type ImportStore = StoreApi<ImportState>;

function refuseFile(code: 'tooLarge' | 'unreadable'): ImportResult {
  return { code: 'refused', refusal: { code } };
}

export function createImportStore(
  services: Pick<Services, 'files'>,
  { library, settings, feedback }: CoreStores,
): ImportStore {
  const waitingJobs: (readonly IncomingFile[])[] = [];
  let isPicking = false;

  const isCurrentJob = (files: readonly IncomingFile[]) => store.getState().job?.files === files;

  /** Resolves with false when the job was dismissed in the meantime. */
  async function showProgress(
    files: readonly IncomingFile[],
    progress: Omit<ImportProgress, 'code'>,
  ): Promise<boolean> {
    store.setState({ job: { files, status: { code: 'working', ...progress } } });
    await waitForPaint();
    return isCurrentJob(files);
  }

  /** Resolves with undefined when the user cancels. */
  async function readFiles(files: readonly IncomingFile[]): Promise<ImportResult | undefined> {
    if (!(await showProgress(files, { step: 'opening' }))) return undefined;
    if (files.reduce((sum, { byteCount = 0 }) => sum + byteCount, 0) > MAX_FILE_BYTE_COUNT)
      return refuseFile('tooLarge');
    const contents = await Promise.all(files.map((file) => file.readBytes()));
    if (!isCurrentJob(files)) return undefined;

    const steps = importModelInSteps(contents, {
      language: new Intl.DateTimeFormat().resolvedOptions().locale,
      fallbackName: files[0]?.name.replace(/\.\w+$/, '') || undefined,
      gridSize: settings.getState().gridSize,
    });
    let painted: { step?: ImportStep; time: number } = { time: 0 };
    for (let next = steps.next(); ; next = steps.next()) {
      if (next.done) return next.value;
      const { step } = next.value;
      if (step === painted.step && Date.now() - painted.time < PAINT_INTERVAL_MS) continue;
      if (!(await showProgress(files, next.value))) return undefined;
      painted = { step, time: Date.now() };
    }
  }

  function addCanvas(result: ImportResult, fileName?: string): ImportOutcome {
    if (result.code === 'refused') return result;
    const { model, report } = result;
    const added = library.getState().addCanvas(model, { isReading: true });
    if (added.code !== 'added') return added;
    library.getState().queueVersion(added.canvasId, { kind: 'import', fileName });
    return { code: 'imported', canvasId: added.canvasId, canvasName: model.canvas.name, report };
  }

  async function runJob(files: readonly IncomingFile[]): Promise<void> {
    if (!library.getState().canAddCanvas())
      return store.setState({ job: { files, status: { code: 'canvasLimitReached' } } });
    const result = await readFiles(files).catch((error: unknown) => {
      logError('Importing a model failed', error);
      return refuseFile('unreadable');
    });
    // A tap on Cancel during the last step is delivered only once the thread is free.
    await waitForPaint();
    if (result && isCurrentJob(files))
      store.setState({ job: { files, status: addCanvas(result, files[0]?.name) } });
  }

  async function importFiles(files: readonly IncomingFile[]): Promise<void> {
    if (store.getState().job) return void waitingJobs.push(files);
    await runJob(files);
    for (const file of files) file.deleteCopy?.();
  }

  const store: ImportStore = createStore<ImportState>((set, get) => ({
    async pickAndImport() {
      if (isPicking || get().job) return;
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
      if (files && files.length > 0) await importFiles(files);
    },

    importFile: (file) => importFiles([file]),

    dismissJob() {
      set({ job: undefined });
      const nextFiles = waitingJobs.shift();
      if (nextFiles) void importFiles(nextFiles);
    },
  }));
  return store;
}
