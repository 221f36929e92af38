import { ELEMENT_DEFINITIONS } from '../../../notation/elementTypes';
import { RELATIONSHIP_DEFINITIONS } from '../../../notation/relationshipTypes';
import {
  getAttachedConnections,
  getAttachedRelationships,
  getConceptId,
} from '../../queries/queries';
import type { Model, Property, ViewConnection, ViewNode } from '../../records';
import { isViewReference } from '../styleDefaults';

type ViewItem = ViewNode | ViewConnection;

/** What a label expression can read from a record. */
export interface LabelSubject {
  typeLabel: string;
  name: string;
  description: string;
  properties?: readonly Property[];
  specializationId?: string;
  /** The text of a note. */
  content?: string;
}

const LINK_PREFIX = /^([a-z]+):(source|target)$/;

function findRecordSubject(model: Model, id: string | undefined): LabelSubject | undefined {
  const element = model.elements.get(id);
  if (element) return { ...element, typeLabel: ELEMENT_DEFINITIONS[element.type].label };
  const relationship = model.relationships.get(id);
  if (relationship)
    return { ...relationship, typeLabel: RELATIONSHIP_DEFINITIONS[relationship.type].label };
  const view = model.views.get(id);
  if (view) return { ...view, typeLabel: 'View' };
  const folder = model.folders.get(id);
  return folder && { ...folder, typeLabel: 'Folder' };
}

/** The id of the element, relationship or view that a node or connection stands for. */
function getShownRecordId(model: Model, itemId: string): string | undefined {
  const node = model.nodes.get(itemId);
  return node && isViewReference(model, node) ? node.referencedViewId : getConceptId(model, itemId);
}

function findItemSubject(model: Model, itemId: string | undefined): LabelSubject | undefined {
  if (itemId === undefined) return undefined;
  const shownSubject = findRecordSubject(model, getShownRecordId(model, itemId));
  const node = model.nodes.get(itemId);
  const item = node ?? model.connections.get(itemId);
  if (shownSubject || !item) return shownSubject;
  const { label, description, properties } = item;
  if (node?.kind === 'note')
    return { typeLabel: 'Note', name: '', content: label, description, properties };
  return { typeLabel: node ? 'Group' : 'Connection', name: label, description, properties };
}

function findFolderSubject(model: Model, id: string | undefined): LabelSubject | undefined {
  const record = model.elements.get(id) ?? model.relationships.get(id) ?? model.views.get(id);
  return findRecordSubject(model, record?.folderId);
}

/**
 * `serving:source` is the source of the first serving relationship that ends on the item, on its
 * view or else in the model. `connection:source` follows a plain line.
 */
function findLinkedSubject(model: Model, itemId: string, prefix: string): LabelSubject | undefined {
  const [, linkType, end] = LINK_PREFIX.exec(prefix) ?? [];
  const nearEnd = end === 'source' ? 'targetId' : 'sourceId';
  const farEnd = end === 'source' ? 'sourceId' : 'targetId';
  const connection = getAttachedConnections(model, itemId).find(
    (candidate) =>
      candidate[nearEnd] === itemId &&
      (model.relationships.get(candidate.relationshipId)?.type ?? 'connection') === linkType,
  );
  if (connection) return findItemSubject(model, connection[farEnd]);
  const conceptId = getConceptId(model, itemId);
  if (conceptId === undefined) return undefined;
  const relationship = getAttachedRelationships(model, conceptId).find(
    (candidate) => candidate[nearEnd] === conceptId && candidate.type === linkType,
  );
  return findRecordSubject(model, relationship?.[farEnd]);
}

/** The record that a field with this prefix reads, in the label of `item`. */
export function findLabelSubject(
  model: Model,
  item: ViewItem,
  prefix: string,
): LabelSubject | undefined {
  const connection = model.connections.get(item.id);
  switch (prefix) {
    case '':
      return findItemSubject(model, item.id);
    case 'model':
      return { ...model.canvas, typeLabel: 'Model' };
    case 'view':
      return findRecordSubject(model, item.viewId);
    case 'mfolder':
      return findFolderSubject(model, getShownRecordId(model, item.id));
    case 'vfolder':
      return findFolderSubject(model, item.viewId);
    case 'parent':
      return (
        findItemSubject(model, connection?.sourceId ?? model.nodes.get(item.id)?.parentId) ??
        findRecordSubject(model, item.viewId)
      );
    case 'source':
      return findItemSubject(model, connection?.sourceId);
    case 'target':
      return findItemSubject(model, connection?.targetId);
    default:
      return findLinkedSubject(model, item.id, prefix);
  }
}
