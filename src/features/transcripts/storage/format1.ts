import { z } from 'zod';
import type { SqlDatabase, SqlRow } from '../../../services/sql-database';
import { parseValidRows } from '../../../storage/database';
import { createDefaultTitle } from '../default-title';
import {
  entrySchema,
  sessionSchema,
  type Speaker,
  type Transcript,
} from '../transcript-records';
import {
  MAX_SPEAKER_COUNT,
  USER_VOICE_ID,
} from '../../speakers/timeline/speaker-timeline';
import { writeTranscript } from './write-transcript';

/** The tables in which storage format 1 kept one row for each record of a session. */
export const FORMAT1_RECORD_TABLES = [
  'format1_segments',
  'format1_speakers',
  'format1_sound_tags',
];

/** Format 1 identified a speaker by one of these colors. An unknown color was shown as the last. */
const COLORS = '#0052C2#9A4300#0B6B4F#6B35C4#B01868#5E5A00';
const COLOR_INDEX = `coalesce(nullif(instr('${COLORS}', color), 0) / 7, 5)`;

/** The columns of `format1_sessions`, named as `sessionSchema` expects. */
export const FORMAT1_SESSION_COLUMNS = `id, title, started_at AS startedAt, ended_at AS endedAt,
  language, status, has_voice_profile AS hasVoiceProfile, 1 AS isRenamed, 0 AS isCutOff`;

export const FORMAT1_COLOR_INDEXES = `(SELECT group_concat(${COLOR_INDEX})
  FROM format1_speakers WHERE session_id = format1_sessions.id)`;

/** The default labels of the two languages that format 1 had. */
const DEFAULT_LABEL = /^(You|Sie|(Speaker|Person) \d)$/;

const speakerRowSchema = z.object({
  id: z.string(),
  label: z.string().min(1),
  colorIndex: z.int(),
  isUser: z.literal([0, 1]),
});

function convertSpeaker(
  { id, label, colorIndex, isUser }: z.infer<typeof speakerRowSchema>,
  hasVoiceProfile: boolean,
): Speaker {
  return {
    id,
    label,
    colorIndex,
    number: hasVoiceProfile ? colorIndex + 1 : colorIndex || MAX_SPEAKER_COUNT,
    isUser: isUser === 1,
    isNamed: !DEFAULT_LABEL.test(label),
    personId: null,
    voiceIds: isUser === 1 ? [USER_VOICE_ID] : [],
  };
}

function convertSegment(row: SqlRow): SqlRow {
  return {
    ...row,
    kind: 'segment',
    isTyped: row.isTyped === 1,
    isBookmarked: row.isBookmarked === 1,
  };
}

/** Resolves to null if the session is invalid, or is not in the format 1 tables. */
export async function readFormat1Transcript(
  database: SqlDatabase,
  sessionId: string,
): Promise<Transcript | null> {
  const selectRows = (sql: string) => database.execute(sql, [sessionId]);
  // Queued together, so that no conversion commits between them.
  const [sessionRows, speakerRows, segmentRows, soundTagRows] =
    await Promise.all([
      selectRows(
        `SELECT ${FORMAT1_SESSION_COLUMNS} FROM format1_sessions WHERE id = ?`,
      ),
      selectRows(`SELECT id, label, ${COLOR_INDEX} AS colorIndex, is_user AS isUser
        FROM format1_speakers WHERE session_id = ? ORDER BY rowid`),
      selectRows(`SELECT id, speaker_id AS speakerId, text, start_ms AS startMs,
          end_ms AS endMs, is_typed AS isTyped, is_bookmarked AS isBookmarked
        FROM format1_segments WHERE session_id = ? ORDER BY start_ms, rowid`),
      selectRows(`SELECT 'soundTag' AS kind, id, type, start_ms AS startMs
        FROM format1_sound_tags WHERE session_id = ? ORDER BY rowid`),
    ]);

  const [session] = parseValidRows(sessionSchema, sessionRows);
  if (session === undefined) {
    return null;
  }
  const entries = parseValidRows(entrySchema, [
    ...segmentRows.map(convertSegment),
    ...soundTagRows,
  ]).sort((first, second) => first.startMs - second.startMs);
  const isRenamed = !['', createDefaultTitle(entries)].includes(session.title);
  return {
    session: { ...session, isRenamed },
    speakers: parseValidRows(speakerRowSchema, speakerRows).map(row =>
      convertSpeaker(row, session.hasVoiceProfile),
    ),
    entries,
  };
}

/** Newest first. */
export async function readFormat1SessionIds(
  database: SqlDatabase,
): Promise<string[]> {
  const rows = await database.execute(
    'SELECT id FROM format1_sessions ORDER BY started_at DESC',
  );
  return rows.map(({ id }) => String(id));
}

/** Moves a session to the present tables in one transaction, if it is not there yet. Invalid rows stay. */
export async function convertFormat1Session(
  database: SqlDatabase,
  sessionId: string,
): Promise<void> {
  const current = await readFormat1Transcript(database, sessionId);
  if (current === null) {
    return;
  }
  const { session, speakers, entries } = current;
  const convertedIds = JSON.stringify(
    [...speakers, ...entries].map(({ id }) => id),
  );
  await writeTranscript(database, { stored: undefined, current }, [
    ...FORMAT1_RECORD_TABLES.map(table => ({
      sql: `DELETE FROM ${table}
        WHERE session_id = ? AND id IN (SELECT value FROM json_each(?))`,
      parameters: [session.id, convertedIds],
    })),
    {
      sql: 'DELETE FROM format1_sessions WHERE id = ?',
      parameters: [session.id],
    },
  ]);
}

/** An empty table keeps its root page, where rebalancing may have left text. An unconditional DELETE zeroes it. */
export async function zeroEmptyFormat1Tables(
  database: SqlDatabase,
): Promise<void> {
  for (const table of ['format1_sessions', ...FORMAT1_RECORD_TABLES]) {
    const rows = await database.execute(`SELECT 1 FROM ${table} LIMIT 1`);
    if (rows.length === 0) {
      await database.execute(`DELETE FROM ${table}`);
    }
  }
}
