import { useStores } from '../../context/appContext';
import { useEditor } from '../../context/editorContext';
import { getCenter, type Point } from '../../geometry/bounds';
import { findFreePosition } from '../../layout/placement';
import {
  buildPasteCommands,
  copyItems,
  type ClipboardContent,
} from '../../model/editing/clipboard';
import { useCanvasHandle } from './canvasHandleContext';
import { useExecuteAll } from './useExecuteAll';
import { useWorkspace } from './workspaceContext';

export function useClipboard() {
  const { clipboard } = useStores();
  const editor = useEditor();
  const workspace = useWorkspace();
  const canvasHandle = useCanvasHandle();
  const { executeAll } = useExecuteAll();
  const copySelectedItems = () => copyItems(editor.getState().model, editor.getState().selectedIds);

  function insertContent(content: ClipboardContent, near: Point): void {
    const { model, activeViewId: viewId, setSelection, requestReveal } = editor.getState();
    const size = { width: content.bounds.width, height: content.bounds.height };
    const position = findFreePosition(
      model,
      viewId,
      size,
      near,
      canvasHandle.current?.getVisibleBounds(),
    );
    const { commands, nodeIds } = buildPasteCommands(model, content, { viewId, position });
    if (!executeAll(commands)) return;
    setSelection(nodeIds);
    requestReveal(nodeIds);
  }

  return {
    copySelection(): void {
      clipboard.setState({ content: copySelectedItems() });
      workspace.setState({ isAddingToSelection: false });
    },

    duplicateSelection(): void {
      const content = copySelectedItems();
      if (content) insertContent(content, getCenter(content.bounds));
    },

    pasteClipboard(): void {
      const { content } = clipboard.getState();
      if (content)
        insertContent(
          content,
          getCenter(canvasHandle.current?.getVisibleBounds() ?? content.bounds),
        );
    },

    clearClipboard: () => clipboard.setState({ content: undefined }),
  };
}
