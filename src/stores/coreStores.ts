import type { Services } from '../services/services';
import { createDatabase, type Database } from '../storage/database';
import { createClipboardStore, type ClipboardStore } from './clipboardStore';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createFeedbackStore, type FeedbackStore } from './feedbackStore';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';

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
