import type { Services } from '../services/services';
import { createAgentStores, type AgentStores } from './agents/agentStores';
import { createCoreStores, type CoreStores } from './coreStores';
import { createKeyboardStore, type KeyboardStore } from './keyboard/keyboardStore';
import { createImportStore, type ImportStore } from './library/importStore';
import {
  createRecentlyDeletedStore,
  type RecentlyDeletedStore,
} from './library/recentlyDeletedStore';
import { createProviderStores, type ProviderStores } from './providers/providerStores';
import { createRowImportStore, type RowImportStore } from './rows/rowImportStore';

export type AppStores = CoreStores &
  ProviderStores &
  AgentStores & {
    imports: ImportStore;
    rowImports: RowImportStore;
    keyboard: KeyboardStore;
    recentlyDeleted: RecentlyDeletedStore;
  };

export function createAppStores(services: Services): AppStores {
  const coreStores = createCoreStores(services);
  const stores = { ...coreStores, ...createProviderStores(services, coreStores) };
  const rowImports = createRowImportStore(services, stores);
  return {
    ...stores,
    ...createAgentStores(stores),
    recentlyDeleted: createRecentlyDeletedStore(stores),
    keyboard: createKeyboardStore(),
    rowImports,
    imports: createImportStore(services, stores, rowImports),
  };
}
