import { type Mention, type Mentions } from '../statement';
import { isWord } from '../token';
import { hasPluralEnding } from '../vocabulary/inflection';
import { TYPE_WORDS } from '../vocabulary/typeWords';
import { addCost, matchAny, matchList, matchSequence, matchWhere, type Rule } from './rule';
import { precedesSeparator, precedesType } from './sentence';
import { SEPARATOR } from './typedMentionRules';

/** Copies a stated type to an adjacent untyped mention: "two actors, one called Alice …", "Billing, an app". */
function shareTypes(mentions: Mentions): Mentions {
  const shared: Mention[] = [];
  for (const mention of mentions) {
    const previous = shared.at(-1);
    const isNameOnly = previous?.tokens.length === previous?.nameTokens.length;
    const isApposition = mention.nameTokens.length === 0 && isWord(mention.tokens[0], 'a', 'an');
    if (mention.repeatsType && previous?.typeWord) {
      if (previous.nameTokens.length === 0 && previous.typeWord.isPlural) shared.pop();
      shared.push({ ...mention, typeWord: previous.typeWord });
    } else if (previous && isNameOnly && isApposition && !previous.typeWord && !previous.pronoun) {
      shared.splice(-1, 1, { ...previous, typeWord: mention.typeWord });
    } else {
      shared.push(mention);
    }
  }
  return shared;
}

/** "three apps" in "three apps, a CRM, an ERP and a shop" announces the list and is no item of it. */
function dropListHeading(mentions: Mentions): Mentions {
  const [heading, ...items] = mentions;
  if (!heading || items.length < 2) return mentions;
  const isCategory =
    TYPE_WORDS.matchAll(heading.phraseTokens)?.isPlural &&
    heading.count === undefined &&
    hasDeterminerOrType([heading]);
  if (heading.count !== items.length && !isCategory) return mentions;
  const types = heading.typeWord?.types ?? heading.likelyTypes;
  const isOfCategory = items.every(
    ({ likelyTypes }) => !likelyTypes || likelyTypes.some((type) => types?.includes(type)),
  );
  return isOfCategory
    ? items.map((item) => ({ ...item, likelyTypes: item.likelyTypes ?? types }))
    : mentions;
}

function hasDeterminerOrType([mention]: Mentions): boolean {
  return (
    !!mention &&
    (mention.typeWord !== undefined || mention.tokens.length > mention.phraseTokens.length)
  );
}

/** True for an item that needs no separator before it: "actor Buyer role Seller". */
function isTypedItem(mention: Mention | undefined): boolean {
  if (!mention?.typeWord || mention.nameTokens.length === 0) return false;
  // The "platform for retailers" of a longer name is no new item.
  return !mention.typeWord.isDescriptive || mention.tokens.length > mention.phraseTokens.length;
}

/** Speech has no commas, so items may also stand side by side, provided that an "and" follows. */
export function createListRule(group: Rule<Mentions>): Rule<Mentions> {
  const separated = matchSequence([SEPARATOR, group], ([, mentions]) => mentions, 0.5);
  const adjacent = addCost(group, (mentions, { tokens, words }, startIndex) => {
    if (mentions[0]?.typeWord?.isDescriptive && !isTypedItem(mentions[0])) return 6;
    if (hasDeterminerOrType(mentions)) return 0.5;
    // The "backend" of "a node backend" starts no item.
    return words[startIndex]?.isHeadNoun && !hasPluralEnding(tokens[startIndex - 1]?.key ?? '')
      ? 4
      : 1;
  });
  const items = matchWhere(precedesSeparator, matchList(adjacent, adjacent));
  const next = matchAny(
    separated,
    matchSequence([items, separated], ([middle, last]) => [...middle, ...last]),
    matchWhere(
      precedesType,
      addCost(group, ([mention]) => (isTypedItem(mention) ? 1.5 : Infinity)),
    ),
  );
  return matchAny(
    matchSequence(['[both]', matchList(group, next)], ([mentions]) =>
      dropListHeading(shareTypes(mentions)),
    ),
  );
}
