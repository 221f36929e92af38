import { useEditorState } from '../../context/editorContext';
import type { SavedTable } from '../../model/savedTable';
import { getOpenTable } from '../../stores/editor/openTable';
import { useWorkspaceState } from '../editor/workspace/workspaceContext';

export function useOpenTable(): SavedTable | undefined {
  const openTable = useWorkspaceState((state) => state.openTable);
  return useEditorState(({ model }) => getOpenTable({ model, workspace: { openTable } }));
}
