import { getLayer, type ElementType } from '../../notation/elementTypes';
import { getCreatableTypes } from '../../notation/relationshipRanking';
import type { RelationshipType } from '../../notation/relationshipTypes';
import type { Mention } from '../statement';
import { ACTIVITY_VERBS, GOAL_VERBS } from '../vocabulary/actionVerbs';
import { hasPluralEnding } from '../vocabulary/inflection';
import type { Meaning, Meanings } from '../vocabulary/meanings';
import { HEAD_NOUNS } from '../vocabulary/nameWords';
import {
  ACTOR_TYPES,
  APPLICATION_TYPES,
  DATA_TYPES,
  HOST_TYPES,
  PROCESS_TYPES,
  PRODUCT_TYPES,
} from '../vocabulary/nounTypes';

type Types = readonly ElementType[];

export type ArgumentRole = 'subject' | 'object';

/** One relationship that an element is stated to have. */
export interface Usage {
  meanings: Meanings;
  side: ArgumentRole;
  /** The type of the other end, if anything tells it. */
  otherType?: ElementType;
}

const SERVICE_TYPES: Types = [
  'ApplicationService',
  'BusinessService',
  'TechnologyService',
  'Deliverable',
];

/** The usual types at the ends of a relationship, for a name whose words suggest none. */
const END_TYPES: Partial<Record<RelationshipType, [sources: Types, targets: Types]>> = {
  access: [APPLICATION_TYPES, DATA_TYPES],
  triggering: [PROCESS_TYPES, PROCESS_TYPES],
  assignment: [ACTOR_TYPES, PROCESS_TYPES],
  realization: [
    ['ApplicationComponent', 'Requirement'],
    [...SERVICE_TYPES, 'Goal'],
  ],
  influence: [['Driver'], ['Goal']],
};

/** Relationships that usually join two elements of one type. */
const SAME_TYPE_RELATIONSHIPS = ['composition', 'aggregation', 'specialization'];
/** Relationships that usually stay within one layer. */
const STRUCTURAL_RELATIONSHIPS = [
  ...SAME_TYPE_RELATIONSHIPS,
  'realization',
  'assignment',
  'access',
];

export function orderEnds<End>(
  meaning: Meaning,
  subject: End,
  object: End,
): [source: End, target: End] {
  return meaning.isReversed ? [object, subject] : [subject, object];
}

/** The types that the words of `mention` state or suggest, the most likely first. */
export function getWordTypes({ typeWord, likelyTypes = [], tokens, nameTokens }: Mention): Types {
  if (typeWord) return typeWord.types;
  if (likelyTypes === PROCESS_TYPES) return likelyTypes;
  const isNameOnly = tokens.length === nameTokens.length;
  if (isNameOnly && nameTokens.length > 1 && GOAL_VERBS.matchAt(nameTokens, 0))
    return ['Goal', ...PROCESS_TYPES];
  if (isNameOnly && ACTIVITY_VERBS.matchAt(nameTokens, 0)) {
    // "order service" and "orders" are things, and "check stock" is a process.
    const isNounName =
      likelyTypes.length > 0 && (nameTokens.length === 1 || HEAD_NOUNS.matchBefore(nameTokens));
    return isNounName ? [...likelyTypes, ...PROCESS_TYPES] : [...PROCESS_TYPES, ...likelyTypes];
  }
  if (likelyTypes.length > 0) return likelyTypes;
  const product = nameTokens
    .map((_, index) => PRODUCT_TYPES.matchAt(nameTokens, index))
    .find(Boolean);
  if (product) return product.value;
  return /[a-z]{2}(er|or|ist|ant|ee|ian)s$/.test(nameTokens.at(-1)?.key ?? '') ? ACTOR_TYPES : [];
}

function getUsageTypes(
  { nameTokens }: Mention,
  { meanings: [meaning = {}], side, otherType }: Usage,
): Types {
  const [sourceSide] = orderEnds<ArgumentRole>(meaning, 'subject', 'object');
  const isSource = side === sourceSide;
  const { type = 'association', isHosting } = meaning;
  if (isHosting) return isSource ? HOST_TYPES : APPLICATION_TYPES;
  if (otherType && SAME_TYPE_RELATIONSHIPS.includes(type)) return [otherType];
  if (otherType && type === 'association' && getLayer(otherType) === 'motivation')
    return ['Driver'];
  // Those who use or do something are people when they are plural.
  const isAgent = type === 'serving' ? !isSource : type === 'access' && isSource;
  if (isAgent && hasPluralEnding(nameTokens.at(-1)?.key ?? '')) return ACTOR_TYPES;
  return END_TYPES[type]?.[isSource ? 0 : 1] ?? APPLICATION_TYPES;
}

function isValid(meaning: Meaning, type: ElementType, { side, otherType }: Usage): boolean {
  if (!meaning.type || !otherType) return true;
  const [source, target] =
    side === 'subject' ? orderEnds(meaning, type, otherType) : orderEnds(meaning, otherType, type);
  return getCreatableTypes(source, target).includes(meaning.type);
}

/** Those of `types` that suit the earliest possible meaning of `usage`. Empty when none suits any. */
export function filterByUsage(types: Types, usage: Usage): Types {
  const { meanings } = usage;
  // Hosting `meanings` have equal priority, because the valid one depends on the pair of types.
  const groups = meanings[0]?.isHosting ? [meanings] : meanings.map((meaning) => [meaning]);
  for (const group of groups) {
    const compatibleTypes = types.filter((type) =>
      group.some((meaning) => isValid(meaning, type, usage)),
    );
    if (compatibleTypes.length > 0) return compatibleTypes;
  }
  return [];
}

/** "service" is an application service when a component realizes it, and so on for each layer. */
function preferSameLayer(types: Types, { meanings: [meaning], otherType }: Usage): Types {
  const isStructural =
    STRUCTURAL_RELATIONSHIPS.includes(meaning?.type ?? '') && !meaning?.isHosting;
  if (!isStructural || !otherType) return types;
  // An actor, and an accessed element that is no object, keep their `types` whatever the layer of `otherType`.
  if (types[0] === 'BusinessActor' || (meaning?.type === 'access' && !types[0]?.endsWith('Object')))
    return types;
  const sameLayerTypes = types.filter((type) => getLayer(type) === getLayer(otherType));
  return [...new Set([...sameLayerTypes, ...types])];
}

/** The types that a new element may have, the most likely first. Empty when nothing suggests one. */
export function guessTypes(mention: Mention, usages: readonly Usage[]): Types {
  const wordTypes = getWordTypes(mention);
  let types = wordTypes;
  usages.forEach((usage, index) => {
    // A verb that falls back to association, such as "has", does not restrict its subject's `types`.
    const allowsAnyType = usage.side === 'subject' && usage.meanings.at(-1)?.type === 'association';
    if (allowsAnyType && types.length > 0 && !mention.typeWord) return;
    // "uses" means access for an object, although a process of the same name could serve.
    const isFirstTypeKept =
      !mention.typeWord &&
      usage.meanings[0]?.type === 'serving' &&
      filterByUsage(types.slice(0, 1), usage).length > 0;
    if (isFirstTypeKept) return;
    let compatibleTypes = filterByUsage(types, usage);
    const isWhole =
      usage.side === 'subject' && SAME_TYPE_RELATIONSHIPS.includes(usage.meanings[0]?.type ?? '');
    // Without `compatibleTypes`, the verb's usual types replace the name's: a triggered "payment"
    // is a process. A subject that `isWhole` keeps its types.
    if (
      compatibleTypes.length === 0 &&
      index === 0 &&
      !mention.typeWord &&
      !(isWhole && types.length > 0)
    ) {
      const usageTypes = getUsageTypes(mention, usage);
      compatibleTypes = filterByUsage(usageTypes, usage);
      if (types.length === 0) types = usageTypes;
    }
    if (compatibleTypes.length > 0)
      types = index === 0 ? preferSameLayer(compatibleTypes, usage) : compatibleTypes;
  });
  return [...new Set([...types, ...wordTypes])];
}
