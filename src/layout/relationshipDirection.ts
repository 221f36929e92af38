import type { RelationshipType } from '../notation/relationshipTypes';

/** Where the target of a relationship is usually drawn, seen from its source. */
export type Direction = 'right' | 'up' | 'down' | 'any';

const DIRECTIONS: Record<RelationshipType, Direction> = {
  composition: 'down',
  aggregation: 'down',
  assignment: 'any',
  realization: 'up',
  serving: 'up',
  access: 'any',
  influence: 'any',
  triggering: 'right',
  flow: 'right',
  specialization: 'up',
  association: 'any',
};

export function getDirection(type: RelationshipType): Direction {
  return DIRECTIONS[type];
}
