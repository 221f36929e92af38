import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError, logRejection } from '../../logging/log';
import type { Database } from '../../storage/database';
import * as repository from '../../storage/deletionRepository';
import type { LibraryStore } from './libraryStore';

export interface RecentlyDeletedState {
  status: 'loading' | 'ready' | 'unreadable';
  /** The most recently deleted first. */
  canvases: readonly repository.DeletedCanvas[];
  /** Removes the expired canvases, then reads the others. */
  loadDeletedCanvases(): Promise<void>;
  /** Returns the canvas to the library. Rejects when the database cannot be written. */
  recoverCanvas(canvasId: string): Promise<void>;
  /** Removes the canvases with their chats, versions and images. Rejects like `recoverCanvas`. */
  purgeCanvases(canvasIds: readonly string[]): Promise<void>;
}

export type RecentlyDeletedStore = StoreApi<RecentlyDeletedState>;

export function createRecentlyDeletedStore({
  database,
  library,
}: {
  database: Database;
  library: LibraryStore;
}): RecentlyDeletedStore {
  return createStore<RecentlyDeletedState>((set, get) => ({
    status: 'loading',
    canvases: [],

    async loadDeletedCanvases() {
      await repository
        .purgeExpiredCanvases(database, Date.now())
        .catch(logRejection('Purging expired canvases failed'));
      try {
        set({ status: 'ready', canvases: await repository.listDeletedCanvases(database) });
      } catch (error) {
        logError('Loading the deleted canvases failed', error);
        set({ status: 'unreadable', canvases: [] });
      }
    },

    async recoverCanvas(canvasId) {
      await repository.unmarkCanvasDeleted(database, canvasId);
      await Promise.all([library.getState().loadSummaries(), get().loadDeletedCanvases()]);
    },

    async purgeCanvases(canvasIds) {
      await repository.purgeCanvases(database, canvasIds);
      await get().loadDeletedCanvases();
    },
  }));
}
