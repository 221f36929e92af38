import type { Point } from '../../geometry/bounds';
import { getViewNodes } from '../../model/queries/queries';
import { buildCommands } from '../../voice/buildCommands';
import type { Plan } from '../../voice/plan';
import { planTranscript } from '../../voice/planTranscript';
import type { EditorState, EditorStore } from '../editor/editorStore';

export function planInEditor(
  {
    model,
    tier,
    activeViewId,
    selectedIds,
  }: Pick<EditorState, 'model' | 'tier' | 'activeViewId' | 'selectedIds'>,
  transcript: string,
): Plan {
  const selectedElementIds = selectedIds.flatMap(
    (id) => model.nodes.get(id)?.elementId ?? model.elements.get(id)?.id ?? [],
  );
  return planTranscript(model, transcript, { tier, viewId: activeViewId, selectedElementIds });
}

/** Builds `plan` on the active view as one undo step, and brings the result on screen. */
export async function buildInEditor(
  editor: EditorStore,
  plan: Plan,
  options: { near: Point; signal?: AbortSignal },
): Promise<void> {
  const { model, tier, activeViewId: viewId, execute, requestReveal } = editor.getState();
  const commands = await buildCommands(model, plan, { tier, viewId, ...options });
  if (commands.length === 0) return;
  const isArranged = plan.steps.some(({ kind }) => kind === 'arrange');
  const nodeIds = getViewNodes(execute(commands, 'voice').model, viewId)
    .filter(
      ({ elementId }) =>
        isArranged || (elementId !== undefined && plan.visibleElementIds.has(elementId)),
    )
    .map(({ id }) => id);
  if (nodeIds.length > 0) requestReveal(nodeIds);
}
