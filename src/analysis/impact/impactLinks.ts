import type { Relationship } from '../../model/records';
import { isFollowedFrom } from './impactRule';
import type { Impact, ImpactEntry } from './traceImpact';

/** One step of an impact, between two elements. */
export interface ImpactLink {
  fromId: string;
  toId: string;
  /** In order from `fromId`: several through junctions, and none for a nesting. */
  relationships: readonly Relationship[];
}

/** The last step of the shortest path to `entry`. */
export function getImpactLink(entry: ImpactEntry): ImpactLink {
  const relationships: Relationship[] = [];
  let current = entry;
  while (current.previous && (current === entry || current.isJunction)) {
    if (current.relationship) relationships.unshift(current.relationship);
    current = current.previous;
  }
  return { fromId: current.elementId, toId: entry.elementId, relationships };
}

/** The last step to each element, the nearest first. */
export function listImpactLinks(impact: Impact): ImpactLink[] {
  return impact.entries.map(getImpactLink);
}

/** The steps from the subject to `elementId`, or none when the impact does not reach it. */
export function getImpactPath(impact: Impact, elementId: string): ImpactLink[] {
  const path: ImpactLink[] = [];
  for (let entry = impact.findEntry(elementId); entry?.previous; entry = entry.previous)
    if (!entry.isJunction) path.unshift(getImpactLink(entry));
  return path;
}

/** Whether the impact passes over `relationship`, on a shortest path or beside one. */
export function isFollowed(impact: Impact, relationship: Relationship): boolean {
  const source = impact.findEntry(relationship.sourceId);
  const target = impact.findEntry(relationship.targetId);
  if (!source || !target || source === target) return false;
  return [source, target].some(
    ({ elementId, depth }) =>
      depth !== impact.rule.maxDepth && isFollowedFrom(relationship, elementId, impact.rule),
  );
}
