import type { SqlConnection } from '../../services/database';
import {
  transformCardDiffs,
  transformChanges,
  transformStoredRows,
  type StoredChange,
} from './storedRecords';

interface OldView {
  viewport?: unknown;
}

const removeViewport = (view: OldView): OldView => ({ ...view, viewport: undefined });

/** Version 2 stores each viewport in a table of its own instead of in its view. */
export async function moveViewports(connection: SqlConnection): Promise<void> {
  await connection.execute(`
    CREATE TABLE viewports (
      canvas_id TEXT NOT NULL REFERENCES canvases (id) ON DELETE CASCADE,
      id TEXT NOT NULL,
      data TEXT NOT NULL,
      PRIMARY KEY (canvas_id, id)
    );
    INSERT INTO viewports (canvas_id, id, data)
      SELECT canvas_id, id, data -> 'viewport' FROM views
      WHERE CASE WHEN json_valid(data) THEN json_type(data, '$.viewport') = 'object' END`);
  await transformStoredRows<OldView>(connection, 'views', (view) =>
    view.viewport ? removeViewport(view) : undefined,
  );
  await transformCardDiffs<{ views: StoredChange<OldView>[] }>(connection, (diff) => ({
    ...diff,
    views: transformChanges(diff.views, removeViewport),
  }));
}
