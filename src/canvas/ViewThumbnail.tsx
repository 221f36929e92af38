import isDeepEqual from 'fast-deep-equal';
import { useDeferredValue, useMemo, useState } from 'react';
import { Image, PixelRatio, View } from 'react-native';

import type { Model } from '../model/records';
import { useColors } from '../theme/theme';
import { getThumbnailShapes, renderThumbnailUri } from './drawing/viewImages';
import { useDrawingKit } from './DrawingFontsProvider';
import type { Shape } from './scene/shapes';

interface ViewThumbnailProps {
  /** Needs only the view's nodes and connections and the concepts that they show. */
  model: Model;
  viewId: string;
  width: number;
  height: number;
}

/** Keeps its identity while edits leave the view's appearance unchanged. */
function useViewShapes(model: Model | null, viewId: string): readonly Shape[] {
  const latestShapes = useMemo(
    () => (model ? getThumbnailShapes(model, viewId) : []),
    [model, viewId],
  );
  const [shapes, setShapes] = useState(latestShapes);
  if (!isDeepEqual(shapes, latestShapes)) setShapes(latestShapes);
  return shapes;
}

/** The whole view, fitted and centred on a transparent background. */
export function ViewThumbnail({ model, viewId, width, height }: ViewThumbnailProps) {
  const kit = useDrawingKit();
  const colors = useColors();
  // A list of thumbnails appears, and follows an edit, before its images are rendered.
  const shapes = useViewShapes(useDeferredValue<Model | null>(model, null), viewId);
  const uri = useMemo(() => {
    const options = { size: { width, height }, pixelRatio: PixelRatio.get(), colors };
    return renderThumbnailUri(kit, shapes, options);
  }, [kit, shapes, width, height, colors]);

  return (
    <View aria-hidden style={{ width, height }}>
      {uri ? <Image source={{ uri }} fadeDuration={0} style={{ width, height }} /> : null}
    </View>
  );
}
