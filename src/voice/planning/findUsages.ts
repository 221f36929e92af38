import type { ElementType } from '../../notation/elementTypes';
import { getKeyVariants } from '../looseNames';
import type { Mention, Relation } from '../statement';
import { joinKeys } from '../token';
import { guessTypes, type ArgumentRole, type Usage } from './guessTypes';
import type { Planner } from './planner';
import { findCandidates } from './resolveMention';

/** Bounds the work for each new element of a long transcript. */
const MAX_LATER_STATEMENT_COUNT = 8;

function getOtherType(
  planner: Planner,
  other: Mention | undefined,
  usage: Usage,
): ElementType | undefined {
  if (!other) return undefined;
  const [existing] = other.pronoun
    ? planner.getElements(planner.antecedents.resolve(other.pronoun))
    : findCandidates(planner, other).elements;
  const side = usage.side === 'subject' ? 'object' : 'subject';
  return existing?.type ?? guessTypes(other, [{ ...usage, side }])[0];
}

function findUsagesIn(
  planner: Planner,
  relations: readonly Relation[],
  matches: (mention: Mention, side: ArgumentRole) => boolean,
): Usage[] {
  return relations.flatMap(({ subjects, objects, meanings }) =>
    (['subject', 'object'] as const).flatMap((side): Usage[] => {
      const [mentions, [other]] = side === 'subject' ? [subjects, objects] : [objects, subjects];
      if (!mentions.some((mention) => matches(mention, side))) return [];
      return [{ meanings, side, otherType: getOtherType(planner, other, { meanings, side }) }];
    }),
  );
}

/** What `relations` say about `mention`. */
export function findUsages(
  planner: Planner,
  mention: Mention,
  relations: readonly Relation[],
): Usage[] {
  return findUsagesIn(planner, relations, (other) => other === mention);
}

/** What later clauses say about `mention`: by its name or, if it `isAntecedent`, by a pronoun in the next. */
export function findLaterUsages(
  planner: Planner,
  mention: Mention,
  isAntecedent: boolean,
): Usage[] {
  const keys = getKeyVariants(joinKeys(mention.nameTokens));
  return planner.laterStatements
    .slice(0, MAX_LATER_STATEMENT_COUNT)
    .flatMap((statement, index) =>
      findUsagesIn(
        planner,
        statement.kind === 'relate' ? statement.relations : [],
        (other, side) =>
          other.pronoun
            ? isAntecedent && index === 0 && side === 'subject'
            : keys.includes(joinKeys(other.nameTokens)),
      ),
    );
}
