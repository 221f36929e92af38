import { containsPoint, expandBounds, type Bounds, type Point } from '../geometry/bounds';
import { CONTAINER_HEADER_HEIGHT } from '../model/commands/containerBounds';

export interface SketchNode {
  id: string;
  bounds: Bounds;
  /** Ink treats the inside of a container as empty canvas. */
  isContainer: boolean;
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

/** The node within `reach` screen points of `point`. A container counts only at its name and its border. */
export function findNodeNear(
  { nodes, zoom }: SketchView,
  point: Point,
  reach: number,
): SketchNode | undefined {
  const margin = reach / zoom;
  const nearNodes = nodes.filter(({ bounds }) =>
    containsPoint(expandBounds(bounds, margin), point),
  );
  const leaves = nearNodes.filter(({ isContainer }) => !isContainer);
  const isAtBorder = (node: SketchNode) =>
    containsPoint(getHeader(node), point) ||
    !containsPoint(expandBounds(node.bounds, -margin), point);
  return (
    leaves.find(({ bounds }) => containsPoint(bounds, point)) ??
    leaves[0] ??
    nearNodes.find(isAtBorder)
  );
}
