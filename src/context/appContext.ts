import { createContext, use } from 'react';

import type { Services } from '../services/services';
import type { AppStores } from '../stores/appStores';

interface AppDependencies {
  services: Services;
  stores: AppStores;
}

export const AppContext = createContext<AppDependencies | undefined>(undefined);

function useAppDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (!dependencies) throw new Error('AppContext has no provider above this component');
  return dependencies;
}

export function useServices(): Services {
  return useAppDependencies().services;
}

export function useStores(): AppStores {
  return useAppDependencies().stores;
}
