import type { UnknownAction } from '@reduxjs/toolkit';
import type { CancelTimeout } from '../../../services/clock';
import { launchFinished } from '../../../store/app-slice';
import type { Feature, RootState } from '../../../store/types';
import { writeFinished, writeQueued } from '../storage/pending-writes-slice';
import { conversionFinished } from '../storage/storage-thunks';
import { sessionDeleted } from '../transcripts-slice';
import { queryChanged } from './history-slice';
import { deleteSharedFiles, loadHistory } from './history-thunks';

/** A query in progress cannot be cancelled, so one per keystroke would delay the last. */
export const SEARCH_DEBOUNCE_MS = 150;

/** A change is read from the pending writes once it is queued, and from the database once it is written. */
function isHistoryOutdated(action: UnknownAction, state: RootState): boolean {
  if (writeQueued.match(action)) {
    return action.payload.current.session.status !== 'recording';
  }
  if (writeFinished.match(action)) {
    const { id, status } = action.payload.session;
    return status !== 'recording' && !(id in state.pendingWrites.changes);
  }
  return sessionDeleted.match(action) || conversionFinished.match(action);
}

/** Keeps the list current, and removes the files that sharing left before this launch. */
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

    startListening({
      actionCreator: launchFinished,
      effect: () => dispatch(deleteSharedFiles()),
    });
  },
};
