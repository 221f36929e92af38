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

export type PageOrientation = 'portrait' | 'landscape';

/** Android takes the margin from the document's `@page` rule, and iOS from the service. */
export const PAGE_MARGIN_PT = 36;

/** Self-contained HTML for A4 pages. */
export interface PrintDocument {
  html: string;
  orientation: PageOrientation;
}

export interface PrintingService {
  /** Resolves also when the user cancels the print dialog. */
  printDocument(document: PrintDocument): Promise<void>;
  createPdf(document: PrintDocument): Promise<Uint8Array>;
}

export interface ScreenCaptureService {
  /** Returns PNG bytes of a mounted native view. */
  captureView(viewRef: { current: unknown }): Promise<Uint8Array>;
}
