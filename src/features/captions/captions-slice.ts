import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Speaker } from '../transcripts/transcript-records';
import {
  sessionDeleted,
  sessionSaved,
  sessionStarted,
} from '../transcripts/transcripts-slice';

export type CaptionStatus =
  | 'idle'
  | 'starting'
  | 'listening'
  | 'paused'
  | 'stopping';

/** Why captions did not start, or stopped by themselves. Denials are in the permissions slice. */
export type CaptionProblem =
  | 'languageUnavailable'
  | 'dictationDisabled'
  | 'microphoneUnavailable'
  | 'recognizerFailed';

interface CaptionsState {
  status: CaptionStatus;
  /** The session on the Listen screen. It remains there after Stop, until the next Start. */
  sessionId: string | null;
  /** True from the session's start until it is stopped, including while paused. */
  isSessionOpen: boolean;
  partialText: string;
  problem: CaptionProblem | null;
  /** Session time at which the recognizer last started; its results are relative to that. */
  recognitionOffsetMs: number;
  canRestartRecognizer: boolean;
  /** The entries that Clear has hidden from the live view. */
  hiddenEntryIds: string[];
  isPinned: boolean;
  /** With auto-save off, the stopped sessions that await "Save" or "Discard". */
  undecidedSessionIds: string[];
}

const initialState: CaptionsState = {
  status: 'idle',
  sessionId: null,
  isSessionOpen: false,
  partialText: '',
  problem: null,
  recognitionOffsetMs: 0,
  canRestartRecognizer: true,
  hiddenEntryIds: [],
  isPinned: true,
  undecidedSessionIds: [],
};

/** Follows every final result, once its speaker is known or cannot be determined. */
export const captionLabelled = createAction<{
  text: string;
  speaker: Speaker | null;
}>('captions/captionLabelled');

function removeUndecidedSession(state: CaptionsState, sessionId: string): void {
  state.undecidedSessionIds = state.undecidedSessionIds.filter(
    id => id !== sessionId,
  );
}

const captionsSlice = createSlice({
  name: 'captions',
  initialState,
  reducers: {
    startRequested(state) {
      state.status = 'starting';
      state.problem = null;
      state.canRestartRecognizer = true;
    },
    startFailed(state, { payload }: PayloadAction<CaptionProblem | null>) {
      state.status = state.isSessionOpen ? 'paused' : 'idle';
      state.problem = payload;
    },
    recognitionStarted(state, { payload }: PayloadAction<number>) {
      state.status = 'listening';
      state.recognitionOffsetMs = payload;
    },
    recognizerRestarted(state) {
      state.canRestartRecognizer = false;
    },
    partialReceived(state, { payload: text }: PayloadAction<string>) {
      state.partialText = text;
      state.canRestartRecognizer ||= text !== '';
    },
    finalReceived(state, _action: PayloadAction<string>) {
      state.partialText = '';
      state.canRestartRecognizer = true;
    },
    stopRequested(state) {
      state.status = 'stopping';
    },
    captionsPaused(state) {
      state.status = 'paused';
      state.partialText = '';
    },
    captionsStopped(state, { payload }: PayloadAction<CaptionProblem | null>) {
      state.status = 'idle';
      state.isSessionOpen = false;
      state.partialText = '';
      state.problem = payload;
    },
    problemDismissed(state) {
      state.problem = null;
    },
    saveDecisionRequested(state, { payload }: PayloadAction<string>) {
      state.undecidedSessionIds.push(payload);
    },
    /** The session stays on disk, and the question returns at the next launch. */
    saveDecisionPostponed(state, { payload }: PayloadAction<string>) {
      removeUndecidedSession(state, payload);
    },
    screenCleared(state, { payload: entryIds }: PayloadAction<string[]>) {
      state.hiddenEntryIds = entryIds;
      state.isPinned = true;
    },
    pinChanged(state, { payload }: PayloadAction<boolean>) {
      state.isPinned = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, { payload: session }) => {
        state.sessionId = session.id;
        state.isSessionOpen = true;
        state.hiddenEntryIds = [];
        state.isPinned = true;
      })
      .addCase(sessionSaved, (state, { payload: { sessionId } }) => {
        removeUndecidedSession(state, sessionId);
      })
      .addCase(sessionDeleted, (state, { payload: { sessionId } }) => {
        removeUndecidedSession(state, sessionId);
        if (state.sessionId === sessionId) {
          state.sessionId = null;
          state.isSessionOpen = false;
        }
      }),
});

export const captionsReducer = captionsSlice.reducer;
export const {
  startRequested,
  startFailed,
  recognitionStarted,
  recognizerRestarted,
  partialReceived,
  finalReceived,
  stopRequested,
  captionsPaused,
  captionsStopped,
  problemDismissed,
  saveDecisionRequested,
  saveDecisionPostponed,
  screenCleared,
  pinChanged,
} = captionsSlice.actions;
