import type { ProviderServices } from '../../src/services/providerServices';
import { createMemoryStore } from './memoryStore';

/** Stands in for the native modules, in the browser and in Jest. */
export function createProviderStandIns(): ProviderServices {
  return { secureStore: createMemoryStore() };
}
