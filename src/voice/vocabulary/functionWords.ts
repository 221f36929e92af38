import { combinePhrases, createPhraseSet, PhraseTable } from './phraseTable';

// The tokenizer expands contractions of "be", "have", "will" and "would", so the tables omit them.

export const VIEW_NOUNS = 'canvas, diagram, view, board, picture, drawing, screen';
export const CANVAS_NOUNS = `${VIEW_NOUNS}, model, architecture`;

/** Removed wherever they occur. */
export const FILLERS = createPhraseSet(
  `um, umm, uhm, uh, uhh, er, err, erm, ehm, eh, hm, hmm, mm, ah, you know, please, kindly, basically,
  essentially, obviously, literally, of course, i guess, i suppose`,
);

export const SPOKEN_PUNCTUATION = new PhraseTable([
  ['comma', ','],
  ['full stop, new line, new paragraph, semicolon', '.'],
]);

export const REQUESTS = `${combinePhrases('can, could, would, will', 'you, we, i')}, may i, let's, let us,
  let me, go ahead, i think, i am thinking, i was thinking, i reckon, i believe, we should, you should,
  you can, we can, we will, i will,
  ${combinePhrases(
    `i want, we want, i need, we need, we also need, i also need, i also want, i would like,
    we would like, i would also like, i am going, we are going, we have`,
    'to, you to',
  )}, i wanna, i am gonna, we are gonna, would you mind, is it possible to, why don't we,
  why don't you, don't forget to, make sure, make sure that`;

const TRANSITIONS = `and, then, also, plus, but, while, whereas, so, now, next, finally, lastly,
  after that, afterwards, okay, ok, alright, all right, oh, actually, just, maybe, yeah, as well, too,
  in addition, additionally, by the way, one more thing, let me think, let me see, let's see,
  thanks, thank you, thank you very much, thanks a lot, cheers, for me, for us, for now, if you can,
  if you could, if possible, that is all, that is it, that is about it, here, instead, again,
  quickly, right now, right away, somewhere, if you don't mind, or something, if that is okay, and so on,
  that would be great, hang on, hold on, hang on a second, one second, one moment, first, firstly,
  first of all, second, secondly, third, last, well, right, like, hey, hi, hello, lintel, yes, yep, great,
  good, cool, perfect, fine, done, good morning, to start, to start with, to begin with, for a start, say,
  say that, show that, note that, model that, oops, anyway, today, currently, at the moment, meanwhile,
  behind that, on top of that, in the future, in future, really, in turn, for example, i think that,
  what happens is, what happens is that, how it works is, the way it works is, the idea is, the idea is that, the thing is,
  ${combinePhrases('to the, on the, onto the, in the, into the, to my, to this, to our, on this', CANVAS_NOUNS)},
  from the model, from this model, ${combinePhrases(
    combinePhrases('to the, in the, on the', 'business, application, technology, motivation'),
    'layer',
  )}`;

/** Skipped between clauses. */
export const DISCOURSE_MARKERS = createPhraseSet(`${REQUESTS}, ${TRANSITIONS}`);

export const CORRECTION_MARKERS = `no wait, wait no, oh wait, wait, no sorry, sorry, sorry no, oh sorry,
  oh no, no no, or rather, rather, correction, actually no, no actually, actually make that, make that,
  ${combinePhrases('no, no wait, wait, oh wait, sorry, no sorry, actually', 'make that, make it')},
  i mean, i meant, ${combinePhrases('no, wait, no wait, oh wait, wait no, sorry, no sorry', 'i mean, i meant')}`;

export const RETRACTION_MARKERS = `scratch that, never mind, cancel that, forget that, forget it, undo that,
  ${combinePhrases('no, no wait, wait, actually, actually no, wait no', "don't, do not, keep it, leave it, keep that")}`;

export const POSSESSIVES = 'our, my, their, its, his, her, your';
const DEFINITE_DETERMINERS = `the, this, that, these, those, ${POSSESSIVES}`;

export const NUMBER_WORDS = `one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen twenty`.split(/\s+/);

/** The value is the number of elements that the phrase announces, or 0. */
export const DETERMINERS = new PhraseTable([
  [
    `${DEFINITE_DETERMINERS}, a, an, another, one more, some, a few, a couple of, both, each, every`,
    0,
  ],
  ['a a, me a, me an, me another, like a, like an, like the, the following, a single, this new', 0],
  [
    'a new, another new, the new, our new, some new, the existing, our existing, the element, the box',
    0,
  ],
  ['several, many, multiple, various, a number of, lots of, a lot of, a bunch of, a set of', 0],
  [
    combinePhrases(
      'about, around, over, roughly',
      'twenty, thirty, forty, fifty, a hundred, a thousand',
    ),
    0,
  ],
  [
    combinePhrases(
      `${NUMBER_WORDS.join(',')}, ${combinePhrases('about, around, over', NUMBER_WORDS.join(','))}`,
      'hundred, thousand, million',
    ),
    0,
  ],
  [
    'thirty, forty, fifty, a hundred, hundreds of, thousands of, a pair of, the same, a separate',
    0,
  ],
  [
    combinePhrases('all, all of, most of, both of, both, each of, some of', `the, ${POSSESSIVES}`),
    0,
  ],
  [
    `one of our, one of the, one of my, all, most, some kind of, some sort of, a kind of, ${combinePhrases(POSSESSIVES, 'own')}`,
    0,
  ],
  ...NUMBER_WORDS.map((word, index) => {
    const numerals = `${word}, ${index + 1}`;
    const phrases = `${combinePhrases(numerals, 'new, more')}, ${combinePhrases('me, the, our, about', numerals)}`;
    return [`${numerals}, ${phrases}`, index + 1] as const;
  }),
]);

export const DEFINITE_ARTICLES = createPhraseSet(DEFINITE_DETERMINERS);

/** May stand between a determiner and a type. */
export const TYPE_ADJECTIVES = `new, second, third, extra, additional, archimate, element of type, sub, main,
  key, other, biggest, top, first, primary, guiding, strategic, big, important, overall, major`;

/** Stands for the type that was stated before: "… and another called Shipping". */
export const TYPE_SUBSTITUTES = `another, another one, one, one more, a new one, the other, the other one,
  the first, the second, the third, a second, a third, a second one, a third one`;

export const NAMING_MARKERS = `called, named, titled, entitled, labelled, labeled, known as, with the name,
  with name, with the name of, by the name of, namely,
  ${combinePhrases('that is, which is, that are, which are', 'called, named')}`;

/** `everything` has no antecedent, so it is always reported. */
export type Pronoun = 'it' | 'they' | 'everything' | 'previousSubject' | 'previousObject';

export const PRONOUNS = new PhraseTable<Pronoun>([
  ['it, this, that, this one, that one, he, she, him, her, this element, that element', 'it'],
  ['the last one, the last element, the new one, the selected element, the selection', 'it'],
  ['they, them, these, those, both, the two, they all, them all, them both, they both', 'they'],
  [combinePhrases('both of, all of, each of, the two of', 'them, these, those'), 'they'],
  [
    'everything, all, everyone, everybody, it all, the rest, anything, all of it, all of this',
    'everything',
  ],
  ['something, someone, somebody, nothing, nobody, the whole thing, everything else', 'everything'],
]);

export type GrammaticalNumber = 'singular' | 'plural' | 'unknown';

/** Words between a subject and a participle. */
export const FORMS_OF_BE = 'is, are, was, were, be, been, being, gets, get, has been, have been';

/** Words between a subject and an infinitive. */
export const MODALS = `will, would, should, must, can, could, shall, may, might, needs to, need to,
  has to, have to, is going to, are going to, wants to, want to, is able to, are able to`;

export const ADVERBS = `also, then, both, all, each, now, only, directly, currently, always, just, mainly,
  still, in turn, actually, usually, partly, fully, strongly, automatically, mostly, first, finally,
  really, heavily, simply, already, manually, regularly, often, typically, later, itself, sort of, kind of`;

export const NEGATIONS = `not, never, no longer, don't, do not, doesn't, does not, isn't, aren't, shouldn't,
  won't, can't, cannot, mustn't, wouldn't, couldn't, didn't, no need to, used to`;

/** Start a question or a condition anywhere in a sentence. */
export const QUESTION_OPENERS = `what, why, how, if, unless, whether, does, did, is there, are there, is it,
  i wonder, i am wondering, not sure, perhaps,
  ${combinePhrases('should, shall, do, must, would', 'i, we')}, do you`;

/** A deletion that the speaker only considers. */
export const HEDGED_DELETIONS = combinePhrases(
  `maybe, maybe just, perhaps, can i, could i, may i, we might, i might, we could, we may,
  ${combinePhrases('maybe, perhaps', 'we, i, we should, i should, we can, we could')}`,
  'delete, remove, drop, erase, get rid of',
);

/** Start a question only at the start of a sentence. */
export const INITIAL_QUESTION_OPENERS =
  'is, are, was, do, who, where, which, should, would, will, can';

const TIME_UNITS = `second, minute, hour, day, night, morning, evening, week, month, quarter, year, weekend,
  monday, friday, seconds, minutes, hours, days, weeks, months, years`;

/** Details of time, manner and medium, which a model has no element for. */
export const ADVERBIALS = `${combinePhrases('every, each, once a, twice a, next, this, at, by next, in the, per', TIME_UNITS)},
  daily, nightly, weekly, monthly, hourly, overnight, in real time, automatically, manually, by hand,
  directly, online, in batches, in bulk, for everything, all day, a lot, internally, on premises, on premise,
  ${combinePhrases(
    'by, via, over, through, using, with',
    'email, e mail, phone, post, sms, ftp, sftp, http, https, rest, soap, edi, mqtt, the internet, an api, a rest api, apis, csv, webhooks',
  )}`;
