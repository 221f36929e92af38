import type { SqlConnection } from '../../services/database';
import { addFolders } from './addFolders';
import { addSpecializations } from './addSpecializations';
import { ADD_VERSIONS } from './addVersions';
import { moveViewports } from './moveViewports';

/** SQL, or a function for a migration that transforms stored records. Each runs in a transaction. */
type Migration = string | ((connection: SqlConnection) => Promise<void>);

const RECORD_COLUMNS = `
  canvas_id TEXT NOT NULL REFERENCES canvases (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  data TEXT NOT NULL,
  PRIMARY KEY (canvas_id, id)`;

/**
 * The migration at index N takes a database from version N to N + 1. A released migration never
 * changes. A `data` column holds one record as JSON, so a change to a record's shape needs one too.
 */
export const MIGRATIONS: readonly Migration[] = [
  `
  CREATE TABLE canvases (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    element_count INTEGER NOT NULL,
    active_view_id TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  );
  CREATE TABLE canvas_details (
    canvas_id TEXT PRIMARY KEY REFERENCES canvases (id) ON DELETE CASCADE,
    data TEXT NOT NULL
  );
  CREATE TABLE elements (${RECORD_COLUMNS});
  CREATE TABLE relationships (${RECORD_COLUMNS});
  CREATE TABLE views (${RECORD_COLUMNS});
  CREATE TABLE nodes (${RECORD_COLUMNS});
  CREATE TABLE connections (${RECORD_COLUMNS});

  CREATE TABLE provider_configs (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE skill_packs (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE chat_sessions (
    id TEXT PRIMARY KEY,
    canvas_id TEXT NOT NULL REFERENCES canvases (id) ON DELETE CASCADE,
    data TEXT NOT NULL
  );
  CREATE INDEX chat_sessions_by_canvas ON chat_sessions (canvas_id);
  CREATE TABLE chat_messages (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES chat_sessions (id) ON DELETE CASCADE,
    data TEXT NOT NULL
  );
  CREATE INDEX chat_messages_by_session ON chat_messages (session_id);
  `,
  moveViewports,
  addFolders,
  'ALTER TABLE canvases ADD COLUMN is_reading INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE canvases ADD COLUMN presented_view_ids TEXT',
  ADD_VERSIONS,
  addSpecializations,
];
