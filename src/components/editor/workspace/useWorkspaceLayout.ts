import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEditorState } from '../../../context/editorContext';
import { useKeyboardHeight } from '../../../hooks/useKeyboardHeight';
import { useSizeClass } from '../../../hooks/useSizeClass';
import { useFloatingBars } from '../bars/useFloatingBars';
import { useWorkspaceState } from './workspaceContext';
import { getWorkspaceLayout, type WorkspaceLayout } from './workspaceLayout';

export function useWorkspaceLayout(): WorkspaceLayout {
  const sizeClass = useSizeClass();
  const windowSize = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const panel = useWorkspaceState((state) => state.panels.at(-1));
  const { hasHintBar, hasPasteBar } = useFloatingBars();
  const barCount = [hasHintBar, hasPasteBar].filter(Boolean).length;
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  return useMemo(
    () =>
      getWorkspaceLayout({
        sizeClass,
        windowSize,
        safeArea,
        keyboardHeight,
        panel,
        isReadOnly,
        barCount,
      }),
    [sizeClass, windowSize, safeArea, keyboardHeight, panel, isReadOnly, barCount],
  );
}
