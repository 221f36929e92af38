import { formatName } from '../naming';
import { type Mentions, type Statement } from '../statement';
import { joinTexts, type Tokens } from '../token';
import { POSSESSIVES } from '../vocabulary/functionWords';
import { PROPERTY_NAMES } from '../vocabulary/nameWords';
import { combinePhrases } from '../vocabulary/phraseTable';
import { ELEMENT_TYPE, IT, NEW_NAME } from './commandParts';
import { MENTION, MENTIONS } from './mentionRules';
import { NEW_NAMES } from './nameRules';
import { FREE_TEXT } from './remarkRules';
import { addCost, matchAny, matchSequence } from './rule';

const TARGET = matchSequence([MENTION], ([[mention, other]]) => (other ? undefined : mention));
const KNOWN_TARGET = addCost(TARGET, ({ pronoun, phraseTokens }, { names }) =>
  pronoun || names.hasName(phraseTokens) ? 0 : Infinity,
);
const TO = 'to, into, as, 2, two, too';

const RENAMING = matchSequence(
  [TARGET, '[name]', TO, NEW_NAME],
  ([mention, nameTokens]): Statement => ({ kind: 'rename', mention, nameTokens }),
);

export const CHANGES = matchAny<Statement>(
  matchSequence(
    ['change, turn, convert, change the type of, make', TARGET, `[${TO}]`, ELEMENT_TYPE],
    ([mention, elementType]) => ({ kind: 'changeType', mention, elementType }),
    -0.5,
  ),
  matchSequence(
    ['rename, relabel, change, change the name of, set the name of', RENAMING],
    ([statement]) => statement,
  ),
  // The "and" of "rename CRM to Hub and Billing to Ledger" stands for the command.
  addCost(RENAMING, (statement, { previousStatement, names }) =>
    previousStatement?.kind === 'rename' &&
    statement.kind === 'rename' &&
    names.hasName(statement.mention.phraseTokens)
      ? 0
      : Infinity,
  ),
  matchSequence(
    ['rename, call, name, label', KNOWN_TARGET, NEW_NAME],
    ([mention, nameTokens]) => ({ kind: 'rename', mention, nameTokens }),
    0.5,
  ),
  matchSequence(
    ['its name is, change its name to, change the name to', NEW_NAME],
    ([nameTokens]) => ({ kind: 'rename', mention: IT, nameTokens }),
  ),
  matchSequence(
    [
      KNOWN_TARGET,
      combinePhrases('is, is now, should be', 'called, named, renamed, renamed to'),
      NEW_NAME,
    ],
    ([mention, nameTokens]) => ({ kind: 'rename', mention, nameTokens }),
  ),
);

const SET = 'set, change, update, make';
const PROPERTY_NAME = matchSequence([NEW_NAMES.untyped], ([tokens]) => tokens);
const KNOWN_PROPERTY_NAME = matchSequence([PROPERTY_NAMES], (_, tokens) => tokens);
const PROPERTY_VALUE = matchSequence(
  [
    '[the]',
    matchAny(
      NEW_NAME,
      matchSequence(['yes, no, not started, in progress, in use'], (_, tokens) => tokens),
    ),
  ],
  ([tokens]) => formatName(tokens),
);

function createPropertyStatement(
  mentions: Mentions,
  nameTokens: Tokens,
  value: string,
): Statement | undefined {
  const isField = ['name', 'type', 'description', 'documentation'].includes(
    joinTexts(nameTokens).toLowerCase(),
  );
  return isField
    ? undefined
    : { kind: 'setProperty', mentions, name: formatName(nameTokens), value };
}

const DESCRIPTION_NOUN = 'description, documentation';

export const PROPERTIES = matchAny<Statement>(
  matchSequence(
    [
      SET,
      '[the]',
      '[property]',
      PROPERTY_NAME,
      '[property]',
      'of, for, on',
      MENTIONS,
      'to, as',
      PROPERTY_VALUE,
    ],
    ([name, mentions, value]) => createPropertyStatement(mentions, name, value),
    -2,
  ),
  matchSequence(
    [SET, `the, ${POSSESSIVES}`, KNOWN_PROPERTY_NAME, 'to, as', PROPERTY_VALUE],
    ([name, value]) => createPropertyStatement([IT], name, value),
    -2,
  ),
  matchSequence(
    [SET, 'its', PROPERTY_NAME, 'to, as', PROPERTY_VALUE],
    ([name, value]) => createPropertyStatement([IT], name, value),
    -2,
  ),
  matchSequence(
    ['set', KNOWN_TARGET, PROPERTY_NAME, 'to', PROPERTY_VALUE],
    ([mention, name, value]) => createPropertyStatement([mention], name, value),
  ),
  matchSequence(
    ['the', KNOWN_PROPERTY_NAME, 'of, for', MENTIONS, 'is', PROPERTY_VALUE],
    ([name, mentions, value]) => createPropertyStatement(mentions, name, value),
    -1,
  ),
  matchSequence(
    ['its, whose', KNOWN_PROPERTY_NAME, 'is', PROPERTY_VALUE],
    ([name, value]) => createPropertyStatement([IT], name, value),
    -1,
  ),
  matchSequence(
    ['describe, document', TARGET, 'as', '[,]', FREE_TEXT],
    ([mention, description]) => ({ kind: 'describe', mention, description }),
    -2,
  ),
  matchSequence(
    [
      `${SET}, add`,
      '[the, a]',
      DESCRIPTION_NOUN,
      'of, for, to',
      TARGET,
      'to, as, saying, that says',
      FREE_TEXT,
    ],
    ([mention, description]) => ({ kind: 'describe', mention, description }),
    -3,
  ),
  matchSequence(
    [
      `described as, ${combinePhrases('with, with a, with the, give it the', DESCRIPTION_NOUN)}, ${combinePhrases('set its, set the', 'description to')}, its description is`,
      '[,]',
      FREE_TEXT,
    ],
    ([description]) => ({ kind: 'describe', mention: IT, description }),
    -2,
  ),
);
