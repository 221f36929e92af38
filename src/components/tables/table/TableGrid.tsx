import { useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { getCellText } from '../../../analysis/tables/buildTable';
import { isSameColumn } from '../../../analysis/tables/queryEditing';
import { ElementTile } from '../../../canvas/ElementTile';
import { useEditorState } from '../../../context/editorContext';
import { getElementDisplayName } from '../../../model/queries/queries';
import { canEdit } from '../../../stores/editor/editorStore';
import { createStyleHook } from '../../../theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { GroupCheckbox } from '../../ui/Checkbox';
import { Touchable } from '../../ui/Touchable';
import { Grid } from '../grid/Grid';
import { useTextScale } from '../../../hooks/useTextScale';
import { useShowDetails } from '../useShowDetails';
import { ADD_COLUMN_WIDTH, getColumnWidths } from './columnLayout';
import type { RowProps } from './rowProps';
import { TableCell } from './TableCell';
import { AddColumnHeader, ColumnHeader } from './TableHeaders';
import { useCellEditing } from './useCellEditing';
import type { ColumnMenus } from './useColumnMenus';

const ROW_HEIGHT = 48;

/** The first column, the name, stays in place. The grid's own column indexes start after it. */
export function TableGrid(props: RowProps & { menus: ColumnMenus; width: number }) {
  const { table, draft, selectedIds, focusedId, onToggle, menus, width } = props;
  const { rows, columns } = table;
  const styles = useStyles();
  const scale = useTextScale();
  const isEditable = useEditorState(canEdit);
  const editedCell = useStore(draft, (state) => state.cell);
  const showDetails = useShowDetails();
  const { openCell, submitCell } = useCellEditing(table, draft);
  const rowIds = useMemo(() => rows.map(({ element }) => element.id), [rows]);
  const [nameWidth = 0, ...otherWidths] = getColumnWidths(columns, width, scale);
  const focusedRowId = editedCell?.elementId ?? focusedId;
  const focusedRowIndex = rowIds.findIndex((id) => id === focusedRowId);
  const editedColumnIndex = columns.findIndex(({ definition }) =>
    isSameColumn(definition, editedCell?.column),
  );

  function getRowStyle(rowIndex: number) {
    const row = rows[rowIndex];
    return [styles.row, row && selectedIds.has(row.element.id) && styles.selected];
  }

  function renderCell(rowIndex: number, columnIndex: number) {
    const row = rows[rowIndex];
    const column = columns[columnIndex];
    if (!row || !column) return null;
    return (
      <TableCell
        {...{ column, draft }}
        element={row.element}
        text={getCellText(row, columnIndex)}
        onPress={() => openCell(row, columnIndex)}
        onSubmit={() => submitCell(rowIndex, columnIndex)}
      />
    );
  }

  function renderNameCell(rowIndex: number) {
    const element = rows[rowIndex]?.element;
    if (!element) return null;
    const name = getElementDisplayName(element);
    return (
      <View style={[getRowStyle(rowIndex), styles.nameCell]}>
        {isEditable && (
          <View style={styles.checkbox}>
            <GroupCheckbox
              label={`Select ${name}`}
              ids={[element.id]}
              {...{ selectedIds, onToggle }}
            />
          </View>
        )}
        <Touchable
          aria-label={`Details of ${name}`}
          style={styles.tile}
          onPress={() => showDetails(element.id)}
        >
          <ElementTile type={element.type} size={28} />
        </Touchable>
        {renderCell(rowIndex, 0)}
      </View>
    );
  }

  function renderHeader(columnIndex: number) {
    const column = columns[columnIndex];
    return column ? <ColumnHeader {...{ column, menus }} /> : <AddColumnHeader menus={menus} />;
  }

  return (
    <Grid
      rowKeys={rowIds}
      rowHeight={Math.ceil(ROW_HEIGHT * scale)}
      headerHeight={Math.ceil(MIN_TOUCH_SIZE * scale) + 1}
      columnWidths={[...otherWidths, ADD_COLUMN_WIDTH * scale]}
      leadingColumn={{
        width: nameWidth,
        header: (
          <View style={[styles.row, styles.nameCell]}>
            {isEditable && (
              <GroupCheckbox label="Select all rows" ids={rowIds} {...{ selectedIds, onToggle }} />
            )}
            {renderHeader(0)}
          </View>
        ),
        renderCell: renderNameCell,
      }}
      renderHeader={(index) => renderHeader(index + 1)}
      renderCell={(rowIndex, index) => (
        <View style={getRowStyle(rowIndex)}>{renderCell(rowIndex, index + 1)}</View>
      )}
      focusedRowIndex={focusedRowIndex < 0 ? undefined : focusedRowIndex}
      focusedColumnIndex={editedColumnIndex < 1 ? undefined : editedColumnIndex - 1}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flex: 1, flexDirection: 'row' },
  checkbox: { justifyContent: 'center' },
  selected: { backgroundColor: colors.accentBackground },
  nameCell: { paddingLeft: SPACING.xs },
  tile: { width: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
}));
