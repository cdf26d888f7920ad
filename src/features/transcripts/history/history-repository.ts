import { z } from 'zod';
import type {
  SqlDatabase,
  SqlRow,
  SqlStatement,
  SqlValue,
} from '../../../services/sql-database';
import { parseValidRows } from '../../../storage/database';
import { parseSearchQuery, type SearchQuery } from '../../../text/search-query';
import {
  FORMAT1_COLOR_INDEXES,
  FORMAT1_SESSION_COLUMNS,
} from '../storage/format1';
import { entrySchema, sessionSchema } from '../transcript-records';
import { selectJsonArray, SESSION_COLUMNS } from '../transcript-repository';
import {
  describeMatch,
  findBestLineIndex,
  type SessionSummary,
} from './session-summary';

export const HISTORY_PAGE_SIZE = 20;

/** The sort key of the last row read. Unlike an offset, it makes a later page scan only older sessions. */
export interface HistoryCursor {
  startedAt: string;
  id: string;
}

export interface HistoryPage {
  sessions: SessionSummary[];
  /** Null on the last page. */
  nextCursor: HistoryCursor | null;
}

export interface HistoryRequest {
  /** Literal text, as typed. Blank for every listed session. */
  query: string;
  cursor?: HistoryCursor;
  sessionCount?: number;
}

/** A tilde sorts after every ISO timestamp. */
const FIRST_CURSOR: HistoryCursor = { startedAt: '~', id: '' };

const pageRowSchema = sessionSchema.extend({
  colorIndexes: z
    .string()
    .regex(/^[0-5](,[0-5])*$/)
    .transform(indexes => indexes.split(',').map(Number))
    .catch([]),
  /** The block with the best match, if any. */
  searchText: z.string().catch(''),
  entries: z.string(),
});

/** The query's words are bound as parameters, and unlike LIKE, `instr` has no wildcards. */
function createPageStatement(
  { terms }: SearchQuery,
  cursor: HistoryCursor,
  rowLimit: number,
): SqlStatement {
  const parameters: SqlValue[] = [cursor.startedAt, cursor.id, rowLimit];
  const createCondition = (column: string, substrings: string[]) => {
    const conditions = [...new Set(substrings)].map(
      substring =>
        `instr(CAST(${column} AS BLOB), CAST(?${parameters.push(
          substring,
        )} AS BLOB))`,
    );
    return `(${[...conditions, 'FALSE'].join(' OR ')})`;
  };
  const createTermConditions = (column: string) =>
    terms.map(({ substrings }) => createCondition(column, substrings));

  const filter = [
    '(started_at, id) < (?1, ?2)',
    // A session without the stem is rejected without a scan for each of its endings.
    ...terms
      .filter(({ stems, substrings }) => substrings.length > stems.length)
      .map(({ stems }) => createCondition('search_document', stems)),
    ...createTermConditions('search_document'),
  ].join(' AND ');
  const phrases = [' ', ''].flatMap(separator => [
    terms.map(({ substrings }) => substrings[0]).join(separator),
    terms.map(({ stems }) => stems[0]).join(separator),
  ]);
  const blockScore = [
    ...createTermConditions('search_text'),
    createCondition('search_text', phrases),
  ].join(' + ');
  const sql = `SELECT page.*, search_text AS searchText, ${selectJsonArray(
    'entries',
  )} AS entries
    FROM (
      SELECT ${SESSION_COLUMNS}, color_indexes AS colorIndexes FROM sessions
      WHERE status != 'undecided' AND ended_at IS NOT NULL AND ${filter}
      UNION ALL
      SELECT ${FORMAT1_SESSION_COLUMNS}, ${FORMAT1_COLOR_INDEXES} FROM format1_sessions
      WHERE status = 'saved' AND ${filter}
      ORDER BY startedAt DESC, id DESC LIMIT ?3
    ) AS page
    LEFT JOIN entry_blocks ON entry_blocks.rowid = (
      SELECT rowid FROM entry_blocks WHERE ${
        terms.length
      } > 0 AND session_id = page.id
      ORDER BY ${blockScore} DESC, block_index LIMIT 1
    )
    ORDER BY startedAt DESC, id DESC`;
  return { sql, parameters };
}

function createSummary(
  { searchText, entries, ...session }: z.infer<typeof pageRowSchema>,
  query: SearchQuery,
): SessionSummary {
  const bestIndex = findBestLineIndex(searchText.split('\n'), query);
  const entry = entrySchema.safeParse(JSON.parse(entries)[bestIndex]).data;
  return { ...session, ...describeMatch(entry, query) };
}

function getCursor(row: SqlRow): HistoryCursor {
  return { startedAt: String(row.startedAt), id: String(row.id) };
}

/**
 * The listed sessions that contain every word of the query, newest first.
 * Invalid rows are skipped and do not count toward `sessionCount`.
 */
export async function readHistoryPage(
  database: SqlDatabase,
  request: HistoryRequest,
): Promise<HistoryPage> {
  const { cursor = FIRST_CURSOR, sessionCount = HISTORY_PAGE_SIZE } = request;
  const query = parseSearchQuery(request.query);
  const sessions: SessionSummary[] = [];
  let nextCursor: HistoryCursor | null = cursor;
  while (nextCursor !== null && sessions.length < sessionCount) {
    const rowLimit = sessionCount - sessions.length;
    const { sql, parameters } = createPageStatement(
      query,
      nextCursor,
      rowLimit,
    );
    const rows: SqlRow[] = await database.execute(sql, parameters);
    for (const row of parseValidRows(pageRowSchema, rows)) {
      sessions.push(createSummary(row, query));
    }
    nextCursor = rows.length < rowLimit ? null : getCursor(rows[rowLimit - 1]);
  }
  return { sessions, nextCursor };
}
