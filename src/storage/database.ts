import type { z } from 'zod';
import type { SqlDatabase, SqlStatement } from '../services/sql-database';
import { migrateDatabase, PAGE_SIZE } from './migrations';

/** VACUUM holds a copy of the content in memory, and blocks other statements meanwhile. */
const MAX_VACUUM_BYTE_COUNT = 16 * 1024 * 1024;
/** Well above the 2 MB that the page cache holds without writing. */
const PROBE_BYTE_COUNT = 8 * 1024 * 1024;
/** In rows or pages. A power of four, and small enough not to delay the writes of live captions. */
const MAX_STEP_SIZE = 64;

/** A lack of space during a sync, or an exceeded quota, is reported as an I/O error. */
export function isDiskFullError(error: unknown): boolean {
  return /database or disk is full|disk I\/O error/.test(String(error));
}

async function ignoreFullDisk(operation: Promise<void>): Promise<void> {
  try {
    await operation;
  } catch (error) {
    if (!isDiskFullError(error)) {
      throw error;
    }
  }
}

async function readPragma(
  database: SqlDatabase,
  name: string,
): Promise<number> {
  const [row] = await database.execute(`PRAGMA ${name}`);
  return Number(row[name]);
}

/** A full disk postpones the migration; see `DeferredMigrationDatabase`. */
export async function openDatabase(database: SqlDatabase): Promise<void> {
  await database.open();
  if ((await readPragma(database, 'user_version')) === 0) {
    await database.execute(`PRAGMA page_size = ${PAGE_SIZE}`);
    // Enables releaseFreePages. It must precede the first table.
    await database.execute('PRAGMA auto_vacuum = INCREMENTAL');
  }
  await database.execute('PRAGMA journal_mode = WAL');
  // Overwrites deleted content with zeros. The setting lasts for one connection.
  await database.execute('PRAGMA secure_delete = ON');
  await ignoreFullDisk(migrateDatabase(database));
}

/**
 * Whether optional work has free space. A commit that fits only in the log would fill
 * the disk and block every later write. SQLite cannot report free space, so
 * this spills a large row into the log, in a transaction that always fails.
 */
export async function hasSpareSpace(database: SqlDatabase): Promise<boolean> {
  // First the log's pages go into the file, for which the probe could leave no space.
  const error = await truncateWriteAheadLog(database)
    .then(() =>
      database.executeBatch([
        {
          sql: `CREATE TABLE space_probe AS SELECT zeroblob(${PROBE_BYTE_COUNT})`,
        },
        { sql: 'SELECT undefined_function()' },
      ]),
    )
    .catch(String);
  await ignoreFullDisk(truncateWriteAheadLog(database));
  return String(error).includes('no such function');
}

/** A format 1 file only reuses its free pages, and changing that takes one VACUUM. A large file is left as it is. */
export async function enableAutoVacuum(database: SqlDatabase): Promise<void> {
  if ((await readPragma(database, 'auto_vacuum')) !== 0) {
    return;
  }
  const usedPageCount =
    (await readPragma(database, 'page_count')) -
    (await readPragma(database, 'freelist_count'));
  if (
    usedPageCount * PAGE_SIZE <= MAX_VACUUM_BYTE_COUNT &&
    (await hasSpareSpace(database))
  ) {
    await database.execute('PRAGMA auto_vacuum = INCREMENTAL');
    await database.execute('VACUUM');
  }
}

/** Lets other tasks run. The database answers from another thread, and unlike a timer also in the background. */
export async function yieldToEventLoop(database: SqlDatabase): Promise<void> {
  await database.execute('SELECT 1');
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

/** Runs one transaction of a longer erasure, with all of the log's space free for it where possible. */
export async function runErasureStep(
  database: SqlDatabase,
  statements: SqlStatement[],
): Promise<void> {
  // On a full disk the file cannot take the log's new pages until some are erased.
  await ignoreFullDisk(truncateWriteAheadLog(database));
  await database.executeBatch(statements);
}

/**
 * Calls `runStep` until it resolves to false. Its `size` shrinks until the
 * step's write-ahead log fits in the free space.
 */
async function runInShrinkingSteps(
  runStep: (size: number) => Promise<boolean>,
): Promise<void> {
  let size = MAX_STEP_SIZE;
  let hasMore = true;
  while (hasMore) {
    try {
      hasMore = await runStep(size);
    } catch (error) {
      if (size === 1 || !isDiskFullError(error)) {
        throw error;
      }
      size /= 4;
    }
  }
}

/** Returns the file's free pages to the file system, if the file allows that. */
export async function releaseFreePages(database: SqlDatabase): Promise<void> {
  if ((await readPragma(database, 'auto_vacuum')) === 0) {
    return;
  }
  await runInShrinkingSteps(async pageCount => {
    const freePageCount = await readPragma(database, 'freelist_count');
    if (freePageCount > 0) {
      await runErasureStep(database, [
        { sql: `PRAGMA incremental_vacuum(${pageCount})` },
      ]);
    }
    return freePageCount > pageCount;
  });
}

/** Erases the rows of `table` that belong to a session. Each step frees space for the next. */
export function eraseSessionRows(
  database: SqlDatabase,
  table: string,
  sessionId: string,
): Promise<void> {
  const selection = `SELECT rowid FROM ${table} WHERE session_id = ? LIMIT ?`;
  return runInShrinkingSteps(async rowCount => {
    await releaseFreePages(database);
    const hasRows =
      (await database.execute(selection, [sessionId, 1])).length > 0;
    if (hasRows) {
      await runErasureStep(database, [
        {
          sql: `DELETE FROM ${table} WHERE rowid IN (${selection})`,
          parameters: [sessionId, rowCount],
        },
      ]);
    }
    return hasRows;
  });
}

/** Returns the rows that match `schema`. The others are skipped and stay on disk. */
export function parseValidRows<Parsed>(
  schema: z.ZodType<Parsed>,
  rows: unknown[],
): Parsed[] {
  return rows.flatMap(row => {
    const result = schema.safeParse(row);
    return result.success ? [result.data] : [];
  });
}
