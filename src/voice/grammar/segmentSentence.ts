import { createOmission, type Statement } from '../statement';
import { DISCOURSE_MARKERS } from '../vocabulary/functionWords';
import { createPhraseSet } from '../vocabulary/phraseTable';
import { COMMAND } from './commandRules';
import { DESCRIPTION } from './descriptionRules';
import type { KnownNames } from './knownNames';
import { REMARK } from './remarkRules';
import { matchAny, type Input } from './rule';
import { followsPause, type Sentence } from './sentence';

const CLAUSE = matchAny(COMMAND, DESCRIPTION, REMARK);

/** Discourse markers with which a name can also end: "Cloud first". */
const NAME_ENDINGS = createPhraseSet('first, second, third, last, good, fine, done');

const COSTS = {
  clause: 1,
  /** Added for a clause with no comma, "and" or discourse marker before it. */
  missingPause: 1.5,
  discourseMarker: 0.3,
  nameEnding: 3,
  unknownRun: 4,
  unknownWord: 3.5,
};

/** The cost by which a path may exceed a longer one and still be continued. */
const BEAM_WIDTH = 1;
/** Alternative clauses start only within this many tokens of a long list's end, which keeps the parse linear. */
const MAX_REPARSED_TOKEN_COUNT = 32;

/** One clause of a sentence. `endIndex` is exclusive. */
export interface ClauseSegment {
  statement: Statement;
  startIndex: number;
  endIndex: number;
  /** True for words that no rule matches. */
  isUnknown?: boolean;
}

/** The cheapest reading of the tokens before some index. */
interface Path {
  cost: number;
  segments: readonly ClauseSegment[];
}

function extendInput(input: Input, statement: Statement): Input {
  const names = input.names.addDeclarations(statement);
  const cache = names === input.names ? input.cache : new Map();
  return { ...input, names, cache, previousStatement: statement, isFirstClause: false };
}

/** True when a path that has read more tokens is clearly cheaper, so no clause is likely to start here. */
function isOutsideBeam(paths: readonly (Path | undefined)[], index: number, cost: number): boolean {
  if (paths.length > index + MAX_REPARSED_TOKEN_COUNT) return true;
  return paths
    .slice(index + 1)
    .some((other) => other !== undefined && other.cost + BEAM_WIDTH < cost);
}

function extendUnknownRun({ cost, segments }: Path, index: number): Path {
  const last = segments.at(-1);
  const isOpen = last?.isUnknown && last.endIndex === index;
  const run = {
    statement: createOmission('notUnderstood'),
    startIndex: isOpen ? last.startIndex : index,
    endIndex: index + 1,
    isUnknown: true,
  };
  return {
    cost: cost + COSTS.unknownWord + (isOpen ? 0 : COSTS.unknownRun),
    segments: [...(isOpen ? segments.slice(0, -1) : segments), run],
  };
}

/**
 * Divides `sentence` into the clauses, discourse markers and unknown words that cost least in sum.
 * Speech marks no boundaries: in "add data object customer crm reads customer", one is before "crm".
 */
export function segmentSentence(
  sentence: Sentence,
  names: KnownNames,
  previousStatement: Statement | undefined,
): readonly ClauseSegment[] {
  const { tokens } = sentence;
  const paths: (Path | undefined)[] = [{ cost: 0, segments: [] }];
  const firstInput: Input = {
    ...sentence,
    names,
    previousStatement,
    isFirstClause: true,
    cache: new Map(),
    wordCache: new Map(),
  };
  const inputsBySegment = new Map<ClauseSegment, Input>();

  /** The context after the first `count` of `segments`. */
  function getInput(segments: readonly ClauseSegment[], count: number): Input {
    const segment = segments[count - 1];
    if (!segment) return firstInput;
    const input =
      inputsBySegment.get(segment) ?? extendInput(getInput(segments, count - 1), segment.statement);
    inputsBySegment.set(segment, input);
    return input;
  }

  function keepCheapestPath(endIndex: number, path: Path) {
    if (path.cost < (paths[endIndex]?.cost ?? Infinity)) paths[endIndex] = path;
  }

  for (let startIndex = 0; startIndex < tokens.length; startIndex += 1) {
    const path = paths[startIndex];
    if (!path) continue;
    const { cost, segments } = path;
    const isAfterMarker = (segments.at(-1)?.endIndex ?? 0) < startIndex;
    const pauseCost = isAfterMarker || followsPause(sentence, startIndex) ? 0 : COSTS.missingPause;
    const parses = isOutsideBeam(paths, startIndex, cost)
      ? []
      : CLAUSE(getInput(segments, segments.length), startIndex);
    for (const parse of parses) {
      const { value: statement, endIndex } = parse;
      const pathCost = cost + COSTS.clause + pauseCost + parse.cost;
      keepCheapestPath(endIndex, {
        cost: pathCost,
        segments: [...segments, { statement, startIndex, endIndex }],
      });
    }
    if (tokens[startIndex]?.kind === 'comma') keepCheapestPath(startIndex + 1, path);
    const mayEndName = pauseCost > 0 && NAME_ENDINGS.matchAt(tokens, startIndex);
    const markerCost = mayEndName ? COSTS.nameEnding : COSTS.discourseMarker;
    for (const { length } of DISCOURSE_MARKERS.findMatchesAt(tokens, startIndex))
      keepCheapestPath(startIndex + length, { cost: cost + markerCost, segments });
    keepCheapestPath(startIndex + 1, extendUnknownRun(path, startIndex));
  }
  return paths[tokens.length]?.segments ?? [];
}
