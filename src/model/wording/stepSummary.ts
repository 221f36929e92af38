import { getChanges, type RecordChange, type RecordDiff } from '../history/diff';
import type { Model, ModelRecord, TableName } from '../records';
import { getRecordSummary } from './recordSummary';
import { formatCount } from './wording';

/** A step is named after the first of these tables that it changes. */
const NOUNS: [table: TableName, noun: string][] = [
  ['views', 'view'],
  ['elements', 'element'],
  ['relationships', 'relationship'],
  ['nodes', 'item'],
  ['connections', 'connector'],
  ['folders', 'folder'],
  ['specializations', 'specialization'],
];

const GROUPING_TABLES: TableName[] = ['folders', 'specializations'];

function getVerb(table: TableName, { before, after }: RecordChange<ModelRecord>): string {
  if (!before) return 'adding';
  if (!after) return table === 'nodes' || table === 'connections' ? 'removing' : 'deleting';
  if ('name' in before && 'name' in after && before.name !== after.name) return 'renaming';
  if ('x' in before && 'x' in after && (before.x !== after.x || before.y !== after.y))
    return 'moving';
  return 'editing';
}

function describeTableStep(before: Model, after: Model): string | undefined {
  const { savedTables: tablesBefore = [] } = before.canvas;
  const { savedTables: tablesAfter = [] } = after.canvas;
  const previous = tablesBefore.find((table) => !tablesAfter.includes(table));
  const current = tablesAfter.find((table) => !tablesBefore.includes(table));
  if (current) return `${previous ? 'editing' : 'adding'} the ${current.kind} “${current.name}”`;
  return previous && `deleting the ${previous.kind} “${previous.name}”`;
}

/** What a step did, such as "renaming “CRM”" or "deleting 3 elements". `diff` leads from `before` to `after`. */
export function describeStep(before: Model, after: Model, diff: RecordDiff): string {
  // Deleting one of these also updates the records that refer to it.
  const deletedGroupings = NOUNS.filter(
    ([table]) => GROUPING_TABLES.includes(table) && diff[table].some(({ after }) => !after),
  );
  for (const [table, noun] of [...deletedGroupings, ...NOUNS]) {
    const changes = getChanges(diff, table);
    const [change] = changes;
    if (!change) continue;
    const verb = getVerb(table, change);
    if (changes.length > 1) return `${verb} ${formatCount(changes.length, noun)}`;
    const { title } = getRecordSummary(change.before ? before : after, change.id);
    return `${verb} ${table === 'views' || GROUPING_TABLES.includes(table) ? `the ${noun} ` : ''}“${title}”`;
  }
  if (before.canvas.name !== after.canvas.name) return 'renaming the canvas';
  if (before.canvas.categoryColors !== after.canvas.categoryColors) return 'changing a colour';
  return describeTableStep(before, after) ?? 'a change to the canvas';
}
