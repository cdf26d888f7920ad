import { NativeModules } from 'react-native';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { createDetection } from '../features/alerts/episodes';
import { DEFAULT_SOUND_RULES } from '../features/alerts/sound-rules';
import {
  createAlertNotification,
  createWarningNotification,
  createWatchdogNotification,
} from '../features/alerts/notifications';
import { createChannels } from '../notifications/channels';

// Only Notifee's native module is replaced, so its own validation runs.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  setNotificationCategories: jest.fn().mockResolvedValue(undefined),
  getNotificationSettings: jest.fn(),
  displayNotification: jest.fn().mockResolvedValue(undefined),
  createTriggerNotification: jest.fn().mockResolvedValue(undefined),
};
NativeModules.NotifeeApiModule = nativeModule;

function getDisplayedOptions() {
  return nativeModule.displayNotification.mock.lastCall[0].ios;
}

function getDisplayedCategory() {
  const [categories] = nativeModule.setNotificationCategories.mock.lastCall;
  return categories.find(({ id }) => id === getDisplayedOptions().categoryId);
}

function createSoundNotification(type, isPersistent) {
  const alert = {
    ...createDetection({ type, confidence: 0.9 }, 0),
    isTest: false,
    isPersistent,
  };
  return createAlertNotification(alert, DEFAULT_SOUND_RULES[type], 0);
}

async function createConfiguredNotifier({
  criticalAlert = -1,
  clock = new FakeClock(),
} = {}) {
  nativeModule.getNotificationSettings.mockResolvedValue({
    ios: { criticalAlert },
  });
  const notifier = require('./create-notifier').createNotifier(clock, () => {});
  await notifier.configureNotifications(createChannels(), {
    acknowledge: 'Seen',
    tenMinutes: '10 min',
    oneHour: '1 hour',
  });
  return notifier;
}

it('shows a time-sensitive notification with a sound and the acknowledge action', async () => {
  const notifier = await createConfiguredNotifier();

  await notifier.showNotification(createWarningNotification('failed'));

  expect(getDisplayedOptions()).toMatchObject({
    interruptionLevel: 'timeSensitive',
    sound: 'default',
  });
  expect(getDisplayedCategory().actions).toMatchObject([{ title: 'Seen' }]);
});

it('offers both snooze durations for an everyday sound', async () => {
  const notifier = await createConfiguredNotifier();

  await notifier.showNotification(createSoundNotification('doorbell', false));

  expect(getDisplayedCategory().actions).toMatchObject([
    { title: '10 min' },
    { title: '1 hour' },
  ]);
});

it('uses a category that shows the title while previews are hidden', async () => {
  const notifier = await createConfiguredNotifier();

  await notifier.showNotification(createSoundNotification('doorbell', false));

  expect(getDisplayedCategory().hiddenPreviewsShowTitle).toBe(true);
});

it.each([
  ['critical', 'enabled', 1],
  ['timeSensitive', 'disabled', 0],
  ['timeSensitive', 'not supported', -1],
])(
  'posts an alarm as %s when critical alerts are %s',
  async (interruptionLevel, _name, criticalAlert) => {
    const notifier = await createConfiguredNotifier({ criticalAlert });

    await notifier.showNotification(
      createSoundNotification('fire_alarm', true),
    );

    expect(getDisplayedOptions()).toMatchObject({ interruptionLevel });
  },
);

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

it('shows an alarm behind a call that never settles', async () => {
  const clock = new FakeClock();
  const notifier = await createConfiguredNotifier({ clock });
  nativeModule.displayNotification.mockReturnValueOnce(new Promise(() => {}));

  const results = Promise.allSettled([
    notifier.showNotification(createSoundNotification('doorbell', false)),
    notifier.showNotification(createSoundNotification('fire_alarm', true)),
  ]);
  await clock.advanceMsAsync(3_000);

  expect(await results).toMatchObject([
    { reason: { name: 'TimeoutError' } },
    { status: 'fulfilled' },
  ]);
});
