import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useShowRejection } from '../../hooks/useExecute';
import { useSizeClass } from '../../hooks/useSizeClass';
import { useTier } from '../../hooks/useTier';
import { isShapeType, type NodeType } from '../../model/editing/creation';
import { isElementTypeLocked } from '../../model/limits';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { PanelFlatList } from '../ui/PanelScrolling';
import { SearchField } from '../ui/SearchField';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { filterGroups, type PaletteGroup } from './paletteGroups';
import { TypeTile, useTileScale } from './TypeTile';

const SHEET_HEIGHTS = ['70%'];
/** Each tile draws a bitmap on first use, so the sheet opens with only the groups that fit in it. */
const INITIAL_GROUP_COUNT = 3;

interface TypeListProps<Type extends NodeType> {
  groups: readonly PaletteGroup<Type>[];
  onSelect(type: Type): void;
}

export function NoTypeMatch({ query }: { query: string }) {
  return (
    <AppText color="mutedText" style={styles.noMatch}>
      No element type matches “{query.trim()}”. Try a layer, such as “business”.
    </AppText>
  );
}

function TypeList<Type extends NodeType>({ groups, onSelect }: TypeListProps<Type>) {
  const tier = useTier();
  const showRejection = useShowRejection();
  const [query, setQuery] = useState('');
  const columnCount = Math.floor((useSizeClass() === 'phone' ? 4 : 6) / useTileScale());
  const matchingGroups = filterGroups(groups, query);

  function selectType(type: Type): void {
    const nodeType: NodeType = type;
    if (isShapeType(nodeType) || !isElementTypeLocked(nodeType, tier)) onSelect(type);
    else showRejection({ code: 'elementTypeLocked', elementType: nodeType });
  }

  return (
    <>
      <SearchField
        placeholder="Search types"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <PanelFlatList
        data={matchingGroups}
        keyExtractor={({ title }) => title}
        initialNumToRender={INITIAL_GROUP_COUNT}
        contentContainerStyle={styles.list}
        ListEmptyComponent={<NoTypeMatch query={query} />}
        renderItem={({ item: { title, layer, types } }) => (
          <Section title={title}>
            <View style={styles.grid}>
              {types.map((type) => (
                <View key={type} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                  <TypeTile type={type} hasFullLabel={!layer} onPress={() => selectType(type)} />
                </View>
              ))}
            </View>
          </Section>
        )}
      />
    </>
  );
}

/** A searchable sheet of types. Choosing one that the tier locks explains the lock instead. */
export function PaletteSheet<Type extends NodeType>({
  title,
  onClose,
  ...props
}: TypeListProps<Type> & { title: string; onClose(): void }) {
  return (
    <Sheet title={title} heights={SHEET_HEIGHTS} onClose={onClose}>
      <TypeList {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center' },
  noMatch: { padding: SPACING.lg, textAlign: 'center' },
});
