import { isListSeparator, isWord, type Tokens } from '../token';
import {
  CORRECTION_MARKERS,
  NAMING_MARKERS,
  POSSESSIVES,
  RETRACTION_MARKERS,
} from './functionWords';
import { FIXED_COMPOUNDS, HEAD_NOUNS } from './nameWords';
import { findNounTypes } from './nounTypes';
import { combinePhrases, PhraseTable } from './phraseTable';
import { STRENGTH, TYPE_WORDS } from './typeWords';
import { VERBS } from './verbs';

/** What a word does in a sentence, which decides how likely it is to be part of a name. */
export type WordClass =
  | 'content'
  | 'terminator'
  | 'subject'
  | 'pronoun'
  | 'determiner'
  | 'of'
  | 'preposition'
  | 'conjunction'
  | 'auxiliary'
  | 'adverb'
  | 'command'
  | 'verb'
  | 'nounOrVerb'
  | 'fullType';

const CLOSED_CLASSES = new PhraseTable<WordClass>([
  [
    `${CORRECTION_MARKERS}, ${RETRACTION_MARKERS}, ${NAMING_MARKERS}, then, okay, ok, which, who, whose,
    because, although, since, so, but, while, whereas, unless, if, whether, oh, oops, yeah, thanks,
    thank you, blah, hello, let's, let me, there is, there are, can you, could you, next to, beside, on top of,
    after that, afterwards, as well, together with, along with, that would be, that is, anyway, alright,
    ${combinePhrases('what, how, why', 'is, are, do, does, can, time')},
    ${combinePhrases('to the, on the, at the, in the', 'left, right, top, bottom, middle, canvas, diagram')},
    ${combinePhrases('in', 'red, green, blue, yellow, orange, purple, grey, gray')},
    ${combinePhrases('make, put, move, call, name, set, describe', 'it, them, its')}, i, full stop`,
    'terminator',
  ],
  ['we, you, they, he, she', 'subject'],
  [
    'it, them, me, us, him, that, this, these, those, there, here, what, where, when, why',
    'pronoun',
  ],
  ['everything, something, anything, nothing, everyone, someone, everybody, nobody', 'pronoun'],
  [combinePhrases('one', 'for, in, on, of, that, which, with, per'), 'pronoun'],
  [
    `a, an, the, ${POSSESSIVES}, each, every, some, any, all, both, another, several, many, hundred, thousand, million`,
    'determiner',
  ],
  ['of', 'of'],
  [
    `to, for, in, on, at, by, with, from, into, onto, via, through, over, about, as, between, against,
    before, after, during, without, under, within, across, per, inside, above, below, behind, using, than,
    towards, until, except, besides, among, around, near, outside, throughout, upon, alongside, despite`,
    'preposition',
  ],
  ['and, or, plus', 'conjunction'],
  [
    `is, are, was, were, be, been, am, do, does, did, has, have, had, will, would, should, must, can, could,
    may, might, shall, no, not, never, don't, doesn't, isn't, aren't, won't, can't, cannot, shouldn't`,
    'auxiliary',
  ],
  [
    `also, just, really, very, actually, like, now, currently, too, again, maybe, probably, instead,
    finally, lastly, still, already, always, usually, often, directly, mainly, mostly, automatically,
    manually, today, tomorrow, yesterday, soon, later, together, quite, right, well, yes, anymore,
    only, even, ever, else, pretty, almost, perhaps, sometimes, twice, once, either, neither, however, though,
    itself, themselves, ourselves, more, most, much, less, enough, anyhow, whatever, tonight, afterward`,
    'adverb',
  ],
  [
    'add, delete, remove, rename, connect, disconnect, assign, erase, arrange, describe, get rid of',
    'command',
  ],
]);

/** Not "supply", "assembly" or "monthly", which occur in names. */
const ADVERB_PATTERN = /[a-z]{2}(al|ent|ant|ous|ive|ate|ite|ful|ect|ck|ow|ar|re|ni|si|vi)ly$/;

/** True for the "create" of "create node Atlas", but not for that of the process "Create invoice". */
function startsAddition(tokens: Tokens, index: number): boolean {
  const typeIndex = index + (isWord(tokens[index + 1], 'a', 'an') ? 2 : 1);
  const type = isWord(tokens[index], 'create', 'insert') && TYPE_WORDS.matchAt(tokens, typeIndex);
  const next = type ? tokens[typeIndex + type.length] : undefined;
  return next !== undefined && !isListSeparator(next);
}

function getOpenClass(tokens: Tokens, index: number): WordClass {
  if (startsAddition(tokens, index)) return 'command';
  if (TYPE_WORDS.matchAt(tokens, index)?.value.strength === STRENGTH.full) return 'fullType';
  const match = VERBS.matchAt(tokens, index);
  if (!match) return ADVERB_PATTERN.test(tokens[index]?.key ?? '') ? 'adverb' : 'content';
  const { form, isAmbiguous } = match.value;
  if (form === 'thirdPerson') return isAmbiguous ? 'nounOrVerb' : 'verb';
  const isNoun = match.length === 1 && (isAmbiguous || findNounTypes(tokens, index + 1));
  return form === 'participle' && !isNoun ? 'verb' : 'content';
}

function getWordClass(tokens: Tokens, index: number): WordClass {
  const token = tokens[index];
  if (token?.kind !== 'word') return 'terminator';
  if ((token.isCapitalized && token.key !== 'i') || token.text === '&') return 'content';
  // Recognizers write the "IT" of "IT department" in lower case.
  const nextIndex = index + 1;
  const startsName = HEAD_NOUNS.matchAt(tokens, nextIndex) && !VERBS.matchAt(tokens, nextIndex);
  const endsList = isWord(tokens[index - 1], 'and') && nextIndex === tokens.length;
  if (isWord(token, 'it') && (startsName || endsList)) return 'content';
  return CLOSED_CLASSES.matchAt(tokens, index)?.value ?? getOpenClass(tokens, index);
}

/** The class of each token. Every word of a fixed compound, such as "order to cash", is content. */
export function classifyWords(tokens: Tokens): WordClass[] {
  const classes = tokens.map((_, index) => getWordClass(tokens, index));
  tokens.forEach((_, index) => {
    const length = FIXED_COMPOUNDS.matchAt(tokens, index)?.length ?? 0;
    classes.fill('content', index, index + length);
  });
  return classes;
}
