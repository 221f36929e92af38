import type { EntitlementService } from '../services/entitlement';
import type { KeyValueStore } from '../services/keyValueStore';
import { readCachedEntitlement } from '../storage/entitlementCache';

/** Subscriptions cannot be bought. The stored entitlement keeps its check time, so it still lapses. */
export function createUnavailableEntitlementService(store: KeyValueStore): EntitlementService {
  return {
    isPurchaseAvailable: false,
    getEntitlement: () => readCachedEntitlement(store),
    purchase: async () => 'unavailable',
    restore: () => readCachedEntitlement(store),
  };
}
