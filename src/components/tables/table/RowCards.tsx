import { useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

import { getCellText, type TableRow } from '../../../analysis/tables/buildTable';
import { summarizeRow } from '../../../analysis/tables/cellFormat';
import { ElementTile } from '../../../canvas/ElementTile';
import { useEditorState } from '../../../context/editorContext';
import { getElementDisplayName } from '../../../model/queries/queries';
import { canEdit } from '../../../stores/editor/editorStore';
import { createStyleHook } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { CheckMark } from '../../ui/Checkbox';
import { ROW_TILE_SIZE } from '../../records/RecordTile';
import { ListRow } from '../../ui/ListRow';
import { useTextScale } from '../../../hooks/useTextScale';
import { useShowDetails } from '../useShowDetails';
import { CellValue } from './CellValue';
import type { RowProps } from './rowProps';
import { RowSheet } from './RowSheet';

const ROW_HEIGHT = 60;

/** A narrow table: one line of values under each name. A long press starts a selection. */
export function RowCards({ table, draft, selectedIds, focusedId, onToggle }: RowProps) {
  const styles = useStyles();
  const height = Math.ceil(ROW_HEIGHT * useTextScale());
  const isEditable = useEditorState(canEdit);
  const showDetails = useShowDetails();
  const listRef = useRef<FlatList<TableRow>>(null);
  const [editedId, setEditedId] = useState<string>();
  const isSelecting = selectedIds.size > 0;
  const focusedIndex = table.rows.findIndex(({ element }) => element.id === focusedId);

  useEffect(() => {
    if (focusedIndex >= 0)
      listRef.current?.scrollToIndex({ index: focusedIndex, viewPosition: 0.5 });
  }, [focusedIndex]);

  function openRow(elementId: string): void {
    if (isSelecting) onToggle([elementId]);
    else if (isEditable) setEditedId(elementId);
    else showDetails(elementId);
  }

  function renderRow(row: TableRow) {
    const { element } = row;
    const { detail, stageIndex } = summarizeRow(table.columns, row);
    const stageColumn = table.columns[stageIndex];
    const isSelected = selectedIds.has(element.id);
    return (
      <ListRow
        title={getElementDisplayName(element)}
        {...{ detail, isSelected }}
        lineCount={1}
        leading={
          isSelecting ? (
            <View style={styles.mark}>
              <CheckMark state={isSelected} />
            </View>
          ) : (
            <ElementTile type={element.type} size={ROW_TILE_SIZE} />
          )
        }
        trailing={
          stageColumn && <CellValue column={stageColumn} text={getCellText(row, stageIndex)} />
        }
        style={[styles.row, { height }]}
        onPress={() => openRow(element.id)}
        onLongPress={isEditable ? () => onToggle([element.id]) : undefined}
      />
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={table.rows}
        keyExtractor={({ element }) => element.id}
        getItemLayout={(_, index) => ({ length: height, offset: height * index, index })}
        initialNumToRender={14}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        renderItem={({ item }) => renderRow(item)}
      />
      {editedId !== undefined && isEditable && (
        <RowSheet
          {...{ draft }}
          elementId={editedId}
          columns={table.columns}
          onSelect={() => onToggle([editedId])}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { flexGrow: 0 },
  row: { paddingVertical: SPACING.xs, borderBottomWidth: 1, borderColor: colors.border },
  mark: { width: ROW_TILE_SIZE, alignItems: 'center' },
}));
