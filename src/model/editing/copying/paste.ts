import { translatePoint, type Point } from '../../../geometry/bounds';
import type { Command } from '../../commands/command';
import { reverseConnection } from '../../commands/connectionFollowing';
import { createId } from '../../ids';
import type { Model, ViewConnection, ViewNode } from '../../records';
import type { ClipboardContent } from './clipboard';
import { detachProperties, PastedConcepts } from './pastedConcepts';

export interface PastePlacement {
  viewId: string;
  /** The top-left corner of the pasted content. */
  position: Point;
  parentId?: string;
}

/** What a paste knows about its source and its target. */
interface Paste {
  model: Model;
  content: ClipboardContent;
  concepts: PastedConcepts;
  viewId: string;
  offset: Point;
  /** The id of each pasted node or connection, by the id of the copied one. */
  itemIds: Map<string | undefined, string>;
}

/** A link to a view that the target model lacks keeps the view's name as its label. */
function copyViewItem<Item extends ViewNode | ViewConnection>(paste: Paste, item: Item): Item {
  const { model, content, concepts, viewId, itemIds } = paste;
  const id = createId();
  itemIds.set(item.id, id);
  const copy = { ...item, id, viewId };
  if (!concepts.isSameCanvas) {
    copy.additionalViewIds = undefined;
    copy.properties = item.properties && detachProperties(item.properties);
  }
  const linkedId = item.referencedViewId;
  if (linkedId === undefined || (concepts.isSameCanvas && model.views.has(linkedId))) return copy;
  const label = item.label || (content.model.views.get(linkedId)?.name ?? '');
  return { ...copy, referencedViewId: undefined, label };
}

function copyNodes(paste: Paste, outerParentId: string | undefined): ViewNode[] {
  const { content, concepts, offset, itemIds } = paste;
  // A child can be stacked below its parent, so every id is known before a parent is looked up.
  const copies = content.nodes.map((node) => copyViewItem(paste, node));
  return copies.map((node) => ({
    ...node,
    ...translatePoint(node, offset),
    elementId: concepts.ids.get(node.elementId),
    parentId: itemIds.get(node.parentId) ?? outerParentId,
    conceptId:
      concepts.ids.get(node.conceptId) ?? (concepts.isSameCanvas ? node.conceptId : undefined),
  }));
}

/** A connection is left out with its relationship, and so is one that ends on it. */
function copyConnections(paste: Paste): ViewConnection[] {
  const { content, concepts, offset, itemIds } = paste;
  const isEndLeftOut = (id: string | undefined) => id !== undefined && !itemIds.has(id);
  return content.connections.flatMap((connection) => {
    const { relationshipId, sourceId, targetId, sourceAttachment, targetAttachment } = connection;
    if (relationshipId !== undefined && !concepts.ids.has(relationshipId)) return [];
    if (isEndLeftOut(sourceId) || isEndLeftOut(targetId)) return [];
    const copy = {
      ...copyViewItem(paste, connection),
      relationshipId: concepts.ids.get(relationshipId),
      sourceId: itemIds.get(sourceId),
      targetId: itemIds.get(targetId),
      joints: connection.joints.map((joint) => translatePoint(joint, offset)),
      sourceAttachment: sourceAttachment && translatePoint(sourceAttachment, offset),
      targetAttachment: targetAttachment && translatePoint(targetAttachment, offset),
    };
    return concepts.reversedIds.has(relationshipId) ? reverseConnection(copy) : copy;
  });
}

/**
 * An element that the target canvas has and the target view lacks is shown again. Any other element
 * is copied. `nodeIds` are the pasted nodes that are not nested in another pasted node.
 */
export function buildPasteCommands(
  model: Model,
  content: ClipboardContent,
  { viewId, position, parentId }: PastePlacement,
): { commands: Command[]; nodeIds: string[] } {
  const concepts = new PastedConcepts(model, content, viewId);
  const offset = { x: position.x - content.bounds.x, y: position.y - content.bounds.y };
  const paste: Paste = { model, content, concepts, viewId, offset, itemIds: new Map() };
  const nodes = copyNodes(paste, parentId);
  const imageIds = [
    ...nodes.map(({ style }) => style?.imageId),
    ...concepts.newSpecializations.map(({ imageId }) => imageId),
  ];
  const command: Command = {
    type: 'insertCopies',
    images: imageIds.flatMap((id) => content.model.images.get(id) ?? []),
    specializations: concepts.newSpecializations,
    elements: concepts.newElements,
    relationships: concepts.newRelationships,
    nodes,
    connections: copyConnections(paste),
  };
  const roots = nodes.filter((node) => node.parentId === parentId);
  return { commands: [command], nodeIds: roots.map(({ id }) => id) };
}
