import type { Element } from '../../model/records';
import { getLayer, type ElementType } from '../../notation/elementTypes';
import { getCreatableTypes } from '../../notation/relationshipRanking';
import type { Mention, Relation } from '../statement';
import type { Meaning } from '../vocabulary/relationshipWords';
import { createElement } from './planElements';
import type { Planner } from './planner';
import {
  chooseCandidate,
  findCandidates,
  getUnknownProblem,
  resolveExisting,
  resolvePronoun,
} from './resolveMention';

/** Relationships that usually stay within one layer. */
const STRUCTURAL_TYPES = ['realization', 'assignment', 'composition', 'aggregation'];

type Side = 'subject' | 'object';

interface VerbContext {
  meanings: readonly Meaning[];
  side: Side;
  /** The types that the other end can have. */
  otherTypes: readonly ElementType[];
}

export function orderEnds<End>(
  meaning: Meaning,
  subject: End,
  object: End,
): [source: End, target: End] {
  return meaning.isReversed ? [object, subject] : [subject, object];
}

function getPossibleTypes(planner: Planner, mention: Mention): readonly ElementType[] {
  const elements = mention.pronoun
    ? resolvePronoun(planner, mention.pronoun)
    : findCandidates(planner, mention).elements;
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
  const candidates = findCandidates(planner, mention);
  const elements = filterByVerb(candidates.elements, ({ type }) => type, context);
  if (elements.length > 0) {
    const existing = chooseCandidate(planner, mention, { ...candidates, elements });
    return existing ? [existing] : [];
  }
  const elementType = chooseType(mention.typeWord?.types ?? [], context);
  const element = elementType
    ? createElement(planner, mention, elementType)
    : planner.reportProblem(getUnknownProblem(planner, mention));
  return element ? [element] : [];
}

export function resolveSide(planner: Planner, relation: Relation, side: Side): Element[] {
  const { subjects, objects, meanings } = relation;
  const [mentions, [other]] = side === 'subject' ? [subjects, objects] : [objects, subjects];
  const otherTypes = other ? getPossibleTypes(planner, other) : [];
  return mentions.flatMap((mention) =>
    resolveEnd(planner, mention, { meanings, side, otherTypes }),
  );
}
