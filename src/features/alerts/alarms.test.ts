import fc from 'fast-check';
import { launchWithAlerts } from '../../../test/helpers/alert-harness';
import { SOUND_TYPES } from '../../audio/sounds/sound-classifier';
import { alertRemoved } from './active-alerts-slice';
import { acknowledgeAlert, MIN_ALARM_VISIBLE_MS } from './alert-delivery';
import { disableAlerts, testAlert } from './alert-thunks';
import { alertsFeature } from './alerts-feature';

function acknowledgeFirstAlarm(app) {
  app.store.dispatch(acknowledgeAlert(app.getActiveAlerts().alarms[0]));
}

it('repeats the notification every 10 s', async () => {
  const app = await launchWithAlerts();
  app.appLifecycle.setForeground(false);

  app.emitSound('smoke_detector');
  app.clock.advanceMs(30_000);

  expect(app.getNotificationTitles()).toEqual(Array(4).fill('Smoke detector'));
});

it('does not repeat twice as often while the alarm keeps sounding', async () => {
  const app = await launchWithAlerts();

  app.emitSound('fire_alarm');
  app.clock.advanceMs(11_000);
  app.emitSound('fire_alarm');
  app.clock.advanceMs(14_000);

  expect(app.notifier.history).toHaveLength(3);
});

it('does not repeat a siren', async () => {
  const app = await launchWithAlerts();

  app.emitSound('siren');
  app.clock.advanceMs(30_000);

  expect(app.notifier.history).toHaveLength(1);
});

it('ends an alarm from the notification action', async () => {
  const app = await launchWithAlerts();
  app.appLifecycle.setForeground(false);
  app.emitSound('carbon_monoxide');
  app.clock.advanceMs(MIN_ALARM_VISIBLE_MS);

  app.notifier.pressAcknowledgeActions();
  app.clock.advanceMs(30_000);

  expect(app.getActiveAlerts().alarms).toEqual([]);
  expect(app.notifier.displayed.size).toBe(0);
  expect(app.notifier.history).toHaveLength(1);
});

it('ignores the notification action during the first 1.5 s', async () => {
  const app = await launchWithAlerts();
  app.emitSound('carbon_monoxide');
  app.clock.advanceMs(MIN_ALARM_VISIBLE_MS - 1);

  app.notifier.pressAcknowledgeActions();

  expect(app.getActiveAlerts().alarms).toHaveLength(1);
});

it('accepts the notification action right after a further detection', async () => {
  const app = await launchWithAlerts();
  app.emitSound('carbon_monoxide');
  app.clock.advanceMs(10_000);
  app.emitSound('carbon_monoxide');

  app.notifier.pressAcknowledgeActions();

  expect(app.getActiveAlerts().alarms).toEqual([]);
});

it.each([
  ['OK', acknowledgeAlert],
  ['expiry', alertRemoved],
])(
  'keeps an alarm after a late %s of the card that it replaced',
  async (_name, createAction) => {
    const app = await launchWithAlerts();
    app.emitSound('fire_alarm');
    acknowledgeFirstAlarm(app);
    app.clock.advanceMs(110_000);
    app.emitSound('fire_alarm');
    const [card] = app.getActiveAlerts().banners;
    app.clock.advanceMs(10_000);
    app.emitSound('fire_alarm');

    app.store.dispatch(createAction(card));

    expect(app.getActiveAlerts().alarms).toHaveLength(1);
  },
);

it('keeps vibrating when the type of a pending alarm is switched off', async () => {
  const app = await launchWithAlerts();
  app.emitSound('fire_alarm');

  app.changeRule('fire_alarm', { enabled: false });

  expect(app.haptics.motor.repeatingPattern).not.toBeNull();
});

it('keeps a second alarm after the first is acknowledged', async () => {
  const app = await launchWithAlerts();
  app.emitSound('fire_alarm');
  app.emitSound('carbon_monoxide');

  acknowledgeFirstAlarm(app);

  expect(app.getActiveAlerts().alarms).toMatchObject([
    { type: 'carbon_monoxide' },
  ]);
});

it('shows an ordinary alert within two minutes of the acknowledgement', async () => {
  const app = await launchWithAlerts();
  app.emitSound('fire_alarm');
  acknowledgeFirstAlarm(app);

  app.clock.advanceMs(119_999);
  app.emitSound('fire_alarm');

  expect(app.getActiveAlerts()).toMatchObject({
    alarms: [],
    banners: [{ type: 'fire_alarm' }],
  });
});

it('raises the alarm again two minutes after the acknowledgement', async () => {
  const app = await launchWithAlerts();
  app.emitSound('fire_alarm');
  acknowledgeFirstAlarm(app);

  app.clock.advanceMs(120_000);
  app.emitSound('fire_alarm');

  expect(app.getActiveAlerts().alarms).toHaveLength(1);
});

it('launches the lock screen alarm although an ordinary notification of the sound is displayed', async () => {
  const app = await launchWithAlerts();
  app.emitSound('fire_alarm');
  acknowledgeFirstAlarm(app);
  app.clock.advanceMs(60_000);
  app.emitSound('fire_alarm');

  app.clock.advanceMs(60_000);
  app.emitSound('fire_alarm');

  expect(app.notifier.fullScreenLaunchCount).toBe(2);
});

it('raises a real alarm right after a test was acknowledged', async () => {
  const app = await launchWithAlerts();
  app.store.dispatch(testAlert({ type: 'fire_alarm' }));
  acknowledgeFirstAlarm(app);

  app.emitSound('fire_alarm');

  expect(app.getActiveAlerts().alarms).toMatchObject([{ isTest: false }]);
});

it('replaces a test alarm with a real one', async () => {
  const app = await launchWithAlerts();
  app.store.dispatch(testAlert({ type: 'fire_alarm' }));

  app.emitSound('carbon_monoxide');

  expect(app.getActiveAlerts().alarms).toMatchObject([
    { type: 'carbon_monoxide', isTest: false },
  ]);
});

it('removes the notification of a test alarm when a real one starts', async () => {
  const app = await launchWithAlerts();
  app.store.dispatch(testAlert({ type: 'smoke_detector' }));

  app.emitSound('smoke_detector');

  expect([...app.notifier.displayed.keys()]).toEqual(['smoke_detector']);
});

it('posts no test notification during a real alarm', async () => {
  const app = await launchWithAlerts();
  app.emitSound('smoke_detector');

  app.store.dispatch(testAlert({ type: 'smoke_detector' }));

  expect(app.getNotificationTitles()).toEqual(['Smoke detector']);
});

it('does not interrupt the vibration of an alarm for an ordinary alert', async () => {
  const app = await launchWithAlerts();
  app.emitSound('fire_alarm');

  app.emitSound('dog_bark');

  expect(app.haptics.motor.repeatingPattern).not.toBeNull();
});

it.each([
  ['turning alerts off', disableAlerts()],
  ['shutDown', alertsFeature.shutDown],
])('%s cancels every notification', async (_name, thunk) => {
  const app = await launchWithAlerts();
  app.emitSound('fire_alarm');
  app.audioCapture.interruptCapture();
  await app.settlePromises();

  await app.store.dispatch(thunk);
  await app.clock.advanceMsAsync(2 * 3_600_000);

  expect(app.notifier.displayed.size).toBe(0);
  expect(app.notifier.schedules.size).toBe(0);
});

it('repeats exactly the unacknowledged real alarms after any sequence of events', async () => {
  const eventArbitrary = fc.record({
    kind: fc.constantFrom('sound', 'sound', 'test', 'acknowledge'),
    type: fc.constantFrom(...SOUND_TYPES.slice(0, 5)),
    delayMs: fc.constantFrom(0, 3_000, 11_000),
  });
  const property = fc.asyncProperty(fc.array(eventArbitrary), async events => {
    const app = await launchWithAlerts();
    for (const { kind, type, delayMs } of events) {
      if (kind === 'sound') {
        app.emitSound(type);
      } else if (kind === 'test') {
        app.store.dispatch(testAlert({ type }));
      } else if (app.getActiveAlerts().alarms.length > 0) {
        acknowledgeFirstAlarm(app);
      }
      app.clock.advanceMs(delayMs);
    }
    const earlierCount = app.notifier.history.length;

    app.clock.advanceMs(10_000);

    const repeatedIds = app.notifier.history
      .slice(earlierCount)
      .map(({ id }) => id);
    const expectedIds = app
      .getActiveAlerts()
      .alarms.filter(({ isTest }) => !isTest)
      .map(({ type }) => type);
    expect(repeatedIds.sort()).toEqual(expectedIds.sort());
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});

it('replaces the card of the beeping that preceded it', async () => {
  const app = await launchWithAlerts();
  app.emitSound('timer');

  app.emitSound('smoke_detector');

  expect(app.getActiveAlerts().banners).toEqual([]);
});
