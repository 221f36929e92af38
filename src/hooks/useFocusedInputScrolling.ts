import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { TextInput, type LayoutChangeEvent, type ScrollView, type View } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

/** Leaves room for the hint or the error under the input. */
export const INPUT_MARGIN = 32;

/**
 * Props for a panel's ScrollView, which keep its focused input in sight when the keyboard shortens it.
 * KeyboardAwareScrollView cannot serve there: it measures the input once, before a sheet has risen.
 */
export function useFocusedInputScrolling() {
  const ref = useRef<ScrollView>(null);
  const innerViewRef = useRef<View>(null) as RefObject<View>;
  const visibleHeightRef = useRef(0);

  function revealFocusedInput(): void {
    if (!KeyboardController.isVisible() || !innerViewRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      innerViewRef.current,
      (_left, top, _width, height) => {
        const y = top + height + INPUT_MARGIN - visibleHeightRef.current;
        // A taller input follows its caret instead.
        if (y <= top) ref.current?.scrollTo({ y: Math.max(y, 0), animated: false });
      },
      // The input is outside this ScrollView, such as in a dialog.
      () => undefined,
    );
  }

  const handleKeyboardShow = useEffectEvent(revealFocusedInput);
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  function onLayout(event: LayoutChangeEvent): void {
    visibleHeightRef.current = event.nativeEvent.layout.height;
    revealFocusedInput();
  }

  return { ref, innerViewRef, onLayout };
}
