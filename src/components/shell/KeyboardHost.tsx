import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from '../../context/appContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';

/** Listens to a hardware keyboard, except while a text field has the focus. */
export function KeyboardHost() {
  const { KeyListener } = useServices().hardwareInput;
  const { keyboard } = useStores();
  const { dispatchKey, releaseModifiers } = keyboard.getInitialState();
  const isTyping = useStore(keyboard, (state) => state.focusedFieldCount > 0);
  const [isAppActive, setIsAppActive] = useState(true);

  // A system picker or another app takes the key focus, and a new listener takes it back.
  useAppStateChange((status) => {
    releaseModifiers();
    setIsAppActive(status === 'active');
  });

  return isAppActive && !isTyping ? <KeyListener onKey={dispatchKey} /> : null;
}
