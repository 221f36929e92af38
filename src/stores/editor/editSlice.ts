import type { StoreApi } from 'zustand/vanilla';

import { keepCategoryColors } from '../../analysis/heatMaps/keepCategoryColors';
import {
  applyCommands,
  type BatchOptions,
  type BatchResult,
} from '../../model/commands/applyCommands';
import type { Command } from '../../model/commands/command';
import {
  applyDiff,
  composeDiffs,
  EMPTY_DIFF,
  invertDiff,
  isDiffEmpty,
  type RecordDiff,
} from '../../model/history/diff';
import {
  EMPTY_HISTORY,
  moveStepToRedo,
  moveStepToUndo,
  pushStep,
  replaceLastStep,
  type History,
  type HistoryStep,
} from '../../model/history/history';
import { locateChange } from '../../model/history/locateChange';
import { revertDiff, type RevertibleChange } from '../../model/history/revertDiff';
import { createId } from '../../model/ids';
import { findTableName, getFirstView } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import type { EditorState } from './editorStore';
import type { ChangeSource, ModelChange } from './modelChange';

export interface ExecutionResult extends BatchResult {
  /** The undo step, or undefined when nothing changed. */
  stepId?: string;
}

/** The model, and the actions that change it. */
export interface EditSlice {
  model: Model;
  /** The change that produced `model`. */
  lastChange: ModelChange;
  history: History;

  /** Applies the commands as one undo step. */
  execute(
    commands: readonly Command[],
    source?: ChangeSource,
    options?: BatchOptions,
  ): ExecutionResult;
  /** Like `execute`, for commands that have already been applied to the current `model`. */
  commitBatch(batch: BatchResult, source?: ChangeSource): ExecutionResult;
  /**
   * Replaces the undo step `stepId` with the effect of `commands`, so that a run of keystrokes stays
   * one step. The commands apply atomically to the model as it was before that step. When `stepId`
   * is not the latest step, they are executed as a new one.
   */
  amendStep(stepId: string | undefined, commands: readonly Command[]): ExecutionResult;
  /** Applies `commands` atomically, within the undo step `stepId` while that is the latest, and else as a new one. */
  extendStep(stepId: string | undefined, commands: readonly Command[]): ExecutionResult;
  /** Reverts an earlier change as a new undo step, and returns the step's id. */
  revertChange(change: RevertibleChange): string | undefined;
  /** Brings the change on screen where a view shows it, and returns the step. */
  undo(): HistoryStep | undefined;
  redo(): HistoryStep | undefined;
}

function getChangedState(
  state: EditorState,
  model: Model,
  lastChange: ModelChange,
): Partial<EditorState> {
  state.lastChange.next = lastChange;
  const activeViewId = model.views.has(state.activeViewId)
    ? state.activeViewId
    : getFirstView(model).id;
  const selectedIds = state.selectedIds.filter((id) => findTableName(model, id));
  return {
    model,
    lastChange,
    activeViewId,
    selectedIds: selectedIds.length === state.selectedIds.length ? state.selectedIds : selectedIds,
  };
}

export function createEditSlice(
  { setState: set, getState: get }: StoreApi<EditorState>,
  initialModel: Model,
): EditSlice {
  function commitStep(model: Model, diff: RecordDiff, source: ChangeSource): string | undefined {
    if (isDiffEmpty(diff)) return undefined;
    const step = { id: createId(), diff };
    set({
      ...getChangedState(get(), model, { diff, source }),
      history: pushStep(get().history, step),
    });
    return step.id;
  }

  function replayStep(diff: RecordDiff, history: History): void {
    const model = applyDiff(get().model, diff);
    set({ ...getChangedState(get(), model, { diff, source: 'history' }), history });
    const { viewId, itemIds } = locateChange(model, diff, get().activeViewId);
    get().setActiveView(viewId);
    if (itemIds.length > 0) get().requestReveal(itemIds);
  }

  return {
    model: initialModel,
    lastChange: { diff: EMPTY_DIFF, source: 'user' },
    history: EMPTY_HISTORY,

    execute(commands, source, options) {
      const { model, tier, commitBatch } = get();
      return commitBatch(applyCommands(model, commands, tier, options), source);
    },

    commitBatch(batch, source = 'user') {
      const { model, isReadOnly } = get();
      if (isReadOnly)
        return {
          model,
          diff: EMPTY_DIFF,
          rejections: batch.rejections.map(() => ({ code: 'readOnly' })),
        };
      const result = keepCategoryColors(model, batch);
      return { ...result, stepId: commitStep(result.model, result.diff, source) };
    },

    amendStep(stepId, commands) {
      const { model, history, tier, isReadOnly, execute } = get();
      const step = history.undoSteps.at(-1);
      if (!step || step.id !== stepId || isReadOnly)
        return execute(commands, 'user', { isAtomic: true });

      const inverse = invertDiff(step.diff);
      const base = applyDiff(model, inverse);
      const result = keepCategoryColors(
        base,
        applyCommands(base, commands, tier, { isAtomic: true }),
      );
      if (result.rejections.some(Boolean)) return { ...result, model, stepId };
      const diff = composeDiffs([inverse, result.diff]);
      const amendedStep = isDiffEmpty(result.diff) ? undefined : { ...step, diff: result.diff };
      set({
        ...getChangedState(get(), result.model, { diff, source: 'user' }),
        history: replaceLastStep(history, amendedStep),
      });
      return { ...result, stepId: amendedStep?.id };
    },

    extendStep(stepId, commands) {
      const { model, history, tier, isReadOnly, execute } = get();
      const step = history.undoSteps.at(-1);
      if (!step || step.id !== stepId || isReadOnly)
        return execute(commands, 'user', { isAtomic: true });

      const result = applyCommands(model, commands, tier, { isAtomic: true });
      if (isDiffEmpty(result.diff)) return { ...result, stepId };
      const diff = composeDiffs([step.diff, result.diff]);
      const extendedStep = isDiffEmpty(diff) ? undefined : { ...step, diff };
      set({
        ...getChangedState(get(), result.model, { diff: result.diff, source: 'user' }),
        history: replaceLastStep(history, extendedStep),
      });
      return { ...result, stepId: extendedStep?.id };
    },

    revertChange(change) {
      const { model, isReadOnly } = get();
      if (isReadOnly) return undefined;
      const { diff } = revertDiff(model, change);
      return commitStep(applyDiff(model, diff), diff, 'history');
    },

    undo() {
      const { history, isReadOnly } = get();
      const step = isReadOnly ? undefined : history.undoSteps.at(-1);
      if (step) replayStep(invertDiff(step.diff), moveStepToRedo(history));
      return step;
    },

    redo() {
      const { history, isReadOnly } = get();
      const step = isReadOnly ? undefined : history.redoSteps.at(-1);
      if (step) replayStep(step.diff, moveStepToUndo(history));
      return step;
    },
  };
}
