import { createNoiseChunk } from '../../../dev/fakes/fake-audio-capture';
import { launchWithAlerts } from '../../../test/helpers/alert-harness';
import { VIBRATION_PATTERNS } from '../../services/vibration-patterns';
import { disableAlerts, enableAlerts } from './alert-thunks';

async function launchWithFailedCapture() {
  const app = await launchWithAlerts();
  app.audioCapture.shouldFailToStart = true;
  app.audioCapture.failCapture();
  await app.settlePromises();
  return app;
}

it('warns at once when a call interrupts the capture in the background', async () => {
  const app = await launchWithAlerts();
  app.appLifecycle.setForeground(false);

  app.audioCapture.interruptCapture();
  await app.settlePromises();

  expect(app.getNotificationTitles()).toEqual(['Sound alerts are paused']);
  expect(app.haptics.playedPatterns).toEqual([VIBRATION_PATTERNS.status]);
});

it('resumes and removes the warning when the call ends', async () => {
  const app = await launchWithAlerts();
  app.appLifecycle.setForeground(false);
  app.audioCapture.interruptCapture();
  await app.clock.advanceMsAsync(20_000);

  app.audioCapture.endInterruption();
  await app.clock.advanceMsAsync(100);

  expect(app.getStatus()).toBe('listening');
  expect(app.notifier.displayed.size).toBe(0);
});

it('warns again when the capture cannot resume after an acknowledged call', async () => {
  const app = await launchWithAlerts();
  app.audioCapture.interruptCapture();
  await app.settlePromises();
  app.notifier.pressAcknowledgeActions();

  app.audioCapture.shouldFailToStart = true;
  app.audioCapture.endInterruption();
  await app.settlePromises();

  expect(app.getNotificationTitles().at(-1)).toBe('Sound alerts have stopped');
});

it('warns after 10 s of exact zeros', async () => {
  const app = await launchWithAlerts();

  app.audioCapture.setInput('zeros');
  await app.clock.advanceMsAsync(10_000);

  expect(app.getNotificationTitles()).toEqual(['Saylight can’t hear anything']);
});

it('does not warn about noise at -70 dBFS', async () => {
  const app = await launchWithAlerts();
  app.audioCapture.setInput('none');

  for (let chunkIndex = 0; chunkIndex < 200; chunkIndex++) {
    app.audioCapture.emitSamples(createNoiseChunk(-70));
    app.clock.advanceMs(100);
  }

  expect(app.getStatus()).toBe('listening');
  expect(app.notifier.history).toEqual([]);
});

it('repeats an unanswered warning', async () => {
  const app = await launchWithFailedCapture();

  await app.clock.advanceMsAsync(60_000);

  expect(app.getNotificationTitles()).toEqual(
    Array(3).fill('Sound alerts have stopped'),
  );
});

it('stops repeating an acknowledged warning, and keeps the status', async () => {
  const app = await launchWithFailedCapture();

  app.notifier.pressAcknowledgeActions();
  await app.clock.advanceMsAsync(10 * 60_000);

  expect(app.notifier.history).toHaveLength(1);
  expect(app.getStatus()).toBe('failed');
});

it('warns about a new failure after an acknowledged one has ended', async () => {
  const app = await launchWithFailedCapture();
  app.notifier.pressAcknowledgeActions();
  app.audioCapture.shouldFailToStart = false;
  await app.clock.advanceMsAsync(6_000);

  app.audioCapture.failCapture();
  await app.settlePromises();

  expect(app.notifier.history).toHaveLength(2);
});

it('warns when the model fails to load', async () => {
  const app = await launchWithAlerts();

  app.soundClassifier.emitModelStatus('failed');

  expect(app.getNotificationTitles()).toEqual([
    'Most sounds can’t be detected',
  ]);
});

it('removes the model warning when the model loads', async () => {
  const app = await launchWithAlerts();
  app.soundClassifier.emitModelStatus('failed');

  app.soundClassifier.emitModelStatus('ready');

  expect(app.notifier.displayed.size).toBe(0);
});

it('does not interrupt the vibration of an alarm', async () => {
  const app = await launchWithAlerts();
  app.emitSound('fire_alarm');

  app.audioCapture.interruptCapture();
  await app.settlePromises();

  expect(app.haptics.motor.repeatingPattern).not.toBeNull();
});

it('warns when the start of the capture never settles', async () => {
  const app = await launchWithAlerts({
    beforeLaunch: ({ audioCapture }) =>
      (audioCapture.startCapture = () => new Promise(() => {})),
  });

  await app.clock.advanceMsAsync(5_000);

  expect(app.getNotificationTitles()).toEqual(['Sound alerts have stopped']);
});

it('never reports listening to zeros after alerts are turned off and on', async () => {
  const app = await launchWithAlerts();
  app.audioCapture.setInput('zeros');
  await app.clock.advanceMsAsync(10_000);
  app.store.dispatch(disableAlerts());
  await app.settlePromises();

  const statuses = new Set();
  await app.store.dispatch(enableAlerts());
  app.store.subscribe(() => statuses.add(app.getStatus()));
  statuses.add(app.getStatus());
  await app.clock.advanceMsAsync(11_000);

  expect([...statuses]).toEqual(['starting', 'silenced']);
});

it('warns three times before iOS suspends an app whose capture has failed', async () => {
  const app = await launchWithAlerts({
    beforeLaunch: ({ deviceInfo }) => (deviceInfo.platform = 'ios'),
  });
  app.appLifecycle.setForeground(false);
  app.audioCapture.shouldFailToStart = true;

  app.audioCapture.failCapture();
  await app.clock.advanceMsAsync(15_000);

  expect(app.notifier.history).toHaveLength(3);
});
