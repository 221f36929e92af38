import { useEditor } from '../../context/editorContext';
import { useWorkspace } from '../editor/workspace/workspaceContext';

/** Opens the inspector on an element or a relationship, beside the table. */
export function useShowDetails(): (conceptId: string) => void {
  const editor = useEditor();
  const workspace = useWorkspace();
  return (conceptId) => {
    editor.getState().textInput?.commit();
    editor.getState().setSelection([conceptId]);
    workspace.getState().openPanel('inspector');
  };
}
