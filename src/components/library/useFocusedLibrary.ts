import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useStores } from '../../context/appContext';
import type { LibraryState } from '../../stores/library/libraryStore';

/** The library's state. While the editor covers the list, its edits cause no render here. */
export function useFocusedLibrary(): LibraryState {
  const { library } = useStores();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) => (isFocused ? library.subscribe(onChange) : () => undefined),
    [library, isFocused],
  );
  return useSyncExternalStore(subscribe, library.getState);
}
