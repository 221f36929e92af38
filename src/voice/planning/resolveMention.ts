import { getElementDisplayName } from '../../model/queries/queries';
import type { Element } from '../../model/records';
import { getKeyVariants } from '../nameIndex';
import { formatName, getMentionName } from '../naming';
import type { Problem } from '../plan';
import type { Mention } from '../statement';
import { joinKeys, normalizeText } from '../token';
import { DEFINITE_ARTICLES, type Pronoun } from '../vocabulary/functionWords';
import type { Planner } from './planner';

const MIN_SUGGESTION_KEY_LENGTH = 3;

function getElements(planner: Planner, ids: readonly (string | undefined)[]): Element[] {
  return ids.flatMap((id) => planner.draft.elements.get(id ?? '') ?? []);
}

function findByKey(planner: Planner, key: string): Element[] {
  const { nameIndex, newNameKeys } = planner;
  const indexedIds = (nameIndex.get(key) ?? []).map(({ id }) => id);
  return getElements(planner, [
    ...indexedIds.filter((id) => !newNameKeys.has(id)),
    ...[...newNameKeys.keys()].filter((id) => newNameKeys.get(id) === key),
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

/**
 * The existing elements that `mention` may mean. Its words are tried as a whole name first, so that
 * "Customer service" finds an element of that name before a service called Customer.
 */
export function findCandidates(planner: Planner, mention: Mention, isExact = false): Element[] {
  const { tokens, phraseTokens, nameTokens, typeWord } = mention;
  const hasType = (element: Element) => !typeWord || typeWord.types.includes(element.type);
  const isWholeName = !typeWord || nameTokens.length < phraseTokens.length;
  const readings = [
    { key: joinKeys(tokens), accepts: isWholeName ? undefined : hasType },
    { key: joinKeys(phraseTokens), accepts: isWholeName ? undefined : hasType },
    { key: joinKeys(nameTokens), accepts: hasType },
    { key: normalizeText(getMentionName(mention)), accepts: hasType },
  ];
  const isUnnamed = nameTokens.length === 0;
  if (isUnnamed && (isExact || /^an?(other)?$/.test(tokens[0]?.key ?? ''))) return [];

  for (const variantIndex of isExact ? [0] : [0, 1]) {
    for (const { key, accepts = () => true } of readings) {
      const variant = getKeyVariants(key)[variantIndex];
      const elements = variant ? findByKey(planner, variant).filter(accepts) : [];
      if (elements.length > 0) return elements;
    }
  }
  return isUnnamed ? findByType(planner, mention) : [];
}

function findSuggestion(planner: Planner, key: string): string | undefined {
  if (key.length < MIN_SUGGESTION_KEY_LENGTH) return undefined;
  const similarKey = [...planner.newNameKeys.values(), ...planner.nameIndex.keys()].find(
    (other) =>
      other.length >= MIN_SUGGESTION_KEY_LENGTH && (other.includes(key) || key.includes(other)),
  );
  const [element] = similarKey ? findByKey(planner, similarKey) : [];
  return element && getElementDisplayName(element);
}

export function getUnknownProblem(planner: Planner, mention: Mention): Problem {
  if (mention.pronoun) return { code: 'noAntecedent' };
  const suggestion = findSuggestion(planner, joinKeys(mention.phraseTokens));
  return { code: 'unknownName', name: formatName(mention.phraseTokens), suggestion };
}

export function getAmbiguityProblem(mention: Mention, candidates: readonly Element[]): Problem {
  const types = [...new Set(candidates.map(({ type }) => type))];
  return { code: 'ambiguousName', name: formatName(mention.phraseTokens), types };
}

/** The existing elements that `mention` means. Reports a problem when it means none, or is ambiguous. */
export function resolveExisting(planner: Planner, mention: Mention): Element[] {
  const elements = mention.pronoun
    ? resolvePronoun(planner, mention.pronoun)
    : findCandidates(planner, mention);
  if (elements.length === 0) planner.reportProblem(getUnknownProblem(planner, mention));
  if (elements.length <= 1 || mention.pronoun) return elements;
  planner.reportProblem(getAmbiguityProblem(mention, elements));
  return [];
}
