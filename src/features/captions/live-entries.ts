import uuid from 'react-native-uuid';
import type { FinalResult } from '../../audio/speech/speech-recognizer';
import type { Clock } from '../../services/clock';
import type { Segment, Transcript } from '../transcripts/transcript-records';
import type { AppThunk } from '../../store/types';
import { pickSound, type Sound } from '../alerts/sound';
import { getEntryEndMs } from '../transcripts/entries';
import { entryAdded } from '../transcripts/transcripts-slice';
import {
  selectLiveEntries,
  selectOpenSessionTranscript,
} from './caption-selectors';
import { finalReceived, screenCleared } from './captions-slice';

/** Time since the session's start. It stays in order if the phone's clock is set back. */
export function getSessionTimeMs(
  { session, entries }: Transcript,
  clock: Clock,
): number {
  const lastEntry = entries.at(-1);
  return Math.max(
    clock.getEpochMs() - Date.parse(session.startedAt),
    lastEntry === undefined ? 0 : getEntryEndMs(lastEntry),
  );
}

function createSegment(
  fields: Pick<Segment, 'text' | 'startMs' | 'endMs' | 'isTyped'>,
): Segment {
  return {
    kind: 'segment',
    id: uuid.v4(),
    speakerId: null,
    isBookmarked: false,
    note: null,
    isTextCorrected: false,
    isSpeakerCorrected: false,
    ...fields,
  };
}

/** Returns the new segment, or null if no session is open. */
export function addFinalResult(result: FinalResult): AppThunk<Segment | null> {
  return (dispatch, getState) => {
    const transcript = selectOpenSessionTranscript(getState());
    if (transcript === undefined) {
      return null;
    }
    const { recognitionOffsetMs } = getState().captions;
    const entry = createSegment({
      text: result.text,
      startMs: Math.round(recognitionOffsetMs + result.startMs),
      endMs: Math.round(recognitionOffsetMs + result.endMs),
      isTyped: false,
    });
    dispatch(entryAdded({ sessionId: transcript.session.id, entry }));
    dispatch(finalReceived(result.text));
    return entry;
  };
}

/** Does nothing unless a session is open. */
export function addTypedReply(text: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const transcript = selectOpenSessionTranscript(getState());
    if (transcript !== undefined) {
      const nowMs = getSessionTimeMs(transcript, clock);
      const entry = createSegment({
        text,
        startMs: nowMs,
        endMs: nowMs,
        isTyped: true,
      });
      dispatch(entryAdded({ sessionId: transcript.session.id, entry }));
    }
  };
}

/** Does nothing unless captions are listening. */
export function addSoundTag(detection: Sound & { id: string }): AppThunk {
  return (dispatch, getState, { clock }) => {
    const transcript = selectOpenSessionTranscript(getState());
    if (transcript && getState().captions.status === 'listening') {
      const startMs = getSessionTimeMs(transcript, clock);
      dispatch(
        entryAdded({
          sessionId: transcript.session.id,
          entry: {
            kind: 'soundTag',
            id: detection.id,
            ...pickSound(detection),
            startMs,
          },
        }),
      );
    }
  };
}

export function clearScreen(): AppThunk {
  return (dispatch, getState) => {
    dispatch(screenCleared(selectLiveEntries(getState()).map(({ id }) => id)));
  };
}
