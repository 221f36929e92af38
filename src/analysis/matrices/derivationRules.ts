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

/** For ends between which nothing may be derived. A relationship still passes through junctions. */
export const NO_DERIVATION: DerivationRule = {
  before: [],
  after: { types: [], isReversed: false },
};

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
