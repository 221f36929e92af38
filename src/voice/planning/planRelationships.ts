import { ensureRelationship } from '../../model/editing/ensure';
import { findRelationshipsBetween } from '../../model/identity';
import { getElementDisplayName } from '../../model/queries/queries';
import type { Element } from '../../model/records';
import { getValidTypes } from '../../model/commands/relationshipValidity';
import type { Mention, Relation } from '../statement';
import type { Pronoun } from '../vocabulary/functionWords';
import type { Planner } from './planner';
import { orderEnds, resolveSide } from './resolveEnds';
import { resolveExisting } from './resolveMention';

const MAX_PAIR_COUNT = 100;

function relatePair(planner: Planner, subject: Element, object: Element, relation: Relation): void {
  const { draft, plan } = planner;
  if (subject.id === object.id)
    return planner.reportProblem({ code: 'sameElement', name: getElementDisplayName(subject) });
  const readings = relation.meanings.map((meaning) => {
    const [source, target] = orderEnds(meaning, subject, object);
    const validTypes = getValidTypes(draft, { sourceId: source.id, targetId: target.id });
    const type = meaning.type ?? validTypes[0] ?? 'association';
    return { ...meaning, source, target, type, isValid: validTypes.includes(type) };
  });
  const reading = readings.find(({ isValid }) => isValid) ?? readings[0];
  if (!reading) throw new RangeError('relation.meanings must not be empty');

  const { source, target, type, accessType, influenceModifier } = reading;
  const { id, isExisting, commands } = ensureRelationship(draft, planner.viewId, {
    type,
    sourceId: source.id,
    targetId: target.id,
    name: relation.name,
    accessType,
    influenceModifier,
  });
  for (const command of commands) planner.tryCommand(command);
  const relationship = draft.relationships.get(id);
  if (!relationship) return;
  const kind = isExisting ? 'reuseRelationship' : 'addRelationship';
  plan.steps.push({ kind, relationship, source, target });
  plan.visibleElementIds.add(source.id).add(target.id);
}

function isOverLimit(planner: Planner, { subjects, objects }: Relation): boolean {
  const isOver = subjects.length * objects.length > MAX_PAIR_COUNT;
  if (isOver) planner.reportProblem({ code: 'tooManyRelationships', maxCount: MAX_PAIR_COUNT });
  return isOver;
}

/** What "it" means after the verb. In "an object and an app that reads it", it cannot be the app. */
function getObjectPronoun(planner: Planner, subjects: readonly Element[]): Pronoun {
  const { recentIds, objectIds } = planner.antecedents;
  if (planner.newLooseKeys.size === 0 && objectIds.length > 0) return 'previousObject';
  return subjects.some(({ id }) => id === recentIds.at(-1)) ? 'secondLast' : 'last';
}

export function planRelation(planner: Planner, relation: Relation): void {
  if (isOverLimit(planner, relation)) return;
  const { antecedents, plan } = planner;
  const firstStepIndex = plan.steps.length;
  const subjects = resolveSide(planner, relation, 'subject');
  const objectPronoun = getObjectPronoun(planner, subjects);
  const objectMentions = relation.objects.map((mention): Mention =>
    mention.pronoun === 'last' ? { ...mention, pronoun: objectPronoun } : mention,
  );
  const objects = resolveSide(planner, { ...relation, objects: objectMentions }, 'object');
  for (const subject of subjects) {
    for (const object of objects) relatePair(planner, subject, object, relation);
  }

  if (relation.ignoredText) planner.reportProblem({ code: 'ignoredDetail' }, relation.ignoredText);

  antecedents.subjectIds = subjects.map(({ id }) => id);
  antecedents.objectIds = objects.slice(-1).map(({ id }) => id);
  if (subjects.length > 1) antecedents.groupIds = antecedents.subjectIds;
  // In "it serves actor A and it reads B" both pronouns mean the same element.
  if (relation.subjects.some(({ pronoun }) => pronoun)) return;
  const addedIds = plan.steps
    .slice(firstStepIndex)
    .flatMap((step) => (step.kind === 'addElement' ? step.element.id : []));
  if (planner.newLooseKeys.size === 0) antecedents.recentIds.push(subjects.at(-1)?.id);
  antecedents.recentIds.push(...addedIds);
}

export function planDisconnection(planner: Planner, relation: Relation): void {
  if (isOverLimit(planner, relation)) return;
  const type = relation.meanings[0]?.type;
  const subjects = relation.subjects.flatMap((mention) => resolveExisting(planner, mention));
  const objects = relation.objects.flatMap((mention) => resolveExisting(planner, mention));
  for (const subject of subjects) {
    for (const object of objects) {
      const matches = [
        { source: subject, target: object },
        { source: object, target: subject },
      ].flatMap((ends) =>
        findRelationshipsBetween(planner.draft, {
          sourceId: ends.source.id,
          targetId: ends.target.id,
        })
          .filter((relationship) => !type || relationship.type === type)
          .map((relationship) => ({ ...ends, relationship })),
      );
      const names = [getElementDisplayName(subject), getElementDisplayName(object)] as const;
      if (matches.length === 0) planner.reportProblem({ code: 'notConnected', names });
      for (const match of matches) {
        if (planner.tryDeletion(match.relationship.id))
          planner.plan.steps.push({ kind: 'deleteRelationship', ...match });
      }
    }
  }
}
