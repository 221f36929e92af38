import { deviceScreenCapture } from '../../src/device/screenCapture';
import { formatFileName } from '../../src/services/fileName';
import type { Services } from '../../src/services/services';

const PRINT_FRAME_ID = 'lintel-print-frame';

/** A browser has no share sheet, so a shared file is downloaded. */
export const browserSharingServices: Pick<Services, 'sharing' | 'printing' | 'screenCapture'> = {
  screenCapture: deviceScreenCapture,

  sharing: {
    async shareFile({ title, format, content }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(
        new Blob([typeof content === 'string' ? content : new Uint8Array(content)]),
      );
      link.download = formatFileName(title, format);
      link.click();
    },
    deleteSharedFiles: async () => undefined,
  },

  printing: {
    // expo-print ignores the HTML in a browser and prints the whole page.
    async printDocument({ html }) {
      document.getElementById(PRINT_FRAME_ID)?.remove();
      const frame = document.createElement('iframe');
      frame.id = PRINT_FRAME_ID;
      frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
      frame.srcdoc = html;
      frame.onload = () => frame.contentWindow?.print();
      document.body.append(frame);
    },

    // dev/pdfEndpoint.js converts it with Chromium.
    async createPdf({ html }) {
      const response = await fetch('/pdf', { method: 'POST', body: html });
      if (response.headers.get('Content-Type') !== 'application/pdf')
        throw new Error(`POST /pdf returned no PDF: ${await response.text()}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  },
};
