import {
  ensurePermission,
  openSystemSettings,
} from '../../permissions/permission-thunks';
import { selectIsPermissionDenied } from '../../permissions/permissions-slice';
import { preferencesChanged } from '../preferences/preferences-slice';
import type { PermissionName } from '../../services/permissions';
import type { AppThunk } from '../../store/types';
import { alertFired } from './alert-delivery';
import { createDetection } from './monitoring';
import type { Sound } from './sound';

/** Alerts stay off without the microphone, but work without notifications. */
export function enableAlerts(): AppThunk<Promise<void>> {
  return async dispatch => {
    if (await dispatch(ensurePermission('microphone'))) {
      dispatch(preferencesChanged({ alertsEnabled: true }));
      await dispatch(ensurePermission('notifications'));
    }
  };
}

export function disableAlerts(): AppThunk {
  return dispatch => {
    dispatch(preferencesChanged({ alertsEnabled: false }));
  };
}

/** Shows the system prompt, or the system settings once the prompt has been refused. */
export function restorePermission(
  name: PermissionName,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsPermissionDenied(getState(), name)) {
      await dispatch(openSystemSettings());
    } else {
      await dispatch(ensurePermission(name));
    }
  };
}

/** Delivers one alert by the rule of `sound`, with no log entry and no cooldown. */
export function testAlert(sound: Sound): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const detection = createDetection({ ...sound, confidence: 1 }, clock);
    dispatch(alertFired({ ...detection, isTest: true }));
  };
}
