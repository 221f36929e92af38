import type { Point } from '../../geometry/bounds';
import { describeDeletion, planDeletion } from '../../model/editing/deletion';
import { findTableName, getViewNodes } from '../../model/queries/queries';
import { buildCommands } from '../../voice/buildCommands';
import type { Plan } from '../../voice/plan';
import { planTranscript } from '../../voice/planTranscript';
import type { EditorState, EditorStore } from '../editor/editorStore';

export function planInEditor(
  { model, tier, selectedIds }: Pick<EditorState, 'model' | 'tier' | 'selectedIds'>,
  transcript: string,
): Plan {
  const selectedElementIds = selectedIds.flatMap(
    (id) => model.nodes.get(id)?.elementId ?? model.elements.get(id)?.id ?? [],
  );
  return planTranscript(model, transcript, { tier, selectedElementIds });
}

/** The confirmation that deleting the same records by touch asks for, if any. */
export function describePlanDeletion(
  { model, activeViewId }: Pick<EditorState, 'model' | 'activeViewId'>,
  { commands }: Plan,
) {
  const ids = commands
    .flatMap((command) => (command.type === 'deleteRecords' ? command.ids : []))
    .filter((id) => findTableName(model, id));
  if (ids.length === 0) return undefined;
  return describeDeletion(model, planDeletion(model, activeViewId, ids));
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
    .filter(({ elementId = '' }) => isArranged || plan.visibleElementIds.has(elementId))
    .map(({ id }) => id);
  if (nodeIds.length > 0) requestReveal(nodeIds);
}
