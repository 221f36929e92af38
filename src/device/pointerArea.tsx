import { requireNativeView } from 'expo';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createAnimatedComponent, useEvent } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PointerAreaProps, StylusEvent } from '../services/hardwareInput';

/** In points: Android's default scroll factor. */
const WHEEL_NOTCH_DISTANCE = 64;

interface MouseWheelEvent {
  x: number;
  y: number;
  notchesRight: number;
  notchesUp: number;
}

interface NativePointerAreaProps extends ViewProps {
  /** iOS only. */
  onStylus?(event: StylusEvent): void;
  /** Android only. */
  onMouseWheel?(event: { nativeEvent: MouseWheelEvent }): void;
}

/** The view of modules/pointer-area. */
const NativePointerArea = requireNativeView<NativePointerAreaProps>('PointerArea');
const AnimatedPointerArea = createAnimatedComponent(NativePointerArea);

/** iPadOS reports a wheel and a trackpad as a pan or a pinch with no pointers. */
function IosPointerArea({ onScroll, onStylus, children }: PointerAreaProps) {
  const stylusHandler = useEvent<StylusEvent>(onStylus, ['onStylus']);
  const pan = Gesture.Pan()
    .withTestId('trackpad-pan')
    .enableTrackpadTwoFingerGesture(true)
    .onChange(({ numberOfPointers, x, y, changeX, changeY }) => {
      if (numberOfPointers === 0)
        scheduleOnRN(onScroll, { point: { x, y }, offset: { x: changeX, y: changeY }, scale: 1 });
    });
  const pinch = Gesture.Pinch()
    .withTestId('trackpad-pinch')
    .onChange(({ numberOfPointers, focalX, focalY, scaleChange }) => {
      if (numberOfPointers === 0)
        scheduleOnRN(onScroll, {
          point: { x: focalX, y: focalY },
          offset: { x: 0, y: 0 },
          scale: scaleChange,
        });
    });
  return (
    <AnimatedPointerArea style={StyleSheet.absoluteFill} onStylus={stylusHandler}>
      <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </GestureDetector>
    </AnimatedPointerArea>
  );
}

/**
 * Android reports a trackpad's gestures as touches. It cancels all touches when a stylus lands, so
 * Gesture Handler identifies the stylus and `onStylus` is not needed.
 */
function AndroidPointerArea({ onScroll, children }: PointerAreaProps) {
  return (
    <NativePointerArea
      testID="pointer-area"
      style={StyleSheet.absoluteFill}
      onMouseWheel={({ nativeEvent: { x, y, notchesRight, notchesUp } }) =>
        onScroll({
          point: { x, y },
          offset: { x: -notchesRight * WHEEL_NOTCH_DISTANCE, y: notchesUp * WHEEL_NOTCH_DISTANCE },
          scale: 1,
        })
      }
    >
      {children}
    </NativePointerArea>
  );
}

export const DevicePointerArea = Platform.OS === 'android' ? AndroidPointerArea : IosPointerArea;
