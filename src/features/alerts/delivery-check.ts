import { t } from '../../i18n';
import type { AppThunk } from '../../store/types';
import type {
  ChannelId,
  ChannelStatus,
  DoNotDisturbStatus,
} from '../../services/alert-services';
import { runBestEffort } from '../../services/best-effort';
import { deliveryChecked, type DeliveryProblem } from './monitoring-slice';
import {
  BYPASSING_CHANNEL_IDS,
  CHANNEL_IDS,
  createChannels,
} from '../../notifications/channels';

function findDeliveryProblems(
  channels: ChannelStatus[],
  { isActive, isPolicyAccessGranted }: DoNotDisturbStatus,
): DeliveryProblem[] {
  const findChannel = (channelId: ChannelId) =>
    channels.find(({ id }) => id === channelId);
  const problems: DeliveryProblem[] = CHANNEL_IDS.filter(
    channelId => findChannel(channelId)?.isBlocked,
  ).map(channelId => ({ kind: 'channelBlocked', channelId }));

  const mutedChannelId = BYPASSING_CHANNEL_IDS.find(
    channelId => findChannel(channelId)?.canBypassDoNotDisturb === false,
  );
  if (mutedChannelId !== undefined) {
    problems.push(
      isPolicyAccessGranted
        ? { kind: 'bypassOff', channelId: mutedChannelId }
        : { kind: 'policyAccessOff' },
    );
  } else if (isActive) {
    problems.push({ kind: 'doNotDisturbOn' });
  }
  return problems;
}

/**
 * Creates the channels, then reads the system settings that can hide a
 * notification. Creating a channel again applies the current language and a
 * newly granted Do Not Disturb access. Never rejects.
 */
export function checkDelivery(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { notifier, doNotDisturb, diagnostics }) =>
    runBestEffort(diagnostics, 'delivery.checkFailed', async () => {
      await notifier.configureNotifications(
        createChannels(),
        t('alerts.acknowledge'),
      );
      const [channels, status] = await Promise.all([
        notifier.getChannelStatuses(),
        doNotDisturb.getStatus(),
      ]);
      dispatch(deliveryChecked(findDeliveryProblems(channels, status)));
    });
}

export function openDeliverySettings(
  problem: DeliveryProblem,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { notifier, doNotDisturb, diagnostics }) =>
    runBestEffort(diagnostics, 'delivery.openSettingsFailed', () =>
      problem.kind === 'policyAccessOff'
        ? doNotDisturb.openSettings()
        : notifier.openChannelSettings(
            'channelId' in problem ? problem.channelId : undefined,
          ),
    );
}
