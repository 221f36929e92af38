import type { TextFieldName } from '../../../../model/editing/recordText';
import { getViewNodes } from '../../../../model/queries/queries';
import { isPanelShown } from '../../../../stores/editor/workspaceStore';
import { useWorkspace } from '../../workspace/workspaceContext';
import type { Action, ActionState } from '../action';
import {
  getSingleItemId,
  hasSelectedItems,
  hasSingleItem,
  isDiagramShown,
} from './selectionQueries';

function startTextEdit(state: ActionState, field: TextFieldName): void {
  const itemId = getSingleItemId(state);
  if (itemId !== undefined) state.workspace.startTextEdit(itemId, field);
}

export function useSelectionActions() {
  const workspaceStore = useWorkspace();
  return {
    details: {
      title: 'Details',
      icon: 'information-circle-outline',
      shortcut: { key: 'i', hasCommand: true },
      isAvailable: ({ workspace }) => !isPanelShown(workspace, 'inspector'),
      run: ({ workspace }) => workspace.openPanel('inspector'),
    },
    rename: {
      title: 'Rename',
      icon: 'pencil',
      shortcut: { key: 'Enter' },
      isEdit: true,
      isAvailable: hasSingleItem,
      run: (state) => startTextEdit(state, 'name'),
    },
    editDescription: {
      title: 'Edit description',
      icon: 'document-text-outline',
      isEdit: true,
      isAvailable: hasSingleItem,
      run: (state) => startTextEdit(state, 'description'),
    },
    selectMore: {
      title: 'Select more',
      icon: 'add-circle-outline',
      isAvailable: hasSelectedItems,
      run: () => workspaceStore.setState({ isAddingToSelection: true }),
    },
    selectAll: {
      title: 'Select all',
      icon: 'apps-outline',
      shortcut: { key: 'a', hasCommand: true },
      isAvailable: isDiagramShown,
      run: ({ model, activeViewId, setSelection }) =>
        setSelection(getViewNodes(model, activeViewId).map(({ id }) => id)),
    },
  } satisfies Record<string, Action>;
}
