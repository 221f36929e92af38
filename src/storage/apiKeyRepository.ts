import { z } from 'zod';

import { logError } from '../logging/log';
import { isSameOrigin } from '../api/address';
import type { KeyValueStore } from '../services/keyValueStore';
import type { ProviderKind } from '../services/providerConfig';
import { parseStoredJson } from './storedJson';

/** The origin is stored with the key, so no state of the database can send it to another one. */
const ENTRY_SCHEMA = z.object({ origin: z.url(), apiKey: z.string() });

/** Fixed per kind, so a keychain entry that outlives an uninstall is overwritten, not orphaned. */
export function getKeyRef(kind: ProviderKind): string {
  return `lintel.apiKey.${kind}`;
}

/** Resolves with undefined unless the entry was written for the origin of `baseUrl`. */
export async function readApiKey(
  secureStore: KeyValueStore,
  keyRef: string,
  baseUrl: string,
): Promise<string | undefined> {
  // Android rejects an entry that it can no longer decrypt. The remedy is that of a missing one.
  const json = await secureStore.getItem(keyRef).catch((error: unknown) => {
    logError('Reading an API key failed', error);
    return null;
  });
  const entry = parseStoredJson(ENTRY_SCHEMA, json);
  return entry && isSameOrigin(entry.origin, baseUrl) ? entry.apiKey : undefined;
}

export function writeApiKey(
  secureStore: KeyValueStore,
  keyRef: string,
  baseUrl: string,
  apiKey: string,
): Promise<void> {
  return secureStore.setItem(keyRef, JSON.stringify({ origin: new URL(baseUrl).origin, apiKey }));
}
