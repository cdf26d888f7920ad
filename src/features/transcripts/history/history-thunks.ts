import uuid from 'react-native-uuid';
import type { SqlDatabase } from '../../../services/sql-database';
import { HISTORY_PAGE_SIZE, readHistoryPage } from './history-repository';
import type { AppThunk } from '../../../store/types';
import { sessionDeleted } from '../transcripts-slice';
import {
  historyRequested,
  historyRequestFinished,
  selectIsQueryTooLong,
  type HistoryResults,
} from './history-slice';

function requestResults(
  readResults: (database: SqlDatabase) => Promise<HistoryResults>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, writeQueue }) => {
    const requestId = uuid.v4();
    dispatch(historyRequested(requestId));
    await writeQueue.flushWrites();
    const results = await readResults(database).catch(() => null);
    dispatch(historyRequestFinished({ requestId, results }));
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
    await dispatch(
      requestResults(async database => ({
        query,
        ...(await readHistoryPage(database, { query, sessionCount })),
      })),
    );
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
    await dispatch(
      requestResults(async database => {
        const page = await readHistoryPage(database, { query, cursor });
        return { ...page, query, sessions: [...sessions, ...page.sessions] };
      }),
    );
  };
}

/** Never rejects: a file that remains is deleted at the next launch. */
export function deleteSharedFiles(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { shareSheet }) =>
    shareSheet.deleteSharedFiles().catch(() => undefined);
}

/** Also deletes the temporary copies that sharing has left. */
export function deleteSavedSession(sessionId: string): AppThunk {
  return dispatch => {
    dispatch(sessionDeleted({ sessionId }));
    dispatch(deleteSharedFiles());
  };
}
