import { mapInTask, runSubtask, runTask, type PausableTask } from '../tasks/pausableTask';
import type { Element, Model, Relationship } from '../model/records';
import { EXCHANGE_NAMESPACE } from './schema/exchangeSchema';
import { formatTypeName } from './schema/typeNames';
import { createWriteContext, type WriteContext } from './write/writeContext';
import { writeOrganizations } from './write/writeOrganizations';
import {
  writeConceptProperties,
  writeProperties,
  writePropertyDefinitions,
} from './write/writeProperties';
import { writeNameAndDescription } from './write/writeTexts';
import { writeViews } from './write/writeViews';
import { serializeXml } from './xml/serializeXml';
import {
  convertFromOpaqueNode,
  createXmlNode,
  wrapNodes,
  XSI_NAMESPACE,
  type XmlNode,
} from './xml/xmlNode';

const DUBLIN_CORE_NAMESPACE = 'http://purl.org/dc/elements/1.1/';
const EXCHANGE_SCHEMA_LOCATION = `${EXCHANGE_NAMESPACE} http://www.opengroup.org/xsd/archimate/3.1/archimate3_Diagram.xsd`;
const DUBLIN_CORE_SCHEMA_LOCATION = `${DUBLIN_CORE_NAMESPACE} http://www.opengroup.org/xsd/archimate/3.1/dc.xsd`;

function writeElement(element: Element, context: WriteContext): XmlNode {
  const attributes = { identifier: context.recordIds.get(element.id), 'xsi:type': element.type };
  return createXmlNode('element', attributes, [
    ...writeNameAndDescription(element),
    ...writeConceptProperties(element, context),
  ]);
}

function writeRelationship(relationship: Relationship, context: WriteContext): XmlNode {
  const { type, accessType, influenceModifier, isDirected } = relationship;
  const attributes = {
    identifier: context.recordIds.get(relationship.id),
    source: context.recordIds.get(relationship.sourceId),
    target: context.recordIds.get(relationship.targetId),
    'xsi:type': formatTypeName(type),
    // Archi reads a missing accessType as Write.
    accessType: type === 'access' ? formatTypeName(accessType ?? 'access') : undefined,
    modifier: type === 'influence' ? influenceModifier : undefined,
    isDirected: type === 'association' ? isDirected?.toString() : undefined,
  };
  return createXmlNode('relationship', attributes, [
    ...writeNameAndDescription(relationship, { isNameOptional: true }),
    ...writeConceptProperties(relationship, context),
  ]);
}

function* writeModel(model: Model): PausableTask<XmlNode> {
  const { canvas } = model;
  const context = yield* runSubtask(createWriteContext(model), 0, 0.15);
  const attributes = {
    xmlns: EXCHANGE_NAMESPACE,
    'xmlns:xsi': XSI_NAMESPACE,
    'xmlns:dc': canvas.metadata && DUBLIN_CORE_NAMESPACE,
    'xsi:schemaLocation': canvas.metadata
      ? `${EXCHANGE_SCHEMA_LOCATION} ${DUBLIN_CORE_SCHEMA_LOCATION}`
      : EXCHANGE_SCHEMA_LOCATION,
    identifier: context.allocateId(canvas.exchangeId ?? canvas.id),
    version: canvas.exchangeVersion,
  };
  const elements = yield* runSubtask(
    mapInTask([...model.elements.values()], (element) => writeElement(element, context)),
    0.15,
    0.25,
  );
  const relationships = yield* runSubtask(
    mapInTask([...model.relationships.values()], (record) => writeRelationship(record, context)),
    0.25,
    0.4,
  );
  const properties = writeProperties(canvas.properties, context);
  const views = yield* runSubtask(writeViews(model, context), 0.4, 0.9);
  yield 0.9;
  const organizations = yield* runSubtask(writeOrganizations(model, context), 0.9, 1);

  return createXmlNode('model', attributes, [
    ...writeNameAndDescription(canvas),
    ...properties,
    ...(canvas.metadata ? [convertFromOpaqueNode(canvas.metadata)] : []),
    ...wrapNodes('elements', elements),
    ...wrapNodes('relationships', relationships),
    ...organizations,
    ...writePropertyDefinitions(context),
    ...views,
  ]);
}

/** Writes `model` in the ArchiMate 3.1 exchange format. The result is always schema-valid. */
export function* createExchangeExportTask(model: Model): PausableTask<string> {
  const root = yield* runSubtask(writeModel(model), 0, 0.35);
  return yield* runSubtask(serializeXml(root), 0.35, 1);
}

export function exportModel(model: Model): string {
  return runTask(createExchangeExportTask(model));
}
