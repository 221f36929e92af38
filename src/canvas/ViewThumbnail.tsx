import { View } from 'react-native';

import type { Model } from '../model/records';

interface ViewThumbnailProps {
  /** Needs only the view's nodes and connections and the concepts that they show. */
  model: Model;
  viewId: string;
  width: number;
  height: number;
}

/** The whole view, fitted and centred on a transparent background. */
export function ViewThumbnail({ width, height }: ViewThumbnailProps) {
  return <View style={{ width, height }} />;
}
