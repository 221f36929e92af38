import { defineDerivedValue, type TableUpdate } from '../../model/collections/derivedValues';
import type { MapChanges } from '../../model/collections/persistentMap';
import type { Model, Relationship } from '../../model/records';
import {
  getDependencyKind,
  getEffectDirection,
  type DependencyKind,
  type ImpactDirection,
} from './impactRule';

/** A dependency, as seen from one of its ends. */
export interface DependencyEdge {
  toId: string;
  toIndex: number;
  kind: DependencyKind;
  /** Undefined for a nesting. */
  relationship?: Relationship;
  /** The next edge that leaves the same element. */
  next?: DependencyEdge;
}

/** The relationships as adjacency lists, so that a search looks up no id. */
interface DependencyGraph {
  direction: ImpactDirection;
  /** Only ever extended, so the graphs of all versions of a table share it. */
  indexesById: Map<string, number>;
  /** The first edge that leaves each element, by its index. */
  firstEdges: (DependencyEdge | undefined)[];
}

/** The index of the element `id`. An element that has none gets the next one. */
export function ensureIndex({ indexesById }: DependencyGraph, id: string): number {
  let index = indexesById.get(id);
  if (index === undefined) indexesById.set(id, (index = indexesById.size));
  return index;
}

/** Puts the relationship's edges first in their lists. One that ends on a relationship has none. */
function addEdges(
  graph: DependencyGraph,
  table: Model['relationships'],
  relationship: Relationship,
): void {
  const kind = getDependencyKind(relationship);
  if (!kind || table.has(relationship.sourceId) || table.has(relationship.targetId)) return;
  const { direction, firstEdges } = graph;
  const fromId = direction === 'affects' ? relationship.sourceId : relationship.targetId;
  const toId = direction === 'affects' ? relationship.targetId : relationship.sourceId;
  const fromIndex = ensureIndex(graph, fromId);
  const toIndex = ensureIndex(graph, toId);
  const effectDirection = getEffectDirection(relationship);
  if (effectDirection !== 'backward')
    firstEdges[fromIndex] = { toId, toIndex, kind, relationship, next: firstEdges[fromIndex] };
  if (effectDirection !== 'forward') {
    const next = firstEdges[toIndex];
    firstEdges[toIndex] = { toId: fromId, toIndex: fromIndex, kind, relationship, next };
  }
}

/** Removes the edges of `changes` from one list. It copies the others, because earlier graphs share them. */
function removeEdges(
  graph: DependencyGraph,
  endId: string,
  changes: MapChanges<Relationship>,
): void {
  const index = ensureIndex(graph, endId);
  const keptEdges: DependencyEdge[] = [];
  for (let edge = graph.firstEdges[index]; edge; edge = edge.next)
    if (!edge.relationship || !changes.has(edge.relationship.id)) keptEdges.push(edge);
  graph.firstEdges[index] = keptEdges.reduceRight<DependencyEdge | undefined>(
    (next, edge) => ({ ...edge, next }),
    undefined,
  );
}

function createGraph(table: Model['relationships'], direction: ImpactDirection): DependencyGraph {
  const graph: DependencyGraph = { direction, indexesById: new Map(), firstEdges: [] };
  [...table.values()].reverse().forEach((relationship) => addEdges(graph, table, relationship));
  return graph;
}

function updateGraph(
  previousGraph: DependencyGraph,
  { previousTable, table, changes }: TableUpdate<Relationship>,
): DependencyGraph {
  const graph = { ...previousGraph, firstEdges: previousGraph.firstEdges.slice() };
  const previousEndIds = new Set<string>();
  for (const id of changes.keys()) {
    const previous = previousTable.get(id);
    if (previous) previousEndIds.add(previous.sourceId).add(previous.targetId);
  }
  for (const endId of previousEndIds) removeEdges(graph, endId, changes);
  changes.forEach((relationship) => relationship && addEdges(graph, table, relationship));
  return graph;
}

function defineGraph(direction: ImpactDirection) {
  return defineDerivedValue<Relationship, DependencyGraph>({
    create: (table) => createGraph(table, direction),
    update: updateGraph,
  });
}

const GRAPH_GETTERS = { affects: defineGraph('affects'), needs: defineGraph('needs') };

/** Built on first use. From then on an edit updates only the lists of the changed relationships. */
export function getDependencyGraph(model: Model, direction: ImpactDirection): DependencyGraph {
  return GRAPH_GETTERS[direction](model.relationships);
}
