import type { Point } from '../geometry/bounds';
import { getElementNodes } from '../model/queries';
import { buildCommands } from '../voice/buildCommands';
import type { Plan } from '../voice/plan';
import { planTranscript } from '../voice/planTranscript';
import type { EditorState, EditorStore } from './editorStore';

export function planInEditor(
  { model, tier, selectedIds }: Pick<EditorState, 'model' | 'tier' | 'selectedIds'>,
  transcript: string,
): Plan {
  const selectedElementIds = selectedIds.flatMap(
    (id) => model.nodes.get(id)?.elementId ?? model.elements.get(id)?.id ?? [],
  );
  return planTranscript(model, transcript, { tier, selectedElementIds });
}

/** Builds `transcript` on the active view as one undo step, and brings the result on screen. */
export function buildInEditor(editor: EditorStore, transcript: string, near: Point): Plan {
  const state = editor.getState();
  const { tier, activeViewId: viewId } = state;
  const plan = planInEditor(state, transcript);
  const { model } = state.execute(
    buildCommands(state.model, plan, { tier, viewId, near }),
    'voice',
  );
  const nodeIds = [...plan.visibleElementIds]
    .flatMap((id) => getElementNodes(model, id))
    .flatMap((node) => (node.viewId === viewId ? node.id : []));
  if (nodeIds.length > 0) state.requestReveal(nodeIds);
  return plan;
}
