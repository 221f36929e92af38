import type { ComponentType } from 'react';

import { App } from '../src/App';
import type { KeyValueStore } from '../src/services/keyValueStore';
import type { Services } from '../src/services/services';
import { startAppRuntime } from '../src/stores/appRuntime';
import { AutomationBridge } from './AutomationBridge';
import { createDevControls, type DevControls, type DevSettings } from './devControls';
import { DevMenu } from './menu/DevMenu';
import { addWriteFailures } from './services/failingConnection';
import { createFakeEntitlementService } from './services/fakeEntitlement';

const DEV_SETTINGS_KEY = 'lintel.dev';

async function loadDevControls(store: KeyValueStore): Promise<DevControls> {
  const controls = createDevControls(
    JSON.parse((await store.getItem(DEV_SETTINGS_KEY)) ?? '{}') as Partial<DevSettings>,
  );
  controls.subscribe((settings) => void store.setItem(DEV_SETTINGS_KEY, JSON.stringify(settings)));
  return controls;
}

/** The app with the fakes handed in and the dev menu above it. */
export async function createDevApp(platformServices: Services): Promise<ComponentType> {
  const controls = await loadDevControls(platformServices.keyValueStore);
  const runtime = startAppRuntime({
    ...platformServices,
    entitlement: createFakeEntitlementService(controls),
    openDatabase: async () => addWriteFailures(await platformServices.openDatabase(), controls),
  });

  return function DevApp() {
    return (
      <App runtime={runtime}>
        <DevMenu controls={controls} />
        <AutomationBridge controls={controls} />
      </App>
    );
  };
}
