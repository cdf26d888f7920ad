import { isReturnToForeground } from '../app/app-slice';
import type { Feature } from '../store/types';
import { refreshPermissions } from './permission-thunks';

export const permissionsFeature: Feature = {
  registerListeners({ dispatch, startListening }) {
    startListening({
      predicate: isReturnToForeground,
      effect: () => dispatch(refreshPermissions()),
    });
  },

  loadSettings: refreshPermissions(),
};
