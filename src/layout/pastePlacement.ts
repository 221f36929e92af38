import { getCenter, type Bounds } from '../geometry/bounds';
import { CONTAINER_HEADER_HEIGHT, removeTopStrip } from '../model/commands/containerBounds';
import type { ClipboardContent } from '../model/editing/copying/clipboard';
import type { PastePlacement } from '../model/editing/copying/paste';
import { getChildNodes } from '../model/queries/queries';
import type { Model } from '../model/records';
import { FreeSpace } from './freeSpace';
import { findFreePosition } from './placement';

/** A free position near the middle of what the user sees. */
export function findPastePlacement(
  model: Model,
  viewId: string,
  { bounds }: ClipboardContent,
  visibleBounds: Bounds,
): PastePlacement {
  const center = getCenter(visibleBounds);
  return { viewId, position: findFreePosition(model, viewId, bounds, center, visibleBounds) };
}

/** A free position next to the originals: in their shared container if it has room, else outside it. */
export function findDuplicatePlacement(
  { model, viewId, nodes, bounds }: ClipboardContent,
  visibleBounds: Bounds | undefined,
): PastePlacement {
  const copiedIds = new Set<string | undefined>(nodes.map(({ id }) => id));
  const outerNodes = nodes.filter(({ parentId }) => !copiedIds.has(parentId));
  const parentId = outerNodes[0]?.parentId;
  const parent = parentId === undefined ? undefined : model.nodes.get(parentId);

  if (parent && outerNodes.every((node) => node.parentId === parentId)) {
    const body = removeTopStrip(parent, CONTAINER_HEADER_HEIGHT);
    const space = new FreeSpace(getChildNodes(model, parent.id), model.canvas);
    const position = space.findPositionWithin(bounds, body);
    if (position) return { viewId, position, parentId };
  }
  const position = findFreePosition(model, viewId, bounds, getCenter(bounds), visibleBounds);
  return { viewId, position };
}
