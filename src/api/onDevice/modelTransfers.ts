import type { FileDownload, ModelFileService, PickedFile } from '../../services/modelFiles';
import {
  getFileName,
  getPartialFileName,
  type DeviceModel,
  type DeviceModelFailure,
} from './deviceModel';
import { classifyDownloadError, findFileFailure, findSpaceFailure } from './modelInstallation';

/** A download or a copy. One that is no longer in `transfers` has ended and changes nothing. */
interface Transfer {
  modelId: string;
  /** Set while the download can be paused. */
  download?: FileDownload;
}

export function getFailureChanges(failure: DeviceModelFailure): Partial<DeviceModel> {
  return { status: 'failed', failure, writtenByteCount: 0, resumeData: undefined };
}

/** Brings model files onto the device, and reports each step through `updateModel`. */
export function createModelTransfers(
  files: ModelFileService,
  updateModel: (modelId: string, changes: Partial<DeviceModel>) => void,
) {
  const transfers = new Map<string, Transfer>();
  const isCurrent = (transfer: Transfer) => transfers.get(transfer.modelId) === transfer;

  function beginTransfer(modelId: string): Transfer {
    const transfer = { modelId };
    transfers.set(modelId, transfer);
    return transfer;
  }

  function cancelTransfer(modelId: string): void {
    transfers.get(modelId)?.download?.cancel();
    transfers.delete(modelId);
    files.deleteFile(getPartialFileName(modelId));
  }

  function failTransfer(transfer: Transfer, failure: DeviceModelFailure): void {
    if (!isCurrent(transfer)) return;
    cancelTransfer(transfer.modelId);
    updateModel(transfer.modelId, getFailureChanges(failure));
  }

  async function installFile(transfer: Transfer, expectedByteCount: number | undefined) {
    const { modelId } = transfer;
    const failure = await findFileFailure(files, modelId, expectedByteCount);
    if (failure) return failTransfer(transfer, failure);
    if (!isCurrent(transfer)) return;
    files.renameFile(getPartialFileName(modelId), getFileName(modelId));
    transfers.delete(modelId);
    updateModel(modelId, { status: 'ready', byteCount: files.getByteCount(getFileName(modelId)) });
  }

  return {
    cancelTransfer,

    /** Starts the download, or continues it if it has `resumeData`. Resolves when it stops. */
    async downloadModel({ id, url, resumeData, writtenByteCount }: DeviceModel): Promise<void> {
      if (!url || transfers.has(id)) return;
      const transfer = beginTransfer(id);
      // Android's last progress event reports the written bytes as the total, so the first is kept.
      let byteCount: number | undefined;

      function reportProgress(writtenByteCount: number, totalByteCount: number | undefined) {
        if (!isCurrent(transfer)) return;
        byteCount ??= totalByteCount;
        updateModel(id, { writtenByteCount, byteCount });
        const failure = findSpaceFailure(files, (byteCount ?? writtenByteCount) - writtenByteCount);
        if (failure) failTransfer(transfer, failure);
      }

      updateModel(id, {
        status: 'downloading',
        failure: undefined,
        resumeData: undefined,
        writtenByteCount: resumeData ? writtenByteCount : 0,
      });
      try {
        const fileName = getPartialFileName(id);
        if (!resumeData) files.deleteFile(fileName);
        const download = files.startDownload({
          url,
          fileName,
          resumeData,
          onProgress: reportProgress,
        });
        transfer.download = download;
        if ((await download.result) === 'paused') return;
        transfer.download = undefined;
        // A download that completed while it was being paused is installed all the same.
        await installFile(transfer, byteCount);
      } catch (error) {
        failTransfer(transfer, classifyDownloadError(error));
      }
    },

    async pauseDownload(modelId: string): Promise<void> {
      const transfer = transfers.get(modelId);
      const download = transfer?.download;
      if (!transfer || !download) return;
      transfer.download = undefined;
      try {
        const [resumeData, result] = await Promise.all([download.pause(), download.result]);
        if (result !== 'paused' || !isCurrent(transfer)) return;
        transfers.delete(modelId);
        updateModel(modelId, { status: 'paused', resumeData });
      } catch (error) {
        download.cancel();
        failTransfer(transfer, classifyDownloadError(error));
      }
    },

    async copyModel(modelId: string, file: PickedFile): Promise<void> {
      const transfer = beginTransfer(modelId);
      const failure = findSpaceFailure(files, file.byteCount);
      if (failure) return failTransfer(transfer, failure);
      try {
        await file.copyTo(getPartialFileName(modelId));
        await installFile(transfer, file.byteCount || undefined);
      } catch {
        failTransfer(transfer, { code: 'copyFailed' });
      }
    },
  };
}
