import { createDraft, type Draft } from '../../model/commands/draft';
import { collectSubtreeIds } from '../../model/queries/queries';
import { buildShapes } from '../scene/buildShapes';
import { addDependentConnections } from '../scene/connectionShape';
import type { Scene } from '../scene/scene';
import { compareStacking, type Shape } from '../scene/shapes';

/**
 * The shapes of `ids` and of the nodes that `edit` changes, with their descendants and connections.
 * `edit` runs the handler that the drop will run.
 */
export function previewEdit(
  scene: Scene,
  ids: Iterable<string>,
  edit: (draft: Draft) => void,
): Shape[] {
  const draft = createDraft(scene.model, 'pro');
  edit(draft);
  const changedNodeIds = draft.nodes.getChanges().map(({ id }) => id);
  const itemIds = collectSubtreeIds(scene.model, [...ids, ...changedNodeIds]);
  const affectedIds = [...addDependentConnections(scene.model, itemIds)];
  const shapes = buildShapes(
    scene,
    affectedIds.flatMap((id) => draft.nodes.get(id) ?? []),
    affectedIds.flatMap((id) => draft.connections.get(id) ?? []),
  );
  return [...shapes.values()].sort(compareStacking);
}
