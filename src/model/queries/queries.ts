import { ELEMENT_DEFINITIONS } from '../../notation/elementTypes';
import { RELATIONSHIP_DEFINITIONS } from '../../notation/relationshipTypes';
import {
  TABLE_NAMES,
  type Element,
  type Model,
  type Relationship,
  type TableName,
  type View,
  type ViewConnection,
  type ViewNode,
} from '../records';
import { findReferrers } from './references';

export function findTableName(model: Model, id: string): TableName | undefined {
  return TABLE_NAMES.find((table) => model[table].has(id));
}

export function getSortedViews(model: Pick<Model, 'views'>): View[] {
  return [...model.views.values()].sort((first, second) => first.sortIndex - second.sortIndex);
}

export function getFirstView(model: Model): View {
  const [view] = getSortedViews(model);
  if (!view) throw new RangeError(`model ${model.canvas.id} must have at least one view`);
  return view;
}

export function getViewNodes(model: Model, viewId: string): ViewNode[] {
  return findReferrers(model.nodes, viewId).filter((node) => node.viewId === viewId);
}

export function getViewConnections(model: Model, viewId: string): ViewConnection[] {
  return findReferrers(model.connections, viewId).filter(
    (connection) => connection.viewId === viewId,
  );
}

export function getChildNodes(model: Model, nodeId: string): readonly ViewNode[] {
  return findReferrers(model.nodes, nodeId);
}

/** The nodes that show the element, in all views. */
export function getElementNodes(
  model: Pick<Model, 'nodes'>,
  elementId: string,
): readonly ViewNode[] {
  return findReferrers(model.nodes, elementId);
}

/** The relationships that start or end on an element or a relationship. */
export function getAttachedRelationships(model: Model, conceptId: string): readonly Relationship[] {
  return findReferrers(model.relationships, conceptId);
}

/** The connections that start or end on a node or a connection. */
export function getAttachedConnections(
  model: Model,
  viewItemId: string,
): readonly ViewConnection[] {
  return findReferrers(model.connections, viewItemId);
}

/** The connections that show the relationship, in all views. */
export function getRelationshipConnections(
  model: Model,
  relationshipId: string,
): readonly ViewConnection[] {
  return findReferrers(model.connections, relationshipId);
}

/** `nodeIds` and the ids of all nodes nested in them. */
export function collectSubtreeIds(model: Model, nodeIds: Iterable<string>): Set<string> {
  const ids = new Set(nodeIds);
  for (const id of ids) {
    for (const child of getChildNodes(model, id)) ids.add(child.id);
  }
  return ids;
}

/** The id of the element or relationship that a node or connection shows. */
export function getConceptId(model: Model, viewItemId: string | undefined): string | undefined {
  return (
    model.nodes.get(viewItemId)?.elementId ?? model.connections.get(viewItemId)?.relationshipId
  );
}

/** An imported element can have a blank name, which is stored as it is and shown as its type. */
export function getElementDisplayName(element: Element): string {
  return element.name.trim() || ELEMENT_DEFINITIONS[element.type].label;
}

export function getViewDisplayName(view: View): string {
  return view.name.trim() || 'View';
}

export function getConceptDisplayName(model: Model, conceptId: string): string {
  const element = model.elements.get(conceptId);
  if (element) return getElementDisplayName(element);
  const relationship = model.relationships.get(conceptId);
  if (!relationship) throw new RangeError(`conceptId ${conceptId} is not in the model`);
  return relationship.name.trim() || RELATIONSHIP_DEFINITIONS[relationship.type].label;
}
