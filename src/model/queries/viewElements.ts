import { getViewNodes } from './queries';
import type { Element, Model } from '../records';

/** Each element once, however many nodes show it. */
export function getViewElements(model: Model, viewId: string): Element[] {
  const elementIds = new Set(getViewNodes(model, viewId).flatMap((node) => node.elementId ?? []));
  return [...elementIds].flatMap((id) => model.elements.get(id) ?? []);
}
