import type { ElementType } from './elementTypes';

export interface MethodStep {
  title: string;
  description: string;
  elementTypes: readonly ElementType[];
}

/** The modelling steps that the guide teaches and the method planner follows, in order. */
export const METHOD_STEPS: readonly MethodStep[] = [
  {
    title: 'Stakeholders and goals',
    description:
      'Name who cares about the change, what drives them and what must be true afterwards.',
    elementTypes: ['Stakeholder', 'Driver', 'Goal', 'Requirement'],
  },
  {
    title: 'Context',
    description:
      'Draw the boundary: who is outside it, and which services and capabilities they rely on.',
    elementTypes: ['BusinessActor', 'BusinessRole', 'BusinessService', 'Capability'],
  },
  {
    title: 'Business behaviour',
    description:
      'Show the processes that realize those services, what triggers them and what information they use.',
    elementTypes: ['BusinessEvent', 'BusinessProcess', 'BusinessFunction', 'BusinessObject'],
  },
  {
    title: 'Applications',
    description:
      'Add the application services that serve each process, the components that realize them and their data.',
    elementTypes: [
      'ApplicationService',
      'ApplicationComponent',
      'ApplicationInterface',
      'DataObject',
    ],
  },
  {
    title: 'Technology',
    description: 'Show where each component runs and which platform services it needs.',
    elementTypes: ['Node', 'SystemSoftware', 'TechnologyService', 'Artifact'],
  },
  {
    title: 'Migration',
    description:
      'Describe today and the target as plateaus, name the gaps, and plan the work that closes them.',
    elementTypes: ['Plateau', 'Gap', 'WorkPackage', 'Deliverable'],
  },
  {
    title: 'Views and checks',
    description:
      'Make one view for each question that a stakeholder asks, then clear the model checks.',
    elementTypes: [],
  },
];
