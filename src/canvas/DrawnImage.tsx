import { Image, PixelRatio } from 'react-native';

import { useColors } from '../theme/theme';
import type { Drawing } from './drawing/drawingKit';
import { renderImageUri } from './drawing/viewImages';
import { useDrawingKit } from './DrawingFontsProvider';

interface DrawnImageProps {
  /** Equal keys must mean equal drawings. */
  cacheKey: string;
  drawing: Drawing;
}

/** A drawing as a cached bitmap. A Skia view for each would need a graphics surface for each. */
export function DrawnImage({ cacheKey, drawing }: DrawnImageProps) {
  const kit = useDrawingKit();
  const colors = useColors();
  const { width, height } = drawing.bounds;
  const uri = kit.imageUris.getOrCreate(
    `${cacheKey} ${width} ${height} ${colors.canvasBackground}`,
    () => renderImageUri(kit, drawing, colors, PixelRatio.get()),
  );
  return <Image aria-hidden source={{ uri }} fadeDuration={0} style={{ width, height }} />;
}
