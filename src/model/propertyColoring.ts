import { getViewNodes } from './queries';
import type { Element, Model } from './records';

/** Light fills that differ in hue or lightness, in the order that separates the first ones most. */
const LEGEND_HEXES = [
  '#8ec5ff',
  '#ffb866',
  '#8fdc9b',
  '#f79ac0',
  '#c3a8f5',
  '#f7e463',
  '#63d6d1',
  '#f58a7a',
  '#c9b08f',
  '#bcd94e',
  '#9aa8c7',
  '#f3d9fa',
];
const OVERFLOW_HEX = '#d9d9de';

export interface PropertyLegend {
  propertyName: string;
  entries: { value: string; hex: string }[];
}

function getViewElements(model: Model, viewId: string): Element[] {
  const elementIds = new Set(getViewNodes(model, viewId).flatMap((node) => node.elementId ?? []));
  return [...elementIds].flatMap((id) => model.elements.get(id) ?? []);
}

export function getPropertyLegend(model: Model, viewId: string): PropertyLegend | undefined {
  const propertyName = model.views.get(viewId)?.colorPropertyName;
  if (propertyName === undefined) return undefined;
  const values = new Set(
    getViewElements(model, viewId).flatMap(
      ({ properties }) => properties.find(({ name }) => name === propertyName)?.value || [],
    ),
  );
  const entries = [...values]
    .sort()
    .map((value, index) => ({ value, hex: LEGEND_HEXES[index] ?? OVERFLOW_HEX }));
  return { propertyName, entries };
}
