import type { Addition } from '../../model/editing/quickAdd';
import type { ElementType } from '../../notation/elementTypes';
import { canEdit, type EditorState } from './editorStore';

/** The choice of types beside what a sketch or a quick add has just added. */
export interface TypeRow extends Addition {
  likelyTypes: readonly ElementType[];
  /** The undo step that a correction joins. */
  stepId?: string;
}

/** True once the added items are gone, replaced or out of sight, or the user has selected others. */
export function isTypeRowStale(
  { node, connection }: TypeRow,
  state: EditorState,
  previous: EditorState,
): boolean {
  const { model, selectedIds, activeViewId } = state;
  const viewNode = model.nodes.get(node?.id);
  return (
    !canEdit(state) ||
    activeViewId !== previous.activeViewId ||
    (node !== undefined && (!viewNode || viewNode.elementId !== node.elementId)) ||
    (connection !== undefined && !model.connections.has(connection.id)) ||
    (selectedIds !== previous.selectedIds && selectedIds.some((id) => id !== node?.id))
  );
}
