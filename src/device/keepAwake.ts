import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createId } from '../model/ids';
import type { KeepAwakeService } from '../services/keepAwake';

/** Android rejects both calls while it has no activity, and then there is no screen to keep on. */
const ignoreMissingActivity = () => undefined;

export const deviceKeepAwake: KeepAwakeService = {
  acquireLock() {
    const tag = createId();
    activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
    return () => void deactivateKeepAwake(tag).catch(ignoreMissingActivity);
  },
};
