import type { RecordDiff } from './diff';
import type { Model } from '../records';

export interface HistoryStep {
  id: string;
  diff: RecordDiff;
}

export interface History {
  /** Oldest first. */
  undoSteps: readonly HistoryStep[];
  /** The next step to redo is last. */
  redoSteps: readonly HistoryStep[];
}

const MAX_UNDO_STEP_COUNT = 500;

export const EMPTY_HISTORY: History = { undoSteps: [], redoSteps: [] };

export function pushStep(history: History, step: HistoryStep): History {
  return { undoSteps: [...history.undoSteps, step].slice(-MAX_UNDO_STEP_COUNT), redoSteps: [] };
}

export function moveStepToRedo({ undoSteps, redoSteps }: History): History {
  return { undoSteps: undoSteps.slice(0, -1), redoSteps: [...redoSteps, ...undoSteps.slice(-1)] };
}

export function moveStepToUndo({ undoSteps, redoSteps }: History): History {
  return { undoSteps: [...undoSteps, ...redoSteps.slice(-1)], redoSteps: redoSteps.slice(0, -1) };
}

/** A step holds whole view records, and panning is not a step, so `model` has the newer viewports. */
export function keepViewports(model: Model, diff: RecordDiff): RecordDiff {
  const views = diff.views.map((change) => {
    const current = model.views.get(change.id);
    if (!current || !change.after || current.viewport === change.after.viewport) return change;
    return { ...change, before: current, after: { ...change.after, viewport: current.viewport } };
  });
  return { ...diff, views };
}

/** A view in which `diff` changes something, preferably `preferredViewId`. */
export function findChangedViewId(diff: RecordDiff, preferredViewId: string): string {
  const viewIds = [...diff.nodes, ...diff.connections].map(
    ({ before, after }) => (after ?? before)?.viewId,
  );
  return viewIds.includes(preferredViewId) ? preferredViewId : (viewIds[0] ?? preferredViewId);
}
