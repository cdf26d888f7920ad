import type { SqlDatabase } from '../../services/sql-database';
import {
  eraseRows,
  parseValidRows,
  truncateWriteAheadLog,
} from '../../storage/database';
import {
  segmentSchema,
  sessionSchema,
  soundTagSchema,
  speakerSchema,
  type Session,
  type Transcript,
} from './transcript-records';

/** The columns of `sessions`, named as `sessionSchema` expects. */
export const SESSION_COLUMNS = `id, title, started_at AS startedAt, ended_at AS endedAt,
  language, status, has_voice_profile AS hasVoiceProfile,
  is_renamed AS isRenamed, is_cut_off AS isCutOff`;

/** Resolves to null if the session is absent or invalid. */
export async function readTranscript(
  database: SqlDatabase,
  sessionId: string,
): Promise<Transcript | null> {
  const selectRows = (sql: string) => database.execute(sql, [sessionId]);
  const [sessionRows, speakerRows, segmentRows, soundTagRows] =
    await Promise.all([
      selectRows(`SELECT ${SESSION_COLUMNS} FROM sessions WHERE id = ?`),
      selectRows(`SELECT id, label, number, color_index AS colorIndex, is_user AS isUser, is_named AS isNamed,
          person_id AS personId, voice_ids AS voiceIds
        FROM speakers WHERE session_id = ? ORDER BY rowid`),
      selectRows(`SELECT 'segment' AS kind, id, speaker_id AS speakerId, text,
          start_ms AS startMs, end_ms AS endMs,
          is_typed AS isTyped, is_bookmarked AS isBookmarked, note,
          is_text_corrected AS isTextCorrected, is_speaker_corrected AS isSpeakerCorrected
        FROM segments WHERE session_id = ? ORDER BY start_ms, rowid`),
      selectRows(`SELECT 'soundTag' AS kind, id, type, start_ms AS startMs,
          custom_name AS customName, custom_icon AS customIcon
        FROM sound_tags WHERE session_id = ? ORDER BY rowid`),
    ]);

  const [session] = parseValidRows(sessionSchema, sessionRows);
  if (session === undefined) {
    return null;
  }
  const entries = [
    ...parseValidRows(segmentSchema, segmentRows),
    ...parseValidRows(soundTagSchema, soundTagRows),
  ].sort((first, second) => first.startMs - second.startMs);
  return {
    session,
    speakers: parseValidRows(speakerSchema, speakerRows),
    entries,
  };
}

export async function readRecordingSessions(
  database: SqlDatabase,
): Promise<Session[]> {
  const rows = await database.execute(
    `SELECT ${SESSION_COLUMNS} FROM sessions
      WHERE status != 'saved' ORDER BY started_at`,
  );
  return parseValidRows(sessionSchema, rows);
}

/** Counts invalid rows too, so that recovery never deletes them. */
export async function countStoredSegments(
  database: SqlDatabase,
  sessionId: string,
): Promise<number> {
  const [row] = await database.execute(
    'SELECT count(*) AS segmentCount FROM segments WHERE session_id = ?',
    [sessionId],
  );
  return Number(row.segmentCount);
}

/** False for an absent session, which is what the retry of a failed `eraseTranscript` finds. */
async function isStoredWithoutSegments(
  database: SqlDatabase,
  sessionId: string,
): Promise<boolean> {
  const rows = await database.execute(
    `SELECT id FROM sessions WHERE id = ?
      AND NOT EXISTS (SELECT 1 FROM segments WHERE session_id = sessions.id)`,
    [sessionId],
  );
  return rows.length > 0;
}

export async function eraseTranscript(
  database: SqlDatabase,
  sessionId: string,
): Promise<void> {
  const hasNoText = await isStoredWithoutSegments(database, sessionId);
  const statements = [
    'DELETE FROM segments WHERE session_id = ?',
    'DELETE FROM speakers WHERE session_id = ?',
    'DELETE FROM sound_tags WHERE session_id = ?',
    'DELETE FROM sessions WHERE id = ?',
  ];
  await eraseRows(
    database,
    statements.map(sql => ({ sql, parameters: [sessionId] })),
  );
  // VACUUM rewrites the whole file, and blocks every other statement meanwhile.
  if (hasNoText) {
    return;
  }
  // secure_delete misses the copies of rows that page rebalancing leaves in live pages.
  await database.execute('VACUUM');
  await truncateWriteAheadLog(database);
}
