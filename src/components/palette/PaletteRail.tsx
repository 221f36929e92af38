import { ScrollView, StyleSheet, View } from 'react-native';

import { ElementTile } from '../../canvas/ElementTile';
import type { ElementType } from '../../notation/elementTypes';
import type { Layer } from '../../notation/layers';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import type { PaletteGroup } from './paletteGroups';

/** The type whose glyph stands for each layer. */
const ICON_TYPES_BY_LAYER: Record<Layer, ElementType> = {
  strategy: 'Capability',
  business: 'BusinessActor',
  application: 'ApplicationComponent',
  technology: 'Node',
  physical: 'Facility',
  motivation: 'Goal',
  implementation: 'WorkPackage',
  other: 'Grouping',
};

interface PaletteRailProps {
  groups: readonly PaletteGroup[];
  onOpenGroup(title: string): void;
  onOpenSearch(): void;
  /** Absent where the window has no room for the full palette. */
  onUnfold?(): void;
}

export function PaletteRail({ groups, onOpenGroup, onOpenSearch, onUnfold }: PaletteRailProps) {
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.rail}
    >
      {onUnfold && (
        <IconButton
          icon="chevron-forward-outline"
          label="Unfold the palette"
          color="mutedText"
          onPress={onUnfold}
        />
      )}
      <IconButton icon="search-outline" label="Search the palette" onPress={onOpenSearch} />
      {groups.map(({ title, layer }) => {
        const label = `${title} elements`;
        if (!layer)
          return (
            <IconButton
              key={title}
              icon="eye-outline"
              label={label}
              isActive
              onPress={() => onOpenGroup(title)}
            />
          );
        return (
          <Touchable key={title} aria-label={label} onPress={() => onOpenGroup(title)}>
            <View style={styles.glyph}>
              <ElementTile type={ICON_TYPES_BY_LAYER[layer]} />
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm + 2 },
  glyph: { pointerEvents: 'none' },
});
