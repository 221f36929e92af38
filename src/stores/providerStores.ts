import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ModelClient } from '../services/modelClient';
import type { Services } from '../services/services';
import type { CoreStores } from './coreStores';

export interface ActiveProvider {
  /** For example "Local server". */
  label: string;
  /** Where prompts go, for example "prompts stay on your network". */
  privacyNote: string;
  isPrivate: boolean;
  client: ModelClient;
}

export interface ProviderState {
  /** Undefined while no provider is set up. */
  activeProvider?: ActiveProvider;
  /** A provider that takes precedence over the saved one, until undefined clears it. */
  setOverride(provider: ActiveProvider | undefined): void;
}

export interface ProviderStores {
  providers: StoreApi<ProviderState>;
}

export function createProviderStores(_services: Services, _stores: CoreStores): ProviderStores {
  return {
    providers: createStore<ProviderState>((set) => ({
      setOverride: (activeProvider) => set({ activeProvider }),
    })),
  };
}
