import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { logRejection } from '../logging/log';
import type { KeepAwakeService } from '../services/keepAwake';

const TAG = 'lintel';

// Android rejects both calls while it has no activity. The next activity applies the locks again.
const acquireNativeLock = () =>
  void activateKeepAwakeAsync(TAG).catch(logRejection('Suspending auto-lock failed'));
const releaseNativeLock = () =>
  void deactivateKeepAwake(TAG).catch(logRejection('Restoring auto-lock failed'));

export function createDeviceKeepAwake(): KeepAwakeService {
  const locks = new Set<symbol>();

  // A recreated activity lacks the window flag, which Android sets only for the first active tag.
  AppState.addEventListener('change', (status) => {
    if (status !== 'active') return;
    releaseNativeLock();
    if (locks.size > 0) acquireNativeLock();
  });

  return {
    acquireLock() {
      const lock = Symbol();
      if (locks.size === 0) acquireNativeLock();
      locks.add(lock);
      return () => {
        if (locks.delete(lock) && locks.size === 0) releaseNativeLock();
      };
    },
  };
}
