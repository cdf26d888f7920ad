import { isReturnToForeground } from '../store/app-slice';
import type { Feature } from '../store/types';
import { refreshPermissions } from './permission-thunks';
import { systemSettingsOpened } from './permissions-slice';

export const permissionsFeature: Feature = {
  registerListeners({ dispatch, startListening }) {
    let hasOpenedSettings = false;
    startListening({
      actionCreator: systemSettingsOpened,
      effect: () => {
        hasOpenedSettings = true;
      },
    });
    startListening({
      predicate: isReturnToForeground,
      effect: () => {
        dispatch(
          refreshPermissions({ isAfterSystemSettings: hasOpenedSettings }),
        );
        hasOpenedSettings = false;
      },
    });
  },

  loadSettings: refreshPermissions(),
};
