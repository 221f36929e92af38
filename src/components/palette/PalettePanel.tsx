import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useColors } from '../../theme/theme';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { Touchable } from '../ui/Touchable';
import { DraggableTile } from './DraggableTile';
import { filterGroups, type PaletteGroup } from './paletteGroups';
import { NoTypeMatch } from './PaletteSheet';

interface PalettePanelProps {
  groups: readonly PaletteGroup[];
  /** The title of the expanded group. A search expands every group with a match. */
  openTitle: string | undefined;
  onOpenTitleChange(title: string | undefined): void;
  isSearchFocused?: boolean;
  onFold?(): void;
}

function GroupHeader({
  group,
  isOpen,
  onPress,
}: {
  group: PaletteGroup;
  isOpen: boolean;
  onPress(): void;
}) {
  const colors = useColors();
  const layerColors = group.layer && colors.layers[group.layer];
  return (
    <Touchable
      aria-label={`${group.title} elements`}
      aria-expanded={isOpen}
      onPress={onPress}
      style={styles.header}
    >
      {layerColors ? (
        <View
          style={[
            styles.swatch,
            { backgroundColor: layerColors.fill, borderColor: layerColors.stroke },
          ]}
        />
      ) : (
        <Icon name="eye-outline" size={12} color="accent" />
      )}
      <AppText variant="label" numberOfLines={2} style={styles.title}>
        {group.title}
      </AppText>
      <Icon name={isOpen ? 'chevron-down' : 'chevron-forward'} size={16} color="mutedText" />
    </Touchable>
  );
}

export function PalettePanel({
  groups,
  openTitle,
  onOpenTitleChange,
  isSearchFocused,
  onFold,
}: PalettePanelProps) {
  const [query, setQuery] = useState('');
  const matchingGroups = filterGroups(groups, query);
  const isSearching = query.trim() !== '';

  function toggleGroup(title: string): void {
    setQuery('');
    onOpenTitleChange(title === openTitle && !isSearching ? undefined : title);
  }

  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          placeholder="Search types"
          value={query}
          onChangeText={setQuery}
          autoFocus={isSearchFocused}
          style={styles.search}
        />
        {onFold && (
          <IconButton
            icon="chevron-back-outline"
            label="Fold the palette"
            color="mutedText"
            onPress={onFold}
            style={styles.foldButton}
          />
        )}
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {matchingGroups.map((group) => {
          const isOpen = isSearching || group.title === openTitle;
          return (
            <View key={group.title}>
              <GroupHeader group={group} isOpen={isOpen} onPress={() => toggleGroup(group.title)} />
              {isOpen && (
                <View style={styles.grid}>
                  {group.types.map((type) => (
                    <DraggableTile
                      key={type}
                      type={type}
                      hasFullLabel={!group.layer}
                      scrollAxis="y"
                    />
                  ))}
                </View>
              )}
            </View>
          );
        })}
        {matchingGroups.length === 0 && <NoTypeMatch query={query} />}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: SPACING.md,
    marginBottom: SPACING.xs,
  },
  search: { flex: 1 },
  foldButton: { marginRight: -SPACING.md },
  list: { paddingBottom: SPACING.lg },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  swatch: { width: 10, height: 10, borderWidth: 1, borderRadius: 3 },
  title: { flex: 1, fontFamily: FONT_FAMILIES.semibold },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingLeft: SPACING.xs + 2 },
});
