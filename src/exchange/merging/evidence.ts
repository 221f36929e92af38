import { groupDifferences, type Change } from '../../model/comparison/changes';
import {
  getComparedRecord,
  getDifferenceKey,
  type Difference,
} from '../../model/comparison/differences';
import type { Model } from '../../model/records';

/** A possible base, and what the file changed if it started from that. */
export interface ComparedBase {
  model: Model;
  differences: readonly Difference[];
}

/** What the file shares with one base and not with its alternative. */
interface Evidence {
  /** True when it includes a record, whose random id the file can have from nowhere else. */
  isProof: boolean;
  changeCount: number;
  /** Of the changes, those that are not layout. */
  contentCount: number;
}

/** Two sides can make the same edit by chance, or one can undo the other's. This many are no chance. */
const DECISIVE_RATIO = 3;

/** The ids of the other tables can be derived, or matched by name. */
const RANDOM_ID_TABLES: readonly Difference['table'][] = [
  'elements',
  'relationships',
  'views',
  'nodes',
];

/** A view's layout is one change, but each moved node is evidence of its own. */
function countEdits({ kind, differences }: Change): number {
  const moves = kind === 'layout' ? differences.filter(({ field }) => field === 'position') : [];
  return Math.max(1, moves.length);
}

/** What a format rewrites differs from both bases, or lies in a record that `base` lacks, and so never counts. */
function collectEvidence(theirs: Model, base: ComparedBase, alternative: ComparedBase): Evidence {
  const differingKeys = new Set(base.differences.map(getDifferenceKey));
  const differences = alternative.differences.filter(
    (difference) =>
      !differingKeys.has(getDifferenceKey(difference)) &&
      (difference.kind !== 'changed' || getComparedRecord(base.model, difference)),
  );
  const changes = groupDifferences({ before: alternative.model, after: theirs }, differences);
  return {
    isProof: differences.some(
      ({ kind, table }) => kind === 'added' && RANDOM_ID_TABLES.includes(table),
    ),
    changeCount: changes.reduce((count, change) => count + countEdits(change), 0),
    contentCount: changes.filter(({ kind }) => kind !== 'layout').length,
  };
}

/** Whether `theirs` more likely started from `base` than from `alternative`, and whether that rules `alternative` out. */
export function compareBases(theirs: Model, base: ComparedBase, alternative: ComparedBase) {
  const support = collectEvidence(theirs, base, alternative);
  const counterEvidence = collectEvidence(theirs, alternative, base);
  if (support.isProof !== counterEvidence.isProof)
    return { isLikelier: support.isProof, isDecisive: support.isProof };
  // One tool rewrites the layout alike in two people's files, so layout never outweighs content.
  const countKey = counterEvidence.contentCount > 0 ? 'contentCount' : 'changeCount';
  return {
    isLikelier: support.changeCount > counterEvidence.changeCount,
    isDecisive: support[countKey] >= DECISIVE_RATIO * (counterEvidence[countKey] + 1),
  };
}
