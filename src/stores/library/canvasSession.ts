import { shallow } from 'zustand/vanilla/shallow';

import { logError } from '../../logging/log';
import { saveCanvas, saveCanvasChanges, type CanvasHeader } from '../../storage/canvasRepository';
import type { Database } from '../../storage/database';
import type { Damage } from '../../storage/validation/damage';
import type { EditorState, EditorStore } from '../editor/editorStore';
import { getDiffSince } from '../editor/modelChange';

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
  save(): Promise<boolean>;
  /** Stops tracking the editor. */
  close(): void;
}

interface SessionOptions {
  editor: EditorStore;
  database: Database;
  isStored: boolean;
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

function writeCanvas(
  database: Database,
  header: CanvasHeader,
  state: EditorState,
  saved?: SavedState,
): Promise<void> {
  if (!saved) return saveCanvas(database, header, state.model, state.viewports);
  const changedViewports = [...state.viewports].filter(
    ([viewId, viewport]) => viewport !== saved.viewports.get(viewId),
  );
  return saveCanvasChanges(
    database,
    header,
    getDiffSince(saved.lastChange),
    new Map(changedViewports),
  );
}

export function createCanvasSession({
  editor,
  database,
  isStored,
  getSummary,
  updateSummary,
  onChange,
}: SessionOptions): CanvasSession {
  let savedState = isStored ? selectSavedState(editor.getState()) : undefined;
  let lastSave = Promise.resolve(true);

  const unsubscribe = editor.subscribe((state, previous) => {
    if (shallow(selectSavedState(state), selectSavedState(previous))) return;
    const { model, activeViewId, isReading, presentedViewIds } = state;
    if (presentedViewIds !== previous.presentedViewIds) updateSummary({ presentedViewIds });
    if (isReading !== previous.isReading) updateSummary({ isReading });
    if (activeViewId !== previous.activeViewId) updateSummary({ activeViewId });
    if (model !== previous.model) {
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

  function hasUnsavedChanges(): boolean {
    return !shallow(selectSavedState(editor.getState()), savedState);
  }

  async function writeChanges(): Promise<boolean> {
    const summary = getSummary();
    if (!summary || summary.saveStatus === 'memoryOnly') return true;
    if (!hasUnsavedChanges()) return true;
    const state = editor.getState();
    try {
      await writeCanvas(database, summary, state, savedState);
    } catch (error) {
      logError('Saving a canvas failed', error);
      // Opening a canvas sets its viewport, and the loss of that is not worth an alarm.
      if (state.lastChange === savedState?.lastChange) return true;
      updateSummary({ saveStatus: 'failed' });
      return false;
    }
    savedState = selectSavedState(state);
    updateSummary({ saveStatus: hasUnsavedChanges() ? 'saving' : 'saved' });
    return true;
  }

  return {
    editor,
    retainCount: 0,
    hasUnsavedChanges,
    isStored: () => lastSave.then(() => savedState !== undefined),
    // Each write is a diff against the one before it, so writes must not overlap.
    save: () => (lastSave = lastSave.then(writeChanges)),
    close: unsubscribe,
  };
}
