import { View } from 'react-native';

import type { AccessType, RelationshipType } from '../notation/relationshipTypes';

interface RelationshipGlyphProps {
  type: RelationshipType;
  accessType?: AccessType;
  isDirected?: boolean;
  width?: number;
}

/** A short horizontal line in the type's notation, with the source on the left. */
export function RelationshipGlyph({ width = 64 }: RelationshipGlyphProps) {
  return <View style={{ width, height: 20 }} />;
}
