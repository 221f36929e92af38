export interface IncomingFile {
  name: string;
  /** Known before reading, so that an oversized file is refused without loading it. */
  byteCount?: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileService {
  /** Opens the document picker. Resolves with undefined when the user cancels. */
  pickFile(): Promise<IncomingFile | undefined>;
  /** Reports files opened with Lintel from another app, also the one that launched it. Returns the unsubscribe function. */
  subscribeToOpenedFiles(listener: (file: IncomingFile) => void): () => void;
}
