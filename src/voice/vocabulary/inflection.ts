const IRREGULAR_PARTICIPLES = new Map([
  ['do', 'done'],
  ['drive', 'driven'],
  ['feed', 'fed'],
  ['hold', 'held'],
  ['lead', 'led'],
  ['meet', 'met'],
  ['read', 'read'],
  ['run', 'run'],
  ['send', 'sent'],
  ['set', 'set'],
  ['write', 'written'],
]);

const DOUBLING_VERBS = ['run', 'set', 'get', 'sit', 'fulfil', 'transfer', 'transmit', 'submit'];

function getStem(verb: string): string {
  return DOUBLING_VERBS.includes(verb) ? verb + verb.slice(-1) : verb.replace(/e$/, '');
}

/** The plural of a noun, or the third person singular of a verb. */
export function addSuffixS(word: string): string {
  if (word === 'have') return 'has';
  if (/(s|x|sh|ch|o)$/.test(word)) return `${word}es`;
  return /[^aeiou]y$/.test(word) ? `${word.slice(0, -1)}ies` : `${word}s`;
}

export function getPresentParticiple(verb: string): string {
  return `${getStem(verb)}ing`;
}

export function getPastParticiple(verb: string): string {
  return IRREGULAR_PARTICIPLES.get(verb) ?? `${getStem(verb).replace(/([^aeiou])y$/, '$1i')}ed`;
}
