import { useEffect, useRef } from 'react';

import { useEditor } from '../../../context/editorContext';
import { containsBounds } from '../../../geometry/bounds';
import { useSizeClass } from '../../../hooks/useSizeClass';
import { getViewNodes } from '../../../model/queries/queries';
import { LEFT_PANEL } from '../../../stores/editor/panelStack';
import type { WorkspaceState } from '../../../stores/editor/workspaceStore';
import { useCanvasHandle } from '../canvasHandleContext';
import { useWorkspace, useWorkspaceState } from './workspaceContext';

/** A value that changes when the chat, an analysis or the left panel opens or closes. */
function getWidePanelsKey({ panels }: WorkspaceState): string {
  return panels.filter((panel) => ['chat', 'impact', 'gap', LEFT_PANEL].includes(panel)).join();
}

/**
 * In a wide window the chat, an analysis and the left panel take room, and the folding palette frees some. A
 * diagram that was wholly visible follows that shift, when either opens and when it closes.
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
        const nodes = getViewNodes(editor.getState().model, editor.getState().activeViewId);
        const isFullyVisible =
          visibleBounds && nodes.every((node) => containsBounds(visibleBounds, node));
        nodeIdsToReveal.current = isTablet && isFullyVisible ? nodes.map(({ id }) => id) : [];
      }),
    [workspace, editor, canvasHandle, isTablet],
  );

  useEffect(() => {
    if (nodeIdsToReveal.current.length > 0)
      editor.getState().requestReveal(nodeIdsToReveal.current);
  }, [editor, panelsKey]);
}
