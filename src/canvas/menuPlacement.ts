import { getCenter, isOverlapping, type Bounds, type Point, type Size } from '../geometry/bounds';
import type { GestureContext } from './gestures/gestureContext';
import { findLeastCovering } from './scene/coveredArea';

// Sizes and distances are in surface points.
/** The menu of one node with a margin. The real size is known only once the position is. */
const MENU_SIZE = { width: 236, height: 56 };
/** The types of an element and of its relationship, with a margin. */
const TYPE_ROW_SIZE = { width: 720, height: 120 };
const RELATIONSHIP_ROW_SIZE = { width: 580, height: 60 };
/** From the selection to the menu. The smallest clears the touch targets of the handles. */
const MENU_GAPS = Array.from({ length: 16 }, (_, index) => 22 + index * 8);
/** So wide a row hides part of a dense view anywhere, and further away it seems to belong to another item. */
const TYPE_ROW_GAPS = MENU_GAPS.slice(0, 4);

/**
 * The centre of a menu in canvas coordinates: the nearest position below or above the items `ids`
 * at which it hides the least. Undefined while they are not visible.
 */
function findCenterBeside(
  { scene, zoom, visibleBounds }: GestureContext,
  ids: readonly string[],
  size: Size,
  gaps: readonly number[],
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
  const visibleTops = gaps
    .flatMap((gap) => [
      selection.y + selection.height + gap / zoom,
      selection.y - gap / zoom - height,
    ])
    .filter(
      (top) => top >= visibleBounds.y && top + height <= visibleBounds.y + visibleBounds.height,
    );
  const getBounds = (y: number): Bounds => ({ x: left, y, width, height });
  const top = findLeastCovering(scene, visibleTops, getBounds) ?? selection.y - height;
  return { x, y: top + height / 2 };
}

export function getMenuCenter(context: GestureContext): Point | undefined {
  return findCenterBeside(context, context.editor.selectedIds, MENU_SIZE, MENU_GAPS);
}

export function getTypeRowCenter(context: GestureContext, itemId: string): Point | undefined {
  const isNode = context.editor.model.nodes.has(itemId);
  const size = isNode ? TYPE_ROW_SIZE : RELATIONSHIP_ROW_SIZE;
  return findCenterBeside(context, [itemId], size, TYPE_ROW_GAPS);
}
