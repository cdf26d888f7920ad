import uuid from 'react-native-uuid';
import {
  countStoredSegments,
  readRecordingSessions,
} from '../transcripts/transcript-repository';
import type { AppThunk } from '../../store/types';
import { isSegment } from '../transcripts/entries';
import { loadTranscript } from '../transcripts/transcript-thunks';
import {
  sessionDeleted,
  sessionLeftUndecided,
  sessionResumed,
  sessionSaved,
  sessionStarted,
  transcriptClosed,
} from '../transcripts/transcripts-slice';
import {
  selectLiveTranscript,
  selectOpenSessionTranscript,
} from './caption-selectors';
import { cutOffSessionFound, sessionOpened } from './captions-slice';
import { getSessionTimeMs } from './live-entries';
import { createCaptionPipeline } from './pipeline/create-caption-pipeline';

/** Frees a transcript's memory unless Listen or the save dialog still shows it. */
export function releaseTranscript(sessionId: string): AppThunk {
  return (dispatch, getState) => {
    const { captions } = getState();
    if (
      sessionId !== captions.sessionId &&
      !captions.undecidedSessionIds.includes(sessionId)
    ) {
      dispatch(transcriptClosed({ sessionId }));
    }
  };
}

/** Continues the paused session, or begins a new one. */
export function openSession(language: string): AppThunk {
  return (dispatch, getState, { clock, liveCaptions }) => {
    const { captions, calibration } = getState();
    if (captions.isSessionOpen && captions.sessionId !== null) {
      dispatch(sessionResumed({ sessionId: captions.sessionId }));
      return;
    }
    const sessionId = uuid.v4();
    dispatch(
      sessionStarted({
        id: sessionId,
        title: '',
        startedAt: new Date(clock.getEpochMs()).toISOString(),
        endedAt: null,
        language,
        status: 'recording',
        hasVoiceProfile: calibration.voiceProfile !== null,
      }),
    );
    dispatch(sessionOpened({ sessionId, originMs: clock.getMonotonicMs() }));
    liveCaptions.pipeline = dispatch(createCaptionPipeline(sessionId));
    if (captions.sessionId !== null) {
      dispatch(releaseTranscript(captions.sessionId));
    }
  };
}

/** Puts what the open session has so far into History, if auto-save is on. */
export function savePausedSession(): AppThunk {
  return (dispatch, getState) => {
    const transcript = selectOpenSessionTranscript(getState());
    if (
      getState().preferences.autoSave &&
      transcript?.entries.some(isSegment)
    ) {
      const durationMs = dispatch(getSessionTimeMs());
      dispatch(sessionSaved({ sessionId: transcript.session.id, durationMs }));
    }
  };
}

/** Saves a session that has segments, or with auto-save off asks the user. */
function saveSessionOrAsk(
  sessionEnd: Parameters<typeof sessionSaved>[0],
): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      getState().preferences.autoSave
        ? sessionSaved(sessionEnd)
        : sessionLeftUndecided(sessionEnd),
    );
  };
}

/** Saves or discards the live session after it has stopped. */
export function closeSession(): AppThunk {
  return (dispatch, getState) => {
    const transcript = selectLiveTranscript(getState());
    if (transcript === undefined) {
      return;
    }
    const { id: sessionId, status } = transcript.session;
    if (!transcript.entries.some(isSegment)) {
      dispatch(sessionDeleted({ sessionId }));
      return;
    }
    // A session that was saved when it paused ended at that pause.
    const durationMs =
      status === 'recording' ? dispatch(getSessionTimeMs()) : undefined;
    dispatch(saveSessionOrAsk({ sessionId, durationMs }));
  };
}

export function saveUndecidedSession(sessionId: string): AppThunk {
  return dispatch => {
    dispatch(sessionSaved({ sessionId }));
    dispatch(releaseTranscript(sessionId));
  };
}

/** Closes the session that was recording when the process ended, and repeats unanswered save questions. */
export function recoverSessions(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    for (const session of await readRecordingSessions(database)) {
      const sessionId = session.id;
      if ((await countStoredSegments(database, sessionId)) === 0) {
        dispatch(sessionDeleted({ sessionId }));
        continue;
      }
      await dispatch(loadTranscript(sessionId));
      if (session.status === 'undecided') {
        dispatch(sessionLeftUndecided({ sessionId }));
        continue;
      }
      const previousId = getState().captions.sessionId;
      dispatch(saveSessionOrAsk({ sessionId, isCutOff: true }));
      dispatch(cutOffSessionFound(sessionId));
      if (previousId !== null) {
        dispatch(releaseTranscript(previousId));
      }
    }
  };
}
