import type { UnknownAction } from '@reduxjs/toolkit';
import type { CancelTimeout } from '../../../services/clock';
import type { Feature, RootState } from '../../../store/types';
import { sessionDeleted, sessionSaved } from '../transcripts-slice';
import { queryChanged } from './history-slice';
import { deleteSharedFiles, loadHistory } from './history-thunks';

/** A query in progress cannot be cancelled, so one per keystroke would delay the last. */
export const SEARCH_DEBOUNCE_MS = 150;

function hasSavedTranscriptChanged(
  { transcripts }: RootState,
  previousState: RootState,
): boolean {
  return Object.entries(previousState.transcripts).some(
    ([id, previous]) =>
      previous?.session.status === 'saved' &&
      id in transcripts &&
      transcripts[id] !== previous,
  );
}

function isHistoryOutdated(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  const haveFailedWritesSucceeded =
    previousState.app.hasWriteFailed && !state.app.hasWriteFailed;
  return (
    sessionSaved.match(action) ||
    sessionDeleted.match(action) ||
    haveFailedWritesSucceeded ||
    hasSavedTranscriptChanged(state, previousState)
  );
}

/** Keeps the list current. It follows `transcriptsFeature`, whose writes are then already queued. */
export const historyFeature: Feature = {
  registerListeners({ dispatch, getState, startListening, context }) {
    function reloadShownHistory(): void {
      if (getState().history.status !== 'idle') {
        dispatch(loadHistory());
      }
    }

    let cancelSearch: CancelTimeout | undefined;
    startListening({
      actionCreator: queryChanged,
      effect: () => {
        cancelSearch?.();
        cancelSearch = context.clock.setTimeout(
          reloadShownHistory,
          SEARCH_DEBOUNCE_MS,
        );
      },
    });

    startListening({
      predicate: isHistoryOutdated,
      effect: reloadShownHistory,
    });
  },

  loadRecords: deleteSharedFiles(),
};
