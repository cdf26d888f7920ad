import {
  cancelNotifications,
  notifyUser,
} from '../../notifications/notify-user';
import type { AppThunk, FeatureApi, RootState } from '../../store/types';
import {
  selectPendingAlerts,
  selectPersistentAlerts,
  selectSnoozeEndEpochMs,
} from './active-alert-selectors';
import {
  alertAcknowledged,
  alertRaised,
  alertRemoved,
  type AlertKey,
  type SoundAlert,
} from './active-alerts-slice';
import { selectRule, selectSounds } from './alert-selectors';
import type { Detection } from './detection-repository';
import { monitoringStopped } from './monitoring-slice';
import {
  createAlertNotification,
  getNotificationId,
  TEST_NOTIFICATION_ID,
} from './notifications';
import { flashScreen } from './screen-flash';
import type { SoundId } from './sound';
import { getSoundDefinition } from './sound-catalog';
import { isAlarmType } from './sound-rules';

/** For this long after its acknowledgement, a persistent sound is an ordinary alert. */
const ACKNOWLEDGEMENT_DURATION_MS = 120_000;
/** An alarm must be visible for this long before it can be acknowledged. */
export const MIN_ALARM_VISIBLE_MS = 1_500;

interface DeliveryOptions {
  isTest?: boolean;
  /** The same audio has just vibrated under another name. */
  hasVibrated?: boolean;
}

function selectIsRecentlyAcknowledged(
  { alerts }: RootState,
  type: SoundId,
  nowMs: number,
): boolean {
  const timeMs = alerts.active.acknowledgementTimesMs[type] ?? -Infinity;
  return nowMs - timeMs < ACKNOWLEDGEMENT_DURATION_MS;
}

export function postAlert(alert: SoundAlert, hasVibrated = false): AppThunk {
  return (dispatch, getState, { clock }) => {
    const rule = selectRule(getState(), alert.type);
    const vibrate = rule.vibrate && !hasVibrated;
    dispatch(
      notifyUser(
        createAlertNotification(
          alert,
          { ...rule, vibrate },
          clock.getEpochMs(),
        ),
      ),
    );
  };
}

/** Raises the card or alarm of `detection`, then flashes, vibrates and notifies by its rule. */
export function deliverAlert(
  detection: Detection,
  { isTest = false, hasVibrated = false }: DeliveryOptions = {},
): AppThunk {
  return (dispatch, getState, { clock, diagnostics }) => {
    const state = getState();
    const { type } = detection;
    const { flash, repeat } = selectRule(state, type);
    if (!isTest && selectSnoozeEndEpochMs(state, type) !== undefined) {
      return;
    }
    // A notification titled "Test" would make the real alarm look like one.
    if (isTest && state.alerts.active.alarms.some(alarm => !alarm.isTest)) {
      return;
    }
    const pendingAlert = selectPendingAlerts(state).find(
      alert => alert.type === type,
    );
    if (!isTest && pendingAlert !== undefined) {
      // It is already repeating, so only its time changes.
      dispatch(alertRaised({ ...pendingAlert, ...detection }));
      return;
    }

    const nowMs = clock.getMonotonicMs();
    const isPersistent =
      (isAlarmType(type) || repeat) &&
      (isTest || !selectIsRecentlyAcknowledged(state, type, nowMs));
    const alert = { ...detection, isTest, isPersistent, raisedTimeMs: nowMs };
    if (flash) {
      dispatch(flashScreen());
    }
    dispatch(alertRaised(alert));
    if (isPersistent) {
      // Android launches a full-screen intent for a new notification, but not for an update.
      dispatch(cancelNotifications([getNotificationId(alert)]));
    }
    if (isPersistent && isAlarmType(type) && !isTest) {
      // The alarm has replaced any test alarm.
      dispatch(cancelNotifications([TEST_NOTIFICATION_ID]));
    }
    dispatch(postAlert(alert, hasVibrated && !isPersistent));
    diagnostics.recordEvent(
      `alert.delivered.${getSoundDefinition(type).urgency}`,
      {
        isTest,
        isPersistent,
        isForeground: state.app.isForeground,
      },
    );
  };
}

export function acknowledgeAlert(alert: SoundAlert): AppThunk {
  return (dispatch, _getState, { clock, diagnostics }) => {
    dispatch(alertAcknowledged({ alert, timeMs: clock.getMonotonicMs() }));
    dispatch(cancelNotifications([getNotificationId(alert)]));
    if (alert.isPersistent) {
      diagnostics.recordEvent('alert.acknowledged');
    }
  };
}

/** Removes the card or alarm and its notification, without counting as an acknowledgement. */
export function withdrawAlert(key: AlertKey): AppThunk {
  return dispatch => {
    dispatch(alertRemoved(key));
    dispatch(cancelNotifications([getNotificationId(key)]));
  };
}

/** A heads-up notification appears over the screen in use, where a tap can be meant for another control. */
function acknowledgeNotification(alert: SoundAlert): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const { type, isTest, raisedTimeMs = -Infinity } = alert;
    const isUnreadAlarm =
      isAlarmType(type) &&
      !isTest &&
      clock.getMonotonicMs() - raisedTimeMs < MIN_ALARM_VISIBLE_MS;
    if (!isUnreadAlarm) {
      dispatch(acknowledgeAlert(alert));
    }
  };
}

export function registerAlertDelivery(api: FeatureApi): void {
  const { dispatch, getState, startListening, context } = api;

  startListening({
    actionCreator: monitoringStopped,
    effect: () => {
      const types = selectSounds(getState()).map(({ type }) => type);
      dispatch(cancelNotifications([...types, TEST_NOTIFICATION_ID]));
    },
  });

  context.notifier.on('acknowledged', notificationId => {
    selectPersistentAlerts(getState())
      .filter(alert => getNotificationId(alert) === notificationId)
      .forEach(alert => dispatch(acknowledgeNotification(alert)));
  });
  context.haptics.on('vibrationStarted', durationMs =>
    context.soundClassifier.reportOwnVibration(durationMs),
  );
}
