import { useStores } from '../../../context/appContext';
import { useEditor } from '../../../context/editorContext';
import { getCenter } from '../../../geometry/bounds';
import { findDuplicatePlacement } from '../../../layout/duplicatePlacement';
import { findFreePosition } from '../../../layout/placement';
import {
  buildPasteCommands,
  copyItems,
  type ClipboardContent,
  type PastePlacement,
} from '../../../model/editing/clipboard';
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
    const { model, activeViewId: viewId, setSelection, requestReveal } = editor.getState();
    const { commands, nodeIds } = buildPasteCommands(model, content, { viewId, ...placement });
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
      const position = findFreePosition(
        model,
        activeViewId,
        content.bounds,
        getCenter(visibleBounds),
        visibleBounds,
      );
      insertContent(content, { position });
    },

    clearClipboard: () => clipboard.setState({ content: undefined }),
  };
}
