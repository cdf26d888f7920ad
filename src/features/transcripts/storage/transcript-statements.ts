import type { SqlStatement, SqlValue } from '../../../services/sql-database';
import { isSegment } from '../entries';
import { createHeaderSearchLine, getEntrySearchLine } from '../search-lines';
import { listColorIndexes } from '../speakers';
import type { Transcript, TranscriptEntry } from '../transcript-records';

/** Entries are stored in one row for each span of this length, and a change rewrites its row. */
const BLOCK_DURATION_MS = 2 * 60_000;

/** The entries of one row. It is empty if the row is to be deleted. */
export interface EntryBlock {
  blockIndex: number;
  entries: TranscriptEntry[];
}

function getBlockIndex({ startMs }: TranscriptEntry): number {
  return Math.floor(startMs / BLOCK_DURATION_MS);
}

function groupBlocks(
  entries: TranscriptEntry[],
): Map<number, TranscriptEntry[]> {
  const blocks = new Map<number, TranscriptEntry[]>();
  for (const entry of entries) {
    const blockIndex = getBlockIndex(entry);
    const block = blocks.get(blockIndex);
    if (block === undefined) {
      blocks.set(blockIndex, [entry]);
    } else {
      block.push(entry);
    }
  }
  return blocks;
}

/** Entries are immutable, so a changed entry is one with a new identity. */
function findFirstDifference(
  first: TranscriptEntry[],
  second: TranscriptEntry[],
): number {
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index += 1;
  }
  return index;
}

export function findChangedBlocks(
  stored: TranscriptEntry[],
  current: TranscriptEntry[],
): EntryBlock[] {
  let startIndex = findFirstDifference(stored, current);
  const lastSharedEntry = stored[startIndex - 1];
  while (
    startIndex > 0 &&
    getBlockIndex(stored[startIndex - 1]) === getBlockIndex(lastSharedEntry)
  ) {
    startIndex -= 1;
  }
  const storedBlocks = groupBlocks(stored.slice(startIndex));
  const currentBlocks = groupBlocks(current.slice(startIndex));
  return [...new Set([...storedBlocks.keys(), ...currentBlocks.keys()])]
    .map(blockIndex => ({
      blockIndex,
      entries: currentBlocks.get(blockIndex) ?? [],
    }))
    .filter(({ blockIndex, entries }) => {
      const storedEntries = storedBlocks.get(blockIndex) ?? [];
      return (
        entries.length !== storedEntries.length ||
        findFirstDifference(entries, storedEntries) < entries.length
      );
    });
}

function createUpsert(
  table: string,
  key: Record<string, SqlValue>,
  values: Record<string, SqlValue>,
): SqlStatement {
  const columns = Object.keys({ ...key, ...values });
  const assignments = Object.keys(values).map(
    column => `${column} = excluded.${column}`,
  );
  return {
    sql: `INSERT INTO ${table} (${columns.join(', ')})
      VALUES (${columns.map(() => '?').join(', ')})
      ON CONFLICT (${Object.keys(key).join(', ')})
      DO UPDATE SET ${assignments.join(', ')}`,
    parameters: Object.values({ ...key, ...values }),
  };
}

/** `segmentSchema` restores the defaults, which would take more space than the text. */
function omitDefaults(entry: TranscriptEntry): object {
  return isSegment(entry)
    ? {
        ...entry,
        isTyped: entry.isTyped || undefined,
        isBookmarked: entry.isBookmarked || undefined,
        note: entry.note ?? undefined,
        isTextCorrected: entry.isTextCorrected || undefined,
        isSpeakerCorrected: entry.isSpeakerCorrected || undefined,
      }
    : entry;
}

export function createBlockStatement(
  sessionId: string,
  { blockIndex, entries }: EntryBlock,
): SqlStatement {
  if (entries.length === 0) {
    return {
      sql: 'DELETE FROM entry_blocks WHERE session_id = ? AND block_index = ?',
      parameters: [sessionId, blockIndex],
    };
  }
  return createUpsert(
    'entry_blocks',
    { session_id: sessionId, block_index: blockIndex },
    {
      segment_count: entries.filter(isSegment).length,
      search_text: entries.map(getEntrySearchLine).join('\n'),
      entries: JSON.stringify(entries.map(omitDefaults)),
    },
  );
}

function createSessionUpsert(transcript: Transcript): SqlStatement {
  const { session, speakers } = transcript;
  return createUpsert(
    'sessions',
    { id: session.id },
    {
      started_at: session.startedAt,
      ended_at: session.endedAt,
      language: session.language,
      status: session.status,
      has_voice_profile: Number(session.hasVoiceProfile),
      is_renamed: Number(session.isRenamed),
      is_cut_off: Number(session.isCutOff),
      color_indexes: listColorIndexes(transcript).join(','),
      title: session.title,
      speakers: JSON.stringify(speakers),
    },
  );
}

/**
 * Lists each word of the session once, which is a fraction of its text, for a
 * search to scan. SQLite has no split function, so the words are read as a JSON
 * array. `instr` is faster on bytes than on text.
 */
const SEARCH_DOCUMENT_UPDATE = `UPDATE sessions SET search_document = CAST(?1 || (
    SELECT coalesce(group_concat(word, ' '), '') || ' ' FROM (
      SELECT DISTINCT value AS word FROM entry_blocks, json_each(
        '[' || replace(json_quote(replace(search_text, char(10), '')), ' ', '","') || ']'
      ) WHERE session_id = ?2
    )
  ) AS BLOB) WHERE id = ?2`;

/** Run these after the block statements. While recording, History searches the transcript in memory instead of its search document. */
export function createSessionStatements(
  stored: Transcript | undefined,
  current: Transcript,
): SqlStatement[] {
  const { session, speakers } = current;
  if (session.status !== 'recording') {
    return [
      createSessionUpsert(current),
      {
        sql: SEARCH_DOCUMENT_UPDATE,
        parameters: [createHeaderSearchLine(current), session.id],
      },
    ];
  }
  const isUnchanged =
    session === stored?.session && speakers === stored.speakers;
  return isUnchanged ? [] : [createSessionUpsert(current)];
}
