import { appendToGroup } from '../../model/queries/references';

interface Link {
  id: string;
  sourceId?: string;
  targetId?: string;
}

/**
 * A relationship can end on a relationship, and a connection on a connection. Returns the links
 * whose ends all lead to anchors, directly or through other such links; so none that is in a cycle.
 */
export function findAnchoredLinks<Item extends Link>(
  links: readonly Item[],
  anchors: { has(id: string): boolean },
): Set<Item> {
  const anchoredLinks = new Set<Item>();
  const pendingEndCounts = new Map<Item, number>();
  const dependentsById = new Map<string, Item[]>();

  /** Returns 1 if the end is pending, because it is no anchor, and otherwise 0. */
  function registerEnd(link: Item, endId: string | undefined): number {
    if (endId === undefined || anchors.has(endId)) return 0;
    appendToGroup(dependentsById, endId, link);
    return 1;
  }

  for (const link of links) {
    const pendingEndCount = registerEnd(link, link.sourceId) + registerEnd(link, link.targetId);
    if (pendingEndCount === 0) anchoredLinks.add(link);
    else pendingEndCounts.set(link, pendingEndCount);
  }
  if (pendingEndCounts.size === 0) return anchoredLinks;

  for (const link of anchoredLinks) {
    for (const dependent of dependentsById.get(link.id) ?? []) {
      const pendingEndCount = (pendingEndCounts.get(dependent) ?? 0) - 1;
      pendingEndCounts.set(dependent, pendingEndCount);
      if (pendingEndCount === 0) anchoredLinks.add(dependent);
    }
  }
  return anchoredLinks;
}
