import {
  APPLICATION_INTERNAL_BEHAVIOR,
  APPLICATION_PERFORMERS,
  BUSINESS_INTERNAL_BEHAVIOR,
  BUSINESS_PERFORMERS,
  CORE_ACTIVE,
  CORE_BEHAVIOR,
  CORE_DYNAMIC,
  CORE_PASSIVE,
  INTERFACES,
  SERVICES,
  STRATEGY_BEHAVIOR,
  TECHNOLOGY_INTERNAL_BEHAVIOR,
  TECHNOLOGY_NODES,
} from './elementGroups';
import { ELEMENT_TYPES } from './elementTypes';
import { getAllowedTypes, isExcludedFromCreation, type EndpointType } from './relationshipTable';
import type { RelationshipType } from './relationshipTypes';

type Preference = [
  sources: readonly EndpointType[],
  targets: readonly EndpointType[],
  type: RelationshipType,
];

const EVENTS = ['BusinessEvent', 'ApplicationEvent', 'TechnologyEvent'] as const;
const BUSINESS_STEPS = [...BUSINESS_INTERNAL_BEHAVIOR, ...EVENTS];
const APPLICATION_STEPS = [...APPLICATION_INTERNAL_BEHAVIOR, ...EVENTS];
const TECHNOLOGY_STEPS = [...TECHNOLOGY_INTERNAL_BEHAVIOR, ...EVENTS];
const JUNCTIONS = ['AndJunction', 'OrJunction'] as const;
const MIGRATION_STEPS = ['WorkPackage', 'ImplementationEvent', 'Plateau'] as const;

/** The most usual type for a pair: the first matching row whose type the table allows. */
const PREFERENCES: readonly Preference[] = [
  [['Grouping', 'Location', 'Product'], ELEMENT_TYPES, 'aggregation'],
  [JUNCTIONS, ELEMENT_TYPES, 'triggering'],
  [ELEMENT_TYPES, JUNCTIONS, 'triggering'],
  [['BusinessActor'], ['BusinessRole'], 'assignment'],
  [BUSINESS_PERFORMERS, [...BUSINESS_STEPS, 'WorkPackage'], 'assignment'],
  [APPLICATION_PERFORMERS, APPLICATION_STEPS, 'assignment'],
  [TECHNOLOGY_NODES, [...TECHNOLOGY_STEPS, 'Artifact', 'SystemSoftware'], 'assignment'],
  [INTERFACES, SERVICES, 'assignment'],
  [['Resource'], STRATEGY_BEHAVIOR, 'assignment'],
  [CORE_ACTIVE, INTERFACES, 'composition'],
  [BUSINESS_STEPS, BUSINESS_STEPS, 'triggering'],
  [APPLICATION_STEPS, APPLICATION_STEPS, 'triggering'],
  [TECHNOLOGY_STEPS, TECHNOLOGY_STEPS, 'triggering'],
  [['WorkPackage'], ['Deliverable', 'Plateau'], 'realization'],
  [MIGRATION_STEPS, MIGRATION_STEPS, 'triggering'],
  [[...BUSINESS_PERFORMERS, ...BUSINESS_INTERNAL_BEHAVIOR], ['BusinessService'], 'realization'],
  [
    [...APPLICATION_PERFORMERS, ...APPLICATION_INTERNAL_BEHAVIOR],
    ['ApplicationService'],
    'realization',
  ],
  [[...TECHNOLOGY_NODES, ...TECHNOLOGY_INTERNAL_BEHAVIOR], ['TechnologyService'], 'realization'],
  [CORE_DYNAMIC, CORE_PASSIVE, 'access'],
  [['Capability'], ['Capability'], 'composition'],
  [['ValueStream'], ['ValueStream'], 'flow'],
  [['Plateau'], [...CORE_ACTIVE, ...CORE_BEHAVIOR], 'aggregation'],
];

const FALLBACK_ORDER: readonly RelationshipType[] = [
  'serving',
  'realization',
  'assignment',
  'influence',
  'composition',
  'aggregation',
  'access',
  'triggering',
  'flow',
  'specialization',
  'association',
];

function rankCreatableTypes(source: EndpointType, target: EndpointType): RelationshipType[] {
  const allowedTypes = getAllowedTypes(source, target);
  const types = FALLBACK_ORDER.filter(
    (type) => allowedTypes.includes(type) && !isExcludedFromCreation(type, source, target),
  );
  const preference = PREFERENCES.find(
    ([sources, targets, type]) =>
      sources.includes(source) && targets.includes(target) && types.includes(type),
  );
  if (!preference) return types;
  return [preference[2], ...types.filter((type) => type !== preference[2])];
}

const creatableTypesByPair = new Map<string, readonly RelationshipType[]>();

/** The types that a new relationship may have, the most usual first and association last. */
export function getCreatableTypes(
  source: EndpointType,
  target: EndpointType,
): readonly RelationshipType[] {
  const pair = `${source} ${target}`;
  const types = creatableTypesByPair.get(pair) ?? rankCreatableTypes(source, target);
  creatableTypesByPair.set(pair, types);
  return types;
}
