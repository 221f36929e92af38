import type { RecordDiff } from './diff';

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

/** Without `step`, the last step is dropped. */
export function replaceLastStep({ undoSteps }: History, step: HistoryStep | undefined): History {
  return { undoSteps: [...undoSteps.slice(0, -1), ...(step ? [step] : [])], redoSteps: [] };
}

export function moveStepToRedo({ undoSteps, redoSteps }: History): History {
  return { undoSteps: undoSteps.slice(0, -1), redoSteps: [...redoSteps, ...undoSteps.slice(-1)] };
}

export function moveStepToUndo({ undoSteps, redoSteps }: History): History {
  return { undoSteps: [...undoSteps, ...redoSteps.slice(-1)], redoSteps: redoSteps.slice(0, -1) };
}
