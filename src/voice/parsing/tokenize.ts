import { isWord, normalizeText, type Token, type Tokens } from '../token';
import { FILLERS, NAMING_MARKERS, SPOKEN_PUNCTUATION } from '../vocabulary/functionWords';

const QUOTED_PATTERN = /["“][^"“”\n]+["”]|['‘][^'‘’\n]+['’](?![a-z])/;
const PUNCTUATION_PATTERN = /[,;!?\n…]|\.+(?!\w)/;
/** A full stop, comma or colon inside a word stays: "Node.js", "1,000". */
const WORD_PATTERN = /(?:[^\s.,;:!?…"“”]|\.(?=\w)|[,:](?=\d))+/;
const TOKEN_PATTERN = new RegExp(
  `(${QUOTED_PATTERN.source})|(${PUNCTUATION_PATTERN.source})|${WORD_PATTERN.source}`,
  'g',
);
const CONTRACTION_PATTERN = /\b(it|that|there|which|who)['’]s\b/gi;

const COMMA: Token = { kind: 'comma', text: ',', key: '', isCapitalized: false };

const STUTTERED_KEYS = ['add', 'create', 'the', 'an', 'and', 'called', 'named', 'to', 'is', 'i'];

function scanSentences(transcript: string): Token[][] {
  // Capitals mark names only when some words start without one.
  const hasMixedCase = /(^|\s)[a-z]/.test(transcript);
  let sentence: Token[] = [];
  const sentences = [sentence];
  for (const [match, quoted, punctuation] of transcript.matchAll(TOKEN_PATTERN)) {
    const text = quoted ? quoted.slice(1, -1).trim() : match;
    const key = normalizeText(text);
    if (punctuation && punctuation !== ',') {
      sentence = [];
      sentences.push(sentence);
    } else if (key === '') {
      sentence.push(COMMA);
    } else {
      const isCapitalized = hasMixedCase && sentence.length > 0 && /^[A-Z]/.test(text);
      sentence.push({ kind: quoted ? 'quoted' : 'word', text, key, isCapitalized });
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

/** Also removes the commas with which a recognizer sets a filler off. "ER" is a name. */
function removeFillers(tokens: Tokens): Token[] {
  const retainedTokens: Token[] = [];
  for (let index = 0; index < tokens.length;) {
    const token = tokens[index] ?? COMMA;
    const isAcronym = token.isCapitalized && token.text === token.text.toUpperCase();
    const filler = isAcronym ? undefined : FILLERS.matchAt(tokens, index);
    index += filler?.length ?? 1;
    if (!filler) {
      const isStutter =
        isWord(token, ...STUTTERED_KEYS) && retainedTokens.at(-1)?.key === token.key;
      if (!isStutter) retainedTokens.push(token);
    } else if (tokens[index] === COMMA) {
      index += 1;
      if (retainedTokens.at(-1) === COMMA) retainedTokens.pop();
    }
  }
  return retainedTokens;
}

/** A pause around "called" is punctuated as a comma or a full stop, but ends nothing. */
function joinNamingMarkers(sentences: Token[][]): Token[][] {
  const joined: Token[][] = [];
  for (const sentence of sentences) {
    const previous = joined.at(-1);
    if (previous && (NAMING_MARKERS.matchBefore(previous) || NAMING_MARKERS.matchAt(sentence, 0)))
      previous.push(...sentence);
    else joined.push([...sentence]);
  }
  return joined.map((tokens) =>
    tokens.filter(
      (token, index) =>
        token !== COMMA ||
        !(NAMING_MARKERS.matchBefore(tokens, index) ?? NAMING_MARKERS.matchAt(tokens, index + 1)),
    ),
  );
}

/** The sentences of `transcript`, without fillers. Unpunctuated speech is one sentence. */
export function tokenize(transcript: string): Tokens[] {
  const sentences = scanSentences(transcript.replace(CONTRACTION_PATTERN, '$1 is'))
    .flatMap(applySpokenPunctuation)
    .map(removeFillers);
  return joinNamingMarkers(sentences.filter((tokens) => tokens.length > 0));
}
