import { z } from 'zod';

import { logError } from '../logging/log';
import type { Tier } from '../model/limits';
import type { Entitlement } from '../services/entitlement';
import type { KeyValueStore } from '../services/keyValueStore';
import { parseStoredJson } from './storedJson';

const CACHE_KEY = 'lintel.entitlement';
const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

const ENTITLEMENT_SCHEMA = z.object({
  tier: z.enum(['free', 'pro']),
  expiresAt: z.number().optional(),
  lastCheckedAt: z.number(),
});

/** An absent or unreadable entry reads as a free tier that was never checked. */
export async function readCachedEntitlement(store: KeyValueStore): Promise<Entitlement> {
  const json = await store.getItem(CACHE_KEY).catch((error: unknown) => {
    logError('Reading the cached entitlement failed', error);
    return null;
  });
  return parseStoredJson(ENTITLEMENT_SCHEMA, json) ?? { tier: 'free', lastCheckedAt: 0 };
}

export function writeCachedEntitlement(
  store: KeyValueStore,
  entitlement: Entitlement,
): Promise<void> {
  return store.setItem(CACHE_KEY, JSON.stringify(entitlement));
}

/** The distance to the last check counts in both directions, so a clock set back cannot prolong Pro. */
export function getEffectiveTier(
  { tier, expiresAt = Infinity, lastCheckedAt }: Entitlement,
  now: number,
): Tier {
  const isExpired = Math.max(now, lastCheckedAt) >= expiresAt;
  const isStale = Math.abs(now - lastCheckedAt) > CACHE_LIFETIME_MS;
  return isExpired || isStale ? 'free' : tier;
}
