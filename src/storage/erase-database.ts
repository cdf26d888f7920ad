import { runBestEffort } from '../services/best-effort';
import type { Diagnostics } from '../services/diagnostics/diagnostics';
import type { SqlDatabase } from '../services/sql-database';
import { eraseRows } from './database';

/** Reads the table names from the schema, so a table of a later migration is included. */
async function eraseAllRows(database: SqlDatabase): Promise<void> {
  const tables = await database.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
  );
  await eraseRows(
    database,
    tables.map(({ name }) => ({ sql: `DELETE FROM "${name}"` })),
  );
}

/** Overwrites every row with zeros, then deletes the files. Writes fail until the next `openDatabase`. */
export async function eraseDatabase(
  database: SqlDatabase,
  diagnostics: Diagnostics,
): Promise<void> {
  // Overwriting is impossible in a corrupt file or on a full disk, where deleting still works.
  await runBestEffort(diagnostics, 'deletion.overwriteFailed', () =>
    eraseAllRows(database),
  );
  await database.deleteFiles();
}
