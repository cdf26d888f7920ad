import { t } from '../../i18n';
import type { LocalNotification } from '../../services/alert-services';
import type { AlertKey, SoundAlert } from './active-alerts-slice';
import {
  formatPercentage,
  getAlertAdvice,
  getAlertBody,
  getAlertTitle,
} from './alert-texts';
import type { MonitoringProblem } from './monitoring-slice';
import { getSoundDefinition } from './sound-catalog';
import { isAlarmType, isUrgentSound, type SoundRule } from './sound-rules';

export const WARNING_NOTIFICATION_ID = 'warning';
export const BATTERY_NOTIFICATION_ID = 'battery';
export const TEST_NOTIFICATION_ID = 'test';

export function getNotificationId({ type, isTest }: AlertKey): string {
  return isTest ? TEST_NOTIFICATION_ID : type;
}

export function createAlertNotification(
  alert: SoundAlert,
  rule: SoundRule,
  nowEpochMs: number,
): LocalNotification {
  const { type, isTest, isPersistent } = alert;
  const isUrgent = isUrgentSound(type, rule);
  return {
    id: getNotificationId(alert),
    channelId: rule.vibrate ? getSoundDefinition(type).vibration : 'silent',
    title: getAlertTitle(alert),
    body: [getAlertBody(alert, nowEpochMs), getAlertAdvice(alert)]
      .filter(Boolean)
      .join('. '),
    isTimeSensitive: isUrgent,
    isAcknowledgeable: isPersistent,
    isSnoozable: !isTest && !isAlarmType(type),
    isUrgent,
    isFullScreen: isPersistent,
    isCritical: isPersistent && isAlarmType(type),
  };
}

export function createBatteryNotification(level: number): LocalNotification {
  return {
    id: BATTERY_NOTIFICATION_ID,
    channelId: 'status',
    title: t('alerts.batteryLevel', { percentage: formatPercentage(level) }),
    body: t('alerts.delivery.lowBattery.body'),
    isTimeSensitive: true,
    isAcknowledgeable: false,
  };
}

export function createWarningNotification(
  problem: MonitoringProblem,
): LocalNotification {
  return {
    id: WARNING_NOTIFICATION_ID,
    channelId: 'status',
    title: t(`alerts.problems.${problem}.title`),
    body: t(`alerts.problems.${problem}.body`),
    isTimeSensitive: true,
    isAcknowledgeable: true,
  };
}

export function createWatchdogNotification(id: string): LocalNotification {
  return {
    id,
    channelId: 'status',
    title: t('alerts.watchdog.title'),
    body: t('alerts.watchdog.body'),
    isTimeSensitive: true,
    isAcknowledgeable: false,
  };
}
