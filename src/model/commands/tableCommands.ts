import { isSameValue } from '../comparison/isSameValue';
import type { Canvas } from '../records';
import type { SavedTable } from '../savedTable';
import { rejectMissingRecord, validateTexts, type CommandHandler } from './validation';

/** A saved table has a name, and its first column is the elements' names. */
function normalizeTable(table: SavedTable): SavedTable {
  const name = table.name.trim() || `Untitled ${table.kind}`;
  if (table.kind === 'matrix' || table.columns[0]?.kind === 'name') return { ...table, name };
  const otherColumns = table.columns.filter(({ kind }) => kind !== 'name');
  return { ...table, name, columns: [{ kind: 'name' }, ...otherColumns] };
}

export const saveTable: CommandHandler<'saveTable'> = (draft, { table }) => {
  const rejection = validateTexts({ name: table.name });
  if (rejection) return rejection;

  const { savedTables = [] } = draft.canvas;
  const saved = normalizeTable(table);
  const previous = savedTables.find(({ id }) => id === table.id);
  if (isSameValue(previous, saved)) return;
  draft.canvas = {
    ...draft.canvas,
    savedTables: [...savedTables.filter((other) => other !== previous), saved],
  };
};

export const deleteTable: CommandHandler<'deleteTable'> = (draft, { id }) => {
  const { savedTables = [] } = draft.canvas;
  if (!savedTables.some((table) => table.id === id)) return rejectMissingRecord(id);

  draft.canvas = { ...draft.canvas, savedTables: savedTables.filter((table) => table.id !== id) };
};

/** `canvas` with the tables of `previous` that it lacks. No comparison lists tables, so none may vanish. */
export function keepSavedTables(canvas: Canvas, previous: Canvas): Canvas {
  const { savedTables = [] } = canvas;
  const missingTables = (previous.savedTables ?? []).filter(
    ({ id }) => !savedTables.some((table) => table.id === id),
  );
  if (missingTables.length === 0) return canvas;
  return { ...canvas, savedTables: [...savedTables, ...missingTables] };
}
