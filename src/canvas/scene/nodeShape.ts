import { NO_VALUE_HEX, type HeatMap } from '../../analysis/heatMaps/heatMap';
import { pickBounds } from '../../geometry/bounds';
import { isIconSize } from '../../model/appearance/iconSize';
import { getNodeLabel } from '../../model/appearance/labels/itemLabels';
import { getLegendEntries } from '../../model/appearance/legendEntries';
import type { Style } from '../../model/appearance/style';
import { getDrawnType, getShownImageId } from '../../model/appearance/styleDefaults';
import { getChildNodes } from '../../model/queries/queries';
import type { Model, ViewNode } from '../../model/records';
import { ARCHI_POINT_SIZE, followsArchiConventions } from './archiConventions';
import type { NodeShape, ShapeImage, ShapeLegendEntry } from './shapes';

/** The maximum side of the image on a block or a sticky of Archi's canvas views. */
const MAX_CANVAS_IMAGE_SIZE = 100;

/** The node and its ancestors, from the node outwards. */
export function listSelfAndAncestors(model: Model, node: ViewNode): ViewNode[] {
  const nodes = [node];
  for (const { parentId } of nodes) {
    const parent = parentId === undefined ? undefined : model.nodes.get(parentId);
    if (parent) nodes.push(parent);
  }
  return nodes;
}

function getStyle(model: Model, node: ViewNode, heatMap: HeatMap | undefined): Style | undefined {
  const style = followsArchiConventions(model)
    ? {
        ...node.style,
        font: { ...node.style?.font, size: node.style?.font?.size ?? ARCHI_POINT_SIZE },
      }
    : node.style;
  if (!heatMap) return style;
  const element = model.elements.get(node.elementId);
  const cell = heatMap.cellsByNodeId.get(node.id);
  if (!element && !cell) return style;
  const isUnfilled = !cell && element?.type === 'Grouping';
  const fillColor = isUnfilled ? undefined : { hex: cell?.hex ?? NO_VALUE_HEX };
  return { ...style, fillColor, gradientSide: undefined };
}

export function findImage(model: Model, imageId: string | undefined): ShapeImage | undefined {
  return imageId === undefined ? undefined : { record: model.images.get(imageId) };
}

function findNodeImage(model: Model, node: ViewNode): ShapeImage | undefined {
  const image = findImage(model, getShownImageId(model, node));
  if (!image || model.views.get(node.viewId)?.kind !== 'canvas') return image;
  return { ...image, maxSize: MAX_CANVAS_IMAGE_SIZE };
}

function findLegendEntries(model: Model, node: ViewNode): ShapeLegendEntry[] | undefined {
  if (node.kind !== 'note' || !node.style?.legend) return undefined;
  return getLegendEntries(model, node.viewId, node.style.legend).map(({ imageId, ...entry }) => ({
    ...entry,
    image: findImage(model, imageId),
  }));
}

/** An unnamed element is labelled with its type, which an icon would draw over its neighbours. */
function isUnnamedIcon(model: Model, node: ViewNode): boolean {
  const hasOwnLabel = node.label !== '' || !!node.style?.labelExpression;
  return isIconSize(node) && !hasOwnLabel && model.elements.get(node.elementId)?.name === '';
}

export function createNodeShape(
  model: Model,
  node: ViewNode,
  heatMap: HeatMap | undefined,
): NodeShape {
  const cell = heatMap?.cellsByNodeId.get(node.id);
  const label = isUnnamedIcon(model, node) ? '' : getNodeLabel(model, node);
  const childTop = getChildNodes(model, node.id).reduce((top, { y }) => Math.min(top, y), Infinity);
  return {
    kind: 'node',
    id: node.id,
    bounds: pickBounds(node),
    nodeType: getDrawnType(model, node),
    parentId: node.parentId,
    label: cell?.totalText ? [label, cell.totalText].filter(Boolean).join(' · ') : label,
    style: getStyle(model, node, heatMap),
    hasHeatFill: cell && true,
    image: findNodeImage(model, node),
    legendEntries: findLegendEntries(model, node),
    headerHeight: childTop === Infinity ? undefined : childTop - node.y,
    stackingOrder:
      node.parentId === undefined
        ? [node.zIndex]
        : listSelfAndAncestors(model, node)
            .map(({ zIndex }) => zIndex)
            .reverse(),
  };
}
