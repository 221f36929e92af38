import { createOverviewTask } from '../../exchange/addOverviewView';
import type { RowPlan } from '../../exchange/spreadsheets/plan/planRows';
import { createBatchTask, type BatchResult } from '../../model/commands/applyCommands';
import { describeRejection } from '../../model/commands/rejection';
import { compareModels } from '../../model/history/diff';
import { getFirstView } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import { formatCount } from '../../model/wording/wording';
import type { PausableTask } from '../../tasks/pausableTask';
import type { CoreStores } from '../coreStores';
import type { EditorStore } from '../editor/editorStore';
import { showUndoToast } from '../editor/undoFeedback';

function isBlank({ elements, nodes }: Model): boolean {
  return elements.size === 0 && nodes.size === 0;
}

/** Applies the plan's commands to its model. On a blank canvas, the rows are also laid out on the first view. */
export function* createRowBatchTask({ model, commands }: RowPlan): PausableTask<BatchResult> {
  const batch = yield* createBatchTask(model, commands, 'pro', { isAtomic: true });
  if (!isBlank(model)) return batch;
  const drawn = yield* createOverviewTask(batch.model, getFirstView(model).id);
  yield 1;
  return { ...batch, model: drawn, diff: compareModels(model, drawn) };
}

function describeResult({ model, outcomes }: RowPlan) {
  const { added, changed, refused } = outcomes;
  const counts = Object.entries({ added, changed, refused })
    .filter(([, { length }]) => length > 0)
    .map(([status, { length }]) => `${length.toLocaleString('en-GB')} ${status}`);
  const hint =
    added.length > 0 && !isBlank(model) ? ' What is new is in Browse, on no view yet.' : '';
  return {
    tone: 'success',
    title: `Imported ${formatCount(added.length + changed.length, 'row')}`,
    detail: `${counts.join(', ')}.${hint}`,
  } as const;
}

/** Returns the canvas's id, or undefined when the tier has no room for it. */
export function addCanvasFromRows(
  { library, feedback }: CoreStores,
  plan: RowPlan,
  batch: BatchResult,
) {
  const added = library.getState().addCanvas(batch.model, { isReading: true });
  if (added.code !== 'added') {
    feedback.getState().openUpgrade();
    return undefined;
  }
  feedback.getState().showToast(describeResult(plan));
  return added.canvasId;
}

/** Commits `batch` as one undo step, after a version. The model of `editor` must be `plan.model`. */
export function applyRowsToCanvas(
  { library, feedback }: CoreStores,
  editor: EditorStore,
  plan: RowPlan,
  batch: BatchResult,
  fileName: string | undefined,
): void {
  library.getState().queueVersion(plan.model.canvas.id, { kind: 'beforeRows', fileName });
  const { stepId, rejections } = editor.getState().commitBatch(batch);
  const rejection = rejections.find(Boolean);
  if (rejection) feedback.getState().showToast({ tone: 'error', ...describeRejection(rejection) });
  if (!stepId) return;
  showUndoToast(editor, feedback, stepId, describeResult(plan));
  if (!isBlank(plan.model)) return;
  const { model, setActiveView, requestReveal } = editor.getState();
  setActiveView(getFirstView(model).id);
  requestReveal([...model.nodes.keys()]);
}
