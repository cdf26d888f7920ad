import fs from 'node:fs';
import { Database } from 'node-sqlite3-wasm';
import { reportActivity } from '../../dev/fakes/fake-clock';
import type {
  SqlDatabase,
  SqlRow,
  SqlStatement,
  SqlValue,
} from '../../src/services/sql-database';

/** SQLite on real files, for the tests and benchmarks that measure or read them. */
export class FileDatabase implements SqlDatabase {
  private connection: Database | null = null;

  constructor(readonly filePath: string) {}

  async open(): Promise<void> {
    if (this.connection === null) {
      this.connection = new Database(this.filePath);
      // This build has no shared memory, so WAL mode needs an exclusive lock.
      this.connection.exec('PRAGMA locking_mode = EXCLUSIVE');
      // As on the phone.
      this.connection.exec('PRAGMA temp_store = MEMORY');
    }
  }

  async execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]> {
    return this.runStatement({ sql, parameters });
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    const connection = this.getConnection();
    connection.exec('BEGIN');
    try {
      statements.forEach(statement => this.runStatement(statement));
      connection.exec('COMMIT');
    } finally {
      if (connection.inTransaction) {
        connection.exec('ROLLBACK');
      }
    }
  }

  async deleteFiles(): Promise<void> {
    this.close();
    fs.rmSync(this.filePath, { force: true });
  }

  close(): void {
    this.connection?.close();
    this.connection = null;
  }

  /** The database file, and its write-ahead log if there is one. */
  listFilePaths(): string[] {
    return [this.filePath, `${this.filePath}-wal`].filter(fs.existsSync);
  }

  getByteCount(): number {
    return this.listFilePaths().reduce(
      (byteCount, filePath) => byteCount + fs.statSync(filePath).size,
      0,
    );
  }

  private getConnection(): Database {
    if (this.connection === null) {
      throw new Error(`${this.filePath} is not open`);
    }
    return this.connection;
  }

  private runStatement({ sql, parameters }: SqlStatement): SqlRow[] {
    reportActivity();
    return this.getConnection().all(sql, parameters);
  }
}
