import uuid from 'react-native-uuid';
import { runBestEffort } from '../../../services/best-effort';
import {
  HISTORY_PAGE_SIZE,
  readHistoryPage,
  type HistoryRequest,
} from './history-repository';
import {
  applyPendingWrites,
  listUnindexedTranscripts,
} from './pending-summaries';
import type { SessionSummary } from './session-summary';
import type { AppThunk } from '../../../store/types';
import { yieldToEventLoop } from '../../../storage/database';
import { cacheSearchLines } from '../search-lines';
import { sessionDeleted } from '../transcripts-slice';
import {
  historyRequested,
  historyRequestFinished,
  selectIsQueryTooLong,
} from './history-slice';

/** The results become `listedSessions`, followed by the requested page. */
function requestPage(
  request: HistoryRequest,
  listedSessions: SessionSummary[] = [],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database, diagnostics }) => {
    const requestId = uuid.v4();
    dispatch(historyRequested(requestId));
    try {
      if (request.query !== '') {
        // A join replaces thousands of entries, whose lines would be computed in one task.
        await cacheSearchLines(
          listUnindexedTranscripts(getState()).flatMap(
            ({ entries }) => entries,
          ),
          () => yieldToEventLoop(database),
        );
      }
      const storedPage = await readHistoryPage(database, request);
      const { sessions, nextCursor } = applyPendingWrites(
        {
          ...storedPage,
          sessions: [...listedSessions, ...storedPage.sessions],
        },
        request.query,
        getState(),
      );
      const results = { query: request.query, sessions, nextCursor };
      dispatch(historyRequestFinished({ requestId, results }));
    } catch (error) {
      diagnostics.recordError('history.readFailed', error);
      dispatch(historyRequestFinished({ requestId, results: null }));
    }
  };
}

/** Loads the sessions that match the query. A reload keeps the row count, and so the scroll offset. */
export function loadHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsQueryTooLong(getState())) {
      return;
    }
    const { query, results } = getState().history;
    const listedCount = results?.query === query ? results.sessions.length : 0;
    const sessionCount = Math.max(listedCount, HISTORY_PAGE_SIZE);
    await dispatch(requestPage({ query, sessionCount }));
  };
}

/** Does nothing unless the last request has succeeded and returned a `nextCursor`. */
export function loadNextHistoryPage(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { status, results } = getState().history;
    if (status !== 'ready' || !results?.nextCursor) {
      return;
    }
    const { query, sessions, nextCursor: cursor } = results;
    await dispatch(requestPage({ query, cursor }, sessions));
  };
}

/** Never rejects: a file that remains is deleted at the next launch. */
export function deleteSharedFiles(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { shareSheet, diagnostics }) =>
    runBestEffort(diagnostics, 'history.sharedFileDeletionFailed', () =>
      shareSheet.deleteSharedFiles(),
    );
}

/** Also deletes the temporary copies that sharing has left. */
export function deleteSavedSession(sessionId: string): AppThunk {
  return dispatch => {
    dispatch(sessionDeleted({ sessionId }));
    dispatch(deleteSharedFiles());
  };
}
