import { createId } from '../ids';
import { MAX_CANVAS_NAME_LENGTH } from '../limits';
import type { Model } from '../records';

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Shortens `name` between two characters where `suffix` would take it past `maxLength`. */
export function appendNameSuffix(name: string, suffix: string, maxLength: number): string {
  return name.slice(0, maxLength - suffix.length).replace(TRAILING_HIGH_SURROGATE, '') + suffix;
}

/** A new canvas whose records keep their ids, so that another tool can still merge it by identifier. */
export function copyModel(model: Model): Model {
  const name = appendNameSuffix(model.canvas.name, ' copy', MAX_CANVAS_NAME_LENGTH);
  return { ...model, canvas: { ...model.canvas, id: createId(), name } };
}
