import type { Model } from '../../src/model/records';
import { createEmptyModel } from '../../src/model/defaults';
import type { Tier } from '../../src/model/limits';
import type { PlanStep } from '../../src/voice/plan';
import { planTranscript } from '../../src/voice/planTranscript';

export function summarizeStep(step: PlanStep): string {
  if (step.kind === 'arrange') return `arrange ${step.algorithm}`;
  if (step.kind === 'addView') return `view ${step.name}`;
  if (step.kind === 'addNote') return `note ${step.text}`;
  if (step.kind === 'problem') {
    const { problem } = step;
    return `!${problem.code === 'rejected' ? problem.rejection.code : problem.code}`;
  }
  if ('relationship' in step) {
    const { type, accessType = type, influenceModifier = '', name } = step.relationship;
    const prefix = { addRelationship: '', reuseRelationship: '=', deleteRelationship: '-' };
    const label = `${accessType}${influenceModifier}${name && `(${name})`}`;
    return `${prefix[step.kind]}${step.source.name} >${label}> ${step.target.name}`;
  }
  const { type, name } = step.element;
  switch (step.kind) {
    case 'addElement':
      return `${type}${step.guessedTypes ? '?' : ''}:${name}`;
    case 'reuseElement':
      return `=${name}`;
    case 'matchLoosely':
      return `~${name}`;
    case 'renameElement':
      return `${step.previousName} => ${name}`;
    case 'changeType':
      return `${name} => ${type}`;
    case 'setProperty':
      return `${name}.${step.name} = ${step.value}`;
    case 'describe':
      return `${name} "${step.description}"`;
    case 'removeFromView':
      return `hide ${name}`;
    case 'deleteElement':
      return `-${name}`;
  }
}

/**
 * The plan for `transcript` on one line, with "; " between its steps: `Node:A` adds an element,
 * `Node?:A` one of a guessed type, `A >serving> B` a relationship, `=` reuses, `-` deletes, `=>` changes, `~` is a loose
 * match and `!` is a problem.
 */
export function summarizePlan(
  transcript: string,
  model: Model = createEmptyModel(),
  tier: Tier = 'pro',
): string {
  return planTranscript(model, transcript, { tier }).steps.map(summarizeStep).join('; ');
}
