import {
  getCenter,
  getUnionBounds,
  isOverlapping,
  type Bounds,
  type Point,
  type Size,
} from '../geometry/bounds';
import { getAttachedConnections } from '../model/queries/queries';
import type { GestureContext } from './gestures/gestureContext';
import { getHandles, getHandleTarget } from './gestures/handles';
import { findLeastCovering } from './scene/coveredArea';
import type { Scene } from './scene/scene';
import { isContainerShape } from './scene/shapes';

// Sizes and distances are in surface points.
/** An estimate for one node, with a margin: the menu is measured only after it is positioned. */
const MENU_SIZE = { width: 236, height: 56 };
/** The types of an element and of its relationship, with a margin. */
const TYPE_ROW_SIZE = { width: 720, height: 120 };
const RELATIONSHIP_ROW_SIZE = { width: 580, height: 60 };
/** From the selection to the menu. The smallest clears the touch targets of the corner handles. */
const MENU_GAPS = Array.from({ length: 16 }, (_, index) => 22 + index * 8);
/** Only the small gaps: at a larger one, the row would appear to belong to another item. */
const TYPE_ROW_GAPS = MENU_GAPS.slice(0, 4);

/** The top of a menu of `menuHeight` at each gap below and above `bounds`, in canvas units. */
function listTopsBeside({ y, height }: Bounds, menuHeight: number, gaps: readonly number[]) {
  return gaps.flatMap((gap) => [y + height + gap, y - gap - menuHeight]);
}

/**
 * The centre of a menu in canvas coordinates: the nearest position below or above the items `ids`
 * at which it hides the least, and none of `obstacles` if possible. Undefined while the items
 * are not visible.
 */
function findCenterBeside(
  { scene, zoom, visibleBounds }: GestureContext,
  ids: readonly string[],
  size: Size,
  gaps: readonly number[],
  obstacles: readonly Bounds[] = [],
): Point | undefined {
  const selection = scene.getBounds(ids);
  if (!selection || !isOverlapping(selection, visibleBounds)) return undefined;
  const width = size.width / zoom;
  const height = size.height / zoom;
  const { x } = getCenter(selection);
  const left = Math.max(
    Math.min(x - width / 2, visibleBounds.x + visibleBounds.width - width),
    visibleBounds.x,
  );
  const getBounds = (y: number): Bounds => ({ x: left, y, width, height });
  const canvasGaps = gaps.map((gap) => gap / zoom);
  const listVisibleTops = (bounds: Bounds) =>
    listTopsBeside(bounds, height, canvasGaps).filter(
      (top) => top >= visibleBounds.y && top + height <= visibleBounds.y + visibleBounds.height,
    );
  const isClearOfObstacles = (top: number) =>
    !obstacles.some((obstacle) => isOverlapping(obstacle, getBounds(top)));
  const nearTops = listVisibleTops(selection);
  const outerTops = listVisibleTops(getUnionBounds([selection, ...obstacles]) ?? selection);
  const tops = [nearTops.filter(isClearOfObstacles), outerTops].find(({ length }) => length > 0);
  const top = findLeastCovering(scene, tops ?? nearTops, getBounds) ?? selection.y - height;
  return { x, y: top + height / 2 };
}

export function getMenuCenter(context: GestureContext): Point | undefined {
  const handleTargets = getHandles(context)
    .filter(({ kind }) => kind === 'connect')
    .map(({ point }) => getHandleTarget(point, context.zoom));
  return findCenterBeside(context, context.editor.selectedIds, MENU_SIZE, MENU_GAPS, handleTargets);
}

/** The ends of the connection `itemId`, or of those attached to the node `itemId`, without containers. */
function listEndBounds(scene: Scene, itemId: string): Bounds[] {
  const connection = scene.model.connections.get(itemId);
  return (connection ? [connection] : getAttachedConnections(scene.model, itemId))
    .flatMap(({ sourceId, targetId }) => [sourceId, targetId])
    .flatMap((id) => scene.shapes.get(id) ?? [])
    .filter((shape) => !isContainerShape(shape))
    .map(({ bounds }) => bounds);
}

export function getTypeRowCenter(context: GestureContext, itemId: string): Point | undefined {
  const isNode = context.editor.model.nodes.has(itemId);
  const size = isNode ? TYPE_ROW_SIZE : RELATIONSHIP_ROW_SIZE;
  const endBounds = listEndBounds(context.scene, itemId);
  return findCenterBeside(context, [itemId], size, TYPE_ROW_GAPS, endBounds);
}
