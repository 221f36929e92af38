import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../theme/tokens';

/** The factor, from 1 to `maxScale`, by which large text grows a row or tile of a fixed size. */
export function useTextScale(maxScale = MAX_FONT_SCALE): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), maxScale);
}
