import type { Point } from '../../geometry/bounds';
import type { RouteEnd } from '../../geometry/connectorRoute';
import { locateOnPolyline } from '../../geometry/polyline';
import { getTypeDefaults } from '../../model/appearance/styleDefaults';
import type { Model } from '../../model/records';
import { ELEMENT_DEFINITIONS, isElementType } from '../../notation/elementTypes';
import { followsArchiConventions, getMiddleFraction } from './archiConventions';
import { CHARACTER_WIDTH, getFontSize, NODE_FONT_SIZE } from '../../model/appearance/fontSizes';
import { isJunctionShape, TAB, type NodeShape, type Shape } from './shapes';

/** From the corner of the bounds to a rounded or cut corner, along each axis. */
const ROUNDED_CORNER_INSET = 4;

function getCornerInset({ nodeType }: NodeShape): number {
  const isSquare = !isElementType(nodeType) || ELEMENT_DEFINITIONS[nodeType].corner === 'square';
  return isSquare ? 0 : ROUNDED_CORNER_INSET;
}

export function createPointEnd(point: Point | undefined): RouteEnd | undefined {
  return point && { bounds: { ...point, width: 0, height: 0 } };
}

/** Where a connection meets `shape`. Without a shape it stops at its attachment, if it has one. */
export function getRouteEnd(
  model: Model,
  shape: Shape | undefined,
  attachment?: Point,
): RouteEnd | undefined {
  if (!shape) return createPointEnd(attachment);
  if (shape.kind === 'connection')
    return createPointEnd(
      locateOnPolyline(shape.route, getMiddleFraction(model, shape.route)).point,
    );
  const usesCorners = followsArchiConventions(model) && !isJunctionShape(shape);
  return {
    bounds: shape.bounds,
    attachment,
    cornerInset: usesCorners ? getCornerInset(shape) : undefined,
  };
}

/** The scene measures no text, so this estimates the width of the name. Undefined without a tab. */
function estimateTabWidth({ nodeType, style, label, bounds }: NodeShape): number | undefined {
  if (nodeType !== 'group' && nodeType !== 'Grouping') return undefined;
  const { figure, textAlignment, textPosition } = { ...getTypeDefaults(nodeType, false), ...style };
  if (figure !== 'symbol') return undefined;
  if (textPosition !== 'top') return TAB.minWidth;
  const textWidth = label.length * getFontSize(style?.font, NODE_FONT_SIZE) * CHARACTER_WIDTH;
  const textRight = {
    left: textWidth + TAB.padding,
    center: (bounds.width + textWidth) / 2,
    right: bounds.width,
  };
  return Math.max(textRight[textAlignment] + TAB.padding, TAB.minWidth);
}

/** Beside its tab a group's outline lies below its bounds, so a route that ends there is extended to it. */
export function moveOntoOutline(point: Point, shape: Shape | undefined): Point {
  if (shape?.kind !== 'node' || point.y !== shape.bounds.y) return point;
  const tabWidth = estimateTabWidth(shape);
  const isBesideTab = tabWidth !== undefined && point.x > shape.bounds.x + tabWidth;
  return isBesideTab ? { ...point, y: point.y + Math.min(TAB.height, shape.bounds.height) } : point;
}
