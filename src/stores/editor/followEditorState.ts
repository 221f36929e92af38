import { canEdit, type EditorState, type EditorStore } from './editorStore';
import { getOpenTable } from './openTable';
import { LEFT_PANEL } from './panelStack';
import { isTypeRowStale } from './typeRow';
import { extendTrail } from './viewTrail';
import type { WorkspaceState, WorkspaceStore } from './workspaceStore';

/** In a wide window an edited selection has the inspector, once it can cover no target of a tap. */
function isInspectorDue(workspace: WorkspaceState, editor: EditorState): boolean {
  const { isWide, panels, isInspectorDismissed, sheet, typeRow } = workspace;
  const isBusy =
    workspace.isInteracting ||
    workspace.isConnecting ||
    workspace.isAddingToSelection ||
    !!sheet ||
    !!typeRow;
  return (
    isWide &&
    canEdit(editor) &&
    editor.selectedIds.length > 0 &&
    panels.every((panel) => panel === LEFT_PANEL) &&
    !isInspectorDismissed &&
    !isBusy
  );
}

/** A table closes when it is deleted, and when something on the diagram beneath it is selected. */
function isTableObsolete(workspace: WorkspaceState, { model, selectedIds }: EditorState): boolean {
  if (!workspace.openTable) return false;
  const hasItemSelected = selectedIds.some(
    (id) => model.nodes.has(id) || model.connections.has(id),
  );
  return hasItemSelected || !getOpenTable({ model, workspace });
}

/** Keeps the workspace's modes, inspector and trail in step with the editor, until the returned function is called. */
export function followEditorState(workspace: WorkspaceStore, editor: EditorStore): () => void {
  function showInspectorIfDue(): void {
    const state = workspace.getState();
    if (isInspectorDue(state, editor.getState()))
      workspace.setState({ panels: [...state.panels, 'inspector'] });
  }

  function hideInspector(): void {
    const { panels } = workspace.getState();
    if (panels.includes('inspector'))
      workspace.setState({ panels: panels.filter((panel) => panel !== 'inspector') });
  }

  const unsubscribeFromEditor = editor.subscribe((state, previous) => {
    const { selectedIds } = state;
    const { draft, viewTrail, finishTextEdit, discardDraft } = workspace.getState();
    if (draft && (!canEdit(state) || selectedIds.length !== 1 || selectedIds[0] !== draft.itemId)) {
      finishTextEdit();
      discardDraft();
    }
    const { typeRow } = workspace.getState();
    if (typeRow && isTypeRowStale(typeRow, state, previous))
      workspace.setState({ typeRow: undefined });
    if (state.activeViewId !== previous.activeViewId)
      workspace.setState({
        isAddingToSelection: false,
        viewTrail: extendTrail(viewTrail, previous.activeViewId),
      });
    if (isTableObsolete(workspace.getState(), state)) workspace.getState().closeTable();
    if (selectedIds.length === 0 && previous.selectedIds.length > 0) hideInspector();
    showInspectorIfDue();
  });
  const unsubscribeFromWorkspace = workspace.subscribe((state, previous) => {
    if (state.isConnecting && !previous.isConnecting) {
      hideInspector();
      workspace.setState({ typeRow: undefined });
    }
    showInspectorIfDue();
  });

  showInspectorIfDue();
  return () => {
    unsubscribeFromEditor();
    unsubscribeFromWorkspace();
  };
}
