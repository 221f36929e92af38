import { getChildNodes } from '../queries/queries';
import type { Model, ViewNode } from '../records';
import type { Figure, LegendOptions, LineStyle, TextAlignment, TextPosition } from './style';

export interface StyleDefaults {
  figure: Figure;
  textAlignment: TextAlignment;
  textPosition: TextPosition;
  lineStyle: LineStyle;
  /** Applies while the node has no fill colour of its own, which is opaque by default. */
  fillOpacity: number;
}

export const DEFAULT_LEGEND: LegendOptions = {
  hasElements: true,
  hasRelationships: true,
  hasElementSpecializations: true,
  hasRelationshipSpecializations: true,
  rowsPerColumn: 15,
  columnWidthOffset: 0,
  colorScheme: 'core',
  sortOrder: 'category',
};

const BOX: StyleDefaults = {
  figure: 'box',
  textAlignment: 'center',
  textPosition: 'middle',
  lineStyle: 'solid',
  fillOpacity: 100,
};
const PARENT_BOX: StyleDefaults = { ...BOX, textPosition: 'top' };
const ANNOTATION: StyleDefaults = { ...PARENT_BOX, figure: 'symbol', textAlignment: 'left' };
const GROUPING: StyleDefaults = { ...ANNOTATION, lineStyle: 'dashed', fillOpacity: 0 };

/** A note that stands for another view. */
export function isViewReference(model: Model, node: ViewNode): boolean {
  return node.kind === 'note' && model.views.has(node.referencedViewId ?? '');
}

/**
 * What the absent settings of `node.style` mean. Archi's defaults differ, so a file format has to
 * state these values.
 */
export function getStyleDefaults(model: Model, node: ViewNode): StyleDefaults {
  if (node.kind !== 'element' && !isViewReference(model, node)) return ANNOTATION;
  if (model.elements.get(node.elementId ?? '')?.type === 'Grouping') return GROUPING;
  return getChildNodes(model, node.id).length > 0 ? PARENT_BOX : BOX;
}
