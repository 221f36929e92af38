import { defineTableIndex } from '../../model/collections/tableIndex';
import type { Element, Model, Relationship } from '../../model/records';
import { isJunctionType } from '../../notation/elementTypes';
import { ensureIndex, getDependencyGraph, type DependencyEdge } from './dependencyGraph';
import type { ImpactRule } from './impactRule';
import { areRelated, getNestings } from './nestings';

/** An element that the search reached, and the end of a shortest path to it. */
export interface ImpactEntry {
  elementId: string;
  /** In the dependency graph. */
  index: number;
  /** The number of steps from the subject. A junction has the depth of the element before it. */
  depth: number;
  isJunction: boolean;
  /** Undefined for the subject. */
  previous?: ImpactEntry;
  /** From `previous`. Undefined for a nesting. */
  relationship?: Relationship;
}

export interface Impact {
  subjectId: string;
  rule: ImpactRule;
  /** The nearest first. It holds neither the subject nor a junction. */
  entries: readonly ImpactEntry[];
  /** Also finds the subject, and a junction that was passed. */
  findEntry(elementId: string | undefined): ImpactEntry | undefined;
}

const JUNCTION_KEY = 'junction';
const getJunctionIndex = defineTableIndex<Element>(({ type }) =>
  isJunctionType(type) ? [JUNCTION_KEY] : [],
);

export function getJunctions(model: Model): readonly Element[] {
  return getJunctionIndex(model.elements).get(JUNCTION_KEY) ?? [];
}

/** What the element `subjectId` affects, or needs. The search is breadth first. */
export function traceImpact(model: Model, subjectId: string, rule: ImpactRule): Impact {
  const { direction, kinds, maxDepth } = rule;
  const graph = getDependencyGraph(model, direction);
  const { firstEdges, indexesById } = graph;
  const nestings = kinds.includes('structure') ? getNestings(model.nodes)[direction] : undefined;
  const junctionFlags = new Array<boolean | undefined>(indexesById.size);
  for (const { id } of getJunctions(model)) junctionFlags[ensureIndex(graph, id)] = true;
  const entriesByIndex = new Array<ImpactEntry | undefined>(indexesById.size);
  const entries: ImpactEntry[] = [];

  function followEdges(previous: ImpactEntry, firstEdge: DependencyEdge | undefined): void {
    for (let edge = firstEdge; edge; edge = edge.next) {
      const index = edge.toIndex;
      if (entriesByIndex[index] || !kinds.includes(edge.kind)) continue;
      const isJunction = junctionFlags[index] === true;
      const depth = isJunction ? previous.depth : previous.depth + 1;
      const { toId: elementId, relationship } = edge;
      const entry = { elementId, index, depth, isJunction, previous, relationship };
      entriesByIndex[index] = entry;
      if (isJunction) followEdges(entry, firstEdges[index]);
      else entries.push(entry);
    }
  }

  /** An element that is drawn inside another counts as its part, unless a relationship joins them. */
  function followNestings(previous: ImpactEntry, neighborIds: readonly string[]): void {
    for (const toId of neighborIds) {
      const toIndex = ensureIndex(graph, toId);
      if (entriesByIndex[toIndex] || junctionFlags[toIndex]) continue;
      if (!areRelated(model, toId, previous.elementId))
        followEdges(previous, { toId, toIndex, kind: 'structure' });
    }
  }

  const index = ensureIndex(graph, subjectId);
  let entry: ImpactEntry | undefined = { elementId: subjectId, index, depth: 0, isJunction: false };
  entriesByIndex[index] = entry;
  for (let nextIndex = 0; entry && entry.depth !== maxDepth; entry = entries[nextIndex++]) {
    const firstEdge = firstEdges[entry.index];
    if (firstEdge) followEdges(entry, firstEdge);
    const neighborIds = nestings?.get(entry.elementId);
    if (neighborIds) followNestings(entry, neighborIds);
  }

  function findEntry(elementId: string | undefined): ImpactEntry | undefined {
    const entryIndex = elementId === undefined ? undefined : indexesById.get(elementId);
    return entryIndex === undefined ? undefined : entriesByIndex[entryIndex];
  }
  return { subjectId, rule, entries, findEntry };
}
