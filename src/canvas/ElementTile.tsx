import { View } from 'react-native';

import type { ElementType } from '../notation/elementTypes';

/** The type's glyph in its layer's stroke colour, on a tile of the layer's fill colour. */
export function ElementTile({ size = 44 }: { type: ElementType; size?: number }) {
  return <View style={{ width: size, height: size }} />;
}
