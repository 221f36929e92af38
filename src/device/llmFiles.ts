import { getDocumentAsync } from 'expo-document-picker';
import { Directory, DownloadTask, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DownloadRequest, FileDownload, LlmFileService } from '../services/llmFiles';

/** The cache is the only location that iOS leaves out of a backup without native code. */
function getFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'models');
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

function getByteCount(fileName: string): number | undefined {
  const file = getFile(fileName);
  return file.exists ? file.size : undefined;
}

/**
 * Android writes straight to the destination, and its resume data is the byte offset. On iOS the
 * background session resumes by itself, and expo-file-system drops the resume data of a failure.
 */
function recoverResumeData(fileName: string): string | undefined {
  const byteCount = Platform.OS === 'android' ? getByteCount(fileName) : undefined;
  return byteCount ? String(byteCount) : undefined;
}

function startDownload(request: DownloadRequest): FileDownload {
  const { url, fileName, onProgress } = request;
  const file = getFile(fileName);
  // Android would pad a purged partial file with zeros up to a stored offset.
  const resumeData =
    Platform.OS === 'android' && request.resumeData
      ? recoverResumeData(fileName)
      : request.resumeData;
  const task = resumeData
    ? DownloadTask.fromSavable({ url, fileUri: file.uri, isDirectory: false, resumeData })
    : File.createDownloadTask(url, file);
  // iOS can deliver the counts as bigint. An unknown total is -1.
  const subscription = task.addListener('progress', ({ bytesWritten, totalBytes }) =>
    onProgress(Number(bytesWritten), totalBytes > 0 ? Number(totalBytes) : undefined),
  );

  return {
    result: (resumeData ? task.resumeAsync() : task.downloadAsync())
      .then((downloadedFile) => (downloadedFile ? ('completed' as const) : ('paused' as const)))
      .finally(() => subscription.remove()),
    async pause() {
      await task.pauseAsync();
      return task.state === 'paused' ? task.savable().resumeData : undefined;
    },
    cancel() {
      subscription.remove();
      task.cancel();
    },
  };
}

export const deviceLlmFiles: LlmFileService = {
  getAvailableByteCount: () => Paths.availableDiskSpace,
  getUri: (fileName) => getFile(fileName).uri,
  renameFile: (fileName, newFileName) => getFile(fileName).rename(newFileName),
  getByteCount,
  startDownload,
  recoverResumeData,

  async readPrefix(fileName, byteCount) {
    const handle = getFile(fileName).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },

  async pickFile() {
    // `copyToCacheDirectory` would copy the file before the free-space check.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
    return (
      asset && {
        name: asset.name,
        byteCount: asset.size ?? 0,
        // iOS hands over a temporary copy, which would go on taking space. Android hands over the original.
        copyTo: (fileName) =>
          Platform.OS === 'ios'
            ? new File(asset.uri).move(getFile(fileName))
            : new File(asset.uri).copy(getFile(fileName)),
      }
    );
  },
};
