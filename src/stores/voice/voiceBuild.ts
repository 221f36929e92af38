import type { Point } from '../../geometry/bounds';
import { applyCommands } from '../../model/commands/applyCommands';
import { getViewNodes } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import { getConfirmation } from '../../model/wording/confirmation';
import { buildCommands } from '../../voice/buildCommands';
import type { Plan, StepEdits } from '../../voice/plan';
import { planTranscript } from '../../voice/planTranscript';
import type { FeedbackState } from '../app/feedbackStore';
import type { EditorState, EditorStore } from '../editor/editorStore';

export interface BuildControls {
  /** Where elements without a related node go. */
  near: Point;
  signal?: AbortSignal;
}

interface BuildOptions extends BuildControls, Pick<FeedbackState, 'requestConfirmation'> {
  edits?: StepEdits;
}

export function planInEditor(
  {
    model,
    tier,
    activeViewId,
    selectedIds,
  }: Pick<EditorState, 'model' | 'tier' | 'activeViewId' | 'selectedIds'>,
  transcript: string,
  edits?: StepEdits,
): Plan {
  const selectedElementIds = selectedIds.flatMap(
    (id) => model.nodes.get(id)?.elementId ?? model.elements.get(id)?.id ?? [],
  );
  return planTranscript(model, transcript, {
    tier,
    viewId: activeViewId,
    selectedElementIds,
    edits,
  });
}

/** The model as building `plan` would leave it, except that no existing node is arranged. */
export async function buildGhostModel(
  { model, tier }: Pick<EditorState, 'model' | 'tier'>,
  plan: Plan,
  controls: BuildControls,
): Promise<Model> {
  const additionsByViewId = new Map(
    [...plan.additionsByViewId].map(([viewId, additions]) => [
      viewId,
      { ...additions, algorithm: undefined },
    ]),
  );
  const commands = await buildCommands(
    model,
    { ...plan, additionsByViewId },
    { tier, ...controls },
  );
  return applyCommands(model, commands, tier).model;
}

/**
 * Builds `plan` as one undo step, opens `plan.viewId` and reveals the result. Resolves with false, and
 * changes nothing, when it is aborted, the canvas is read-only or the model changed during the layout.
 */
async function applyPlan(
  editor: EditorStore,
  plan: Plan,
  controls: BuildControls,
): Promise<boolean> {
  const { model, tier, execute, setActiveView, requestReveal } = editor.getState();
  const commands = await buildCommands(model, plan, { tier, ...controls });
  const { model: currentModel, isReadOnly } = editor.getState();
  if (controls.signal?.aborted || isReadOnly || currentModel !== model) return false;
  const builtModel = commands.length > 0 ? execute(commands, 'voice').model : model;
  if (plan.viewId !== editor.getState().activeViewId) setActiveView(plan.viewId);
  const { conceptIds, algorithm } = plan.additionsByViewId.get(plan.viewId) ?? {};
  const nodeIds = getViewNodes(builtModel, plan.viewId)
    .filter(
      ({ id, elementId }) =>
        algorithm || !model.nodes.has(id) || (elementId && conceptIds?.has(elementId)),
    )
    .map(({ id }) => id);
  if (nodeIds.length > 0) requestReveal(nodeIds);
  return true;
}

/** Asks what the same edit by touch would ask. Resolves with the built plan, or undefined if nothing was built. */
export async function buildInEditor(
  editor: EditorStore,
  transcript: string,
  options: BuildOptions,
): Promise<Plan | undefined> {
  const { edits, requestConfirmation, ...controls } = options;
  const state = editor.getState();
  if (state.isReadOnly || controls.signal?.aborted) return undefined;
  const plan = planInEditor(state, transcript, edits);
  const question = getConfirmation(state.model, plan.operations);
  if (question && !(await requestConfirmation(question))) return undefined;
  const isBuilt =
    editor.getState().model === state.model && (await applyPlan(editor, plan, controls));
  // An edit during the dialog or the layout outdates `plan`, so `transcript` is planned again.
  return isBuilt ? plan : buildInEditor(editor, transcript, options);
}
