import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Tier } from '../src/model/limits';

/** What the dev menu and the tests set, and the fake services read. */
export interface DevSettings {
  tier: Tier;
  expiresAt?: number;
  isEntitlementFailing: boolean;
  isSaveFailing: boolean;
  isMenuHidden: boolean;
}

export type DevControls = StoreApi<DevSettings>;

export function createDevControls(overrides: Partial<DevSettings> = {}): DevControls {
  return createStore<DevSettings>(() => ({
    tier: 'free',
    isEntitlementFailing: false,
    isSaveFailing: false,
    isMenuHidden: false,
    ...overrides,
  }));
}
