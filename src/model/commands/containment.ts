import type { BBox } from 'rbush';

import {
  containsBounds,
  containsPoint,
  EMPTY_BOUNDS,
  getArea,
  getCenter,
  getUnionBounds,
  isOverlapping,
  type Bounds,
} from '../../geometry/bounds';
import { BoxGrid } from '../../geometry/boxGrid';
import { toIndexBox } from '../../geometry/indexBox';
import { isJunctionType } from '../../notation/elementTypes';
import { appendToGroup } from '../queries/references';
import type { ViewNode } from '../records';
import { getGrownBounds, containsBelowHeader } from './containerBounds';
import type { Draft } from './draft';
import { writeNodeBounds } from './nodeBounds';

// A child lies inside its parent, below the name, and a container holds what it encloses. A command
// restores this only around the nodes that it changes, so the rest of an imported view stays as is.

export function getExistingNodes(draft: Draft, ids: Iterable<string>): ViewNode[] {
  return [...ids].flatMap((id) => draft.nodes.get(id) ?? []);
}

function getParent(draft: Draft, { parentId }: ViewNode): ViewNode | undefined {
  return parentId === undefined ? undefined : draft.nodes.get(parentId);
}

function getElementType(draft: Draft, { elementId }: ViewNode) {
  return elementId === undefined ? undefined : draft.elements.get(elementId)?.type;
}

/** The exchange format gives a note no children, and a junction has no room for any. */
export function canContainNodes(draft: Draft, node: ViewNode): boolean {
  const type = getElementType(draft, node);
  return type ? !isJunctionType(type) : node.kind === 'group';
}

/** True for a visual group, a Grouping and a node that has children. */
export function isContainer(draft: Draft, node: ViewNode): boolean {
  return (
    node.kind === 'group' ||
    getElementType(draft, node) === 'Grouping' ||
    draft.nodes.findReferrers(node.id).length > 0
  );
}

/** Gives each node whose centre has left its parent to the nearest ancestor that holds the centre. */
export function releaseNodes(draft: Draft, ids: readonly string[]): void {
  for (const node of getExistingNodes(draft, ids)) {
    let ancestor = getParent(draft, node);
    while (ancestor && !containsPoint(ancestor, getCenter(node)))
      ancestor = getParent(draft, ancestor);
    if (ancestor?.id !== node.parentId) draft.nodes.putRecord({ ...node, parentId: ancestor?.id });
  }
}

/** Grows the parents that do not hold these nodes, and returns their ids. */
function growParents(draft: Draft, ids: readonly string[]): string[] {
  const childIdsByParentId = new Map<string, string[]>();
  for (const { id, parentId } of getExistingNodes(draft, ids)) {
    if (parentId !== undefined) appendToGroup(childIdsByParentId, parentId, id);
  }
  return [...childIdsByParentId].flatMap(([parentId, childIds]) => {
    const parent = draft.nodes.get(parentId);
    const content = getUnionBounds(getExistingNodes(draft, childIds));
    if (!parent || !content || containsBelowHeader(parent, content)) return [];
    writeNodeBounds(draft, [parent], () => getGrownBounds(parent, content, draft.canvas));
    return [parentId];
  });
}

/** Grows the ancestors of these nodes until each holds its changed child. No node changes parent. */
export function growAncestors(draft: Draft, ids: readonly string[]): void {
  let pendingIds = ids;
  while (pendingIds.length > 0) pendingIds = growParents(draft, pendingIds);
}

interface Siblings {
  all: readonly ViewNode[];
  /** The siblings that overlap the union of the changed containers' bounds. */
  grid: BoxGrid<BBox & { node: ViewNode }>;
}

function indexSiblings(all: readonly ViewNode[], area: Bounds): Siblings {
  const grid: Siblings['grid'] = new BoxGrid();
  for (const node of all.filter((sibling) => isOverlapping(area, sibling)))
    grid.insert({ ...toIndexBox(node), node });
  return { all, grid };
}

/** Takes in the `siblings` that `container` encloses, and goes behind those that it partly covers. */
function takeInSiblings(draft: Draft, container: ViewNode, siblings: Siblings): ViewNode[] {
  const coveredIds = siblings.grid
    .search(toIndexBox(container))
    .filter(({ node }) => isOverlapping(container, node) && getArea(node) < getArea(container))
    .map(({ node }) => node.id);
  // A smaller container may have taken a sibling in since `siblings` was read.
  const covered = getExistingNodes(draft, coveredIds).filter(
    ({ parentId }) => parentId === container.parentId,
  );
  const enclosed = covered.filter((sibling) => containsBounds(container, sibling));
  for (const sibling of enclosed) draft.nodes.putRecord({ ...sibling, parentId: container.id });

  const hidesSibling = covered.some(
    (sibling) => !containsBounds(container, sibling) && sibling.zIndex < container.zIndex,
  );
  if (hidesSibling && isContainer(draft, container)) {
    const bottomZIndex = siblings.all.reduce((bottom, { zIndex }) => Math.min(bottom, zIndex), 0);
    draft.nodes.putRecord({ ...container, zIndex: bottomZIndex - 1 });
  }
  return enclosed;
}

/** Returns the ids of the nodes that were taken in. */
function takeInEnclosedNodes(
  draft: Draft,
  ids: readonly string[],
  excludedIds: ReadonlySet<string>,
): string[] {
  const containers = getExistingNodes(draft, ids).filter((node) => canContainNodes(draft, node));
  const area = getUnionBounds(containers) ?? EMPTY_BOUNDS;
  const siblingsByOwnerId = new Map<string, Siblings>();
  function getSiblings({ viewId, parentId }: ViewNode): Siblings {
    const isSibling = (node: ViewNode) =>
      node.viewId === viewId && node.parentId === parentId && !excludedIds.has(node.id);
    const ownerId = parentId ?? viewId;
    const siblings =
      siblingsByOwnerId.get(ownerId) ??
      indexSiblings(draft.nodes.findReferrers(ownerId).filter(isSibling), area);
    siblingsByOwnerId.set(ownerId, siblings);
    return siblings;
  }
  // Smallest first, so that a node goes to the innermost container around it.
  return containers
    .sort((first, second) => getArea(first) - getArea(second))
    .flatMap((container) => takeInSiblings(draft, container, getSiblings(container)))
    .map(({ id }) => id);
}

/**
 * Restores containment after these nodes got new bounds or a new parent. `rigidIds` changed as one
 * piece, so none of them takes in another.
 */
export function restoreContainment(
  draft: Draft,
  ids: readonly string[],
  rigidIds: readonly string[] = [],
): void {
  const excludedIds = new Set(rigidIds);
  const changedIds = new Set(ids);
  let pendingIds = [...changedIds];
  while (pendingIds.length > 0) {
    const takenIds = takeInEnclosedNodes(draft, pendingIds, excludedIds);
    const grownIds = growParents(draft, [...pendingIds, ...takenIds]);
    for (const id of grownIds) changedIds.add(id);
    // The nodes that a parent takes in become siblings of its changed children, which can enclose them.
    pendingIds = takenIds.length > 0 ? [...changedIds] : grownIds;
  }
}
