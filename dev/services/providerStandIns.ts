import { CLOUD_BASE_URLS } from '../../src/api/providerCatalog';
import type { NetworkService, ProviderServices } from '../../src/services/providerServices';
import { createMemoryLlmFiles } from './memoryLlmFiles';
import { createMemoryStore } from './memoryStore';

const BROWSER_NETWORK: NetworkService = {
  fetch: (input, init) => fetch(input, init),
  isConnected: async () => navigator.onLine,
};

function selectBrowserFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Stands in for the native modules, in the browser and in Jest. Keys and files last until a reload. */
export function createProviderStandIns(network = BROWSER_NETWORK): ProviderServices {
  return {
    network,
    secureStore: createMemoryStore(),
    // A copy, which browser tests point at a loopback server.
    cloudBaseUrls: { ...CLOUD_BASE_URLS },
    llmFiles: createMemoryLlmFiles({ fetch: network.fetch, selectFile: selectBrowserFile }),
    llmRuntime: {
      getBackendDevicesInfo: async () => [],
      async initLlama() {
        throw new Error('On-device models run only in a device build.');
      },
    },
  };
}
