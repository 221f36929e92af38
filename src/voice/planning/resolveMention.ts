import { findElementsByName, isSameName } from '../../model/identity';
import { getElementDisplayName } from '../../model/queries/queries';
import type { Element } from '../../model/records';
import { getElementsByLastWord, getKeyVariants, hasSameNumbers } from '../looseNames';
import { formatName, getMentionName } from '../naming';
import type { Problem } from '../plan';
import type { Mention } from '../statement';
import { createWordTokens, joinKeys, joinTexts, normalizeText } from '../token';
import { DEFINITE_ARTICLES } from '../vocabulary/functionWords';
import { createPhraseSet } from '../vocabulary/phraseTable';
import { TYPE_WORDS } from '../vocabulary/typeWords';
import type { Planner } from './planner';

const MIN_SUGGESTION_KEY_LENGTH = 3;

/** Type words that mean any element of their type. "the database" and "the team" are names instead. */
const GENERAL_NOUNS = createPhraseSet(
  'app, application, component, system, process, function, event, server',
);

/** The existing elements that a mention may mean. */
interface Candidates {
  elements: readonly Element[];
  /** The words that matched, when no element has exactly that name. */
  looseText?: string;
}

/** A name that a mention may hold, and the elements of that name that it may then mean. */
interface Reading {
  text: string;
  isAccepted(element: Element): boolean;
}

function findSpokenIds({ spokenNames }: Planner, matches: (name: string) => boolean): string[] {
  return [...spokenNames].flatMap(([id, name]) => (matches(name) ? id : []));
}

function findByLooseKey(planner: Planner, key: string): Element[] {
  const indexedIds = (planner.looseIndex.get(key) ?? []).map(({ id }) => id);
  return planner.getElements([
    ...indexedIds.filter((id) => !planner.spokenNames.has(id)),
    ...findSpokenIds(planner, (name) => normalizeText(name) === key),
  ]);
}

/** The elements whose name sounds like `text`, or with `variantIndex` 1, like its plural or singular. */
export function findLooseMatches(planner: Planner, text: string, variantIndex = 0): Element[] {
  const key = getKeyVariants(normalizeText(text))[variantIndex];
  return (key ? findByLooseKey(planner, key) : []).filter((element) =>
    hasSameNumbers(text, planner.spokenNames.get(element.id) ?? getElementDisplayName(element)),
  );
}

/** Also finds a new element by its spoken name, after the user has renamed it in the preview. */
function findExactMatches(planner: Planner, text: string): readonly Element[] {
  const elements = findElementsByName(planner.draft, text);
  if (elements.length > 0) return elements;
  return planner.getElements(findSpokenIds(planner, (name) => isSameName(name, text)));
}

/** The whole phrase is first, so that "Customer service" finds that name before a service called Customer. */
function getReadings(mention: Mention): Reading[] {
  const { tokens, phraseTokens, nameTokens, typeWord } = mention;
  const trailingType = typeWord ? undefined : TYPE_WORDS.matchBefore(phraseTokens);
  const hasType = ({ type }: Element) =>
    (typeWord ?? trailingType?.value)?.types.includes(type) ?? true;
  const isWholeName = !typeWord || nameTokens.length < phraseTokens.length;
  const acceptsWhole = (element: Element) => isWholeName || hasType(element);
  const untypedTokens = trailingType ? phraseTokens.slice(0, -trailingType.length) : nameTokens;
  return [
    { text: joinTexts(tokens), isAccepted: acceptsWhole },
    { text: joinTexts(phraseTokens), isAccepted: acceptsWhole },
    { text: joinTexts(untypedTokens), isAccepted: hasType },
    { text: getMentionName(mention), isAccepted: typeWord ? hasType : acceptsWhole },
  ].filter(({ text }) => text !== '');
}

/** True when `mention` is the end of the element's name, or the name without its type word. */
function isShortenedName(element: Element, { phraseTokens, likelyTypes }: Mention): boolean {
  // "the customer" is not the Customer portal, and "the order" is not the process Ship order.
  if (likelyTypes?.[0] === 'BusinessActor' || likelyTypes?.[0] === 'DataObject') {
    if (!likelyTypes.includes(element.type)) return false;
  }
  const tokens = createWordTokens(getElementDisplayName(element));
  const typeLength = TYPE_WORDS.matchBefore(tokens)?.length ?? 0;
  const shortNames = [
    tokens.slice(0, tokens.length - typeLength),
    ...tokens.map((_, index) => tokens.slice(index)),
  ];
  return shortNames.some((name) => joinKeys(name) === joinKeys(phraseTokens));
}

/** "the scanner" or "the actor": those that this transcript dealt with, or else the model's. */
function findByDescription(planner: Planner, mention: Mention): Candidates {
  const { tokens, phraseTokens } = mention;
  if (!DEFINITE_ARTICLES.matchAt(tokens, 0)) return { elements: [] };
  const recent = planner.getElements(planner.getAdditions().conceptIds);
  const shortened = recent.findLast((element) => isShortenedName(element, mention));
  if (shortened) return { elements: [shortened] };

  const types =
    GENERAL_NOUNS.matchAll(phraseTokens) || mention.typeWord
      ? (TYPE_WORDS.matchAll(phraseTokens)?.types ?? [])
      : [];
  const hasType = ({ type }: Element) => types.includes(type);
  if (recent.some(hasType)) return { elements: recent.filter(hasType) };
  const similar = planner
    .getElements(
      getElementsByLastWord(planner.baseModel, phraseTokens.at(-1)?.key ?? '').map(({ id }) => id),
    )
    .filter((element) => isShortenedName(element, mention));
  if (similar.length > 0) return { elements: similar, looseText: joinTexts(phraseTokens) };
  return { elements: types.length > 0 ? planner.draft.elements.getAll().filter(hasType) : [] };
}

/** The elements that `mention` names. Unless `isExact`, loose matches are the fallback. */
export function findCandidates(planner: Planner, mention: Mention, isExact = false): Candidates {
  const isUnnamed = mention.nameTokens.length === 0;
  if (isUnnamed && (isExact || /^an?(other)?$/.test(mention.tokens[0]?.key ?? '')))
    return { elements: [] };
  const readings = getReadings(mention);
  for (const { text, isAccepted } of readings) {
    const elements = findExactMatches(planner, text).filter(isAccepted);
    if (elements.length > 0) return { elements };
  }
  if (isExact) return { elements: [] };
  for (const variantIndex of [0, 1]) {
    for (const { text, isAccepted } of readings) {
      const elements = findLooseMatches(planner, text, variantIndex).filter(isAccepted);
      if (elements.length > 0) return { elements, looseText: text };
    }
  }
  return mention.typeWord && !isUnnamed ? { elements: [] } : findByDescription(planner, mention);
}

/** The only candidate, flagged in the preview if it is a loose match. Reports several as ambiguous. */
export function chooseCandidate(
  planner: Planner,
  mention: Mention,
  { elements, looseText }: Candidates,
): Element | undefined {
  const [element, other] = elements;
  if (element && other) {
    const types = [...new Set(elements.map(({ type }) => type))];
    const isShared = elements.every(({ name }) => isSameName(name, element.name));
    const name = formatName(mention.phraseTokens);
    return planner.reportProblem(
      { code: 'ambiguousName', name, types, isShared },
      joinTexts(mention.tokens),
    );
  }
  const isFlagged = planner.plan.steps.some(
    (step) => step.kind === 'matchLoosely' && step.spokenName === looseText,
  );
  if (element && looseText !== undefined && !isFlagged && !planner.stepKeys.has(element.id))
    planner.addStep({ kind: 'matchLoosely', element, spokenName: looseText });
  return element;
}

function findSuggestion(planner: Planner, key: string): string | undefined {
  if (key.length < MIN_SUGGESTION_KEY_LENGTH) return undefined;
  const similarKey = [
    ...[...planner.spokenNames.values()].map(normalizeText),
    ...planner.looseIndex.keys(),
  ].find(
    (other) =>
      other.length >= MIN_SUGGESTION_KEY_LENGTH && (other.includes(key) || key.includes(other)),
  );
  const [element] = similarKey ? findByLooseKey(planner, similarKey) : [];
  return element && getElementDisplayName(element);
}

export function isDropped({ droppedKeys }: Planner, mention: Mention): boolean {
  return getKeyVariants(normalizeText(getMentionName(mention))).some((key) => droppedKeys.has(key));
}

export function reportUnknownMention(planner: Planner, mention: Mention): undefined {
  if (isDropped(planner, mention)) return;
  const name = formatName(mention.phraseTokens);
  const problem: Problem = mention.pronoun
    ? { code: 'noAntecedent' }
    : {
        code: 'unknownName',
        name,
        suggestion: findSuggestion(planner, joinKeys(mention.phraseTokens)),
      };
  planner.reportProblem(problem, joinTexts(mention.tokens));
}

/** The existing elements that `mention` means. Reports a problem when it means none, or is ambiguous. */
export function resolveExisting(
  planner: Planner,
  mention: Mention,
  excludedIds?: readonly string[],
): Element[] {
  const candidates = mention.pronoun
    ? { elements: planner.getElements(planner.antecedents.resolve(mention.pronoun, excludedIds)) }
    : findCandidates(planner, mention);
  if (candidates.elements.length === 0) reportUnknownMention(planner, mention);
  if (mention.pronoun) return [...candidates.elements];
  const element = chooseCandidate(planner, mention, candidates);
  return element ? [element] : [];
}
