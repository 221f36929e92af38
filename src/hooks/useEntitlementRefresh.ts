import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../context/appContext';
import { useAppStateChange } from './useAppStateChange';

/** setTimeout overflows above this delay. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Checks the entitlement when the app returns to the foreground and when Pro expires. */
export function useEntitlementRefresh(): void {
  const { entitlement } = useStores();
  const expiresAt = useStore(entitlement, (state) =>
    state.tier === 'pro' ? state.expiresAt : undefined,
  );

  useAppStateChange((status) => {
    if (status === 'active') void entitlement.getState().refreshEntitlement();
  });

  useEffect(() => {
    if (expiresAt === undefined) return;
    const delayMs = Math.min(expiresAt - Date.now() + 1, MAX_TIMER_DELAY_MS);
    const timer = setTimeout(entitlement.getState().refreshEntitlement, delayMs);
    return () => clearTimeout(timer);
  }, [entitlement, expiresAt]);
}
