import { NativeModules } from 'react-native';
import {
  createWarningNotification,
  createWatchdogNotification,
} from '../features/alerts/notifications';
import { createChannels } from '../notifications/channels';

// Only Notifee's native module is replaced, so its own validation runs.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  setNotificationCategories: jest.fn().mockResolvedValue(undefined),
  displayNotification: jest.fn().mockResolvedValue(undefined),
  createTriggerNotification: jest.fn().mockResolvedValue(undefined),
};
NativeModules.NotifeeApiModule = nativeModule;

async function createConfiguredNotifier() {
  const notifier = require('./create-notifier').createNotifier();
  await notifier.configureNotifications(createChannels(), 'Acknowledge');
  return notifier;
}

it('shows a time-sensitive notification with a sound and the acknowledge action', async () => {
  const notifier = await createConfiguredNotifier();

  await notifier.showNotification(createWarningNotification('failed'));

  const [[{ id: categoryId }]] =
    nativeModule.setNotificationCategories.mock.lastCall;
  expect(nativeModule.displayNotification.mock.lastCall[0].ios).toMatchObject({
    interruptionLevel: 'timeSensitive',
    sound: 'default',
    categoryId,
  });
});

it('schedules with an inexact alarm, which needs no permission', async () => {
  const { AlarmType } = require('@notifee/react-native');
  const notifier = await createConfiguredNotifier();

  await notifier.scheduleNotification(createWatchdogNotification('watchdog'), {
    delayMs: 60_000,
    isRepeatedHourly: false,
  });

  expect(nativeModule.createTriggerNotification.mock.lastCall[1]).toMatchObject(
    {
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
});
