import { useEffect } from 'react';

import { useStores } from '../context/appContext';
import { useAppStateChange } from './useAppStateChange';

/** Loads the providers, and frees a model's memory so that the system does not end the app. */
export function useProviderLifecycle(): void {
  const { providers, deviceModels } = useStores();
  useEffect(() => void providers.getState().loadProviders(), [providers]);
  useAppStateChange((status) => {
    if (status === 'background') void deviceModels.getState().releaseModel();
  });
}
