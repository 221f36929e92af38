import { useEffect, useRef } from 'react';

import { useEditor } from '../../../context/editorContext';
import { containsBounds, type Bounds } from '../../../geometry/bounds';
import { useSizeClass } from '../../../hooks/useSizeClass';
import { getViewNodes } from '../../../model/queries/queries';
import type { EditorState } from '../../../stores/editor/editorStore';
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
 * In a wide window the chat, an analysis and the left panel take room, and the folding palette frees some. A
 * view or selection that was visible follows that shift, when either opens and when it closes.
 */
export function useRevealBesidePanels(): void {
  const editor = useEditor();
  const workspace = useWorkspace();
  const canvasHandle = useCanvasHandle();
  const isTablet = useSizeClass() !== 'phone';
  const panelsKey = useWorkspaceState(getWidePanelsKey);
  const nodeIdsToReveal = useRef<readonly string[]>([]);

  // The subscription runs before the render, while the canvas still has its previous visible area.
  useEffect(
    () =>
      workspace.subscribe((state, previous) => {
        if (getWidePanelsKey(state) === getWidePanelsKey(previous)) return;
        const visibleBounds = canvasHandle.current?.getVisibleBounds();
        nodeIdsToReveal.current =
          isTablet && visibleBounds
            ? getNodeIdsToKeepVisible(editor.getState(), visibleBounds)
            : [];
      }),
    [workspace, editor, canvasHandle, isTablet],
  );

  useEffect(() => {
    if (nodeIdsToReveal.current.length > 0)
      editor.getState().requestReveal(nodeIdsToReveal.current);
  }, [editor, panelsKey]);
}
