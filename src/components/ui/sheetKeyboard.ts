import { createContext, useState } from 'react';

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
