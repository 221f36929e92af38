import { StyleSheet } from 'react-native';

import { useAnchor } from '../../../hooks/useAnchor';
import { useFeedback } from '../../../hooks/useFeedback';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';
import { useCanvasHandle } from '../canvasHandleContext';
import { useWorkspaceState } from '../workspace/workspaceContext';

const ZOOM_LEVELS = [0.25, 0.5, 1, 2, 4];

function formatZoom(zoom: number): string {
  return `${Math.round(zoom * 100)}%`;
}

export function ZoomButton() {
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
      style={styles.button}
    >
      <AppText variant="label">{zoomText}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
