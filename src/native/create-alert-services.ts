import { AlertDevice } from '@saylight/audio-engine';
import { createNanoEvents } from 'nanoevents';

import {
  UNRESTRICTED_SETTINGS,
  type AlertDisplay,
  type AlertDisplayEvents,
  type AlertServices,
  type SystemSettings,
} from '../services/alert-services';
import type { Diagnostics } from '../services/diagnostics/diagnostics';
import { PriorityHaptics } from '../services/priority-haptics';
import { createNotifier } from './create-notifier';
import { createVibrator } from './create-vibrator';
import { deviceClock } from './device-clock';

function createAlertDisplay(diagnostics: Diagnostics): AlertDisplay {
  const emitter = createNanoEvents<AlertDisplayEvents>();
  AlertDevice.onUserAction(({ type }) => {
    if (type === 'lockScreenAcknowledged') {
      emitter.emit(type);
    }
  });
  AlertDevice.onTorchFailed(({ reason }) =>
    diagnostics.recordEvent('torch.cameraFailed', { reason }),
  );
  return {
    on: (event, listener) => emitter.on(event, listener),
    startTorch: phaseMs => AlertDevice.startTorch(phaseMs),
    stopTorch: () => AlertDevice.stopTorch(),
    wakeScreen: durationMs => AlertDevice.wakeScreen(durationMs),
    setLockScreenAlarm: alarm =>
      AlertDevice.setLockScreenAlarm(
        alarm.title,
        alarm.body,
        alarm.buttonLabel,
        alarm.backgroundColor,
        alarm.buttonDelayMs,
      ),
    clearLockScreenAlarm: () => AlertDevice.clearLockScreenAlarm(),
  };
}

function createSystemSettings(): SystemSettings {
  return {
    getDeliverySettings: async () => ({
      ...UNRESTRICTED_SETTINGS,
      ...(await AlertDevice.getDeliverySettings()),
    }),
    async getBatteryStatus() {
      const status = await AlertDevice.getBatteryStatus();
      return status.level < 0 ? null : status;
    },
    openPage: page => AlertDevice.openSettings(page),
  };
}

/**
 * Call it once, while the entry file is evaluated: it registers Notifee's
 * background event handler, which Android runs with no screen mounted.
 */
export function createAlertServices(diagnostics: Diagnostics): AlertServices {
  return {
    haptics: new PriorityHaptics(createVibrator(), deviceClock),
    notifier: createNotifier(deviceClock, listener =>
      AlertDevice.onUserAction(({ type }) => {
        if (type === 'stopRequested') {
          listener();
        }
      }),
    ),
    alertDisplay: createAlertDisplay(diagnostics),
    systemSettings: createSystemSettings(),
  };
}
