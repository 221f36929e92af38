import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useStores } from '../context/appContext';
import { startSaveRetries } from '../stores/library/saveRetries';
import { useAppStateChange } from './useAppStateChange';

const AUTOSAVE_DELAY_MS = 1000;

/** Runs above all screens, because an agent can edit a canvas that is no longer on screen. */
export function useAutosave(): void {
  const { library, chatData } = useStores();
  const scheduleSave = useDebouncedCallback(
    () => library.getState().saveAllCanvases(),
    AUTOSAVE_DELAY_MS,
  );

  useEffect(() => {
    const unsubscribe = library.subscribe((state, previous) => {
      if (state.changeCount !== previous.changeCount) scheduleSave();
    });
    return () => {
      unsubscribe();
      scheduleSave.cancel();
    };
  }, [library, scheduleSave]);

  useEffect(() => startSaveRetries(library, chatData), [library, chatData]);

  useAppStateChange((status) => {
    if (status !== 'active') void library.getState().saveAllCanvases();
  });
}
