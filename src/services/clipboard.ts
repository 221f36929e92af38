/** The system's clipboard. Copies of elements stay inside Lintel, in the clipboard store. */
export interface ClipboardService {
  /** Resolves with an empty string when it holds no text, or the user declines the paste. */
  readText(): Promise<string>;
}
