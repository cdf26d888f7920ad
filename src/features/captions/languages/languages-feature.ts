import { isReturnToForeground } from '../../../store/app-slice';
import type { Feature } from '../../../store/types';
import { refreshLanguages } from './language-thunks';

export const languagesFeature: Feature = {
  registerListeners({ dispatch, startListening }) {
    startListening({
      predicate: isReturnToForeground,
      effect: () => dispatch(refreshLanguages()),
    });
  },

  async loadSettings(dispatch) {
    // The speech service can take seconds to answer, and the first frame does not need it.
    dispatch(refreshLanguages());
  },
};
