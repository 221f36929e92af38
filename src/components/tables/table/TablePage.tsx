import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { arrangeTable } from '../../../analysis/tables/buildTable';
import { createTableReader } from '../../../analysis/tables/tableReader';
import { formatTableSummary } from '../../../analysis/tableWording';
import { useEditor, useEditorState } from '../../../context/editorContext';
import { useExecute } from '../../../hooks/useExecute';
import type { SavedElementTable, TableColumn } from '../../../model/savedTable';
import { createCellDraftStore } from '../../../stores/editor/cellDraftStore';
import { canEdit } from '../../../stores/editor/editorStore';
import { toggleIds } from '../../browse/tree/toggleIds';
import { useTextScale } from '../../../hooks/useTextScale';
import { useTableActions } from '../useTableActions';
import { AddRow } from './AddRow';
import { CellEditBar } from './CellEditBar';
import { FilterSheet } from './FilterSheet';
import { NoRows } from './NoRows';
import { RowCards } from './RowCards';
import { RowSelectionBar } from './RowSelectionBar';
import { TableGrid } from './TableGrid';
import { TableQueryBar } from './TableQueryBar';
import { useColumnMenus } from './useColumnMenus';

/** A narrower table is a list of rows. */
const MIN_GRID_WIDTH = 500;
const MIN_TITLED_BAR_WIDTH = 620;

export function TablePage({ definition, width }: { definition: SavedElementTable; width: number }) {
  const editor = useEditor();
  const execute = useExecute();
  const { applyTable } = useTableActions();
  const model = useEditorState((state) => state.model);
  const isEditable = useEditorState(canEdit);
  const [draft] = useState(() => createCellDraftStore(editor, execute));
  const isEditingCell = useStore(draft, (state) => state.cell !== undefined);
  const [searchText, setSearchText] = useState('');
  const [checkedIds, setCheckedIds] = useState<readonly string[]>([]);
  const [filterColumn, setFilterColumn] = useState<TableColumn>();
  const [addedId, setAddedId] = useState<string>();
  const menus = useColumnMenus(definition, setFilterColumn);
  const textScale = useTextScale();
  const isCompact = width < MIN_GRID_WIDTH;
  useEffect(() => () => draft.getState().commitEdit(), [draft]);
  // Otherwise the grid would scroll back to the added row after each later edit.
  useEffect(() => draft.subscribe(() => setAddedId(undefined)), [draft]);

  const { elementTypes, columns, filters, sortOrder } = definition;
  const { elements, nodes } = model;
  const deferredSearchText = useDeferredValue(searchText);
  const readTable = useMemo(
    () => createTableReader({ elementTypes, columns }),
    [elementTypes, columns],
  );
  const fullTable = useMemo(() => readTable({ elements, nodes }), [readTable, elements, nodes]);
  const table = useMemo(
    () => arrangeTable(fullTable, { filters, sortOrder }, deferredSearchText),
    [fullTable, filters, sortOrder, deferredSearchText],
  );
  const summary = useMemo(
    () => formatTableSummary(table, fullTable.rows.length),
    [table, fullTable],
  );

  // A row that a filter hides is not selected, so no action reaches it unseen.
  const selectedIds = useMemo(() => {
    const ids = new Set(isEditable ? checkedIds : []);
    if (ids.size === 0) return ids;
    return new Set(table.rows.map(({ element }) => element.id).filter((id) => ids.has(id)));
  }, [table, checkedIds, isEditable]);

  function toggleRows(ids: readonly string[]): void {
    draft.getState().commitEdit();
    setCheckedIds(toggleIds([...selectedIds], ids));
  }

  function selectAllRows(): void {
    setCheckedIds(table.rows.map(({ element }) => element.id));
  }

  function showAddedRow(elementId: string): void {
    setSearchText('');
    setAddedId(elementId);
  }

  function clearFilters(): void {
    setSearchText('');
    if (filters?.length) applyTable({ ...definition, filters: [] });
  }

  const rowProps = { table, draft, selectedIds, focusedId: addedId, onToggle: toggleRows };
  return (
    <View style={styles.page}>
      <TableQueryBar
        {...{ definition, menus, summary, isCompact, searchText }}
        onSearch={setSearchText}
      />
      {isCompact ? <RowCards {...rowProps} /> : <TableGrid {...rowProps} {...{ menus, width }} />}
      {isEditable && <AddRow definition={definition} onAdd={showAddedRow} />}
      {table.rows.length === 0 && (
        <NoRows
          types={elementTypes}
          onClearFilters={fullTable.rows.length > 0 ? clearFilters : undefined}
        />
      )}
      {isEditingCell && !isCompact && <CellEditBar draft={draft} />}
      {selectedIds.size > 0 && !isEditingCell && (
        <RowSelectionBar
          definition={definition}
          hasTitles={width >= MIN_TITLED_BAR_WIDTH * textScale}
          elementIds={[...selectedIds]}
          onSelectAll={isCompact ? selectAllRows : undefined}
          onClear={() => setCheckedIds([])}
        />
      )}
      {filterColumn && (
        <FilterSheet
          {...{ definition, fullTable }}
          column={filterColumn}
          onClose={() => setFilterColumn(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
