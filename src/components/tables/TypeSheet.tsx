import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { countElementsByType } from '../../analysis/elements';
import { ElementTile } from '../../canvas/ElementTile';
import { useEditorState } from '../../context/editorContext';
import { createTextMatcher } from '../../model/queries/textSearch';
import { formatCount } from '../../model/wording/wording';
import {
  ELEMENT_DEFINITIONS,
  ELEMENT_TYPES,
  isJunctionType,
  type ElementType,
} from '../../notation/elementTypes';
import { SPACING } from '../../theme/tokens';
import { CheckMark, GroupCheckbox } from '../ui/Checkbox';
import { NoTypeMatch } from '../palette/PaletteSheet';
import { ROW_TILE_SIZE, IconTile } from '../records/RecordTile';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { PanelFlatList } from '../ui/PanelScrolling';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';

const SHEET_HEIGHTS = ['80%'];
export const LISTED_TYPES = ELEMENT_TYPES.filter((type) => !isJunctionType(type));

interface TypeListProps {
  selectedTypes: readonly ElementType[];
  onSelect(type: ElementType): void;
  /** Adds a checkbox to each type, and a row for all types, which is an empty choice. */
  onChangeSeveral?(types: readonly ElementType[]): void;
}

function TypeList({ selectedTypes, onSelect, onChangeSeveral }: TypeListProps) {
  const model = useEditorState((state) => state.model);
  const counts = useMemo(() => countElementsByType(model), [model]);
  const [query, setQuery] = useState('');
  const matchesQuery = createTextMatcher(query);
  const types = [...new Set([...counts.keys(), ...LISTED_TYPES])].filter((type) =>
    matchesQuery(ELEMENT_DEFINITIONS[type].label, ELEMENT_DEFINITIONS[type].layer),
  );

  function renderType(type: ElementType) {
    const { label } = ELEMENT_DEFINITIONS[type];
    const isSelected = selectedTypes.includes(type);
    const toggleType = () =>
      onChangeSeveral?.(
        isSelected ? selectedTypes.filter((other) => other !== type) : [...selectedTypes, type],
      );
    return (
      <View style={styles.row}>
        <ListRow
          title={label}
          detail={formatCount(counts.get(type) ?? 0, 'element')}
          leading={<ElementTile type={type} size={ROW_TILE_SIZE} />}
          trailing={!onChangeSeveral && isSelected && <Icon name="checkmark" color="accent" />}
          style={styles.choice}
          onPress={() => onSelect(type)}
        />
        {onChangeSeveral && (
          <GroupCheckbox
            label={`Include ${label}`}
            ids={[type]}
            selectedIds={new Set(selectedTypes)}
            onToggle={toggleType}
          />
        )}
      </View>
    );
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
        data={types}
        extraData={selectedTypes}
        keyExtractor={(type) => type}
        ListHeaderComponent={
          onChangeSeveral && query === '' ? (
            <ListRow
              title="All elements"
              leading={<IconTile icon="apps-outline" size={ROW_TILE_SIZE} />}
              trailing={<CheckMark state={selectedTypes.length === 0} />}
              style={styles.allTypes}
              onPress={() => onChangeSeveral([])}
            />
          ) : undefined
        }
        ListEmptyComponent={<NoTypeMatch query={query} />}
        renderItem={({ item }) => renderType(item)}
      />
    </>
  );
}

/** Lists the types with their counts, the most used first. It locks none, because it creates nothing. */
export function TypeSheet({
  title,
  onClose,
  ...props
}: TypeListProps & { title: string; onClose(): void }) {
  return (
    <Sheet title={title} closeLabel="Done" heights={SHEET_HEIGHTS} onClose={onClose}>
      <TypeList {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  choice: { flex: 1, paddingLeft: SPACING.lg },
  allTypes: { paddingHorizontal: SPACING.lg },
});
