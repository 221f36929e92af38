import type { Model } from '../../model/records';
import { saveCanvas, type CanvasHeader } from '../../storage/canvasRepository';
import type { Database } from '../../storage/database';
import type { EditorStore } from '../editor/editorStore';

export type SaveStatus = 'memoryOnly' | 'saving' | 'saved' | 'failed';

export interface CanvasSummary extends CanvasHeader {
  saveStatus: SaveStatus;
}

/** A canvas that is loaded into memory. */
export interface CanvasSession {
  editor: EditorStore;
  /** A retained session is in use by a screen or an agent run and is not unloaded. */
  retainCount: number;
  hasUnsavedChanges(): boolean;
  /** Waits for the pending saves, then resolves with whether the database has the canvas. */
  isStored(): Promise<boolean>;
  /** Resolves with false when the write failed. The edits then stay in memory for the next attempt. */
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

export function createCanvasSession({
  editor,
  database,
  isStored,
  getSummary,
  updateSummary,
  onChange,
}: SessionOptions): CanvasSession {
  let savedModel: Model | undefined = isStored ? editor.getState().model : undefined;
  let savedViewId = editor.getState().activeViewId;
  let lastSave = Promise.resolve(true);

  const unsubscribe = editor.subscribe(({ model, activeViewId, lastChange }, previous) => {
    if (model === previous.model && activeViewId === previous.activeViewId) return;
    if (activeViewId !== previous.activeViewId) updateSummary({ activeViewId });
    if (model !== previous.model && lastChange.source !== 'viewport') {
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
    const { model, activeViewId } = editor.getState();
    return model !== savedModel || activeViewId !== savedViewId;
  }

  async function writeChanges(): Promise<boolean> {
    const summary = getSummary();
    if (!summary || summary.saveStatus === 'memoryOnly') return true;
    if (!hasUnsavedChanges()) {
      // A return to the stored view leaves nothing to write, also after a failed save.
      if (summary.saveStatus !== 'saved') updateSummary({ saveStatus: 'saved' });
      return true;
    }
    const { model, activeViewId } = editor.getState();
    try {
      await saveCanvas(database, summary, model, savedModel);
    } catch {
      updateSummary({ saveStatus: 'failed' });
      return false;
    }
    savedModel = model;
    savedViewId = activeViewId;
    updateSummary({ saveStatus: hasUnsavedChanges() ? 'saving' : 'saved' });
    return true;
  }

  return {
    editor,
    retainCount: 0,
    hasUnsavedChanges,
    isStored: () => lastSave.then(() => savedModel !== undefined),
    // Each write is a diff against the one before it, so writes must not overlap.
    save: () => (lastSave = lastSave.then(writeChanges)),
    close: unsubscribe,
  };
}
