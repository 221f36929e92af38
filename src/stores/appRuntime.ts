import { isRunning } from '../agents/chat';
import { logRejection } from '../logging/log';
import type { Services } from '../services/services';
import { createAppStores, type AppStores } from './appStores';

export interface AppRuntime {
  services: Services;
  stores: AppStores;
  /** Resolves when everything that the first frame depends on is loaded. */
  readiness: Promise<void>;
}

async function startStores({
  settings,
  entitlement,
  library,
  providers,
  recentlyDeleted,
}: AppStores) {
  void library.getState().loadSummaries();
  void providers.getState().loadProviders();
  void recentlyDeleted.getState().loadDeletedCanvases();
  await Promise.all([settings.persist.rehydrate(), entitlement.getState().loadCache()]);
  void entitlement.getState().refreshEntitlement();
}

/** Auto-lock sends the app to the background, which ends a request and unloads an on-device model. */
function keepAwakeDuringRuns({ keepAwake }: Services, { chatData }: AppStores): void {
  let releaseLock: (() => void) | undefined;
  chatData.subscribe(({ entries }) => {
    if ([...entries.values()].some(({ chat }) => chat && isRunning(chat))) {
      releaseLock ??= keepAwake.acquireLock();
    } else {
      releaseLock?.();
      releaseLock = undefined;
    }
  });
}

/** An export outlives neither its canvas nor, since free canvases end with it, the process. */
function scheduleSharedFileCleanup({ sharing }: Services, { library }: AppStores): void {
  const deleteSharedFiles = () =>
    void sharing.deleteSharedFiles().catch(logRejection('Deleting shared files failed'));
  deleteSharedFiles();
  library.subscribe(({ summaries }, previous) => {
    if (summaries.size < previous.summaries.size) deleteSharedFiles();
  });
}

/**
 * Called once, by the entry point. Android remounts every component when it recreates the activity,
 * so what must last as long as the process starts here and not in an effect.
 */
export function startAppRuntime(services: Services): AppRuntime {
  const stores = createAppStores(services);
  keepAwakeDuringRuns(services, stores);
  scheduleSharedFileCleanup(services, stores);
  return { services, stores, readiness: startStores(stores) };
}

/** Writes the log and the unsaved canvases, for a process that is about to end. Never rejects. */
export async function savePendingState({ log, library }: AppStores): Promise<void> {
  await Promise.allSettled([log.getState().flushEntries(), library.getState().saveAllCanvases()]);
}
