import { findRedefinedNames, isImplicit } from '../../model/comparison/definitions';
import { copyDefinitions } from '../../model/merge/mergeDefinitions';
import type { Model } from '../../model/records';

/**
 * Archi defines only the properties in use, all as plain text. So a `model` without an explicit
 * definition gets those that `base` has, and a merge neither lists nor drops them.
 */
export function keepDefinitions(model: Model, base: Model): Model {
  const [own, earlier] = [model.canvas.propertyDefinitions, base.canvas.propertyDefinitions];
  if (!own.every(isImplicit)) return model;
  const earlierNames = new Set(earlier.map(({ name }) => name));
  const lostNames = findRedefinedNames(base, model).filter((name) => earlierNames.has(name));
  if (lostNames.length === 0) return model;
  const propertyDefinitions = copyDefinitions(own, earlier, lostNames);
  return { ...model, canvas: { ...model.canvas, propertyDefinitions } };
}
