import { z } from 'zod';

import { logRejection } from '../../logging/log';
import { listChanges } from '../../model/comparison/changes';
import { createEmptyModel } from '../../model/defaults';
import type { SqlConnection } from '../../services/database';
import type { Database } from '../database';
import { parseStoredJson } from '../storedJson';
import type { ChangeCounts, VersionSummary } from './version';
import {
  parseVersionRows,
  readDifferingRows,
  type DifferingRows,
  type VersionKey,
  type VersionRow,
} from './versionRecords';
import { readVersionHeaders } from './versionRepository';

const COUNTS_SCHEMA = z.object({
  added: z.number(),
  changed: z.number(),
  deleted: z.number(),
  layout: z.number(),
});

/** Compares models that hold only the records that differ, so the cost follows the change's size. */
function countChanges({ earlierRows, laterRows }: DifferingRows): ChangeCounts {
  const blankModel = createEmptyModel();
  function createPartialModel(rows: VersionRow[]) {
    const { canvas = blankModel.canvas, tables } = parseVersionRows(rows);
    return { ...blankModel, canvas, ...tables };
  }
  const [earlier, later] = [createPartialModel(earlierRows), createPartialModel(laterRows)];
  const counts = { added: 0, changed: 0, deleted: 0, layout: 0 };
  for (const { kind } of listChanges(earlier, later)) counts[kind] += 1;

  // A comparison sees a new stacking order only among siblings, which a partial model can lack.
  const isRestacked = [...later.nodes.values()].some(
    ({ id, zIndex }) => zIndex !== (earlier.nodes.get(id)?.zIndex ?? zIndex),
  );
  return isRestacked ? { ...counts, layout: Math.max(counts.layout, 1) } : counts;
}

/** The counts are cached with the sequence that they were compared with, which thinning can drop. */
async function readChangeCounts(
  connection: SqlConnection,
  { canvasId, sequence }: VersionKey,
  earlierSequence: number,
): Promise<ChangeCounts> {
  const [cached] = await connection.getRows<{ json: string }>(
    `SELECT change_counts AS json FROM versions
     WHERE canvas_id = ? AND sequence = ? AND compared_sequence = ?`,
    [canvasId, sequence, earlierSequence],
  );
  const cachedCounts = cached && parseStoredJson(COUNTS_SCHEMA, cached.json);
  if (cachedCounts) return cachedCounts;

  const rows = await readDifferingRows(connection, canvasId, earlierSequence, sequence);
  const counts = countChanges(rows);
  // A full disk must not hide the list.
  await connection
    .run(
      'UPDATE versions SET compared_sequence = ?, change_counts = ? WHERE canvas_id = ? AND sequence = ?',
      [earlierSequence, JSON.stringify(counts), canvasId, sequence],
    )
    .catch(logRejection('Caching the changes of a version failed'));
  return counts;
}

/** Newest first. */
export function listVersions(database: Database, canvasId: string): Promise<VersionSummary[]> {
  return database.runTransaction(async (connection) => {
    const summaries: VersionSummary[] = [];
    let earlierSequence: number | undefined;
    for (const header of await readVersionHeaders(connection, canvasId)) {
      const { sequence, kind } = header;
      const changeCounts =
        kind === 'merge' || earlierSequence === undefined
          ? undefined
          : await readChangeCounts(connection, { canvasId, sequence }, earlierSequence);
      summaries.unshift({ ...header, changeCounts });
      if (kind !== 'merge') earlierSequence = sequence;
    }
    return summaries;
  });
}
