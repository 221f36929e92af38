import { useEffect, useRef } from 'react';

import { useEditor } from '../../../context/editorContext';
import { containsBounds } from '../../../geometry/bounds';
import { useSizeClass } from '../../../hooks/useSizeClass';
import { getViewNodes } from '../../../model/queries/queries';
import type { WorkspaceState } from '../../../stores/editor/workspaceStore';
import { useCanvasHandle } from '../canvasHandleContext';
import { useWorkspace, useWorkspaceState } from './workspaceContext';

function isChatOpen({ panels }: WorkspaceState): boolean {
  return panels.at(-1) === 'chat';
}

/**
 * In a wide window the chat takes room on the right and the folding palette frees it on the left.
 * A diagram that was wholly visible follows that shift, when the chat opens and when it closes.
 */
export function useRevealBesideChat(): void {
  const editor = useEditor();
  const workspace = useWorkspace();
  const canvasHandle = useCanvasHandle();
  const isWide = useSizeClass() === 'wide';
  const isOpen = useWorkspaceState(isChatOpen);
  const nodeIdsToReveal = useRef<readonly string[]>([]);

  // The subscription runs before the render, while the canvas still has its previous visible area.
  useEffect(
    () =>
      workspace.subscribe((state, previous) => {
        if (isChatOpen(state) === isChatOpen(previous)) return;
        const visibleBounds = canvasHandle.current?.getVisibleBounds();
        const nodes = getViewNodes(editor.getState().model, editor.getState().activeViewId);
        const isWhollyVisible =
          visibleBounds && nodes.every((node) => containsBounds(visibleBounds, node));
        nodeIdsToReveal.current = isWide && isWhollyVisible ? nodes.map(({ id }) => id) : [];
      }),
    [workspace, editor, canvasHandle, isWide],
  );

  useEffect(() => {
    if (nodeIdsToReveal.current.length > 0)
      editor.getState().requestReveal(nodeIdsToReveal.current);
  }, [editor, isOpen]);
}
