import type { RefObject } from 'react';
import type { View } from 'react-native';

import { useEditor, useEditorState } from '../../../context/editorContext';
import type { Bounds } from '../../../geometry/bounds';
import { useExecute } from '../../../hooks/useExecute';
import { useFeedback } from '../../../hooks/useFeedback';
import type { MenuItem } from '../../../stores/app/feedbackStore';
import { useExport } from '../../exchange/useExport';
import { useCanvasSharing } from '../../sharing/useCanvasSharing';
import type { IconName } from '../../ui/Icon';
import { useSaveCanvas } from './useSaveCanvas';
import { useWorkspace, useWorkspaceState } from '../workspace/workspaceContext';

export interface ToolbarAction {
  label: string;
  icon: IconName;
  isActive?: boolean;
  isDisabled?: boolean;
  isLocked?: boolean;
  /** `anchor` is the control that was pressed. */
  run(anchor: Bounds | undefined): void;
}

export type ToolbarActions = Record<
  'undo' | 'redo' | 'snap' | 'layout' | 'find' | 'save' | 'share' | 'voice' | 'chat',
  ToolbarAction
>;

/** The actions that a tablet shows as a toolbar and a phone as a menu. */
export function useToolbarActions(
  captureRef: RefObject<View | null>,
  getLayoutItems: () => MenuItem[],
): ToolbarActions {
  const editor = useEditor();
  const execute = useExecute();
  const { showMenu, showToast, openUpgrade } = useFeedback();
  const { togglePanel, openSheet, finishTextEdit } = useWorkspace().getInitialState();
  const panel = useWorkspaceState((state) => state.panels.at(-1));
  const isFree = useEditorState((state) => state.tier === 'free');
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  const isSnapping = useEditorState((state) => state.model.canvas.snapToGrid);
  const canUndo = useEditorState((state) => state.history.undoSteps.length > 0);
  const canRedo = useEditorState((state) => state.history.redoSteps.length > 0);
  const saveCanvas = useSaveCanvas(useEditorState((state) => state.model.canvas.id));
  const getSharingItems = useCanvasSharing(captureRef);
  const exportModel = useExport();

  function showShareMenu(anchor: Bounds | undefined): void {
    const exportItem: MenuItem = {
      label: 'Export',
      detail: 'ArchiMate exchange XML',
      icon: 'code-download-outline',
      isLocked: isFree,
      hasDividerAbove: true,
      onPress: () => void exportModel(editor.getState().model, anchor),
    };
    showMenu({ anchor, items: [...getSharingItems(anchor), exportItem] });
  }

  /** Text that is still being typed becomes part of the model before any action sees it. */
  function defineAction(action: ToolbarAction): ToolbarAction {
    return {
      ...action,
      run(anchor) {
        finishTextEdit();
        action.run(anchor);
      },
    };
  }

  return {
    undo: defineAction({
      label: 'Undo',
      icon: 'arrow-undo-outline',
      isDisabled: isReadOnly || !canUndo,
      run: () => editor.getState().undo(),
    }),
    redo: defineAction({
      label: 'Redo',
      icon: 'arrow-redo-outline',
      isDisabled: isReadOnly || !canRedo,
      run: () => editor.getState().redo(),
    }),
    snap: defineAction({
      label: 'Snap',
      icon: 'magnet-outline',
      isActive: isSnapping,
      isDisabled: isReadOnly,
      run: () => execute([{ type: 'updateCanvas', fields: { snapToGrid: !isSnapping } }]),
    }),
    layout: defineAction({
      label: 'Auto-layout',
      icon: 'git-network-outline',
      isDisabled: isReadOnly,
      run: (anchor) => showMenu({ anchor, items: getLayoutItems() }),
    }),
    find: defineAction({
      label: 'Find',
      icon: 'search-outline',
      isActive: panel === 'find',
      run: () => togglePanel('find'),
    }),
    save: defineAction({
      label: 'Save',
      icon: 'save-outline',
      isDisabled: isFree,
      isLocked: isFree,
      async run() {
        if (await saveCanvas()) showToast({ tone: 'success', title: 'Canvas saved' });
      },
    }),
    share: defineAction({ label: 'Share', icon: 'share-outline', run: showShareMenu }),
    voice: defineAction({
      label: 'Voice',
      icon: 'mic-outline',
      isDisabled: isReadOnly,
      run: () => openSheet({ kind: 'voice' }),
    }),
    chat: defineAction({
      label: 'AI',
      icon: 'sparkles',
      isActive: panel === 'chat',
      isLocked: isFree,
      run: () => (isFree && panel !== 'chat' ? openUpgrade() : togglePanel('chat')),
    }),
  };
}
