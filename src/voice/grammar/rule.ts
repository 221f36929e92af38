import type { Statement } from '../statement';
import type { Tokens } from '../token';
import { createPhraseSet, type PhraseTable } from '../vocabulary/phraseTable';
import type { KnownNames } from './knownNames';
import type { Sentence } from './sentence';

/** A sentence, with what the clauses before the current one have established. */
export interface Input extends Sentence {
  names: KnownNames;
  previousStatement?: Statement;
  isFirstClause: boolean;
  /** Shared by the inputs of one sentence that have the same `names`. */
  cache: ParseCache;
  /** Shared by all inputs of one sentence. */
  wordCache: ParseCache;
}

/** The parses of each memoized rule, by start index. */
type ParseCache = Map<Rule<unknown>, (readonly Parse<unknown>[] | undefined)[]>;

/** One reading of the tokens up to `endIndex`, which is exclusive. A lower `cost` is more likely. */
export interface Parse<Value> {
  value: Value;
  endIndex: number;
  cost: number;
}

/** Returns the readings that start at `startIndex`. */
export type Rule<Value> = (input: Input, startIndex: number) => readonly Parse<Value>[];

/** A string lists alternative phrases, separated by commas. In square brackets they are optional. */
type Part = string | Rule<unknown>;

/** The values of the rules among `Parts`. A string has none. */
type Values<Parts> = Parts extends readonly [infer First, ...infer Rest]
  ? First extends Rule<infer Value>
    ? [Value, ...Values<Rest>]
    : Values<Rest>
  : [];

/** A constant, or a function of the parsed value. `Infinity` rejects the reading. */
type Cost<Value> = number | ((value: Value, input: Input, startIndex: number) => number);

const NO_PARSES: readonly never[] = [];

export function matchTable<Value>(table: PhraseTable<Value>): Rule<Value> {
  return ({ tokens }, startIndex) => {
    const matches = table.findMatchesAt(tokens, startIndex);
    if (matches.length === 0) return NO_PARSES;
    return matches.map(({ value, length }) => ({ value, endIndex: startIndex + length, cost: 0 }));
  };
}

export function matchOptional<Value>(rule: Rule<Value>): Rule<Value | undefined> {
  return (input, startIndex) => {
    const absent = { value: undefined, endIndex: startIndex, cost: 0 };
    const parses = rule(input, startIndex);
    return parses.length === 0 ? [absent] : [absent, ...parses];
  };
}

const COMMA: Rule<true> = ({ tokens }, startIndex) =>
  tokens[startIndex]?.kind === 'comma' ? [{ value: true, endIndex: startIndex + 1, cost: 0 }] : [];

function compilePart(part: Part): Rule<unknown> {
  if (typeof part !== 'string') return part;
  if (part.startsWith('[')) return matchOptional(compilePart(part.slice(1, -1)));
  return part === ',' ? COMMA : matchTable(createPhraseSet(part));
}

/** Tries `rule` only where `isPossible`, which spares the work of parses that a cost would reject. */
export function matchWhere<Value>(
  isPossible: (input: Input, startIndex: number) => boolean,
  rule: Rule<Value>,
): Rule<Value> {
  return (input, startIndex) =>
    isPossible(input, startIndex) ? rule(input, startIndex) : NO_PARSES;
}

export function addCost<Value>(rule: Rule<Value>, cost: Cost<Value>): Rule<Value> {
  return (input, startIndex) => {
    const baseParses = rule(input, startIndex);
    if (baseParses.length === 0) return NO_PARSES;
    const parses: Parse<Value>[] = [];
    for (const parse of baseParses) {
      const extraCost = typeof cost === 'number' ? cost : cost(parse.value, input, startIndex);
      if (extraCost < Infinity)
        parses.push({ value: parse.value, endIndex: parse.endIndex, cost: parse.cost + extraCost });
    }
    return parses;
  };
}

/** Matches `parts` in order. `build` receives their values and all matched tokens, and rejects with undefined. */
export function matchSequence<const Parts extends readonly Part[], Value>(
  parts: Parts,
  build: (values: Values<Parts>, tokens: Tokens) => Value | undefined,
  cost: Cost<Value> = 0,
): Rule<Value> {
  const rules = parts.map(compilePart);

  const hasValues = parts.map((part) => typeof part !== 'string');

  /** Completes each of `partParses`, the matches of the part at `partIndex`, into `search.parses`. */
  function matchFrom(
    search: { input: Input; startIndex: number; parses: Parse<Value>[] },
    partIndex: number,
    partParses: readonly Parse<unknown>[],
    values: readonly unknown[],
    sum: number,
  ) {
    const { input, startIndex, parses } = search;
    const nextRule = rules[partIndex + 1];
    for (const parse of partParses) {
      const { endIndex } = parse;
      const nextParses = nextRule?.(input, endIndex);
      if (nextParses?.length === 0) continue;
      const nextValues = hasValues[partIndex] ? [...values, parse.value] : values;
      if (nextParses) {
        matchFrom(search, partIndex + 1, nextParses, nextValues, sum + parse.cost);
        continue;
      }
      const value = build(nextValues as Values<Parts>, input.tokens.slice(startIndex, endIndex));
      if (value !== undefined) parses.push({ value, endIndex, cost: sum + parse.cost });
    }
  }

  const matchParts: Rule<Value> = (input, startIndex) => {
    const firstParses = rules[0]?.(input, startIndex) ?? NO_PARSES;
    if (firstParses.length === 0) return NO_PARSES;
    const parses: Parse<Value>[] = [];
    matchFrom({ input, startIndex, parses }, 0, firstParses, NO_PARSES, 0);
    return parses;
  };
  return cost === 0 ? matchParts : addCost(matchParts, cost);
}

/** Keeps the cheapest parse for each `endIndex`, and of equally cheap ones the first. */
function keepLowestCost<Value>(
  parsesByEnd: Map<number, Parse<Value>>,
  parse: Parse<Value>,
): boolean {
  const isCheapest = parse.cost < (parsesByEnd.get(parse.endIndex)?.cost ?? Infinity);
  if (isCheapest) parsesByEnd.set(parse.endIndex, parse);
  return isCheapest;
}

function memoizeRule<Value>(
  rule: Rule<Value>,
  getCache: (input: Input) => ParseCache,
): Rule<Value> {
  return (input, startIndex) => {
    const cache = getCache(input);
    let parsesByStart = cache.get(rule);
    if (!parsesByStart) cache.set(rule, (parsesByStart = []));
    parsesByStart[startIndex] ??= rule(input, startIndex);
    return parsesByStart[startIndex] as readonly Parse<Value>[];
  };
}

function chooseCheapest<Value>(rules: readonly Rule<Value>[]): Rule<Value> {
  return (input, startIndex) => {
    let parsesByEnd: Map<number, Parse<Value>> | undefined;
    for (const rule of rules) {
      const parses = rule(input, startIndex);
      if (parses.length === 0) continue;
      parsesByEnd ??= new Map();
      for (const parse of parses) keepLowestCost(parsesByEnd, parse);
    }
    return parsesByEnd ? [...parsesByEnd.values()] : NO_PARSES;
  };
}

/**
 * The cheapest alternative for each end. Memoized for `input.names`. Only a whole clause may read
 * the rest of the context, and a clause is parsed once for each start.
 */
export function matchAny<Value>(...rules: Rule<Value>[]): Rule<Value> {
  return memoizeRule(chooseCheapest(rules), (input) => input.cache);
}

/** Like `matchAny`, for rules that read only the words. Memoized for the whole sentence. */
export function matchAnyWords<Value>(...rules: Rule<Value>[]): Rule<Value> {
  return memoizeRule(chooseCheapest(rules), (input) => input.wordCache);
}

/** Bounds the parse time of a list. */
const MAX_LIST_TOKEN_COUNT = 100;

/** `first`, then any number of `next`. Each yields items, and the value is all of them. */
export function matchList<Item>(
  first: Rule<readonly Item[]>,
  next: Rule<readonly Item[]>,
): Rule<readonly Item[]> {
  return memoizeRule(
    (input, startIndex) => {
      const firstParses = first(input, startIndex);
      if (firstParses.length === 0) return NO_PARSES;
      const parsesByEnd = new Map<number, Parse<readonly Item[]>>();
      let lastIndex = -1;
      function addParse(parse: Parse<readonly Item[]>) {
        if (keepLowestCost(parsesByEnd, parse)) lastIndex = Math.max(lastIndex, parse.endIndex);
      }
      firstParses.forEach(addParse);
      const maxIndex = startIndex + MAX_LIST_TOKEN_COUNT;
      for (let index = startIndex; index <= Math.min(lastIndex, maxIndex); index += 1) {
        const head = parsesByEnd.get(index);
        if (!head) continue;
        for (const { value, endIndex, cost } of next(input, index))
          addParse({ value: [...head.value, ...value], endIndex, cost: head.cost + cost });
      }
      return [...parsesByEnd.values()];
    },
    (input) => input.cache,
  );
}
