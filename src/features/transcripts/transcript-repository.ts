import type { SqlDatabase, SqlRow } from '../../services/sql-database';
import { parseValidRows } from '../../storage/database';
import {
  FORMAT1_SESSION_COLUMNS,
  readFormat1Transcript,
} from './storage/format1';
import {
  entrySchema,
  sessionSchema,
  speakerSchema,
  type Session,
  type Transcript,
  type TranscriptEntry,
} from './transcript-records';

/** Validating this many blocks takes a few milliseconds on Hermes. */
const BLOCKS_PER_QUERY = 2;

/** The columns of `sessions`, named as `sessionSchema` expects. */
export const SESSION_COLUMNS = `id, title, started_at AS startedAt, ended_at AS endedAt,
  language, status, has_voice_profile AS hasVoiceProfile,
  is_renamed AS isRenamed, is_cut_off AS isCutOff`;

/** Selects a column that holds a JSON array. A corrupt value reads as an empty one. */
export function selectJsonArray(column: string): string {
  return `CASE WHEN json_valid(${column}) AND ${column} GLOB '[[]*' THEN ${column} ELSE '[]' END`;
}

async function readEntries(
  database: SqlDatabase,
  sessionId: string,
): Promise<TranscriptEntry[]> {
  const entries: TranscriptEntry[] = [];
  let rows: SqlRow[] = [];
  do {
    const lastIndex = Number(
      rows.at(-1)?.blockIndex ?? Number.MIN_SAFE_INTEGER,
    );
    rows = await database.execute(
      `SELECT block_index AS blockIndex, ${selectJsonArray(
        'entries',
      )} AS entries
        FROM entry_blocks WHERE session_id = ? AND block_index > ?
        ORDER BY block_index LIMIT ?`,
      [sessionId, lastIndex, BLOCKS_PER_QUERY],
    );
    for (const row of rows) {
      entries.push(
        ...parseValidRows(entrySchema, JSON.parse(String(row.entries))),
      );
    }
  } while (rows.length === BLOCKS_PER_QUERY);
  return entries;
}

/** Resolves to null if the session is absent or invalid. */
export async function readTranscript(
  database: SqlDatabase,
  sessionId: string,
): Promise<Transcript | null> {
  // First, because a conversion can move the session out of these tables at any time.
  const format1Transcript = await readFormat1Transcript(database, sessionId);
  if (format1Transcript !== null) {
    return format1Transcript;
  }
  const rows = await database.execute(
    `SELECT ${SESSION_COLUMNS}, ${selectJsonArray('speakers')} AS speakers
      FROM sessions WHERE id = ?`,
    [sessionId],
  );
  const [session] = parseValidRows(sessionSchema, rows);
  if (session === undefined) {
    return null;
  }
  return {
    session,
    speakers: parseValidRows(
      speakerSchema,
      JSON.parse(String(rows[0].speakers)),
    ),
    entries: await readEntries(database, sessionId),
  };
}

/** The sessions that are recording or undecided, oldest first. */
export async function readRecordingSessions(
  database: SqlDatabase,
): Promise<Session[]> {
  const rows = await database.execute(
    `SELECT ${SESSION_COLUMNS} FROM sessions WHERE status IN ('recording', 'undecided')
      UNION ALL
      SELECT ${FORMAT1_SESSION_COLUMNS} FROM format1_sessions WHERE status = 'recording'
      ORDER BY startedAt`,
  );
  return parseValidRows(sessionSchema, rows);
}

/** Counts invalid segments too, so that recovery never deletes them. */
export async function countStoredSegments(
  database: SqlDatabase,
  sessionId: string,
): Promise<number> {
  const [row] = await database.execute(
    `SELECT (SELECT total(segment_count) FROM entry_blocks WHERE session_id = ?1)
      + (SELECT count(*) FROM format1_segments WHERE session_id = ?1) AS segmentCount`,
    [sessionId],
  );
  return Number(row.segmentCount);
}
