import { useState } from 'react';
import { View } from 'react-native';

import { changeElementTypes } from '../../../analysis/tables/defaultTables';
import { formatTableTypes } from '../../../analysis/tableWording';
import { useEditor } from '../../../context/editorContext';
import { useFeedback } from '../../../hooks/useFeedback';
import type { SavedElementTable } from '../../../model/savedTable';
import type { ElementType } from '../../../notation/elementTypes';
import { createStyleHook } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { MenuButton } from '../../ui/MenuButton';
import { SearchField } from '../../ui/SearchField';
import { QueryBar } from '../QueryBar';
import { QueryChip } from '../QueryChip';
import { TypeSheet } from '../TypeSheet';
import { useTableActions } from '../useTableActions';
import type { ColumnMenus } from './useColumnMenus';

interface TableQueryBarProps {
  definition: SavedElementTable;
  menus: ColumnMenus;
  summary: string;
  /** Without column headers, the bar also sorts and chooses the columns. */
  isCompact: boolean;
  searchText: string;
  onSearch(text: string): void;
}

export function TableQueryBar(props: TableQueryBarProps) {
  const { definition, menus, summary, isCompact, searchText, onSearch } = props;
  const styles = useStyles();
  const editor = useEditor();
  const { showMenu } = useFeedback();
  const { applyTable } = useTableActions();
  const [isChoosingTypes, setIsChoosingTypes] = useState(false);
  const [isSearching, setIsSearching] = useState(false);
  const typesLabel = formatTableTypes(definition.elementTypes);
  const filterCount = definition.filters?.length ?? 0;
  const hasSearchRow = isSearching || searchText !== '';
  const searchProps = { placeholder: 'Search rows', value: searchText, onChangeText: onSearch };
  const setTypes = (types: readonly ElementType[]) =>
    applyTable(changeElementTypes(editor.getState().model, definition, types));

  function toggleSearch(): void {
    setIsSearching(!hasSearchRow);
    onSearch('');
  }

  const summaryText = (
    <AppText
      aria-live="polite"
      variant="caption"
      color="mutedText"
      numberOfLines={2}
      style={styles.summary}
    >
      {summary}
    </AppText>
  );
  return (
    <>
      <QueryBar style={isCompact && styles.compactBar}>
        <QueryChip
          label={typesLabel}
          aria-label={`Types: ${typesLabel}`}
          onPress={() => setIsChoosingTypes(true)}
        />
        <View>
          <QueryChip
            label={filterCount === 0 ? 'Filter' : `Filter · ${filterCount}`}
            icon="funnel-outline"
            isActive={filterCount > 0}
            onPress={(anchor) => showMenu({ anchor, items: menus.getFilterItems() })}
          />
        </View>
        {!isCompact && summaryText}
        {!isCompact && <SearchField {...searchProps} style={styles.search} />}
      </QueryBar>
      {isCompact && (
        <QueryBar style={styles.toolRow}>
          {summaryText}
          <IconButton
            icon="search-outline"
            label="Search"
            isActive={hasSearchRow}
            onPress={toggleSearch}
          />
          <MenuButton icon="swap-vertical-outline" label="Sort" getItems={menus.getSortItems} />
          <MenuButton icon="options-outline" label="Columns" getItems={menus.getColumnItems} />
        </QueryBar>
      )}
      {isCompact && hasSearchRow && (
        <QueryBar>
          <SearchField {...searchProps} autoFocus={isSearching} style={styles.compactSearch} />
        </QueryBar>
      )}
      {isChoosingTypes && (
        <TypeSheet
          title="Element types"
          selectedTypes={definition.elementTypes}
          onSelect={(type) => {
            setIsChoosingTypes(false);
            setTypes([type]);
          }}
          onChangeSeveral={setTypes}
          onClose={() => setIsChoosingTypes(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(() => ({
  compactBar: { borderBottomWidth: 0, paddingBottom: 0 },
  toolRow: { columnGap: 0, paddingVertical: 0, paddingRight: SPACING.xs },
  summary: { flex: 1, minWidth: 56 },
  search: { width: '24%', minWidth: 130 },
  compactSearch: { flex: 1 },
}));
