import {
  BYPASSING_CHANNEL_IDS,
  CHANNEL_IDS,
} from '../../notifications/channels';
import type {
  BatteryStatus,
  ChannelId,
  ChannelStatus,
  DeliverySettings,
  SettingsPage,
} from '../../services/alert-services';

/** The user is warned as the level reaches each of these. */
const LOW_BATTERY_LEVELS = [0.2, 0.1, 0.05];

interface ProblemDefinition {
  /** Whether it can keep an emergency from waking the user, and not only an everyday sound from being felt. */
  affectsAlarms: boolean;
  /** Null if no setting helps. */
  remedy: SettingsPage | 'permission' | 'channel' | null;
}

export const DELIVERY_PROBLEMS = {
  notificationsOff: { affectsAlarms: true, remedy: 'permission' },
  alarmsMuted: { affectsAlarms: true, remedy: 'doNotDisturb' },
  backgroundRestricted: { affectsAlarms: true, remedy: 'app' },
  lowBattery: { affectsAlarms: true, remedy: null },
  noVibrator: { affectsAlarms: true, remedy: null },
  channelBlocked: { affectsAlarms: true, remedy: 'channel' },
  policyAccessOff: { affectsAlarms: true, remedy: 'policyAccess' },
  bypassOff: { affectsAlarms: true, remedy: 'channel' },
  timeSensitiveOff: { affectsAlarms: true, remedy: 'notifications' },
  soundOff: { affectsAlarms: true, remedy: 'notifications' },
  lockScreenOff: { affectsAlarms: true, remedy: 'notifications' },
  fullScreenOff: { affectsAlarms: true, remedy: 'fullScreen' },
  doNotDisturbOn: { affectsAlarms: false, remedy: 'channel' },
  ringerSilent: { affectsAlarms: false, remedy: 'sound' },
  batterySaver: { affectsAlarms: false, remedy: 'batterySaver' },
  summaryOn: { affectsAlarms: false, remedy: 'notifications' },
} satisfies Record<string, ProblemDefinition>;

/** A condition of the phone that can keep an alert from reaching the user. */
export interface DeliveryProblem {
  kind: keyof typeof DELIVERY_PROBLEMS;
  channelId?: ChannelId;
}

export interface PhoneStatus {
  channels: ChannelStatus[];
  settings: DeliverySettings;
  battery: BatteryStatus | null;
}

/** How many of `LOW_BATTERY_LEVELS` the battery has reached. Zero while it is plugged in. */
export function countLowBatteryLevels(battery: BatteryStatus | null): number {
  return battery === null || battery.isPluggedIn
    ? 0
    : LOW_BATTERY_LEVELS.filter(level => battery.level <= level).length;
}

function findChannelProblems({
  channels,
  settings,
}: PhoneStatus): DeliveryProblem[] {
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
      settings.isPolicyAccessGranted
        ? { kind: 'bypassOff', channelId: mutedChannelId }
        : { kind: 'policyAccessOff' },
    );
  } else if (settings.isDoNotDisturbActive && !settings.areAlarmsMuted) {
    problems.push({ kind: 'doNotDisturbOn' });
  }
  return problems;
}

function listProblems(
  conditions: Partial<Record<DeliveryProblem['kind'], boolean>>,
): DeliveryProblem[] {
  return Object.entries(conditions)
    .filter(([, isPresent]) => isPresent)
    .map(([kind]) => ({ kind: kind as DeliveryProblem['kind'] }));
}

/** Most serious first. Without `canNotify`, the single notification settings are left out. */
export function findDeliveryProblems(
  status: PhoneStatus,
  canNotify: boolean,
): DeliveryProblem[] {
  const { settings, battery } = status;
  const kinds = Object.keys(DELIVERY_PROBLEMS);
  return [
    ...(canNotify ? findChannelProblems(status) : []),
    ...listProblems({
      notificationsOff: !canNotify,
      alarmsMuted: settings.areAlarmsMuted,
      backgroundRestricted: settings.isBackgroundRestricted,
      lowBattery: countLowBatteryLevels(battery) > 0,
      noVibrator: !settings.canVibrate,
      timeSensitiveOff: canNotify && !settings.isTimeSensitiveAllowed,
      soundOff: canNotify && !settings.isSoundAllowed,
      lockScreenOff: canNotify && !settings.isLockScreenAllowed,
      fullScreenOff: canNotify && !settings.isFullScreenAllowed,
      ringerSilent: settings.isRingerSilent,
      batterySaver: settings.isBatterySaverOn,
      summaryOn: canNotify && settings.isSummaryOn,
    }),
  ].sort(
    (first, second) => kinds.indexOf(first.kind) - kinds.indexOf(second.kind),
  );
}
