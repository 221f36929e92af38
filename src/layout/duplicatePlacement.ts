import { getCenter, type Bounds } from '../geometry/bounds';
import type { ClipboardContent, PastePlacement } from '../model/editing/clipboard';
import { CONTAINER_HEADER_HEIGHT, removeTopStrip } from '../model/commands/containerBounds';
import { getChildNodes } from '../model/queries/queries';
import { FreeSpace } from './freeSpace';
import { findFreePosition } from './placement';

/** A free position next to the originals: in their shared container if it has room, else outside it. */
export function findDuplicatePlacement(
  { model, nodes, bounds }: ClipboardContent,
  visibleBounds: Bounds | undefined,
): PastePlacement {
  const copiedIds = new Set<string | undefined>(nodes.map(({ id }) => id));
  const outerNodes = nodes.filter(({ parentId }) => !copiedIds.has(parentId));
  const { parentId = '', viewId = '' } = outerNodes[0] ?? {};
  const parent = model.nodes.get(parentId);

  if (parent && outerNodes.every((node) => node.parentId === parentId)) {
    const body = removeTopStrip(parent, CONTAINER_HEADER_HEIGHT);
    const position = new FreeSpace(getChildNodes(model, parentId), model.canvas).findPositionWithin(
      bounds,
      body,
    );
    if (position) return { position, parentId };
  }
  return { position: findFreePosition(model, viewId, bounds, getCenter(bounds), visibleBounds) };
}
