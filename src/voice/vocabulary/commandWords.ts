import { CANVAS_NOUNS } from './functionWords';
import { combinePhrases, createPhraseSet, PhraseTable } from './phraseTable';
import { ASSIGNS, ASSOCIATES, FLOWS, USUAL, type Meaning } from './relationshipWords';

export type CommandKind =
  | 'add'
  | 'connect'
  | 'disconnect'
  | 'rename'
  | 'name'
  | 'change'
  | 'delete'
  | 'arrange'
  | 'retract'
  | 'unsupported';

export interface CommandWord {
  kind: CommandKind;
  /** An ambiguous word also occurs in names: "Create invoice". A doubtful one counts only
   * at the start of a clause, or before a type. */
  certainty: 'certain' | 'ambiguous' | 'doubtful';
  meanings?: readonly Meaning[];
}

const WISHES = combinePhrases(
  "i, we, i also, we also, we'll, i'll, we will, we'll also, we're going to, we're gonna, we still",
  'need, want, have',
);

export const COMMAND_WORDS = new PhraseTable<CommandWord>([
  [
    `add, adding, ${WISHES}, i'd like, we'd like, i would like, we would like, i'd also like,
    we've got, i've got, we've also got, we have got, let's have, we use, we also use, we're using, we run, give me, give us, get me, there is, there are,
    there is also, there are also, there should be, how about, what about, next is, next up is, next thing is, the next thing is,
    the next one is, don't forget`,
    { kind: 'add', certainty: 'certain' },
  ],
  [
    `create, make, insert, put, put in, put down, place, draw, build, define, introduce, set up,
    throw in, drop in, pop in, stick in, start with, begin with, let, have, get, need, ad`,
    { kind: 'add', certainty: 'ambiguous' },
  ],
  // Recognizers hear "add" as "at" and "had".
  ['new, model, include, at, had', { kind: 'add', certainty: 'doubtful' }],
  ['connect', { kind: 'connect', meanings: USUAL, certainty: 'certain' }],
  [
    'link, link up, join, hook, hook up, wire, wire up, attach',
    { kind: 'connect', meanings: USUAL, certainty: 'ambiguous' },
  ],
  ['assign', { kind: 'connect', meanings: ASSIGNS, certainty: 'ambiguous' }],
  ['associate, relate', { kind: 'connect', meanings: ASSOCIATES, certainty: 'ambiguous' }],
  ['send', { kind: 'connect', meanings: FLOWS, certainty: 'ambiguous' }],
  ['disconnect, unlink', { kind: 'disconnect', certainty: 'certain' }],
  [
    'rename, relabel, change the name of, set the name of',
    { kind: 'rename', certainty: 'certain' },
  ],
  [
    `${combinePhrases('call, name, label', 'it, that, this, that one, this one, him, her')},
    it is called, it is named, its name is, it should be called, change its name to,
    change the name to`,
    { kind: 'name', certainty: 'certain' },
  ],
  ['call', { kind: 'rename', certainty: 'ambiguous' }],
  ['change, turn, convert, change the type of', { kind: 'change', certainty: 'ambiguous' }],
  ['delete, remove, erase, get rid of', { kind: 'delete', certainty: 'certain' }],
  ['drop, take out, take away, scrap, discard', { kind: 'delete', certainty: 'ambiguous' }],
  [
    `arrange, rearrange, auto arrange, lay out, auto layout, tidy, clean up, organise, reorganise,
    align, neaten, ${combinePhrases('lay, clean', 'it, them, everything, things, this, that, the')},
    ${combinePhrases('do a, do an, apply a, apply, use a, run, run the, fix the', 'layout, grid layout, layered layout, auto layout')},
    grid layout, layered layout, ${combinePhrases('put everything, put them, put it all', 'in, into, on')}`,
    { kind: 'arrange', certainty: 'ambiguous' },
  ],
  [
    `scratch that, never mind, cancel that, forget that, undo that, no wait, wait no, no sorry,
    sorry, i mean, i meant, ${combinePhrases('no, no wait, wait no, sorry, no sorry', 'i mean, i meant')}`,
    { kind: 'retract', certainty: 'certain' },
  ],
  [
    'undo, redo, zoom in, zoom out, make me, tell me, show me',
    { kind: 'unsupported', certainty: 'certain' },
  ],
  [
    'does, is there, what, how, why, where, if, unless',
    { kind: 'unsupported', certainty: 'doubtful' },
  ],
  [
    'replace, move, resize, colour, color, paint, select, describe, duplicate, copy, save, export, print, share',
    { kind: 'unsupported', certainty: 'ambiguous' },
  ],
]);

/** The words that may follow an arrange command. */
export const LAYOUT_WORDS = createPhraseSet(
  `${CANVAS_NOUNS}, everything, it, them, all, this, that, things, elements, boxes, the, my, whole,
  thing, up, out, as, in, into, on, by, with, using, a, an, grid, layer, layers, layered, layout,
  nicely, neatly, automatically, again, bit, little, of`,
);
