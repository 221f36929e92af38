import { createId } from './ids';
import { MAX_CANVAS_NAME_LENGTH } from './limits';
import type { Model } from './records';

const COPY_SUFFIX = ' copy';
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** A new canvas whose records keep their ids, so that another tool can still merge it by identifier. */
export function copyModel(model: Model): Model {
  const stem = model.canvas.name.slice(0, MAX_CANVAS_NAME_LENGTH - COPY_SUFFIX.length);
  const name = stem.replace(TRAILING_HIGH_SURROGATE, '') + COPY_SUFFIX;
  return { ...model, canvas: { ...model.canvas, id: createId(), name } };
}
