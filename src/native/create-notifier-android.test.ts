import { NativeModules, Platform } from 'react-native';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { createDetection } from '../features/alerts/episodes';
import { createAlertNotification } from '../features/alerts/notifications';
import { DEFAULT_SOUND_RULES, getRule } from '../features/alerts/sound-rules';
import { createChannels } from '../notifications/channels';

// Notifee reads the platform when it is imported, and then runs its own Android validation.
Platform.OS = 'android';
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannels: jest.fn().mockResolvedValue(undefined),
  getNotificationSettings: jest.fn().mockResolvedValue({ android: {} }),
  displayNotification: jest.fn().mockResolvedValue(undefined),
};
NativeModules.NotifeeApiModule = nativeModule;

/** Resolves to the notification that Notifee passes to Android. */
async function displayAlert(sound, isPersistent) {
  const notifier = require('./create-notifier').createNotifier(
    new FakeClock(),
    () => {},
  );
  await notifier.configureNotifications(createChannels(), {
    acknowledge: 'Seen',
    tenMinutes: '10 min',
    oneHour: '1 hour',
  });
  const alert = {
    ...createDetection({ ...sound, confidence: 0.9 }, 0),
    isTest: false,
    isPersistent,
  };
  await notifier.showNotification(
    createAlertNotification(alert, getRule(DEFAULT_SOUND_RULES, sound.type), 0),
  );
  return nativeModule.displayNotification.mock.lastCall[0];
}

it('gives an alarm the alarm category and a full-screen intent', async () => {
  const { android } = await displayAlert({ type: 'fire_alarm' }, true);

  expect(android).toMatchObject({
    category: 'alarm',
    fullScreenAction: { launchActivity: 'app.saylight.engine.AlarmActivity' },
  });
});

it('gives an everyday sound neither', async () => {
  const { android } = await displayAlert({ type: 'doorbell' }, false);

  expect(android).not.toHaveProperty('category');
  expect(android).not.toHaveProperty('fullScreenAction');
});

it('escapes markup in the name of a custom sound', async () => {
  const { title } = await displayAlert(
    { type: 'custom:1', customName: '<b>Tom & Jo' },
    false,
  );

  expect(title).toBe('&lt;b>Tom &amp; Jo');
});
