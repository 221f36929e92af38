import { useEditor } from '../../../context/editorContext';
import { useExecute } from '../../../hooks/useExecute';
import { useUndoToast } from '../../../hooks/useUndoToast';
import { canConnectEnds } from '../../../model/editing/quickAdd';
import type { SketchIntent } from '../../../sketch/interpretInk';
import { useConnecting } from '../connecting/useConnecting';
import { useWorkspace } from '../workspace/workspaceContext';
import { useQuickAdd } from './useQuickAdd';

/** Returns the function that carries out what drawn ink means. */
export function useSketching(): (intent: SketchIntent) => void {
  const editor = useEditor();
  const workspace = useWorkspace();
  const execute = useExecute();
  const showUndoToast = useUndoToast();
  const { addElement, addConnection } = useQuickAdd();
  const { connectItems } = useConnecting();

  function removeItems(ids: readonly string[]): void {
    const { stepId } = execute([{ type: 'deleteRecords', ids }]);
    if (stepId) showUndoToast(stepId, { tone: 'info', title: 'Removed from this view' });
  }

  return (intent) => {
    workspace.getState().finishTextEdit();
    const { model, selectedIds, setSelection } = editor.getState();
    switch (intent.kind) {
      case 'create':
        return addElement(intent.center, { size: intent.size });
      case 'createConnected':
        return addElement(intent.center, { sourceId: intent.sourceId });
      case 'connect': {
        const { sourceId, targetId } = intent;
        // The picker explains why no type is valid, and offers the other direction.
        if (!canConnectEnds(model, intent)) return connectItems(sourceId, targetId);
        return addConnection({ sourceId, targetId });
      }
      case 'select': {
        const keptIds = workspace.getState().isAddingToSelection ? selectedIds : [];
        setSelection([...new Set([...keptIds, ...intent.ids])]);
        return workspace.setState({ typeRow: undefined });
      }
      case 'remove':
        workspace.setState({ typeRow: undefined });
        return removeItems(intent.ids);
    }
  };
}
