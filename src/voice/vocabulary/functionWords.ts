import { combinePhrases, createPhraseSet, PhraseTable } from './phraseTable';

export const CANVAS_NOUNS =
  'canvas, diagram, model, view, board, picture, drawing, screen, architecture';

/** Removed wherever they occur. */
export const FILLERS = createPhraseSet(
  'um, umm, uhm, uh, uhh, er, err, erm, ehm, eh, hm, hmm, mm, ah, you know, please, kindly, basically',
);

export const SPOKEN_PUNCTUATION = new PhraseTable([
  ['comma', ','],
  ['full stop, new line, new paragraph, semicolon', '.'],
]);

const REQUESTS = `${combinePhrases('can, could, would, will, shall, may', 'you, we, i')}, let's, let us,
  let me, go ahead, i think, i'm thinking, i was thinking, i reckon, i guess, we should, you should, you can, we can, we will, we'll, i'll,
  ${combinePhrases(
    `i want, we want, i need, we need, we also need, i also need, i also want, i'd like, we'd like,
    i would like, we would like, i'd also like, i'm going, we're going, we have`,
    'to, you to',
  )}, i wanna, i'm gonna, we're gonna, would you mind, is it possible to, why don't we,
  why don't you, don't forget to, make sure, make sure that`;

const TRANSITIONS = `and, then, also, plus, but, while, whereas, so, now, next, finally, lastly,
  after that, afterwards, okay, ok, alright, all right, oh, actually, just, maybe, yeah, as well, too,
  in addition, additionally, by the way, one more thing, let me think, let me see, let's see,
  thanks, thank you, thank you very much, thanks a lot, cheers, for me, for us, for now, if you can,
  if you could, if possible, that is all, that is it, i suppose, here, there, instead, again,
  quickly, right now, right away, somewhere, if you don't mind, or something, if that is okay, and so on,
  that would be great, hang on, hold on, hang on a second, one second, one moment,
  ${combinePhrases(
    'to the, on the, onto the, in the, into the, from the, to my, to this, to our, on this, from this',
    CANVAS_NOUNS,
  )}, ${combinePhrases(
    combinePhrases('to the, in the, on the', 'business, application, technology, motivation'),
    'layer',
  )}`;

/** Removed from both ends of a clause. */
export const DISCOURSE_MARKERS = createPhraseSet(`${REQUESTS}, ${TRANSITIONS}`);

/** Removed from the start of a clause only, because a name can end with them: "Cloud first". */
export const OPENERS = createPhraseSet(
  `first, firstly, first of all, second, secondly, third, last, well, right, like, hey, hi, hello,
  lintel, yes, yep, great, good, cool, perfect, fine, done, good morning, to start, to start with,
  to begin with, for a start, say, say that, show that, note that, model that, sorry, oops, anyway`,
);

/** Always end a clause, unless a relationship verb follows. */
export const CLAUSE_BREAKS = createPhraseSet('then, after that, afterwards, okay, so that');

const DEFINITE_DETERMINERS = 'the, our, my, this, that, these, those';

/** The value is the number of elements that the word announces, or 0. */
export const DETERMINERS = new PhraseTable([
  [`${DEFINITE_DETERMINERS}, a, an, another, one more, some, a few, a couple of, both`, 0],
  ['me a, me an, me another, like a, like an, in a, in an, the following, a single', 0],
  ['a new, another new, the new, some new, the existing, the element, the box', 0],
  ...['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'].map(
    (word, index) =>
      [
        `${word}, ${index + 1}, me ${word}, ${combinePhrases(`${word}, ${index + 1}`, 'new, more')}`,
        index + 1,
      ] as const,
  ),
]);

export const DEFINITE_ARTICLES = createPhraseSet(DEFINITE_DETERMINERS);

/** May stand between a determiner and a type. */
export const TYPE_ADJECTIVES = createPhraseSet(
  'new, second, third, extra, additional, archimate, element of type',
);

/** Stands for the type that was stated before: "… and another called Shipping". */
export const TYPE_SUBSTITUTES = createPhraseSet(
  `another, another one, one, one more, a new one, the other, the other one, the first, the second,
  the third, a second, a third, a second one, a third one`,
);

export const NAMING_MARKERS = createPhraseSet(
  `called, named, titled, entitled, labelled, labeled, known as, with the name, with name,
  with the name of, by the name of, namely, ${combinePhrases(
    'that is, which is, that are, which are',
    'called, named',
  )}`,
);

export type Pronoun = 'last' | 'secondLast' | 'lastGroup' | 'previousSubject' | 'previousObject';

export const PRONOUNS = new PhraseTable<Pronoun>([
  ['it, this, that, this one, that one, he, she, him, her, this element, that element', 'last'],
  ['the last one, the last element, the new one, the selected element, the selection', 'last'],
  ['they, them, these, those, both, both of them, all of them, each of them', 'lastGroup'],
  ['the two, the two of them, they all, them all, them both, they both', 'lastGroup'],
]);

export const RELATIVE_PRONOUNS = createPhraseSet('which, that, who');

export type GrammaticalNumber = 'singular' | 'plural' | 'unknown';

/** Words between a subject and its verb, with the number that they imply. */
export const AUXILIARIES = new PhraseTable<GrammaticalNumber>([
  ['is, was, gets, has been, is being', 'singular'],
  ['are, were, get, have been, are being', 'plural'],
  ['be, will, would, should, must, can, could, shall, may, might, to', 'unknown'],
  ['needs to, need to, has to, have to, is going to, are going to', 'unknown'],
]);

export const ADVERBS = createPhraseSet(
  `also, then, both, all, each, now, only, directly, currently, always, just, mainly, still, in turn,
  actually, usually, partly, fully, strongly`,
);

/** A clause with one of these before its verb or command is never built. */
export const NEGATIONS = createPhraseSet(
  `not, never, no longer, don't, do not, doesn't, does not, isn't, aren't, shouldn't, won't, can't,
  cannot, mustn't, wouldn't, couldn't, didn't, no need to, don't want to, do not want to, don't need to, do not need to`,
);
