import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Bounds } from '../../geometry/bounds';
import type { MenuItem } from '../../stores/feedbackStore';

export function useCanvasSharing(
  _captureRef: RefObject<View | null>,
): (anchor?: Bounds) => MenuItem[] {
  return () => [];
}
