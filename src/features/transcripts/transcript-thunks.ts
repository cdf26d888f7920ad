import type { AppThunk } from '../../store/types';
import { readTranscript } from './transcript-repository';
import { selectTranscript, transcriptLoaded } from './transcripts-slice';

/** Resolves to false if the session does not exist. Rejects if the database cannot be read. */
export function loadTranscript(sessionId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { database }) => {
    const isInMemory = () =>
      selectTranscript(getState(), sessionId) !== undefined;
    if (isInMemory()) {
      return true;
    }
    const transcript =
      getState().pendingWrites.changes[sessionId]?.current ??
      (await readTranscript(database, sessionId));
    const isDeleted = getState().pendingWrites.deletedIds.includes(sessionId);
    if (transcript !== null && !isDeleted && !isInMemory()) {
      dispatch(transcriptLoaded(transcript));
    }
    return isInMemory();
  };
}
