import { createSelector } from '@reduxjs/toolkit';
import { t } from '../../i18n';
import { createChannels } from '../../notifications/channels';
import {
  cancelNotifications,
  notifyUser,
} from '../../notifications/notify-user';
import { runBestEffort } from '../../services/best-effort';
import type { CancelTimeout } from '../../services/clock';
import { startRepeatingTask } from '../../services/repeating-task';
import { isReturnToForeground } from '../../store/app-slice';
import { listenForChange } from '../../store/listen-for-change';
import type { AppThunk, FeatureApi, RootState } from '../../store/types';
import { selectMonitoringMode } from './alert-selectors';
import { restorePermission } from './alert-thunks';
import {
  countLowBatteryLevels,
  DELIVERY_PROBLEMS,
  findDeliveryProblems,
  type DeliveryProblem,
} from './delivery-problems';
import { phoneStatusRead } from './monitoring-slice';
import {
  BATTERY_NOTIFICATION_ID,
  createBatteryNotification,
} from './notifications';

/** The battery drains, and a schedule starts Do Not Disturb, without the app changing state. */
const POLL_INTERVAL_MS = 60_000;

export const selectDeliveryProblems = createSelector(
  [
    ({ alerts }: RootState) => alerts.monitoring.phoneStatus,
    ({ permissions }: RootState) => permissions.notifications === 'granted',
  ],
  (status, canNotify) =>
    status ? findDeliveryProblems(status, canNotify) : [],
);

function selectLowBatteryCount(state: RootState): number {
  return selectMonitoringMode(state) === 'on'
    ? countLowBatteryLevels(
        state.alerts.monitoring.phoneStatus?.battery ?? null,
      )
    : 0;
}

/** Never rejects. */
export function readPhoneStatus(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { notifier, systemSettings, diagnostics }) =>
    runBestEffort(diagnostics, 'delivery.checkFailed', async () => {
      const [channels, settings, battery] = await Promise.all([
        notifier.getChannelStatuses(),
        systemSettings.getDeliverySettings(),
        systemSettings.getBatteryStatus(),
      ]);
      dispatch(phoneStatusRead({ channels, settings, battery }));
    });
}

/**
 * Creates the channels, then reads the phone's status. Creating a channel again
 * applies the current language and a newly granted Do Not Disturb access.
 * Never rejects.
 */
export function checkDelivery(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier, diagnostics }) => {
    await runBestEffort(diagnostics, 'delivery.configureFailed', () =>
      notifier.configureNotifications(createChannels(), {
        acknowledge: t('alerts.acknowledge'),
        tenMinutes: t('alerts.snooze.actions.tenMinutes'),
        oneHour: t('alerts.snooze.actions.oneHour'),
      }),
    );
    await dispatch(readPhoneStatus());
  };
}

export function openDeliverySettings({
  kind,
  channelId,
}: DeliveryProblem): AppThunk<Promise<void>> {
  return (dispatch, _getState, { notifier, systemSettings, diagnostics }) =>
    runBestEffort(diagnostics, 'delivery.openSettingsFailed', async () => {
      const { remedy } = DELIVERY_PROBLEMS[kind];
      if (remedy === 'permission') {
        await dispatch(restorePermission('notifications'));
      } else if (remedy === 'channel') {
        await notifier.openChannelSettings(channelId);
      } else if (remedy !== null) {
        await systemSettings.openPage(remedy);
      }
    });
}

export function registerDeliveryChecks(api: FeatureApi): void {
  const { dispatch, getState, startListening, context } = api;
  let cancelPolling: CancelTimeout | undefined;

  startListening({
    predicate: isReturnToForeground,
    effect: () => dispatch(checkDelivery()),
  });

  listenForChange(api, selectMonitoringMode, mode => {
    cancelPolling?.();
    if (mode === 'on') {
      cancelPolling = startRepeatingTask(context.clock, POLL_INTERVAL_MS, () =>
        dispatch(readPhoneStatus()),
      );
    }
  });

  listenForChange(api, selectLowBatteryCount, levelCount => {
    const battery = getState().alerts.monitoring.phoneStatus?.battery;
    dispatch(
      levelCount > 0 && battery
        ? notifyUser(createBatteryNotification(battery.level))
        : cancelNotifications([BATTERY_NOTIFICATION_ID]),
    );
  });

  listenForChange(
    api,
    state =>
      selectDeliveryProblems(state)
        .map(({ kind }) => kind)
        .join(),
    () =>
      context.diagnostics.recordEvent(
        'delivery.problemsChanged',
        Object.fromEntries(
          selectDeliveryProblems(getState()).map(({ kind }) => [kind, true]),
        ),
      ),
  );
}
