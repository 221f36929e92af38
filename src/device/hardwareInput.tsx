import { useKeyEventListener } from 'expo-key-event';
import { useEffect, useState } from 'react';
import { Platform, TextInput } from 'react-native';

import type { HardwareInputService, KeyListenerProps } from '../services/hardwareInput';
import { DevicePointerArea } from './pointerArea';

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

export const deviceHardwareInput: HardwareInputService = {
  KeyListener,
  PointerArea: DevicePointerArea,
};
