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
  sessionResumed,
  sessionSaved,
  sessionStarted,
  transcriptClosed,
} from '../transcripts/transcripts-slice';
import {
  selectLiveTranscript,
  selectOpenSessionTranscript,
} from './caption-selectors';
import { saveDecisionRequested } from './captions-slice';
import { getSessionTimeMs } from './live-entries';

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
  return (dispatch, getState, { clock }) => {
    const { captions, calibration } = getState();
    if (captions.isSessionOpen && captions.sessionId !== null) {
      dispatch(sessionResumed({ sessionId: captions.sessionId }));
      return;
    }
    dispatch(
      sessionStarted({
        id: uuid.v4(),
        title: '',
        startedAt: new Date(clock.getEpochMs()).toISOString(),
        endedAt: null,
        language,
        status: 'recording',
        hasVoiceProfile: calibration.voiceProfile !== null,
      }),
    );
    if (captions.sessionId !== null) {
      dispatch(releaseTranscript(captions.sessionId));
    }
  };
}

/** Puts what the open session has so far into History, if auto-save is on. */
export function savePausedSession(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const transcript = selectOpenSessionTranscript(getState());
    if (
      getState().preferences.autoSave &&
      transcript?.entries.some(isSegment)
    ) {
      const durationMs = getSessionTimeMs(transcript, clock);
      dispatch(sessionSaved({ sessionId: transcript.session.id, durationMs }));
    }
  };
}

/** Saves a session that has segments, or with auto-save off asks the user. */
function keepSession(sessionId: string, durationMs?: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      getState().preferences.autoSave
        ? sessionSaved({ sessionId, durationMs })
        : saveDecisionRequested(sessionId),
    );
  };
}

/** Saves or discards the live session after it has stopped. One that was saved when it paused stays as it is. */
export function closeSession(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const transcript = selectLiveTranscript(getState());
    if (transcript === undefined) {
      return;
    }
    const { id: sessionId, status } = transcript.session;
    if (!transcript.entries.some(isSegment)) {
      dispatch(sessionDeleted({ sessionId }));
    } else if (status === 'recording') {
      dispatch(keepSession(sessionId, getSessionTimeMs(transcript, clock)));
    }
  };
}

export function saveUndecidedSession(sessionId: string): AppThunk {
  return dispatch => {
    dispatch(sessionSaved({ sessionId }));
    dispatch(releaseTranscript(sessionId));
  };
}

/** Closes the sessions that were still recording when the process ended. */
export function recoverSessions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    for (const { id: sessionId } of await readRecordingSessions(database)) {
      if ((await countStoredSegments(database, sessionId)) === 0) {
        dispatch(sessionDeleted({ sessionId }));
      } else {
        await dispatch(loadTranscript(sessionId));
        dispatch(keepSession(sessionId));
        dispatch(releaseTranscript(sessionId));
      }
    }
  };
}
