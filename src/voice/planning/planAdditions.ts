import { buildNewElement, ensureElement } from '../../model/editing/ensure';
import { isElementTypeLocked } from '../../model/limits';
import { getElementDisplayName } from '../../model/queries/queries';
import type { Element } from '../../model/records';
import { ELEMENT_DEFINITIONS, type ElementType } from '../../notation/elementTypes';
import { getMentionName } from '../naming';
import type { Mention, Mentions } from '../statement';
import { joinTexts, normalizeText } from '../token';
import { hasPluralEnding } from '../vocabulary/inflection';
import { APPLICATION_TYPES } from '../vocabulary/nounTypes';
import { findLaterUsages } from './findUsages';
import { getWordTypes, guessTypes } from './guessTypes';
import type { Planner } from './planner';
import {
  chooseCandidate,
  findCandidates,
  findLooseMatches,
  isDropped,
  resolveExisting,
} from './resolveMention';

function reuseElement(planner: Planner, element: Element): Element | undefined {
  const key = planner.createStepKey('reuse', element);
  if (planner.skipDroppedStep(key)) return undefined;
  const { conceptIds } = planner.getAdditions();
  if (!conceptIds.has(element.id)) planner.addStep({ kind: 'reuseElement', key, element });
  conceptIds.add(element.id);
  return element;
}

/** The step key of a new element. A counter distinguishes equal types and `spokenName`s. */
function createElementKey(planner: Planner, mention: Mention, spokenName: string): string {
  const key = `add|${mention.typeWord?.types[0] ?? ''}|${spokenName.toLowerCase()}`;
  const count = planner.plan.steps.filter((step) => step.key?.startsWith(`${key}|`)).length;
  return `${key}|${count}`;
}

/** Adds the element that `mention` names, as the first of `types` or as the user edited it. */
export function planElement(
  planner: Planner,
  mention: Mention,
  types: readonly ElementType[],
): Element | undefined {
  const isUnnamed = mention.nameTokens.length === 0;
  if (!isUnnamed && isDropped(planner, mention)) return undefined;
  const spokenName = getMentionName(mention);
  const key = createElementKey(planner, mention, spokenName);
  if (planner.skipDroppedStep(key)) {
    planner.droppedKeys.add(normalizeText(spokenName));
    return undefined;
  }
  const edit = planner.edits.get(key);
  const availableType = mention.typeWord
    ? undefined
    : types.find((type) => !isElementTypeLocked(type, planner.draft.tier));
  const { name = spokenName, elementType: type = availableType ?? types[0] } = edit ?? {};
  if (!type) throw new RangeError('types must not be empty');

  const similar = isUnnamed
    ? undefined
    : findLooseMatches(planner, name).find((other) => other.type === type);
  // "Add two databases" creates two, although both are named after their type.
  const { id, isExisting, commands } = isUnnamed
    ? buildNewElement({ type, name })
    : ensureElement(planner.draft, { type, name });
  planner.tryCommands(
    commands,
    mention.typeWord ? `${ELEMENT_DEFINITIONS[type].label} ${name}` : joinTexts(mention.tokens),
  );
  const element = planner.draft.elements.get(id);
  if (!element) return undefined;
  planner.spokenNames.set(id, spokenName);
  if (isExisting) return reuseElement(planner, element);

  planner.stepKeys.set(id, key);
  planner.getAdditions().conceptIds.add(id);
  planner.addStep({
    kind: 'addElement',
    key,
    element,
    guessedTypes: mention.typeWord || mention.repeatsType || edit?.elementType ? undefined : types,
    hasGuessedBoundary: mention.hasGuessedBoundary && !edit?.name,
    similarName: similar && getElementDisplayName(similar),
  });
  return element;
}

/** The types for a name that the words and later clauses say nothing about. */
function getFallbackTypes(
  planner: Planner,
  mention: Mention,
  siblings: Mentions,
  isCommand: boolean,
): readonly ElementType[] {
  if (mention.repeatsType)
    return planner.getElements(planner.antecedents.resolve('it')).map(({ type }) => type);
  // "a spaceship called Enterprise" states a type, which is not ArchiMate's.
  if (mention.tokens.length > mention.nameTokens.length + 1) return [];
  const isNameOnly = mention.tokens.length === mention.nameTokens.length;
  const siblingTypes = siblings.map(getWordTypes).find((types) => types.length > 0);
  if (siblingTypes && isNameOnly) return siblingTypes;
  return isCommand || mention.nameTokens[0]?.isCapitalized ? APPLICATION_TYPES : [];
}

function addMention(
  planner: Planner,
  mention: Mention,
  siblings: Mentions,
  isCommand: boolean,
): (Element | undefined)[] {
  if (mention.pronoun)
    return resolveExisting(planner, mention).map((element) => reuseElement(planner, element));
  const candidates = findCandidates(planner, mention, mention.typeWord !== undefined);
  if (candidates.elements.length > 0) {
    const existing = chooseCandidate(planner, mention, candidates);
    return [existing && reuseElement(planner, existing)];
  }
  const usages = findLaterUsages(planner, mention, mention === siblings.at(-1));
  const guessedTypes = mention.repeatsType && !mention.typeWord ? [] : guessTypes(mention, usages);
  const types =
    guessedTypes.length > 0
      ? guessedTypes
      : getFallbackTypes(planner, mention, siblings, isCommand);
  if (types.length === 0)
    return [
      planner.reportProblem(
        { code: 'missingType', name: getMentionName(mention) },
        joinTexts(mention.tokens),
      ),
    ];
  const count = mention.nameTokens.length === 0 ? (mention.count ?? 1) : 1;
  return Array.from({ length: count }, () => planElement(planner, mention, types));
}

export function isPluralMention({ pronoun, phraseTokens }: Mention): boolean {
  return pronoun === 'they' || hasPluralEnding(phraseTokens.at(-1)?.key ?? '');
}

export function planAddition(planner: Planner, mentions: Mentions, isCommand: boolean): void {
  const elements = mentions.flatMap((mention) => addMention(planner, mention, mentions, isCommand));
  const ids = elements.flatMap((element) => element?.id ?? []);
  // "apps A and B that serve C" means both, and "app A and app B that serves C" only B.
  const isGroup = mentions.every(({ typeWord }) => typeWord?.isPlural);
  const lastIds = isGroup ? ids : elements.slice(-1).flatMap((element) => element?.id ?? []);
  const isPlural = ids.length > 1 || mentions.some(isPluralMention);
  planner.antecedents.record(ids, []);
  planner.antecedents.record(lastIds, lastIds, isPlural ? ids : []);
}
