import { VALID_API_KEY } from '../../dev/providerServer/dialect';
import { startProviderServer } from '../../dev/providerServer/providerServer';
import type { ProviderSettings } from '../../src/api/providerSettings';
import type { ServerKind } from '../../src/services/providerConfig';
import type { ProviderStores } from '../../src/stores/providers/providerStores';
import { createLoopbackNetwork } from './loopbackNetwork';

const openServers: { close(): Promise<void> }[] = [];

afterEach(() => Promise.all(openServers.splice(0).map((server) => server.close())));

/** Returns `server`, which is closed when the current test ends. */
export function closeAfterTest<Server extends { close(): Promise<void> }>(server: Server): Server {
  openServers.push(server);
  return server;
}

/** A loopback server that plays every provider, and the services that point the app at it. */
export async function startTestProvider({ isOnline = true } = {}) {
  const server = closeAfterTest(await startProviderServer());
  return {
    server,
    services: { network: createLoopbackNetwork({ isOnline }), cloudBaseUrls: server.cloudBaseUrls },

    /** Saves `kind` as the active provider, with working settings unless `overrides` differ. */
    setUp(stores: ProviderStores, kind: ServerKind, overrides: Partial<ProviderSettings> = {}) {
      const access = kind === 'ollama' ? { baseUrl: server.ollamaUrl } : { apiKey: VALID_API_KEY };
      return stores.providers
        .getState()
        .saveProvider({ kind, model: 'qwen3:8b', ...access, ...overrides });
    },
  };
}
