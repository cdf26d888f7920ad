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

/** The transcripts that the database cannot search: one with an unwritten change, and one that is recording. */
export function listUnindexedTranscripts({
  transcripts,
  pendingWrites,
}: RootState): Transcript[] {
  const recordingTranscripts = Object.values(transcripts).flatMap(transcript =>
    transcript?.session.status === 'recording' &&
    !(transcript.session.id in pendingWrites.changes)
      ? transcript
      : [],
  );
  return Object.values(pendingWrites.changes)
    .flatMap(change => change?.current ?? [])
    .concat(recordingTranscripts);
}

/** Corrects the sessions read so far for the deletions and changes that the database does not have yet. */
export function applyPendingWrites(
  { sessions, nextCursor }: HistoryPage,
  queryText: string,
  state: RootState,
): HistoryPage {
  const query = parseSearchQuery(queryText);
  const transcripts = listUnindexedTranscripts(state);
  const outdatedIds = new Set([
    ...transcripts.map(({ session }) => session.id),
    ...state.pendingWrites.deletedIds,
  ]);
  const storedSessions = sessions.filter(({ id }) => !outdatedIds.has(id));
  const changedSessions = transcripts.flatMap(transcript => {
    const { session } = transcript;
    const isOnLaterPage =
      nextCursor !== null && compareNewestFirst(session, nextCursor) > 0;
    return isOnLaterPage || !isListed(session)
      ? []
      : summarizeTranscript(transcript, query) ?? [];
  });
  return {
    sessions: [...storedSessions, ...changedSessions].sort(compareNewestFirst),
    nextCursor,
  };
}
