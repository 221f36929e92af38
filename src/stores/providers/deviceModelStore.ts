import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  formatModelName,
  getFileName,
  getNameFromUrl,
  type DeviceModel,
} from '../../api/onDevice/deviceModel';
import { createModelHost } from '../../api/onDevice/modelHost';
import { findRestartFailure } from '../../api/onDevice/modelInstallation';
import { createModelTransfers, settleFailure } from '../../api/onDevice/modelTransfers';
import { logError } from '../../logging/log';
import { createId } from '../../model/ids';
import { runWithScreenAwake } from '../../services/keepAwake';
import type { ModelClient } from '../../services/modelClient';
import type { Services } from '../../services/services';
import { readDeviceModels, writeDeviceModels } from '../../storage/deviceModelRepository';
import type { FeedbackStore } from '../app/feedbackStore';

export interface DeviceModelState {
  models: readonly DeviceModel[];
  /** From 0 to 1 while a model is being loaded into memory. */
  loadFraction?: number;
  loadModels(): Promise<void>;
  /** Resolves when the download has ended or is paused. */
  addModelFromUrl(url: string): Promise<void>;
  addModelFromFile(): Promise<void>;
  /** Resumes a paused download, and restarts a failed one. */
  downloadModel(modelId: string): Promise<void>;
  pauseDownload(modelId: string): Promise<void>;
  /** Also cancels its download. */
  deleteModel(modelId: string): Promise<void>;
  createClient(modelId: string): ModelClient;
  /** Frees the memory of the loaded model. The next request loads it again. */
  releaseModel(): Promise<void>;
}

export type DeviceModelStore = StoreApi<DeviceModelState>;

export function createDeviceModelStore(
  { modelFiles: files, modelRuntime, keyValueStore, keepAwake }: Services,
  feedback: FeedbackStore,
): DeviceModelStore {
  return createStore<DeviceModelState>((set, get) => {
    const host = createModelHost(modelRuntime, files, (loadFraction) => set({ loadFraction }));
    const transfers = createModelTransfers(files, updateModel);

    function saveModels(models: readonly DeviceModel[]): void {
      set({ models });
      writeDeviceModels(keyValueStore, models).catch((error: unknown) => {
        logError('Saving the model list failed', error);
        feedback.getState().showToast({
          tone: 'error',
          title: "Couldn't save the list of models",
          detail: 'Free some space on this device.',
        });
      });
    }

    /** Progress is not stored, only a change of status or of the total size. */
    function updateModel(modelId: string, changes: Partial<DeviceModel>): void {
      const previous = get().models.find(({ id }) => id === modelId);
      const models = get().models.map((model) =>
        model === previous ? { ...model, ...changes } : model,
      );
      if (changes.status || changes.byteCount !== previous?.byteCount) saveModels(models);
      else set({ models });
    }

    function addModel(fields: Omit<DeviceModel, 'id' | 'writtenByteCount'>): DeviceModel {
      const model = { id: createId(), writtenByteCount: 0, ...fields };
      saveModels([...get().models, model]);
      return model;
    }

    function restoreModel(model: DeviceModel): DeviceModel {
      const failure = findRestartFailure(files, model);
      if (!failure) return model;
      files.deleteFile(getFileName(model.id));
      return { ...model, ...settleFailure(files, model.id, failure) };
    }

    return {
      models: [],
      loadModels: async () =>
        set({ models: (await readDeviceModels(keyValueStore)).map(restoreModel) }),

      async addModelFromUrl(url) {
        const model =
          get().models.find((existing) => existing.url === url) ??
          addModel({ name: getNameFromUrl(url), url, status: 'downloading' });
        await get().downloadModel(model.id);
      },

      async addModelFromFile() {
        const file = await files.pickFile();
        if (!file) return;
        const name = formatModelName(file.name);
        const model = addModel({ name, status: 'copying', byteCount: file.byteCount });
        await runWithScreenAwake(keepAwake, () => transfers.copyModel(model.id, file));
      },

      async downloadModel(modelId) {
        const model = get().models.find(({ id }) => id === modelId);
        if (model && files.getByteCount(getFileName(modelId)) === undefined)
          await runWithScreenAwake(keepAwake, () => transfers.downloadModel(model));
      },

      pauseDownload: transfers.pauseDownload,

      async deleteModel(modelId) {
        transfers.cancelTransfer(modelId);
        const isReady = get().models.some(({ id, status }) => id === modelId && status === 'ready');
        if (isReady) await host.releaseModel();
        files.deleteFile(getFileName(modelId));
        saveModels(get().models.filter(({ id }) => id !== modelId));
      },

      createClient: (modelId) => host.createClient(getFileName(modelId)),
      releaseModel: host.releaseModel,
    };
  });
}
