import type { Database } from '@sqlite.org/sqlite-wasm';
import type {
  SqlDatabase,
  SqlRow,
  SqlStatement,
  SqlValue,
} from '../../src/services/sql-database';
import { reportActivity } from './fake-clock';

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE)/i;

/** Real SQLite, with switches for the failures of a phone's storage. */
export class WasmDatabase implements SqlDatabase {
  isFull = false;
  shouldFailToOpen = false;

  constructor(readonly connection: Database) {}

  async open(): Promise<void> {
    if (this.shouldFailToOpen) {
      throw new Error('SQLITE_NOTADB: file is not a database');
    }
  }

  async execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]> {
    return this.runStatement({ sql, parameters });
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    this.connection.transaction(() =>
      statements.forEach(statement => this.runStatement(statement)),
    );
  }

  async deleteFiles(): Promise<void> {
    const tableNames = this.connection.selectValues(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    tableNames.forEach(name => this.connection.exec(`DROP TABLE ${name}`));
    this.connection.exec('PRAGMA user_version = 0; VACUUM');
    this.shouldFailToOpen = false;
  }

  private runStatement({ sql, parameters }: SqlStatement): SqlRow[] {
    reportActivity();
    if (this.isFull && WRITE_STATEMENT.test(sql)) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
    return this.connection.selectObjects(
      sql,
      parameters?.length ? parameters : undefined,
    );
  }
}
