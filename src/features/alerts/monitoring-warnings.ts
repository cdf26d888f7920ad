import type { CancelTimeout } from '../../services/clock';
import type { FeatureApi } from '../../store/types';
import {
  cancelNotifications,
  notifyUser,
} from '../../notifications/notify-user';
import { selectWarning } from './alert-selectors';
import { listenForChange } from '../../store/listen-for-change';
import { monitoringStarted, warningAcknowledged } from './monitoring-slice';
import {
  createWarningNotification,
  WARNING_NOTIFICATION_ID,
} from './notifications';
import { startRepeatingTask } from '../../services/repeating-task';

const WARNING_REPEAT_INTERVAL_MS = 30_000;
/** iOS suspends a background app about 20 s after its capture has failed. */
const PRE_SUSPENSION_DELAYS_MS = [6_000, 12_000];

/** Repeats a warning until the user acknowledges it or its problem ends. */
export function registerWarnings(api: FeatureApi): void {
  const { dispatch, getState, startListening, context } = api;
  const { clock, deviceInfo, notifier } = context;
  let cancellations: CancelTimeout[] = [];

  function removeNotification(): void {
    dispatch(cancelNotifications([WARNING_NOTIFICATION_ID]));
  }

  // Removes a warning that the previous process posted.
  startListening({
    actionCreator: monitoringStarted,
    effect: removeNotification,
  });

  listenForChange(api, selectWarning, problem => {
    cancellations.forEach(cancelTimeout => cancelTimeout());
    if (problem === null) {
      removeNotification();
      return;
    }
    const postWarning = () =>
      dispatch(notifyUser(createWarningNotification(problem)));
    const isSuspensionDue =
      deviceInfo.platform === 'ios' &&
      problem === 'failed' &&
      !getState().app.isForeground;
    cancellations = [
      // The first warning has no delay: iOS can suspend the app as soon as its capture is interrupted.
      startRepeatingTask(clock, WARNING_REPEAT_INTERVAL_MS, postWarning),
      ...(isSuspensionDue ? PRE_SUSPENSION_DELAYS_MS : []).map(delayMs =>
        clock.setTimeout(postWarning, delayMs),
      ),
    ];
  });

  notifier.on('acknowledged', notificationId => {
    if (notificationId === WARNING_NOTIFICATION_ID) {
      dispatch(warningAcknowledged());
    }
  });
}
