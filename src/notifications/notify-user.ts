import type { LocalNotification } from '../services/alert-services';
import { runBestEffort } from '../services/best-effort';
import { VIBRATION_PATTERNS } from '../services/vibration-patterns';
import type { AppThunk, RootState, StoreContext } from '../store/types';

/** The system chooses the sound and does not report its length. Default sounds are shorter. */
const NOTIFICATION_SOUND_DURATION_MS = 2_000;

/** Whether an unacknowledged alarm is vibrating, which any new vibration would cut short. */
export function selectIsAlarmVibrating({ alerts }: RootState): boolean {
  return alerts.active.alarms.some(
    ({ type, isTest }) => !isTest && alerts.settings.rules[type].vibrate,
  );
}

/** Shows `notification`, and announces it to a screen reader. */
function postNotification(
  { notifier, screenReader, soundClassifier, diagnostics }: StoreContext,
  notification: LocalNotification,
): void {
  const { channelId, title, body } = notification;
  if (channelId !== 'silent') {
    soundClassifier.reportOwnNoise(NOTIFICATION_SOUND_DURATION_MS);
  }
  runBestEffort(diagnostics, 'notification.showFailed', () =>
    notifier.showNotification(notification),
  );
  runBestEffort(diagnostics, 'screenReader.announceFailed', () =>
    screenReader.announceMessage(`${title}. ${body}`),
  );
}

/**
 * Plays the pattern of the notification's channel. Unlike the channel's own
 * vibration, it needs no notification permission and works in silent mode.
 */
function playVibration(
  { haptics, diagnostics }: StoreContext,
  { channelId, isTimeSensitive }: LocalNotification,
): void {
  if (channelId !== 'silent') {
    runBestEffort(diagnostics, 'vibration.playFailed', () =>
      haptics.playPattern(VIBRATION_PATTERNS[channelId], isTimeSensitive),
    );
  }
}

/** Vibrates and posts `notification`. Only an alarm may replace the vibration of an alarm. */
export function notifyUser(notification: LocalNotification): AppThunk {
  return (_dispatch, getState, context) => {
    if (
      notification.channelId === 'alarm' ||
      !selectIsAlarmVibrating(getState())
    ) {
      playVibration(context, notification);
    }
    postNotification(context, notification);
  };
}
