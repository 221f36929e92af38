import { useEffect } from 'react';

import { useServices, useStores } from '../src/context/appContext';
import type { Services } from '../src/services/services';
import type { AppStores } from '../src/stores/appStores';
import type { DevControls } from './devControls';

export interface Automation {
  stores: AppStores;
  services: Services;
  controls: DevControls;
}

/** Publishes the running app as `globalThis.lintel`, for browser tests and the debugger. */
export function AutomationBridge({ controls }: { controls: DevControls }) {
  const stores = useStores();
  const services = useServices();
  useEffect(() => {
    Object.assign(globalThis, { lintel: { stores, services, controls } satisfies Automation });
  }, [stores, services, controls]);
  return null;
}
