import {
  APPLICATION_INTERNAL_BEHAVIOR,
  APPLICATION_PERFORMERS,
  BUSINESS_INTERNAL_BEHAVIOR,
  BUSINESS_PERFORMERS,
  CORE_DYNAMIC,
  CORE_PASSIVE,
  SERVICES,
  STRATEGY,
  TABLE_ELEMENT_TYPES,
  TECHNOLOGY_INTERNAL_BEHAVIOR,
  TECHNOLOGY_NODES,
} from '../elementGroups';
import type { RelationshipRule } from './relationshipRule';

export const COMPOSITION_RULES: readonly RelationshipRule[] = [
  { sources: ['BusinessActor'], targets: ['BusinessActor', 'BusinessInterface'] },
  { sources: ['BusinessRole'], targets: ['BusinessRole', 'BusinessInterface'] },
  { sources: ['BusinessCollaboration'], targets: ['BusinessCollaboration', 'BusinessInterface'] },
  { sources: BUSINESS_INTERNAL_BEHAVIOR, targets: BUSINESS_INTERNAL_BEHAVIOR },
  { sources: ['BusinessObject', 'Contract'], targets: ['BusinessObject', 'Contract'] },
  { sources: ['Product'], targets: [...CORE_PASSIVE, ...SERVICES, 'Product'] },
  {
    sources: ['ApplicationComponent'],
    targets: ['ApplicationComponent', 'ApplicationInterface'],
  },
  {
    sources: ['ApplicationCollaboration'],
    targets: ['ApplicationCollaboration', 'ApplicationInterface'],
  },
  { sources: APPLICATION_INTERNAL_BEHAVIOR, targets: APPLICATION_INTERNAL_BEHAVIOR },
  { sources: ['Node', 'Facility'], targets: [...TECHNOLOGY_NODES, 'TechnologyInterface'] },
  { sources: ['Device'], targets: ['Device', 'SystemSoftware', 'TechnologyInterface'] },
  { sources: ['SystemSoftware'], targets: ['SystemSoftware', 'TechnologyInterface'] },
  {
    sources: ['TechnologyCollaboration'],
    targets: ['TechnologyCollaboration', 'TechnologyInterface'],
  },
  { sources: TECHNOLOGY_INTERNAL_BEHAVIOR, targets: TECHNOLOGY_INTERNAL_BEHAVIOR },
  {
    sources: ['Equipment'],
    targets: ['Device', 'SystemSoftware', 'TechnologyInterface', 'Equipment'],
  },
  { sources: ['Requirement', 'Constraint'], targets: ['Requirement', 'Constraint'] },
  {
    sources: ['Plateau'],
    targets: [
      ...CORE_DYNAMIC,
      ...CORE_PASSIVE,
      ...STRATEGY,
      'Goal',
      'Outcome',
      'Requirement',
      'Constraint',
      'Plateau',
    ],
  },
  { sources: ['Location', 'Grouping'], targets: TABLE_ELEMENT_TYPES },
];

export const AGGREGATION_RULES: readonly RelationshipRule[] = [
  { sources: ['BusinessActor'], targets: ['BusinessActor', 'BusinessInterface'] },
  { sources: ['BusinessRole'], targets: ['BusinessRole', 'BusinessInterface'] },
  { sources: ['BusinessCollaboration'], targets: [...BUSINESS_PERFORMERS, 'BusinessInterface'] },
  { sources: BUSINESS_INTERNAL_BEHAVIOR, targets: BUSINESS_INTERNAL_BEHAVIOR },
  { sources: ['BusinessObject', 'Contract'], targets: ['BusinessObject', 'Contract'] },
  { sources: ['Product'], targets: [...CORE_PASSIVE, ...SERVICES, 'Product'] },
  {
    sources: ['ApplicationComponent'],
    targets: ['ApplicationComponent', 'ApplicationInterface'],
  },
  {
    sources: ['ApplicationCollaboration'],
    targets: [...APPLICATION_PERFORMERS, 'ApplicationInterface'],
  },
  { sources: APPLICATION_INTERNAL_BEHAVIOR, targets: APPLICATION_INTERNAL_BEHAVIOR },
  { sources: ['Node', 'Facility'], targets: [...TECHNOLOGY_NODES, 'TechnologyInterface'] },
  { sources: ['Device'], targets: ['Device', 'SystemSoftware', 'TechnologyInterface'] },
  { sources: ['SystemSoftware'], targets: ['SystemSoftware', 'TechnologyInterface'] },
  {
    sources: ['TechnologyCollaboration'],
    targets: [...TECHNOLOGY_NODES, 'TechnologyCollaboration', 'TechnologyInterface'],
  },
  {
    sources: ['Path'],
    targets: [...TECHNOLOGY_NODES, 'TechnologyCollaboration', 'TechnologyInterface', 'Path'],
  },
  {
    sources: ['CommunicationNetwork'],
    targets: ['Device', 'SystemSoftware', 'TechnologyInterface', 'CommunicationNetwork'],
  },
  { sources: TECHNOLOGY_INTERNAL_BEHAVIOR, targets: TECHNOLOGY_INTERNAL_BEHAVIOR },
  {
    sources: ['Equipment'],
    targets: ['Device', 'SystemSoftware', 'TechnologyInterface', 'Equipment'],
  },
  {
    sources: ['DistributionNetwork'],
    targets: [...TECHNOLOGY_NODES, 'TechnologyInterface', 'DistributionNetwork'],
  },
  { sources: ['Requirement', 'Constraint'], targets: ['Requirement', 'Constraint'] },
  {
    sources: ['Plateau'],
    targets: [
      ...CORE_DYNAMIC,
      ...CORE_PASSIVE,
      ...STRATEGY,
      'Goal',
      'Outcome',
      'Requirement',
      'Constraint',
      'Plateau',
    ],
  },
  { sources: ['Location', 'Grouping'], targets: TABLE_ELEMENT_TYPES },
];
