import { findElementsByName } from '../../model/identity';
import { getElementDisplayName } from '../../model/queries/queries';
import type { Element } from '../../model/records';
import { getKeyVariants, hasSameNumbers } from '../looseNames';
import { formatName, getMentionName } from '../naming';
import type { Problem } from '../plan';
import type { Mention } from '../statement';
import { joinKeys, joinTexts, normalizeText } from '../token';
import { DEFINITE_ARTICLES, type Pronoun } from '../vocabulary/functionWords';
import type { Planner } from './planner';

const MIN_SUGGESTION_KEY_LENGTH = 3;

function getElements(planner: Planner, ids: readonly (string | undefined)[]): Element[] {
  return ids.flatMap((id) => (id !== undefined && planner.draft.elements.get(id)) || []);
}

function findByLooseKey(planner: Planner, key: string): Element[] {
  const { looseIndex, newLooseKeys } = planner;
  const indexedIds = (looseIndex.get(key) ?? []).map(({ id }) => id);
  return getElements(planner, [
    ...indexedIds.filter((id) => !newLooseKeys.has(id)),
    ...[...newLooseKeys.keys()].filter((id) => newLooseKeys.get(id) === key),
  ]);
}

export function resolvePronoun(planner: Planner, pronoun: Pronoun): Element[] {
  const { recentIds, groupIds, subjectIds, objectIds } = planner.antecedents;
  const idsByPronoun = {
    last: recentIds.slice(-1),
    secondLast: recentIds.slice(-2, -1),
    lastGroup: groupIds.length > 1 ? groupIds : recentIds.slice(-2),
    previousSubject: subjectIds,
    previousObject: objectIds,
  };
  return getElements(planner, idsByPronoun[pronoun]);
}

/** "the actor": the one that this transcript dealt with last, or else all of that type. */
function findByType(planner: Planner, { tokens, typeWord }: Mention): Element[] {
  if (!DEFINITE_ARTICLES.matchAt(tokens, 0)) return [];
  const hasType = (element: Element) => typeWord?.types.includes(element.type);
  const recent = getElements(planner, [...planner.plan.visibleElementIds]).filter(hasType);
  return recent.length > 0 ? recent : planner.draft.elements.getAll().filter(hasType);
}

/** The existing elements that a mention may mean. */
interface Candidates {
  elements: readonly Element[];
  /** The words that matched, when no element has exactly that name. */
  looseText?: string;
}

/** The elements whose name sounds like `text`, then like its plural or singular. */
export function findLooseMatches(planner: Planner, text: string, variantIndex = 0): Element[] {
  const key = getKeyVariants(normalizeText(text))[variantIndex];
  return (key ? findByLooseKey(planner, key) : []).filter((element) =>
    hasSameNumbers(text, getElementDisplayName(element)),
  );
}

/**
 * The words of `mention` are tried as a whole name first, so that "Customer service" finds an element
 * of that name before a service called Customer. Unless `isExact`, loose matches are the fallback.
 */
export function findCandidates(planner: Planner, mention: Mention, isExact = false): Candidates {
  const { tokens, phraseTokens, nameTokens, typeWord } = mention;
  const isUnnamed = nameTokens.length === 0;
  if (isUnnamed && (isExact || /^an?(other)?$/.test(tokens[0]?.key ?? ''))) return { elements: [] };

  const hasType = (element: Element) => !typeWord || typeWord.types.includes(element.type);
  const isWholeName = !typeWord || nameTokens.length < phraseTokens.length;
  const acceptsWhole = (element: Element) => isWholeName || hasType(element);
  const readings = [
    { text: joinTexts(tokens), accepts: acceptsWhole },
    { text: joinTexts(phraseTokens), accepts: acceptsWhole },
    { text: joinTexts(nameTokens), accepts: hasType },
    { text: getMentionName(mention), accepts: hasType },
  ];
  for (const { text, accepts } of readings) {
    const elements = findElementsByName(planner.draft, text).filter(accepts);
    if (elements.length > 0) return { elements };
  }
  for (const variantIndex of isExact ? [] : [0, 1]) {
    for (const { text, accepts } of readings) {
      const elements = findLooseMatches(planner, text, variantIndex).filter(accepts);
      if (elements.length > 0) return { elements, looseText: text };
    }
  }
  return { elements: isUnnamed ? findByType(planner, mention) : [] };
}

/** The only candidate, flagged in the preview if it is a loose match. Reports several as ambiguous. */
export function chooseCandidate(
  planner: Planner,
  mention: Mention,
  { elements, looseText }: Candidates,
): Element | undefined {
  const [element, other] = elements;
  if (other) {
    const types = [...new Set(elements.map(({ type }) => type))];
    const name = formatName(mention.phraseTokens);
    return planner.reportProblem({ code: 'ambiguousName', name, types });
  }
  const { steps } = planner.plan;
  const isFlagged = steps.some(
    (step) => step.kind === 'matchLoosely' && step.spokenName === looseText,
  );
  if (element && looseText !== undefined && !isFlagged)
    steps.push({ kind: 'matchLoosely', element, spokenName: looseText });
  return element;
}

function findSuggestion(planner: Planner, key: string): string | undefined {
  if (key.length < MIN_SUGGESTION_KEY_LENGTH) return undefined;
  const similarKey = [...planner.newLooseKeys.values(), ...planner.looseIndex.keys()].find(
    (other) =>
      other.length >= MIN_SUGGESTION_KEY_LENGTH && (other.includes(key) || key.includes(other)),
  );
  const [element] = similarKey ? findByLooseKey(planner, similarKey) : [];
  return element && getElementDisplayName(element);
}

export function getUnknownProblem(planner: Planner, mention: Mention): Problem {
  if (mention.pronoun) return { code: 'noAntecedent' };
  const suggestion = findSuggestion(planner, joinKeys(mention.phraseTokens));
  return { code: 'unknownName', name: formatName(mention.phraseTokens), suggestion };
}

/** The existing elements that `mention` means. Reports a problem when it means none, or is ambiguous. */
export function resolveExisting(planner: Planner, mention: Mention): Element[] {
  const candidates = mention.pronoun
    ? { elements: resolvePronoun(planner, mention.pronoun) }
    : findCandidates(planner, mention);
  if (candidates.elements.length === 0) planner.reportProblem(getUnknownProblem(planner, mention));
  if (mention.pronoun) return [...candidates.elements];
  const element = chooseCandidate(planner, mention, candidates);
  return element ? [element] : [];
}
