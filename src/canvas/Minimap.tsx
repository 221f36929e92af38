import { Portal, PortalHost } from '@gorhom/portal';
import { View, type GestureResponderEvent } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useEditorState } from '../context/editorContext';
import { getCenter, type Bounds, type Point } from '../geometry/bounds';
import { useSizeClass } from '../hooks/useSizeClass';
import type { Viewport } from '../model/records';
import { createStyleHook } from '../theme/theme';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../theme/tokens';
import { anchorViewport, toCanvasPoint, toSurfacePoint } from './camera/viewportMath';
import { getThumbnailZoom } from './drawing/viewImages';
import { ViewThumbnail } from './ViewThumbnail';

const HOST_NAME = 'minimap';
const TABLET_SIZE = { width: 136, height: 124 };
const PHONE_SIZE = { width: 104, height: 96 };
const PADDING = SPACING.sm;
const BORDER_WIDTH = 1;

interface MinimapProps {
  /** The bounds of the whole view, in canvas coordinates. */
  content: Bounds;
  /** The uncovered part of the surface, in whose bottom-right corner the minimap lies. */
  visibleArea: Bounds;
  camera: SharedValue<Viewport>;
  onSelectPoint(canvasPoint: Point): void;
}

/** The whole view with a frame around its visible part. A touch moves the camera there. */
export function Minimap({ content, visibleArea, camera, onSelectPoint }: MinimapProps) {
  const styles = useStyles();
  const model = useEditorState((state) => state.model);
  const viewId = useEditorState((state) => state.activeViewId);
  const size = useSizeClass() === 'phone' ? PHONE_SIZE : TABLET_SIZE;
  const imageSize = { width: size.width - 2 * PADDING, height: size.height - 2 * PADDING };
  const map = anchorViewport(
    getCenter(content),
    { x: size.width / 2, y: size.height / 2 },
    getThumbnailZoom(content, imageSize),
  );

  const frameStyle = useAnimatedStyle(() => {
    const viewport = camera.get();
    const { x, y } = toSurfacePoint(map, toCanvasPoint(viewport, visibleArea));
    const scale = map.zoom / viewport.zoom;
    const left = Math.max(x, PADDING / 2);
    const top = Math.max(y, PADDING / 2);
    return {
      left,
      top,
      width: Math.max(Math.min(x + visibleArea.width * scale, size.width - PADDING / 2) - left, 0),
      height: Math.max(
        Math.min(y + visibleArea.height * scale, size.height - PADDING / 2) - top,
        0,
      ),
    };
  }, [camera, map, size, visibleArea]);

  function followTouch({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const x = Math.min(Math.max(locationX, PADDING), size.width - PADDING);
    const y = Math.min(Math.max(locationY, PADDING), size.height - PADDING);
    onSelectPoint(toCanvasPoint(map, { x, y }));
  }

  const position = {
    left: visibleArea.x + visibleArea.width - size.width - 2 * BORDER_WIDTH - SPACING.lg,
    top: visibleArea.y + visibleArea.height - size.height - 2 * BORDER_WIDTH - SPACING.xs,
  };
  return (
    <Portal hostName={HOST_NAME}>
      <View
        accessible
        role="img"
        aria-label="Minimap"
        style={[styles.card, position]}
        onStartShouldSetResponder={() => true}
        onResponderGrant={followTouch}
        onResponderMove={followTouch}
      >
        <View style={[styles.map, size]}>
          <ViewThumbnail model={model} viewId={viewId} {...imageSize} />
          <Animated.View style={[styles.frame, frameStyle]} />
        </View>
      </View>
    </Portal>
  );
}

/** Must share the canvas's origin. It is a sibling of the canvas, so that a screen capture omits the minimap. */
export function MinimapHost() {
  return <PortalHost name={HOST_NAME} />;
}

const useStyles = createStyleHook((colors) => ({
  card: {
    position: 'absolute',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surfaceBackground,
    boxShadow: FLOATING_SHADOW,
  },
  map: { padding: PADDING, overflow: 'hidden', pointerEvents: 'none' },
  frame: {
    position: 'absolute',
    borderWidth: 1.5,
    borderColor: colors.accent,
    borderRadius: RADIUS.sm,
    backgroundColor: `${colors.accent}1A`,
  },
}));
