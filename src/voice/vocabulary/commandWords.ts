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
  | 'unsupported';

export interface CommandWord {
  kind: CommandKind;
  /** True for a word that also occurs in names: "Create invoice". */
  isAmbiguous?: boolean;
  meanings?: readonly Meaning[];
}

const WISHES = combinePhrases(
  "i, we, i also, we also, we'll, i'll, we will, we'll also, we're going to, we're gonna, we still",
  'need, want, have',
);

export const COMMAND_WORDS = new PhraseTable<CommandWord>([
  [
    `add, adding, ${WISHES}, i'd like, we'd like, i would like, we would like, i'd also like,
    we've got, i've got, we've also got, we have got, let's have, can i have, can i get, can we have,
    could i have, could i get, could we have, give me, give us, get me, there is, there are,
    there is also, there are also, there should be, how about, what about, don't forget`,
    { kind: 'add' },
  ],
  [
    `create, make, insert, put, put in, put down, place, draw, build, define, include, introduce,
    model, set up, throw in, drop in, pop in, stick in, start with, begin with, new, need, have,
    let, ad, at, had`,
    { kind: 'add', isAmbiguous: true },
  ],
  ['connect', { kind: 'connect', meanings: USUAL }],
  [
    'link, link up, join, hook, hook up, wire, wire up, attach',
    { kind: 'connect', meanings: USUAL, isAmbiguous: true },
  ],
  ['assign', { kind: 'connect', meanings: ASSIGNS, isAmbiguous: true }],
  ['associate, relate', { kind: 'connect', meanings: ASSOCIATES, isAmbiguous: true }],
  ['send', { kind: 'connect', meanings: FLOWS, isAmbiguous: true }],
  ['disconnect, unlink', { kind: 'disconnect' }],
  ['rename, relabel, change the name of, set the name of', { kind: 'rename' }],
  [
    `${combinePhrases('call, name, label', 'it, that, this, that one, this one, him, her')},
    it is called, it is named, its name is, it should be called, change its name to,
    change the name to`,
    { kind: 'name' },
  ],
  ['change, turn, convert, change the type of', { kind: 'change', isAmbiguous: true }],
  ['delete, remove, erase, get rid of', { kind: 'delete' }],
  ['drop, take out, take away, scrap, discard', { kind: 'delete', isAmbiguous: true }],
  [
    `arrange, rearrange, auto arrange, lay out, auto layout, tidy, clean up, organise, reorganise,
    align, neaten, ${combinePhrases('lay, clean', 'it, them, everything, things, this, that, the')},
    ${combinePhrases('do a, do an, apply a, apply, use a, run, run the, fix the', 'layout, grid layout, layered layout, auto layout')},
    grid layout, layered layout, ${combinePhrases('put everything, put them, put it all', 'in, into, on')}`,
    { kind: 'arrange', isAmbiguous: true },
  ],
  [
    `undo, redo, scratch that, never mind, cancel that, no wait, wait no, i mean, i meant, sorry,
    zoom in, zoom out, make me, tell me, show me`,
    { kind: 'unsupported' },
  ],
  [
    'move, resize, colour, color, paint, select, describe, duplicate, copy, save, export, print, share',
    { kind: 'unsupported', isAmbiguous: true },
  ],
]);

/** The words that may follow an arrange command. */
export const LAYOUT_WORDS = createPhraseSet(
  `${CANVAS_NOUNS}, everything, it, them, all, this, that, things, elements, boxes, the, my, whole,
  thing, up, out, as, in, into, on, by, with, using, a, an, grid, layer, layers, layered, layout,
  nicely, neatly, automatically, again, bit, little, of`,
);
