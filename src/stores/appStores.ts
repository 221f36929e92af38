import type { Services } from '../services/services';
import { createAgentStores, type AgentStores } from './agentStores';
import { createCoreStores, type CoreStores } from './coreStores';
import { createProviderStores, type ProviderStores } from './providerStores';

export type AppStores = CoreStores & ProviderStores & AgentStores;

export function createAppStores(services: Services): AppStores {
  const coreStores = createCoreStores(services);
  const stores = { ...coreStores, ...createProviderStores(services, coreStores) };
  return { ...stores, ...createAgentStores(services, stores) };
}
