import { TABLE_ELEMENT_TYPES } from '../elementGroups';
import type { RelationshipType } from '../relationshipTypes';
import { ASSIGNMENT_RULES } from './assignmentRules';
import { AGGREGATION_RULES, COMPOSITION_RULES } from './containmentRules';
import { ACCESS_RULES, DYNAMIC_RULES, INFLUENCE_RULES, SERVING_RULES } from './dependencyRules';
import { REALIZATION_RULES } from './realizationRules';
import type { RelationshipRule } from './relationshipRule';

/**
 * The direct and derived relationships of ArchiMate 3.2, Appendix B. relationshipTable.ts adds the
 * rules that hold for all element types.
 */
export const RELATIONSHIP_RULES: Record<RelationshipType, readonly RelationshipRule[]> = {
  composition: COMPOSITION_RULES,
  aggregation: AGGREGATION_RULES,
  assignment: ASSIGNMENT_RULES,
  realization: REALIZATION_RULES,
  serving: SERVING_RULES,
  access: ACCESS_RULES,
  influence: INFLUENCE_RULES,
  triggering: DYNAMIC_RULES,
  flow: DYNAMIC_RULES,
  specialization: [
    { sources: ['BusinessObject', 'Contract'], targets: ['BusinessObject', 'Contract'] },
    { sources: ['Requirement', 'Constraint'], targets: ['Requirement', 'Constraint'] },
    { sources: ['Grouping'], targets: TABLE_ELEMENT_TYPES },
  ],
  association: [{ sources: TABLE_ELEMENT_TYPES, targets: TABLE_ELEMENT_TYPES }],
};
