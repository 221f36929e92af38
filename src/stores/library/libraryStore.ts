import { createStore, type StoreApi } from 'zustand/vanilla';

import { runTaskInSlices, throwIfAborted, type TaskControls } from '../../tasks/pausableTask';
import { logCounts, logError } from '../../logging/log';
import { FREE_MAX_CANVAS_COUNT, FREE_MAX_ELEMENT_COUNT } from '../../model/limits';
import { getFirstView } from '../../model/queries/queries';
import { indexViewItems } from '../../model/queries/references';
import type { Model, Viewports } from '../../model/records';
import { loadCanvas, loadViewExcerpt } from '../../storage/canvasLoading';
import { listCanvasHeaders, type CanvasHeader } from '../../storage/canvasRepository';
import { NewerDatabaseError, type Database } from '../../storage/database';
import { markCanvasDeleted } from '../../storage/deletionRepository';
import type { Damage } from '../../storage/validation/damage';
import type { MergeBase } from '../../storage/versions/version';
import { loadLatestVersionHeader, loadMergeBases } from '../../storage/versions/versionRepository';
import { loadViewports } from '../../storage/viewportRepository';
import {
  createCanvasSession,
  type CanvasSession,
  type CanvasSummary,
  type VersionRequest,
} from './canvasSession';
import { createEditorStore, type EditorAccess, type EditorStore } from '../editor/editorStore';
import type { EntitlementStore } from '../app/entitlementStore';

/** Saved canvases that stay loaded, with their undo history, after they are closed. */
const MAX_IDLE_SESSION_COUNT = 3;

export type AddCanvasResult =
  | { code: 'added'; canvasId: string }
  | { code: 'canvasLimitReached' }
  | { code: 'elementLimitExceeded'; excessElementCount: number };

export interface LibraryState {
  status: 'loading' | 'ready' | 'unreadable' | 'newerVersion';
  summaries: ReadonlyMap<string, CanvasSummary>;
  /** Increases with every change that a save would write. */
  changeCount: number;
  loadSummaries(): Promise<void>;
  canAddCanvas(): boolean;
  /** Adds a new, imported or copied model, within the tier's limits. */
  addCanvas(model: Model, options?: { isReading: boolean }): AddCanvasResult;
  /** Opens the valid records of a canvas. Rejects on a read failure, an abort or a deletion. */
  openCanvas(canvasId: string, controls?: TaskControls): Promise<EditorStore>;
  /** Calls `listener` with the editor of each canvas that is loaded from now on. */
  subscribeToEditors(listener: (editor: EditorStore) => void): void;
  /** Keeps an open canvas loaded until the returned function is called. */
  retainCanvas(canvasId: string): () => void;
  /** A model with at least the records of the canvas's active view. */
  loadPreview(header: Pick<CanvasHeader, 'id' | 'activeViewId'>): Promise<Model>;
  saveCanvas(canvasId: string): Promise<boolean>;
  saveAllCanvases(): Promise<boolean>;
  /** Captures the model of an open canvas now, and writes it in the background with the pending edits. */
  queueVersion(canvasId: string, request: VersionRequest): void;
  /** Resolves with whether the version was written. */
  saveVersion(canvasId: string, request: VersionRequest): Promise<boolean>;
  /** The versions that were saved at an import, an export or a merge, newest first. Rejects on an abort. */
  loadMergeBases(canvasId: string, signal?: AbortSignal): Promise<MergeBase[]>;
  /** Resolves with true when Recently deleted keeps the canvas, as it does every stored one. */
  deleteCanvas(canvasId: string): Promise<boolean>;
}

export type LibraryStore = StoreApi<LibraryState>;

export function createLibraryStore(
  database: Database,
  entitlement: EntitlementStore,
): LibraryStore {
  /** In order of use, the most recent last. */
  const sessions = new Map<string, CanvasSession>();
  const editorListeners: ((editor: EditorStore) => void)[] = [];
  const isFreeTier = () => entitlement.getState().tier === 'free';
  const getSummary = (canvasId: string) => store.getState().summaries.get(canvasId);

  function putSummary(summary: CanvasSummary): void {
    store.setState(({ summaries }) => ({ summaries: new Map(summaries).set(summary.id, summary) }));
  }

  function updateSummary(canvasId: string, changes: Partial<CanvasSummary>): void {
    const summary = getSummary(canvasId);
    if (summary) putSummary({ ...summary, ...changes });
  }

  function getAccess(canvasId: string): EditorAccess {
    return {
      tier: entitlement.getState().tier,
      isReadOnly: isFreeTier() && getSummary(canvasId)?.saveStatus !== 'memoryOnly',
    };
  }

  function getOpenSession(canvasId: string): CanvasSession {
    const session = sessions.get(canvasId);
    if (!session) throw new RangeError(`canvasId ${canvasId} is not open`);
    return session;
  }

  function createSession(
    model: Model,
    stored?: { viewports: Viewports; lastVersionTime?: number },
  ): CanvasSession {
    const canvasId = model.canvas.id;
    const {
      activeViewId,
      isReading,
      presentedViewIds,
      createdAt = Date.now(),
    } = getSummary(canvasId) ?? {};
    const editor = createEditorStore(model, getAccess(canvasId), {
      activeViewId,
      isReading,
      presentedViewIds,
      viewports: stored?.viewports,
    });
    for (const listener of editorListeners) listener(editor);
    return createCanvasSession({
      editor,
      database,
      isStored: stored !== undefined,
      lastVersionTime: stored?.lastVersionTime ?? createdAt,
      getSummary: () => getSummary(canvasId),
      updateSummary: (changes) => updateSummary(canvasId, changes),
      onChange: () => store.setState(({ changeCount }) => ({ changeCount: changeCount + 1 })),
    });
  }

  async function loadSession(canvasId: string, controls?: TaskControls): Promise<CanvasSession> {
    const hadSummary = getSummary(canvasId) !== undefined;
    const damages: Damage[] = [];
    const model = await loadCanvas(database, canvasId, (damage) => damages.push(damage), controls);
    if (damages.length > 0) {
      logCounts('A canvas has damaged records', { recordCount: damages.length });
      updateSummary(canvasId, { damages, elementCount: model.elements.size });
    }
    await runTaskInSlices(indexViewItems(model), { signal: controls?.signal });
    const viewports = await loadViewports(database, canvasId);
    const lastVersionTime = (await loadLatestVersionHeader(database, canvasId))?.createdAt;
    throwIfAborted(controls?.signal);
    // The edits of a session without a summary would never be saved.
    if (hadSummary && !getSummary(canvasId)) throw new Error(`canvasId ${canvasId} was deleted`);
    // A concurrent call may have created the session while this one was loading.
    const session = sessions.get(canvasId) ?? createSession(model, { viewports, lastVersionTime });
    sessions.set(canvasId, session);
    return session;
  }

  function markSessionUsed(canvasId: string, session: CanvasSession): void {
    sessions.delete(canvasId);
    const idleSessions = [...sessions].filter(
      ([, other]) => other.retainCount === 0 && !other.hasUnsavedChanges(),
    );
    for (const [idleId, idleSession] of idleSessions.slice(0, -MAX_IDLE_SESSION_COUNT)) {
      sessions.delete(idleId);
      idleSession.close();
    }
    sessions.set(canvasId, session);
  }

  const store: LibraryStore = createStore<LibraryState>((set, get) => ({
    status: 'loading',
    summaries: new Map(),
    changeCount: 0,

    async loadSummaries() {
      try {
        const headers = await listCanvasHeaders(database);
        const stored = headers.map((header): [string, CanvasSummary] => [
          header.id,
          { ...header, saveStatus: 'saved' },
        ]);
        set({ status: 'ready', summaries: new Map([...stored, ...get().summaries]) });
      } catch (error) {
        logError('Loading the canvas list failed', error);
        set({ status: error instanceof NewerDatabaseError ? 'newerVersion' : 'unreadable' });
      }
    },

    canAddCanvas() {
      const memoryOnlyCount = [...get().summaries.values()].filter(
        ({ saveStatus }) => saveStatus === 'memoryOnly',
      ).length;
      return !isFreeTier() || memoryOnlyCount < FREE_MAX_CANVAS_COUNT;
    },

    addCanvas(model, { isReading } = { isReading: false }) {
      if (!get().canAddCanvas()) return { code: 'canvasLimitReached' };
      const excessElementCount = model.elements.size - FREE_MAX_ELEMENT_COUNT;
      if (isFreeTier() && excessElementCount > 0)
        return { code: 'elementLimitExceeded', excessElementCount };

      const { id, name } = model.canvas;
      const now = Date.now();
      putSummary({
        id,
        name,
        elementCount: model.elements.size,
        activeViewId: getFirstView(model).id,
        isReading,
        createdAt: now,
        updatedAt: now,
        saveStatus: isFreeTier() ? 'memoryOnly' : 'saving',
      });
      markSessionUsed(id, createSession(model));
      void get().saveCanvas(id);
      return { code: 'added', canvasId: id };
    },

    async openCanvas(canvasId, controls) {
      const session = sessions.get(canvasId) ?? (await loadSession(canvasId, controls));
      markSessionUsed(canvasId, session);
      return session.editor;
    },

    subscribeToEditors: (listener) => void editorListeners.push(listener),

    retainCanvas(canvasId) {
      const session = getOpenSession(canvasId);
      session.retainCount += 1;
      return () => void (session.retainCount -= 1);
    },

    loadPreview: async ({ id, activeViewId }) =>
      sessions.get(id)?.editor.getState().model ?? loadViewExcerpt(database, id, activeViewId),

    saveCanvas: async (canvasId) => sessions.get(canvasId)?.saveChanges() ?? true,

    saveAllCanvases: async () =>
      (await Promise.all([...sessions.values()].map((session) => session.saveChanges()))).every(
        Boolean,
      ),

    queueVersion: (canvasId, request) => getOpenSession(canvasId).queueVersion(request),

    saveVersion: (canvasId, request) => getOpenSession(canvasId).saveVersion(request),

    async loadMergeBases(canvasId, signal) {
      await get().saveCanvas(canvasId);
      return loadMergeBases(database, canvasId, signal);
    },

    async deleteCanvas(canvasId) {
      await get().saveCanvas(canvasId);
      const summary = getSummary(canvasId);
      if (!summary) return false;
      // Without a summary no further save starts.
      set({ summaries: new Map([...get().summaries].filter(([id]) => id !== canvasId)) });
      const isStored = (await sessions.get(canvasId)?.isStored()) ?? true;
      try {
        if (isStored) await markCanvasDeleted(database, canvasId, Date.now());
      } catch (error) {
        putSummary(summary);
        void get().saveCanvas(canvasId);
        throw error;
      }
      const session = sessions.get(canvasId);
      session?.editor.setState({ isReadOnly: true });
      sessions.delete(canvasId);
      session?.close();
      return isStored;
    },
  }));

  entitlement.subscribe(({ tier }, previous) => {
    if (tier === previous.tier) return;
    for (const [canvasId, { editor }] of sessions) {
      if (tier === 'pro' && getSummary(canvasId)?.saveStatus === 'memoryOnly')
        updateSummary(canvasId, { saveStatus: 'saving' });
      editor.getState().setAccess(getAccess(canvasId));
    }
    void store.getState().saveAllCanvases();
  });

  return store;
}
