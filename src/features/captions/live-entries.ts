import uuid from 'react-native-uuid';
import type { AppThunk } from '../../store/types';
import { pickSound, type Sound } from '../alerts/sound';
import { createSegment, getEntryEndMs } from '../transcripts/entries';
import { entryAdded } from '../transcripts/transcripts-slice';
import {
  selectLiveEntries,
  selectOpenSessionTranscript,
  selectVisibleEntries,
} from './caption-selectors';
import { screenCleared } from './captions-slice';

/** Time since the open session's start. Setting the phone's clock does not affect it. */
export function getSessionTimeMs(): AppThunk<number> {
  return (_dispatch, getState, { clock }) => {
    const lastEntry = selectLiveEntries(getState()).at(-1);
    return Math.max(
      Math.round(clock.getMonotonicMs() - getState().captions.sessionOriginMs),
      lastEntry === undefined ? 0 : getEntryEndMs(lastEntry),
    );
  };
}

/** Returns false if no session is open: the reply then belongs to no conversation. */
export function addTypedReply(text: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const transcript = selectOpenSessionTranscript(getState());
    if (transcript === undefined) {
      return false;
    }
    const nowMs = dispatch(getSessionTimeMs());
    const entry = createSegment({
      id: uuid.v4(),
      text,
      startMs: nowMs,
      endMs: nowMs,
      isTyped: true,
    });
    dispatch(entryAdded({ sessionId: transcript.session.id, entry }));
    return true;
  };
}

/** Does nothing unless captions are listening. */
export function addSoundTag(detection: Sound & { id: string }): AppThunk {
  return (dispatch, getState) => {
    const transcript = selectOpenSessionTranscript(getState());
    if (transcript && getState().captions.status === 'listening') {
      dispatch(
        entryAdded({
          sessionId: transcript.session.id,
          entry: {
            kind: 'soundTag',
            id: detection.id,
            ...pickSound(detection),
            startMs: dispatch(getSessionTimeMs()),
          },
        }),
      );
    }
  };
}

/** Does nothing on an empty screen, so that a second tap keeps the first one's undo. */
export function clearScreen(): AppThunk {
  return (dispatch, getState) => {
    if (selectVisibleEntries(getState()).length > 0) {
      const entryIds = selectLiveEntries(getState()).map(({ id }) => id);
      dispatch(screenCleared(entryIds));
    }
  };
}
