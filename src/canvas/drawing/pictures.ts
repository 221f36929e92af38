import type { SkCanvas, SkPicture, SkPictureRecorder } from '@shopify/react-native-skia';

import type { Bounds, Point } from '../../geometry/bounds';
import type { SkiaApi } from './skiaApi';

/** Anything drawn outside `bounds` may be dropped. The caller disposes of the picture. */
export type RecordCanvas = (bounds: Bounds, draw: (canvas: SkCanvas) => void) => SkPicture;

/**
 * The native binding charges Hermes 1 MB for each recorder that is created, so they are reused. There
 * are as many as recordings nest: a label is recorded while its tile is.
 */
export function createRecorderPool(skia: SkiaApi['Skia']): RecordCanvas {
  const idleRecorders: SkPictureRecorder[] = [];
  return (bounds, draw) => {
    const recorder = idleRecorders.pop() ?? skia.PictureRecorder();
    draw(recorder.beginRecording(bounds));
    const picture = recorder.finishRecordingAsPicture();
    idleRecorders.push(recorder);
    return picture;
  };
}

export function drawPictureAt(canvas: SkCanvas, picture: SkPicture, { x, y }: Point): void {
  canvas.save();
  canvas.translate(x, y);
  canvas.drawPicture(picture);
  canvas.restore();
}
