import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { HistoryPage } from './history-repository';
import type { RootState } from '../../../store/types';
import { exceedsGraphemeCount } from '../../../text/graphemes';
import { parseSearchQuery } from '../../../text/search-query';
import { sessionDeleted } from '../transcripts-slice';

export const MAX_QUERY_LENGTH = 100;

export interface HistoryResults extends HistoryPage {
  /** The query that produced `sessions`. While the user types, it differs from the field's text. */
  query: string;
}

interface HistoryState {
  /** The text in the search field. */
  query: string;
  /** `idle` until History is first shown. */
  status: 'idle' | 'loading' | 'ready' | 'failed';
  /** The only request whose outcome is still accepted. */
  requestId: string | null;
  results: HistoryResults | null;
}

const initialState: HistoryState = {
  query: '',
  status: 'idle',
  requestId: null,
  results: null,
};

const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    queryChanged(state, { payload: query }: PayloadAction<string>) {
      state.query = query;
      state.status = 'loading';
      state.requestId = null;
    },
    historyRequested(state, { payload: requestId }: PayloadAction<string>) {
      state.status = 'loading';
      state.requestId = requestId;
    },
    /** `results` is null if the database could not be read. */
    historyRequestFinished(
      state,
      {
        payload: { requestId, results },
      }: PayloadAction<{ requestId: string; results: HistoryResults | null }>,
    ) {
      if (requestId === state.requestId) {
        state.status = results === null ? 'failed' : 'ready';
        state.results = results ?? state.results;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionDeleted, ({ results }, { payload }) => {
      if (results !== null) {
        results.sessions = results.sessions.filter(
          ({ id }) => id !== payload.sessionId,
        );
      }
    }),
});

export const historyReducer = historySlice.reducer;
export const { queryChanged, historyRequested, historyRequestFinished } =
  historySlice.actions;

export function selectIsQueryTooLong(state: RootState): boolean {
  return exceedsGraphemeCount(state.history.query, MAX_QUERY_LENGTH);
}

/** True if nothing is saved, as opposed to nothing matching a query. */
export function selectIsHistoryEmpty({ history }: RootState): boolean {
  const { status, results } = history;
  return (
    status !== 'failed' &&
    results?.sessions.length === 0 &&
    parseSearchQuery(results.query).terms.length === 0
  );
}
