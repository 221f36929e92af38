import { containsBounds, getUnionBounds, type Bounds } from '../../geometry/bounds';
import { getGridStep, roundUp, type GridSettings } from '../../geometry/snapping';

export const CONTAINER_PADDING = 20;
/** The strip at the top of a container that shows its name. */
export const CONTAINER_HEADER_HEIGHT = 40;
/** Holds one line of the name. A child may come this close to the top before its parent grows. */
const MIN_HEADER_HEIGHT = 20;

interface Edges {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function getEdges({ x, y, width, height }: Bounds): Edges {
  return { left: x, top: y, right: x + width, bottom: y + height };
}

function createBounds({ left, top, right, bottom }: Edges): Bounds {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function getPaddedEdges(content: Bounds): Edges {
  const { left, top, right, bottom } = getEdges(content);
  return {
    left: left - CONTAINER_PADDING,
    top: top - CONTAINER_HEADER_HEIGHT,
    right: right + CONTAINER_PADDING,
    bottom: bottom + CONTAINER_PADDING,
  };
}

export function removeTopStrip({ x, y, width, height }: Bounds, stripHeight: number): Bounds {
  return { x, y: y + stripHeight, width, height: height - stripHeight };
}

/** True when `content` lies inside `container` and leaves its name uncovered. */
export function containsBelowHeader(container: Bounds, content: Bounds): boolean {
  return containsBounds(removeTopStrip(container, MIN_HEADER_HEIGHT), content);
}

/** `container`, with each edge that is too close to `content` moved outwards onto the grid. */
export function getGrownBounds(container: Bounds, content: Bounds, grid: GridSettings): Bounds {
  const step = getGridStep(grid);
  // Adding 0 turns -0 into 0.
  const roundDown = (value: number) => Math.floor(value / step) * step + 0;
  const current = getEdges(container);
  const padded = getPaddedEdges(content);
  return createBounds({
    left: padded.left < current.left ? roundDown(padded.left) : current.left,
    top: padded.top < current.top ? roundDown(padded.top) : current.top,
    right: padded.right > current.right ? roundUp(padded.right, step) : current.right,
    bottom: padded.bottom > current.bottom ? roundUp(padded.bottom, step) : current.bottom,
  });
}

/**
 * What `container` must still cover after a resize: its children, its name, and as much of the
 * padding as it has now. Undefined when it has no children.
 */
export function getRequiredBounds(
  container: Bounds,
  children: readonly Bounds[],
): Bounds | undefined {
  const content = getUnionBounds(children);
  if (!content) return undefined;
  const current = getEdges(container);
  const contentEdges = getEdges(content);
  const padded = getPaddedEdges(content);
  return createBounds({
    left: Math.min(contentEdges.left, Math.max(current.left, padded.left)),
    top: Math.min(contentEdges.top - MIN_HEADER_HEIGHT, Math.max(current.top, padded.top)),
    right: Math.max(contentEdges.right, Math.min(current.right, padded.right)),
    bottom: Math.max(contentEdges.bottom, Math.min(current.bottom, padded.bottom)),
  });
}
