import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Insets } from '../../../canvas/canvasContract';
import { useEditorState } from '../../../context/editorContext';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { canEdit } from '../../../stores/editor/editorStore';
import type { PanelName } from '../../../stores/editor/panelStack';
import { createStyleHook } from '../../../theme/theme';
import { TRANSITION_DURATION_MS } from '../../../theme/tokens';
import { BrowsePanel } from '../../browse/BrowsePanel';
import { ChatPanel } from '../../chat/ChatPanel';
import { ChecksPanel } from '../../checks/ChecksPanel';
import { FindPanel } from '../../find/FindPanel';
import { GapPanel } from '../../gaps/GapPanel';
import { ImpactPanel } from '../../impact/ImpactPanel';
import { CanvasPanel } from '../../inspector/CanvasPanel';
import { InspectorPanel } from '../../inspector/InspectorPanel';
import { Sheet } from '../../ui/Sheet';
import { VoiceBuilder } from '../../voice/VoiceBuilder';
import { useWorkspace } from './workspaceContext';
import {
  SHEET_HEIGHT_FRACTION,
  type Dock,
  type SheetKind,
  type WorkspaceLayout,
} from './workspaceLayout';

const HALF_SHEET_HEIGHT = `${SHEET_HEIGHT_FRACTION * 100}%`;
const FULL_SHEET_HEIGHT = '90%';
const SHEET_HEIGHTS = {
  half: [HALF_SHEET_HEIGHT, FULL_SHEET_HEIGHT],
  fixedHalf: [HALF_SHEET_HEIGHT],
  full: [FULL_SHEET_HEIGHT],
};

function PanelContent({ panel, onNavigate }: { panel: PanelName; onNavigate(): void }) {
  const { closePanel, openPanel } = useWorkspace().getInitialState();
  const onClose = () => closePanel(panel);
  const onShowDetails = () => openPanel('inspector');
  switch (panel) {
    case 'inspector':
      return <InspectorPanel onClose={onClose} />;
    case 'canvas':
      return <CanvasPanel onClose={onClose} />;
    case 'gap':
      return <GapPanel onClose={onClose} />;
    case 'impact':
      return <ImpactPanel onClose={onClose} />;
    case 'chat':
      return <ChatPanel onClose={onClose} />;
    case 'voice':
      return <VoiceBuilder onClose={onClose} onSentToAgent={() => openPanel('chat')} />;
    case 'views':
      return <BrowsePanel {...{ onClose, onShowDetails }} />;
    case 'find':
      return <FindPanel {...{ onClose, onNavigate, onShowDetails }} />;
    case 'checks':
      return <ChecksPanel {...{ onClose, onNavigate, onShowDetails }} />;
  }
}

function DockedPanel({ dock: { panel, side, width }, insets }: { dock: Dock; insets: Insets }) {
  const styles = useStyles();
  const { closePanel } = useWorkspace().getInitialState();
  // An inspector that opens with each selection must not take the back button from the inline editor.
  const isAutomatic = useEditorState(canEdit) && panel === 'inspector';
  useHardwareBack(() => closePanel(panel), useIsFocused() && !isAutomatic);
  return (
    <View
      style={[styles.dock, styles[side], { width: insets[side], paddingBottom: insets.bottom }]}
    >
      <Animated.View
        key={panel}
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        style={[styles.content, { maxWidth: width }]}
      >
        <PanelContent panel={panel} onNavigate={() => undefined} />
      </Animated.View>
    </View>
  );
}

function SheetPanel({ panel, sheet }: { panel: PanelName; sheet: SheetKind }) {
  const workspace = useWorkspace();
  const activeViewId = useEditorState((state) => state.activeViewId);
  // Under another screen the sheet would still take Android's back button.
  if (!useIsFocused()) return null;
  return (
    <Sheet
      // A raised half sheet would hide the view that it opens, so it mounts again.
      key={sheet === 'half' ? `${panel} ${activeViewId}` : panel}
      isModal={sheet === 'full'}
      heights={SHEET_HEIGHTS[sheet]}
      onClose={() => workspace.getState().closePanel(panel)}
    >
      <PanelContent panel={panel} onNavigate={() => workspace.setState({ panels: [] })} />
    </Sheet>
  );
}

/** Shows the open panels docked at the sides, or the top one as a sheet on a phone. */
export function PanelHost({ layout }: { layout: WorkspaceLayout }) {
  const { closePanel } = useWorkspace().getInitialState();
  const isChatLocked = useEditorState((state) => state.tier === 'free');

  useEffect(() => {
    if (isChatLocked) closePanel('chat');
  }, [isChatLocked, closePanel]);

  if (layout.sheetPanel) return <SheetPanel panel={layout.sheetPanel} sheet={layout.sheetKind} />;
  return layout.docks.map((dock) => (
    <DockedPanel key={dock.side} dock={dock} insets={layout.overlayInsets} />
  ));
}

const useStyles = createStyleHook((colors) => ({
  dock: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    backgroundColor: colors.surfaceBackground,
    borderColor: colors.border,
  },
  left: { left: 0, justifyContent: 'flex-end', borderRightWidth: 1 },
  right: { right: 0, borderLeftWidth: 1 },
  content: { flex: 1 },
}));
