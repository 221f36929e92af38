import { ELEMENT_DEFINITIONS, type ElementType } from '../../notation/elementTypes';
import type { RelationshipType } from '../../notation/relationshipTypes';

/** Strongest first. */
const STRUCTURAL_TYPES: readonly RelationshipType[] = [
  'composition',
  'aggregation',
  'assignment',
  'realization',
];

/** How a chain may continue over a relationship that is not of the derived type. */
interface Continuation {
  types: readonly RelationshipType[];
  isReversed: boolean;
}

/** A chain derives a type when it has a relationship of that type, with these before and after it. */
export interface DerivationRule {
  before: readonly RelationshipType[];
  after: Continuation;
}

/** The valid derivations of ArchiMate 3.2, Appendix B.2, as one pattern per derived type. */
export function getDerivationRule(type: RelationshipType): DerivationRule {
  const strengthIndex = STRUCTURAL_TYPES.indexOf(type);
  // DR 2: a structural chain derives its weakest type.
  if (strengthIndex >= 0) {
    const before = STRUCTURAL_TYPES.slice(0, strengthIndex);
    return { before, after: { types: [...before, type], isReversed: false } };
  }
  // DR 1: specialization is transitive.
  if (type === 'specialization') return { before: [], after: { types: [type], isReversed: false } };
  // DR 5, 7 and 8: triggering is transitive, and its target moves along structural relationships.
  if (type === 'triggering') {
    const types = [...STRUCTURAL_TYPES, type];
    return { before: STRUCTURAL_TYPES, after: { types, isReversed: false } };
  }
  // DR 3 to 6: both ends of a dependency or a flow move against structural relationships.
  return { before: STRUCTURAL_TYPES, after: { types: STRUCTURAL_TYPES, isReversed: true } };
}

function getDomain(type: ElementType): 'motivation' | 'strategy' | 'implementation' | 'core' {
  const { layer } = ELEMENT_DEFINITIONS[type];
  const isOwnDomain = layer === 'motivation' || layer === 'strategy' || layer === 'implementation';
  return isOwnDomain ? layer : 'core';
}

/**
 * Appendix B.4: a chain stays in the domains of its two ends. Only one from implementation and
 * migration may cross the core.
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
  return domain === 'core' && sourceDomain === 'implementation' && targetDomain !== sourceDomain;
}
