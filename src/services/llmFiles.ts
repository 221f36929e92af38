export interface DownloadRequest {
  url: string;
  fileName: string;
  /** From `pause` or `recoverResumeData`, to continue that download. */
  resumeData?: string;
  /** `totalByteCount` is undefined when the server does not state it. */
  onProgress(writtenByteCount: number, totalByteCount: number | undefined): void;
}

export interface FileDownload {
  /** Rejects on a network or HTTP error. After `cancel` it may never settle. */
  result: Promise<'completed' | 'paused'>;
  /** Resolves with undefined when the download cannot be continued and must start again. */
  pause(): Promise<string | undefined>;
  cancel(): void;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Copies the file into the model directory, without loading it into memory. */
  copyTo(fileName: string): Promise<void>;
}

/** One directory of model files, outside the device's backup. The system may purge it. */
export interface LlmFileService {
  getAvailableByteCount(): number;
  /** Undefined when the file does not exist. */
  getByteCount(fileName: string): number | undefined;
  getUri(fileName: string): string;
  readPrefix(fileName: string, byteCount: number): Promise<Uint8Array>;
  renameFile(fileName: string, newFileName: string): void;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): void;
  /** Resolves with undefined when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  startDownload(request: DownloadRequest): FileDownload;
  /** For a download that ended without a pause. Undefined when it must start again. */
  recoverResumeData(fileName: string): string | undefined;
}
