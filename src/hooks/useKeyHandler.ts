import { useEffect, useEffectEvent } from 'react';

import { useStores } from '../context/appContext';
import type { KeyHandler } from '../stores/keyboard/keyboardStore';

/** While enabled, offers the keys of a hardware keyboard to `handleKey`. */
export function useKeyHandler({ layer, handleKey }: KeyHandler, isEnabled = true): void {
  const { keyboard } = useStores();
  const handleLatestKey = useEffectEvent(handleKey);
  useEffect(() => {
    if (!isEnabled) return;
    return keyboard.getState().addHandler({ layer, handleKey: (event) => handleLatestKey(event) });
  }, [keyboard, layer, isEnabled]);
}
