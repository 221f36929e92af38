import { z } from 'zod';

import { PROVIDER_KINDS, type ProviderConfig } from '../services/providerConfig';
import type { Database } from './database';
import { parseStoredJson } from './storedJson';

const CONFIG_SCHEMA = z.object({
  id: z.string(),
  kind: z.enum(PROVIDER_KINDS),
  model: z.string(),
  baseUrl: z.url().optional(),
  keyRef: z.string(),
  active: z.boolean(),
});

/** An unreadable row is left out, so its provider shows as not set up. */
export async function readProviderConfigs(database: Database): Promise<ProviderConfig[]> {
  const rows = await database.runTransaction((connection) =>
    connection.getRows<{ data: string }>('SELECT data FROM provider_configs', []),
  );
  return rows.flatMap(({ data }) => parseStoredJson(CONFIG_SCHEMA, data) ?? []);
}

/** Replaces all configs in one transaction, so that two are never active. */
export function writeProviderConfigs(
  database: Database,
  configs: readonly ProviderConfig[],
): Promise<void> {
  return database.runTransaction(async (connection) => {
    await connection.run('DELETE FROM provider_configs', []);
    for (const config of configs) {
      await connection.run('INSERT INTO provider_configs (id, data) VALUES (?, ?)', [
        config.id,
        JSON.stringify(config),
      ]);
    }
  });
}
