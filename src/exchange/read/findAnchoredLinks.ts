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

  for (const link of links) {
    let pendingEndCount = 0;
    for (const endId of [link.sourceId, link.targetId]) {
      if (endId === undefined || anchors.has(endId)) continue;
      pendingEndCount += 1;
      appendToGroup(dependentsById, endId, link);
    }
    if (pendingEndCount === 0) anchoredLinks.add(link);
    else pendingEndCounts.set(link, pendingEndCount);
  }

  for (const link of anchoredLinks) {
    for (const dependent of dependentsById.get(link.id) ?? []) {
      const pendingEndCount = (pendingEndCounts.get(dependent) ?? 0) - 1;
      pendingEndCounts.set(dependent, pendingEndCount);
      if (pendingEndCount === 0) anchoredLinks.add(dependent);
    }
  }
  return anchoredLinks;
}
