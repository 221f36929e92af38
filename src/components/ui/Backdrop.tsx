import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useColors } from '../../theme/theme';
import { TRANSITION_DURATION_MS } from '../../theme/tokens';

export function Backdrop({
  onPress,
  isDimmed = true,
}: {
  onPress?: () => void;
  isDimmed?: boolean;
}) {
  const colors = useColors();
  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      style={[StyleSheet.absoluteFill, isDimmed && { backgroundColor: colors.backdrop }]}
    >
      <Pressable
        role="button"
        aria-label="Dismiss"
        disabled={!onPress}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
