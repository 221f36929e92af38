import { logError } from '../../logging/log';
import type { SqlConnection } from '../../services/database';

/**
 * A row's JSON. A migration declares the fields that it reads in their old shape, and never imports
 * the model's types, which describe only the latest version.
 */
export interface StoredRow<Data> {
  rowId: number;
  canvasId: string;
  data: Data;
}

/** A record before and after the batch of a tool card. */
export interface StoredChange<Data> {
  id: string;
  before?: Data;
  after?: Data;
}

function getRowQuery(table: string): string {
  return table === 'chat_messages'
    ? `SELECT message.rowid AS rowId, session.canvas_id AS canvasId, message.data AS json
       FROM chat_messages AS message JOIN chat_sessions AS session ON session.id = message.session_id`
    : `SELECT rowid AS rowId, canvas_id AS canvasId, data AS json FROM ${table}`;
}

/** The rows of a record table, `canvas_details` or `chat_messages` that hold a JSON object. */
export async function readStoredRows<Data>(
  connection: SqlConnection,
  table: string,
): Promise<StoredRow<Data>[]> {
  const rows = await connection.getRows<{ rowId: number; canvasId: string; json: string }>(
    `SELECT * FROM (${getRowQuery(table)})
     WHERE CASE WHEN json_valid(json) THEN json_type(json) = 'object' END ORDER BY rowId`,
    [],
  );
  return rows.map(({ json, ...row }) => ({ ...row, data: JSON.parse(json) as Data }));
}

/**
 * Replaces the data of each row with the result of `transform`. A row stays untouched when
 * `transform` returns undefined, or throws because the row is damaged.
 */
export async function transformStoredRows<Data>(
  connection: SqlConnection,
  table: string,
  transform: (data: Data, canvasId: string) => object | undefined,
): Promise<void> {
  const updates: [rowId: number, data: object][] = [];
  for (const { rowId, canvasId, data } of await readStoredRows<Data>(connection, table)) {
    try {
      const transformed = transform(data, canvasId);
      if (transformed) updates.push([rowId, transformed]);
    } catch (error) {
      if (!(error instanceof TypeError)) throw error;
      logError('Migrating a damaged row failed', error);
    }
  }
  await connection.run(
    `UPDATE ${table} SET data = change.value -> 1
     FROM json_each(?) AS change WHERE ${table}.rowid = change.value ->> 0`,
    [JSON.stringify(updates)],
  );
}

/** A tool card stores a diff, which holds whole records, so a change of their shape affects it too. */
export function transformCardDiffs<Diff>(
  connection: SqlConnection,
  transform: (diff: Diff, canvasId: string) => object,
): Promise<void> {
  return transformStoredRows<{ toolCall?: { diff?: Diff } }>(
    connection,
    'chat_messages',
    (message, canvasId) => {
      const { toolCall } = message;
      if (!toolCall?.diff) return undefined;
      return { ...message, toolCall: { ...toolCall, diff: transform(toolCall.diff, canvasId) } };
    },
  );
}

export function transformChanges<Data>(
  changes: readonly StoredChange<Data>[],
  transform: (data: Data) => object,
): StoredChange<object>[] {
  return changes.map(({ id, before, after }) => ({
    id,
    before: before ? transform(before) : undefined,
    after: after ? transform(after) : undefined,
  }));
}
