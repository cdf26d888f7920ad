import type { Subscribable } from './events';
import type { AlertCategory, VibrationPattern } from './vibration-patterns';

export interface HapticsEvents {
  /** Emitted for every vibration, whichever method started it. */
  vibrationStarted(durationMs: number): void;
}

/** Works in the background too. A new vibration replaces a running one. */
export interface Haptics extends Subscribable<HapticsEvents> {
  /** One short pulse, for a word alert. */
  vibrateBriefly(): void;
  playPattern(pattern: VibrationPattern, isEmergency: boolean): void;
  cancelVibration(): void;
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
}

export interface NotificationSchedule {
  delayMs: number;
  isRepeatedHourly: boolean;
}

export interface NotifierEvents {
  acknowledged(notificationId: string): void;
}

/** Local notifications. Calls take effect in order. */
export interface Notifier extends Subscribable<NotifierEvents> {
  /** Creates or renames the Android channels and the acknowledge action. */
  configureNotifications(
    channels: NotificationChannel[],
    acknowledgeLabel: string,
  ): Promise<void>;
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

export interface DoNotDisturbStatus {
  /** Always false on iOS, which does not report Focus. */
  isActive: boolean;
  /** Whether the app may create channels that bypass Do Not Disturb. Always true on iOS. */
  isPolicyAccessGranted: boolean;
}

export interface DoNotDisturb {
  getStatus(): Promise<DoNotDisturbStatus>;
  /** Opens Android's Do Not Disturb access list, or the app's notification settings on iOS. */
  openSettings(): Promise<void>;
}

export interface AlertServices {
  haptics: Haptics;
  notifier: Notifier;
  doNotDisturb: DoNotDisturb;
}
