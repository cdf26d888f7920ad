import {
  ensurePermission,
  openSystemSettings,
} from '../../permissions/permission-thunks';
import { selectIsPermissionDenied } from '../../permissions/permissions-slice';
import { preferencesChanged } from '../preferences/preferences-slice';
import { runBestEffort } from '../../services/best-effort';
import type { PermissionName } from '../../services/permissions';
import type { AppThunk } from '../../store/types';
import { deliverAlert } from './alert-delivery';
import { createDetection } from './episodes';
import type { Sound } from './sound';

export function requestCriticalAlerts(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { notifier, diagnostics }) => {
    if (getState().permissions.notifications === 'granted') {
      await runBestEffort(
        diagnostics,
        'notification.criticalRequestFailed',
        () => notifier.requestCriticalAlerts(),
      );
    }
  };
}

/** Alerts stay off without the microphone, but work without notifications. */
export function enableAlerts(): AppThunk<Promise<void>> {
  return async dispatch => {
    if (await dispatch(ensurePermission('microphone'))) {
      dispatch(preferencesChanged({ alertsEnabled: true }));
      await dispatch(ensurePermission('notifications'));
      await dispatch(requestCriticalAlerts());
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
    const detection = createDetection(
      { ...sound, confidence: 1 },
      clock.getEpochMs(),
    );
    dispatch(deliverAlert(detection, { isTest: true }));
  };
}
