import { createId } from '../../model/ids';
import { getElementDisplayName } from '../../model/queries';
import type { Element, Relationship } from '../../model/records';
import { getValidTypes } from '../../model/relationshipValidity';
import { getLayer, type ElementType } from '../../notation/elementTypes';
import { getCreatableTypes } from '../../notation/relationshipRanking';
import type { Mention, Relation } from '../statement';
import type { Meaning } from '../vocabulary/relationshipWords';
import { createElement } from './planElements';
import type { Planner } from './planner';
import {
  findCandidates,
  getAmbiguityProblem,
  getUnknownProblem,
  resolveExisting,
  resolvePronoun,
} from './resolveMention';

const MAX_PAIR_COUNT = 100;

/** Relationships that usually stay within one layer. */
const STRUCTURAL_TYPES = ['realization', 'assignment', 'composition', 'aggregation'];

type Side = 'subject' | 'object';

function orderEnds<End>(meaning: Meaning, subject: End, object: End): [source: End, target: End] {
  return meaning.isReversed ? [object, subject] : [subject, object];
}

function getPossibleTypes(planner: Planner, mention: Mention): readonly ElementType[] {
  const elements = mention.pronoun
    ? resolvePronoun(planner, mention.pronoun)
    : findCandidates(planner, mention);
  return elements.length > 0 ? elements.map(({ type }) => type) : (mention.typeWord?.types ?? []);
}

/** The options whose type suits the earliest possible meaning, or all when none suits any. */
function filterByVerb<Option>(
  options: readonly Option[],
  getType: (option: Option) => ElementType,
  { meanings, side, otherTypes }: VerbContext,
): readonly Option[] {
  for (const meaning of meanings) {
    const suitable = options.filter((option) =>
      otherTypes.some((otherType) => {
        const type = getType(option);
        const [source, target] =
          side === 'subject'
            ? orderEnds(meaning, type, otherType)
            : orderEnds(meaning, otherType, type);
        return !meaning.type || getCreatableTypes(source, target).includes(meaning.type);
      }),
    );
    if (suitable.length > 0) return suitable;
  }
  return options;
}

interface VerbContext {
  meanings: readonly Meaning[];
  side: Side;
  /** The types that the other end can have. */
  otherTypes: readonly ElementType[];
}

/** "service" is an application service when a component realizes it, and so on for each layer. */
function chooseType(types: readonly ElementType[], context: VerbContext): ElementType | undefined {
  const suitable = filterByVerb(types, (type) => type, context);
  const [otherType] = context.otherTypes;
  const isStructural = STRUCTURAL_TYPES.includes(context.meanings[0]?.type ?? '');
  const sameLayerType =
    isStructural && otherType && suitable.find((type) => getLayer(type) === getLayer(otherType));
  return sameLayerType || suitable[0];
}

/** Finds or creates the elements of one end. Of several namesakes, the verb may suit only one. */
function resolveEnd(planner: Planner, mention: Mention, context: VerbContext): Element[] {
  if (mention.pronoun) return resolveExisting(planner, mention);
  const candidates = filterByVerb(findCandidates(planner, mention), ({ type }) => type, context);
  if (candidates.length === 1) return [...candidates];
  if (candidates.length > 1) {
    planner.reportProblem(getAmbiguityProblem(mention, candidates));
    return [];
  }
  const elementType = chooseType(mention.typeWord?.types ?? [], context);
  const element = elementType
    ? createElement(planner, mention, elementType)
    : planner.reportProblem(getUnknownProblem(planner, mention));
  return element ? [element] : [];
}

function findRelationships(planner: Planner, source: Element, target: Element): Relationship[] {
  return planner.draft.relationships
    .findReferrers(source.id)
    .filter(({ sourceId, targetId }) => sourceId === source.id && targetId === target.id);
}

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
  const { name } = relation;
  const existing = findRelationships(planner, source, target).find(
    (other) =>
      other.type === type &&
      (!accessType || other.accessType === accessType) &&
      (!influenceModifier || other.influenceModifier === influenceModifier) &&
      (!name || other.name.toLowerCase() === name.toLowerCase()),
  );
  const id = existing?.id ?? createId();
  if (!existing) {
    const ends = { sourceId: source.id, targetId: target.id };
    const fields = { name, accessType, influenceModifier };
    planner.tryCommand({ type: 'createRelationship', id, relationshipType: type, ...ends, fields });
  }
  const relationship = draft.relationships.get(id);
  if (!relationship) return;
  const kind = existing ? 'reuseRelationship' : 'addRelationship';
  plan.steps.push({ kind, relationship, source, target });
  plan.visibleElementIds.add(source.id).add(target.id);
}

function resolveSide(planner: Planner, relation: Relation, side: Side): Element[] {
  const { subjects, objects, meanings } = relation;
  const [mentions, [other]] = side === 'subject' ? [subjects, objects] : [objects, subjects];
  const otherTypes = other ? getPossibleTypes(planner, other) : [];
  return mentions.flatMap((mention) =>
    resolveEnd(planner, mention, { meanings, side, otherTypes }),
  );
}

function isOverLimit(planner: Planner, { subjects, objects }: Relation): boolean {
  const isOver = subjects.length * objects.length > MAX_PAIR_COUNT;
  if (isOver) planner.reportProblem({ code: 'tooManyRelationships', maxCount: MAX_PAIR_COUNT });
  return isOver;
}

export function planRelation(planner: Planner, relation: Relation): void {
  if (isOverLimit(planner, relation)) return;
  const { antecedents, plan } = planner;
  const firstStepIndex = plan.steps.length;
  const subjects = resolveSide(planner, relation, 'subject');
  const objects = resolveSide(planner, relation, 'object');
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
  if (planner.newNameKeys.size === 0) antecedents.recentIds.push(subjects.at(-1)?.id);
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
        findRelationships(planner, ends.source, ends.target)
          .filter((relationship) => !type || relationship.type === type)
          .map((relationship) => ({ ...ends, relationship })),
      );
      const names = [getElementDisplayName(subject), getElementDisplayName(object)] as const;
      if (matches.length === 0) planner.reportProblem({ code: 'notConnected', names });
      for (const match of matches) {
        if (planner.tryCommand({ type: 'deleteRecords', ids: [match.relationship.id] }))
          planner.plan.steps.push({ kind: 'deleteRelationship', ...match });
      }
    }
  }
}
