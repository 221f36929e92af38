import { isSameValue } from '../comparison/isSameValue';
import { findDanglingReferences } from '../queries/integrity';
import { getTable, TABLE_NAMES, type Model, type RecordsByTable, type TableName } from '../records';
import { addImages, type Draft, type DraftTable } from './draft';
import { validateNewElements } from './elementCommands';
import type { Rejection } from './rejection';
import { keepSavedTables } from './tableCommands';
import { rejectMissingRecord, type CommandHandler } from './validation';

function findDuplicateId(content: Model): string | undefined {
  const ids = new Set<string>();
  for (const table of TABLE_NAMES) {
    for (const id of content[table].keys()) {
      if (ids.has(id)) return id;
      ids.add(id);
    }
  }
  return undefined;
}

function validateContent(draft: Draft, content: Model): Rejection | undefined {
  if (content.views.size === 0) return { code: 'lastView' };
  const duplicateId = findDuplicateId(content);
  if (duplicateId !== undefined) return { code: 'duplicateId', recordId: duplicateId };
  const [dangling] = findDanglingReferences(content);
  if (dangling) return rejectMissingRecord(dangling.missingId);
  const newElements = [...content.elements.values()].filter(({ id }) => !draft.elements.get(id));
  return validateNewElements(
    draft,
    newElements.map(({ type }) => type),
  );
}

function replaceTable<Table extends TableName>(draft: Draft, content: Model, table: Table): void {
  const tables: { [Name in TableName]: DraftTable<RecordsByTable[Name]> } = draft;
  const draftTable = tables[table];
  const records = getTable(content, table);
  draftTable.order = [...records.keys()];
  records.forEach((record, id) => {
    if (!isSameValue(draftTable.get(id), record)) draftTable.put(record);
  });
  if (draftTable.size === records.size) return;
  for (const id of draftTable.getIds()) {
    if (!records.has(id)) draftTable.remove(id);
  }
}

/** The rules for texts and relationships bind new content, which a version or a file is not. The tier's still apply. */
export const replaceContent: CommandHandler<'replaceContent'> = (draft, { content }) => {
  const rejection = validateContent(draft, content);
  if (rejection) return rejection;

  // No comparison lists the category colours, so they stay as they are.
  const { id, categoryColors = content.canvas.categoryColors } = draft.canvas;
  const canvas = keepSavedTables({ ...content.canvas, id, categoryColors }, draft.canvas);
  if (!isSameValue(draft.canvas, canvas)) draft.canvas = canvas;
  for (const table of TABLE_NAMES) replaceTable(draft, content, table);
  addImages(draft, [...content.images.values()]);
  draft.topZIndexes.clear();
};
