import { runBestEffort } from '../../services/best-effort';
import {
  isReturnToForeground,
  launchFinished,
  writeFailureChanged,
} from '../../store/app-slice';
import type { Feature } from '../../store/types';
import { registerSoundTagRenaming } from './sound-tag-renaming';
import { storageShutDown } from './storage/pending-writes-slice';
import {
  maintainStorage,
  queueErasure,
  queueWrite,
  retryFailedErasures,
} from './storage/storage-thunks';
import type { Transcript } from './transcript-records';
import { sessionDeleted, transcriptLoaded } from './transcripts-slice';

function hasStoredFieldChanged(
  previous: Transcript | undefined,
  current: Transcript,
): boolean {
  return (
    current.session !== previous?.session ||
    current.speakers !== previous.speakers ||
    current.entries !== previous.entries
  );
}

/** Writes every change to a transcript as it happens. */
export const transcriptsFeature: Feature = {
  registerListeners(api) {
    const { dispatch, startListening } = api;
    const { diagnostics } = api.context;
    registerSoundTagRenaming(api);

    startListening({
      predicate: (action, state, previousState) =>
        state.transcripts !== previousState.transcripts &&
        !transcriptLoaded.match(action),
      effect: (_action, { getState, getOriginalState }) => {
        const previousTranscripts = getOriginalState().transcripts;
        for (const [id, current] of Object.entries(getState().transcripts)) {
          const stored = previousTranscripts[id];
          if (current && hasStoredFieldChanged(stored, current)) {
            dispatch(queueWrite({ stored, current }));
          }
        }
      },
    });

    startListening({
      actionCreator: sessionDeleted,
      effect: ({ payload }) => dispatch(queueErasure(payload.sessionId)),
    });

    // The user may have freed space in another app, or a write has just shown that there is some.
    startListening({
      predicate: action =>
        isReturnToForeground(action) ||
        (writeFailureChanged.match(action) && !action.payload),
      effect: () => dispatch(retryFailedErasures()),
    });

    startListening({
      predicate: action =>
        launchFinished.match(action) && action.payload === 'ready',
      effect: () =>
        runBestEffort(diagnostics, 'transcripts.maintenanceFailed', () =>
          dispatch(maintainStorage()),
        ),
    });
  },

  async shutDown(dispatch) {
    dispatch(storageShutDown());
  },
};
