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

/** Undefined for a relationship that no impact follows. */
export function getDependencyKind({ type }: Relationship): DependencyKind | undefined {
  return KINDS_BY_TYPE[type];
}

/**
 * An effect passes forward, from source to target, but from an object back to its reader. An access
 * of no stated type can be a read or a write.
 */
export function getEffectDirection({ type, accessType }: Relationship) {
  if (type !== 'access' || accessType === 'write') return 'forward';
  return accessType === 'read' ? 'backward' : 'both';
}

/** Whether `rule` follows `relationship` away from its end `endId`. */
export function isFollowedFrom(
  relationship: Relationship,
  endId: string,
  rule: ImpactRule,
): boolean {
  const kind = getDependencyKind(relationship);
  if (!kind || !rule.kinds.includes(kind)) return false;
  const isForward = (relationship.sourceId === endId) === (rule.direction === 'affects');
  return getEffectDirection(relationship) !== (isForward ? 'backward' : 'forward');
}
