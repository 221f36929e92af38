import type { ElementType } from '../../notation/elementTypes';
import { getChildNodes } from '../queries/queries';
import type { Model, ViewNode } from '../records';
import type { Figure, LegendOptions, LineStyle, TextAlignment, TextPosition } from './style';

export type DrawnType = ElementType | 'group' | 'note' | 'viewReference';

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
  return node.kind === 'note' && model.views.has(node.referencedViewId);
}

export function getDrawnType(model: Model, node: ViewNode): DrawnType {
  if (node.kind === 'group') return 'group';
  if (isViewReference(model, node)) return 'viewReference';
  return model.elements.get(node.elementId)?.type ?? 'note';
}

export function getTypeDefaults(nodeType: DrawnType, hasChildren: boolean): StyleDefaults {
  if (nodeType === 'group' || nodeType === 'note') return ANNOTATION;
  if (nodeType === 'Grouping') return GROUPING;
  return hasChildren ? PARENT_BOX : BOX;
}

/**
 * What the absent settings of `node.style` mean. Archi's defaults differ, so a file format has to
 * state these values.
 */
export function getStyleDefaults(model: Model, node: ViewNode): StyleDefaults {
  return getTypeDefaults(getDrawnType(model, node), getChildNodes(model, node.id).length > 0);
}

/** The node's own image or that of its element's specialization. */
export function getShownImageId(model: Model, { style, elementId }: ViewNode): string | undefined {
  const element = model.elements.get(elementId);
  const source = style?.imageSource ?? (style?.imageId ? 'custom' : 'specialization');
  if (!element || source === 'custom') return style?.imageId;
  return model.specializations.get(element.specializationId)?.imageId;
}
