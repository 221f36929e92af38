import { File } from 'expo-file-system';
import { captureRef } from 'react-native-view-shot';

import type { ScreenCaptureService } from '../services/sharing';

export const deviceScreenCapture: ScreenCaptureService = {
  captureView: async (viewRef) =>
    new File(await captureRef(viewRef as never, { format: 'png' })).bytes(),
};
