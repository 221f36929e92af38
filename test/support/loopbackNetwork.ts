import { runInThisContext } from 'node:vm';

import type { NetworkService } from '../../src/services/providerServices';

/** Node's own fetch. Under the native presets, the global one is Expo's with a mocked transport. */
const nodeFetch = runInThisContext('fetch') as typeof fetch;

/** A real network that refuses every host but 127.0.0.1, so no test can contact a provider. */
export function createLoopbackNetwork({ isOnline = true } = {}): NetworkService {
  return {
    async fetch(input, init) {
      const url = typeof input === 'object' && 'url' in input ? input.url : String(input);
      if (!url.startsWith('http://127.0.0.1:'))
        throw new Error(`url must be a loopback address, got ${url}`);
      return nodeFetch(input, init);
    },
    isConnected: async () => isOnline,
  };
}
