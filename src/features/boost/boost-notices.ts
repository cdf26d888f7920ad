import { t } from '../../i18n';
import { notifyUser } from '../../notifications/notify-user';
import { refreshPermissions } from '../../permissions/permission-thunks';
import { runBestEffort } from '../../services/best-effort';
import { listenForChange } from '../../store/listen-for-change';
import type { AppThunk, FeatureApi } from '../../store/types';
import type { StopReason } from './boost-slice';

const NOTIFICATION_ID = 'boost';

interface NoticeText {
  title: string;
  body: string;
}

export function getStopText(
  reason: StopReason,
  isStartFailure: boolean,
): NoticeText {
  return {
    title: t(isStartFailure ? 'boost.startFailedTitle' : 'boost.stoppedTitle'),
    body: t(`boost.stopReasons.${reason}`),
  };
}

export function getHowlText(): NoticeText {
  return { title: t('boost.howl.title'), body: t('boost.howl.body') };
}

/** In the foreground `BoostBanner` shows the text, so only a screen reader needs it. */
function deliverNotice({ title, body }: NoticeText): AppThunk {
  return (dispatch, getState, { screenReader }) => {
    if (getState().app.isForeground) {
      screenReader.announceMessage(`${title}. ${body}`);
    } else {
      dispatch(
        notifyUser({
          id: NOTIFICATION_ID,
          channelId: 'other',
          title,
          body,
          isTimeSensitive: false,
          isAcknowledgeable: false,
        }),
      );
    }
  };
}

function deliverStopNotice(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().boost.stopReason === 'microphoneFailed') {
      // It changes the reason if the permission is the cause.
      await dispatch(refreshPermissions());
    }
    const { stopReason, isStartFailure } = getState().boost;
    if (stopReason !== null) {
      dispatch(deliverNotice(getStopText(stopReason, isStartFailure)));
    }
  };
}

/** Tells the user when Boost stops or lowers its gain by itself, also in the background. */
export function registerBoostNotices(api: FeatureApi): void {
  const { dispatch, startListening, context } = api;

  startListening({
    predicate: (_action, { boost }, { boost: previous }) =>
      boost.stopReason !== null && previous.stopReason === null,
    effect: () => dispatch(deliverStopNotice()),
  });
  startListening({
    predicate: (_action, { boost }, { boost: previous }) =>
      boost.howlReductionDb > previous.howlReductionDb,
    effect: () => dispatch(deliverNotice(getHowlText())),
  });

  listenForChange(
    api,
    ({ boost }) => boost.stopReason !== null || boost.howlReductionDb > 0,
    hasNotice => {
      if (!hasNotice) {
        runBestEffort(context.diagnostics, 'boost.cancelNoticeFailed', () =>
          context.notifier.cancelNotifications([NOTIFICATION_ID]),
        );
      }
    },
  );
}
