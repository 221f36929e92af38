import { z } from 'zod';

import { createTextMatcher } from '../../model/queries/textSearch';
import { formatWithinLength } from '../budget';

export const PAGE_PARAMETERS = {
  query: z.string().describe('Keeps the rows that have all these words').optional(),
  offset: z.number().describe('Rows to skip').optional(),
};

/** `heading`, then the `rows` that match `query`, from `offset` on and within `maxLength`. */
export function formatPage(
  heading: string,
  rows: readonly string[],
  { query = '', offset = 0 }: { query?: string; offset?: number },
  maxLength: number,
): string {
  const matchesQuery = createTextMatcher(query);
  const matches = query ? rows.filter((row) => matchesQuery(row)) : rows;
  const startIndex = Math.max(Math.floor(offset), 0);
  const body = formatWithinLength(
    matches.slice(startIndex),
    String,
    maxLength - heading.length,
    (shownCount) => `Repeat the call with offset ${startIndex + shownCount}.`,
  );
  const matchCount = query && `Rows that match the query: ${matches.length} of ${rows.length}.`;
  return [heading, matchCount, body].filter(Boolean).join('\n');
}
