export type SqlValue = string | number | Uint8Array | null;

/** One connection to a SQLite database. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: SqlValue[]): Promise<void>;
  getRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}
