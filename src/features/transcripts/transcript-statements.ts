import type { SqlStatement, SqlValue } from '../../services/sql-database';
import { normalizeForSearch } from '../../text/search-text';
import type {
  Session,
  Speaker,
  Transcript,
  TranscriptEntry,
} from './transcript-records';

/** An update keeps the rowid, which orders segments that start at the same time. */
function createUpsert(
  table: string,
  row: Record<string, SqlValue>,
): SqlStatement {
  const columns = Object.keys(row);
  const assignments = columns
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  return {
    sql: `INSERT INTO ${table} (${columns.join(', ')})
      VALUES (${columns.map(() => '?').join(', ')})
      ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    parameters: Object.values(row),
  };
}

function createSessionUpsert(session: Session): SqlStatement {
  return createUpsert('sessions', {
    id: session.id,
    title: session.title,
    started_at: session.startedAt,
    ended_at: session.endedAt,
    language: session.language,
    status: session.status,
    has_voice_profile: Number(session.hasVoiceProfile),
    is_renamed: Number(session.isRenamed),
    is_cut_off: Number(session.isCutOff),
  });
}

/**
 * Joins the title and the segments with line breaks, which no normalized query
 * contains. Scanning one value per session takes under half the time of one
 * row per segment, and `instr` is faster on bytes than on text.
 */
function createSearchDocumentUpdate({ id, title }: Session): SqlStatement {
  return {
    sql: `UPDATE sessions SET search_document = CAST(?1 || char(10) || (
        SELECT coalesce(group_concat(search_text, char(10)), '')
        FROM segments WHERE session_id = ?2
      ) AS BLOB) WHERE id = ?2`,
    parameters: [normalizeForSearch(title), id],
  };
}

function createSpeakerUpsert(
  sessionId: string,
  speaker: Speaker,
): SqlStatement {
  return createUpsert('speakers', {
    id: speaker.id,
    session_id: sessionId,
    label: speaker.label,
    color: '',
    number: speaker.number,
    color_index: speaker.colorIndex,
    is_named: Number(speaker.isNamed),
    person_id: speaker.personId,
    voice_ids: JSON.stringify(speaker.voiceIds),
    is_user: Number(speaker.isUser),
  });
}

function createEntryUpsert(
  sessionId: string,
  entry: TranscriptEntry,
): SqlStatement {
  const row = { id: entry.id, session_id: sessionId, start_ms: entry.startMs };
  if (entry.kind === 'soundTag') {
    return createUpsert('sound_tags', {
      ...row,
      type: entry.type,
      custom_name: entry.customName ?? null,
      custom_icon: entry.customIcon ?? null,
    });
  }
  return createUpsert('segments', {
    ...row,
    speaker_id: entry.speakerId,
    text: entry.text,
    search_text: normalizeForSearch(entry.text),
    end_ms: entry.endMs,
    is_typed: Number(entry.isTyped),
    is_bookmarked: Number(entry.isBookmarked),
    note: entry.note,
    is_text_corrected: Number(entry.isTextCorrected),
    is_speaker_corrected: Number(entry.isSpeakerCorrected),
  });
}

/** Records are immutable, so a changed record is one with a new identity. */
function findChangedRecords<Item>(stored: Item[], current: Item[]): Item[] {
  const firstChangedIndex = current.findIndex(
    (record, index) => record !== stored[index],
  );
  if (firstChangedIndex === -1) {
    return [];
  }
  const storedRecords = new Set(stored.slice(firstChangedIndex));
  return current
    .slice(firstChangedIndex)
    .filter(record => !storedRecords.has(record));
}

/** The statements that turn `stored` (absent for a new session) into `current`. */
export function createTranscriptStatements(
  stored: Transcript | undefined,
  current: Transcript,
): SqlStatement[] {
  const { session, speakers, entries } = current;
  const storedSpeakers = stored?.speakers ?? [];
  const removedSpeakers = storedSpeakers.filter(
    ({ id }) => !speakers.some(speaker => speaker.id === id),
  );
  const isSearchDocumentOutdated =
    session.endedAt !== null &&
    (session !== stored?.session || entries !== stored.entries);
  return [
    ...(session === stored?.session ? [] : [createSessionUpsert(session)]),
    ...removedSpeakers.map(({ id }) => ({
      sql: 'DELETE FROM speakers WHERE id = ?',
      parameters: [id],
    })),
    ...findChangedRecords(storedSpeakers, speakers).map(speaker =>
      createSpeakerUpsert(session.id, speaker),
    ),
    ...findChangedRecords<TranscriptEntry>(entries, stored?.entries ?? [])
      .filter(({ id }) => !entries.some(entry => entry.id === id))
      .map(({ id }) => ({
        sql: 'DELETE FROM segments WHERE id = ?',
        parameters: [id],
      })),
    ...findChangedRecords(stored?.entries ?? [], entries).map(entry =>
      createEntryUpsert(session.id, entry),
    ),
    ...(isSearchDocumentOutdated ? [createSearchDocumentUpdate(session)] : []),
  ];
}
