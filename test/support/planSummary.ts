import type { Model } from '../../src/model/records';
import { createEmptyModel } from '../../src/model/defaults';
import type { Tier } from '../../src/model/limits';
import type { PlanStep } from '../../src/voice/plan';
import { planTranscript } from '../../src/voice/planTranscript';

function summarizeStep(step: PlanStep): string {
  if (step.kind === 'arrange') return `arrange ${step.algorithm}`;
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
      return `${type}:${name}`;
    case 'reuseElement':
      return `=${name}`;
    case 'matchLoosely':
      return `~${name}`;
    case 'renameElement':
      return `${step.previousName} => ${name}`;
    case 'changeType':
      return `${name} => ${type}`;
    case 'deleteElement':
      return `-${name}`;
  }
}

/**
 * The plan for `transcript` on one line, with "; " between its steps: `Node:A` adds an element,
 * `A >serving> B` a relationship, `=` reuses, `-` deletes, `=>` changes, `~` is a loose
 * match and `!` is a problem.
 */
export function summarizePlan(
  transcript: string,
  model: Model = createEmptyModel(),
  tier: Tier = 'pro',
): string {
  return planTranscript(model, transcript, { tier }).steps.map(summarizeStep).join('; ');
}
