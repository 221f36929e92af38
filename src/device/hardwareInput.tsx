import { useKeyEventListener } from 'expo-key-event';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type {
  HardwareInputService,
  KeyListenerProps,
  ScrollAreaProps,
} from '../services/hardwareInput';

/** Between the blur of one text field and the focus of the next, the listener must not take the focus. */
const FOCUS_DELAY_MS = 150;
const IS_ANDROID = Platform.OS === 'android';

function KeyListener({ onKey }: KeyListenerProps) {
  const [tabCount, setTabCount] = useState(0);
  const { startListening, stopListening } = useKeyEventListener(
    (event) => {
      // iOS repeats no press. The library sets the flag there after a press that the system cancelled.
      const pressPhase = event.repeat && IS_ANDROID ? 'repeat' : 'down';
      const isUsed = onKey({
        phase: event.eventType === 'release' ? 'up' : pressPhase,
        code: event.key,
        character: event.character ?? undefined,
        hasCommand: !!event.metaKey || !!event.ctrlKey,
        hasShift: !!event.shiftKey,
        hasAlt: !!event.altKey,
      });
      if (isUsed && event.key === 'Tab' && IS_ANDROID) setTabCount((count) => count + 1);
    },
    { listenOnMount: false, listenToRelease: true, captureModifiers: true, preventReload: true },
  );

  useEffect(() => {
    const timer = setTimeout(() => {
      if (!TextInput.State.currentlyFocusedInput()) startListening();
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [startListening]);

  // The library consumes no key, so on Android Tab also moves the focus off its view.
  useEffect(() => {
    if (tabCount === 0) return;
    stopListening();
    startListening();
  }, [tabCount, startListening, stopListening]);

  return null;
}

/** iPadOS reports a wheel and a trackpad as a pan or a pinch with no pointers. */
function IosScrollArea({ onScroll, children }: ScrollAreaProps) {
  const pan = Gesture.Pan()
    .enableTrackpadTwoFingerGesture(true)
    .onChange(({ numberOfPointers, x, y, changeX, changeY }) => {
      if (numberOfPointers === 0)
        scheduleOnRN(onScroll, { point: { x, y }, offset: { x: changeX, y: changeY }, scale: 1 });
    });
  const pinch = Gesture.Pinch().onChange(({ numberOfPointers, focalX, focalY, scaleChange }) => {
    if (numberOfPointers === 0)
      scheduleOnRN(onScroll, {
        point: { x: focalX, y: focalY },
        offset: { x: 0, y: 0 },
        scale: scaleChange,
      });
  });
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}

/** Android reports a trackpad's gestures as touches, and Gesture Handler does not pass on its wheel. */
function AndroidScrollArea({ children }: ScrollAreaProps) {
  return children;
}

export const deviceHardwareInput: HardwareInputService = {
  KeyListener,
  ScrollArea: IS_ANDROID ? AndroidScrollArea : IosScrollArea,
};
