import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../../theme/tokens';

/** The factor by which large text grows the cells, whose sizes are fixed. */
export function useTextScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}
