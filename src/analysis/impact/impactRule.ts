import type { Relationship } from '../../model/records';
import type { RelationshipType } from '../../notation/relationshipTypes';

export const IMPACT_DIRECTIONS = ['affects', 'needs'] as const;
export const DEPENDENCY_KINDS = ['structure', 'serving', 'flow', 'access', 'influence'] as const;

export type ImpactDirection = (typeof IMPACT_DIRECTIONS)[number];
export type DependencyKind = (typeof DEPENDENCY_KINDS)[number];

export interface ImpactRule {
  direction: ImpactDirection;
  kinds: readonly DependencyKind[];
  /** Unlimited when absent. */
  maxDepth?: number;
}

export const DEFAULT_IMPACT_RULE: ImpactRule = {
  direction: 'affects',
  kinds: ['structure', 'serving'],
};

const KINDS_BY_TYPE: Record<RelationshipType, DependencyKind | undefined> = {
  composition: 'structure',
  aggregation: 'structure',
  assignment: 'structure',
  realization: 'structure',
  serving: 'serving',
  flow: 'flow',
  triggering: 'flow',
  access: 'access',
  influence: 'influence',
  specialization: undefined,
  association: undefined,
};

/**
 * Whether `rule` follows `relationship` away from its end `endId`. An effect passes from source to
 * target, but from an object to its reader. An access of no stated type can be a read or a write.
 */
export function isFollowedFrom(
  relationship: Relationship,
  endId: string,
  rule: ImpactRule,
): boolean {
  const { type, accessType, sourceId } = relationship;
  const kind = KINDS_BY_TYPE[type];
  if (!kind || !rule.kinds.includes(kind)) return false;
  const isEffectFromSource = (sourceId === endId) === (rule.direction === 'affects');
  if (type !== 'access') return isEffectFromSource;
  return accessType !== (isEffectFromSource ? 'read' : 'write');
}
