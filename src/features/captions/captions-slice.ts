import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SpeechProblem } from '../../audio/speech/speech-recognizer';
import {
  sessionDeleted,
  sessionLeftUndecided,
  sessionSaved,
} from '../transcripts/transcripts-slice';
import type { PartialRun } from './pipeline/caption-pipeline';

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
  | 'microphoneFailed'
  | 'recognizerFailed';

export type PauseReason =
  | 'user'
  | 'calibration'
  | 'interrupted'
  | 'captureFailed';

interface CaptionsState {
  status: CaptionStatus;
  pauseReason: PauseReason | null;
  problem: CaptionProblem | null;
  /** Only while listening. */
  speechProblem: SpeechProblem | null;
  canRestartRecognizer: boolean;
  /** A reply is being read aloud, or its echo has not decayed yet. */
  isAppSpeaking: boolean;

  /** The session on the Listen screen. It remains there after Stop, until the next Start. */
  sessionId: string | null;
  /** True from the session's start until it is stopped, including while paused. */
  isSessionOpen: boolean;
  /** `Clock.getMonotonicMs()` at the session's start. */
  sessionOriginMs: number;
  partialText: string;
  partialRuns: PartialRun[];

  /** The entries that Clear has hidden from the live view. */
  hiddenEntryIds: string[];
  /** The hidden entries before the last Clear, while it can be undone. */
  previousHiddenEntryIds: string[] | null;
  isPinned: boolean;

  /** The session that was listening when the process ended. */
  cutOffSessionId: string | null;
  /** With auto-save off, the stopped sessions that await "Save" or "Discard". */
  undecidedSessionIds: string[];
  /** The user closed the question without an answer. */
  isSaveDecisionPostponed: boolean;
}

const initialState: CaptionsState = {
  status: 'idle',
  pauseReason: null,
  problem: null,
  speechProblem: null,
  canRestartRecognizer: true,
  isAppSpeaking: false,
  sessionId: null,
  isSessionOpen: false,
  sessionOriginMs: 0,
  partialText: '',
  partialRuns: [],
  hiddenEntryIds: [],
  previousHiddenEntryIds: null,
  isPinned: true,
  cutOffSessionId: null,
  undecidedSessionIds: [],
  isSaveDecisionPostponed: false,
};

/** Creates a case reducer that ignores its action unless the status is one of `statuses`. */
function acceptIn<Payload>(
  statuses: CaptionStatus[],
  update: (state: CaptionsState, payload: Payload) => void,
) {
  return (state: CaptionsState, { payload }: PayloadAction<Payload>) => {
    if (statuses.includes(state.status)) {
      update(state, payload);
    }
  };
}

function clearPartial(state: CaptionsState): void {
  state.partialText = '';
  state.partialRuns = [];
}

function removeUndecidedSession(state: CaptionsState, sessionId: string): void {
  state.undecidedSessionIds = state.undecidedSessionIds.filter(
    id => id !== sessionId,
  );
}

const captionsSlice = createSlice({
  name: 'captions',
  initialState,
  reducers: {
    startRequested: acceptIn<void>(['idle', 'paused'], state => {
      state.status = 'starting';
      state.problem = null;
      state.canRestartRecognizer = true;
    }),
    startFailed: acceptIn<CaptionProblem | null>(
      ['starting'],
      (state, problem) => {
        state.status = state.isSessionOpen ? 'paused' : 'idle';
        state.problem = problem;
      },
    ),
    sessionOpened: acceptIn<{ sessionId: string; originMs: number }>(
      ['starting'],
      (state, { sessionId, originMs }) => {
        state.sessionId = sessionId;
        state.isSessionOpen = true;
        state.sessionOriginMs = originMs;
        state.hiddenEntryIds = [];
        state.previousHiddenEntryIds = null;
        state.isPinned = true;
        state.cutOffSessionId = null;
      },
    ),
    recognitionStarted: acceptIn<void>(['starting'], state => {
      if (state.isSessionOpen) {
        state.status = 'listening';
        state.pauseReason = null;
      }
    }),
    recognizerRestarted: acceptIn<void>(['listening'], state => {
      state.canRestartRecognizer = false;
    }),
    textRecognized: acceptIn<void>(['listening'], state => {
      state.canRestartRecognizer = true;
    }),
    speechProblemChanged: acceptIn<SpeechProblem | null>(
      ['listening'],
      (state, problem) => {
        state.speechProblem = problem;
      },
    ),
    partialChanged: acceptIn<{ text: string; runs: PartialRun[] }>(
      ['listening', 'stopping'],
      (state, { text, runs }) => {
        state.partialText = text;
        state.partialRuns = runs;
      },
    ),
    /** Precedes both `captionsPaused` and `captionsStopped`. */
    stopRequested: acceptIn<void>(['listening', 'paused'], state => {
      state.status = 'stopping';
      state.speechProblem = null;
    }),
    captionsPaused: acceptIn<PauseReason>(['stopping'], (state, reason) => {
      state.status = 'paused';
      state.pauseReason = reason;
      clearPartial(state);
    }),
    captionsStopped: acceptIn<CaptionProblem | null>(
      ['stopping'],
      (state, problem) => {
        state.status = 'idle';
        state.isSessionOpen = false;
        state.pauseReason = null;
        state.problem = problem;
        clearPartial(state);
      },
    ),
    /** The cause of `problem` has ended. Another problem stays. */
    problemResolved(
      state,
      { payload: problem }: PayloadAction<CaptionProblem>,
    ) {
      if (state.problem === problem) {
        state.problem = null;
      }
    },
    appSpeechChanged(state, { payload }: PayloadAction<boolean>) {
      state.isAppSpeaking = payload;
    },

    cutOffSessionFound: acceptIn<string>(['idle'], (state, sessionId) => {
      state.sessionId = sessionId;
      state.cutOffSessionId = sessionId;
    }),
    cutOffNoticeDismissed(state) {
      state.cutOffSessionId = null;
    },
    saveDecisionPostponed(state) {
      state.isSaveDecisionPostponed = true;
    },
    saveDecisionReopened(state) {
      state.isSaveDecisionPostponed = false;
    },

    screenCleared(state, { payload: entryIds }: PayloadAction<string[]>) {
      state.previousHiddenEntryIds = state.hiddenEntryIds;
      state.hiddenEntryIds = entryIds;
      state.isPinned = true;
    },
    clearUndone(state) {
      state.hiddenEntryIds =
        state.previousHiddenEntryIds ?? state.hiddenEntryIds;
      state.previousHiddenEntryIds = null;
    },
    clearUndoExpired(state) {
      state.previousHiddenEntryIds = null;
    },
    /** A segment that takes words from a hidden one is hidden too. */
    segmentSplit(
      state,
      { payload }: PayloadAction<{ sourceId: string; segmentId: string }>,
    ) {
      for (const ids of [state.hiddenEntryIds, state.previousHiddenEntryIds]) {
        if (ids?.includes(payload.sourceId)) {
          ids.push(payload.segmentId);
        }
      }
    },
    pinChanged(state, { payload }: PayloadAction<boolean>) {
      state.isPinned = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionLeftUndecided, (state, { payload: { sessionId } }) => {
        removeUndecidedSession(state, sessionId);
        state.undecidedSessionIds.push(sessionId);
        state.isSaveDecisionPostponed = false;
      })
      .addCase(sessionSaved, (state, { payload: { sessionId } }) => {
        removeUndecidedSession(state, sessionId);
      })
      .addCase(sessionDeleted, (state, { payload: { sessionId } }) => {
        removeUndecidedSession(state, sessionId);
        if (state.sessionId === sessionId) {
          state.sessionId = null;
          state.isSessionOpen = false;
          state.cutOffSessionId = null;
          state.previousHiddenEntryIds = null;
        }
      }),
});

export const captionsReducer = captionsSlice.reducer;
export const {
  startRequested,
  startFailed,
  sessionOpened,
  recognitionStarted,
  recognizerRestarted,
  textRecognized,
  speechProblemChanged,
  partialChanged,
  stopRequested,
  captionsPaused,
  captionsStopped,
  problemResolved,
  appSpeechChanged,
  cutOffSessionFound,
  cutOffNoticeDismissed,
  saveDecisionPostponed,
  saveDecisionReopened,
  screenCleared,
  clearUndone,
  clearUndoExpired,
  segmentSplit,
  pinChanged,
} = captionsSlice.actions;
