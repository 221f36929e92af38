import { getValidTypes } from '../../model/commands/relationshipValidity';
import { ensureRelationship } from '../../model/editing/ensure';
import { getElementDisplayName } from '../../model/queries/queries';
import type { Element } from '../../model/records';
import { getMentions, type Mention, type Mentions, type Relation } from '../statement';
import { ASSOCIATES, type Meanings } from '../vocabulary/meanings';
import { findLaterUsages, findUsages } from './findUsages';
import { filterByUsage, getWordTypes, guessTypes, orderEnds } from './guessTypes';
import { planElement, isPluralMention } from './planAdditions';
import type { Planner } from './planner';
import {
  chooseCandidate,
  findCandidates,
  reportUnknownMention,
  resolveExisting,
} from './resolveMention';

const MAX_PAIR_COUNT = 100;

type Link = Pick<Relation, 'meanings' | 'name' | 'verbText'>;

function hasGuessedType({ plan, edits }: Planner, { id }: Element): boolean {
  return plan.steps.some(
    (step) =>
      step.kind === 'addElement' &&
      step.element.id === id &&
      (step.guessedTypes ?? edits.has(step.key ?? '')),
  );
}

function relatePair(planner: Planner, subject: Element, object: Element, link: Link): void {
  const { draft, plan } = planner;
  const [subjectName, objectName] = [getElementDisplayName(subject), getElementDisplayName(object)];
  const phrase = link.verbText
    ? `${subjectName} ${link.verbText} ${objectName}`
    : `connect ${subjectName} to ${objectName}`;
  if (subject.id === object.id)
    return planner.reportProblem({ code: 'sameElement', name: subjectName }, phrase);
  const [{ type: statedType = '', accessType: statedAccess = '' } = {}] = link.meanings;
  const key = planner.createStepKey(
    `relate ${statedType} ${statedAccess} ${link.name ?? ''}`,
    subject,
    object,
  );
  if (planner.skipDroppedStep(key)) return;

  // With a guessed type, association is the fallback meaning, because it is valid for every pair.
  const isGuess = hasGuessedType(planner, subject) || hasGuessedType(planner, object);
  const readings = [...link.meanings, ...(isGuess ? ASSOCIATES : [])].map((meaning) => {
    const [source, target] = orderEnds(meaning, subject, object);
    const validTypes = getValidTypes(draft, { sourceId: source.id, targetId: target.id });
    return {
      ...meaning,
      source,
      target,
      validTypes,
      type: meaning.type ?? validTypes[0] ?? 'association',
    };
  });
  const reading = readings.find(({ type, validTypes }) => validTypes.includes(type)) ?? readings[0];
  if (!reading) throw new RangeError('link.meanings must not be empty');

  const { source, target, validTypes, accessType, influenceModifier } = reading;
  const editedType = validTypes.find((type) => type === planner.edits.get(key)?.relationshipType);
  const { id, isExisting, commands } = ensureRelationship(draft, plan.viewId, {
    sourceId: source.id,
    targetId: target.id,
    name: link.name,
    ...(editedType && editedType !== reading.type
      ? { type: editedType }
      : { type: reading.type, accessType, influenceModifier }),
  });
  planner.tryCommands(commands, phrase);
  const relationship = draft.relationships.get(id);
  const { conceptIds } = planner.getAdditions();
  if (!relationship || conceptIds.has(id)) return;
  const summary = { key, relationship, source, target };
  planner.addStep(
    isExisting
      ? { kind: 'reuseRelationship', ...summary }
      : { kind: 'addRelationship', validTypes, ...summary },
  );
  conceptIds.add(source.id).add(target.id).add(id);
}

/** Reports a statement that joins too many pairs, and returns true. */
export function reportExcessPairs(planner: Planner, relations: readonly Relation[]): boolean {
  const pairCount = relations.reduce(
    (sum, { subjects, objects }) => sum + subjects.length * objects.length,
    0,
  );
  if (pairCount > MAX_PAIR_COUNT)
    planner.reportProblem({ code: 'tooManyRelationships', maxCount: MAX_PAIR_COUNT });
  return pairCount > MAX_PAIR_COUNT;
}

/** Finds or creates the element of `mention`. Of several with one name, the verb may suit only one. */
function resolveEnd(planner: Planner, mention: Mention, relations: readonly Relation[]): Element[] {
  const candidates = findCandidates(planner, mention);
  const usages = candidates.elements.length === 1 ? [] : findUsages(planner, mention, relations);
  if (candidates.elements.length === 0) {
    const types = guessTypes(mention, [...usages, ...findLaterUsages(planner, mention, false)]);
    const element = planElement(planner, mention, types);
    return element ? [element] : [];
  }
  const allTypes = candidates.elements.map(({ type }) => type);
  const compatibleTypes = usages[0] ? filterByUsage(allTypes, usages[0]) : [];
  const elements = candidates.elements.filter(
    ({ type }) => compatibleTypes.length === 0 || compatibleTypes.includes(type),
  );
  const existing = chooseCandidate(planner, mention, { ...candidates, elements });
  return existing ? [existing] : [];
}

function isRecognized(planner: Planner, mention: Mention): boolean {
  return (
    mention.pronoun !== undefined ||
    getWordTypes(mention).length > 0 ||
    mention.nameTokens.some(({ isCapitalized, kind }) => isCapitalized || kind === 'quoted') ||
    findCandidates(planner, mention).elements.length > 0
  );
}

/** False for "the dog needs a walk": an everyday verb between words that suggest no element. */
function isAboutElements(planner: Planner, relations: readonly Relation[]): boolean {
  const [{ subjects = [], isAmbiguous = false } = {}] = relations;
  if (!isAmbiguous) return true;
  const mentions: Mentions =
    subjects.length > 0
      ? getMentions({ kind: 'relate', relations })
      : relations.flatMap(({ objects }) => objects);
  return mentions.some((mention) => isRecognized(planner, mention));
}

export function planRelations(planner: Planner, relations: readonly Relation[]): void {
  const { antecedents } = planner;
  const mentions = getMentions({ kind: 'relate', relations });
  const unresolved = mentions.find(
    ({ pronoun }) => pronoun && planner.getElements(antecedents.resolve(pronoun)).length === 0,
  );
  if (unresolved) reportUnknownMention(planner, unresolved);
  else if (!isAboutElements(planner, relations)) planner.reportProblem({ code: 'notUnderstood' });
  else if (!reportExcessPairs(planner, relations)) return relateMentions(planner, relations);
  antecedents.record([], []);
}

function relateMentions(planner: Planner, relations: readonly Relation[]): void {
  const elementsByMention = new Map<Mention, Element[]>();
  function resolveSide(mentions: Mentions, excludedIds?: readonly string[]): Element[] {
    return mentions.flatMap((mention) => {
      const elements =
        elementsByMention.get(mention) ??
        (mention.pronoun
          ? resolveExisting(planner, mention, excludedIds)
          : resolveEnd(planner, mention, relations));
      elementsByMention.set(mention, elements);
      return elements;
    });
  }
  const getIds = (mentions: Mentions) => resolveSide(mentions).map(({ id }) => id);

  for (const relation of relations) {
    const subjects = resolveSide(relation.subjects);
    const objects = resolveSide(
      relation.objects,
      subjects.map(({ id }) => id),
    );
    for (const subject of subjects) {
      for (const object of objects) relatePair(planner, subject, object, relation);
    }
  }

  const [{ subjects = [], objects = [] } = {}] = relations;
  const mentions = [...elementsByMention.keys()];
  const lastMention = mentions.reduce<Mention | undefined>(
    (last, mention) => (last && getPosition(last) > getPosition(mention) ? last : mention),
    undefined,
  );
  const pluralMention = mentions.findLast(
    (mention) => !subjects.includes(mention) && isPluralMention(mention),
  );
  const group = [
    objects.length > 1 ? objects : [],
    pluralMention ? [pluralMention] : [],
    subjects,
  ].find((side) => side.length > 1 || side.some(isPluralMention));
  planner.antecedents.record(
    getIds(subjects),
    getIds(lastMention ? [lastMention] : []),
    group ? getIds(group) : undefined,
  );
}

function getPosition({ tokens }: Mention): number {
  return tokens.at(-1)?.index ?? -1;
}

export function planChain(planner: Planner, meanings: Meanings): void {
  const elements = planner.getElements(planner.antecedents.resolve('they'));
  if (elements.length < 2) return planner.reportProblem({ code: 'noAntecedent' });
  elements.forEach((element, index) => {
    const next = elements[index + 1];
    if (next) relatePair(planner, element, next, { meanings });
  });
}
