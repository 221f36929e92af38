import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { ProviderServices } from '../services/providerServices';

export function createDeviceProviderServices(): ProviderServices {
  return {
    secureStore: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
  };
}
