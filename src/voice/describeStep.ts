import { getElementDisplayName } from '../model/queries/queries';
import { describeRejection } from '../model/commands/rejection';
import { formatCount, getRelationshipPhrase } from '../model/wording/wording';
import { ELEMENT_DEFINITIONS, type ElementType } from '../notation/elementTypes';
import { RELATIONSHIP_DEFINITIONS } from '../notation/relationshipTypes';
import type { PlanStep, Problem } from './plan';

function getTypeLabel(type: ElementType): string {
  return ELEMENT_DEFINITIONS[type].label;
}

function getAmbiguityAdvice({
  isShared,
  types,
}: Extract<Problem, { code: 'ambiguousName' }>): string {
  if (!isShared) return 'Say its full name.';
  return types.length > 1
    ? `Say which type: ${types.map(getTypeLabel).join(' or ').toLowerCase()}.`
    : 'Select the one that you mean, and say “it”.';
}

function describeProblem(problem: Problem): string {
  switch (problem.code) {
    case 'notUnderstood':
      return 'Not understood. Try “add business actor Customer” or “CRM serves Customer”.';
    case 'question':
      return 'A question or a condition builds nothing. Say it as a statement.';
    case 'negated':
      return 'What you say is not so builds nothing.';
    case 'retracted':
      return 'You took this back.';
    case 'unclearName':
      return "It isn't clear where the name ends. Put it in quotation marks.";
    case 'unclearTarget':
      return "It isn't clear what should go. Name each element, or select them first.";
    case 'ignoredDetail':
      return 'The rest is built without this detail.';
    case 'missingType':
      return `Say what type it is, such as “add application component ${problem.name}”.`;
    case 'unknownName':
      return `There is no element called “${problem.name}”.${
        problem.suggestion ? ` Did you mean “${problem.suggestion}”?` : ''
      }`;
    case 'ambiguousName':
      return `More than one element matches “${problem.name}”. ${getAmbiguityAdvice(problem)}`;
    case 'noAntecedent':
      return "It isn't clear which elements this means. Name them.";
    case 'notOnView':
      return `“${problem.name}” isn't on this view.`;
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
export function describePlanStep(step: PlanStep): { title: string; detail: string } {
  if ('relationship' in step) return describeRelationship(step);
  if (step.kind === 'arrange')
    return { title: 'Arrange the view', detail: step.algorithm === 'grid' ? 'Grid' : 'Layered' };
  if (step.kind === 'addView')
    return { title: step.name, detail: step.isExisting ? 'View · already in the model' : 'View' };
  if (step.kind === 'addNote') return { title: step.text, detail: 'Note' };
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
        step.hasGuessedBoundary && 'add commas if this is wrong',
        step.similarName && `new, not the same as “${step.similarName}”`,
      ];
      return { title: name, detail: details.filter(Boolean).join(' · ') };
    }
    case 'matchLoosely':
      return { title: name, detail: `Closest match for “${step.spokenName}”` };
    case 'reuseElement':
      return { title: name, detail: `${typeLabel} · already in the model` };
    case 'removeFromView':
      return { title: `Remove ${name} from this view`, detail: 'It stays in the model' };
    case 'setProperty':
      return { title: `${step.name} of ${name}: ${step.value}`, detail: 'Property' };
    case 'describe':
      return {
        title: `${name}: ${step.description}`,
        detail: step.isReplacement ? 'Replaces the description' : 'Description',
      };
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
