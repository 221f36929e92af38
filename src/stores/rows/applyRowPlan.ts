import { drawOverview } from '../../exchange/addOverviewView';
import type { RowPlan } from '../../exchange/spreadsheets/plan/planRows';
import { applyCommands } from '../../model/commands/applyCommands';
import type { Command } from '../../model/commands/command';
import { describeRejection } from '../../model/commands/rejection';
import { getFirstView } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import { formatCount } from '../../model/wording/wording';
import type { CoreStores } from '../coreStores';
import type { EditorStore } from '../editor/editorStore';
import { showUndoToast } from '../editor/undoFeedback';

function isBlank({ elements, nodes }: Model): boolean {
  return elements.size === 0 && nodes.size === 0;
}

/** The plan's result, with everything laid out on the first view. */
function buildDrawnModel({ model, commands }: RowPlan): Model {
  return drawOverview(applyCommands(model, commands, 'pro').model, getFirstView(model).id);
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
export function addCanvasFromRows({ library, feedback }: CoreStores, plan: RowPlan) {
  const added = library.getState().addCanvas(buildDrawnModel(plan), { isReading: true });
  if (added.code !== 'added') {
    feedback.getState().openUpgrade();
    return undefined;
  }
  feedback.getState().showToast(describeResult(plan));
  return added.canvasId;
}

/** Applies the plan as one undo step, after a version. A blank canvas also gets the rows drawn. */
export function applyRowsToCanvas(
  { library, feedback }: CoreStores,
  editor: EditorStore,
  plan: RowPlan,
  fileName: string | undefined,
): void {
  const commands: readonly Command[] = isBlank(plan.model)
    ? [{ type: 'replaceContent', content: buildDrawnModel(plan) }]
    : plan.commands;
  library.getState().queueVersion(plan.model.canvas.id, { kind: 'beforeRows', fileName });
  const { stepId, rejections } = editor.getState().execute(commands, undefined, { isAtomic: true });
  const rejection = rejections.find(Boolean);
  if (rejection) feedback.getState().showToast({ tone: 'error', ...describeRejection(rejection) });
  if (!stepId) return;
  showUndoToast(editor, feedback, stepId, describeResult(plan));
  if (!isBlank(plan.model)) return;
  const { model, setActiveView, requestReveal } = editor.getState();
  setActiveView(getFirstView(model).id);
  requestReveal([...model.nodes.keys()]);
}
