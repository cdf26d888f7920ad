import type { SqlDatabase } from '../../../services/sql-database';
import {
  eraseRows,
  eraseSessionRows,
  isDiskFullError,
  truncateWriteAheadLog,
} from '../../../storage/database';
import { FORMAT1_RECORD_TABLES } from './format1';

const RECORD_TABLES = ['entry_blocks', ...FORMAT1_RECORD_TABLES];

function eraseSessionRow(
  database: SqlDatabase,
  sessionId: string,
): Promise<void> {
  return eraseRows(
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

/**
 * Overwrites a session and frees its pages, in small transactions. The session
 * row goes first, so a process that ends meanwhile leaves only orphaned records.
 */
export async function eraseTranscript(
  database: SqlDatabase,
  sessionId: string,
): Promise<void> {
  // On a full disk, the log's own space is what the transactions can use.
  await truncateWriteAheadLog(database);
  try {
    await eraseSessionRow(database, sessionId);
  } catch (error) {
    if (!isDiskFullError(error)) {
      throw error;
    }
    // A long session's row is larger than a block, so erasing the blocks makes room for it.
    await eraseRecords(database, sessionId);
    await eraseSessionRow(database, sessionId);
  }
  await eraseRecords(database, sessionId);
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
