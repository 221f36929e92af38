import type { Model } from '../../model/records';
import { findImpactLinks, type ImpactLink } from './impactLinks';
import type { ImpactRule } from './impactRule';

export interface ImpactEntry {
  elementId: string;
  /** The number of steps from the subject. */
  depth: number;
  /** The last step of a shortest path. */
  link: ImpactLink;
}

export interface Impact {
  subjectId: string;
  rule: ImpactRule;
  /** By element id, the nearest first. It holds neither the subject nor a junction. */
  entries: ReadonlyMap<string, ImpactEntry>;
  /** Every step that was followed, also those beside the shortest paths. */
  links: readonly ImpactLink[];
}

/** What the element `subjectId` affects, or needs. */
export function traceImpact(model: Model, subjectId: string, rule: ImpactRule): Impact {
  const entries = new Map<string, ImpactEntry>();
  const links: ImpactLink[] = [];
  const queue = [{ elementId: subjectId, depth: 0 }];
  for (const { elementId, depth } of queue) {
    if (depth === rule.maxDepth) break;
    for (const link of findImpactLinks(model, elementId, rule)) {
      links.push(link);
      if (link.toId === subjectId || entries.has(link.toId)) continue;
      const entry = { elementId: link.toId, depth: depth + 1, link };
      entries.set(link.toId, entry);
      queue.push(entry);
    }
  }
  return { subjectId, rule, entries, links };
}

/** The steps from the subject to `elementId`, or none when the impact does not reach it. */
export function getImpactPath({ entries }: Impact, elementId: string): ImpactLink[] {
  const path: ImpactLink[] = [];
  for (let entry = entries.get(elementId); entry; entry = entries.get(entry.link.fromId))
    path.unshift(entry.link);
  return path;
}
