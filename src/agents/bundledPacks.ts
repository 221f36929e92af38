import {
  ARCHITECTURE_NARRATOR,
  ENTERPRISE_ARCHITECT,
  FRAMEWORK_PLANNER,
  METHOD_PLANNER,
  QUALITY_ASSESSOR,
  VIEW_ILLUSTRATOR,
  VIEW_MANAGER,
} from './bundledAgents';
import type { SkillPack } from './skillPack';

export const DEFAULT_SKILL_PACK: SkillPack = {
  id: 'enterprise-architect',
  bundled: true,
  name: 'Enterprise architect',
  description: 'Builds, analyses and tidies the model and its views, from your description.',
  suggestions: [
    'Model online ordering, from customer to server',
    'Add billing and show where it runs',
    'Add an application component named CRM',
  ],
  agents: [ENTERPRISE_ARCHITECT, VIEW_MANAGER, QUALITY_ASSESSOR],
};

export const BUNDLED_SKILL_PACKS: readonly SkillPack[] = [
  DEFAULT_SKILL_PACK,
  {
    id: 'method-planner',
    bundled: true,
    name: 'Method planner',
    description: 'Takes you from stakeholders and goals to technology, one step at a time.',
    suggestions: ['What should I model next?', 'Which steps of the method does this model cover?'],
    agents: [METHOD_PLANNER, ENTERPRISE_ARCHITECT, VIEW_MANAGER, QUALITY_ASSESSOR],
  },
  {
    id: 'framework-planner',
    bundled: true,
    name: 'Framework planner',
    description: 'Plans the deliverables of a framework phase, such as those of the TOGAF ADM.',
    suggestions: [
      'Plan the architecture vision for this model',
      'What is missing for a baseline and a target?',
    ],
    agents: [FRAMEWORK_PLANNER, ENTERPRISE_ARCHITECT, VIEW_MANAGER, QUALITY_ASSESSOR],
  },
  {
    id: 'quality-assessor',
    bundled: true,
    name: 'Quality assessor',
    description:
      'Reviews the model for mistakes, gaps and risks, and fixes what is safe on request.',
    suggestions: ['Review this model', 'Where are the single points of failure?'],
    agents: [QUALITY_ASSESSOR, ENTERPRISE_ARCHITECT],
  },
  {
    id: 'view-manager',
    bundled: true,
    name: 'View manager',
    description: 'Creates a focused view for each audience and arranges it.',
    suggestions: ['Create a view of the applications', 'Arrange this view'],
    agents: [VIEW_MANAGER, VIEW_ILLUSTRATOR],
  },
  {
    id: 'view-illustrator',
    bundled: true,
    name: 'View illustrator',
    description: 'Gets a view ready to present, with colour, notes and a legend.',
    suggestions: [
      'Highlight what everything depends on',
      'Get this view ready for a board meeting',
    ],
    agents: [VIEW_ILLUSTRATOR, VIEW_MANAGER],
  },
  {
    id: 'architecture-narrator',
    bundled: true,
    name: 'Architecture narrator',
    description: 'Explains the architecture in plain language.',
    suggestions: ['Explain this view to a manager', 'What depends on the selected element?'],
    agents: [ARCHITECTURE_NARRATOR, QUALITY_ASSESSOR],
  },
];
