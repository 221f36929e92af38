import { Portal } from '@gorhom/portal';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Point } from '../../geometry/bounds';
import { ELEMENT_SIZE } from '../../model/defaults';
import { isShapeType, type NodeType } from '../../model/editing/creation';
import { getLayer } from '../../notation/elementTypes';
import { createStyleHook, useColors } from '../../theme/theme';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { getTypeLabel } from './paletteGroups';
import { TypeGlyph } from './TypeTile';

interface DragPreviewProps {
  type: NodeType;
  /** The preview's centre, in window coordinates. */
  position: SharedValue<Point>;
}

function PreviewCard({ type, position }: DragPreviewProps) {
  const styles = useStyles();
  const { fill, stroke } = useColors().layers[isShapeType(type) ? 'other' : getLayer(type)];
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
  }));
  return (
    <Animated.View
      style={[styles.card, { backgroundColor: fill, borderColor: stroke }, positionStyle]}
    >
      <TypeGlyph type={type} />
      <View style={styles.label}>
        <AppText variant="tag" numberOfLines={2}>
          {getTypeLabel(type)}
        </AppText>
      </View>
    </Animated.View>
  );
}

/** Follows the finger above the whole editor. */
export function DragPreview(props: DragPreviewProps) {
  return (
    <Portal>
      <PreviewCard {...props} />
    </Portal>
  );
}

const useStyles = createStyleHook(() => ({
  card: {
    position: 'absolute',
    left: -ELEMENT_SIZE.width / 2,
    top: -ELEMENT_SIZE.height / 2,
    ...ELEMENT_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: RADIUS.sm,
    boxShadow: FLOATING_SHADOW,
    opacity: 0.92,
    pointerEvents: 'none',
  },
  label: { flex: 1 },
}));
