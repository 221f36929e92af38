import { useEffect } from 'react';

import { useStores } from '../context/appContext';
import { startAutosave } from '../stores/library/autosave';
import { useAppStateChange } from './useAppStateChange';

/** Runs above all screens, because an agent can edit a canvas that is no longer on screen. */
export function useAutosave(): void {
  const { library, chatData } = useStores();

  useEffect(() => startAutosave(library, chatData), [library, chatData]);

  useAppStateChange((status) => {
    if (status !== 'active') void library.getState().saveAllCanvases();
  });
}
