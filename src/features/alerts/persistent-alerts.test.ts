import fc from 'fast-check';
import { launchWithAlerts } from '../../../test/helpers/alert-harness';
import {
  getPatternDurationMs,
  getPulses,
} from '../../services/vibration-patterns';
import { selectPersistentAlerts } from './active-alert-selectors';
import { acknowledgeAlert, MIN_ALARM_VISIBLE_MS } from './alert-delivery';
import { disableAlerts, testAlert } from './alert-thunks';
import { FLASH_DURATION_MS } from './screen-flash';
import { snoozeSound } from './snooze';

async function launchLocked() {
  const app = await launchWithAlerts();
  app.appLifecycle.setForeground(false);
  return app;
}

describe('an alarm on a locked phone', () => {
  it('vibrates for at least three quarters of each native cycle', async () => {
    const app = await launchLocked();

    app.emitSound('smoke_detector');

    const cycle = app.haptics.motor.repeatingPattern;
    const pulsesMs = getPatternDurationMs(
      getPulses(cycle).map(({ durationMs }) => durationMs),
    );
    expect(pulsesMs / getPatternDurationMs(cycle)).toBeGreaterThanOrEqual(0.75);
  });

  it('shows its name and advice on the lock screen', async () => {
    const app = await launchLocked();

    app.emitSound('carbon_monoxide');

    expect(app.notifier.history).toMatchObject([{ isFullScreen: true }]);
    expect(app.alertDisplay.lockScreenAlarm).toMatchObject({
      title: 'Carbon monoxide alarm',
      body: expect.stringContaining('fresh air'),
    });
  });

  it('shows the next alarm after the lock screen’s button', async () => {
    const app = await launchLocked();
    app.emitSound('smoke_detector');
    app.emitSound('carbon_monoxide');

    app.alertDisplay.pressLockScreenButton();

    expect(app.alertDisplay.lockScreenAlarm.title).toBe(
      'Carbon monoxide alarm',
    );
  });

  it('does not reset the lock screen when it is detected again', async () => {
    const app = await launchLocked();
    app.emitSound('smoke_detector');
    const shownAlarm = app.alertDisplay.lockScreenAlarm;

    app.clock.advanceMs(10_000);
    app.emitSound('smoke_detector');

    expect(app.alertDisplay.lockScreenAlarm).toBe(shownAlarm);
  });

  it('keeps vibrating through a word alert', async () => {
    const app = await launchLocked();
    app.emitSound('smoke_detector');

    app.haptics.vibrateBriefly();

    expect(app.haptics.motor.repeatingPattern).not.toBeNull();
  });
});

describe('the torch', () => {
  it('blinks until an alarm is acknowledged', async () => {
    const app = await launchLocked();
    app.emitSound('smoke_detector');
    app.clock.advanceMs(60_000);
    expect(app.alertDisplay.isTorchBlinking).toBe(true);

    app.notifier.pressAcknowledgeActions();

    expect(app.alertDisplay.isTorchBlinking).toBe(false);
  });

  it('replaces the screen flash in the background', async () => {
    const app = await launchLocked();

    app.emitSound('siren');
    expect(app.alertDisplay.isTorchBlinking).toBe(true);

    app.clock.advanceMs(FLASH_DURATION_MS);
    expect(app.alertDisplay.isTorchBlinking).toBe(false);
  });

  it('stays off while the screen flashes', async () => {
    const app = await launchWithAlerts();

    app.emitSound('smoke_detector');

    expect(app.alertDisplay.isTorchBlinking).toBe(false);
  });
});

describe('alarm usage and the screen', () => {
  it.each([
    ['doorbell', false],
    ['siren', true],
  ])('for %s are used: %s', async (type, isUrgent) => {
    const app = await launchLocked();

    app.emitSound(type);

    expect(app.haptics.motor.singleVibrations).toMatchObject([{ isUrgent }]);
    expect(app.alertDisplay.wakeCount).toBe(Number(isUrgent));
  });
});

describe('a sound set to Repeat', () => {
  async function launchWithRepeatingBaby() {
    const app = await launchLocked();
    app.changeRule('baby_cry', { repeat: true });
    app.emitSound('baby_cry');
    return app;
  }

  it('repeats a time-sensitive notification', async () => {
    const app = await launchWithRepeatingBaby();

    app.clock.advanceMs(20_000);

    expect(app.notifier.history).toMatchObject(
      Array(3).fill({ title: 'Baby crying', isTimeSensitive: true }),
    );
  });

  it('resumes its vibration after an alarm is acknowledged', async () => {
    const app = await launchWithRepeatingBaby();
    const babyPattern = app.haptics.motor.repeatingPattern;

    app.emitSound('fire_alarm');
    expect(app.haptics.motor.repeatingPattern).not.toEqual(babyPattern);

    app.alertDisplay.pressLockScreenButton();
    expect(app.haptics.motor.repeatingPattern).toEqual(babyPattern);
  });
});

describe('after a restart', () => {
  async function relaunchApp(app) {
    await app.settlePromises();
    return launchWithAlerts({ storage: app.storage });
  }

  it('an unacknowledged alarm shows again, with its time', async () => {
    const app = await launchLocked();
    app.clock.advanceMs(60_000);
    app.emitSound('smoke_detector');

    const relaunchedApp = await relaunchApp(app);

    expect(relaunchedApp.getActiveAlerts().alarms).toMatchObject([
      {
        type: 'smoke_detector',
        detectedAt: new Date(app.clock.getEpochMs()).toISOString(),
      },
    ]);
  });

  it('an acknowledged alarm does not', async () => {
    const app = await launchLocked();
    app.emitSound('smoke_detector');
    app.clock.advanceMs(MIN_ALARM_VISIBLE_MS);
    app.notifier.pressAcknowledgeActions();

    expect((await relaunchApp(app)).getActiveAlerts().alarms).toEqual([]);
  });

  it('an alarm that was raised while the database opened shows again', async () => {
    const app = await launchWithAlerts({
      beforeLaunch: ({ database, soundClassifier }) =>
        jest.spyOn(database, 'open').mockImplementation(async () =>
          soundClassifier.emitDetection({
            type: 'smoke_detector',
            confidence: 0.9,
          }),
        ),
    });

    expect((await relaunchApp(app)).getActiveAlerts().alarms).toHaveLength(1);
  });
});

it('vibrates and fills the lock screen exactly while a persistent alert exists', async () => {
  const commands = {
    sound: (app, type) => app.emitSound(type),
    test: (app, type) => app.store.dispatch(testAlert({ type })),
    snooze: (app, type) => app.store.dispatch(snoozeSound(type, 'tenMinutes')),
    toggleRepeat: (app, type) =>
      app.changeRule(type, {
        repeat: !app.store.getState().alerts.settings.rules[type].repeat,
      }),
    acknowledge: app =>
      selectPersistentAlerts(app.store.getState())
        .slice(0, 1)
        .forEach(alert => app.store.dispatch(acknowledgeAlert(alert))),
    disable: app => app.store.dispatch(disableAlerts()),
  };
  const eventArbitrary = fc.record({
    name: fc.constantFrom('sound', 'sound', ...Object.keys(commands)),
    type: fc.constantFrom('fire_alarm', 'carbon_monoxide', 'siren', 'baby_cry'),
    delayMs: fc.constantFrom(0, 11_000),
  });
  const property = fc.asyncProperty(
    fc.array(eventArbitrary, { minLength: 8 }),
    async events => {
      const app = await launchLocked();
      for (const { name, type, delayMs } of events) {
        commands[name](app, type);
        app.clock.advanceMs(delayMs);

        const isPersisting =
          selectPersistentAlerts(app.store.getState()).length > 0;
        expect(app.haptics.motor.repeatingPattern !== null).toBe(isPersisting);
        expect(app.alertDisplay.lockScreenAlarm !== null).toBe(isPersisting);
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
