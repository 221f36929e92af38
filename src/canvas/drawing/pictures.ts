import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import type { Bounds, Point } from '../../geometry/bounds';
import type { SkiaApi } from './skiaApi';

/** Anything drawn outside `bounds` may be dropped. The caller disposes of the picture. */
export function recordCanvas(
  skia: SkiaApi['Skia'],
  bounds: Bounds,
  draw: (canvas: SkCanvas) => void,
): SkPicture {
  const recorder = skia.PictureRecorder();
  draw(recorder.beginRecording(bounds));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

export function drawPictureAt(canvas: SkCanvas, picture: SkPicture, { x, y }: Point): void {
  canvas.save();
  canvas.translate(x, y);
  canvas.drawPicture(picture);
  canvas.restore();
}
