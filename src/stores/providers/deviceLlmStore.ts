import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  formatLlmName,
  getFileName,
  getNameFromUrl,
  type DeviceLlm,
} from '../../api/onDevice/deviceLlm';
import { createLlmHost } from '../../api/onDevice/llmHost';
import { findRestartFailure } from '../../api/onDevice/llmInstallation';
import { createLlmTransfers, applyTransferFailure } from '../../api/onDevice/llmTransfers';
import { logError } from '../../logging/log';
import { createId } from '../../model/ids';
import { runWithScreenAwake } from '../../services/keepAwake';
import type { ModelClient } from '../../services/modelClient';
import type { Services } from '../../services/services';
import { readDeviceLlms, writeDeviceLlms } from '../../storage/deviceLlmRepository';
import type { FeedbackStore } from '../app/feedbackStore';

export interface DeviceLlmState {
  llms: readonly DeviceLlm[];
  /** From 0 to 1 while a model is being loaded into memory. */
  loadFraction?: number;
  loadLlms(): Promise<void>;
  /** Resolves when the download has ended or is paused. */
  addLlmFromUrl(url: string): Promise<void>;
  addLlmFromFile(): Promise<void>;
  /** Resumes a paused download, and restarts a failed one. */
  downloadLlm(llmId: string): Promise<void>;
  pauseDownload(llmId: string): Promise<void>;
  /** Also cancels its download. */
  deleteLlm(llmId: string): Promise<void>;
  createClient(llmId: string): ModelClient;
  /** Frees the memory of the loaded model. The next request loads it again. */
  releaseLlm(): Promise<void>;
}

export type DeviceLlmStore = StoreApi<DeviceLlmState>;

export function createDeviceLlmStore(
  { llmFiles: files, llmRuntime, keyValueStore, keepAwake }: Services,
  feedback: FeedbackStore,
): DeviceLlmStore {
  return createStore<DeviceLlmState>((set, get) => {
    const host = createLlmHost(llmRuntime, files, (loadFraction) => set({ loadFraction }));
    const transfers = createLlmTransfers(files, updateLlm);

    function saveLlms(llms: readonly DeviceLlm[]): void {
      set({ llms });
      writeDeviceLlms(keyValueStore, llms).catch((error: unknown) => {
        logError('Saving the model list failed', error);
        feedback.getState().showToast({
          tone: 'error',
          title: "Couldn't save the list of models",
          detail: 'Free some space on this device.',
        });
      });
    }

    /** Progress is not stored, only a change of status or of the total size. */
    function updateLlm(llmId: string, changes: Partial<DeviceLlm>): void {
      const previous = get().llms.find(({ id }) => id === llmId);
      const llms = get().llms.map((llm) => (llm === previous ? { ...llm, ...changes } : llm));
      if (changes.status || changes.byteCount !== previous?.byteCount) saveLlms(llms);
      else set({ llms });
    }

    function addLlm(fields: Omit<DeviceLlm, 'id' | 'writtenByteCount'>): DeviceLlm {
      const llm = { id: createId(), writtenByteCount: 0, ...fields };
      saveLlms([...get().llms, llm]);
      return llm;
    }

    function restoreLlm(llm: DeviceLlm): DeviceLlm {
      const failure = findRestartFailure(files, llm);
      if (!failure) return llm;
      files.deleteFile(getFileName(llm.id));
      return { ...llm, ...applyTransferFailure(files, llm.id, failure) };
    }

    return {
      llms: [],
      loadLlms: async () => set({ llms: (await readDeviceLlms(keyValueStore)).map(restoreLlm) }),

      async addLlmFromUrl(url) {
        const llm =
          get().llms.find((existing) => existing.url === url) ??
          addLlm({ name: getNameFromUrl(url), url, status: 'downloading' });
        await get().downloadLlm(llm.id);
      },

      async addLlmFromFile() {
        const file = await files.pickFile();
        if (!file) return;
        const name = formatLlmName(file.name);
        const llm = addLlm({ name, status: 'copying', byteCount: file.byteCount });
        await runWithScreenAwake(keepAwake, () => transfers.copyLlm(llm.id, file));
      },

      async downloadLlm(llmId) {
        const llm = get().llms.find(({ id }) => id === llmId);
        if (llm && files.getByteCount(getFileName(llmId)) === undefined)
          await runWithScreenAwake(keepAwake, () => transfers.downloadLlm(llm));
      },

      pauseDownload: transfers.pauseDownload,

      async deleteLlm(llmId) {
        transfers.cancelTransfer(llmId);
        const isReady = get().llms.some(({ id, status }) => id === llmId && status === 'ready');
        if (isReady) await host.releaseLlm();
        files.deleteFile(getFileName(llmId));
        saveLlms(get().llms.filter(({ id }) => id !== llmId));
      },

      createClient: (llmId) => host.createClient(getFileName(llmId)),
      releaseLlm: host.releaseLlm,
    };
  });
}
