import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** The keyboard's top edge in window coordinates. Only iOS reports it. */
function useKeyboardTop(): number | undefined {
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Platform.OS === 'ios' ? Keyboard.metrics()?.screenY : undefined,
  );
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardWillChangeFrame', ({ endCoordinates }) =>
      setKeyboardTop(endCoordinates.screenY),
    );
    return () => subscription.remove();
  }, []);
  return keyboardTop;
}

/** How much of the window's bottom the keyboard covers. */
export function useKeyboardHeight(): number {
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const keyboardTop = useKeyboardTop();
  const frame = useSafeAreaFrame();
  // iOS reports a top of 0 when the user prefers cross-fade transitions.
  if (!keyboardTop) return keyboardHeight;
  // An iPad window can end above the screen's bottom, and then meets only part of the keyboard.
  return Math.min(keyboardHeight, Math.max(frame.y + frame.height - keyboardTop, 0));
}
