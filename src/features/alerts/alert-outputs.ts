import type { AppThunk, StoreContext } from '../../store/types';
import { flashEnded, flashStarted } from './active-alerts-slice';
import { selectIsAlarmVibrating } from './alert-selectors';
import type { LocalNotification } from '../../services/alert-services';
import { runBestEffort } from '../../services/best-effort';
import { VIBRATION_PATTERNS } from './vibration-patterns';

/** The system chooses the sound and does not report its length. Default sounds are shorter. */
const NOTIFICATION_SOUND_DURATION_MS = 2_000;

/** The screen is white for one phase and black for the next: under two flashes per second. */
export const FLASH_PHASE_MS = 300;
export const FLASH_DURATION_MS = 6 * FLASH_PHASE_MS;

/** Shows `notification`, and announces it to a screen reader. */
function postNotification(
  { notifier, screenReader, soundClassifier }: StoreContext,
  notification: LocalNotification,
): void {
  const { channelId, title, body } = notification;
  if (channelId !== 'silent') {
    soundClassifier.reportOwnNoise(NOTIFICATION_SOUND_DURATION_MS);
  }
  runBestEffort(() => notifier.showNotification(notification));
  runBestEffort(() => screenReader.announceMessage(`${title}. ${body}`));
}

/**
 * Plays the pattern of the notification's channel. Unlike the channel's own
 * vibration, it needs no notification permission and works in silent mode.
 */
function playVibration(
  { haptics }: StoreContext,
  { channelId, isTimeSensitive }: LocalNotification,
): void {
  if (channelId !== 'silent') {
    runBestEffort(() =>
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

/** Simultaneous alerts share one flash. The red alarm screen never flashes. */
export function flashScreen(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { app, alerts } = getState();
    const { isFlashing, alarms } = alerts.active;
    if (app.isForeground && !isFlashing && alarms.length === 0) {
      dispatch(flashStarted());
      clock.setTimeout(() => dispatch(flashEnded()), FLASH_DURATION_MS);
    }
  };
}
