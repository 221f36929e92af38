import { createStore, type StoreApi } from 'zustand/vanilla';

import { importModelInSteps, type ImportResult, type ImportStep } from '../../exchange/importModel';
import { MAX_FILE_BYTE_COUNT } from '../../exchange/limits';
import type { Refusal } from '../../exchange/refusal';
import type { ImportReport } from '../../exchange/report';
import type { IncomingFile } from '../../services/files';
import type { Services } from '../../services/services';
import type { CoreStores } from '../coreStores';
import { waitForPaint } from './waitForPaint';

export type ImportProgress = { code: 'working'; step: ImportStep | 'opening' };

export type ImportOutcome =
  | { code: 'imported'; canvasId: string; canvasName: string; report: ImportReport }
  | { code: 'refused'; refusal: Refusal }
  | { code: 'canvasLimitReached' }
  | { code: 'elementLimitExceeded'; excessElementCount: number };

export interface ImportState {
  /** The import on screen: running, or finished and not yet dismissed. */
  job?: { file: IncomingFile; status: ImportProgress | ImportOutcome };
  /** Opens the picker and imports the chosen file. */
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
  { files }: Pick<Services, 'files'>,
  { library, settings, feedback }: CoreStores,
): ImportStore {
  const waitingFiles: IncomingFile[] = [];
  let isPicking = false;

  const isCurrentFile = (file: IncomingFile) => store.getState().job?.file === file;

  /** Resolves with false when the job was dismissed in the meantime. */
  async function showStep(file: IncomingFile, step: ImportProgress['step']): Promise<boolean> {
    store.setState({ job: { file, status: { code: 'working', step } } });
    await waitForPaint();
    return isCurrentFile(file);
  }

  /** Resolves with undefined when the user cancels. */
  async function readFile(file: IncomingFile): Promise<ImportResult | undefined> {
    if (!(await showStep(file, 'opening'))) return undefined;
    if ((file.byteCount ?? 0) > MAX_FILE_BYTE_COUNT) return refuseFile('tooLarge');
    const bytes = await file.readBytes();
    if (!isCurrentFile(file)) return undefined;

    const steps = importModelInSteps(bytes, {
      language: new Intl.DateTimeFormat().resolvedOptions().locale,
      fallbackName: file.name.replace(/\.\w+$/, '') || undefined,
      gridSize: settings.getState().gridSize,
    });
    for (let step = steps.next(); ; step = steps.next()) {
      if (step.done) return step.value;
      if (!(await showStep(file, step.value))) return undefined;
    }
  }

  function addCanvas(result: ImportResult): ImportOutcome {
    if (result.code === 'refused') return result;
    const { model, report } = result;
    const added = library.getState().addCanvas(model, { isReading: true });
    if (added.code !== 'added') return added;
    return { code: 'imported', canvasId: added.canvasId, canvasName: model.canvas.name, report };
  }

  async function runJob(file: IncomingFile): Promise<void> {
    if (!library.getState().canAddCanvas())
      return store.setState({ job: { file, status: { code: 'canvasLimitReached' } } });
    const result = await readFile(file).catch(() => refuseFile('unreadable'));
    // A tap on Cancel during the last step is delivered only once the thread is free.
    await waitForPaint();
    if (result && isCurrentFile(file)) store.setState({ job: { file, status: addCanvas(result) } });
  }

  const store: ImportStore = createStore<ImportState>((set, get) => ({
    async pickAndImport() {
      if (isPicking || get().job) return;
      if (!library.getState().canAddCanvas()) return feedback.getState().openUpgrade();
      isPicking = true;
      const file = await files.pickFile().catch(() => {
        feedback.getState().showToast({
          tone: 'error',
          title: 'The file could not be opened',
          detail: 'Download it to this device and try again.',
        });
      });
      isPicking = false;
      if (file) await get().importFile(file);
    },

    async importFile(file) {
      if (get().job) return void waitingFiles.push(file);
      await runJob(file);
      file.deleteCopy?.();
    },

    dismissJob() {
      set({ job: undefined });
      const nextFile = waitingFiles.shift();
      if (nextFile) void get().importFile(nextFile);
    },
  }));
  return store;
}
