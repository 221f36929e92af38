import { useStore } from 'zustand';

import { useStores } from '../../../context/appContext';
import { useEditorState } from '../../../context/editorContext';
import { useSizeClass } from '../../../hooks/useSizeClass';
import type { EditorState } from '../../../stores/editor/editorStore';
import { useWorkspaceState } from '../workspace/workspaceContext';

/** As a selector this runs on every store change, so it stops at the view's first node. */
export function isActiveViewEmpty({ model, activeViewId }: EditorState): boolean {
  for (const node of model.nodes.values()) {
    if (node.viewId === activeViewId) return false;
  }
  return true;
}

/** Which bars float at the bottom of the canvas. */
export function useFloatingBars(): { hasHintBar: boolean; hasPasteBar: boolean } {
  const { settings, clipboard } = useStores();
  const isPhone = useSizeClass() === 'phone';
  const hasRoom = useWorkspaceState(
    ({ isEditingText, panels }) => !isEditingText && !(isPhone && panels.length > 0),
  );
  const isEditable = useEditorState((state) => !state.isReadOnly);
  const isHintDismissed = useStore(settings, (state) => state.hasDismissedCanvasHint);
  const isHintDue = useEditorState((state) => !isHintDismissed && !isActiveViewEmpty(state));
  const hasCopiedItems = useStore(clipboard, (state) => state.content !== undefined);
  return {
    hasHintBar: hasRoom && isEditable && isHintDue,
    hasPasteBar: hasRoom && isEditable && hasCopiedItems,
  };
}
