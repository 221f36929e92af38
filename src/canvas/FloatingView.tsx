import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Bounds, Point, Size } from '../geometry/bounds';
import type { Viewport } from '../model/records';
import { getFloatingPosition } from './floatingPosition';

interface FloatingViewProps {
  /** In canvas coordinates. */
  center: Point;
  visibleArea: Bounds;
  camera: SharedValue<Viewport>;
  children: ReactNode;
}

/** A native view that follows a part of the diagram and keeps its own size. */
export function FloatingView({ center, visibleArea, camera, children }: FloatingViewProps) {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getFloatingPosition(center, camera.get(), size, visibleArea);
    return { opacity: size.width > 0 ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  }, [center, camera, size, visibleArea]);

  return (
    <Animated.View
      style={[styles.floating, positionStyle]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ floating: { position: 'absolute', left: 0, top: 0 } });
