import type { Element, Model, OrganizationItem, Relationship } from '../model/records';
import { EXCHANGE_NAMESPACE } from './schema/exchangeSchema';
import { formatTypeName } from './schema/typeNames';
import { createWriteContext, type WriteContext } from './write/writeContext';
import { writeProperties, writePropertyDefinitions } from './write/writeProperties';
import { writeLabelAndDescription, writeNameAndDescription } from './write/writeTexts';
import { writeViews } from './write/writeViews';
import { serializeXml } from './xml/serializeXml';
import { convertFromOpaqueNode, createNode, wrapNodes, type XmlNode } from './xml/xmlNode';

const XSI_NAMESPACE = 'http://www.w3.org/2001/XMLSchema-instance';
const DUBLIN_CORE_NAMESPACE = 'http://purl.org/dc/elements/1.1/';
const EXCHANGE_SCHEMA_LOCATION = `${EXCHANGE_NAMESPACE} http://www.opengroup.org/xsd/archimate/3.1/archimate3_Diagram.xsd`;
const DUBLIN_CORE_SCHEMA_LOCATION = `${DUBLIN_CORE_NAMESPACE} http://www.opengroup.org/xsd/archimate/3.1/dc.xsd`;

function writeElement(element: Element, context: WriteContext): XmlNode {
  const attributes = { identifier: context.recordIds.get(element.id), 'xsi:type': element.type };
  return createNode('element', attributes, [
    ...writeNameAndDescription(element),
    ...writeProperties(element.properties, context),
  ]);
}

function writeRelationship(relationship: Relationship, context: WriteContext): XmlNode {
  const { type, accessType, influenceModifier, isDirected } = relationship;
  const attributes = {
    identifier: context.recordIds.get(relationship.id),
    source: context.recordIds.get(relationship.sourceId),
    target: context.recordIds.get(relationship.targetId),
    'xsi:type': formatTypeName(type),
    accessType: type === 'access' && accessType ? formatTypeName(accessType) : undefined,
    modifier: type === 'influence' ? influenceModifier : undefined,
    isDirected: type === 'association' ? isDirected?.toString() : undefined,
  };
  return createNode('relationship', attributes, [
    ...writeNameAndDescription(relationship, { isNameOptional: true }),
    ...writeProperties(relationship.properties, context),
  ]);
}

function resolveItemReference(id: string | undefined, context: WriteContext): string | undefined {
  const canvasPartId = context.canvasPartIds.has(id) ? id : undefined;
  return context.recordIds.get(id) ?? context.definitionIds.get(id) ?? canvasPartId;
}

/** An item for a deleted record is omitted, unless it contains other items. */
function writeOrganizationItems(
  items: readonly OrganizationItem[],
  context: WriteContext,
): XmlNode[] {
  return items.flatMap((item) => {
    const identifierRef = resolveItemReference(item.recordId, context);
    const children = writeOrganizationItems(item.children, context);
    if (item.recordId && !identifierRef && children.length === 0) return [];
    const identifier = item.id ? context.allocateId(item.id) : undefined;
    return createNode('item', { identifier, identifierRef }, [
      ...writeLabelAndDescription(item),
      ...children,
    ]);
  });
}

/** Writes `model` in the ArchiMate 3.1 exchange format. The result is always schema-valid. */
export function exportModel(model: Model): string {
  const { canvas } = model;
  const context = createWriteContext(model);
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
  const elements = [...model.elements.values()].map((element) => writeElement(element, context));
  const relationships = [...model.relationships.values()].map((relationship) =>
    writeRelationship(relationship, context),
  );
  const properties = writeProperties(canvas.properties, context);
  const views = writeViews(model, context);

  return serializeXml(
    createNode('model', attributes, [
      ...writeNameAndDescription(canvas),
      ...properties,
      ...(canvas.metadata ? [convertFromOpaqueNode(canvas.metadata)] : []),
      ...wrapNodes('elements', elements),
      ...wrapNodes('relationships', relationships),
      ...canvas.organizations.flatMap((items) =>
        wrapNodes('organizations', writeOrganizationItems(items, context)),
      ),
      ...writePropertyDefinitions(context),
      ...views,
    ]),
  );
}
