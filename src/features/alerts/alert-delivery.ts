import { createAction } from '@reduxjs/toolkit';
import type { SoundId } from './sound';
import { selectRule } from './alert-selectors';
import type { CancelTimeout } from '../../services/clock';
import type { FeatureApi } from '../../store/types';
import {
  alarmAcknowledged,
  alarmRaised,
  bannerRaised,
  type SoundAlert,
} from './active-alerts-slice';
import { notifyUser } from '../../notifications/notify-user';
import { flashScreen } from './screen-flash';
import { runBestEffort } from '../../services/best-effort';
import { monitoringStopped } from './monitoring-slice';
import {
  ALERT_NOTIFICATION_IDS,
  createAlertNotification,
  getNotificationId,
} from './notifications';
import { startRepeatingTask } from '../../services/repeating-task';
import { isAlarmType } from './sound-rules';

const ALARM_REPEAT_INTERVAL_MS = 10_000;
/** For this long after its acknowledgement, an alarm type is an ordinary alert. */
const ACKNOWLEDGEMENT_DURATION_MS = 120_000;

export const alertFired = createAction<SoundAlert>('alerts/alertFired');

class AlertDelivery {
  private readonly alarmRepetitions = new Map<SoundId, CancelTimeout>();
  private readonly acknowledgementTimesMs = new Map<SoundId, number>();

  constructor(private readonly api: FeatureApi) {}

  deliverAlert(alert: SoundAlert): void {
    const { dispatch, getState } = this.api;
    if (selectRule(getState(), alert.type).flash) {
      dispatch(flashScreen());
    }
    if (!this.isAlarm(alert)) {
      dispatch(bannerRaised(alert));
      this.postAlert(alert, false);
      return;
    }
    dispatch(alarmRaised(alert));
    if (alert.isTest) {
      this.postAlert(alert, true);
    } else if (!this.alarmRepetitions.has(alert.type)) {
      this.repeatAlarm(alert.type);
    }
  }

  endAlarm(alarm: SoundAlert): void {
    const { clock, haptics, notifier, diagnostics } = this.api.context;
    if (!alarm.isTest) {
      this.alarmRepetitions.get(alarm.type)?.();
      this.alarmRepetitions.delete(alarm.type);
      this.acknowledgementTimesMs.set(alarm.type, clock.getMonotonicMs());
    }
    runBestEffort(diagnostics, 'vibration.cancelFailed', () =>
      haptics.cancelVibration(),
    );
    runBestEffort(diagnostics, 'notification.cancelFailed', () =>
      notifier.cancelNotifications([getNotificationId(alarm)]),
    );
  }

  endAllAlerts(): void {
    const { haptics, notifier, diagnostics } = this.api.context;
    this.alarmRepetitions.forEach(cancelRepetition => cancelRepetition());
    this.alarmRepetitions.clear();
    this.acknowledgementTimesMs.clear();
    runBestEffort(diagnostics, 'vibration.cancelFailed', () =>
      haptics.cancelVibration(),
    );
    runBestEffort(diagnostics, 'notification.cancelFailed', () =>
      notifier.cancelNotifications(ALERT_NOTIFICATION_IDS),
    );
  }

  private isAlarm({ type, isTest }: SoundAlert): boolean {
    const elapsedMs =
      this.api.context.clock.getMonotonicMs() -
      (this.acknowledgementTimesMs.get(type) ?? -Infinity);
    return (
      isAlarmType(type) && (isTest || elapsedMs >= ACKNOWLEDGEMENT_DURATION_MS)
    );
  }

  private repeatAlarm(alarmType: SoundId): void {
    const { context, getState } = this.api;
    const cancelRepetition = startRepeatingTask(
      context.clock,
      ALARM_REPEAT_INTERVAL_MS,
      () => {
        // The store holds the newest detection of a continuing alarm.
        const { alarms } = getState().alerts.active;
        const alarm = alarms.find(({ type }) => type === alarmType);
        if (alarm !== undefined) {
          this.postAlert(alarm, true);
        }
      },
    );
    this.alarmRepetitions.set(alarmType, cancelRepetition);
  }

  private postAlert(alert: SoundAlert, isAlarm: boolean): void {
    const { dispatch, getState } = this.api;
    const rule = selectRule(getState(), alert.type);
    dispatch(notifyUser(createAlertNotification(alert, rule, isAlarm)));
  }
}

/** Delivers each alert by flash, vibration, notification, and banner or alarm screen. */
export function registerAlertDelivery(api: FeatureApi): void {
  const { dispatch, getState, startListening, context } = api;
  const delivery = new AlertDelivery(api);

  startListening({
    actionCreator: alertFired,
    effect: ({ payload: alert }) => delivery.deliverAlert(alert),
  });
  startListening({
    actionCreator: alarmAcknowledged,
    effect: ({ payload: alarm }) => delivery.endAlarm(alarm),
  });
  startListening({
    actionCreator: monitoringStopped,
    effect: () => delivery.endAllAlerts(),
  });

  context.notifier.on('acknowledged', notificationId => {
    const alarm = getState().alerts.active.alarms.find(
      candidate => getNotificationId(candidate) === notificationId,
    );
    if (alarm !== undefined) {
      dispatch(alarmAcknowledged(alarm));
    }
  });
  context.haptics.on('vibrationStarted', durationMs =>
    context.soundClassifier.reportOwnNoise(durationMs),
  );
}
