import { createId } from '../ids';
import { MAX_CANVAS_NAME_LENGTH } from '../limits';
import type { Model } from '../records';
import { collectNameKeys, getCopyName } from '../wording/copyName';

/**
 * A new canvas whose name differs from those of `canvases`. Its records keep their ids, so that
 * another tool can still merge it by identifier.
 */
export function copyModel(model: Model, canvases: Iterable<{ name: string }> = []): Model {
  const name = getCopyName(model.canvas.name, collectNameKeys(canvases), MAX_CANVAS_NAME_LENGTH);
  return { ...model, canvas: { ...model.canvas, id: createId(), name } };
}
