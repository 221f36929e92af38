export interface IncomingFile {
  name: string;
  /** Known before reading, so that an oversized file is refused without loading it. */
  byteCount?: number;
  readBytes(): Promise<Uint8Array>;
  /** Present where the system made a copy for Lintel. Call it once the file is read or refused. */
  deleteCopy?(): void;
}

export interface FileService {
  /** Opens the document picker. Resolves with undefined when the user cancels. */
  pickFile(): Promise<IncomingFile | undefined>;
  /** Like `pickFile`, for several files at once. Resolves with none when the user cancels. */
  pickFiles(): Promise<IncomingFile[]>;
  /**
   * Reports the file that launched Lintel, and then each file opened with it from another app.
   * Returns the unsubscribe function.
   */
  subscribeToOpenedFiles(listener: (file: IncomingFile) => void): () => void;
}
