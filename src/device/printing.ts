import { printAsync } from 'expo-print';

import type { PrintingService } from '../services/sharing';

export const devicePrinting: PrintingService = {
  printHtml: (html, orientation) => printAsync({ html, orientation }),
};
