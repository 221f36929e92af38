import { ELEMENT_DEFINITIONS } from '../../notation/elementTypes';
import { RELATIONSHIP_DEFINITIONS } from '../../notation/relationshipTypes';
import { getFolderDisplayName } from '../folders/folderTree';
import { MAX_NAME_LENGTH } from '../limits';
import { findNestedAppearances } from '../queries/nestedRelationships';
import { getNodeLabel } from '../appearance/labels/itemLabels';
import {
  getConceptDisplayName,
  getConceptId,
  getElementDisplayName,
  getElementNodes,
  getRelationshipConnections,
  getViewDisplayName,
} from '../queries/queries';
import { getViewElements } from '../queries/viewElements';
import type { Model, Relationship, ViewConnection, ViewNode } from '../records';
import { formatCount, getRelationshipPhrase, truncateText } from './wording';

export interface RecordSummary {
  title: string;
  typeLabel: string;
}

/** "Web shop serves Customer". */
export function formatRelationshipSentence(model: Model, relationship: Relationship): string {
  const sourceName = getConceptDisplayName(model, relationship.sourceId);
  const targetName = getConceptDisplayName(model, relationship.targetId);
  return `${sourceName} ${getRelationshipPhrase(relationship, 'outgoing')} ${targetName}`;
}

/** For a note, a group or a plain line. */
export function getViewItemTypeLabel(item: ViewNode | ViewConnection): string {
  if (!('kind' in item)) return 'Line';
  if (item.kind === 'group') return 'Group';
  if (item.style?.legend) return 'Legend';
  if (item.style?.figure === 'image') return 'Image';
  return item.referencedViewId === undefined ? 'Note' : 'Link to a view';
}

/** How a record of any table is named in a list. A node or connection stands for its concept. */
export function getRecordSummary(model: Model, recordId: string): RecordSummary {
  const id = getConceptId(model, recordId) ?? recordId;
  const element = model.elements.get(id);
  if (element) {
    const typeLabel = ELEMENT_DEFINITIONS[element.type].label;
    return { title: getElementDisplayName(element), typeLabel };
  }
  const relationship = model.relationships.get(id);
  if (relationship) {
    const sentence = formatRelationshipSentence(model, relationship);
    const name = relationship.name.trim();
    const typeLabel = RELATIONSHIP_DEFINITIONS[relationship.type].label;
    return { title: name ? `${name}: ${sentence}` : sentence, typeLabel };
  }
  const view = model.views.get(id);
  if (view) return { title: getViewDisplayName(view), typeLabel: 'View' };
  const folder = model.folders.get(id);
  if (folder) return { title: getFolderDisplayName(folder), typeLabel: 'Folder' };
  const specialization = model.specializations.get(id);
  if (specialization) return { title: specialization.name, typeLabel: 'Specialization' };

  const item = model.nodes.get(id) ?? model.connections.get(id);
  if (!item) throw new RangeError(`recordId ${recordId} is not in the model`);
  const typeLabel = getViewItemTypeLabel(item);
  const label = 'kind' in item ? getNodeLabel(model, item) : item.label;
  const title = label.trim() || typeLabel;
  return { title: title.replace(/\s+/g, ' '), typeLabel };
}

/** The record's title as a sentence quotes it. A long one, such as the text of a note, is cut. */
export function quoteRecordTitle(model: Model, recordId: string): string {
  return `“${truncateText(getRecordSummary(model, recordId).title, MAX_NAME_LENGTH)}”`;
}

/** One node or connection per view that shows the record, which is a concept or itself a view item. */
export function getAppearances(model: Model, recordId: string): (ViewNode | ViewConnection)[] {
  const item = model.nodes.get(recordId) ?? model.connections.get(recordId);
  if (item) return [item];
  const relationship = model.relationships.get(recordId);
  // The last item of a view wins, so a connection takes precedence over a nested node.
  const items = relationship
    ? [
        ...findNestedAppearances(model, relationship),
        ...getRelationshipConnections(model, recordId),
      ]
    : model.elements.has(recordId)
      ? getElementNodes(model, recordId)
      : [];
  return [...new Map(items.map((shown) => [shown.viewId, shown])).values()];
}

/** Where a jump to the record leads. For a view, its folder, unless that is the standard one. */
export function describeLocation(model: Model, recordId: string): string | undefined {
  const view = model.views.get(recordId);
  if (view) {
    const folder = model.folders.get(view.folderId);
    return folder && !folder.section ? getFolderDisplayName(folder) : undefined;
  }
  const [first, ...others] = getAppearances(model, recordId);
  if (!first) return 'Not in any view';
  if (others.length > 0) return formatCount(others.length + 1, 'view');
  return model.views.get(first.viewId)?.name;
}

/** "13 elements". An element that is drawn twice counts once. */
export function formatViewSize(model: Model, viewId: string): string {
  return formatCount(getViewElements(model, viewId).length, 'element');
}
