import { pickBounds, type Bounds } from '../../src/geometry/bounds';
import { computeLayout, type LayoutOptions } from '../../src/layout/layoutView';
import { getFirstView } from '../../src/model/queries/queries';
import type { Model } from '../../src/model/records';
import { applyOrThrow } from './modelBuilder';

/** Lays out the first view. */
export function applyLayout(
  model: Model,
  options: LayoutOptions = { algorithm: 'layered' },
): Model {
  return applyOrThrow(model, [computeLayout(model, getFirstView(model).id, options)]);
}

/** The bounds of the node that buildModel made for the element `name`. */
export function getNodeBounds(model: Model, name: string): Bounds {
  const node = model.nodes.get(`${name}-node`);
  if (!node) throw new RangeError(`name ${name} has no node`);
  return pickBounds(node);
}

/** The element ids of the nodes, one list for each distinct `y`, from the top and from the left. */
export function listRows(model: Model): string[][] {
  const rows = new Map<number, string[]>();
  const nodes = [...model.nodes.values()].sort((a, b) => a.y - b.y || a.x - b.x);
  for (const { y, elementId, id } of nodes) rows.set(y, [...(rows.get(y) ?? []), elementId ?? id]);
  return [...rows.values()];
}
