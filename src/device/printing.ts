import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { PAGE_MARGIN_PT, type PrintDocument, type PrintingService } from '../services/sharing';

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';
/** In points. The default is US Letter. */
const A4_SIZES = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };
const MARGINS = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};

function getPageOptions({ html, orientation }: PrintDocument) {
  return { html, ...A4_SIZES[orientation], margins: MARGINS };
}

export const devicePrinting: PrintingService = {
  async printDocument(printed) {
    try {
      await printAsync({ ...getPageOptions(printed), orientation: printed.orientation });
    } catch (error) {
      if ((error as { code?: string }).code !== CANCELLATION_CODE) throw error;
    }
  },

  async createPdf(printed) {
    // Without textZoom, Android enlarges the text by the system's font scale.
    const { uri } = await printToFileAsync({ ...getPageOptions(printed), textZoom: 100 });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
