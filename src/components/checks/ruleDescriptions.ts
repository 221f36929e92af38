import type { CheckRule } from '../../model/checks/finding';

interface RuleDescription {
  title: string;
  /** Why the rule matters. */
  explanation: string;
  /** An error breaks the notation. A warning is valid ArchiMate, but probably not intended. */
  severity: 'error' | 'warning';
}

export const RULE_DESCRIPTIONS: Record<CheckRule, RuleDescription> = {
  'invalid-relationship': {
    title: 'Invalid relationships',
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
    severity: 'warning',
  },
  'unused-element': {
    title: 'Elements in no view',
    explanation: 'They are exported with the model, but no reader of the views sees them.',
    severity: 'warning',
  },
  'unused-relationship': {
    title: 'Relationships in no view',
    explanation: 'They are part of the model, but no line or nesting shows them.',
    severity: 'warning',
  },
  'empty-view': {
    title: 'Empty views',
    explanation: 'Put elements on them from the palette or the outline, or delete them.',
    severity: 'warning',
  },
  'viewpoint-violation': {
    title: 'Outside the viewpoint',
    explanation: 'A viewpoint limits a view to the element types that its readers need.',
    severity: 'warning',
  },
  'nesting-without-relationship': {
    title: 'Nested without a relationship',
    explanation: 'Nesting suggests a relationship that the model does not have.',
    severity: 'warning',
  },
};
