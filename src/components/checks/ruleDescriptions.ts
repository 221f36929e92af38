import type { CheckRule } from '../../model/checks/finding';

interface RuleDescription {
  title: string;
  /** Why the rule matters. */
  explanation: string;
  /** The toast after a fix, for a rule that has one. */
  fixedTitle?: string;
  /** An error breaks the notation. A suggestion concerns valid ArchiMate that may not be intended. */
  severity: 'error' | 'suggestion';
}

export const RULE_DESCRIPTIONS: Record<CheckRule, RuleDescription> = {
  'invalid-relationship': {
    title: 'Invalid relationships',
    fixedTitle: 'Relationship corrected',
    explanation: 'The notation forbids these, and other tools may refuse the model.',
    severity: 'error',
  },
  'mixed-junction': {
    title: 'Mixed junctions',
    explanation: 'A junction splits or merges one relationship, so it has one type.',
    severity: 'error',
  },
  'duplicate-element': {
    title: 'Duplicate elements',
    explanation: 'When one thing is modelled twice, each copy has only some of its relationships.',
    severity: 'suggestion',
  },
  'unused-element': {
    title: 'Elements in no view',
    fixedTitle: 'Deleted from the model',
    explanation: 'They are exported with the model, but no reader of the views sees them.',
    severity: 'suggestion',
  },
  'unused-relationship': {
    title: 'Relationships in no view',
    fixedTitle: 'Relationship drawn',
    explanation: 'They are part of the model, but no connector or nesting shows them.',
    severity: 'suggestion',
  },
  'empty-view': {
    title: 'Empty views',
    fixedTitle: 'View deleted',
    explanation: 'Put elements on them from the palette or Browse, or delete them.',
    severity: 'suggestion',
  },
  'viewpoint-violation': {
    title: 'Outside the viewpoint',
    fixedTitle: 'Removed from the view',
    explanation: 'A viewpoint limits a view to the element types that its readers need.',
    severity: 'suggestion',
  },
  'nesting-without-relationship': {
    title: 'Nested without a relationship',
    fixedTitle: 'Relationship added',
    explanation: 'Nesting suggests a relationship that the model does not have.',
    severity: 'suggestion',
  },
};
