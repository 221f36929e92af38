import { useEffect, useRef } from 'react';

import { useEditor, useEditorState } from '../../../context/editorContext';
import { containsBounds, type Bounds } from '../../../geometry/bounds';
import { useSizeClass } from '../../../hooks/useSizeClass';
import { getViewNodes } from '../../../model/queries/queries';
import { canEdit, type EditorState } from '../../../stores/editor/editorStore';
import { LEFT_PANEL } from '../../../stores/editor/panelStack';
import type { WorkspaceState } from '../../../stores/editor/workspaceStore';
import { useCanvasHandle } from '../canvasHandleContext';
import { useWorkspace, useWorkspaceState } from './workspaceContext';

/** A value that changes when the chat, an analysis or the left panel opens or closes. */
function getWidePanelsKey({ panels }: WorkspaceState): string {
  return panels.filter((panel) => ['chat', 'impact', 'gap', LEFT_PANEL].includes(panel)).join();
}

/** Every node when all are within `visibleBounds`, and otherwise the selected ones that are. */
function getNodeIdsToKeepVisible(state: EditorState, visibleBounds: Bounds): string[] {
  const nodes = getViewNodes(state.model, state.activeViewId);
  const visibleIds = nodes
    .filter((node) => containsBounds(visibleBounds, node))
    .map(({ id }) => id);
  if (visibleIds.length === nodes.length) return visibleIds;
  const selectedIds = new Set(state.selectedIds);
  return visibleIds.filter((id) => selectedIds.has(id));
}

/**
 * On a tablet the chat, an analysis, the left panel and the palette cover a part of the canvas. A view
 * or selection that was visible stays so when one of them opens or closes.
 */
export function useRevealBesidePanels(): void {
  const editor = useEditor();
  const workspace = useWorkspace();
  const canvasHandle = useCanvasHandle();
  const isTablet = useSizeClass() !== 'phone';
  const panelsKey = useWorkspaceState(getWidePanelsKey);
  const isEditable = useEditorState(canEdit);
  const nodeIdsToReveal = useRef<readonly string[]>([]);

  // The subscriptions run before the render, while the canvas still has its previous visible area.
  useEffect(() => {
    function recordVisibleNodes(): void {
      const visibleBounds = canvasHandle.current?.getVisibleBounds();
      nodeIdsToReveal.current =
        isTablet && visibleBounds ? getNodeIdsToKeepVisible(editor.getState(), visibleBounds) : [];
    }
    const unsubscribers = [
      workspace.subscribe((state, previous) => {
        if (getWidePanelsKey(state) !== getWidePanelsKey(previous)) recordVisibleNodes();
      }),
      editor.subscribe((state, previous) => {
        if (canEdit(state) !== canEdit(previous)) recordVisibleNodes();
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [workspace, editor, canvasHandle, isTablet]);

  useEffect(() => {
    if (nodeIdsToReveal.current.length > 0)
      editor.getState().requestReveal(nodeIdsToReveal.current);
  }, [editor, panelsKey, isEditable]);
}
