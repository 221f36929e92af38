import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyCommands, type BatchResult } from '../../model/commands/applyCommands';
import type { Command } from '../../model/commands/command';
import {
  applyDiff,
  EMPTY_DIFF,
  invertDiff,
  isDiffEmpty,
  type RecordDiff,
} from '../../model/history/diff';
import {
  EMPTY_HISTORY,
  findChangedViewId,
  moveStepToRedo,
  moveStepToUndo,
  pushStep,
  type History,
} from '../../model/history/history';
import { createId } from '../../model/ids';
import type { Tier } from '../../model/limits';
import {
  findTableName,
  getElementNodes,
  getFirstView,
  getRelationshipConnections,
} from '../../model/queries/queries';
import type { Model, Viewport, Viewports } from '../../model/records';
import type { ChangeSource, ModelChange } from './modelChange';

export interface EditorAccess {
  tier: Tier;
  isReadOnly: boolean;
}

export interface ExecutionResult extends BatchResult {
  /** The undo step, or undefined when nothing changed. */
  stepId?: string;
}

export interface EditorState extends EditorAccess {
  model: Model;
  /** The change that produced `model`. */
  lastChange: ModelChange;
  history: History;
  activeViewId: string;
  viewports: Viewports;
  /** Nodes and connections of the active view, or one element or relationship that it does not show. */
  selectedIds: readonly string[];
  /** Each new object asks the canvas to bring these items of the active view on screen. */
  revealRequest?: { ids: readonly string[] };

  /** Applies the commands as one undo step. */
  execute(commands: readonly Command[], source?: ChangeSource): ExecutionResult;
  /** Commits a diff derived from the history as a new undo step, and returns the step's id. */
  commitDiff(diff: RecordDiff, source: ChangeSource): string | undefined;
  undo(): void;
  redo(): void;
  setActiveView(viewId: string): void;
  setSelection(ids: readonly string[]): void;
  /** Opens a view that shows the record, preferably the active one, and selects it there. */
  revealRecord(recordId: string): void;
  requestReveal(ids: readonly string[]): void;
  /** Saved, but not an edit: no undo step, and allowed when read-only. */
  setViewport(viewId: string, viewport: Viewport): void;
}

export type EditorStore = StoreApi<EditorState>;

export function getChangedState(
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

function findViewItem(model: Model, recordId: string, preferredViewId: string) {
  const item = model.nodes.get(recordId) ?? model.connections.get(recordId);
  const items = item
    ? [item]
    : [...getElementNodes(model, recordId), ...getRelationshipConnections(model, recordId)];
  return items.find(({ viewId }) => viewId === preferredViewId) ?? items[0];
}

export function createEditorStore(
  initialModel: Model,
  access: EditorAccess,
  initialViewId?: string,
  initialViewports: Viewports = new Map(),
): EditorStore {
  return createStore<EditorState>((set, get) => {
    function commitStep(model: Model, diff: RecordDiff, source: ChangeSource): string | undefined {
      if (isDiffEmpty(diff)) return undefined;
      const step = { id: createId(), diff };
      set({
        ...getChangedState(get(), model, { diff, source }),
        history: pushStep(get().history, step),
      });
      return step.id;
    }

    /** Opens a view that the step changes, so that Undo and Redo never act out of sight. */
    function replayStep(diff: RecordDiff, history: History): void {
      const model = applyDiff(get().model, diff);
      set({ ...getChangedState(get(), model, { diff, source: 'history' }), history });
      get().setActiveView(findChangedViewId(diff, get().activeViewId));
    }

    return {
      ...access,
      model: initialModel,
      lastChange: { diff: EMPTY_DIFF, source: 'user' },
      history: EMPTY_HISTORY,
      activeViewId:
        initialViewId && initialModel.views.has(initialViewId)
          ? initialViewId
          : getFirstView(initialModel).id,
      viewports: initialViewports,
      selectedIds: [],

      execute(commands, source = 'user') {
        const { model, tier, isReadOnly } = get();
        if (isReadOnly)
          return {
            model,
            diff: EMPTY_DIFF,
            rejections: commands.map(() => ({ code: 'readOnly' })),
          };
        const result = applyCommands(model, commands, tier);
        return { ...result, stepId: commitStep(result.model, result.diff, source) };
      },

      commitDiff: (diff, source) =>
        get().isReadOnly ? undefined : commitStep(applyDiff(get().model, diff), diff, source),

      undo() {
        const { history, isReadOnly } = get();
        const step = history.undoSteps.at(-1);
        if (step && !isReadOnly) replayStep(invertDiff(step.diff), moveStepToRedo(history));
      },

      redo() {
        const { history, isReadOnly } = get();
        const step = history.redoSteps.at(-1);
        if (step && !isReadOnly) replayStep(step.diff, moveStepToUndo(history));
      },

      setActiveView(viewId) {
        if (viewId !== get().activeViewId && get().model.views.has(viewId))
          set({ activeViewId: viewId, selectedIds: [] });
      },

      setSelection: (selectedIds) => set({ selectedIds }),

      revealRecord(recordId) {
        const { model, activeViewId, setActiveView } = get();
        if (model.views.has(recordId)) return setActiveView(recordId);
        const item = findViewItem(model, recordId, activeViewId);
        if (item)
          set({
            activeViewId: item.viewId,
            selectedIds: [item.id],
            revealRequest: { ids: [item.id] },
          });
        else if (findTableName(model, recordId)) set({ selectedIds: [recordId] });
      },

      requestReveal: (ids) => set({ revealRequest: { ids } }),

      setViewport: (viewId, viewport) =>
        set({ viewports: new Map(get().viewports).set(viewId, viewport) }),
    };
  });
}
