import { createPronounMention } from '../statement';
import { combinePhrases } from '../vocabulary/phraseTable';
import { CORRECTION } from './mentionRules';
import { NEW_NAMES } from './nameRules';
import { matchAny, matchSequence } from './rule';
import { DETERMINER, TYPE } from './typedMentionRules';

export const IT = createPronounMention('it');

export const NEEDS = combinePhrases(
  'i, we, i also, we also, we will, i will, we will also, we are going to, we are gonna, we still',
  'need, want',
);

export const ADD = matchAny(
  matchSequence(
    [
      `add, adding, create, insert, ${NEEDS}, i would like, we would like, i would also like, let's have, let's also have, give me, give us, get me,
    there should be, how about, what about, next is, next up is, next thing is, the next thing is, the next one is, don't forget`,
    ],
    () => true,
  ),
  // These verbs can also be a name's first word. Recognizers transcribe "add" as "ad", "at" and "had".
  matchSequence(
    [
      `make, put, put in, put down, place, draw, build, define, introduce, set up, throw in, drop in, pop in, stick in,
    start with, begin with, have, get, need, ad, at, had, new, model, include`,
    ],
    () => true,
    1,
  ),
);

/** The name that a command gives, with its correction. */
export const NEW_NAME = matchAny(
  NEW_NAMES.activity,
  matchSequence([NEW_NAMES.activity, CORRECTION, NEW_NAMES.activity], ([, , tokens]) => tokens),
);

export const ELEMENT_TYPE = matchSequence([DETERMINER, TYPE], ([, { types }]) => types[0]);
