import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useStores } from '../../context/appContext';
import { logError } from '../../logging/log';
import type { VersionSummary } from '../../storage/versions/version';
import { listVersions } from '../../storage/versions/versionList';

type VersionListState =
  { status: 'loading' | 'unreadable' } | { status: 'ready'; versions: readonly VersionSummary[] };

/** Reads the list whenever its screen gains the focus, and when the returned function is called. */
export function useVersionList(canvasId: string): [VersionListState, () => Promise<void>] {
  const { database, library } = useStores();
  const [state, setState] = useState<VersionListState>({ status: 'loading' });

  const reloadVersions = useCallback(async () => {
    try {
      await library.getState().saveCanvas(canvasId);
      setState({ status: 'ready', versions: await listVersions(database, canvasId) });
    } catch (error) {
      logError('Listing the versions failed', error);
      setState({ status: 'unreadable' });
    }
  }, [database, library, canvasId]);

  useFocusEffect(useCallback(() => void reloadVersions(), [reloadVersions]));
  return [state, reloadVersions];
}
