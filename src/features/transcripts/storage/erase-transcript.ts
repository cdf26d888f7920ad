import type { SqlDatabase } from '../../../services/sql-database';
import {
  eraseSessionRows,
  isDiskFullError,
  runErasureStep,
  truncateWriteAheadLog,
} from '../../../storage/database';
import { FORMAT1_RECORD_TABLES } from './format1';

const RECORD_TABLES = ['entry_blocks', ...FORMAT1_RECORD_TABLES];

function eraseSessionRow(
  database: SqlDatabase,
  sessionId: string,
): Promise<void> {
  return runErasureStep(
    database,
    ['sessions', 'format1_sessions'].map(table => ({
      sql: `DELETE FROM ${table} WHERE id = ?`,
      parameters: [sessionId],
    })),
  );
}

async function eraseRecords(
  database: SqlDatabase,
  sessionId: string,
): Promise<void> {
  for (const table of RECORD_TABLES) {
    await eraseSessionRows(database, table, sessionId);
  }
}

/** The session row goes first, so a process that ends meanwhile leaves only orphaned records. */
async function eraseAllRows(
  database: SqlDatabase,
  sessionId: string,
): Promise<void> {
  try {
    await eraseSessionRow(database, sessionId);
  } catch (error) {
    if (!isDiskFullError(error)) {
      throw error;
    }
    // A long session's row is larger than a block, so erasing the blocks frees the space for it.
    await eraseRecords(database, sessionId);
    await eraseSessionRow(database, sessionId);
  }
  await eraseRecords(database, sessionId);
}

/** Overwrites a session and frees its pages, in transactions small enough for a nearly full disk. */
export async function eraseTranscript(
  database: SqlDatabase,
  sessionId: string,
): Promise<void> {
  try {
    await eraseAllRows(database, sessionId);
  } finally {
    // The log holds the old pages, or after a failure takes up the last free space.
    await truncateWriteAheadLog(database);
  }
}

/** The sessions whose erasure was interrupted. */
export async function readOrphanedSessionIds(
  database: SqlDatabase,
): Promise<string[]> {
  const recordOwners = RECORD_TABLES.map(
    table => `SELECT DISTINCT session_id AS id FROM ${table}`,
  );
  const rows = await database.execute(
    `${recordOwners.join(' UNION ')}
      EXCEPT SELECT id FROM sessions EXCEPT SELECT id FROM format1_sessions`,
  );
  return rows.map(({ id }) => String(id));
}
