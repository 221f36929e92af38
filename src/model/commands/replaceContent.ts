import { isSameValue } from '../comparison/isSameValue';
import { ORDERED_TABLES } from '../comparison/ordering';
import { compareTables } from '../history/diff';
import { findTableName } from '../queries/queries';
import { getReferenceIds } from '../queries/references';
import {
  getTable,
  mapTables,
  TABLE_NAMES,
  type Model,
  type RecordsByTable,
  type TableName,
} from '../records';
import { addImages, type Draft, type DraftTable } from './draft';
import { validateNewElements } from './elementCommands';
import type { Rejection } from './rejection';
import { keepSavedTables } from './tableCommands';
import { rejectMissingRecord, type CommandHandler } from './validation';

/** The tables whose records have a reference that must resolve. */
const REFERRING_TABLES = ['relationships', 'nodes', 'connections', 'folders'] as const;

interface Replacement<Item> {
  added: Item[];
  changed: Item[];
  removedIds: string[];
}

type Replacements = { [Table in TableName]: Replacement<RecordsByTable[Table]> };

function getDraftTable<Table extends TableName>(draft: Draft, table: Table) {
  const tables: { [Name in TableName]: DraftTable<RecordsByTable[Name]> } = draft;
  return tables[table];
}

/** What turns the tables of `draft` into those of `content`. */
export function findReplacements(draft: Draft, content: Model): Replacements {
  return mapTables<Replacements>(<Table extends TableName>(table: Table) => {
    const changes = compareTables(getDraftTable(draft, table).toTable(), getTable(content, table));
    const replacement: Replacement<RecordsByTable[Table]> = {
      added: [],
      changed: [],
      removedIds: [],
    };
    for (const { id, before, after } of changes) {
      if (!after) replacement.removedIds.push(id);
      else if (!before) replacement.added.push(after);
      else if (!isSameValue(before, after)) replacement.changed.push(after);
    }
    return replacement as Replacements[Table];
  });
}

/** Validates nothing. */
export function applyReplacements(draft: Draft, replacements: Replacements): void {
  function replaceTable<Table extends TableName>(table: Table): void {
    const { added, changed, removedIds }: Replacement<RecordsByTable[Table]> = replacements[table];
    const draftTable = getDraftTable(draft, table);
    for (const record of [...changed, ...added]) draftTable.putRecord(record);
    for (const id of removedIds) draftTable.removeRecord(id);
  }
  TABLE_NAMES.forEach(replaceTable);
}

/** The draft is sound, so only a new or changed record, or one that referred to a removed one, can dangle. */
function findMissingId(draft: Draft, content: Model, replacements: Replacements) {
  const removedIds = TABLE_NAMES.flatMap((table) => replacements[table].removedIds);
  return REFERRING_TABLES.flatMap((table) => [
    ...replacements[table].added,
    ...replacements[table].changed,
    ...removedIds
      .flatMap<{ id: string }>((id) => draft[table].findReferrers(id))
      .flatMap(({ id }) => content[table].get(id) ?? []),
  ])
    .flatMap(getReferenceIds)
    .find((id) => !findTableName(content, id));
}

function validateContent(
  draft: Draft,
  content: Model,
  replacements: Replacements,
): Rejection | undefined {
  if (content.views.size === 0) return { code: 'lastView' };
  const duplicate = TABLE_NAMES.flatMap<{ id: string }>((table) => replacements[table].added).find(
    ({ id }) => TABLE_NAMES.filter((table) => content[table].has(id)).length > 1,
  );
  if (duplicate) return { code: 'duplicateId', recordId: duplicate.id };
  const missingId = findMissingId(draft, content, replacements);
  if (missingId !== undefined) return rejectMissingRecord(missingId);
  return validateNewElements(
    draft,
    replacements.elements.added.map(({ type }) => type),
  );
}

/** The rules for texts and relationships bind new content, which a version or a file is not. The tier's still apply. */
export const replaceContent: CommandHandler<'replaceContent'> = (draft, { content }) => {
  const replacements = findReplacements(draft, content);
  const rejection = validateContent(draft, content, replacements);
  if (rejection) return rejection;

  // No comparison lists the category colours, so they stay as they are.
  const { id, categoryColors = content.canvas.categoryColors } = draft.canvas;
  const canvas = keepSavedTables({ ...content.canvas, id, categoryColors }, draft.canvas);
  if (!isSameValue(draft.canvas, canvas)) draft.canvas = canvas;
  applyReplacements(draft, replacements);
  for (const table of ORDERED_TABLES) draft[table].order = [...content[table].keys()];
  addImages(draft, [...content.images.values()]);
  draft.topZIndexes.clear();
};
