import { ELEMENT_TYPES, getElementTypesInLayer, type ElementType } from './elementTypes';

const BUSINESS = getElementTypesInLayer('business');
const APPLICATION = getElementTypesInLayer('application');
const TECHNOLOGY = getElementTypesInLayer('technology');
const PHYSICAL = getElementTypesInLayer('physical');
const MOTIVATION = getElementTypesInLayer('motivation');
const STRATEGY = getElementTypesInLayer('strategy');
const IMPLEMENTATION = getElementTypesInLayer('implementation');

const UNIVERSAL_TYPES: readonly ElementType[] = ['Grouping', 'AndJunction', 'OrJunction'];

/** The example viewpoints of ArchiMate 3.2, keyed by their name in the exchange format. */
const VIEWPOINTS: Record<string, readonly ElementType[]> = {
  Organization: [
    'BusinessActor',
    'BusinessRole',
    'BusinessCollaboration',
    'BusinessInterface',
    'Location',
  ],
  'Business Process Cooperation': [
    ...APPLICATION,
    'BusinessActor',
    'BusinessRole',
    'BusinessCollaboration',
    'BusinessInterface',
    'BusinessProcess',
    'BusinessFunction',
    'BusinessInteraction',
    'BusinessEvent',
    'BusinessService',
    'BusinessObject',
    'Representation',
    'Location',
  ],
  Product: [
    ...APPLICATION,
    'BusinessActor',
    'BusinessRole',
    'BusinessCollaboration',
    'BusinessInterface',
    'BusinessProcess',
    'BusinessFunction',
    'BusinessInteraction',
    'BusinessEvent',
    'BusinessService',
    'BusinessObject',
    'Contract',
    'Product',
    'TechnologyService',
    'Artifact',
    'Material',
    'Value',
  ],
  'Application Cooperation': [...APPLICATION, 'Location'],
  'Application Structure': [
    'ApplicationComponent',
    'ApplicationCollaboration',
    'ApplicationInterface',
    'DataObject',
  ],
  'Application Usage': [
    ...APPLICATION,
    'BusinessActor',
    'BusinessRole',
    'BusinessCollaboration',
    'BusinessProcess',
    'BusinessFunction',
    'BusinessInteraction',
    'BusinessEvent',
    'BusinessObject',
  ],
  'Implementation and Deployment': [
    ...APPLICATION,
    'SystemSoftware',
    'TechnologyInterface',
    'Path',
    'TechnologyFunction',
    'TechnologyProcess',
    'TechnologyInteraction',
    'TechnologyService',
    'Artifact',
  ],
  Technology: [...TECHNOLOGY, 'Location'],
  'Technology Usage': [
    ...TECHNOLOGY,
    'ApplicationComponent',
    'ApplicationCollaboration',
    'ApplicationFunction',
    'ApplicationInteraction',
    'ApplicationProcess',
    'ApplicationEvent',
  ],
  'Information Structure': [
    'BusinessObject',
    'Representation',
    'DataObject',
    'Artifact',
    'Meaning',
  ],
  'Service Realization': [
    ...APPLICATION,
    'BusinessActor',
    'BusinessRole',
    'BusinessCollaboration',
    'BusinessInterface',
    'BusinessProcess',
    'BusinessFunction',
    'BusinessInteraction',
    'BusinessEvent',
    'BusinessService',
    'BusinessObject',
    'Representation',
  ],
  Physical: [...PHYSICAL, 'Node', 'Device', 'Path', 'CommunicationNetwork', 'Location'],
  Stakeholder: ['Stakeholder', 'Driver', 'Assessment', 'Goal', 'Outcome'],
  'Goal Realization': ['Goal', 'Outcome', 'Principle', 'Requirement', 'Constraint'],
  'Requirements Realization': [
    ...BUSINESS,
    ...APPLICATION,
    ...TECHNOLOGY,
    ...STRATEGY,
    'Goal',
    'Outcome',
    'Principle',
    'Requirement',
    'Constraint',
    'Meaning',
    'Value',
    'Location',
  ],
  Motivation: [...MOTIVATION],
  Strategy: [...STRATEGY, 'Outcome'],
  'Capability Map': ['Resource', 'Capability', 'Outcome'],
  'Value Stream': ['Capability', 'ValueStream', 'Stakeholder', 'Outcome'],
  'Outcome Realization': [
    ...BUSINESS,
    ...APPLICATION,
    ...TECHNOLOGY,
    'Resource',
    'Capability',
    'ValueStream',
    'Outcome',
    'Meaning',
    'Value',
    'Location',
  ],
  'Resource Map': ['Resource', 'Capability', 'WorkPackage'],
  Project: [
    'BusinessActor',
    'BusinessRole',
    'Goal',
    'Outcome',
    'WorkPackage',
    'Deliverable',
    'ImplementationEvent',
  ],
  Migration: ['Plateau', 'Gap'],
  'Implementation and Migration': [
    ...BUSINESS,
    ...APPLICATION,
    ...TECHNOLOGY,
    ...IMPLEMENTATION,
    'Goal',
    'Requirement',
    'Constraint',
    'Location',
  ],
  Layered: ELEMENT_TYPES,
};

export const VIEWPOINT_NAMES = Object.keys(VIEWPOINTS).sort();

/** Tools differ in case, spacing and hyphenation: "Application Co-operation", "application_cooperation". */
function normalizeViewpointName(name: string): string {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

/** The standard's spelling of `name`, or undefined for a viewpoint outside the standard. */
export function findViewpointName(name = ''): string | undefined {
  const key = normalizeViewpointName(name);
  return key ? VIEWPOINT_NAMES.find((other) => normalizeViewpointName(other) === key) : undefined;
}

const typesByName = new Map(
  Object.entries(VIEWPOINTS).map(([name, types]) => [
    normalizeViewpointName(name),
    new Set([...types, ...UNIVERSAL_TYPES]),
  ]),
);

/** Undefined for no viewpoint or an unknown one, which restricts nothing. */
export function getViewpointTypes(name: string | undefined): ReadonlySet<ElementType> | undefined {
  return name === undefined ? undefined : typesByName.get(normalizeViewpointName(name));
}
