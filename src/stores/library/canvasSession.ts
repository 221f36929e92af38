import { shallow } from 'zustand/vanilla/shallow';

import { logError } from '../../logging/log';
import type { Model } from '../../model/records';
import { saveCanvas, saveCanvasChanges, type CanvasHeader } from '../../storage/canvasRepository';
import { combineTransactions, type Database } from '../../storage/database';
import { saveRowOrder } from '../../storage/rowOrder';
import type { Damage } from '../../storage/validation/damage';
import type { NewVersion } from '../../storage/versions/version';
import { saveVersion } from '../../storage/versions/versionRepository';
import type { EditorState, EditorStore } from '../editor/editorStore';
import { getDiffSince } from '../editor/modelChange';

const VERSION_INTERVAL_MS = 10 * 60 * 1000;

/** Without `model`, the version holds the editor's current one. */
export type VersionRequest = Omit<NewVersion, 'createdAt' | 'model'> & { model?: Model };

export type SaveStatus = 'memoryOnly' | 'saving' | 'saved' | 'failed';

export interface CanvasSummary extends CanvasHeader {
  saveStatus: SaveStatus;
  /** Known once the canvas has been opened. Never empty. */
  damages?: readonly Damage[];
}

/** A canvas that is loaded into memory. */
export interface CanvasSession {
  editor: EditorStore;
  /** A retained session is in use by a screen or an agent run and is not unloaded. */
  retainCount: number;
  hasUnsavedChanges(): boolean;
  /** Waits for the pending saves, then resolves with whether the database has the canvas. */
  isStored(): Promise<boolean>;
  /** Resolves with false when edits could not be written. They then stay in memory for the next attempt. */
  saveChanges(): Promise<boolean>;
  /** Writes the version with the pending edits, in one transaction. A failed write is repeated by the next save. */
  queueVersion(request: VersionRequest): void;
  /** Like `queueVersion`, but a failed write resolves with false and is not repeated. */
  saveVersion(request: VersionRequest): Promise<boolean>;
  /** Stops tracking the editor. */
  close(): void;
}

interface SessionOptions {
  editor: EditorStore;
  database: Database;
  isStored: boolean;
  /** When the latest version was saved or, without one, when the canvas was created. */
  lastVersionTime: number;
  /** Undefined once the canvas is deleted. */
  getSummary(): CanvasSummary | undefined;
  updateSummary(changes: Partial<CanvasSummary>): void;
  onChange(): void;
}

/** The part of the editor's state that a save writes. */
type SavedState = Pick<
  EditorState,
  'lastChange' | 'activeViewId' | 'viewports' | 'isReading' | 'presentedViewIds'
>;

function selectSavedState({
  lastChange,
  activeViewId,
  viewports,
  isReading,
  presentedViewIds,
}: EditorState): SavedState {
  return { lastChange, activeViewId, viewports, isReading, presentedViewIds };
}

/** Reads the diff now: by the time that the transaction begins, the editor can have later changes. */
function prepareCanvasWrite(
  header: CanvasHeader,
  { model, viewports }: EditorState,
  saved?: SavedState,
): (database: Database) => Promise<void> {
  if (!saved) return (database) => saveCanvas(database, header, model, viewports);
  const diff = getDiffSince(saved.lastChange);
  const changedViewports = new Map(
    [...viewports].filter(([viewId, viewport]) => viewport !== saved.viewports.get(viewId)),
  );
  return async (database) => {
    await saveCanvasChanges(database, header, diff, changedViewports, model.images);
    await saveRowOrder(database, model, diff);
  };
}

export function createCanvasSession({
  editor,
  database,
  isStored,
  lastVersionTime,
  getSummary,
  updateSummary,
  onChange,
}: SessionOptions): CanvasSession {
  let savedState = isStored ? selectSavedState(editor.getState()) : undefined;
  let lastSave = Promise.resolve(true);
  const pendingVersions = new Set<NewVersion>();
  const isMemoryOnly = () => getSummary()?.saveStatus === 'memoryOnly';

  const unsubscribe = editor.subscribe((state, previous) => {
    if (shallow(selectSavedState(state), selectSavedState(previous))) return;
    const { model, activeViewId, isReading, presentedViewIds } = state;
    if (presentedViewIds !== previous.presentedViewIds) updateSummary({ presentedViewIds });
    if (isReading !== previous.isReading) updateSummary({ isReading });
    if (activeViewId !== previous.activeViewId) updateSummary({ activeViewId });
    if (model !== previous.model) {
      // The absolute value keeps versions coming after the clock is set back.
      if (Math.abs(Date.now() - lastVersionTime) >= VERSION_INTERVAL_MS)
        queueVersion({ kind: 'timed', model: previous.model });
      const saveStatus = getSummary()?.saveStatus;
      updateSummary({
        name: model.canvas.name,
        elementCount: model.elements.size,
        updatedAt: Date.now(),
        saveStatus: saveStatus === 'saved' ? 'saving' : saveStatus,
      });
    }
    onChange();
  });

  function hasUnsavedEdits(): boolean {
    return !shallow(selectSavedState(editor.getState()), savedState);
  }

  /** Resolves with whether the transaction was committed. */
  async function writeWithVersions(versions: readonly NewVersion[]): Promise<boolean> {
    const summary = getSummary();
    if (!summary) return true;
    const state = editor.getState();
    const writeCanvas = prepareCanvasWrite(summary, state, savedState);
    try {
      await combineTransactions(database, async (transaction) => {
        await writeCanvas(transaction);
        for (const version of versions) await saveVersion(transaction, summary.id, version);
      });
    } catch (error) {
      logError('Saving a canvas failed', error);
      return false;
    }
    for (const version of versions) pendingVersions.delete(version);
    savedState = selectSavedState(state);
    updateSummary({ saveStatus: hasUnsavedEdits() ? 'saving' : 'saved' });
    return true;
  }

  async function writeChanges(): Promise<boolean> {
    if (isMemoryOnly()) return true;
    if (pendingVersions.size > 0 && (await writeWithVersions([...pendingVersions]))) return true;
    // A version can need far more space than the edits, which its failure must not hold back.
    if (!hasUnsavedEdits() || (await writeWithVersions([]))) return true;
    // Opening a canvas sets its viewport, and the loss of that is not worth an alarm.
    if (editor.getState().lastChange === savedState?.lastChange) return true;
    updateSummary({ saveStatus: 'failed' });
    return false;
  }

  // Each write is a diff against the one before it, so writes must not overlap.
  const saveChanges = () => (lastSave = lastSave.then(writeChanges));

  function queueVersion(request: VersionRequest): NewVersion {
    lastVersionTime = Date.now();
    const version = { model: editor.getState().model, ...request, createdAt: lastVersionTime };
    // A free canvas keeps its import, which is the base of a merge once it is saved.
    if (!isMemoryOnly() || version.kind === 'import') pendingVersions.add(version);
    void saveChanges();
    return version;
  }

  return {
    editor,
    retainCount: 0,
    hasUnsavedChanges: () => hasUnsavedEdits() || pendingVersions.size > 0,
    isStored: () => lastSave.then(() => savedState !== undefined),
    saveChanges,
    queueVersion,
    async saveVersion(request) {
      const version = queueVersion(request);
      await lastSave;
      const hasFailed = pendingVersions.delete(version);
      return !hasFailed && !isMemoryOnly();
    },
    close: unsubscribe,
  };
}
