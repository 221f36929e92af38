import { getNetworkStateAsync } from 'expo-network';
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import { getBackendDevicesInfo, initLlama } from 'llama.rn';

import { CLOUD_BASE_URLS } from '../api/providerCatalog';
import type { ProviderServices } from '../services/providerServices';
import { deviceLlmFiles } from './llmFiles';

/** With the default keychain accessibility, a backup could restore a key to another device. */
const KEYCHAIN_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createDeviceProviderServices(): ProviderServices {
  return {
    secureStore: {
      getItem: (key) => getItemAsync(key, KEYCHAIN_OPTIONS),
      setItem: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
      removeItem: (key) => deleteItemAsync(key, KEYCHAIN_OPTIONS),
    },
    network: {
      // Expo installs expo/fetch as the global, which can refuse redirects.
      fetch,
      isConnected: async () => (await getNetworkStateAsync()).isConnected !== false,
    },
    cloudBaseUrls: CLOUD_BASE_URLS,
    llmFiles: deviceLlmFiles,
    llmRuntime: { getBackendDevicesInfo, initLlama },
  };
}
