import {
  getAttachedRelationships,
  getChildNodes,
  getElementNodes,
} from '../../model/queries/queries';
import type { Model, Relationship, ViewNode } from '../../model/records';
import { isJunctionType } from '../../notation/elementTypes';
import { isFollowedFrom, type ImpactRule } from './impactRule';

/** One step of an impact, between two elements. */
export interface ImpactLink {
  fromId: string;
  toId: string;
  /** In order from `fromId`: several through junctions, and none for a nesting. */
  relationships: readonly Relationship[];
}

function getOtherEndId({ sourceId, targetId }: Relationship, endId: string): string {
  return sourceId === endId ? targetId : sourceId;
}

function findRelationshipLinks(model: Model, fromId: string, rule: ImpactRule): ImpactLink[] {
  const links: ImpactLink[] = [];
  const origins = [{ id: fromId, path: [] as Relationship[] }];
  for (const { id, path } of origins) {
    for (const relationship of getAttachedRelationships(model, id)) {
      if (!isFollowedFrom(relationship, id, rule)) continue;
      const end = model.elements.get(getOtherEndId(relationship, id));
      if (!end || end.id === fromId) continue;
      const relationships = path.concat(relationship);
      if (!isJunctionType(end.type)) links.push({ fromId, toId: end.id, relationships });
      else if (!origins.some((origin) => origin.id === end.id))
        origins.push({ id: end.id, path: relationships });
    }
  }
  return links;
}

/** The nearest elements that are drawn inside `node`, or around it. Visual groups are passed through. */
function findNestingNeighborIds(model: Model, node: ViewNode, rule: ImpactRule): string[] {
  const parent = node.parentId === undefined ? undefined : model.nodes.get(node.parentId);
  const parents = parent ? [parent] : [];
  const neighbors = rule.direction === 'affects' ? getChildNodes(model, node.id) : parents;
  return neighbors.flatMap(
    (neighbor) => neighbor.elementId ?? findNestingNeighborIds(model, neighbor, rule),
  );
}

/** An element that is drawn inside another counts as its part, unless a relationship joins them. */
function findNestingLinks(model: Model, fromId: string, rule: ImpactRule): ImpactLink[] {
  const links: ImpactLink[] = [];
  for (const node of getElementNodes(model, fromId)) {
    for (const toId of findNestingNeighborIds(model, node, rule)) {
      const type = model.elements.get(toId)?.type;
      const isRelated = getAttachedRelationships(model, toId).some(
        (relationship) => getOtherEndId(relationship, toId) === fromId,
      );
      if (type && !isJunctionType(type) && toId !== fromId && !isRelated)
        links.push({ fromId, toId, relationships: [] });
    }
  }
  return links;
}

/** The steps that `rule` takes from the element `fromId`. */
export function findImpactLinks(model: Model, fromId: string, rule: ImpactRule): ImpactLink[] {
  const links = findRelationshipLinks(model, fromId, rule);
  return rule.kinds.includes('structure')
    ? links.concat(findNestingLinks(model, fromId, rule))
    : links;
}
