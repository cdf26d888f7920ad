import { SerialQueue } from '../services/serial-queue';
import type {
  SqlDatabase,
  SqlRow,
  SqlStatement,
  SqlValue,
} from '../services/sql-database';
import { isDiskFullError } from './database';
import { migrateDatabase, readPendingMigrations } from './migrations';

const MISSING_SCHEMA_MESSAGE = /no such (table|column)|has no column/;
const QUERY = /^\s*SELECT/i;

/**
 * Keeps the app usable when the disk was too full for the migration at launch.
 * A statement that needs the new schema attempts the migration again. While
 * that fails, writes fail, and queries run in a transaction that is rolled back.
 */
export class DeferredMigrationDatabase implements SqlDatabase {
  private readonly queue = new SerialQueue();

  constructor(private readonly database: SqlDatabase) {}

  open(): Promise<void> {
    return this.queue.runTask(() => this.database.open());
  }

  deleteFiles(): Promise<void> {
    return this.queue.runTask(() => this.database.deleteFiles());
  }

  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]> {
    const runStatement = () => this.database.execute(sql, parameters);
    return this.queue.runTask(async () => {
      try {
        return await this.runMigrated(runStatement);
      } catch (error) {
        if (!isDiskFullError(error) || !QUERY.test(sql)) {
          throw error;
        }
        return this.runOnUncommittedSchema(runStatement);
      }
    });
  }

  executeBatch(statements: SqlStatement[]): Promise<void> {
    return this.queue.runTask(() =>
      this.runMigrated(() => this.database.executeBatch(statements)),
    );
  }

  private async runMigrated<Result>(
    runStatements: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await runStatements();
    } catch (error) {
      if (!MISSING_SCHEMA_MESSAGE.test(String(error))) {
        throw error;
      }
      await migrateDatabase(this.database);
      return runStatements();
    }
  }

  /** The migration's few pages stay in the page cache, so this needs no free space. */
  private async runOnUncommittedSchema(
    runQuery: () => Promise<SqlRow[]>,
  ): Promise<SqlRow[]> {
    const migrations = await readPendingMigrations(this.database);
    await this.database.execute('BEGIN');
    try {
      for (const { sql } of migrations.flat()) {
        await this.database.execute(sql);
      }
      return await runQuery();
    } finally {
      await this.database.execute('ROLLBACK');
    }
  }
}
