import { readTranscript } from './transcript-repository';
import type { AppThunk } from '../../store/types';
import { selectTranscript, transcriptLoaded } from './transcripts-slice';

/** Resolves to false if the session does not exist. Rejects if the database cannot be read. */
export function loadTranscript(sessionId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { database, writeQueue }) => {
    const isInMemory = () =>
      selectTranscript(getState(), sessionId) !== undefined;
    if (isInMemory()) {
      return true;
    }
    await writeQueue.flushWrites();
    const transcript = await readTranscript(database, sessionId);
    if (transcript !== null && !isInMemory()) {
      dispatch(transcriptLoaded(transcript));
    }
    return isInMemory();
  };
}
