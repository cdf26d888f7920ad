import type { z } from 'zod';
import type {
  SqlDatabase,
  SqlRow,
  SqlStatement,
} from '../services/sql-database';
import { migrateDatabase } from './migrations';

export async function openDatabase(database: SqlDatabase): Promise<void> {
  await database.open();
  await database.execute('PRAGMA journal_mode = WAL');
  // Overwrites deleted content with zeros. The setting lasts for one connection.
  await database.execute('PRAGMA secure_delete = ON');
  await migrateDatabase(database);
}

export async function truncateWriteAheadLog(
  database: SqlDatabase,
): Promise<void> {
  await database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Runs deleting `statements`, then empties the write-ahead log, which still holds the old pages. */
export async function eraseRows(
  database: SqlDatabase,
  statements: SqlStatement[],
): Promise<void> {
  await database.executeBatch(statements);
  await truncateWriteAheadLog(database);
}

/** Returns the rows that match `schema`. The others are skipped and stay on disk. */
export function parseValidRows<Parsed>(
  schema: z.ZodType<Parsed>,
  rows: SqlRow[],
): Parsed[] {
  return rows.flatMap(row => {
    const result = schema.safeParse(row);
    return result.success ? [result.data] : [];
  });
}
