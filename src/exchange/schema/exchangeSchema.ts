import { ELEMENT_TYPES } from '../../notation/elementTypes';
import { RELATIONSHIP_TYPES } from '../../notation/relationshipTypes';
import { MAX_COORDINATE } from '../limits';
import type { AttributeRule, TagRule } from './tagRule';
import { ACCESS_TYPES, formatTypeName } from './typeNames';

export const EXCHANGE_NAMESPACE = 'http://www.opengroup.org/xsd/archimate/3.0/';
export const PROPERTY_TYPES = ['string', 'boolean', 'currency', 'date', 'time', 'number'] as const;
export const FONT_STYLES = ['plain', 'bold', 'italic', 'underline'] as const;
/** Archi restores a specialization only from the property definition with this identifier. */
export const SPECIALIZATION_DEFINITION_ID = 'specialization';

const STRING: AttributeRule = { kind: 'string' };
/** Identifiers, references and type names. The readers resolve them and report what is missing. */
const TOKEN: AttributeRule = { kind: 'token' };

function defineInteger(min: number, max: number, isClamped = false) {
  return { kind: 'number', min, max, step: 1, isClamped } as const;
}

function defineList(childName: string, ruleName = childName, alias?: string): TagRule {
  return {
    children: { [childName]: ruleName },
    aliases: alias ? { [alias]: childName } : {},
    isOmittedWhenEmpty: true,
  };
}

function defineTypeReference(values: readonly string[]): TagRule {
  return { attributes: { type: { kind: 'enumeration', values, isEssential: true } } };
}

/** The format has no negative coordinates, but a canvas has, so they are read as they are. */
const COORDINATE = defineInteger(-MAX_COORDINATE, MAX_COORDINATE);
const LENGTH = defineInteger(1, MAX_COORDINATE);
const CHANNEL = { ...defineInteger(0, 255, true), isEssential: true };
const POINT: TagRule = {
  attributes: { x: { ...COORDINATE, isEssential: true }, y: { ...COORDINATE, isEssential: true } },
};

const NAMED = { name: 'text', documentation: 'text' };
const LABELED_CHILDREN = { label: 'text', documentation: 'text' };
const CONCEPT = { ...NAMED, properties: 'properties' };
const VIEW_ITEM = { ...LABELED_CHILDREN, style: 'style', viewRef: 'reference' };
const TYPED = { identifier: TOKEN, 'xsi:type': TOKEN };

const COMMON_ALIASES = { id: 'identifier', type: 'xsi:type', description: 'documentation' };
const NAMED_ALIASES = { ...COMMON_ALIASES, label: 'name' };
const LABELLED_ALIASES = { ...COMMON_ALIASES, name: 'label' };
const LOOSE_PROPERTY = { property: 'properties' };

/**
 * The bundled schema: the rules of the ArchiMate 3.1 exchange format. Its aliases and containers
 * also describe the 2.1 vocabulary, and the deviations that real files contain.
 */
export const EXCHANGE_SCHEMA: Record<string, TagRule> = {
  model: {
    attributes: { identifier: TOKEN, version: STRING },
    children: {
      ...CONCEPT,
      metadata: 'metadata',
      elements: 'elements',
      relationships: 'relationships',
      organizations: 'organizations',
      propertyDefinitions: 'propertyDefinitions',
      views: 'views',
    },
    aliases: {
      ...NAMED_ALIASES,
      purpose: 'documentation',
      organization: 'organizations',
      propertydefs: 'propertyDefinitions',
    },
    containers: {
      ...LOOSE_PROPERTY,
      element: 'elements',
      relationship: 'relationships',
      diagrams: 'views',
      view: 'views',
    },
  },
  text: {
    attributes: { 'xml:lang': { kind: 'language' } },
    aliases: { lang: 'xml:lang' },
    text: STRING,
  },
  metadata: { isOpaque: true },

  properties: defineList('property'),
  property: {
    attributes: { propertyDefinitionRef: TOKEN },
    children: { value: 'text' },
    requiredChild: 'value',
    aliases: {
      identifierref: 'propertyDefinitionRef',
      key: 'propertyDefinitionRef',
      name: 'propertyDefinitionRef',
    },
  },
  propertyDefinitions: defineList('propertyDefinition', 'propertyDefinition', 'propertydef'),
  propertyDefinition: {
    attributes: {
      identifier: TOKEN,
      type: { kind: 'enumeration', values: PROPERTY_TYPES, fallback: 'string' },
    },
    children: NAMED,
    requiredChild: 'name',
    aliases: NAMED_ALIASES,
  },

  elements: defineList('element', 'element', 'baseelement'),
  element: {
    attributes: TYPED,
    children: CONCEPT,
    aliases: NAMED_ALIASES,
    containers: LOOSE_PROPERTY,
  },
  relationships: defineList('relationship'),
  relationship: {
    attributes: {
      ...TYPED,
      source: TOKEN,
      target: TOKEN,
      accessType: { kind: 'enumeration', values: ACCESS_TYPES.map(formatTypeName) },
      modifier: STRING,
      isDirected: { kind: 'boolean' },
    },
    children: CONCEPT,
    aliases: { ...NAMED_ALIASES, strength: 'modifier', directed: 'isDirected' },
    containers: LOOSE_PROPERTY,
  },

  organizations: defineList('item'),
  item: {
    attributes: { identifier: TOKEN, identifierRef: TOKEN },
    children: { ...LABELED_CHILDREN, item: 'item' },
    aliases: LABELLED_ALIASES,
  },

  views: {
    children: { viewpoints: 'viewpoints', diagrams: 'diagrams' },
    containers: { view: 'diagrams' },
  },
  diagrams: defineList('view', 'view', 'diagram'),
  view: {
    attributes: { ...TYPED, viewpoint: STRING, viewpointRef: TOKEN },
    children: { ...CONCEPT, node: 'node', connection: 'connection' },
    requiredChild: 'name',
    aliases: NAMED_ALIASES,
    containers: LOOSE_PROPERTY,
  },
  node: {
    attributes: {
      ...TYPED,
      elementRef: TOKEN,
      conceptRef: TOKEN,
      xpathPart: TOKEN,
      x: { ...COORDINATE, fallback: '0' },
      y: { ...COORDINATE, fallback: '0' },
      w: { ...LENGTH, fallback: '120' },
      h: { ...LENGTH, fallback: '55' },
    },
    children: { ...VIEW_ITEM, node: 'node' },
    aliases: { ...LABELLED_ALIASES, width: 'w', height: 'h' },
  },
  connection: {
    attributes: { ...TYPED, relationshipRef: TOKEN, source: TOKEN, target: TOKEN },
    children: {
      ...VIEW_ITEM,
      sourceAttachment: 'attachment',
      bendpoint: 'point',
      targetAttachment: 'attachment',
    },
    aliases: LABELLED_ALIASES,
  },
  reference: { attributes: { ref: { ...TOKEN, isEssential: true } } },
  point: POINT,
  attachment: { ...POINT, isSingle: true },
  style: {
    attributes: { lineWidth: defineInteger(1, 1000) },
    children: { fillColor: 'color', lineColor: 'color', font: 'font' },
    isUnordered: true,
    isSingle: true,
  },
  color: {
    attributes: { r: CHANNEL, g: CHANNEL, b: CHANNEL, a: defineInteger(0, 100, true) },
    isSingle: true,
  },
  font: {
    attributes: {
      name: STRING,
      size: { ...defineInteger(1, 1000), step: 0.5 },
      style: { kind: 'list', values: FONT_STYLES },
    },
    children: { color: 'color' },
    isSingle: true,
  },

  viewpoints: defineList('viewpoint'),
  viewpoint: {
    attributes: { identifier: TOKEN },
    children: {
      ...NAMED,
      properties: 'viewpointProperties',
      concern: 'concern',
      viewpointPurpose: 'viewpointPurpose',
      viewpointContent: 'viewpointContent',
      allowedElementType: 'allowedElementType',
      allowedRelationshipType: 'allowedRelationshipType',
      modelingNote: 'modelingNote',
    },
    requiredChild: 'name',
    aliases: NAMED_ALIASES,
  },
  concern: {
    children: { ...LABELED_CHILDREN, stakeholders: 'stakeholders' },
    requiredChild: 'label',
  },
  viewpointProperties: { ...defineList('property'), isSingle: true },
  stakeholders: { ...defineList('stakeholder'), isSingle: true },
  stakeholder: { children: { label: 'text' }, requiredChild: 'label' },
  viewpointPurpose: {
    text: { kind: 'list', values: ['Designing', 'Deciding', 'Informing'] },
    isSingle: true,
  },
  viewpointContent: {
    text: { kind: 'list', values: ['Details', 'Coherence', 'Overview'] },
    isSingle: true,
  },
  allowedElementType: defineTypeReference(ELEMENT_TYPES),
  allowedRelationshipType: defineTypeReference(RELATIONSHIP_TYPES.map(formatTypeName)),
  modelingNote: { attributes: { type: STRING }, children: { documentation: 'text' } },
};
