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

/** Repeats a warning until the user acknowledges it or its problem ends. */
export function registerWarnings(api: FeatureApi): void {
  const { dispatch, startListening, context } = api;
  const { clock, notifier } = context;
  let cancelRepetition: CancelTimeout | undefined;

  function removeNotification(): void {
    dispatch(cancelNotifications([WARNING_NOTIFICATION_ID]));
  }

  // Removes a warning that the previous process left behind.
  startListening({
    actionCreator: monitoringStarted,
    effect: removeNotification,
  });

  listenForChange(api, selectWarning, problem => {
    cancelRepetition?.();
    if (problem === null) {
      removeNotification();
      return;
    }
    // The first warning has no delay: iOS can suspend the app as soon as its capture is interrupted.
    cancelRepetition = startRepeatingTask(
      clock,
      WARNING_REPEAT_INTERVAL_MS,
      () => dispatch(notifyUser(createWarningNotification(problem))),
    );
  });

  notifier.on('acknowledged', notificationId => {
    if (notificationId === WARNING_NOTIFICATION_ID) {
      dispatch(warningAcknowledged());
    }
  });
}
