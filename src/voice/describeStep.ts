import { getElementDisplayName } from '../model/queries/queries';
import { describeRejection } from '../model/commands/rejection';
import { formatCount, getRelationshipPhrase } from '../model/wording/wording';
import { ELEMENT_DEFINITIONS, type ElementType } from '../notation/elementTypes';
import { RELATIONSHIP_DEFINITIONS } from '../notation/relationshipTypes';
import type { PlanStep, Problem } from './plan';

function getTypeLabel(type: ElementType): string {
  return ELEMENT_DEFINITIONS[type].label;
}

function describeProblem(problem: Problem): string {
  switch (problem.code) {
    case 'notUnderstood':
      return 'Not understood. Try “add business actor Customer” or “CRM serves Customer”.';
    case 'retracted':
      return 'You took this back. Say the whole phrase again to build it.';
    case 'unclearName':
      return "It isn't clear what the name is. Say the type, then the name, or put the name in quotation marks.";
    case 'ignoredDetail':
      return 'Only the relationship itself is built, without this detail.';
    case 'missingType':
      return `Say what type it is, such as “add application component ${problem.name}”.`;
    case 'unknownName':
      return `There is no element called “${problem.name}”. ${
        problem.suggestion
          ? `Did you mean “${problem.suggestion}”?`
          : 'Add it first, with its type.'
      }`;
    case 'ambiguousName':
      return `More than one element matches “${problem.name}”. ${
        problem.types.length > 1
          ? `Say which type: ${problem.types.map(getTypeLabel).join(' or ').toLowerCase()}.`
          : 'Say its name, or select it and say “it”.'
      }`;
    case 'noAntecedent':
      return "It isn't clear which element this means. Say its name.";
    case 'sameElement':
      return `Both ends are “${problem.name}”. Name two different elements.`;
    case 'notConnected':
      return `There is no such relationship between “${problem.names.join('” and “')}”.`;
    case 'tooManyRelationships':
      return `One sentence can join up to ${problem.maxCount} pairs. Split it up.`;
    case 'transcriptTooLong':
      return `Build up to ${formatCount(problem.maxLength, 'character')} at a time.`;
    case 'rejected': {
      const { title, detail } = describeRejection(problem.rejection);
      return `${title}. ${detail}`;
    }
  }
}

function describeRelationship(step: Extract<PlanStep, { relationship: unknown }>) {
  const { kind, relationship, source, target } = step;
  const phrase = getRelationshipPhrase(relationship, 'outgoing');
  const sentence = `${getElementDisplayName(source)} ${phrase} ${getElementDisplayName(target)}`;
  const details = [
    RELATIONSHIP_DEFINITIONS[relationship.type].label,
    relationship.name || relationship.influenceModifier,
    kind === 'reuseRelationship' && 'already in the model',
  ];
  return {
    title: kind === 'deleteRelationship' ? `Delete “${sentence}”` : sentence,
    detail: details.filter(Boolean).join(' · '),
  };
}

/** The step in the user's words. */
export function describeStep(step: PlanStep): { title: string; detail: string } {
  if ('relationship' in step) return describeRelationship(step);
  if (step.kind === 'arrange')
    return { title: 'Arrange the view', detail: step.algorithm === 'grid' ? 'Grid' : 'Layered' };
  if (step.kind === 'problem')
    return {
      title: step.phrase ? `“${step.phrase}”` : 'This text is too long',
      detail: describeProblem(step.problem),
    };

  const name = getElementDisplayName(step.element);
  const typeLabel = getTypeLabel(step.element.type);
  switch (step.kind) {
    case 'addElement': {
      const details = [
        typeLabel,
        step.isGuessed && 'add commas if this is wrong',
        step.similarName && `new, not the same as “${step.similarName}”`,
      ];
      return { title: name, detail: details.filter(Boolean).join(' · ') };
    }
    case 'matchLoosely':
      return { title: name, detail: `Closest match for “${step.spokenName}”` };
    case 'reuseElement':
      return { title: name, detail: `${typeLabel} · already in the model` };
    case 'renameElement':
      return { title: `Rename ${step.previousName} to ${name}`, detail: typeLabel };
    case 'changeType': {
      const details = [
        `Was ${getTypeLabel(step.previousType).toLowerCase()}`,
        step.convertedCount > 0 &&
          formatCount(
            step.convertedCount,
            'relationship becomes an association',
            'relationships become associations',
          ),
      ];
      return {
        title: `Change ${name} to ${typeLabel.toLowerCase()}`,
        detail: details.filter(Boolean).join(' · '),
      };
    }
    case 'deleteElement':
      return {
        title: `Delete ${name}`,
        detail:
          step.relationshipCount > 0
            ? `Also deletes ${formatCount(step.relationshipCount, 'relationship')}`
            : typeLabel,
      };
  }
}
