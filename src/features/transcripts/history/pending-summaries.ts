import type { RootState } from '../../../store/types';
import {
  parseSearchQuery,
  scoreSearchLine,
  type SearchQuery,
} from '../../../text/search-query';
import { createHeaderSearchLine, getEntrySearchLine } from '../search-lines';
import { listColorIndexes } from '../speakers';
import type { Transcript } from '../transcript-records';
import type { HistoryCursor, HistoryPage } from './history-repository';
import {
  describeMatch,
  findBestLineIndex,
  isListed,
  type SessionSummary,
} from './session-summary';

/** The order of `readHistoryPage`. */
function compareNewestFirst(
  first: HistoryCursor,
  second: HistoryCursor,
): number {
  const [firstKey, secondKey] = [first, second].map(
    ({ startedAt, id }) => startedAt + id,
  );
  return Number(firstKey < secondKey) - Number(firstKey > secondKey);
}

/** Returns null if the transcript lacks a term of `query`. */
function summarizeTranscript(
  transcript: Transcript,
  query: SearchQuery,
): SessionSummary | null {
  const { session, entries } = transcript;
  const lines = query.terms.length > 0 ? entries.map(getEntrySearchLine) : [];
  const document = createHeaderSearchLine(transcript) + lines.join('\n');
  if (scoreSearchLine(document, query) < query.terms.length) {
    return null;
  }
  return {
    ...session,
    ...describeMatch(entries[findBestLineIndex(lines, query)], query),
    colorIndexes: listColorIndexes(transcript),
  };
}

/** Corrects the sessions read so far for the deletions and changes that the database does not have yet. */
export function applyPendingWrites(
  { sessions, nextCursor }: HistoryPage,
  queryText: string,
  { changes, deletedIds }: RootState['pendingWrites'],
): HistoryPage {
  const query = parseSearchQuery(queryText);
  const storedSessions = sessions.filter(
    ({ id }) => !(id in changes) && !deletedIds.includes(id),
  );
  const changedSessions = Object.values(changes).flatMap(change => {
    if (change === undefined || !isListed(change.current.session)) {
      return [];
    }
    const isOnLaterPage =
      nextCursor !== null &&
      compareNewestFirst(change.current.session, nextCursor) > 0;
    return isOnLaterPage
      ? []
      : summarizeTranscript(change.current, query) ?? [];
  });
  return {
    sessions: [...storedSessions, ...changedSessions].sort(compareNewestFirst),
    nextCursor,
  };
}
