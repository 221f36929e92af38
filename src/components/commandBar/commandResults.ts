import { findRecords } from '../../model/queries/findRecords';
import { createTextMatcher, foldText } from '../../model/queries/textSearch';
import type { Model } from '../../model/records';
import { getRecordSummary } from '../../model/wording/recordSummary';
import type { MenuItem } from '../../stores/app/feedbackStore';
import type { Shortcut } from '../../stores/keyboard/shortcut';

const MAX_RECORD_COUNT = 20;

export interface ActionEntry extends MenuItem {
  shortcut?: Shortcut;
  /** For an item of an action's menu, the action's title. Such an item is listed only for a query. */
  menuTitle?: string;
}

export type CommandResult =
  | { kind: 'action'; entry: ActionEntry }
  | { kind: 'record'; recordId: string }
  | { kind: 'sentence' };

function findEntries(entries: readonly ActionEntry[], query: string): ActionEntry[] {
  const foldedQuery = foldText(query.trim());
  if (foldedQuery === '') return entries.filter(({ menuTitle }) => menuTitle === undefined);
  const matches = createTextMatcher(query);
  const isPrefixMatch = ({ label }: ActionEntry) => foldText(label).startsWith(foldedQuery);
  const found = entries.filter(({ label, menuTitle = '' }) => matches(label, menuTitle));
  return [...found.filter(isPrefixMatch), ...found.filter((entry) => !isPrefixMatch(entry))];
}

/**
 * Return runs the first result. Actions come first, unless a record has exactly the typed name. A
 * sentence comes after the records that it names, and before those that only mention its words.
 */
export function listCommandResults(
  query: string,
  {
    model,
    entries,
    canBuild,
  }: { model: Model; entries: readonly ActionEntry[]; canBuild: boolean },
): CommandResult[] {
  const actions = findEntries(entries, query).map((entry): CommandResult => ({
    kind: 'action',
    entry,
  }));
  const records = findRecords(model, query)
    .slice(0, MAX_RECORD_COUNT)
    .map(({ recordId }) => ({ kind: 'record', recordId }) as const);
  const sentences: CommandResult[] = canBuild ? [{ kind: 'sentence' }] : [];

  const bestName = records[0] ? getRecordSummary(model, records[0].recordId).title : '';
  if (foldText(bestName) === foldText(query.trim())) return [...records, ...actions, ...sentences];
  const isNamed = createTextMatcher(query)(bestName);
  return isNamed ? [...actions, ...records, ...sentences] : [...actions, ...sentences, ...records];
}
