import { readSettings } from '../../storage/stored-settings';
import { persistSettings } from '../../store/persist-settings';
import type { Feature } from '../../store/types';
import { STORED_PREFERENCES } from './preferences';
import { preferencesChanged } from './preferences-slice';

export const preferencesFeature: Feature = {
  registerListeners(api) {
    persistSettings(api, STORED_PREFERENCES.key, state => state.preferences);
  },

  async loadSettings(dispatch, _getState, { keyValueStore }) {
    const preferences = await readSettings(keyValueStore, STORED_PREFERENCES);
    dispatch(preferencesChanged(preferences));
  },
};
