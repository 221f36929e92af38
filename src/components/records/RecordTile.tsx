import { View } from 'react-native';

import { ElementTile } from '../../canvas/ElementTile';
import { RelationshipGlyph } from '../../canvas/RelationshipGlyph';
import { getConceptId } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import { createStyleHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';

export const ROW_TILE_SIZE = 32;
const HEADER_TILE_SIZE = 44;

function getIconName(model: Model, recordId: string): IconName {
  if (model.views.has(recordId)) return 'layers-outline';
  const node = model.nodes.get(recordId);
  if (!node) return 'remove-outline';
  if (node.kind === 'group') return 'browsers-outline';
  return node.referencedViewId === undefined ? 'document-text-outline' : 'open-outline';
}

export function IconTile({ icon, size = HEADER_TILE_SIZE }: { icon: IconName; size?: number }) {
  return (
    <View style={[useStyles().tile, { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} color="mutedText" />
    </View>
  );
}

interface RecordTileProps {
  model: Model;
  /** A record of any table. */
  recordId: string;
  size?: number;
}

export function RecordTile({ model, recordId, size = HEADER_TILE_SIZE }: RecordTileProps) {
  const styles = useStyles();
  const id = getConceptId(model, recordId) ?? recordId;
  const element = model.elements.get(id);
  if (element) return <ElementTile type={element.type} size={size} />;
  const relationship = model.relationships.get(id);
  if (!relationship) return <IconTile icon={getIconName(model, id)} size={size} />;

  const { type, accessType, isDirected } = relationship;
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <RelationshipGlyph {...{ type, accessType, isDirected }} width={size - SPACING.sm} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.insetBackground,
  },
}));
