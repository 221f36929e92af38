import { formatFileName } from '../../src/services/fileName';
import type { Services } from '../../src/services/services';

/** A browser has no share sheet, so a shared file is downloaded. */
export const browserSharingServices: Pick<Services, 'sharing' | 'printing' | 'screenCapture'> = {
  sharing: {
    async shareFile({ title, format, content }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(
        new Blob([typeof content === 'string' ? content : new Uint8Array(content)]),
      );
      link.download = formatFileName(title, format);
      link.click();
    },
  },
  printing: { printHtml: async () => undefined },
  screenCapture: { captureView: async () => new Uint8Array() },
};
