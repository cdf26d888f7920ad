import { eraseTranscript } from './transcript-repository';
import { createTranscriptStatements } from './transcript-statements';
import type { Feature } from '../../store/types';
import { sessionDeleted, transcriptLoaded } from './transcripts-slice';

/** Writes every change to a transcript as it happens. */
export const transcriptsFeature: Feature = {
  registerListeners({ startListening, context: { database, writeQueue } }) {
    startListening({
      predicate: (action, state, previousState) =>
        state.transcripts !== previousState.transcripts &&
        !transcriptLoaded.match(action),
      effect: (_action, { getState, getOriginalState }) => {
        const previousTranscripts = getOriginalState().transcripts;
        for (const [id, current] of Object.entries(getState().transcripts)) {
          const statements = current
            ? createTranscriptStatements(previousTranscripts[id], current)
            : [];
          if (statements.length > 0) {
            writeQueue.enqueueWrite(id, () =>
              database.executeBatch(statements),
            );
          }
        }
      },
    });

    startListening({
      actionCreator: sessionDeleted,
      effect: ({ payload: { sessionId } }) => {
        writeQueue.cancelWrites(sessionId);
        writeQueue.enqueueWrite(sessionId, () =>
          eraseTranscript(database, sessionId),
        );
      },
    });
  },
};
