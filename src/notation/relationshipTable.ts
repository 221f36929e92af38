import { isJunctionType, type ElementType } from './elementTypes';
import { RELATIONSHIP_RULES } from './rules/relationshipRules';
import { RELATIONSHIP_TYPES, type RelationshipType } from './relationshipTypes';

/** A relationship can start or end on an element or on another relationship. */
export type EndpointType = ElementType | 'Relationship';

const SAME_TYPE_RELATIONSHIPS: readonly RelationshipType[] = [
  'composition',
  'aggregation',
  'specialization',
];
/** The types that can aggregate or compose a relationship or a junction. */
export const RELATIONSHIP_CONTAINERS: readonly EndpointType[] = ['Grouping', 'Location', 'Plateau'];

const allowedTypesByPair = new Map<string, readonly RelationshipType[]>();

function isAllowedBetweenElements(
  type: RelationshipType,
  source: ElementType,
  target: ElementType,
): boolean {
  if (SAME_TYPE_RELATIONSHIPS.includes(type) && (source === target || target === 'Grouping')) {
    return true;
  }
  return RELATIONSHIP_RULES[type].some(
    (rule) => rule.sources.includes(source) && rule.targets.includes(target),
  );
}

function isAllowed(type: RelationshipType, source: EndpointType, target: EndpointType): boolean {
  if (source === 'Relationship') return type === 'association' && target !== 'Relationship';
  if (target === 'Relationship') {
    const isContainment = type === 'composition' || type === 'aggregation';
    return type === 'association' || (isContainment && RELATIONSHIP_CONTAINERS.includes(source));
  }
  // A junction stands for an unknown element, and the table allows a Grouping what it allows any element.
  return isAllowedBetweenElements(
    type,
    isJunctionType(source) ? 'Grouping' : source,
    isJunctionType(target) ? 'Grouping' : target,
  );
}

/** The relationship types that ArchiMate 3.2 allows from `source` to `target`. */
export function getAllowedTypes(
  source: EndpointType,
  target: EndpointType,
): readonly RelationshipType[] {
  const pair = `${source} ${target}`;
  let allowedTypes = allowedTypesByPair.get(pair);
  if (!allowedTypes) {
    allowedTypes = RELATIONSHIP_TYPES.filter((type) => isAllowed(type, source, target));
    allowedTypesByPair.set(pair, allowedTypes);
  }
  return allowedTypes;
}

/** The table derives this flow. Lintel accepts it in an imported model but does not create it. */
export function isExcludedFromCreation(
  type: RelationshipType,
  source: EndpointType,
  target: EndpointType,
): boolean {
  return type === 'flow' && source === 'BusinessActor' && target === 'BusinessRole';
}
