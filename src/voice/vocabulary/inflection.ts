import { splitPhrases } from './phraseTable';

const IRREGULAR_PARTICIPLES = new Map([
  ['build', 'built'],
  ['buy', 'bought'],
  ['do', 'done'],
  ['drive', 'driven'],
  ['feed', 'fed'],
  ['hold', 'held'],
  ['keep', 'kept'],
  ['lead', 'led'],
  ['make', 'made'],
  ['meet', 'met'],
  ['pay', 'paid'],
  ['read', 'read'],
  ['run', 'run'],
  ['sell', 'sold'],
  ['send', 'sent'],
  ['set', 'set'],
  ['take', 'taken'],
  ['write', 'written'],
]);

const DOUBLING_VERBS = [
  'run',
  'set',
  'get',
  'sit',
  'fulfil',
  'transfer',
  'transmit',
  'submit',
  'control',
  'log',
  'plan',
  'scan',
  'ship',
];

function getStem(verb: string): string {
  return DOUBLING_VERBS.includes(verb) ? verb + verb.slice(-1) : verb.replace(/e$/, '');
}

/** The plural of a noun, or the third person singular of a verb. */
export function addSuffixS(word: string): string {
  if (word === 'have') return 'has';
  if (/(s|x|sh|ch|[dg]o)$/.test(word)) return `${word}es`;
  return /[^aeiou]y$/.test(word) ? `${word.slice(0, -1)}ies` : `${word}s`;
}

export function getPresentParticiple(verb: string): string {
  return `${getStem(verb)}ing`;
}

export function getPastParticiple(verb: string): string {
  return IRREGULAR_PARTICIPLES.get(verb) ?? `${getStem(verb).replace(/([^aeiou])y$/, '$1i')}ed`;
}

/** `phrases`, each followed by its plural. */
export function addPlurals(phrases: string): string {
  return splitPhrases(phrases)
    .flatMap((phrase) => [phrase, addSuffixS(phrase)])
    .join(',');
}

/** True for "orders", but not for "process", "status" or "analysis". */
export function hasPluralEnding(key: string): boolean {
  return /[a-z]{2}[^sui]s$/.test(key);
}
