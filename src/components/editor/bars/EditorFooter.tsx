import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnchor } from '../../../hooks/useAnchor';
import { useFeedback } from '../../../hooks/useFeedback';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { ActionButton } from '../actions/ActionButton';
import { useCanvasHandle } from '../canvasHandleContext';
import { Separator } from './Toolbar';
import { useChecksSummary } from './useChecksSummary';
import { ViewSwitcher } from './ViewSwitcher';
import { useWorkspace, useWorkspaceState } from '../workspace/workspaceContext';

const ZOOM_LEVELS = [0.25, 0.5, 1, 2, 4];
/** Below this width the footer leaves out the zoom level. */
const MIN_FULL_WIDTH = 420;

function formatZoom(zoom: number): string {
  return `${Math.round(zoom * 100)}%`;
}

function ZoomButton() {
  const [anchorRef, measureAnchor] = useAnchor();
  const { showMenu } = useFeedback();
  const canvasHandle = useCanvasHandle();
  const zoomText = useWorkspaceState((state) => formatZoom(state.zoom));
  const items = ZOOM_LEVELS.map((zoom) => ({
    label: formatZoom(zoom),
    isChecked: formatZoom(zoom) === zoomText,
    onPress: () => canvasHandle.current?.setZoom(zoom),
  }));
  return (
    <Touchable
      ref={anchorRef}
      aria-label={`Zoom, ${zoomText}`}
      onPress={async () => showMenu({ anchor: await measureAnchor(), items })}
      style={[styles.button, styles.zoomButton]}
    >
      <AppText variant="label">{zoomText}</AppText>
    </Touchable>
  );
}

export function EditorFooter() {
  const { togglePanel } = useWorkspace().getInitialState();
  const checks = useChecksSummary();
  const [isCompact, setIsCompact] = useState(false);

  return (
    <View
      style={styles.footer}
      onLayout={(event) => setIsCompact(event.nativeEvent.layout.width < MIN_FULL_WIDTH)}
    >
      <Card isFloating style={[styles.card, styles.viewCard]}>
        <ViewSwitcher chevron="chevron-up" />
      </Card>
      <Card isFloating style={styles.card}>
        <Touchable
          aria-label="Model checks"
          accessibilityHint={checks.detail}
          onPress={() => togglePanel('checks')}
          style={styles.button}
        >
          <Icon name={checks.icon} color={checks.color} />
          <AppText variant="label">{checks.text}</AppText>
        </Touchable>
        <Separator />
        {!isCompact && <ZoomButton />}
        <ActionButton id="zoomToFit" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  card: { flexDirection: 'row', alignItems: 'center', padding: 2 },
  viewCard: { flexShrink: 1, maxWidth: 300 },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md,
  },
  zoomButton: { minWidth: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 0 },
});
