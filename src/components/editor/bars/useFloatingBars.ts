import { useStore } from 'zustand';

import { useStores } from '../../../context/appContext';
import { useEditorState } from '../../../context/editorContext';
import { useSizeClass } from '../../../hooks/useSizeClass';
import { findReferrers } from '../../../model/queries/references';
import { canEdit, type EditorState } from '../../../stores/editor/editorStore';
import { useWorkspaceState } from '../workspace/workspaceContext';

const MAX_HINT_ELEMENT_COUNT = 5;

/** As a selector this runs on every store change, so it reads the index and copies no nodes. */
export function isActiveViewEmpty({ model, activeViewId }: EditorState): boolean {
  return !findReferrers(model.nodes, activeViewId).some((node) => node.viewId === activeViewId);
}

/** The beginner's hint shows while a near-empty canvas is edited, until the user dismisses it or connects two items. */
export function useIsHintDue(): boolean {
  const isDismissed = useStore(useStores().settings, (state) => state.hasDismissedCanvasHint);
  return useEditorState(
    (state) =>
      !isDismissed && canEdit(state) && state.model.elements.size <= MAX_HINT_ELEMENT_COUNT,
  );
}

/** Which bars float at the bottom of the canvas. */
export function useFloatingBars(): { hasHintBar: boolean; hasPasteBar: boolean } {
  const { clipboard } = useStores();
  const isPhone = useSizeClass() === 'phone';
  const hasRoom = useWorkspaceState(
    ({ isEditingText, panels, typeRow }) =>
      !isEditingText && !(isPhone && (panels.length > 0 || typeRow)),
  );
  const isEditable = useEditorState(canEdit);
  const isHintDue = useIsHintDue();
  const isViewEmpty = useEditorState((state) => isHintDue && isActiveViewEmpty(state));
  const hasCopiedItems = useStore(clipboard, (state) => state.content !== undefined);
  return {
    hasHintBar: hasRoom && isHintDue && !isViewEmpty,
    hasPasteBar: hasRoom && isEditable && hasCopiedItems,
  };
}
