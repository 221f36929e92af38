import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores } from '../../../context/appContext';
import { useEditorState } from '../../../context/editorContext';
import { useKeyboardHeight } from '../../../hooks/useKeyboardHeight';
import { useSizeClass } from '../../../hooks/useSizeClass';
import { shouldLowerChat } from '../../../stores/agents/chatDataStore';
import { canEdit } from '../../../stores/editor/editorStore';
import { useChatEntry } from '../../chat/useChat';
import { useFloatingBars } from '../bars/useFloatingBars';
import { useWorkspaceState } from './workspaceContext';
import { getWorkspaceLayout, type WorkspaceLayout } from './workspaceLayout';

export function useWorkspaceLayout(): WorkspaceLayout {
  const sizeClass = useSizeClass();
  const windowSize = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const panels = useWorkspaceState((state) => state.panels);
  const isPaletteFolded = useStore(useStores().settings, (state) => state.isPaletteFolded);
  const isDiagramShown = useWorkspaceState((state) => state.openTable === undefined);
  const isEditable = useEditorState(canEdit) && isDiagramShown;
  const { hasHintBar, hasPasteBar } = useFloatingBars();
  const barCount = [hasHintBar, hasPasteBar].filter(Boolean).length;
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  const isChatLowered = useChatEntry(shouldLowerChat);
  return useMemo(
    () =>
      getWorkspaceLayout({
        sizeClass,
        windowSize,
        safeArea,
        keyboardHeight,
        panels,
        isEditable,
        isPaletteFolded,
        isReadOnly,
        barCount,
        isChatLowered,
      }),
    [
      sizeClass,
      windowSize,
      safeArea,
      keyboardHeight,
      panels,
      isEditable,
      isPaletteFolded,
      isReadOnly,
      barCount,
      isChatLowered,
    ],
  );
}
