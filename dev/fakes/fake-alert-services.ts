import { createNanoEvents } from 'nanoevents';
import type {
  ChannelId,
  ChannelStatus,
  DoNotDisturb,
  DoNotDisturbStatus,
  Haptics,
  HapticsEvents,
  LocalNotification,
  NotificationChannel,
  NotificationSchedule,
  Notifier,
  NotifierEvents,
} from '../../src/services/alert-services';
import {
  BRIEF_PATTERN,
  getPatternDurationMs,
  type VibrationPattern,
} from '../../src/services/vibration-patterns';
import type { CancelTimeout, Clock } from '../../src/services/clock';

const HOUR_MS = 3_600_000;

export class FakeHaptics implements Haptics {
  briefVibrationCount = 0;
  cancelCount = 0;
  shouldFail = false;
  readonly playedPatterns: VibrationPattern[] = [];

  private readonly emitter = createNanoEvents<HapticsEvents>();

  on: Haptics['on'] = (event, listener) => this.emitter.on(event, listener);

  vibrateBriefly(): void {
    this.briefVibrationCount += 1;
    this.emitter.emit('vibrationStarted', getPatternDurationMs(BRIEF_PATTERN));
  }

  playPattern(pattern: VibrationPattern): void {
    if (this.shouldFail) {
      throw new Error('playPattern failed: shouldFail=true');
    }
    this.playedPatterns.push(pattern);
    this.emitter.emit('vibrationStarted', getPatternDurationMs(pattern));
  }

  cancelVibration(): void {
    this.cancelCount += 1;
  }
}

export class FakeDoNotDisturb implements DoNotDisturb {
  isActive = false;
  isPolicyAccessGranted = true;
  openSettingsCount = 0;

  async getStatus(): Promise<DoNotDisturbStatus> {
    const { isActive, isPolicyAccessGranted } = this;
    return { isActive, isPolicyAccessGranted };
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}

/** The system's notification center, with Android's channels. */
export class FakeNotifier implements Notifier {
  shouldFail = false;
  /** Ignores the app's calls, as if its process had ended. Schedules still fire. */
  isProcessEnded = false;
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
    private readonly doNotDisturb: FakeDoNotDisturb,
  ) {}

  on: Notifier['on'] = (event, listener) => this.emitter.on(event, listener);

  async configureNotifications(channels: NotificationChannel[]): Promise<void> {
    this.runCall(() => {
      this.channels = channels.map(({ id, shouldBypassDoNotDisturb }) => ({
        id,
        canBypassDoNotDisturb:
          shouldBypassDoNotDisturb &&
          this.doNotDisturb.isPolicyAccessGranted &&
          !this.bypassRefusedChannelIds.includes(id),
      }));
    });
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

  private runCall(call: () => void): void {
    if (this.shouldFail) {
      throw new Error('Notifier call failed: shouldFail=true');
    }
    if (!this.isProcessEnded) {
      call();
    }
  }

  private displayNotification(notification: LocalNotification): void {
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

export interface FakeAlertServices {
  haptics: FakeHaptics;
  notifier: FakeNotifier;
  doNotDisturb: FakeDoNotDisturb;
}

export function createFakeAlertServices(clock: Clock): FakeAlertServices {
  const doNotDisturb = new FakeDoNotDisturb();
  return {
    haptics: new FakeHaptics(),
    notifier: new FakeNotifier(clock, doNotDisturb),
    doNotDisturb,
  };
}
