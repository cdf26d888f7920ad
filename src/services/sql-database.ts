export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** One SQLite connection. Calls run in order, off the JavaScript thread. */
export interface SqlDatabase {
  /** Opens the file, creating it if absent. Does nothing when already open. */
  open(): Promise<void>;
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  /** Runs `statements` in one transaction. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  /** Closes the connection and deletes the file with its write-ahead log. */
  deleteFiles(): Promise<void>;
}
