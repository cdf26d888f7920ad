import { launchWithAlerts } from '../../../test/helpers/alert-harness';
import { launchTestApp } from '../../../test/launch-test-app';
import { createWatchdogNotification } from './notifications';

const MINUTE_MS = 60_000;

function seedWatchdogNotification({ notifier }) {
  return notifier.showNotification(
    createWatchdogNotification('watchdog-first'),
  );
}

it('shows nothing while the process runs', async () => {
  const { clock, notifier } = await launchWithAlerts();

  clock.advanceMs(35 * MINUTE_MS);

  expect(notifier.history).toEqual([]);
});

it('asks to reopen the app within a minute of the end of the process', async () => {
  const { clock, notifier } = await launchWithAlerts();
  clock.advanceMs(2 * MINUTE_MS);

  notifier.isProcessEnded = true;
  clock.advanceMs(MINUTE_MS);

  expect(notifier.history).toMatchObject([
    { body: 'Open Saylight to start listening again.', isTimeSensitive: true },
  ]);
});

it('keeps reminding after the end of the process', async () => {
  const { clock, notifier, audioCapture } = await launchWithAlerts();
  notifier.isProcessEnded = true;
  await audioCapture.stopCapture();

  clock.advanceMs(150 * MINUTE_MS);

  // After 1, 5, 30, 90 and 150 minutes.
  expect(notifier.history).toHaveLength(5);
});

it('reminds after half an hour when an acknowledged loss continues', async () => {
  const { clock, notifier, audioCapture } = await launchWithAlerts();
  audioCapture.interruptCapture();
  await clock.advanceMsAsync(0);
  notifier.pressAcknowledgeActions();

  clock.advanceMs(30 * MINUTE_MS);

  expect([...notifier.displayed.keys()]).toEqual(['watchdog-hourly']);
});

it('removes the notification of the previous process once audio arrives', async () => {
  const { notifier } = await launchWithAlerts({
    beforeLaunch: seedWatchdogNotification,
  });

  expect(notifier.displayed.size).toBe(0);
});

it('keeps the notification of the previous process while the capture cannot start', async () => {
  const { notifier } = await launchWithAlerts({
    beforeLaunch(services) {
      services.audioCapture.shouldFailToStart = true;
      return seedWatchdogNotification(services);
    },
  });

  expect(notifier.displayed.has('watchdog-first')).toBe(true);
});

it('schedules nothing while alerts are off', async () => {
  const { notifier } = await launchTestApp();

  expect(notifier.schedules.size).toBe(0);
});
