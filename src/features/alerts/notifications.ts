import { SOUND_TYPES } from '../../audio/sounds/sound-classifier';
import { t } from '../../i18n';
import type { SoundAlert } from './active-alerts-slice';
import type { LocalNotification } from '../../services/alert-services';
import { getAlertBody, getAlertTitle } from './alert-texts';
import type { MonitoringProblem } from './monitoring-slice';
import { isEmergencyType, type SoundRule } from './sound-rules';
import { getSoundDefinition } from './sound-catalog';

export const WARNING_NOTIFICATION_ID = 'warning';
const TEST_NOTIFICATION_ID = 'test';
export const ALERT_NOTIFICATION_IDS = [...SOUND_TYPES, TEST_NOTIFICATION_ID];

export function getNotificationId({ type, isTest }: SoundAlert): string {
  return isTest ? TEST_NOTIFICATION_ID : type;
}

export function createAlertNotification(
  alert: SoundAlert,
  rule: SoundRule,
  isAcknowledgeable: boolean,
): LocalNotification {
  return {
    id: getNotificationId(alert),
    channelId: rule.vibrate
      ? getSoundDefinition(alert.type).vibration
      : 'silent',
    title: getAlertTitle(alert),
    body: getAlertBody(alert),
    isTimeSensitive: isEmergencyType(alert.type),
    isAcknowledgeable,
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
