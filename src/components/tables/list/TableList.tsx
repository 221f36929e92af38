import { useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useEditorState } from '../../../context/editorContext';
import type { SavedTable } from '../../../model/savedTable';
import type { MenuItem } from '../../../stores/app/feedbackStore';
import { canEdit } from '../../../stores/editor/editorStore';
import { SPACING } from '../../../theme/tokens';
import type { BrowseListProps } from '../../browse/browseTabs';
import { RowList } from '../../browse/tree/RowList';
import { TreeRow, useTreeRowHeight } from '../../browse/tree/TreeRow';
import { useWorkspace, useWorkspaceState } from '../../editor/workspace/workspaceContext';
import { IconTile, ROW_TILE_SIZE } from '../../records/RecordTile';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { MenuButton } from '../../ui/MenuButton';
import { useTableActions } from '../useTableActions';
import { filterListRows, listSavedRows, listSuggestedRows, type TableListRow } from './listRows';

export const TABLE_ICONS = { table: 'list-outline', matrix: 'grid-outline' } as const;

function Heading({ title }: { title: string }) {
  return (
    <View style={[styles.heading, { height: useTreeRowHeight() }]}>
      <AppText role="heading" variant="label" color="mutedText">
        {title}
      </AppText>
    </View>
  );
}

/** Browse's Tables tab: the saved tables, then tables that suit the model. */
export function TableList({ query, onNavigate }: BrowseListProps) {
  const model = useEditorState((state) => state.model);
  const isEditable = useEditorState(canEdit);
  const openTableId = useWorkspaceState((state) => state.openTable?.id);
  const { showTable } = useWorkspace().getInitialState();
  const { applyTable, renameTable, duplicateTable, deleteTable } = useTableActions();
  const sections = useMemo(
    () => ({ Saved: listSavedRows(model), Suggested: listSuggestedRows(model) }),
    [model],
  );
  const rows = filterListRows(sections, query);

  function openRow({ saved, createTable }: TableListRow): void {
    Keyboard.dismiss();
    onNavigate();
    if (saved) showTable({ id: saved.id });
    else if (createTable) applyTable(createTable());
  }

  function getMenuItems(table: SavedTable): MenuItem[] {
    return [
      { label: 'Rename', icon: 'pencil-outline', onPress: () => renameTable(table) },
      { label: 'Duplicate', icon: 'copy-outline', onPress: () => duplicateTable(table) },
      {
        label: 'Delete',
        icon: 'trash-outline',
        isDestructive: true,
        hasDividerAbove: true,
        onPress: () => deleteTable(table),
      },
    ];
  }

  function renderRow(row: TableListRow) {
    const { kind, title, detail, saved } = row;
    if (kind === 'heading') return <Heading title={title} />;
    const getItems = saved && isEditable ? () => getMenuItems(saved) : undefined;
    return (
      <TreeRow
        aria-label={`Open ${kind} ${title}`}
        {...{ title, detail }}
        leading={<IconTile icon={TABLE_ICONS[kind]} size={ROW_TILE_SIZE} />}
        isActive={saved !== undefined && saved.id === openTableId}
        accessory={
          getItems && (
            <MenuButton
              label={`Actions for ${kind} ${title}`}
              color="mutedText"
              {...{ getItems }}
            />
          )
        }
        getMenuItems={getItems}
        onPress={() => openRow(row)}
      />
    );
  }

  if (rows.length > 0)
    return <RowList {...{ rows, query }} renderItem={({ item }) => renderRow(item)} />;
  return query === '' ? (
    <EmptyState
      icon="list-outline"
      title="No tables yet"
      detail={`A table lists elements with their properties, and a matrix shows how two types relate. ${isEditable ? 'Tap + to add one.' : 'Edit the canvas to add one.'}`}
    />
  ) : (
    <EmptyState
      icon="search-outline"
      title="No tables match"
      detail="Try part of a table's name or of an element type."
    />
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'flex-end', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
