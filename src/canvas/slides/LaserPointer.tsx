import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Point } from '../../geometry/bounds';

/** The same red in both themes: it must stand out from every fill. */
const POINTER_COLOR = '#FF2D20';
/** Wider than a fingertip, so that the presenter sees it too. */
const OUTER_CIRCLE_SIZE = 72;
const DOT_SIZE = 16;
const FADE_DURATION_MS = 700;

/** The pointer's state, which moves without a React render. */
export function useLaserPointer() {
  const position = useSharedValue<Point>({ x: 0, y: 0 });
  const opacity = useSharedValue(0);
  return useMemo(
    () => ({
      position,
      opacity,
      movePointer(point: Point | undefined): void {
        if (point) position.set({ x: point.x, y: point.y });
        opacity.set(point ? 1 : withTiming(0, { duration: FADE_DURATION_MS }));
      },
    }),
    [position, opacity],
  );
}

export function LaserPointer({ position, opacity }: ReturnType<typeof useLaserPointer>) {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = position.get();
    return { opacity: opacity.get(), transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View testID="laser-pointer" style={[styles.outerCircle, animatedStyle]}>
      <View style={styles.dot} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  outerCircle: {
    position: 'absolute',
    left: -OUTER_CIRCLE_SIZE / 2,
    top: -OUTER_CIRCLE_SIZE / 2,
    width: OUTER_CIRCLE_SIZE,
    height: OUTER_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: OUTER_CIRCLE_SIZE / 2,
    backgroundColor: `${POINTER_COLOR}24`,
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: POINTER_COLOR,
    boxShadow: `0px 0px 12px 4px ${POINTER_COLOR}80`,
  },
});
