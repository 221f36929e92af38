import { expandContractions, isWord, normalizeText, type Token, type Tokens } from '../token';
import {
  CORRECTION_MARKERS,
  FILLERS,
  NAMING_MARKERS,
  REQUESTS,
  SPOKEN_PUNCTUATION,
} from '../vocabulary/functionWords';
import { createPhraseSet } from '../vocabulary/phraseTable';

const QUOTED_PATTERN = /["“][^"“”\n]+["”]|['‘](?:[^'‘’\n]|['’](?=[a-z]))+['’](?![a-z])/;
const PUNCTUATION_PATTERN = /[,;!?\n…]|:(?!\d)|\.+(?!\w)/;
/** A full stop, comma or colon inside a word stays: "Node.js", "1,000". */
const WORD_PATTERN = /(?:[^\s.,;:!?…"“”]|\.(?=\w)|[,:](?=\d))+/;
const URL_PATTERN = /https?:\/\/[^\s"“”]*[^\s.,;:!?…"“”]/;
const TOKEN_PATTERN = new RegExp(
  `(${QUOTED_PATTERN.source})|(${PUNCTUATION_PATTERN.source})|${URL_PATTERN.source}|${WORD_PATTERN.source}`,
  'g',
);

const NAMING_PHRASES = createPhraseSet(NAMING_MARKERS);
/** A recognizer punctuates the pause around these, but it ends nothing. */
const JOINING_PHRASES = createPhraseSet(`${NAMING_MARKERS}, ${CORRECTION_MARKERS}, no`);
const REQUEST_PHRASES = createPhraseSet(`${REQUESTS}, how about, what about`);

export const QUESTION_MARK: Token = { kind: 'comma', text: '?', key: '', isCapitalized: false };
const COMMA: Token = { kind: 'comma', text: ',', key: '', isCapitalized: false };

const STUTTERED_KEYS = ['add', 'create', 'the', 'an', 'and', 'called', 'named', 'to', 'is', 'i'];

function isSeparator(token: Token | undefined): boolean {
  return token?.kind === 'comma' && token !== QUESTION_MARK;
}

/** The grammar reads a contraction as two words. */
function splitContraction(token: Token): Token[] {
  const [subject, verb] = token.kind === 'word' ? expandContractions(token.text).split(' ') : [];
  if (!subject || !verb) return [token];
  return [
    { ...token, key: normalizeText(subject) },
    { ...token, text: '', key: normalizeText(verb), isCapitalized: false },
  ];
}

function scanSentences(transcript: string): Token[][] {
  // Capitals mark names only when some words start without one.
  const hasMixedCase = /(^|\s)[a-z]/.test(transcript);
  let sentence: Token[] = [];
  const sentences = [sentence];
  for (const { 0: match, 1: quoted, 2: punctuation, index } of transcript.matchAll(TOKEN_PATTERN)) {
    const text = quoted ? quoted.slice(1, -1).trim() : match;
    const key = normalizeText(text);
    if (punctuation && !',:'.includes(punctuation)) {
      const isRequest = sentence.some((_, index) => REQUEST_PHRASES.matchAt(sentence, index));
      const isTag = isWord(sentence.at(-1), 'right', 'okay', 'ok');
      if (punctuation === '?' && !isRequest && !isTag) sentence.push(QUESTION_MARK);
      sentence = [];
      sentences.push(sentence);
    } else if (key === '') {
      sentence.push({ ...COMMA, text: punctuation ?? ` ${match}` });
    } else {
      const isCapitalized = hasMixedCase && sentence.length > 0 && /^[A-Z]/.test(text);
      const kind = quoted ? 'quoted' : 'word';
      sentence.push(...splitContraction({ kind, text, key, isCapitalized, index }));
    }
  }
  return sentences;
}

function applySpokenPunctuation(tokens: Tokens): Token[][] {
  let sentence: Token[] = [];
  const sentences = [sentence];
  for (let index = 0; index < tokens.length;) {
    const match = SPOKEN_PUNCTUATION.matchAt(tokens, index);
    if (match?.value === '.') {
      sentence = [];
      sentences.push(sentence);
    } else {
      sentence.push(...(match ? [COMMA] : tokens.slice(index, index + 1)));
    }
    index += match?.length ?? 1;
  }
  return sentences;
}

/** Also removes the commas with which a recognizer sets a filler off. A capital marks a name: "ER", "of Course". */
function removeFillers(tokens: Tokens): Token[] {
  const retainedTokens: Token[] = [];
  for (let index = 0; index < tokens.length;) {
    const token = tokens[index] ?? COMMA;
    const match = FILLERS.matchAt(tokens, index);
    const filler = match && !tokens[index + match.length - 1]?.isCapitalized ? match : undefined;
    index += filler?.length ?? 1;
    if (!filler) {
      const isRepeatedToken =
        isWord(token, ...STUTTERED_KEYS) && retainedTokens.at(-1)?.key === token.key;
      if (!isRepeatedToken) retainedTokens.push(token);
    } else if (isSeparator(tokens[index])) {
      index += 1;
      if (isSeparator(retainedTokens.at(-1))) retainedTokens.pop();
    }
  }
  return retainedTokens;
}

function joinSentences(sentences: Token[][]): Token[][] {
  const joined: Token[][] = [];
  for (const sentence of sentences) {
    const previous = joined.at(-1);
    const isContinued =
      previous?.at(-1) !== QUESTION_MARK &&
      (NAMING_PHRASES.matchBefore(previous ?? []) ?? JOINING_PHRASES.matchAt(sentence, 0));
    if (previous && isContinued) previous.push(...sentence);
    else joined.push([...sentence]);
  }
  return joined.map((tokens) =>
    tokens.filter(
      (token, index) =>
        !isSeparator(token) ||
        !(JOINING_PHRASES.matchBefore(tokens, index) ?? JOINING_PHRASES.matchAt(tokens, index + 1)),
    ),
  );
}

/**
 * The sentences of `transcript`, without fillers. Unpunctuated speech is one sentence. A question
 * that is no request ends with `QUESTION_MARK`.
 */
export function tokenizeTranscript(transcript: string): Tokens[] {
  const sentences = scanSentences(transcript).flatMap(applySpokenPunctuation).map(removeFillers);
  return joinSentences(sentences.filter((tokens) => tokens.length > 0));
}
