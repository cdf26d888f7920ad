import type { LocalNotification } from '../services/alert-services';
import { runBestEffort } from '../services/best-effort';
import { VIBRATION_PATTERNS } from '../services/vibration-patterns';
import type { AppThunk } from '../store/types';

/** The system chooses the sound and does not report its length. Default sounds are shorter. */
const NOTIFICATION_SOUND_DURATION_MS = 2_000;
const SCREEN_WAKE_DURATION_MS = 10_000;

/** Vibrates, posts `notification` and announces it. A failing output does not stop the others. */
export function notifyUser(notification: LocalNotification): AppThunk {
  return (_dispatch, _getState, context) => {
    const { alertDisplay, diagnostics, haptics, notifier } = context;
    const { channelId, title, body, isUrgent = false } = notification;

    if (channelId !== 'silent') {
      // Unlike the channel's own vibration, this one needs no notification permission.
      runBestEffort(diagnostics, 'vibration.playFailed', () =>
        haptics.playPattern(VIBRATION_PATTERNS[channelId], isUrgent),
      );
      context.soundClassifier.reportOwnNoise(NOTIFICATION_SOUND_DURATION_MS);
    }
    runBestEffort(diagnostics, 'notification.showFailed', () =>
      notifier.showNotification(notification),
    );
    if (isUrgent) {
      runBestEffort(diagnostics, 'screen.wakeFailed', () =>
        alertDisplay.wakeScreen(SCREEN_WAKE_DURATION_MS),
      );
    }
    runBestEffort(diagnostics, 'screenReader.announceFailed', () =>
      context.screenReader.announceMessage(`${title}. ${body}`),
    );
  };
}

export function cancelNotifications(ids: string[]): AppThunk {
  return (_dispatch, _getState, { diagnostics, notifier }) => {
    runBestEffort(diagnostics, 'notification.cancelFailed', () =>
      notifier.cancelNotifications(ids),
    );
  };
}
