import { z } from 'zod';

import { DEVICE_MODEL_SCHEMA, type DeviceModel } from '../api/onDevice/deviceModel';
import type { KeyValueStore } from '../services/keyValueStore';
import { parseStoredJson } from './storedJson';

const STORAGE_KEY = 'lintel.deviceModels';

/** An unreadable entry is left out. */
export async function readDeviceModels(store: KeyValueStore): Promise<DeviceModel[]> {
  const entries = parseStoredJson(z.array(z.unknown()), await store.getItem(STORAGE_KEY)) ?? [];
  return entries.flatMap((entry) => DEVICE_MODEL_SCHEMA.safeParse(entry).data ?? []);
}

export function writeDeviceModels(
  store: KeyValueStore,
  models: readonly DeviceModel[],
): Promise<void> {
  return store.setItem(STORAGE_KEY, JSON.stringify(models));
}
