import { notifyUser } from '../../notifications/notify-user';
import { runBestEffort } from '../../services/best-effort';
import { relaunchStarted } from '../../store/app-slice';
import { t } from '../../i18n';
import type { AppThunk, FeatureApi } from '../../store/types';
import {
  captionsStopped,
  recognitionStarted,
  type CaptionProblem,
} from './captions-slice';

const NOTIFICATION_ID = 'captions';

type WarningReason = 'paused' | CaptionProblem;

function getWarningTitle(reason: WarningReason): string {
  return reason === 'paused'
    ? t('listen.notice.pausedTitle')
    : t('listen.notice.recognizerFailedTitle');
}

function getWarningBody(reason: WarningReason): string {
  return reason === 'paused' || reason === 'recognizerFailed'
    ? t(`listen.notice.${reason}`)
    : t(`listen.notice.${reason}Title`);
}

/** Tells a user who is not looking at the Listen screen that speech is no longer captioned. */
export function showCaptionWarning(reason: WarningReason): AppThunk {
  return notifyUser({
    id: NOTIFICATION_ID,
    channelId: 'status',
    title: getWarningTitle(reason),
    body: getWarningBody(reason),
    isTimeSensitive: true,
    isAcknowledgeable: false,
  });
}

/** Removes the warning when captions run again, or the user ends them. */
export function registerWarningRemoval({
  startListening,
  context: { notifier, diagnostics },
}: FeatureApi): void {
  startListening({
    predicate: action =>
      recognitionStarted.match(action) ||
      (captionsStopped.match(action) && action.payload === null) ||
      relaunchStarted.match(action),
    effect: () =>
      runBestEffort(diagnostics, 'captions.warningCancelFailed', () =>
        notifier.cancelNotifications([NOTIFICATION_ID]),
      ),
  });
}
