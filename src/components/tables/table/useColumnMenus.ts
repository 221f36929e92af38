import { getColumnTitle } from '../../../analysis/tables/columns';
import { listPropertyColumns } from '../../../analysis/tables/defaultTables';
import {
  addColumn,
  findFilter,
  getSortOrder,
  hasColumn,
  isSameColumn,
  moveColumn,
  removeColumn,
} from '../../../analysis/tables/queryEditing';
import { useEditor } from '../../../context/editorContext';
import { useFeedback } from '../../../hooks/useFeedback';
import { MAX_NAME_LENGTH } from '../../../model/limits';
import {
  FIELD_COLUMN_KINDS,
  type SavedElementTable,
  type TableColumn,
} from '../../../model/savedTable';
import type { MenuItem } from '../../../stores/app/feedbackStore';
import { canEdit } from '../../../stores/editor/editorStore';
import { useTableActions } from '../useTableActions';

export type ColumnMenus = ReturnType<typeof useColumnMenus>;

/** The menus that sort, filter, add and arrange the columns of `table`. */
export function useColumnMenus(table: SavedElementTable, onFilter: (column: TableColumn) => void) {
  const editor = useEditor();
  const { requestText } = useFeedback();
  const { applyTable } = useTableActions();
  const sortOrder = getSortOrder(table);
  const sortBy = (column: TableColumn, isDescending: boolean) =>
    applyTable({ ...table, sortOrder: { column, isDescending } });

  async function addPropertyColumn(): Promise<void> {
    const name = await requestText({
      title: 'New column',
      label: 'Property name',
      initialValue: '',
      confirmLabel: 'Add',
      maxLength: MAX_NAME_LENGTH,
      blankError: 'Enter a name for the property.',
    });
    if (name !== undefined) applyTable(addColumn(table, { kind: 'property', name: name.trim() }));
  }

  function getArrangementItems(column: TableColumn, index: number): MenuItem[] {
    return [
      {
        label: 'Move left',
        icon: 'arrow-back',
        hasDividerAbove: true,
        isDisabled: index === 1,
        onPress: () => applyTable(moveColumn(table, index, index - 1)),
      },
      {
        label: 'Move right',
        icon: 'arrow-forward',
        isDisabled: index === table.columns.length - 1,
        onPress: () => applyTable(moveColumn(table, index, index + 1)),
      },
      {
        label: 'Hide column',
        icon: 'eye-off-outline',
        onPress: () => applyTable(removeColumn(table, column)),
      },
    ];
  }

  return {
    sortOrder,
    isFiltered: (column: TableColumn) => findFilter(table, column) !== undefined,

    getHeaderItems(column: TableColumn): MenuItem[] {
      const index = table.columns.findIndex((other) => isSameColumn(other, column));
      return [
        ...[false, true].map((isDescending): MenuItem => ({
          label: isDescending ? 'Sort descending' : 'Sort ascending',
          icon: isDescending ? 'arrow-down' : 'arrow-up',
          isChecked:
            isSameColumn(column, sortOrder.column) && sortOrder.isDescending === isDescending,
          onPress: () => sortBy(column, isDescending),
        })),
        { label: 'Filter this column', icon: 'funnel-outline', onPress: () => onFilter(column) },
        ...(column.kind === 'name' ? [] : getArrangementItems(column, index)),
      ];
    },

    /** Choosing the sorted column again reverses its order. */
    getSortItems(): MenuItem[] {
      return table.columns.map((column) => {
        const isChecked = isSameColumn(column, sortOrder.column);
        const direction = sortOrder.isDescending ? 'Descending' : 'Ascending';
        return {
          label: getColumnTitle(column),
          detail: isChecked ? `${direction}. Tap to reverse` : undefined,
          isChecked,
          onPress: () => sortBy(column, isChecked && !sortOrder.isDescending),
        };
      });
    },

    getFilterItems(): MenuItem[] {
      const items = table.columns.map((column) => ({
        label: getColumnTitle(column),
        isChecked: findFilter(table, column) !== undefined,
        onPress: () => onFilter(column),
      }));
      const clearItem = {
        label: 'Clear filters',
        hasDividerAbove: true,
        onPress: () => applyTable({ ...table, filters: [] }),
      };
      return table.filters?.length ? [...items, clearItem] : items;
    },

    /** Every column that the table can have. Choosing one shows or hides it. */
    getColumnItems(): MenuItem[] {
      const state = editor.getState();
      const shownColumns = table.columns.filter(({ kind }) => kind !== 'name');
      const hiddenColumns = [
        ...listPropertyColumns(state.model, table.elementTypes),
        ...FIELD_COLUMN_KINDS.map((kind) => ({ kind })),
      ].filter((column) => !hasColumn(table, column));
      const items = [...hiddenColumns, ...shownColumns].map((column) => {
        const isChecked = hasColumn(table, column);
        return {
          label: getColumnTitle(column),
          isChecked,
          hasDividerAbove: column === shownColumns[0],
          onPress: () => applyTable((isChecked ? removeColumn : addColumn)(table, column)),
        };
      });
      const newItem: MenuItem = { label: 'New property', icon: 'add', onPress: addPropertyColumn };
      return canEdit(state) ? [newItem, ...items] : items;
    },
  };
}
