import { CORE_PASSIVE } from '../../notation/elementGroups';
import { ELEMENT_DEFINITIONS, type ElementType } from '../../notation/elementTypes';
import type { RelationshipType } from '../../notation/relationshipTypes';

type Domain = 'motivation' | 'strategy' | 'implementation' | 'core';

const TO_MOTIVATION: readonly RelationshipType[] = ['assignment', 'realization', 'influence'];

/** By the source's domain and then the target's. Between other domains only associations are derived. */
const CROSS_DOMAIN_TYPES: Record<Domain, Partial<Record<Domain, readonly RelationshipType[]>>> = {
  motivation: {},
  strategy: { motivation: TO_MOTIVATION },
  core: { motivation: TO_MOTIVATION, strategy: ['realization'], implementation: ['assignment'] },
  implementation: { motivation: TO_MOTIVATION, strategy: ['realization'], core: ['realization'] },
};

const PASSIVE_TYPES: readonly ElementType[] = [...CORE_PASSIVE, 'Deliverable', 'Gap'];

/** A grouping and a location count as core elements. */
function getDomain(type: ElementType): Domain {
  const { layer } = ELEMENT_DEFINITIONS[type];
  const isOwnDomain = layer === 'motivation' || layer === 'strategy' || layer === 'implementation';
  return isOwnDomain ? layer : 'core';
}

function suitsDomains(sourceType: ElementType, type: RelationshipType, targetType: ElementType) {
  const sourceDomain = getDomain(sourceType);
  const targetDomain = getDomain(targetType);
  if (type === 'influence' && targetDomain !== 'motivation') return false;
  const crossDomainTypes = CROSS_DOMAIN_TYPES[sourceDomain][targetDomain] ?? [];
  return sourceDomain === targetDomain || crossDomainTypes.includes(type);
}

function suitsAspects(sourceType: ElementType, type: RelationshipType, targetType: ElementType) {
  const isTargetPassive = PASSIVE_TYPES.includes(targetType);
  if (PASSIVE_TYPES.includes(sourceType))
    return type === 'realization' || (type === 'influence' && !isTargetPassive);
  return isTargetPassive ? type === 'access' || type === 'assignment' : type !== 'access';
}

/** The restrictions of ArchiMate 3.2, Appendix B.4, on the two ends of a derived relationship. */
export function canDeriveBetween(
  sourceType: ElementType,
  type: RelationshipType,
  targetType: ElementType,
): boolean {
  if (type === 'association' || type === 'specialization') return true;
  return suitsDomains(sourceType, type, targetType) && suitsAspects(sourceType, type, targetType);
}

/**
 * Its restrictions on the element of `type` that joins two relationships: it is in the domain of an
 * end. Only from implementation and migration to motivation or strategy may a chain cross the core,
 * and then not through a grouping or a location.
 */
export function canDeriveThrough(
  type: ElementType,
  sourceType: ElementType,
  targetType: ElementType,
): boolean {
  const domain = getDomain(type);
  const sourceDomain = getDomain(sourceType);
  const targetDomain = getDomain(targetType);
  if (domain === sourceDomain || domain === targetDomain) return true;
  if (type === 'Grouping' || type === 'Location') return false;
  return domain === 'core' && sourceDomain === 'implementation' && targetDomain !== sourceDomain;
}
