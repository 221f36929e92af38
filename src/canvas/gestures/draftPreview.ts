import { createDraft, type Draft } from '../../model/commands/draft';
import { buildShapes } from '../scene/buildShapes';
import { addDependentConnections } from '../scene/connectionShape';
import type { Scene } from '../scene/scene';
import { compareStacking, type Shape } from '../scene/shapes';

/** The shapes of `ids` and of their connections after `edit`, which runs the handler that the drop will run. */
export function previewEdit(
  scene: Scene,
  ids: Iterable<string>,
  edit: (draft: Draft) => void,
): Shape[] {
  const draft = createDraft(scene.model, 'pro');
  edit(draft);
  const affectedIds = [...addDependentConnections(scene.model, ids)];
  const shapes = buildShapes(
    scene,
    affectedIds.flatMap((id) => draft.nodes.get(id) ?? []),
    affectedIds.flatMap((id) => draft.connections.get(id) ?? []),
  );
  return [...shapes.values()].sort(compareStacking);
}
