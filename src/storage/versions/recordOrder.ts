import CRC32 from 'crc-32';
import { z } from 'zod';

import { ORDERED_TABLES } from '../../model/comparison/ordering';
import type { Model } from '../../model/records';
import { parseStoredJson } from '../storedJson';

// A version stores the order of its records as a chain of runs. Where a run starts depends on the id
// alone, so an edit changes one or two runs and the versions share the others.

const MEAN_RUN_LENGTH = 32;
const HASHED_SUFFIX_LENGTH = 4;

const RUN_SCHEMA = z.object({
  /** The first of `ids`. */
  id: z.string(),
  previousId: z.string().optional(),
  ids: z.array(z.string()),
});

type OrderRun = z.infer<typeof RUN_SCHEMA>;

export function listOrderRuns(model: Model): OrderRun[] {
  const runs: OrderRun[] = [];
  let run: OrderRun | undefined;
  for (const table of ORDERED_TABLES) {
    for (const id of model[table].keys()) {
      if (!run || CRC32.str(id.slice(-HASHED_SUFFIX_LENGTH)) % MEAN_RUN_LENGTH === 0) {
        run = { id, previousId: run?.id, ids: [] };
        runs.push(run);
      }
      run.ids.push(id);
    }
  }
  return runs;
}

/** The ids of all ORDERED_TABLES, in order. The chain ends at the first unreadable run. */
export function listOrderedIds(runTexts: readonly string[]): string[] {
  const runs = runTexts.flatMap((text) => parseStoredJson(RUN_SCHEMA, text) ?? []);
  const runsByPreviousId = new Map(runs.map((run) => [run.previousId, run]));
  const chain = new Set<OrderRun>();
  for (let run = runsByPreviousId.get(undefined); run && !chain.has(run);) {
    chain.add(run);
    run = runsByPreviousId.get(run.id);
  }
  return [...chain].flatMap(({ ids }) => ids);
}
