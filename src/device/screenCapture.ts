import { fromBase64 } from '@exodus/bytes/base64.js';
import { captureRef } from 'react-native-view-shot';

import type { ScreenCaptureService } from '../services/sharing';

export const deviceScreenCapture: ScreenCaptureService = {
  // A temporary file would come as a URI on Android and as a bare path on iOS, and would stay behind.
  captureView: async (viewRef) =>
    fromBase64(await captureRef(viewRef, { format: 'png', result: 'base64' })),
};
