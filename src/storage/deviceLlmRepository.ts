import { z } from 'zod';

import { DEVICE_LLM_SCHEMA, type DeviceLlm } from '../api/onDevice/deviceLlm';
import type { KeyValueStore } from '../services/keyValueStore';
import { parseStoredJson } from './storedJson';

const STORAGE_KEY = 'lintel.deviceModels';

/** An unreadable entry is left out. */
export async function readDeviceLlms(store: KeyValueStore): Promise<DeviceLlm[]> {
  const entries = parseStoredJson(z.array(z.unknown()), await store.getItem(STORAGE_KEY)) ?? [];
  return entries.flatMap((entry) => DEVICE_LLM_SCHEMA.safeParse(entry).data ?? []);
}

export function writeDeviceLlms(store: KeyValueStore, llms: readonly DeviceLlm[]): Promise<void> {
  return store.setItem(STORAGE_KEY, JSON.stringify(llms));
}
