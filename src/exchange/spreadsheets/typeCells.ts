import { ELEMENT_DEFINITIONS, ELEMENT_TYPES, type ElementType } from '../../notation/elementTypes';
import {
  RELATIONSHIP_DEFINITIONS,
  RELATIONSHIP_TYPES,
  type RelationshipType,
} from '../../notation/relationshipTypes';
import { findElementType, findRelationshipType } from '../schema/typeNames';

function getTypeKey(text: string): string {
  return text.toLowerCase().replace(/[\s_-]/g, '');
}

const ELEMENT_TYPES_BY_LABEL = new Map(
  ELEMENT_TYPES.map((type) => [getTypeKey(ELEMENT_DEFINITIONS[type].label), type]),
);
const RELATIONSHIP_TYPES_BY_PHRASE = new Map(
  RELATIONSHIP_TYPES.map((type) => [getTypeKey(RELATIONSHIP_DEFINITIONS[type].phrase), type]),
);

/** Accepts a type's label and its names in files, in any case and spacing. */
export function parseElementType(text: string): ElementType | undefined {
  if (text === '') return undefined;
  const key = getTypeKey(text);
  return ELEMENT_TYPES_BY_LABEL.get(key) ?? findElementType(key);
}

/** Also accepts the verb, such as "serves". "Used by" reads from source to target, as in ArchiMate 2. */
export function parseRelationshipType(text: string): RelationshipType | undefined {
  if (text === '') return undefined;
  const key = getTypeKey(text);
  return RELATIONSHIP_TYPES_BY_PHRASE.get(key) ?? findRelationshipType(key);
}
