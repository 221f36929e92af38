import type { ISkiaViewApi } from '@shopify/react-native-skia';

import { formatFileName } from '../../src/services/fileName';
import type { Services } from '../../src/services/services';

declare const SkiaViewApi: ISkiaViewApi & { views: Record<string, unknown> };

const PRINT_FRAME_ID = 'lintel-print-frame';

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

  printing: {
    // expo-print ignores the HTML in a browser and prints the whole page.
    async printHtml(html) {
      document.getElementById(PRINT_FRAME_ID)?.remove();
      const frame = document.createElement('iframe');
      frame.id = PRINT_FRAME_ID;
      frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
      frame.srcdoc = html;
      frame.onload = () => frame.contentWindow?.print();
      document.body.append(frame);
    },
  },

  screenCapture: {
    // react-native-view-shot sees a WebGL canvas as blank, so Skia takes the snapshot.
    async captureView() {
      // The app mounts one Skia view at a time, so the last one registered is the open canvas.
      const nativeId = Object.keys(SkiaViewApi.views).at(-1);
      if (!nativeId) throw new Error('no Skia view is mounted');
      const image = await SkiaViewApi.makeImageSnapshotAsync(Number(nativeId));
      const png = image.encodeToBytes();
      image.dispose();
      return png;
    },
  },
};
