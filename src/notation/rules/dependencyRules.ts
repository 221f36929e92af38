import { CORE_DYNAMIC, CORE_PASSIVE, MOTIVATION, STRATEGY } from '../elementGroups';
import type { RelationshipRule } from './relationshipRule';

export const SERVING_RULES: readonly RelationshipRule[] = [
  { sources: STRATEGY, targets: [...STRATEGY, 'Grouping'] },
  { sources: CORE_DYNAMIC, targets: [...CORE_DYNAMIC, 'Grouping'] },
  { sources: ['Grouping'], targets: [...CORE_DYNAMIC, ...STRATEGY, 'Grouping'] },
];

export const ACCESS_RULES: readonly RelationshipRule[] = [
  { sources: CORE_DYNAMIC, targets: [...CORE_PASSIVE, 'Grouping'] },
  {
    sources: ['WorkPackage', 'ImplementationEvent', 'Plateau'],
    targets: ['Deliverable', 'Grouping'],
  },
  { sources: ['Grouping'], targets: [...CORE_PASSIVE, 'Deliverable', 'Grouping'] },
];

export const INFLUENCE_RULES: readonly RelationshipRule[] = [
  {
    sources: [
      ...CORE_DYNAMIC,
      ...MOTIVATION,
      ...CORE_PASSIVE,
      ...STRATEGY,
      'WorkPackage',
      'Deliverable',
      'ImplementationEvent',
      'Plateau',
      'Grouping',
    ],
    targets: [...MOTIVATION, 'Grouping'],
  },
];

/** Triggering and flow are allowed between the same pairs. */
export const DYNAMIC_RULES: readonly RelationshipRule[] = [
  { sources: STRATEGY, targets: [...STRATEGY, 'Grouping'] },
  { sources: CORE_DYNAMIC, targets: [...CORE_DYNAMIC, 'Grouping'] },
  {
    sources: ['WorkPackage', 'ImplementationEvent', 'Plateau'],
    targets: ['WorkPackage', 'ImplementationEvent', 'Plateau', 'Grouping'],
  },
  {
    sources: ['Grouping'],
    targets: [
      ...CORE_DYNAMIC,
      ...STRATEGY,
      'WorkPackage',
      'ImplementationEvent',
      'Plateau',
      'Grouping',
    ],
  },
];
