import type { Services } from '../services/services';
import { createDatabase, type Database } from '../storage/database';
import { createClipboardStore, type ClipboardStore } from './editor/clipboardStore';
import { createEntitlementStore, type EntitlementStore } from './app/entitlementStore';
import { createFeedbackStore, type FeedbackStore } from './app/feedbackStore';
import { createLibraryStore, type LibraryStore } from './library/libraryStore';
import { createSettingsStore, type SettingsStore } from './app/settingsStore';

export interface CoreStores {
  database: Database;
  settings: SettingsStore;
  entitlement: EntitlementStore;
  feedback: FeedbackStore;
  library: LibraryStore;
  clipboard: ClipboardStore;
}

export function createCoreStores(services: Services): CoreStores {
  const database = createDatabase(services.openDatabase);
  const entitlement = createEntitlementStore(services);
  return {
    database,
    entitlement,
    settings: createSettingsStore(services.keyValueStore),
    feedback: createFeedbackStore(),
    library: createLibraryStore(database, entitlement),
    clipboard: createClipboardStore(),
  };
}
