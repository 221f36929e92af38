import { type Statement } from '../statement';
import { isSymbol, isWord } from '../token';
import { CANVAS_NOUNS, VIEW_NOUNS } from '../vocabulary/functionWords';
import { DEFAULT_MEANINGS } from '../vocabulary/meanings';
import { combinePhrases } from '../vocabulary/phraseTable';
import { ADDITIONS } from './additionRules';
import { CHANGES, PROPERTIES } from './changeRules';
import { CONNECTIONS, ENDS, NOUN_RELATION } from './connectionRules';
import { MENTIONS } from './mentionRules';
import { matchAny, matchList, matchOptional, matchSequence, type Rule } from './rule';
import { followsPause } from './sentence';

const DELETE = matchAny(
  matchSequence(['delete, remove, erase, get rid of'], () => true),
  matchSequence(
    ['drop, take out, take away, scrap, discard'],
    () => true,
    (_, input, startIndex) => (followsPause(input, startIndex) ? 1 : Infinity),
  ),
);

/** "Order - archive" is one name, even when no element has it, and never a list of two. */
const DELETED_MENTIONS = matchSequence([MENTIONS], ([mentions], tokens) => {
  const nameTokens = mentions.flatMap((mention) => mention.tokens);
  const isDivided = tokens.some((token) => isSymbol(token) && !nameTokens.includes(token));
  return isDivided ? undefined : mentions;
});

const REMOVE = 'delete, remove, erase, drop, take, hide';
const FROM_VIEW = matchSequence(
  ['from, off, off of, out of, on, in', 'the, this, my, our, the current', VIEW_NOUNS],
  () => true,
);

const DELETIONS = matchAny<Statement>(
  matchSequence(
    [REMOVE, DELETED_MENTIONS, '[,]', FROM_VIEW],
    ([mentions]) => ({ kind: 'removeFromView', mentions }),
    -2,
  ),
  matchSequence(
    [FROM_VIEW, '[,]', REMOVE, DELETED_MENTIONS],
    ([, mentions]) => ({ kind: 'removeFromView', mentions }),
    -2,
  ),
  matchSequence(['hide', MENTIONS], ([mentions]) => ({ kind: 'removeFromView', mentions }), 1),
  matchSequence([DELETE, NOUN_RELATION], ([, relation]) => ({ kind: 'disconnect', relation })),
  matchSequence(['disconnect, unlink', ENDS], ([ends]) => ({
    kind: 'disconnect',
    relation: { ...ends, meanings: DEFAULT_MEANINGS },
  })),
  matchSequence([DELETE, DELETED_MENTIONS], ([, mentions]) => ({ kind: 'delete', mentions })),
);

const ARRANGE = `arrange, rearrange, auto arrange, lay out, auto layout, tidy, clean up, organise, reorganise,
  align, neaten, ${combinePhrases('lay, clean', 'it, them, everything, things, this, that, the')},
  ${combinePhrases('do a, do an, apply a, apply, use a, run, run the, fix the', 'layout, grid layout, layered layout, auto layout')},
  grid layout, layered layout, ${combinePhrases('put everything, put them, put it all', 'in, into, on')}`;

const LAYOUT_WORD = matchSequence(
  [
    `${CANVAS_NOUNS}, everything, it, them, all, this, that, things, elements, boxes, the, my, whole, thing, up, out, as, in,
  into, on, by, with, using, a, an, grid, layer, layers, layered, layout, nicely, neatly, automatically, again, bit, little, of`,
  ],
  (_, tokens) => tokens,
);

const ARRANGEMENT: Rule<Statement> = matchSequence(
  [ARRANGE, matchOptional(matchList(LAYOUT_WORD, LAYOUT_WORD))],
  (_, tokens) => ({
    kind: 'arrange',
    algorithm: tokens.some((token) => isWord(token, 'grid')) ? 'grid' : 'layered',
  }),
);

/** Sentences that tell the builder what to do. */
export const COMMAND = matchAny(
  ADDITIONS,
  CONNECTIONS,
  DELETIONS,
  CHANGES,
  PROPERTIES,
  ARRANGEMENT,
);
