import { createNanoEvents } from 'nanoevents';
import {
  UNRESTRICTED_SETTINGS,
  type AlertDisplay,
  type AlertDisplayEvents,
  type BatteryStatus,
  type ChannelId,
  type ChannelStatus,
  type DeliverySettings,
  type LocalNotification,
  type LockScreenAlarm,
  type NotificationChannel,
  type NotificationSchedule,
  type Notifier,
  type NotifierEvents,
  type SettingsPage,
  type SnoozeDuration,
  type SystemSettings,
} from '../../src/services/alert-services';
import type { CancelTimeout, Clock } from '../../src/services/clock';
import { FakeHaptics } from './fake-haptics';

const HOUR_MS = 3_600_000;

export class FakeAlertDisplay implements AlertDisplay {
  isTorchBlinking = false;
  wakeCount = 0;
  lockScreenAlarm: LockScreenAlarm | null = null;

  private readonly emitter = createNanoEvents<AlertDisplayEvents>();

  on: AlertDisplay['on'] = (event, listener) =>
    this.emitter.on(event, listener);

  startTorch(): void {
    this.isTorchBlinking = true;
  }

  stopTorch(): void {
    this.isTorchBlinking = false;
  }

  wakeScreen(): void {
    this.wakeCount += 1;
  }

  setLockScreenAlarm(alarm: LockScreenAlarm): void {
    this.lockScreenAlarm = alarm;
  }

  clearLockScreenAlarm(): void {
    this.lockScreenAlarm = null;
  }

  pressLockScreenButton(): void {
    this.emitter.emit('lockScreenAcknowledged');
  }
}

export class FakeSystemSettings implements SystemSettings {
  readonly delivery = { ...UNRESTRICTED_SETTINGS };
  battery: BatteryStatus | null = { level: 0.8, isPluggedIn: true };
  readonly openedPages: SettingsPage[] = [];

  async getDeliverySettings(): Promise<DeliverySettings> {
    return { ...this.delivery };
  }

  async getBatteryStatus(): Promise<BatteryStatus | null> {
    return this.battery;
  }

  async openPage(page: SettingsPage): Promise<void> {
    this.openedPages.push(page);
  }
}

/** The system's notification center, with Android's channels. */
export class FakeNotifier implements Notifier {
  shouldFail = false;
  /** Ignores the app's calls, as if its process had ended. Schedules still fire. */
  isProcessEnded = false;
  criticalRequestCount = 0;
  /** As on Android, an update of a displayed notification launches no full-screen intent. */
  fullScreenLaunchCount = 0;
  blockedChannelIds: ChannelId[] = [];
  /** The channels whose Do Not Disturb override the user has turned off. */
  bypassRefusedChannelIds: ChannelId[] = [];
  /** Every notification that was shown, oldest first. */
  readonly history: LocalNotification[] = [];
  /** The notifications that are showing now, by ID. */
  readonly displayed = new Map<string, LocalNotification>();
  readonly schedules = new Map<string, CancelTimeout>();
  readonly openedChannelIds: (ChannelId | undefined)[] = [];

  private readonly emitter = createNanoEvents<NotifierEvents>();
  private channels: Omit<ChannelStatus, 'isBlocked'>[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly systemSettings: FakeSystemSettings,
  ) {}

  on: Notifier['on'] = (event, listener) => this.emitter.on(event, listener);

  async configureNotifications(channels: NotificationChannel[]): Promise<void> {
    this.runCall(() => {
      this.channels = channels.map(({ id, shouldBypassDoNotDisturb }) => ({
        id,
        canBypassDoNotDisturb:
          shouldBypassDoNotDisturb &&
          this.systemSettings.delivery.isPolicyAccessGranted &&
          !this.bypassRefusedChannelIds.includes(id),
      }));
    });
  }

  async requestCriticalAlerts(): Promise<void> {
    this.criticalRequestCount += 1;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    this.runCall(() => this.displayNotification(notification));
  }

  async scheduleNotification(
    notification: LocalNotification,
    schedule: NotificationSchedule,
  ): Promise<void> {
    this.runCall(() => this.setSchedule(notification, schedule));
  }

  async cancelNotifications(ids: string[]): Promise<void> {
    this.runCall(() =>
      ids.forEach(id => {
        this.displayed.delete(id);
        this.cancelSchedule(id);
      }),
    );
  }

  async getChannelStatuses(): Promise<ChannelStatus[]> {
    return this.channels.map(channel => ({
      ...channel,
      isBlocked: this.blockedChannelIds.some(id => id === channel.id),
    }));
  }

  async openChannelSettings(channelId?: ChannelId): Promise<void> {
    this.openedChannelIds.push(channelId);
  }

  /** Presses the acknowledge action of every displayed notification that has one. */
  pressAcknowledgeActions(): void {
    [...this.displayed.values()]
      .filter(({ isAcknowledgeable }) => isAcknowledgeable)
      .forEach(({ id }) => this.emitter.emit('acknowledged', id));
  }

  /** Presses a snooze action of every displayed notification that has one. */
  pressSnoozeActions(duration: SnoozeDuration): void {
    [...this.displayed.values()]
      .filter(({ isSnoozable }) => isSnoozable)
      .forEach(({ id }) => this.emitter.emit('snoozed', id, duration));
  }

  pressStopAction(): void {
    this.emitter.emit('stopRequested');
  }

  private runCall(call: () => void): void {
    if (this.shouldFail) {
      throw new Error('Notifier call failed: shouldFail=true');
    }
    if (!this.isProcessEnded) {
      call();
    }
  }

  private displayNotification(notification: LocalNotification): void {
    if (notification.isFullScreen && !this.displayed.has(notification.id)) {
      this.fullScreenLaunchCount += 1;
    }
    this.history.push(notification);
    this.displayed.set(notification.id, notification);
  }

  private setSchedule(
    notification: LocalNotification,
    { delayMs, isRepeatedHourly }: NotificationSchedule,
  ): void {
    this.cancelSchedule(notification.id);
    const cancelTimeout = this.clock.setTimeout(() => {
      this.schedules.delete(notification.id);
      this.displayNotification(notification);
      if (isRepeatedHourly) {
        this.setSchedule(notification, { delayMs: HOUR_MS, isRepeatedHourly });
      }
    }, delayMs);
    this.schedules.set(notification.id, cancelTimeout);
  }

  private cancelSchedule(id: string): void {
    this.schedules.get(id)?.();
    this.schedules.delete(id);
  }
}

export function createFakeAlertServices(clock: Clock) {
  const systemSettings = new FakeSystemSettings();
  return {
    haptics: new FakeHaptics(clock),
    notifier: new FakeNotifier(clock, systemSettings),
    alertDisplay: new FakeAlertDisplay(),
    systemSettings,
  };
}
