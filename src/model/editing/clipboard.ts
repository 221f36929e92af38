import { getUnionBounds, translatePoint, type Bounds, type Point } from '../../geometry/bounds';
import type { Command, ConceptFields, NodeContent } from '../commands/command';
import { createId } from '../ids';
import { MAX_NAME_LENGTH } from '../limits';
import { collectSubtreeIds, getAttachedConnections, getElementNodes } from '../queries/queries';
import type { Element, Model, Relationship, ViewConnection, ViewNode } from '../records';

/** Copied view items. `model` is immutable, so they outlive later edits and their canvas. */
export interface ClipboardContent {
  model: Model;
  /** In stacking order. */
  nodes: readonly ViewNode[];
  /** A connection comes after any connection that it ends on. */
  connections: readonly ViewConnection[];
  bounds: Bounds;
}

export interface PastePlacement {
  /** The top-left corner of the pasted content. */
  position: Point;
  parentId?: string;
}

/** Maps the id of a copied record to the id of the record that stands for it in the target model. */
type IdMap = Map<string | undefined, string>;

/** The nodes among `itemIds` with their descendants, and the connections between them. */
export function copyItems(model: Model, itemIds: readonly string[]): ClipboardContent | undefined {
  const copiedIds: Set<string | undefined> = collectSubtreeIds(
    model,
    itemIds.filter((id) => model.nodes.has(id)),
  );
  const nodes = [...model.nodes.values()]
    .filter(({ id }) => copiedIds.has(id))
    .sort((first, second) => first.zIndex - second.zIndex);
  const bounds = getUnionBounds(nodes);
  if (!bounds) return undefined;

  const connections: ViewConnection[] = [];
  const pendingIds = nodes.map(({ id }) => id);
  for (const itemId of pendingIds) {
    for (const connection of getAttachedConnections(model, itemId)) {
      const { id, sourceId, targetId } = connection;
      if (copiedIds.has(id) || !copiedIds.has(sourceId) || !copiedIds.has(targetId)) continue;
      copiedIds.add(id);
      pendingIds.push(id);
      connections.push(connection);
    }
  }
  return { model, nodes, connections, bounds };
}

/** Property definitions belong to one canvas, so a copy's properties are identified by name. */
function copyConceptFields({
  name,
  description,
  properties,
}: Element | Relationship): ConceptFields {
  return { name, description, properties: properties.map(({ name, value }) => ({ name, value })) };
}

/** Elements of different types can share a name. */
function getNameKey({ type, name }: Pick<Element, 'type' | 'name'>): string {
  return `${type} ${name}`;
}

function getUnusedName(takenKeys: ReadonlySet<string>, { type, name }: Element): string {
  let candidate = name;
  for (let copyNumber = 1; takenKeys.has(getNameKey({ type, name: candidate })); copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' (copy)' : ` (copy ${copyNumber})`;
    candidate = name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}

function buildElementCommands(
  model: Model,
  content: ClipboardContent,
  viewId: string,
  ids: IdMap,
): Command[] {
  const isSameCanvas = model.canvas.id === content.model.canvas.id;
  const takenKeys = new Set([...model.elements.values()].map(getNameKey));
  return content.nodes.flatMap(({ elementId }): Command[] => {
    const element = elementId === undefined ? undefined : content.model.elements.get(elementId);
    if (!element || ids.has(element.id)) return [];
    const isOnView = getElementNodes(model, element.id).some((node) => node.viewId === viewId);
    if (isSameCanvas && model.elements.has(element.id) && !isOnView) {
      ids.set(element.id, element.id);
      return [];
    }
    const id = createId();
    ids.set(element.id, id);
    const fields = { ...copyConceptFields(element), name: getUnusedName(takenKeys, element) };
    return [{ type: 'createElement', id, elementType: element.type, fields }];
  });
}

function buildRelationshipCommands(model: Model, content: ClipboardContent, ids: IdMap): Command[] {
  return content.connections.flatMap(({ relationshipId }): Command[] => {
    const relationship = content.model.relationships.get(relationshipId ?? '');
    if (!relationship || ids.has(relationship.id)) return [];
    const sourceId = ids.get(relationship.sourceId) ?? relationship.sourceId;
    const targetId = ids.get(relationship.targetId) ?? relationship.targetId;
    const existing = model.relationships.get(relationship.id);
    if (existing?.sourceId === sourceId && existing.targetId === targetId) {
      ids.set(relationship.id, relationship.id);
      return [];
    }
    const id = createId();
    ids.set(relationship.id, id);
    const { type, accessType, influenceModifier, isDirected } = relationship;
    const fields = {
      ...copyConceptFields(relationship),
      accessType,
      influenceModifier,
      isDirected,
    };
    return [{ type: 'createRelationship', id, relationshipType: type, sourceId, targetId, fields }];
  });
}

function getNodeContent(model: Model, node: ViewNode, ids: IdMap): NodeContent {
  const elementId = ids.get(node.elementId);
  if (elementId !== undefined) return { kind: 'element', elementId };
  if (node.kind === 'group') return { kind: 'group' };
  return { kind: 'note', referencedViewId: model.views.get(node.referencedViewId ?? '')?.id };
}

/**
 * An element that the target canvas has and the target view lacks is shown again. Any other element
 * is copied. `nodeIds` are the pasted nodes that are not nested in another pasted node.
 */
export function buildPasteCommands(
  model: Model,
  content: ClipboardContent,
  { viewId, position, parentId }: PastePlacement & { viewId: string },
): { commands: Command[]; nodeIds: string[] } {
  const { nodes, connections, bounds } = content;
  const ids: IdMap = new Map([...nodes, ...connections].map(({ id }) => [id, createId()]));
  const getPastedId = (id: string | undefined) => ids.get(id) ?? '';
  const movePoint = (point: Point) =>
    translatePoint(point, { x: position.x - bounds.x, y: position.y - bounds.y });
  const getFields = ({ label, description, style }: ViewNode | ViewConnection) => ({
    label,
    description,
    style,
  });

  const commands: Command[] = [
    ...buildElementCommands(model, content, viewId, ids),
    ...buildRelationshipCommands(model, content, ids),
    ...nodes.map((node): Command => ({
      type: 'createNode',
      id: getPastedId(node.id),
      viewId,
      content: getNodeContent(model, node, ids),
      position: movePoint(node),
      size: node,
      fields: getFields(node),
    })),
    ...nodes.map((node): Command => ({
      type: 'setParent',
      ids: [getPastedId(node.id)],
      parentId: ids.get(node.parentId) ?? parentId,
    })),
    ...connections.map((connection): Command => ({
      type: 'createConnection',
      id: getPastedId(connection.id),
      viewId,
      sourceId: getPastedId(connection.sourceId),
      targetId: getPastedId(connection.targetId),
      relationshipId: ids.get(connection.relationshipId),
      fields: getFields(connection),
    })),
    // setGeometry does not snap, so off-grid items keep their relative positions.
    {
      type: 'setGeometry',
      nodes: nodes.map(({ id, x, y, width, height }) => ({
        id: getPastedId(id),
        ...movePoint({ x, y }),
        width,
        height,
      })),
      connections: connections.map(({ id, joints, sourceAttachment, targetAttachment }) => ({
        id: getPastedId(id),
        joints: joints.map(movePoint),
        sourceAttachment: sourceAttachment && movePoint(sourceAttachment),
        targetAttachment: targetAttachment && movePoint(targetAttachment),
      })),
    },
  ];
  const rootNodes = nodes.filter((node) => !ids.has(node.parentId));
  return { commands, nodeIds: rootNodes.map(({ id }) => getPastedId(id)) };
}
