import { ELEMENT_DEFINITIONS, isElementType } from '../../notation/elementTypes';
import { RELATIONSHIP_DEFINITIONS } from '../../notation/relationshipTypes';
import type { ModelPair } from '../comparison/changes';
import { getComparedRecord, type RecordReference } from '../comparison/differences';
import {
  getDefinitionName,
  getNamedDefinitions,
  getNamedProperties,
  getPropertyName,
  type Field,
} from '../comparison/fields';
import { getFolderPath } from '../folders/folderTree';
import { getConceptDisplayName } from '../queries/queries';
import type {
  Element,
  Folder,
  Model,
  PropertyDefinition,
  Relationship,
  View,
  ViewNode,
} from '../records';
import { truncateText } from './wording';

const MAX_VALUE_LENGTH = 60;

const FIELD_LABELS: Partial<Record<Field, string>> = {
  name: 'Name',
  description: 'Description',
  label: 'Text',
  type: 'Type',
  ends: 'Ends',
  accessType: 'Access',
  influenceModifier: 'Strength',
  isDirected: 'Direction',
  folderId: 'Folder',
  position: 'Folder',
  specializationId: 'Specialization',
  viewpoint: 'Viewpoint',
  colorPropertyName: 'Colour by property',
  colorAggregation: 'Colour of containers',
  referencedViewId: 'Linked view',
  elementId: 'Element',
  propertyOrder: 'Order of the properties',
  viewOrder: 'Order of the views',
};

const ACCESS_LABELS = {
  access: 'Access',
  read: 'Read',
  write: 'Write',
  readWrite: 'Read and write',
};

const DEFINITION_TYPE_LABELS: Partial<Record<PropertyDefinition['type'], string>> = {
  string: 'text',
  boolean: 'yes or no',
};

type WordedKeys = Partial<
  Omit<Relationship & View, 'type' | 'kind'> &
    Pick<Element | Relationship, 'type'> &
    Pick<Folder, 'parentId'> &
    Pick<ViewNode, 'label' | 'elementId' | 'referencedViewId'>
>;

export function getFieldLabel(field: Field): string {
  const definedName = getDefinitionName(field);
  if (definedName !== undefined) return `Definition of ${definedName}`;
  return getPropertyName(field) ?? FIELD_LABELS[field] ?? 'Other details';
}

function formatFolderPath(model: Model, folderId: string | undefined): string {
  const names = getFolderPath(model.folders, folderId).map(({ name }) => name);
  return names.join(' / ') || 'Top level';
}

function formatDefinition({ type, description }: PropertyDefinition): string {
  const label = DEFINITION_TYPE_LABELS[type] ?? type;
  return description ? `${label} (${description})` : label;
}

function formatKnownField(model: Model, record: WordedKeys, field: Field): string | undefined {
  const { type, sourceId, targetId, elementId } = record;
  switch (field) {
    case 'name':
    case 'description':
    case 'label':
    case 'influenceModifier':
    case 'viewpoint':
    case 'colorPropertyName':
    case 'colorAggregation':
      return record[field] ?? '';
    case 'type':
      return (
        type &&
        (isElementType(type) ? ELEMENT_DEFINITIONS[type] : RELATIONSHIP_DEFINITIONS[type]).label
      );
    case 'ends':
      return [sourceId, targetId].map((id) => id && getConceptDisplayName(model, id)).join(' → ');
    case 'accessType':
      return ACCESS_LABELS[record.accessType ?? 'access'];
    case 'isDirected':
      return record.isDirected ? 'Directed' : 'Undirected';
    case 'folderId':
      return formatFolderPath(model, record.folderId);
    case 'position':
      return formatFolderPath(model, record.parentId);
    case 'specializationId':
      return model.specializations.get(record.specializationId)?.name ?? '';
    case 'referencedViewId':
      return model.views.get(record.referencedViewId)?.name ?? '';
    case 'elementId':
      return elementId && getConceptDisplayName(model, elementId);
    default:
      return undefined;
  }
}

/** The whole value as text: empty when there is none, and undefined for a field without a text form. */
export function formatFieldValue(
  model: Model,
  reference: RecordReference,
  field: Field,
): string | undefined {
  const record = getComparedRecord(model, reference);
  if (!record) return undefined;
  const definedName = getDefinitionName(field);
  if (definedName !== undefined)
    return getNamedDefinitions(record, definedName).map(formatDefinition).join(', ');
  const name = getPropertyName(field);
  if (name === undefined) return formatKnownField(model, record, field);
  return getNamedProperties(record, name)
    .map(({ value }) => value)
    .join(', ');
}

export function shortenValue(value: string): string {
  return truncateText(value.trim().replace(/\s+/g, ' '), MAX_VALUE_LENGTH);
}

function isReversed({ before, after }: ModelPair, relationshipId: string): boolean {
  const previous = before.relationships.get(relationshipId);
  const next = after.relationships.get(relationshipId);
  return previous?.sourceId === next?.targetId && previous?.targetId === next?.sourceId;
}

/** "Renamed from Process order", "Owner: Finance to Finance IT". */
export function describeFieldChange(
  models: ModelPair,
  reference: RecordReference,
  field: Field,
): string {
  const label = getFieldLabel(field);
  const previous = formatFieldValue(models.before, reference, field);
  const next = formatFieldValue(models.after, reference, field);
  if (previous === undefined || next === undefined) return `${label} changed`;
  if (field === 'ends')
    return isReversed(models, reference.id) ? 'Reversed' : `Reconnected from ${previous}`;
  if (previous === next) return `${label} changed`;

  if (field === 'name') return previous ? `Renamed from ${shortenValue(previous)}` : 'Name added';
  if (field === 'description' && previous && next) return 'Description changed';
  if (field === 'description') return next ? 'Description added' : 'Description removed';
  if (next === '') return `${label} removed`;
  if (previous === '') return `${label} set to ${shortenValue(next)}`;
  return `${label}: ${shortenValue(previous)} to ${shortenValue(next)}`;
}
