import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStyleHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const BUTTON_SIZE = 64;
const HALO_WIDTH = 8;

const PULSE_ANIMATION = {
  animationName: { from: { transform: [{ scale: 0.9 }] }, to: { transform: [{ scale: 1.06 }] } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

interface RecordButtonProps {
  isListening: boolean;
  isCompact: boolean;
  disabled: boolean;
  onPress(): void;
}

export function RecordButton({ isListening, isCompact, disabled, onPress }: RecordButtonProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const size = isCompact ? MIN_TOUCH_SIZE : BUTTON_SIZE;
  return (
    <View style={!isCompact && styles.haloMargin}>
      {isListening && !isCompact && (
        <Animated.View style={[styles.halo, !isMotionReduced && PULSE_ANIMATION]} />
      )}
      <Touchable
        aria-label={isListening ? 'Stop listening' : 'Start listening'}
        disabled={disabled}
        onPress={onPress}
        style={[styles.button, isListening && styles.listening, { width: size, height: size }]}
      >
        {isListening ? (
          <View style={styles.stopMark} />
        ) : (
          <Icon name="mic" size={size * 0.45} color="accentForeground" />
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  haloMargin: { padding: HALO_WIDTH },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.error,
    opacity: 0.16,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  listening: { backgroundColor: colors.error },
  stopMark: { width: 18, height: 18, borderRadius: 3, backgroundColor: colors.errorForeground },
}));
