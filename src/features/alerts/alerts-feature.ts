import { readSettings } from '../../storage/stored-settings';
import { persistSettings } from '../../store/persist-settings';
import type { Feature } from '../../store/types';
import { registerAlertDelivery } from './alert-delivery';
import { STORED_ALERT_SETTINGS } from './alert-settings';
import { alertSettingsLoaded } from './alert-settings-slice';
import { disableAlerts } from './alert-thunks';
import {
  loadCustomSounds,
  registerCustomSounds,
} from './custom-sounds/custom-sounds-setup';
import { enrollmentClosed } from './custom-sounds/enrollment-slice';
import { checkDelivery, registerDeliveryChecks } from './delivery-check';
import { loadDetections, persistDetections } from './detection-log';
import { registerMonitoring, releaseCapture } from './monitoring';
import { registerWarnings } from './monitoring-warnings';
import {
  registerPersistentAlerts,
  restorePendingAlerts,
} from './persistent-alerts';
import { registerPhoneTest } from './phone-test';
import { registerProcessWatchdog } from './process-watchdog';
import { registerTorch } from './screen-flash';
import { registerSnoozeActions } from './snooze';

export const alertsFeature: Feature = {
  registerListeners(api) {
    persistSettings(
      api,
      STORED_ALERT_SETTINGS.key,
      state => state.alerts.settings,
    );
    persistDetections(api);
    registerMonitoring(api);
    registerAlertDelivery(api);
    registerWarnings(api);
    registerProcessWatchdog(api);
    registerPersistentAlerts(api);
    registerTorch(api);
    registerSnoozeActions(api);
    registerDeliveryChecks(api);
    registerPhoneTest(api);
    registerCustomSounds(api);
  },

  /** Monitoring resumes here, so it depends on neither the database nor the custom sounds. */
  async loadSettings(dispatch, _getState, context) {
    // Queues the creation of the channels ahead of the first notification.
    dispatch(checkDelivery());
    const settings = await readSettings(context, STORED_ALERT_SETTINGS);
    dispatch(alertSettingsLoaded(settings));
    await dispatch(restorePendingAlerts());
    await dispatch(loadCustomSounds());
  },

  loadRecords: loadDetections(),

  async shutDown(dispatch) {
    dispatch(enrollmentClosed());
    dispatch(disableAlerts());
    await dispatch(releaseCapture());
  },
};
