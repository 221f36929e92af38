/** docs/storage.md describes these tables. */
export const ADD_VERSIONS = `
  CREATE TABLE versions (
    canvas_id TEXT NOT NULL REFERENCES canvases (id) ON DELETE CASCADE,
    sequence INTEGER NOT NULL,
    kind TEXT NOT NULL,
    name TEXT,
    file_name TEXT,
    created_at INTEGER NOT NULL,
    compared_sequence INTEGER,
    change_counts TEXT,
    PRIMARY KEY (canvas_id, sequence)
  );
  CREATE TABLE version_records (
    canvas_id TEXT NOT NULL REFERENCES canvases (id) ON DELETE CASCADE,
    table_name TEXT NOT NULL,
    id TEXT NOT NULL,
    start_sequence INTEGER NOT NULL,
    end_sequence INTEGER,
    data TEXT NOT NULL,
    PRIMARY KEY (canvas_id, table_name, id, start_sequence)
  );
  CREATE INDEX version_records_by_start ON version_records (canvas_id, start_sequence);
  CREATE INDEX version_records_by_end ON version_records (canvas_id, end_sequence)
    WHERE end_sequence IS NOT NULL;

  CREATE TABLE deleted_canvases (
    canvas_id TEXT PRIMARY KEY REFERENCES canvases (id) ON DELETE CASCADE,
    deleted_at INTEGER NOT NULL,
    checked_at INTEGER NOT NULL,
    elapsed_ms INTEGER NOT NULL
  );
`;
