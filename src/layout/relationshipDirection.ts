import type { RelationshipType } from '../notation/relationshipTypes';

/** Where the target of a relationship is usually drawn, seen from its source. */
export type Direction = 'right' | 'up' | 'down' | 'any';

export interface DirectionPreference {
  direction: Direction;
  /** How many bends it is worth not to run across `direction`. Running against it counts double. */
  directionCost: number;
}

export const NO_PREFERENCE: DirectionPreference = { direction: 'any', directionCost: 0 };

export const DIRECTION_PREFERENCES: Record<RelationshipType, DirectionPreference> = {
  triggering: { direction: 'right', directionCost: 4 },
  flow: { direction: 'right', directionCost: 1.5 },
  composition: { direction: 'down', directionCost: 1.5 },
  aggregation: { direction: 'down', directionCost: 1.5 },
  specialization: { direction: 'up', directionCost: 1.5 },
  realization: { direction: 'up', directionCost: 0.8 },
  serving: { direction: 'up', directionCost: 0.8 },
  assignment: NO_PREFERENCE,
  access: NO_PREFERENCE,
  influence: NO_PREFERENCE,
  association: NO_PREFERENCE,
};
