import { reverseConnection } from '../commands/connectionFollowing';
import { isSameValue } from '../comparison/isSameValue';
import { findRecordsWithInvalidParent } from '../queries/integrity';
import { getConceptId } from '../queries/queries';
import type { Model, Relationship, ViewConnection } from '../records';
import type { Sides } from './planMerge';
import type { WorkingModel } from './workingModel';

/** Archi makes its standard folders by itself, so a file does not list them among its changes. */
function addSectionFolders(result: WorkingModel, theirs: Model): void {
  for (const { parentId } of [...result.folders.values()]) {
    const parent = theirs.folders.get(parentId);
    if (parent?.section && !result.folders.has(parent.id)) result.folders.set(parent.id, parent);
  }
}

/** Clears each parent and view link whose target was not accepted, and breaks parent cycles. */
export function clearOptionalReferences(result: WorkingModel, theirs: Model): void {
  const { nodes, connections, folders, views } = result;
  addSectionFolders(result, theirs);
  for (const folder of findRecordsWithInvalidParent(folders, () => true))
    folders.set(folder.id, { ...folder, parentId: undefined });
  for (const node of findRecordsWithInvalidParent(
    nodes,
    (parent, child) => parent.viewId === child.viewId,
  ))
    nodes.set(node.id, { ...node, parentId: undefined });

  function unlinkViews<Item extends { label: string; referencedViewId?: string }>(
    items: Map<string, Item>,
  ): void {
    items.forEach((item, id) => {
      if (item.referencedViewId === undefined || views.has(item.referencedViewId)) return;
      const label = item.label || (theirs.views.get(item.referencedViewId)?.name ?? '');
      items.set(id, { ...item, label, referencedViewId: undefined });
    });
  }

  unlinkViews(nodes);
  unlinkViews(connections);
}

/** The concepts at the ends of a connection, and then those at the ends of its relationship. */
function listEndIds(model: Model, connectionId: string): (string | undefined)[] {
  const connection = model.connections.get(connectionId);
  const relationship = model.relationships.get(connection?.relationshipId);
  if (!relationship || !connection?.sourceId || !connection.targetId) return [];
  const shownIds = [connection.sourceId, connection.targetId].map((id) => getConceptId(model, id));
  return [...shownIds, relationship.sourceId, relationship.targetId];
}

/** `connection` between items that show the ends of `relationship`, or undefined when its view lacks one. */
function followRelationship(
  result: WorkingModel,
  connection: ViewConnection,
  relationship: Relationship,
  deletedIds: ReadonlySet<string>,
): ViewConnection | undefined {
  const followed = { ...connection };
  for (const end of ['source', 'target'] as const) {
    const conceptId = relationship[`${end}Id`];
    if (getConceptId(result, connection[`${end}Id`] ?? '') === conceptId) continue;
    // The smallest id, so that both sides choose the same node.
    const [nodeId] = [...result.nodes.values()]
      .filter(({ viewId, elementId }) => viewId === connection.viewId && elementId === conceptId)
      .map(({ id }) => id)
      .filter((id) => !deletedIds.has(id))
      .sort();
    if (nodeId === undefined) return undefined;
    followed[`${end}Id`] = nodeId;
    followed[`${end}Attachment`] = undefined;
  }
  return followed;
}

/**
 * Makes each connection follow a relationship that the other side reversed or reconnected. Returns
 * the ids of those that cannot. A mismatch that one side has by itself was imported, and stays.
 */
export function matchConnectionEnds(
  result: WorkingModel,
  { ours, theirs }: Sides,
  deletedIds: ReadonlySet<string>,
): string[] {
  const mismatchedIds: string[] = [];
  result.connections.forEach((connection, id) => {
    const relationship = result.relationships.get(connection.relationshipId);
    if (!relationship || !connection.sourceId || !connection.targetId) return;
    const sourceId = getConceptId(result, connection.sourceId);
    const targetId = getConceptId(result, connection.targetId);
    if (sourceId === relationship.sourceId && targetId === relationship.targetId) return;
    if ([ours, theirs].some((side) => isSameValue(listEndIds(side, id), listEndIds(result, id))))
      return;
    const followed =
      sourceId === relationship.targetId && targetId === relationship.sourceId
        ? reverseConnection(connection)
        : followRelationship(result, connection, relationship, deletedIds);
    if (followed) result.connections.set(id, followed);
    else mismatchedIds.push(id);
  });
  return mismatchedIds;
}
