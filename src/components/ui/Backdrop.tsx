import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useColors } from '../../theme/theme';
import { TRANSITION_DURATION_MS } from '../../theme/tokens';

/** On Android, gesture handlers receive the touches on a view above them that has no background. */
const INVISIBLE_COLOR = '#00000001';

interface BackdropProps {
  onPress?: () => void;
  isDimmed?: boolean;
}

/** Keeps touches from the views behind an overlay. */
export function Backdrop({ onPress, isDimmed = true }: BackdropProps) {
  const colors = useColors();
  const backgroundColor = isDimmed ? colors.backdrop : INVISIBLE_COLOR;
  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
    >
      {onPress && (
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Animated.View>
  );
}
