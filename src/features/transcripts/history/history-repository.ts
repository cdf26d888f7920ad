import { z } from 'zod';
import type { SqlDatabase, SqlRow } from '../../../services/sql-database';
import { normalizeForSearch } from '../../../text/search-text';
import { parseValidRows } from '../../../storage/database';
import { sessionSchema } from '../transcript-records';
import { SESSION_COLUMNS } from '../transcript-repository';

export const HISTORY_PAGE_SIZE = 20;

const sessionSummarySchema = sessionSchema.extend({
  colorIndexes: z
    .string()
    .transform(indexes => indexes.split(',').map(Number))
    .catch([]),
  /** The first segment that contains the query. Null without a query, or if only the title does. */
  matchId: z.string().nullable().catch(null),
  matchText: z.string().nullable().catch(null),
});

export type SessionSummary = z.infer<typeof sessionSummarySchema>;

/** The sort key of the last row read. Unlike an offset, it makes a later page scan only older sessions. */
export interface HistoryCursor {
  startedAt: string;
  rowId: number;
}

export interface HistoryPage {
  sessions: SessionSummary[];
  /** Null on the last page. */
  nextCursor: HistoryCursor | null;
}

export interface HistoryRequest {
  /** Literal text, as typed. Blank for every saved session. */
  query: string;
  cursor?: HistoryCursor;
  sessionCount?: number;
}

/** A tilde sorts after every ISO timestamp. */
const FIRST_CURSOR: HistoryCursor = { startedAt: '~', rowId: 0 };

/** Unlike LIKE, `instr` has no wildcards, so the query (?1) is literal text. */
const PAGE_SQL = `SELECT page.*, segments.id AS matchId, segments.text AS matchText,
    (SELECT group_concat(color_index) FROM speakers WHERE session_id = page.id) AS colorIndexes
  FROM (
    SELECT ${SESSION_COLUMNS}, rowid AS sessionRowId FROM sessions
    WHERE status != 'undecided' AND ended_at IS NOT NULL AND (started_at, rowid) < (?2, ?3)
      AND (?1 = '' OR instr(search_document, CAST(?1 AS BLOB)))
    ORDER BY started_at DESC, rowid DESC LIMIT ?4
  ) AS page
  LEFT JOIN segments ON segments.rowid = (
    SELECT rowid FROM segments
    WHERE ?1 != '' AND session_id = page.id AND instr(search_text, ?1)
    ORDER BY start_ms, rowid LIMIT 1
  )
  ORDER BY startedAt DESC, page.sessionRowId DESC`;

function getCursor(row: SqlRow): HistoryCursor {
  return { startedAt: String(row.startedAt), rowId: Number(row.sessionRowId) };
}

/** Saved sessions, newest first. Invalid rows are skipped and do not count toward `sessionCount`. */
export async function readHistoryPage(
  database: SqlDatabase,
  {
    query,
    cursor = FIRST_CURSOR,
    sessionCount = HISTORY_PAGE_SIZE,
  }: HistoryRequest,
): Promise<HistoryPage> {
  const searchText = normalizeForSearch(query);
  const sessions: SessionSummary[] = [];
  let nextCursor: HistoryCursor | null = cursor;
  while (nextCursor !== null && sessions.length < sessionCount) {
    const rowLimit = sessionCount - sessions.length;
    const rows: SqlRow[] = await database.execute(PAGE_SQL, [
      searchText,
      nextCursor.startedAt,
      nextCursor.rowId,
      rowLimit,
    ]);
    sessions.push(...parseValidRows(sessionSummarySchema, rows));
    nextCursor = rows.length < rowLimit ? null : getCursor(rows[rowLimit - 1]);
  }
  return { sessions, nextCursor };
}
