export type SqlValue = string | number | null;

/** One open SQLite connection. Callers serialize access to it through `Database`. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns each result row as its column values. */
  query(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
}
