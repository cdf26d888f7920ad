import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  RepeatFrequency,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import { createNanoEvents } from 'nanoevents';

import type {
  LocalNotification,
  NotificationChannel,
  NotificationSchedule,
  Notifier,
  NotifierEvents,
} from '../services/alert-services';
import { SerialQueue } from '../services/serial-queue';

/** Names both the action and the iOS category that contains it. */
const ACKNOWLEDGE_ID = 'acknowledge';

function convertChannel(channel: NotificationChannel): AndroidChannel {
  const { id, name, vibrationPattern, shouldBypassDoNotDisturb } = channel;
  return {
    id,
    name,
    importance: AndroidImportance.HIGH,
    bypassDnd: shouldBypassDoNotDisturb,
    vibration: vibrationPattern !== null,
    ...(vibrationPattern && { vibrationPattern, sound: 'default' }),
  };
}

function convertNotification(
  notification: LocalNotification,
  acknowledgeLabel: string,
): Notification {
  const { id, channelId, title, body, isTimeSensitive, isAcknowledgeable } =
    notification;
  return {
    id,
    title,
    body,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PUBLIC,
      showTimestamp: true,
      lightUpScreen: true,
      // Notifee launches the main activity for this ID only.
      pressAction: { id: 'default' },
      ...(isTimeSensitive && { category: AndroidCategory.ALARM }),
      ...(isAcknowledgeable && {
        actions: [
          { title: acknowledgeLabel, pressAction: { id: ACKNOWLEDGE_ID } },
        ],
      }),
    },
    ios: {
      interruptionLevel: isTimeSensitive ? 'timeSensitive' : 'active',
      // A visible app shows its own banner. `alert` would override `banner`.
      foregroundPresentationOptions: {
        alert: false,
        banner: false,
        sound: false,
        list: true,
      },
      // An iOS notification vibrates only if it has a sound.
      ...(channelId !== 'silent' && { sound: 'default' }),
      ...(isAcknowledgeable && { categoryId: ACKNOWLEDGE_ID }),
    },
  };
}

function createTrigger(schedule: NotificationSchedule): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: Date.now() + schedule.delayMs,
    repeatFrequency: schedule.isRepeatedHourly
      ? RepeatFrequency.HOURLY
      : RepeatFrequency.NONE,
    // An inexact alarm fires in Doze, and needs no SCHEDULE_EXACT_ALARM permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  };
}

export function createNotifier(): Notifier {
  const emitter = createNanoEvents<NotifierEvents>();
  // Notifee runs calls on a thread pool, where a cancellation could overtake its notification.
  const queue = new SerialQueue();
  let acknowledgeLabel = '';

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const id = detail.notification?.id;
    const isAcknowledgement =
      type === EventType.ACTION_PRESS &&
      detail.pressAction?.id === ACKNOWLEDGE_ID;
    if (isAcknowledgement && id !== undefined) {
      emitter.emit('acknowledged', id);
      await queue.runTask(() => notifee.cancelNotification(id));
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    on: (event, listener) => emitter.on(event, listener),
    configureNotifications(channels, label) {
      acknowledgeLabel = label;
      return queue.runTask(async () => {
        await notifee.createChannels(channels.map(convertChannel));
        await notifee.setNotificationCategories([
          {
            id: ACKNOWLEDGE_ID,
            actions: [{ id: ACKNOWLEDGE_ID, title: label }],
          },
        ]);
      });
    },
    showNotification: notification =>
      queue.runTask(async () => {
        await notifee.displayNotification(
          convertNotification(notification, acknowledgeLabel),
        );
      }),
    scheduleNotification: (notification, schedule) =>
      queue.runTask(async () => {
        await notifee.createTriggerNotification(
          convertNotification(notification, acknowledgeLabel),
          createTrigger(schedule),
        );
      }),
    cancelNotifications: ids =>
      queue.runTask(() => notifee.cancelAllNotifications(ids)),
    async getChannelStatuses() {
      const channels = await queue.runTask(() => notifee.getChannels());
      return channels.map(({ id, blocked, bypassDnd }) => ({
        id,
        isBlocked: blocked,
        canBypassDoNotDisturb: bypassDnd === true,
      }));
    },
    openChannelSettings: channelId =>
      notifee.openNotificationSettings(channelId),
  };
}
