import type { EditorStore } from '../editor/editorStore';
import type { WorkspaceStore } from '../editor/workspaceStore';

/** What Escape does: it ends the innermost of a mode, the type row, the selection and a panel. */
export function cancelInnermost(
  editor: EditorStore,
  workspace: WorkspaceStore,
  cancelConnecting: () => void,
): void {
  const { selectedIds, setSelection } = editor.getState();
  const state = workspace.getState();
  const topPanel = state.panels.at(-1);
  if (state.isConnecting) cancelConnecting();
  else if (state.isAddingToSelection) workspace.setState({ isAddingToSelection: false });
  else if (state.typeRow) workspace.setState({ typeRow: undefined });
  else if (selectedIds.length > 0) setSelection([]);
  else if (state.isSketching) workspace.setState({ isSketching: false });
  else if (topPanel) state.closePanel(topPanel);
}
