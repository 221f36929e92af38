import { pickBounds } from '../../geometry/bounds';
import type { PropertyLegend } from '../../model/appearance/propertyColoring';
import { getChildNodes, getElementDisplayName } from '../../model/queries/queries';
import type { Style } from '../../model/appearance/style';
import type { Element, Model, ViewNode } from '../../model/records';
import { isJunctionType } from '../../notation/elementTypes';
import type { NodeShape } from './shapes';

/** The fill of an element that lacks the property by which its view is coloured. */
export const NO_VALUE_HEX = '#f4f4f7';

/** The node and its ancestors, from the node outwards. */
export function getLineage(model: Model, node: ViewNode): ViewNode[] {
  const lineage = [node];
  for (const { parentId } of lineage) {
    const parent = parentId === undefined ? undefined : model.nodes.get(parentId);
    if (parent) lineage.push(parent);
  }
  return lineage;
}

function getLegendStyle(element: Element, legend: PropertyLegend, style?: Style): Style {
  const value = element.properties.find(({ name }) => name === legend.propertyName)?.value;
  const hex = legend.entries.find((entry) => entry.value === value)?.hex ?? NO_VALUE_HEX;
  return { ...style, fillColor: { hex } };
}

function getContent(
  model: Model,
  node: ViewNode,
  legend: PropertyLegend | undefined,
): Pick<NodeShape, 'figure' | 'label' | 'style'> {
  const { elementId, referencedViewId, label, style } = node;
  const element = elementId === undefined ? undefined : model.elements.get(elementId);
  if (element) {
    return {
      figure: element.type,
      label: isJunctionType(element.type) ? '' : getElementDisplayName(element),
      style: legend && element.type !== 'Grouping' ? getLegendStyle(element, legend, style) : style,
    };
  }
  if (node.kind === 'group') return { figure: 'group', label, style };
  const view = referencedViewId === undefined ? undefined : model.views.get(referencedViewId);
  return view
    ? { figure: 'viewReference', label: view.name || label, style }
    : { figure: 'note', label, style };
}

export function createNodeShape(
  model: Model,
  node: ViewNode,
  legend: PropertyLegend | undefined,
): NodeShape {
  const childTop = getChildNodes(model, node.id).reduce((top, { y }) => Math.min(top, y), Infinity);
  return {
    kind: 'node',
    id: node.id,
    bounds: pickBounds(node),
    ...getContent(model, node, legend),
    headerHeight: childTop === Infinity ? undefined : childTop - node.y,
    stackingOrder: getLineage(model, node)
      .map(({ zIndex }) => zIndex)
      .reverse(),
  };
}
