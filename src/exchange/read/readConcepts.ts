import { runSubtask, visitInTask, type PausableTask } from '../../tasks/pausableTask';
import type { IdMap } from '../../model/ids';
import type { Element, Property, Relationship } from '../../model/records';
import type { ElementType } from '../../notation/elementTypes';
import type { RelationshipType } from '../../notation/relationshipTypes';
import { describeRelationship } from '../describeNode';
import { quoteFileText } from '../report';
import {
  ACCESS_TYPES,
  findElementType,
  findRelationshipType,
  formatTypeName,
} from '../schema/typeNames';
import { findByPath, type XmlNode } from '../xml/xmlNode';
import { findAnchoredLinks } from './findAnchoredLinks';
import { readId, registerByFileId, type ReadContext } from './readContext';
import { readProperties } from './readProperties';
import { readNameAndDescription } from './readTexts';

const TYPE_SPECIFIC_ATTRIBUTES = [
  { name: 'accessType', owningType: 'access' },
  { name: 'modifier', owningType: 'influence' },
  { name: 'isDirected', owningType: 'association' },
];

export interface ImportedConcepts {
  elements: IdMap<Element>;
  relationships: Map<string, Relationship> & IdMap<Relationship>;
  /** Differs from a lookup by id only where a relationship had the identifier of an element. */
  relationshipsByFileId: Map<string, Relationship> & IdMap<Relationship>;
}

function describeTypedNode(node: XmlNode, context: ReadContext): string {
  const typeName = node.attributes['xsi:type'];
  return `${context.describeTag(node)} ${typeName ? `of type ${quoteFileText(typeName)}` : 'without a type'}`;
}

/** ArchiMate 2.1 has one junction type, so Archi records the kind in a property. */
function isOrJunction(node: XmlNode, type: ElementType, properties: Property[]): boolean {
  return (
    type === 'AndJunction' &&
    !/andjunction/i.test(node.attributes['xsi:type'] ?? '') &&
    properties.some(({ name, value }) => name === 'JunctionType' && /^or$/i.test(value.trim()))
  );
}

function* readElements(root: XmlNode, context: ReadContext): PausableTask<Map<string, Element>> {
  const elements = new Map<string, Element>();
  yield* visitInTask(findByPath(root, 'elements', 'element'), (node) => {
    const type = findElementType(node.attributes['xsi:type']);
    if (!type) {
      context.log.addNotice('unknownElementType', describeTypedNode(node, context));
      return;
    }
    const id = readId(node, context);
    const properties = readProperties(node, context);
    elements.set(id, {
      id,
      type: isOrJunction(node, type, properties) ? 'OrJunction' : type,
      ...readNameAndDescription(node, context),
      properties,
    });
  });
  return elements;
}

function readRelationship(
  node: XmlNode,
  type: RelationshipType,
  context: ReadContext,
): Relationship {
  const { source = '', target = '', accessType, modifier, isDirected } = node.attributes;
  const relationship: Relationship = {
    id: readId(node, context),
    type,
    sourceId: source,
    targetId: target,
    ...readNameAndDescription(node, context),
    properties: readProperties(node, context),
  };
  if (type === 'access')
    relationship.accessType = ACCESS_TYPES.find((value) => formatTypeName(value) === accessType);
  if (type === 'influence') relationship.influenceModifier = modifier;
  if (type === 'association' && isDirected)
    relationship.isDirected = isDirected === 'true' || isDirected === '1';

  for (const { name, owningType } of TYPE_SPECIFIC_ATTRIBUTES) {
    if (node.attributes[name] && type !== owningType)
      context.log.addNotice(
        'unsupportedContent',
        `${quoteFileText(name)} in ${describeTypedNode(node, context)}`,
      );
  }
  return relationship;
}

export function* readConcepts(root: XmlNode, context: ReadContext): PausableTask<ImportedConcepts> {
  const elements = yield* runSubtask(readElements(root, context), 0, 0.4);
  const candidates = new Map<Relationship, XmlNode>();
  const readCandidates = visitInTask(findByPath(root, 'relationships', 'relationship'), (node) => {
    const type = findRelationshipType(node.attributes['xsi:type']);
    if (type) candidates.set(readRelationship(node, type, context), node);
    else context.log.addNotice('unknownRelationshipType', describeTypedNode(node, context));
  });
  yield* runSubtask(readCandidates, 0.4, 1);

  const concepts: ImportedConcepts = {
    elements,
    relationships: new Map(),
    relationshipsByFileId: new Map(),
  };
  const anchored = findAnchoredLinks([...candidates.keys()], elements);
  yield 1;
  candidates.forEach((node, relationship) => {
    if (anchored.has(relationship)) {
      concepts.relationships.set(relationship.id, relationship);
      registerByFileId(concepts.relationshipsByFileId, node, relationship);
    } else {
      context.log.addNotice('danglingRelationship', describeRelationship(relationship, elements));
    }
  });
  return concepts;
}
