import { ELEMENT_TYPES, isJunctionType, type ElementType } from './elementTypes';

/** The 60 types that the relationship table covers. */
export const TABLE_ELEMENT_TYPES = ELEMENT_TYPES.filter((type) => !isJunctionType(type));

export const STRATEGY_BEHAVIOR: readonly ElementType[] = ['Capability', 'ValueStream'];
export const STRATEGY: readonly ElementType[] = [
  'Resource',
  ...STRATEGY_BEHAVIOR,
  'CourseOfAction',
];
export const BUSINESS_PERFORMERS: readonly ElementType[] = [
  'BusinessActor',
  'BusinessRole',
  'BusinessCollaboration',
];
export const BUSINESS_INTERNAL_BEHAVIOR: readonly ElementType[] = [
  'BusinessProcess',
  'BusinessFunction',
  'BusinessInteraction',
];
export const BUSINESS_BEHAVIOR: readonly ElementType[] = [
  ...BUSINESS_INTERNAL_BEHAVIOR,
  'BusinessEvent',
  'BusinessService',
];
const BUSINESS_PASSIVE: readonly ElementType[] = ['BusinessObject', 'Contract', 'Representation'];
export const APPLICATION_PERFORMERS: readonly ElementType[] = [
  'ApplicationComponent',
  'ApplicationCollaboration',
];
export const APPLICATION_INTERNAL_BEHAVIOR: readonly ElementType[] = [
  'ApplicationFunction',
  'ApplicationInteraction',
  'ApplicationProcess',
];
export const APPLICATION_BEHAVIOR: readonly ElementType[] = [
  ...APPLICATION_INTERNAL_BEHAVIOR,
  'ApplicationEvent',
  'ApplicationService',
];
export const TECHNOLOGY_NODES: readonly ElementType[] = [
  'Node',
  'Device',
  'SystemSoftware',
  'Equipment',
  'Facility',
];
export const TECHNOLOGY_INTERNAL_BEHAVIOR: readonly ElementType[] = [
  'TechnologyFunction',
  'TechnologyProcess',
  'TechnologyInteraction',
];
export const TECHNOLOGY_BEHAVIOR: readonly ElementType[] = [
  ...TECHNOLOGY_INTERNAL_BEHAVIOR,
  'TechnologyEvent',
  'TechnologyService',
];
const NETWORKS: readonly ElementType[] = ['Path', 'CommunicationNetwork', 'DistributionNetwork'];
export const INTERFACES: readonly ElementType[] = [
  'BusinessInterface',
  'ApplicationInterface',
  'TechnologyInterface',
];
export const SERVICES: readonly ElementType[] = [
  'BusinessService',
  'ApplicationService',
  'TechnologyService',
];
export const CORE_PASSIVE: readonly ElementType[] = [
  ...BUSINESS_PASSIVE,
  'DataObject',
  'Artifact',
  'Material',
];
export const CORE_ACTIVE: readonly ElementType[] = [
  ...BUSINESS_PERFORMERS,
  ...APPLICATION_PERFORMERS,
  ...TECHNOLOGY_NODES,
  'TechnologyCollaboration',
  ...NETWORKS,
  ...INTERFACES,
];
export const CORE_BEHAVIOR: readonly ElementType[] = [
  ...BUSINESS_BEHAVIOR,
  ...APPLICATION_BEHAVIOR,
  ...TECHNOLOGY_BEHAVIOR,
];
export const CORE_DYNAMIC: readonly ElementType[] = [
  ...CORE_ACTIVE,
  ...CORE_BEHAVIOR,
  'Product',
  'Location',
];
export const GOAL_AND_REQUIREMENT_TYPES: readonly ElementType[] = [
  'Goal',
  'Outcome',
  'Principle',
  'Requirement',
  'Constraint',
];
export const MOTIVATION: readonly ElementType[] = [
  'Stakeholder',
  'Driver',
  'Assessment',
  ...GOAL_AND_REQUIREMENT_TYPES,
  'Meaning',
  'Value',
];
