import type { Subscribable } from './events';
import type { AlertCategory, VibrationPattern } from './vibration-patterns';

export interface HapticsEvents {
  /** Emitted for every vibration, and for each cycle of a repeating one. */
  vibrationStarted(durationMs: number): void;
}

/** Works in the background too. */
export interface Haptics extends Subscribable<HapticsEvents> {
  /** One short pulse, for a word alert. */
  vibrateBriefly(): void;
  /** Does nothing while a pattern repeats. An urgent pattern uses Android's alarm usage. */
  playPattern(pattern: VibrationPattern, isUrgent: boolean): void;
  /** Repeats `pattern` natively, with alarm usage, until `stopRepeating`. */
  startRepeating(pattern: VibrationPattern, pauseMs: number): void;
  stopRepeating(): void;
}

/** Android fixes a channel's vibration at creation, so each pattern has a channel, and `silent` has none. */
export type ChannelId = AlertCategory | 'silent';

export interface NotificationChannel {
  id: ChannelId;
  name: string;
  /** Null for a channel with neither vibration nor sound. */
  vibrationPattern: VibrationPattern | null;
  shouldBypassDoNotDisturb: boolean;
}

export interface ChannelStatus {
  id: string;
  isBlocked: boolean;
  canBypassDoNotDisturb: boolean;
}

export interface LocalNotification {
  /** Replaces the notification that has the same ID, and alerts again. */
  id: string;
  channelId: ChannelId;
  title: string;
  body: string;
  isTimeSensitive: boolean;
  /** Adds the action that emits `acknowledged`. */
  isAcknowledgeable: boolean;
  /** Adds the actions that emit `snoozed`. */
  isSnoozable?: boolean;
  /** Lights the screen, and counts as an alarm for Android's Do Not Disturb. */
  isUrgent?: boolean;
  /** Opens the `LockScreenAlarm` on a locked Android phone. */
  isFullScreen?: boolean;
  /** Passes the iPhone's ring switch, if the app may post critical alerts. */
  isCritical?: boolean;
}

export interface NotificationSchedule {
  delayMs: number;
  isRepeatedHourly: boolean;
}

export const SNOOZE_DURATIONS_MS = { tenMinutes: 600_000, oneHour: 3_600_000 };

export type SnoozeDuration = keyof typeof SNOOZE_DURATIONS_MS;
export type ActionLabels = Record<'acknowledge' | SnoozeDuration, string>;

export interface NotifierEvents {
  acknowledged(notificationId: string): void;
  snoozed(notificationId: string, duration: SnoozeDuration): void;
  /** The Stop action of the Android capture service's notification, which also opens the app. */
  stopRequested(): void;
}

/** Local notifications. Calls take effect in order. */
export interface Notifier extends Subscribable<NotifierEvents> {
  /** Creates or renames the Android channels and the actions. */
  configureNotifications(
    channels: NotificationChannel[],
    actionLabels: ActionLabels,
  ): Promise<void>;
  /** Prompts once on an iPhone, if the build has Apple's entitlement. */
  requestCriticalAlerts(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** The system shows it even after the process has ended. Replaces a schedule that has the same ID. */
  scheduleNotification(
    notification: LocalNotification,
    schedule: NotificationSchedule,
  ): Promise<void>;
  /** Removes displayed and scheduled notifications. */
  cancelNotifications(ids: string[]): Promise<void>;
  /** Empty on iOS, which has no channels. */
  getChannelStatuses(): Promise<ChannelStatus[]>;
  /** Opens Android's settings of one channel, or the list of all channels. */
  openChannelSettings(channelId?: ChannelId): Promise<void>;
}

export interface LockScreenAlarm {
  title: string;
  body: string;
  buttonLabel: string;
  /** `#RRGGBB`, under white text. */
  backgroundColor: string;
  /** How long the alarm is visible before its button works. */
  buttonDelayMs: number;
}

export interface AlertDisplayEvents {
  lockScreenAcknowledged(): void;
}

/** The lights outside the app's own window. iOS offers only the torch, in the foreground. */
export interface AlertDisplay extends Subscribable<AlertDisplayEvents> {
  /** Switches the torch every `phaseMs` until `stopTorch`. */
  startTorch(phaseMs: number): void;
  stopTorch(): void;
  wakeScreen(durationMs: number): void;
  setLockScreenAlarm(alarm: LockScreenAlarm): void;
  clearLockScreenAlarm(): void;
}

/** A platform reports these values for the settings that it does not have. */
export const UNRESTRICTED_SETTINGS = {
  canVibrate: true,

  // Android
  isDoNotDisturbActive: false,
  /** Whether the app may create channels that bypass Do Not Disturb. */
  isPolicyAccessGranted: true,
  /** Whether the active Do Not Disturb mode excludes alarms. */
  areAlarmsMuted: false,
  isRingerSilent: false,
  isBatterySaverOn: false,
  isBackgroundRestricted: false,
  isFullScreenAllowed: true,

  // iOS
  /** Whether time-sensitive notifications may pass Focus. */
  isTimeSensitiveAllowed: true,
  isSoundAllowed: true,
  isLockScreenAllowed: true,
  /** Whether ordinary notifications wait for the Scheduled Summary. */
  isSummaryOn: false,
};

export type DeliverySettings = typeof UNRESTRICTED_SETTINGS;

export interface BatteryStatus {
  /** From 0 to 1. */
  level: number;
  isPluggedIn: boolean;
}

export type SettingsPage =
  | 'app'
  | 'notifications'
  | 'fullScreen'
  | 'policyAccess'
  | 'doNotDisturb'
  | 'sound'
  | 'batterySaver';

export interface SystemSettings {
  getDeliverySettings(): Promise<DeliverySettings>;
  /** Null if the phone does not report a level. */
  getBatteryStatus(): Promise<BatteryStatus | null>;
  /** iOS opens the app's notification settings for every page. */
  openPage(page: SettingsPage): Promise<void>;
}

export interface AlertServices {
  haptics: Haptics;
  notifier: Notifier;
  alertDisplay: AlertDisplay;
  systemSettings: SystemSettings;
}
