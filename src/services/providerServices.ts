import type { KeyValueStore } from './keyValueStore';

export interface ProviderServices {
  /** Holds API keys, and nothing else does. */
  secureStore: KeyValueStore;
}
