import type { Services } from '../services/services';
import { createDatabase, type Database } from '../storage/database';
import { createClipboardStore, type ClipboardStore } from './editor/clipboardStore';
import { createEntitlementStore, type EntitlementStore } from './app/entitlementStore';
import { createFeedbackStore, type FeedbackStore } from './app/feedbackStore';
import { createLogStore, type LogStore } from './app/logStore';
import { createLibraryStore, type LibraryStore } from './library/libraryStore';
import { createSettingsStore, type SettingsStore } from './app/settingsStore';
import { createReviewRequestStore, type ReviewRequestStore } from './review/reviewRequest';

export interface CoreStores {
  log: LogStore;
  database: Database;
  settings: SettingsStore;
  entitlement: EntitlementStore;
  feedback: FeedbackStore;
  library: LibraryStore;
  clipboard: ClipboardStore;
  reviewRequests: ReviewRequestStore;
}

export function createCoreStores(services: Services): CoreStores {
  const log = createLogStore(services.keyValueStore);
  const database = createDatabase(services.openDatabase);
  const feedback = createFeedbackStore();
  const entitlement = createEntitlementStore(services, feedback);
  return {
    log,
    database,
    entitlement,
    settings: createSettingsStore(services.keyValueStore),
    feedback,
    library: createLibraryStore(database, entitlement),
    clipboard: createClipboardStore(),
    reviewRequests: createReviewRequestStore(),
  };
}
