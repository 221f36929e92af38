import { createMemoryStore } from '../../../dev/services/memoryStore';
import { createTestStores } from '../../../test/support/testServices';
import { createUnavailableEntitlementService } from '../../device/unavailableEntitlement';
import { writeCachedEntitlement } from '../../storage/entitlementCache';
import { createEntitlementStore } from './entitlementStore';

const DAY_MS = 86_400_000;

async function createProductionStore(cachedEntitlement) {
  const keyValueStore = createMemoryStore();
  if (cachedEntitlement) await writeCachedEntitlement(keyValueStore, cachedEntitlement);
  return createEntitlementStore({
    keyValueStore,
    entitlement: createUnavailableEntitlementService(keyValueStore),
  });
}

it('keeps Pro after a restart while the service is unreachable', async () => {
  const { services } = await createTestStores({ tier: 'pro' });

  const { stores } = await createTestStores({
    isEntitlementFailing: true,
    services: { keyValueStore: services.keyValueStore },
  });

  expect(stores.entitlement.getState().tier).toBe('pro');
});

it('reports an unreachable service on restore', async () => {
  const { stores } = await createTestStores({ isEntitlementFailing: true });

  expect(await stores.entitlement.getState().restore()).toBe('unreachable');
});

describe('the production service', () => {
  it('refuses a purchase', async () => {
    expect(await (await createProductionStore()).getState().purchase()).toBe('unavailable');
  });

  it('restores the stored tier', async () => {
    const store = await createProductionStore({ tier: 'pro', lastCheckedAt: Date.now() - DAY_MS });

    expect(await store.getState().restore()).toBe('restored');
  });

  it('does not restore a stored tier older than 7 days', async () => {
    const store = await createProductionStore({
      tier: 'pro',
      lastCheckedAt: Date.now() - 8 * DAY_MS,
    });

    expect(await store.getState().restore()).toBe('nothingToRestore');
  });
});
