import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from '../context/appContext';

/**
 * Imports files opened from other apps. Each mount imports the launch file, so call this above
 * every error boundary, where it mounts once per launch.
 */
export function useOpenedFileImport(): void {
  const { files } = useServices();
  const { imports, library } = useStores();
  // The limits that apply to the launch file are known only once the tier and library have loaded.
  const isLibraryLoaded = useStore(library, (state) => state.status !== 'loading');

  useEffect(
    () =>
      isLibraryLoaded
        ? files.subscribeToOpenedFiles((file) => imports.getState().importFile(file))
        : undefined,
    [isLibraryLoaded, files, imports],
  );
}
