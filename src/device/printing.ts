import { printAsync } from 'expo-print';

import type { PrintingService } from '../services/sharing';

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

export const devicePrinting: PrintingService = {
  async printHtml(html, orientation) {
    try {
      await printAsync({ html, orientation });
    } catch (error) {
      if ((error as { code?: string }).code !== CANCELLATION_CODE) throw error;
    }
  },
};
