import type { CancelTimeout } from '../../../services/clock';
import { startRepeatingTask } from '../../../services/repeating-task';
import { isReturnToForeground } from '../../../store/app-slice';
import { listenForChange } from '../../../store/listen-for-change';
import type { Feature, FeatureApi, RootState } from '../../../store/types';
import { chooseLanguage, refreshLanguages } from './language-thunks';
import {
  selectIsDownloadPending,
  selectRequestedLanguage,
} from './languages-slice';

/** Android 13 reports a download's progress only through the language list. */
export const DOWNLOAD_POLL_INTERVAL_MS = 2_000;

/** A running conversation keeps its language, and its recognizer is not queried. */
function selectShouldPoll(state: RootState): boolean {
  return (
    state.app.isForeground &&
    state.captions.status === 'idle' &&
    selectIsDownloadPending(state)
  );
}

function selectDownloadedTag(state: RootState): string | null {
  const language = selectRequestedLanguage(state);
  return language?.status === 'installed' && state.captions.status === 'idle'
    ? language.tag
    : null;
}

function followDownloads(api: FeatureApi): void {
  const { dispatch, context } = api;
  let stopPolling: CancelTimeout | null = null;
  listenForChange(api, selectShouldPoll, shouldPoll => {
    stopPolling?.();
    stopPolling = shouldPoll
      ? startRepeatingTask(context.clock, DOWNLOAD_POLL_INTERVAL_MS, () =>
          dispatch(refreshLanguages()),
        )
      : null;
  });
  listenForChange(api, selectDownloadedTag, tag => {
    if (tag !== null) {
      dispatch(chooseLanguage(tag));
    }
  });
}

export const languagesFeature: Feature = {
  registerListeners(api) {
    api.startListening({
      predicate: isReturnToForeground,
      effect: () => api.dispatch(refreshLanguages()),
    });
    followDownloads(api);
  },

  async loadSettings(dispatch) {
    // The speech service can take seconds to answer, and the first frame does not need it.
    dispatch(refreshLanguages());
  },
};
