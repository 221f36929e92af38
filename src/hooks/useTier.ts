import { useStore } from 'zustand';

import { useStores } from '../context/appContext';
import type { Tier } from '../model/limits';

export function useTier(): Tier {
  return useStore(useStores().entitlement, (state) => state.tier);
}
