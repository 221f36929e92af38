import { logError } from '../../logging/log';
import type { FileDownload, LlmFileService, PickedFile } from '../../services/llmFiles';
import {
  getFileName,
  getPartialFileName,
  type DeviceLlm,
  type DeviceLlmFailure,
} from './deviceLlm';
import {
  classifyDownloadError,
  findFileFailure,
  findSpaceFailure,
  isTransientFailure,
} from './llmInstallation';

/** A download or a copy. One that is no longer in `transfers` has ended and changes nothing. */
interface Transfer {
  llmId: string;
  /** The size that the finished file must have, once it is known. */
  byteCount?: number;
  /** Set while the download can be paused. */
  download?: FileDownload;
}

/** Keeps a download that can continue as paused. Otherwise deletes the partial file. */
export function applyTransferFailure(
  files: LlmFileService,
  llmId: string,
  failure: DeviceLlmFailure,
): Partial<DeviceLlm> {
  const fileName = getPartialFileName(llmId);
  const resumeData = isTransientFailure(failure) ? files.recoverResumeData(fileName) : undefined;
  if (!resumeData) files.deleteFile(fileName);
  const writtenByteCount = files.getByteCount(fileName) ?? 0;
  return { status: resumeData ? 'paused' : 'failed', failure, writtenByteCount, resumeData };
}

/** Brings model files onto the device, and reports each step through `updateLlm`. */
export function createLlmTransfers(
  files: LlmFileService,
  updateLlm: (llmId: string, changes: Partial<DeviceLlm>) => void,
) {
  const transfers = new Map<string, Transfer>();
  const isCurrent = (transfer: Transfer) => transfers.get(transfer.llmId) === transfer;

  function beginTransfer(llmId: string, byteCount: number | undefined): Transfer {
    const transfer = { llmId, byteCount };
    transfers.set(llmId, transfer);
    return transfer;
  }

  function endTransfer(llmId: string): void {
    transfers.get(llmId)?.download?.cancel();
    transfers.delete(llmId);
  }

  function failTransfer(transfer: Transfer, failure: DeviceLlmFailure): void {
    if (!isCurrent(transfer)) return;
    endTransfer(transfer.llmId);
    updateLlm(transfer.llmId, applyTransferFailure(files, transfer.llmId, failure));
  }

  async function installFile(transfer: Transfer) {
    const { llmId } = transfer;
    const failure = await findFileFailure(files, llmId, transfer.byteCount);
    if (failure) return failTransfer(transfer, failure);
    if (!isCurrent(transfer)) return;
    files.renameFile(getPartialFileName(llmId), getFileName(llmId));
    transfers.delete(llmId);
    updateLlm(llmId, { status: 'ready', byteCount: files.getByteCount(getFileName(llmId)) });
  }

  /** Makes one request. Resolves with false when the download was paused. */
  async function requestFile(transfer: Transfer, url: string, resumeData: string | undefined) {
    const { llmId } = transfer;
    const fileName = getPartialFileName(llmId);
    // A request for the range after the last byte would be refused.
    if (resumeData && transfer.byteCount && files.getByteCount(fileName) === transfer.byteCount)
      return true;

    function onProgress(writtenByteCount: number, totalByteCount: number | undefined) {
      if (!isCurrent(transfer)) return;
      // Android's last progress event reports the written bytes as the total, so the first is kept.
      const byteCount = (transfer.byteCount ??= totalByteCount);
      updateLlm(llmId, { writtenByteCount, byteCount });
      const failure = findSpaceFailure(files, (byteCount ?? writtenByteCount) - writtenByteCount);
      if (failure) failTransfer(transfer, failure);
    }

    const download = files.startDownload({ url, fileName, resumeData, onProgress });
    transfer.download = download;
    return (await download.result) === 'completed';
  }

  /** Requests the rest after a dropped connection, as long as each request adds to the file. */
  async function receiveFile(transfer: Transfer, url: string, resumeData: string | undefined) {
    const fileName = getPartialFileName(transfer.llmId);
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
    cancelTransfer(llmId: string): void {
      endTransfer(llmId);
      files.deleteFile(getPartialFileName(llmId));
    },

    /** Starts the download, or continues it if it has `resumeData`. Resolves when it stops. */
    async downloadLlm({ id, url, resumeData, ...llm }: DeviceLlm): Promise<void> {
      if (!url || transfers.has(id)) return;
      const transfer = beginTransfer(id, resumeData ? llm.byteCount : undefined);
      updateLlm(id, {
        status: 'downloading',
        failure: undefined,
        resumeData: undefined,
        writtenByteCount: resumeData ? llm.writtenByteCount : 0,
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

    async pauseDownload(llmId: string): Promise<void> {
      const transfer = transfers.get(llmId);
      const download = transfer?.download;
      if (!transfer || !download) return;
      transfer.download = undefined;
      try {
        const [resumeData, result] = await Promise.all([download.pause(), download.result]);
        if (result !== 'paused' || !isCurrent(transfer)) return;
        transfers.delete(llmId);
        updateLlm(llmId, { status: 'paused', resumeData });
      } catch (error) {
        download.cancel();
        failTransfer(transfer, classifyDownloadError(error));
      }
    },

    async copyLlm(llmId: string, file: PickedFile): Promise<void> {
      const transfer = beginTransfer(llmId, file.byteCount || undefined);
      const failure = findSpaceFailure(files, file.byteCount);
      if (failure) return failTransfer(transfer, failure);
      try {
        await file.copyTo(getPartialFileName(llmId));
        await installFile(transfer);
      } catch (error) {
        logError('Copying a model failed', error);
        failTransfer(transfer, { code: 'copyFailed' });
      }
    },
  };
}
