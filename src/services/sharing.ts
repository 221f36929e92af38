import type { Bounds } from '../geometry/bounds';
import type { FileFormat } from './fileFormats';

export interface OutgoingFile {
  /** User text without an extension. The service makes it safe for the file system. */
  title: string;
  format: FileFormat;
  content: string | Uint8Array;
}

/** The only writer of files for other apps, so that `deleteSharedFiles` covers every export. */
export interface SharingService {
  /** `anchor` is the control, in window coordinates, that the iPad's popover points at. */
  shareFile(file: OutgoingFile, anchor?: Bounds): Promise<void>;
  /** Deletes the copies that `shareFile` left for the receiving apps to read. */
  deleteSharedFiles(): Promise<void>;
}

export interface PrintingService {
  /** Resolves also when the user cancels the print dialog. */
  printHtml(html: string, orientation: 'portrait' | 'landscape'): Promise<void>;
}

export interface ScreenCaptureService {
  /** Returns PNG bytes of a mounted native view. */
  captureView(viewRef: { current: unknown }): Promise<Uint8Array>;
}
