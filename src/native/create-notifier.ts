import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  IOSNotificationSetting,
  RepeatFrequency,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification,
  type NotificationSettings,
  type TimestampTrigger,
} from '@notifee/react-native';
import { createNanoEvents } from 'nanoevents';
import { Platform } from 'react-native';

import type {
  ActionLabels,
  LocalNotification,
  NotificationChannel,
  NotificationSchedule,
  Notifier,
  NotifierEvents,
} from '../services/alert-services';
import { awaitWithTimeout } from '../services/await-with-timeout';
import type { Clock } from '../services/clock';
import { SerialQueue } from '../services/serial-queue';

type ActionId = keyof ActionLabels;

const ALARM_ACTIVITY = 'app.saylight.engine.AlarmActivity';
const CALL_TIMEOUT_MS = 3_000;
const SNOOZE_ACTION_IDS = ['tenMinutes', 'oneHour'] as const;
/** iOS registers each combination of actions ahead, as a category. */
const ACTION_SETS: ActionId[][] = [
  [],
  ['acknowledge'],
  [...SNOOZE_ACTION_IDS],
  ['acknowledge', ...SNOOZE_ACTION_IDS],
];

function getCategoryId(actionIds: ActionId[]): string {
  return ['alert', ...actionIds].join('-');
}

/** Notifee parses texts as HTML on Android, and a title can be a name that the user typed. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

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
  actionLabels: ActionLabels,
  canPostCritical: boolean,
): Notification {
  const { id, channelId, isTimeSensitive, isUrgent, isFullScreen } =
    notification;
  const actionIds: ActionId[] = [
    ...(notification.isAcknowledgeable ? (['acknowledge'] as const) : []),
    ...(notification.isSnoozable ? SNOOZE_ACTION_IDS : []),
  ];
  return {
    id,
    title: escapeText(notification.title),
    body: escapeText(notification.body),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PUBLIC,
      showTimestamp: true,
      // Notifee launches the main activity for this ID only.
      pressAction: { id: 'default' },
      actions: actionIds.map(actionId => ({
        title: actionLabels[actionId],
        pressAction: { id: actionId },
      })),
      // `lightUpScreen` is not used: it never releases its wake locks.
      ...(isUrgent && { category: AndroidCategory.ALARM }),
      ...(isFullScreen && {
        fullScreenAction: { id: 'alarm', launchActivity: ALARM_ACTIVITY },
      }),
    },
    ios: {
      categoryId: getCategoryId(actionIds),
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
      ...(notification.isCritical &&
        canPostCritical && { interruptionLevel: 'critical', critical: true }),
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

/** `onStopRequested` subscribes to the capture service's notification, which Notifee does not post. */
export function createNotifier(
  clock: Clock,
  onStopRequested: (listener: () => void) => unknown,
): Notifier {
  const emitter = createNanoEvents<NotifierEvents>();
  // Notifee runs calls on a thread pool, where a cancellation could run before its notification is posted.
  const queue = new SerialQueue();
  let actionLabels: ActionLabels;
  let canPostCritical = false;

  /** A call that never settles would block the queue, and with it every alarm. */
  function queueCall<Result>(call: () => Promise<Result>): Promise<Result> {
    return queue.runTask(() =>
      awaitWithTimeout(clock, CALL_TIMEOUT_MS, call()),
    );
  }

  function updateCriticalSetting({ ios }: NotificationSettings): void {
    canPostCritical =
      Platform.OS === 'ios' &&
      ios.criticalAlert === IOSNotificationSetting.ENABLED;
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const id = detail.notification?.id;
    if (type !== EventType.ACTION_PRESS || id === undefined) {
      return;
    }
    const actionId = detail.pressAction?.id;
    const duration = SNOOZE_ACTION_IDS.find(snoozeId => snoozeId === actionId);
    if (duration !== undefined) {
      emitter.emit('snoozed', id, duration);
    } else if (actionId === 'acknowledge') {
      emitter.emit('acknowledged', id);
    }
    await queueCall(() => notifee.cancelNotification(id));
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  onStopRequested(() => emitter.emit('stopRequested'));

  return {
    on: (event, listener) => emitter.on(event, listener),
    configureNotifications(channels, labels) {
      actionLabels = labels;
      return queueCall(async () => {
        await notifee.createChannels(channels.map(convertChannel));
        await notifee.setNotificationCategories(
          ACTION_SETS.map(actionIds => ({
            id: getCategoryId(actionIds),
            actions: actionIds.map(id => ({ id, title: labels[id] })),
            // A locked iPhone would otherwise show "Notification" instead of the sound's name.
            hiddenPreviewsShowTitle: true,
          })),
        );
        updateCriticalSetting(await notifee.getNotificationSettings());
      });
    },
    // Not queued: an alarm must not wait for the answer to the prompt.
    async requestCriticalAlerts() {
      if (Platform.OS === 'ios') {
        updateCriticalSetting(
          await notifee.requestPermission({
            criticalAlert: true,
            badge: false,
            carPlay: false,
          }),
        );
      }
    },
    showNotification: notification =>
      queueCall(async () => {
        await notifee.displayNotification(
          convertNotification(notification, actionLabels, canPostCritical),
        );
      }),
    scheduleNotification: (notification, schedule) =>
      queueCall(async () => {
        await notifee.createTriggerNotification(
          convertNotification(notification, actionLabels, canPostCritical),
          createTrigger(schedule),
        );
      }),
    cancelNotifications: ids =>
      queueCall(() => notifee.cancelAllNotifications(ids)),
    async getChannelStatuses() {
      const channels = await queueCall(() => notifee.getChannels());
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
