import { readSettings } from '../../storage/stored-settings';
import { persistSettings } from '../../store/persist-settings';
import type { Feature } from '../../store/types';
import { STORED_PREFERENCES } from './preferences';
import { preferencesChanged } from './preferences-slice';

export const preferencesFeature: Feature = {
  registerListeners(api) {
    persistSettings(api, STORED_PREFERENCES.key, state => state.preferences);
  },

  async loadSettings(dispatch, _getState, context) {
    const preferences = await readSettings(context, STORED_PREFERENCES);
    dispatch(preferencesChanged(preferences));
  },
};
