import type { ElementType } from './elementTypes';

/** What a relationship from a common type usually leads to, the most usual first. */
export const NEIGHBOR_TYPES: Partial<Record<ElementType, readonly ElementType[]>> = {
  Stakeholder: ['Driver', 'Goal', 'Assessment', 'Value'],
  Driver: ['Assessment', 'Goal', 'Driver', 'Stakeholder'],
  Goal: ['Goal', 'Outcome', 'Requirement', 'Principle'],
  Requirement: ['Goal', 'Requirement', 'Constraint', 'Principle'],
  Capability: ['Capability', 'ValueStream', 'Resource', 'Outcome'],
  ValueStream: ['ValueStream', 'Capability', 'Value', 'Outcome'],
  BusinessActor: ['BusinessRole', 'BusinessProcess', 'BusinessService', 'BusinessActor'],
  BusinessRole: ['BusinessProcess', 'BusinessFunction', 'BusinessService', 'BusinessActor'],
  BusinessProcess: ['BusinessProcess', 'BusinessObject', 'BusinessService', 'ApplicationService'],
  BusinessFunction: ['BusinessService', 'BusinessObject', 'BusinessFunction', 'BusinessProcess'],
  BusinessEvent: ['BusinessProcess', 'BusinessFunction', 'BusinessEvent', 'BusinessObject'],
  BusinessService: ['BusinessActor', 'BusinessProcess', 'BusinessRole', 'BusinessObject'],
  BusinessObject: ['BusinessObject', 'BusinessProcess', 'DataObject', 'Representation'],
  ApplicationComponent: [
    'ApplicationService',
    'ApplicationComponent',
    'DataObject',
    'ApplicationInterface',
    'Node',
  ],
  ApplicationInterface: ['ApplicationService', 'ApplicationComponent', 'BusinessRole'],
  ApplicationFunction: ['ApplicationService', 'DataObject', 'ApplicationFunction'],
  ApplicationProcess: ['ApplicationProcess', 'ApplicationService', 'DataObject'],
  ApplicationService: ['BusinessProcess', 'ApplicationComponent', 'DataObject', 'BusinessRole'],
  DataObject: ['BusinessObject', 'ApplicationComponent', 'DataObject', 'Artifact'],
  Node: ['ApplicationComponent', 'SystemSoftware', 'TechnologyService', 'Artifact', 'Device'],
  Device: ['SystemSoftware', 'Artifact', 'CommunicationNetwork', 'TechnologyService'],
  SystemSoftware: ['TechnologyService', 'Artifact', 'ApplicationComponent', 'Node'],
  TechnologyService: ['ApplicationComponent', 'Node', 'ApplicationFunction', 'Artifact'],
  Artifact: ['ApplicationComponent', 'DataObject', 'Node', 'Artifact'],
  WorkPackage: ['Deliverable', 'WorkPackage', 'Plateau', 'ImplementationEvent'],
};

/** What a model usually starts with. Every tier has these. */
export const COMMON_TYPES: readonly ElementType[] = [
  'BusinessActor',
  'BusinessProcess',
  'ApplicationComponent',
  'ApplicationService',
  'DataObject',
  'Node',
];
