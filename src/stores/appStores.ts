import type { Services } from '../services/services';
import { createAgentStores, type AgentStores } from './agentStores';
import { createCoreStores, type CoreStores } from './coreStores';
import { createImportStore, type ImportStore } from './importStore';
import { createProviderStores, type ProviderStores } from './providerStores';

export type AppStores = CoreStores & ProviderStores & AgentStores & { imports: ImportStore };

export function createAppStores(services: Services): AppStores {
  const coreStores = createCoreStores(services);
  const stores = { ...coreStores, ...createProviderStores(services, coreStores) };
  return { ...stores, ...createAgentStores(stores), imports: createImportStore(services, stores) };
}
