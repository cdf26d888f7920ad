import {
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { RootState } from '../../../store/types';
import type { Transcript } from '../transcript-records';
import { sessionDeleted, sessionStarted } from '../transcripts-slice';

export interface TranscriptChange {
  /** What the database holds. Undefined for a new session. */
  stored: Transcript | undefined;
  current: Transcript;
}

/** What the database does not reflect yet. Every read of transcripts consults it first. */
interface PendingWritesState {
  changes: Partial<Record<string, TranscriptChange>>;
  /** Kept after the erasure, so that a read that began earlier cannot restore the session. */
  deletedIds: string[];
  /** Deleted sessions that are still on disk. */
  failedErasureIds: string[];
  /** Set while all data is being deleted, when no write may start. */
  isShutDown: boolean;
}

const initialState: PendingWritesState = {
  changes: {},
  deletedIds: [],
  failedErasureIds: [],
  isShutDown: false,
};

const pendingWritesSlice = createSlice({
  name: 'pendingWrites',
  initialState,
  reducers: {
    writeQueued(state, { payload }: PayloadAction<TranscriptChange>) {
      const { current } = payload;
      const { stored } =
        original(state)?.changes[current.session.id] ?? payload;
      // Frozen, so that Immer does not traverse the entries.
      state.changes[current.session.id] = freeze({ stored, current });
    },
    writeFinished(state, { payload: stored }: PayloadAction<Transcript>) {
      const { id } = stored.session;
      const current = original(state)?.changes[id]?.current;
      if (current === undefined || current === stored) {
        delete state.changes[id];
      } else {
        state.changes[id] = freeze({ stored, current });
      }
    },
    erasureQueued(state, { payload: sessionId }: PayloadAction<string>) {
      state.failedErasureIds = state.failedErasureIds.filter(
        id => id !== sessionId,
      );
    },
    erasureFailed(state, { payload: sessionId }: PayloadAction<string>) {
      state.failedErasureIds.push(sessionId);
    },
    storageShutDown(state) {
      state.isShutDown = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionDeleted, (state, { payload: { sessionId } }) => {
        delete state.changes[sessionId];
        state.deletedIds.push(sessionId);
      })
      .addCase(sessionStarted, (state, { payload: session }) => {
        state.deletedIds = state.deletedIds.filter(id => id !== session.id);
      }),
});

export const pendingWritesReducer = pendingWritesSlice.reducer;
export const {
  writeQueued,
  writeFinished,
  erasureQueued,
  erasureFailed,
  storageShutDown,
} = pendingWritesSlice.actions;

export function selectHasErasureFailed(state: RootState): boolean {
  return state.pendingWrites.failedErasureIds.length > 0;
}
