import { logError } from '../../logging/log';
import type { FileDownload, ModelFileService, PickedFile } from '../../services/modelFiles';
import {
  getFileName,
  getPartialFileName,
  type DeviceModel,
  type DeviceModelFailure,
} from './deviceModel';
import {
  classifyDownloadError,
  findFileFailure,
  findSpaceFailure,
  isTransientFailure,
} from './modelInstallation';

/** A download or a copy. One that is no longer in `transfers` has ended and changes nothing. */
interface Transfer {
  modelId: string;
  /** The size that the finished file must have, once it is known. */
  byteCount?: number;
  /** Set while the download can be paused. */
  download?: FileDownload;
}

/** Keeps a download that can continue as paused. Otherwise deletes the partial file. */
export function settleFailure(
  files: ModelFileService,
  modelId: string,
  failure: DeviceModelFailure,
): Partial<DeviceModel> {
  const fileName = getPartialFileName(modelId);
  const resumeData = isTransientFailure(failure) ? files.recoverResumeData(fileName) : undefined;
  if (!resumeData) files.deleteFile(fileName);
  const writtenByteCount = files.getByteCount(fileName) ?? 0;
  return { status: resumeData ? 'paused' : 'failed', failure, writtenByteCount, resumeData };
}

/** Brings model files onto the device, and reports each step through `updateModel`. */
export function createModelTransfers(
  files: ModelFileService,
  updateModel: (modelId: string, changes: Partial<DeviceModel>) => void,
) {
  const transfers = new Map<string, Transfer>();
  const isCurrent = (transfer: Transfer) => transfers.get(transfer.modelId) === transfer;

  function beginTransfer(modelId: string, byteCount: number | undefined): Transfer {
    const transfer = { modelId, byteCount };
    transfers.set(modelId, transfer);
    return transfer;
  }

  function endTransfer(modelId: string): void {
    transfers.get(modelId)?.download?.cancel();
    transfers.delete(modelId);
  }

  function failTransfer(transfer: Transfer, failure: DeviceModelFailure): void {
    if (!isCurrent(transfer)) return;
    endTransfer(transfer.modelId);
    updateModel(transfer.modelId, settleFailure(files, transfer.modelId, failure));
  }

  async function installFile(transfer: Transfer) {
    const { modelId } = transfer;
    const failure = await findFileFailure(files, modelId, transfer.byteCount);
    if (failure) return failTransfer(transfer, failure);
    if (!isCurrent(transfer)) return;
    files.renameFile(getPartialFileName(modelId), getFileName(modelId));
    transfers.delete(modelId);
    updateModel(modelId, { status: 'ready', byteCount: files.getByteCount(getFileName(modelId)) });
  }

  /** Makes one request. Resolves with false when the download was paused. */
  async function requestFile(transfer: Transfer, url: string, resumeData: string | undefined) {
    const { modelId } = transfer;
    const fileName = getPartialFileName(modelId);
    // A request for the range after the last byte would be refused.
    if (resumeData && transfer.byteCount && files.getByteCount(fileName) === transfer.byteCount)
      return true;

    function onProgress(writtenByteCount: number, totalByteCount: number | undefined) {
      if (!isCurrent(transfer)) return;
      // Android's last progress event reports the written bytes as the total, so the first is kept.
      const byteCount = (transfer.byteCount ??= totalByteCount);
      updateModel(modelId, { writtenByteCount, byteCount });
      const failure = findSpaceFailure(files, (byteCount ?? writtenByteCount) - writtenByteCount);
      if (failure) failTransfer(transfer, failure);
    }

    const download = files.startDownload({ url, fileName, resumeData, onProgress });
    transfer.download = download;
    return (await download.result) === 'completed';
  }

  /** Requests the rest after a dropped connection, as long as each request adds to the file. */
  async function receiveFile(transfer: Transfer, url: string, resumeData: string | undefined) {
    const fileName = getPartialFileName(transfer.modelId);
    const getWrittenByteCount = () => files.getByteCount(fileName) ?? 0;
    if (!resumeData) files.deleteFile(fileName);
    for (;;) {
      const startByteCount = getWrittenByteCount();
      try {
        return await requestFile(transfer, url, resumeData);
      } catch (error) {
        if (!isCurrent(transfer) || !transfer.download) throw error;
        logError('Downloading a model failed', error);
        resumeData = files.recoverResumeData(fileName);
        if (!resumeData || getWrittenByteCount() <= startByteCount) throw error;
      }
    }
  }

  return {
    cancelTransfer(modelId: string): void {
      endTransfer(modelId);
      files.deleteFile(getPartialFileName(modelId));
    },

    /** Starts the download, or continues it if it has `resumeData`. Resolves when it stops. */
    async downloadModel({ id, url, resumeData, ...model }: DeviceModel): Promise<void> {
      if (!url || transfers.has(id)) return;
      const transfer = beginTransfer(id, resumeData ? model.byteCount : undefined);
      updateModel(id, {
        status: 'downloading',
        failure: undefined,
        resumeData: undefined,
        writtenByteCount: resumeData ? model.writtenByteCount : 0,
      });
      try {
        if (!(await receiveFile(transfer, url, resumeData))) return;
        transfer.download = undefined;
        // A download that completed while it was being paused is installed all the same.
        await installFile(transfer);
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
      const transfer = beginTransfer(modelId, file.byteCount || undefined);
      const failure = findSpaceFailure(files, file.byteCount);
      if (failure) return failTransfer(transfer, failure);
      try {
        await file.copyTo(getPartialFileName(modelId));
        await installFile(transfer);
      } catch (error) {
        logError('Copying a model failed', error);
        failTransfer(transfer, { code: 'copyFailed' });
      }
    },
  };
}
