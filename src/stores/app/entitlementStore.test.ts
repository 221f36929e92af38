import { createMemoryStore } from '../../../dev/services/memoryStore';
import { createTestStores } from '../../../test/support/testServices';
import { createUnavailableEntitlementService } from '../../device/unavailableEntitlement';
import { writeCachedEntitlement } from '../../storage/entitlementCache';
import { createEntitlementStore } from './entitlementStore';
import { createFeedbackStore } from './feedbackStore';

const DAY_MS = 86_400_000;

async function createProductionStore(cachedEntitlement) {
  const keyValueStore = createMemoryStore();
  if (cachedEntitlement) await writeCachedEntitlement(keyValueStore, cachedEntitlement);
  return createEntitlementStore(
    { keyValueStore, entitlement: createUnavailableEntitlementService(keyValueStore) },
    createFeedbackStore(),
  );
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

describe('when Pro expires behind a text dialog', () => {
  async function expireDuringDialog() {
    const { stores, setDevSettings } = await createTestStores({ tier: 'pro' });
    const getTier = () => stores.entitlement.getState().tier;
    const tierAtAnswer = stores.feedback.getState().requestText({}).then(getTier);
    await setDevSettings({ tier: 'free' });
    async function submitDialog() {
      stores.feedback.getState().dialogs[0].resolve('Target');
      await new Promise((resolve) => setTimeout(resolve));
    }
    return { getTier, tierAtAnswer, setDevSettings, submitDialog };
  }

  it("is still Pro when the dialog's caller receives the text", async () => {
    const { submitDialog, tierAtAnswer } = await expireDuringDialog();
    await submitDialog();
    expect(await tierAtAnswer).toBe('pro');
  });

  it('is free after the dialog has closed', async () => {
    const { submitDialog, getTier } = await expireDuringDialog();
    await submitDialog();
    expect(getTier()).toBe('free');
  });

  it('stays Pro when it is renewed before the dialog closes', async () => {
    const { submitDialog, getTier, setDevSettings } = await expireDuringDialog();
    await setDevSettings({ tier: 'pro' });
    await submitDialog();
    expect(getTier()).toBe('pro');
  });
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
