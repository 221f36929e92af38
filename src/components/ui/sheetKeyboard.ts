import { createContext, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';

/** Tells the surrounding sheet that one of its inputs gained or lost the focus. */
export const SheetFocusContext = createContext<((hasFocus: boolean) => void) | undefined>(
  undefined,
);

/**
 * The height that a sheet leaves to the keyboard: 0 for the keyboard of an input outside it.
 * BottomSheet's own handling stays off, because it measures from the screen's height at mount,
 * which is wrong after a rotation and in an iPad window.
 */
export function useSheetKeyboard() {
  const keyboardHeight = useKeyboardHeight();
  const [hasFocus, setHasFocus] = useState(false);
  const [wasRaised, setWasRaised] = useState(false);
  // The sheet stays raised while the focus passes from one input to the next.
  const isRaised = keyboardHeight > 0 && (hasFocus || wasRaised);
  if (isRaised !== wasRaised) setWasRaised(isRaised);
  return { keyboardHeight: isRaised ? keyboardHeight : 0, setHasFocus };
}

/** Props for a BottomSheet that fills the window while `isRaised`, and then returns to where it was. */
export function useSheetSnapping(
  heights: readonly (string | number)[] | undefined,
  isRaised: boolean,
) {
  const [restingIndex, setRestingIndex] = useState(0);
  const topIndex = (heights?.length ?? 1) - 1;
  // The number of snap points stays the same, so that the current index remains valid.
  const snapPoints = useMemo(
    () => heights && (isRaised ? [...heights.slice(0, -1), '100%'] : [...heights]),
    [heights, isRaised],
  );

  // An animation calls the `onChange` of the render in which it started.
  const isRaisedRef = useRef(isRaised);
  useEffect(() => {
    isRaisedRef.current = isRaised;
  }, [isRaised]);

  const onChange = useCallback(
    (index: number) => {
      if (index < 0 || (isRaisedRef.current && index === topIndex)) return;
      // The keyboard would cover a sheet that was dragged down.
      if (isRaisedRef.current) Keyboard.dismiss();
      setRestingIndex(index);
    },
    [topIndex],
  );

  return { snapPoints, index: isRaised ? topIndex : restingIndex, onChange };
}
