import { useStores } from '../../../context/appContext';
import { useEditor } from '../../../context/editorContext';
import { findDuplicatePlacement, findPastePlacement } from '../../../layout/pastePlacement';
import { copyItems, type ClipboardContent } from '../../../model/editing/copying/clipboard';
import { buildPasteCommands, type PastePlacement } from '../../../model/editing/copying/paste';
import { useCanvasHandle } from '../canvasHandleContext';
import { useConnecting } from '../connecting/useConnecting';
import { useExecuteAll } from './useExecuteAll';
import { useWorkspace } from '../workspace/workspaceContext';

export function useClipboard() {
  const { clipboard } = useStores();
  const editor = useEditor();
  const workspace = useWorkspace();
  const canvasHandle = useCanvasHandle();
  const { executeAll } = useExecuteAll();
  const { offerNestingRelationship } = useConnecting();
  const copySelectedItems = () => copyItems(editor.getState().model, editor.getState().selectedIds);

  function insertContent(content: ClipboardContent, placement: PastePlacement): void {
    const { model, setSelection, requestReveal } = editor.getState();
    const { commands, nodeIds } = buildPasteCommands(model, content, placement);
    if (!executeAll(commands)) return;
    setSelection(nodeIds);
    requestReveal(nodeIds);
    if (placement.parentId !== undefined) offerNestingRelationship(nodeIds, placement.parentId);
  }

  return {
    copySelection(): void {
      clipboard.setState({ content: copySelectedItems() });
      workspace.setState({ isAddingToSelection: false });
    },

    duplicateSelection(): void {
      const content = copySelectedItems();
      const visibleBounds = canvasHandle.current?.getVisibleBounds();
      if (content) insertContent(content, findDuplicatePlacement(content, visibleBounds));
    },

    pasteClipboard(): void {
      const { content } = clipboard.getState();
      const visibleBounds = canvasHandle.current?.getVisibleBounds();
      if (!content || !visibleBounds) return;
      const { model, activeViewId } = editor.getState();
      insertContent(content, findPastePlacement(model, activeViewId, content, visibleBounds));
    },

    clearClipboard: () => clipboard.setState({ content: undefined }),
  };
}
