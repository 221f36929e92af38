import { getUnionBounds, type Bounds } from '../../../geometry/bounds';
import { findNestedAppearances } from '../../queries/nestedRelationships';
import {
  collectSubtreeIds,
  getAttachedConnections,
  getAttachedRelationships,
} from '../../queries/queries';
import type { Model, Relationship, ViewConnection, ViewNode } from '../../records';

/** Copied view items. `model` is immutable, so they outlive later edits and their canvas. */
export interface ClipboardContent {
  model: Model;
  viewId: string;
  /** In stacking order. */
  nodes: readonly ViewNode[];
  /** A connection comes after any connection that it ends on. */
  connections: readonly ViewConnection[];
  /** Those that the connections or the nesting of the nodes show, in the same order. */
  relationships: readonly Relationship[];
  bounds: Bounds;
}

/** The connections between `nodes`, and between those connections. An imported line can lack an end. */
function collectConnections(model: Model, nodes: readonly ViewNode[]): ViewConnection[] {
  const itemIds = new Set(nodes.map(({ id }) => id));
  const isCopied = (endId: string | undefined) => endId === undefined || itemIds.has(endId);
  const connections: ViewConnection[] = [];
  for (const itemId of itemIds) {
    for (const connection of getAttachedConnections(model, itemId)) {
      const { id, sourceId, targetId } = connection;
      if (itemIds.has(id) || !isCopied(sourceId) || !isCopied(targetId)) continue;
      itemIds.add(id);
      connections.push(connection);
    }
  }
  return connections;
}

function collectNestedRelationships(model: Model, nodes: readonly ViewNode[]): Relationship[] {
  const nodeIds = new Set<string | undefined>(nodes.map(({ id }) => id));
  return nodes.flatMap((node) =>
    node.elementId !== undefined && nodeIds.has(node.parentId)
      ? getAttachedRelationships(model, node.elementId).filter((relationship) =>
          findNestedAppearances(model, relationship).includes(node),
        )
      : [],
  );
}

/** The nodes among `itemIds` with their descendants, and what relates them on their view. */
export function copyItems(model: Model, itemIds: readonly string[]): ClipboardContent | undefined {
  const nodes = [
    ...collectSubtreeIds(
      model,
      itemIds.filter((id) => model.nodes.has(id)),
    ),
  ]
    .flatMap((id) => model.nodes.get(id) ?? [])
    .sort((first, second) => first.zIndex - second.zIndex);
  const viewId = nodes[0]?.viewId;
  const bounds = getUnionBounds(nodes);
  if (viewId === undefined || !bounds) return undefined;

  const connections = collectConnections(model, nodes);
  const drawnRelationships = connections
    .flatMap(({ relationshipId }) => relationshipId ?? [])
    .flatMap((id) => model.relationships.get(id) ?? []);
  const relationships = [
    ...new Set([...collectNestedRelationships(model, nodes), ...drawnRelationships]),
  ];
  return { model, viewId, nodes, connections, relationships, bounds };
}
