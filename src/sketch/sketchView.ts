import { containsPoint, expandBounds, type Bounds, type Point } from '../geometry/bounds';
import { CONTAINER_HEADER_HEIGHT } from '../model/commands/containerBounds';

export interface SketchNode {
  id: string;
  bounds: Bounds;
  /** Ink treats the inside of a container as empty canvas. */
  isContainer: boolean;
  isVisualGroup: boolean;
}

/** What lies under the ink, in canvas coordinates. */
export interface SketchView {
  zoom: number;
  /** From top to bottom. */
  nodes: readonly SketchNode[];
  connections: readonly { id: string; route: readonly Point[] }[];
}

/** The middle half of `bounds` on both axes. A loop avoids it, and a scribble crosses it. */
export function getCore({ x, y, width, height }: Bounds): Bounds {
  return { x: x + width / 4, y: y + height / 4, width: width / 2, height: height / 2 };
}

export function getHeader({ bounds }: SketchNode): Bounds {
  return { ...bounds, height: CONTAINER_HEADER_HEIGHT };
}

function getDistanceToBounds({ x, y, width, height }: Bounds, point: Point): number {
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );
}

/**
 * The node at `point`, or the nearest within `hitRadius` screen points. A container counts only at its
 * name and its border. A visual group is background, and counts only at its name.
 */
export function findNodeNear(
  { nodes, zoom }: SketchView,
  point: Point,
  hitRadius: number,
): SketchNode | undefined {
  const margin = hitRadius / zoom;
  const getDistance = ({ bounds }: SketchNode) => getDistanceToBounds(bounds, point);
  const nearNodes = nodes.filter((node) => getDistance(node) <= margin);
  const [nearestLeaf] = nearNodes
    .filter(({ isContainer }) => !isContainer)
    .sort((first, second) => getDistance(first) - getDistance(second));
  if (nearestLeaf && getDistance(nearestLeaf) === 0) return nearestLeaf;

  const elements = nearNodes.filter((node) => node.isContainer && !node.isVisualGroup);
  const isAtName = (node: SketchNode) => containsPoint(getHeader(node), point);
  const isAtBorder = ({ bounds }: SketchNode) =>
    !containsPoint(expandBounds(bounds, -margin), point);
  return (
    elements.find(isAtName) ?? nearestLeaf ?? elements.find(isAtBorder) ?? nearNodes.find(isAtName)
  );
}
