import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { useAutoLayout } from '../layout/useAutoLayout';
import { Palette } from '../palette/Palette';
import { CanvasOverlay } from './CanvasOverlay';
import { EditorCanvas } from './EditorCanvas';
import { EditorHeader } from './EditorHeader';
import { PanelHost } from './PanelHost';
import { SheetHost } from './SheetHost';
import { useRevealBesideChat } from './useRevealBesideChat';
import { useToolbarActions } from './useToolbarActions';
import { useWorkspaceLayout } from './useWorkspaceLayout';

/** The canvas fills the area under the header and everything else overlays it, so it never resizes. */
export function Workspace() {
  const styles = useStyles();
  const captureRef = useRef<View>(null);
  const layout = useWorkspaceLayout();
  const autoLayout = useAutoLayout();
  const actions = useToolbarActions(captureRef, autoLayout.getMenuItems);
  useRevealBesideChat();

  return (
    <View style={styles.screen}>
      <EditorHeader actions={actions} />
      <View style={styles.body}>
        <View ref={captureRef} collapsable={false} style={StyleSheet.absoluteFill}>
          <EditorCanvas coveredInsets={layout.coveredInsets} />
        </View>
        <CanvasOverlay insets={layout.overlayInsets} progress={autoLayout.progress} />
        <PanelHost layout={layout} />
        <Palette mode={layout.paletteMode} bottomInset={layout.overlayInsets.bottom} />
      </View>
      <SheetHost />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvasBackground },
  body: { flex: 1, overflow: 'hidden' },
}));
