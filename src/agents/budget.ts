import type { ContextSize } from '../services/modelClient';

/** Lengths are maximums in characters. English text has about four characters per token. */
export interface ContextBudget {
  /** Of the text of all elements, relationships and views. A longer one is not sent. */
  wholeModelLength: number;
  /** Of the overview, the selection and the current view. */
  focusLength: number;
  historyLength: number;
  /** Shared by the reading calls of one batch. */
  toolResultLength: number;
  /** Per agent turn. */
  callCount: number;
}

/** The text of the whole model cuts each description to this length. */
export const MAX_BRIEF_DESCRIPTION_LENGTH = 200;

const BUDGETS: Record<ContextSize, ContextBudget> = {
  large: {
    wholeModelLength: 160_000,
    focusLength: 24_000,
    historyLength: 20_000,
    toolResultLength: 60_000,
    callCount: 15,
  },
  medium: {
    wholeModelLength: 0,
    focusLength: 12_000,
    historyLength: 6000,
    toolResultLength: 6000,
    callCount: 15,
  },
  small: {
    wholeModelLength: 0,
    focusLength: 2500,
    historyLength: 1200,
    toolResultLength: 1200,
    callCount: 6,
  },
};

export function getContextBudget(contextSize: ContextSize = 'large'): ContextBudget {
  return BUDGETS[contextSize];
}

/** Reserved for the line that counts the omitted items and says how to read them. */
const OMISSION_LINE_LENGTH = 90;

/**
 * Formats the leading `items` that fit in `maxLength`, and at least one, each on its own line.
 * `getHint` receives the number of items shown, and says how to read the others.
 */
export function formatWithinLength<Item>(
  items: readonly Item[],
  formatItem: (item: Item) => string,
  maxLength: number,
  getHint: (shownCount: number) => string,
): string {
  const lines: string[] = [];
  let remainingLength = maxLength - OMISSION_LINE_LENGTH;
  for (const item of items) {
    const line = formatItem(item);
    remainingLength -= line.length + 1;
    if (remainingLength < 0 && lines.length > 0) break;
    lines.push(line);
  }
  const omittedCount = items.length - lines.length;
  if (omittedCount > 0) lines.push(`(${omittedCount} more not shown. ${getHint(lines.length)})`);
  return lines.join('\n');
}
