import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError, logRejection } from '../../logging/log';
import type { Tier } from '../../model/limits';
import type { Entitlement } from '../../services/entitlement';
import type { Services } from '../../services/services';
import {
  getEffectiveTier,
  readCachedEntitlement,
  writeCachedEntitlement,
} from '../../storage/entitlementCache';
import { hasInputDialog, type FeedbackStore } from './feedbackStore';

export interface EntitlementState {
  tier: Tier;
  expiresAt?: number;
  /** Applies the cached entitlement, so that start-up does not wait for the service. */
  loadCache(): Promise<void>;
  /** Asks the service, and falls back to the cache when it is unreachable. */
  refreshEntitlement(): Promise<void>;
  purchase(): Promise<'purchased' | 'unavailable' | 'unreachable'>;
  restore(): Promise<'restored' | 'nothingToRestore' | 'unreachable'>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

/** The end of Pro waits while `feedback` has an input dialog, whose text a read-only canvas would refuse. */
export function createEntitlementStore(
  { entitlement: service, keyValueStore }: Pick<Services, 'entitlement' | 'keyValueStore'>,
  feedback: FeedbackStore,
): EntitlementStore {
  return createStore<EntitlementState>((set, get) => {
    let deferredEntitlement: Entitlement | undefined;

    function applyEntitlement(entitlement: Entitlement): void {
      const tier = getEffectiveTier(entitlement, Date.now());
      const isDeferred = tier === 'free' && hasInputDialog(feedback.getState());
      deferredEntitlement = isDeferred ? entitlement : undefined;
      if (!isDeferred) set({ tier, expiresAt: entitlement.expiresAt });
    }

    feedback.subscribe(() => {
      // The timer lets the promise callbacks of a closed dialog apply its text first.
      if (deferredEntitlement)
        setTimeout(() => deferredEntitlement && applyEntitlement(deferredEntitlement));
    });

    async function acceptEntitlement(entitlement: Entitlement): Promise<void> {
      applyEntitlement(entitlement);
      // The service's answer holds for this run even when the cache cannot be written.
      await writeCachedEntitlement(keyValueStore, entitlement).catch(
        logRejection('Caching the entitlement failed'),
      );
    }

    return {
      tier: 'free',

      loadCache: async () => applyEntitlement(await readCachedEntitlement(keyValueStore)),

      refreshEntitlement: () =>
        service.getEntitlement().then(acceptEntitlement, (error: unknown) => {
          logError('Checking the entitlement failed', error);
          return get().loadCache();
        }),

      async purchase() {
        const result = await service.purchase().catch((error: unknown) => {
          logError('Purchasing Pro failed', error);
          return 'unreachable' as const;
        });
        if (typeof result === 'string') return result;
        await acceptEntitlement(result);
        return 'purchased';
      },

      async restore() {
        const entitlement = await service.restore().catch(logRejection('Restoring Pro failed'));
        if (!entitlement) return 'unreachable';
        await acceptEntitlement(entitlement);
        return get().tier === 'pro' ? 'restored' : 'nothingToRestore';
      },
    };
  });
}
