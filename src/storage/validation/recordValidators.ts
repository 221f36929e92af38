import type { RecordDiff } from '../../model/history/diff';
import {
  TABLE_NAMES,
  type Canvas,
  type Element,
  type Folder,
  type PropertyDefinition,
  type RecordsByTable,
  type Relationship,
  type Specialization,
  type TableName,
  type View,
  type ViewConnection,
  type ViewNode,
} from '../../model/records';
import { ELEMENT_TYPES } from '../../notation/elementTypes';
import { RELATIONSHIP_TYPES } from '../../notation/relationshipTypes';
import {
  isArchiExtras,
  isOrganizationItem,
  isPoint,
  isPropertyList,
  isXmlNode,
  LABELED_SHAPE,
  NAMED_SHAPE,
} from './fieldValidators';
import { isSavedTable } from './savedTableValidators';
import { isAggregation, isCategoryColor, isStyle } from './styleValidators';
import {
  arrayOf,
  isBoolean,
  isNumber,
  isObject,
  isString,
  objectOf,
  oneOf,
  optional,
  recordOf,
  type ObjectValidator,
} from './validator';

const NAMED_RECORD_SHAPE = {
  ...NAMED_SHAPE,
  properties: isPropertyList,
  archi: optional(isArchiExtras),
};

const CONCEPT_SHAPE = {
  ...NAMED_RECORD_SHAPE,
  folderId: optional(isString),
  specializationId: optional(isString),
};

const VIEW_ITEM_SHAPE = {
  ...LABELED_SHAPE,
  id: isString,
  viewId: isString,
  zIndex: isNumber,
  referencedViewId: optional(isString),
  additionalViewIds: optional(arrayOf(isString)),
  properties: optional(isPropertyList),
  style: optional(isStyle),
  archi: optional(isArchiExtras),
};

const isPropertyDefinition = objectOf<PropertyDefinition>({
  ...NAMED_SHAPE,
  type: oneOf(['string', 'boolean', 'currency', 'date', 'time', 'number']),
});

export const isCanvas = recordOf<Canvas>({
  ...NAMED_RECORD_SHAPE,
  originalFormat: optional(oneOf(['exchange', 'archi'])),
  exchangeId: optional(isString),
  exchangeVersion: optional(isString),
  snapToGrid: isBoolean,
  gridSize: (value): value is number => isNumber(value) && value > 0,
  propertyDefinitions: arrayOf(isPropertyDefinition),
  organizations: arrayOf(arrayOf(isOrganizationItem)),
  metadata: optional(isXmlNode),
  viewpointDefinitions: optional(isXmlNode),
  savedTables: optional(arrayOf(isSavedTable)),
  categoryColors: optional(arrayOf(isCategoryColor)),
});

/** The compiler holds each of these to its type in `model/records.ts`, field by field. */
export const RECORD_VALIDATORS: { [Table in TableName]: ObjectValidator<RecordsByTable[Table]> } = {
  elements: recordOf<Element>({ ...CONCEPT_SHAPE, type: oneOf(ELEMENT_TYPES) }),

  relationships: recordOf<Relationship>({
    ...CONCEPT_SHAPE,
    type: oneOf(RELATIONSHIP_TYPES),
    sourceId: isString,
    targetId: isString,
    accessType: optional(oneOf(['access', 'read', 'write', 'readWrite'])),
    influenceModifier: optional(isString),
    isDirected: optional(isBoolean),
  }),

  views: recordOf<View>({
    ...NAMED_RECORD_SHAPE,
    folderId: optional(isString),
    kind: optional(oneOf(['sketch', 'canvas'])),
    sortIndex: isNumber,
    viewpoint: optional(isString),
    viewpointDefinitionId: optional(isString),
    colorPropertyName: optional(isString),
    colorAggregation: optional(isAggregation),
    routing: optional(oneOf(['manhattan'])),
  }),

  nodes: recordOf<ViewNode>({
    ...VIEW_ITEM_SHAPE,
    kind: oneOf(['element', 'group', 'note']),
    x: isNumber,
    y: isNumber,
    width: isNumber,
    height: isNumber,
    elementId: optional(isString),
    parentId: optional(isString),
    conceptId: optional(isString),
    conceptPath: optional(isString),
  }),

  connections: recordOf<ViewConnection>({
    ...VIEW_ITEM_SHAPE,
    relationshipId: optional(isString),
    sourceId: optional(isString),
    targetId: optional(isString),
    joints: arrayOf(isPoint),
    sourceAttachment: optional(isPoint),
    targetAttachment: optional(isPoint),
    isNesting: optional(isBoolean),
  }),

  folders: recordOf<Folder>({
    ...NAMED_RECORD_SHAPE,
    parentId: optional(isString),
    section: optional(
      oneOf([
        'strategy',
        'business',
        'application',
        'technology',
        'motivation',
        'implementation',
        'other',
        'relationships',
        'views',
      ]),
    ),
    hasDerivedId: optional(isBoolean),
    otherItems: optional(arrayOf(isOrganizationItem)),
  }),

  specializations: recordOf<Specialization>({
    id: isString,
    name: isString,
    conceptType: oneOf([...ELEMENT_TYPES, ...RELATIONSHIP_TYPES]),
    imageId: optional(isString),
    archi: optional(isArchiExtras),
  }),
};

function isChange(change: unknown, isRecord: (value: unknown) => value is { id: string }): boolean {
  return (
    isObject(change) &&
    [change.before, change.after].every(
      (record) => record === undefined || (isRecord(record) && record.id === change.id),
    )
  );
}

export function isRecordDiff(diff: unknown): diff is RecordDiff {
  if (!isObject(diff)) return false;
  const { canvas } = diff;
  return (
    (canvas === undefined || (isObject(canvas) && [canvas.before, canvas.after].every(isCanvas))) &&
    TABLE_NAMES.every((table) => {
      const changes = diff[table];
      return (
        Array.isArray(changes) &&
        changes.every((change) => isChange(change, RECORD_VALIDATORS[table]))
      );
    })
  );
}
