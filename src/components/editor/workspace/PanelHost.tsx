import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useEditorState } from '../../../context/editorContext';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import type { PanelName } from '../../../stores/editor/workspaceStore';
import { createStyleHook } from '../../../theme/theme';
import { TRANSITION_DURATION_MS } from '../../../theme/tokens';
import { ChatPanel } from '../../chat/ChatPanel';
import { ChecksPanel } from '../../checks/ChecksPanel';
import { FindPanel } from '../../find/FindPanel';
import { InspectorPanel } from '../../inspector/InspectorPanel';
import { Sheet } from '../../ui/Sheet';
import { ViewsPanel } from '../../views/ViewsPanel';
import { useWorkspace, useWorkspaceState } from './workspaceContext';
import { isFullHeightPanel, SHEET_HEIGHT_FRACTION, type WorkspaceLayout } from './workspaceLayout';

const FULL_SHEET_HEIGHT = '90%';
const HALF_SHEET_HEIGHTS = [`${SHEET_HEIGHT_FRACTION * 100}%`, FULL_SHEET_HEIGHT];
const FULL_SHEET_HEIGHTS = [FULL_SHEET_HEIGHT];

function PanelContent({ panel, onNavigate }: { panel: PanelName; onNavigate(): void }) {
  const { closePanel, openPanel } = useWorkspace().getInitialState();
  const showDetails = () => openPanel('inspector');
  switch (panel) {
    case 'inspector':
      return <InspectorPanel onClose={closePanel} />;
    case 'chat':
      return <ChatPanel onClose={closePanel} />;
    case 'views':
      return <ViewsPanel onClose={closePanel} onShowDetails={showDetails} />;
    case 'find':
      return <FindPanel onClose={closePanel} onNavigate={onNavigate} onShowDetails={showDetails} />;
    case 'checks':
      return (
        <ChecksPanel onClose={closePanel} onNavigate={onNavigate} onShowDetails={showDetails} />
      );
  }
}

/** Shows the open panel docked on the right, or as a sheet on a phone. */
export function PanelHost({ layout }: { layout: WorkspaceLayout }) {
  const styles = useStyles();
  const workspace = useWorkspace();
  const { closePanel } = workspace.getInitialState();
  const panel = useWorkspaceState((state) => state.panels.at(-1));
  const isChatLocked = useEditorState((state) => state.tier === 'free') && panel === 'chat';
  const activeViewId = useEditorState((state) => state.activeViewId);
  const isFocused = useIsFocused();
  const { dockedPanelWidth, overlayInsets } = layout;
  useHardwareBack(closePanel, isFocused && dockedPanelWidth > 0 && panel !== 'inspector');

  useEffect(() => {
    if (isChatLocked) closePanel();
  }, [isChatLocked, closePanel]);

  if (!panel) return null;
  if (dockedPanelWidth > 0) {
    return (
      <View
        style={[styles.dock, { width: overlayInsets.right, paddingBottom: overlayInsets.bottom }]}
      >
        <Animated.View
          key={panel}
          entering={FadeIn.duration(TRANSITION_DURATION_MS)}
          style={[styles.content, { maxWidth: dockedPanelWidth }]}
        >
          <PanelContent panel={panel} onNavigate={() => undefined} />
        </Animated.View>
      </View>
    );
  }
  // Under another screen the sheet would still take Android's back button.
  if (!isFocused) return null;
  const isFullHeight = isFullHeightPanel(panel);
  return (
    <Sheet
      // A raised half-height sheet would hide the view that it opens, so it mounts again.
      key={isFullHeight ? panel : activeViewId}
      isModal={isFullHeight}
      heights={isFullHeight ? FULL_SHEET_HEIGHTS : HALF_SHEET_HEIGHTS}
      onClose={closePanel}
    >
      <PanelContent panel={panel} onNavigate={() => workspace.setState({ panels: [] })} />
    </Sheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  dock: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.surfaceBackground,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  content: { flex: 1 },
}));
