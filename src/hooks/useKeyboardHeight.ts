import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** How much of the window's bottom the keyboard covers. iOS reports it early, Android only afterwards. */
export function useKeyboardHeight(): number {
  const frame = useSafeAreaFrame();
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );

  useEffect(() => {
    const handleShow = (event: KeyboardEvent) => setKeyboardTop(event.endCoordinates.screenY);
    const handleHide = () => setKeyboardTop(undefined);
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // iOS reports a screenY of 0 when the user prefers cross-fade transitions.
  return keyboardTop ? Math.max(frame.y + frame.height - keyboardTop, 0) : 0;
}
