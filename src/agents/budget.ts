import type { ModelClient } from '../services/modelClient';

/** Maximum lengths in characters. English text has about four characters per token. */
export interface ContextBudget {
  modelLength: number;
  historyLength: number;
  /** Shared by the results of one batch of tool calls. */
  toolResultLength: number;
}

const STANDARD_BUDGET = { modelLength: 12_000, historyLength: 6000, toolResultLength: 6000 };
const SMALL_BUDGET = { modelLength: 2500, historyLength: 1200, toolResultLength: 1200 };

export function getContextBudget(client: Pick<ModelClient, 'hasSmallContext'>): ContextBudget {
  return client.hasSmallContext ? SMALL_BUDGET : STANDARD_BUDGET;
}

/** Room for the line that counts the omitted items. */
const OMISSION_LINE_LENGTH = 40;

/** Formats the leading items that fit in `maxLength`, one per line, and counts the others. */
export function formatWithinLength<Item>(
  items: readonly Item[],
  formatItem: (item: Item) => string,
  maxLength: number,
): string {
  const lines: string[] = [];
  let remainingLength = maxLength - OMISSION_LINE_LENGTH;
  for (const item of items) {
    const line = formatItem(item);
    remainingLength -= line.length + 1;
    if (remainingLength < 0) break;
    lines.push(line);
  }
  if (lines.length < items.length) lines.push(`(${items.length - lines.length} more not shown)`);
  return lines.join('\n');
}
