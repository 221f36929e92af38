import type { Point } from '../../geometry/bounds';
import { buildShowCommandsAsync } from '../../layout/showOnView';
import type { Rejection } from '../../model/commands/rejection';
import { getElementNodes, getRelationshipConnections } from '../../model/queries/queries';
import type { EditorStore } from './editorStore';

/**
 * Shows elements and relationships on the active view as one undo step, then selects them and brings
 * them on screen. Resolves with the reason when the edit is refused.
 */
export async function showInEditor(
  editor: EditorStore,
  conceptIds: readonly string[],
  near?: Point,
): Promise<Rejection | undefined> {
  const { model, activeViewId: viewId, execute, setSelection, requestReveal } = editor.getState();
  const commands = (await buildShowCommandsAsync(model, viewId, conceptIds, { near })) ?? [];
  const current = editor.getState();
  if (current.activeViewId !== viewId) return undefined;
  // Routing many connectors takes long enough for an edit, which can take the computed positions.
  if (current.model !== model) return showInEditor(editor, conceptIds, near);

  const result = execute(commands);
  const rejection = result.rejections.find(Boolean);
  if (rejection) return rejection;
  const itemIds = conceptIds
    .flatMap((id) => [
      ...getElementNodes(result.model, id),
      ...getRelationshipConnections(result.model, id),
    ])
    .filter((item) => item.viewId === viewId)
    .map(({ id }) => id);
  setSelection(itemIds);
  requestReveal([...itemIds, ...result.diff.nodes.map(({ id }) => id)]);
  return undefined;
}
