import { getElementDisplayName } from '../../model/queries/queries';
import type { Element, Model } from '../../model/records';
import { appendToGroup } from '../../model/queries/references';
import { sortByText } from '../../model/queries/sorting';
import { createRecordMatcher } from '../../model/queries/findRecords';
import { getLayer } from '../../notation/elementTypes';
import { LAYERS, type Layer } from '../../notation/layers';

export type OutlineRow =
  | { kind: 'layer'; key: string; layer: Layer; elementCount: number; isExpanded: boolean }
  | { kind: 'element'; key: string; element: Element };

export function sortElements(elements: Model['elements']): Element[] {
  return sortByText(elements.values(), getElementDisplayName);
}

/** A heading per layer that has a match for `query`, followed by those matches. */
export function buildOutlineRows(
  sortedElements: readonly Element[],
  query: string,
  collapsedLayers: ReadonlySet<Layer>,
): OutlineRow[] {
  const matches = createRecordMatcher(query);
  const rowsByLayer = new Map<Layer, OutlineRow[]>();
  for (const element of sortedElements) {
    if (matches(element)) {
      const row: OutlineRow = { kind: 'element', key: `element ${element.id}`, element };
      appendToGroup(rowsByLayer, getLayer(element.type), row);
    }
  }
  return LAYERS.flatMap((layer): OutlineRow[] => {
    const rows = rowsByLayer.get(layer);
    if (!rows) return [];
    const isExpanded = !collapsedLayers.has(layer);
    const heading: OutlineRow = {
      kind: 'layer',
      key: layer,
      layer,
      elementCount: rows.length,
      isExpanded,
    };
    return isExpanded ? [heading, ...rows] : [heading];
  });
}
