import { getErrorMessage } from '../../src/api/failureError';
import type { DownloadRequest, FileDownload, LlmFileService } from '../../src/services/llmFiles';
import type { NetworkService } from '../../src/services/providerServices';

const DEFAULT_CAPACITY_BYTE_COUNT = 2_000_000_000;
const PARTIAL_CONTENT_STATUS = 206;

interface MemoryLlmFileOptions {
  fetch: NetworkService['fetch'];
  selectFile?(): Promise<File | undefined>;
  capacityByteCount?: number;
}

/**
 * Model files in memory. Downloads behave like expo-file-system's on Android: they write straight
 * to the destination, resume with a Range header and state an HTTP status in the error message.
 */
export function createMemoryLlmFiles({
  fetch,
  selectFile,
  capacityByteCount = DEFAULT_CAPACITY_BYTE_COUNT,
}: MemoryLlmFileOptions): LlmFileService & { blobs: Map<string, Blob> } {
  const blobs = new Map<string, Blob>();
  const getBlob = (fileName: string) => blobs.get(fileName) ?? new Blob();

  async function transferFile(request: DownloadRequest, signal: AbortSignal): Promise<void> {
    const { url, fileName, resumeData, onProgress } = request;
    const headers = resumeData ? { Range: `bytes=${resumeData}-` } : undefined;
    const response = await fetch(url, { headers, signal });
    if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);

    if (response.status !== PARTIAL_CONTENT_STATUS) blobs.set(fileName, new Blob());
    const contentLength = Number(response.headers.get('content-length'));
    const totalByteCount = contentLength ? getBlob(fileName).size + contentLength : undefined;
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      signal.throwIfAborted();
      blobs.set(fileName, new Blob([getBlob(fileName), chunk.value]));
      onProgress(getBlob(fileName).size, totalByteCount);
    }
  }

  function startDownload(request: DownloadRequest): FileDownload {
    const controller = new AbortController();
    let isPaused = false;
    return {
      result: transferFile(request, controller.signal).then(
        () => 'completed',
        (error: unknown) => {
          if (isPaused) return 'paused';
          throw new Error(`Unable to download a file: ${getErrorMessage(error)}`);
        },
      ),
      async pause() {
        isPaused = true;
        controller.abort();
        return String(getBlob(request.fileName).size);
      },
      cancel: () => controller.abort(),
    };
  }

  return {
    blobs,
    startDownload,
    recoverResumeData: (fileName) =>
      getBlob(fileName).size > 0 ? String(getBlob(fileName).size) : undefined,
    getAvailableByteCount: () =>
      [...blobs.values()].reduce((byteCount, blob) => byteCount - blob.size, capacityByteCount),
    getByteCount: (fileName) => blobs.get(fileName)?.size,
    getUri: (fileName) => `file:///models/${fileName}`,
    readPrefix: async (fileName, byteCount) =>
      new Uint8Array(await getBlob(fileName).slice(0, byteCount).arrayBuffer()),
    renameFile(fileName, newFileName) {
      blobs.set(newFileName, getBlob(fileName));
      blobs.delete(fileName);
    },
    deleteFile: (fileName) => void blobs.delete(fileName),
    async pickFile() {
      const file = await selectFile?.();
      return (
        file && {
          name: file.name,
          byteCount: file.size,
          copyTo: async (fileName) => void blobs.set(fileName, file),
        }
      );
    },
  };
}
