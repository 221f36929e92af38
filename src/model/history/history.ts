import { countChanges, type RecordDiff } from './diff';

export interface HistoryStep {
  id: string;
  diff: RecordDiff;
}

interface MeasuredStep extends HistoryStep {
  changeCount: number;
}

export interface History {
  /** Oldest first. */
  undoSteps: readonly MeasuredStep[];
  /** The next step to redo is last. */
  redoSteps: readonly MeasuredStep[];
}

const MAX_UNDO_STEP_COUNT = 500;
/** Across all steps. A change retains about 200 bytes. */
const MAX_UNDO_CHANGE_COUNT = 100_000;

export const EMPTY_HISTORY: History = { undoSteps: [], redoSteps: [] };

/** Drops the oldest steps beyond either limit. `step` is kept whatever its size. */
export function pushStep({ undoSteps }: History, { id, diff }: HistoryStep): History {
  const step = { id, diff, changeCount: countChanges(diff) };
  const steps = [...undoSteps, step].slice(-MAX_UNDO_STEP_COUNT);
  let changeCount = steps.reduce((sum, other) => sum + other.changeCount, 0);
  while (changeCount > MAX_UNDO_CHANGE_COUNT && steps.length > 1)
    changeCount -= steps.shift()?.changeCount ?? 0;
  return { undoSteps: steps, redoSteps: [] };
}

/** Without `step`, the last step is dropped. */
export function replaceLastStep({ undoSteps }: History, step: HistoryStep | undefined): History {
  const history = { undoSteps: undoSteps.slice(0, -1), redoSteps: [] };
  return step ? pushStep(history, step) : history;
}

export function moveStepToRedo({ undoSteps, redoSteps }: History): History {
  return { undoSteps: undoSteps.slice(0, -1), redoSteps: [...redoSteps, ...undoSteps.slice(-1)] };
}

export function moveStepToUndo({ undoSteps, redoSteps }: History): History {
  return { undoSteps: [...undoSteps, ...redoSteps.slice(-1)], redoSteps: redoSteps.slice(0, -1) };
}
