import { getOpenTable } from '../../../../stores/editor/openTable';
import { useTableActions } from '../../../tables/useTableActions';
import type { Action, ActionState } from '../action';

export function useSavedTableActions() {
  const { applyTable, renameTable } = useTableActions();
  return {
    saveTable: {
      title: (state: ActionState) => `Save ${getOpenTable(state)?.kind ?? 'table'}`,
      icon: 'bookmark-outline',
      isEdit: true,
      isAvailable: ({ workspace }) => workspace.openTable?.draft !== undefined,
      run: ({ workspace }) => workspace.openTable?.draft && applyTable(workspace.openTable.draft),
    },
    renameTable: {
      title: (state: ActionState) => `Rename ${getOpenTable(state)?.kind ?? 'table'}`,
      icon: 'pencil-outline',
      isEdit: true,
      isAvailable: (state) => getOpenTable(state) !== undefined,
      run(state) {
        const table = getOpenTable(state);
        return table && renameTable(table);
      },
    },
  } satisfies Record<string, Action>;
}
