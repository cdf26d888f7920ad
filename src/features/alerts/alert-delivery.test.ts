import { launchWithAlerts } from '../../../test/helpers/alert-harness';
import { launchTestApp } from '../../../test/launch-test-app';
import { SOUND_TYPES } from '../../audio/sounds/sound-classifier';
import { selectLiveEntries } from '../captions/caption-selectors';
import { startCaptions } from '../captions/caption-thunks';
import { FLASH_DURATION_MS } from './screen-flash';
import { MIN_CONFIDENCES } from './alert-settings';
import { testAlert } from './alert-thunks';
import {
  getPatternDurationMs,
  VIBRATION_PATTERNS,
} from '../../services/vibration-patterns';

describe('a detection', () => {
  it('posts a notification and adds a log entry', async () => {
    const app = await launchWithAlerts();

    app.emitSound('doorbell');

    expect(app.getNotificationTitles()).toEqual(['Doorbell']);
    expect(app.getLoggedTypes()).toEqual(['doorbell']);
  });

  it('is suppressed within the cooldown', async () => {
    const app = await launchWithAlerts();

    app.emitSound('doorbell');
    app.clock.advanceMs(9_999);
    app.emitSound('doorbell');

    expect(app.getLoggedTypes()).toEqual(['doorbell']);
  });

  it('fires nothing for a disabled type', async () => {
    const app = await launchWithAlerts();
    app.changeRule('doorbell', { enabled: false });

    app.emitSound('doorbell');

    expect(app.notifier.history).toEqual([]);
    expect(app.haptics.playedPatterns).toEqual([]);
    expect(app.getActiveAlerts().banners).toEqual([]);
    expect(app.getLoggedTypes()).toEqual([]);
  });

  it('fires at a lower confidence with high sensitivity', async () => {
    const app = await launchWithAlerts();
    app.changeRule('knock', { minConfidence: MIN_CONFIDENCES.high });

    app.emitSound('doorbell', 0.6);
    app.emitSound('knock', 0.6);

    expect(app.getLoggedTypes()).toEqual(['knock']);
  });

  it('is time-sensitive for the emergency types only', async () => {
    const app = await launchWithAlerts();

    for (const type of SOUND_TYPES) {
      app.store.dispatch(testAlert({ type }));
    }

    const timeSensitiveTypes = SOUND_TYPES.filter(
      (_type, index) => app.notifier.history[index].isTimeSensitive,
    );
    expect(timeSensitiveTypes).toEqual([
      'fire_alarm',
      'smoke_detector',
      'carbon_monoxide',
      'siren',
    ]);
  });

  it('vibrates with the pattern of its category in the background', async () => {
    const app = await launchWithAlerts();
    app.appLifecycle.setForeground(false);

    app.emitSound('baby_cry');

    expect(app.haptics.playedPatterns).toEqual([VIBRATION_PATTERNS.baby]);
  });

  it('uses the silent channel and no vibration when vibrate is off', async () => {
    const app = await launchWithAlerts();
    app.changeRule('doorbell', { vibrate: false });

    app.emitSound('doorbell');

    expect(app.notifier.history).toMatchObject([{ channelId: 'silent' }]);
    expect(app.haptics.playedPatterns).toEqual([]);
  });

  it('is announced to a screen reader', async () => {
    const app = await launchWithAlerts();

    app.emitSound('doorbell');

    expect(app.screenReader.announcements).toEqual([
      expect.stringMatching(/^Doorbell\. .*90%\ssure$/),
    ]);
  });

  it('adds a sound tag to live captions', async () => {
    const app = await launchWithAlerts();
    await app.store.dispatch(startCaptions());

    app.emitSound('doorbell');

    expect(selectLiveEntries(app.store.getState())).toMatchObject([
      { kind: 'soundTag', type: 'doorbell' },
    ]);
  });

  it('keeps one banner per type', async () => {
    const app = await launchWithAlerts();

    app.emitSound('doorbell');
    app.emitSound('knock');
    app.clock.advanceMs(10_000);
    app.emitSound('doorbell');

    expect(app.getActiveAlerts().banners).toMatchObject([
      { type: 'doorbell' },
      { type: 'knock' },
    ]);
  });
});

describe('a failing output', () => {
  it('leaves the banner and the vibration when notifications fail', async () => {
    const app = await launchWithAlerts({
      beforeLaunch: ({ notifier }) => (notifier.shouldFail = true),
    });

    app.emitSound('doorbell');

    expect(app.getActiveAlerts().banners).toHaveLength(1);
    expect(app.haptics.playedPatterns).toHaveLength(1);
  });

  it('leaves the notification when the vibration throws', async () => {
    const app = await launchWithAlerts();
    app.haptics.motor.shouldFail = true;

    app.emitSound('fire_alarm');

    expect(app.getNotificationTitles()).toEqual(['Fire alarm']);
  });
});

describe('the screen flash', () => {
  it('runs only for a type whose flash is on', async () => {
    const app = await launchWithAlerts();

    app.emitSound('doorbell');
    expect(app.getActiveAlerts().isFlashing).toBe(false);

    app.emitSound('siren');
    expect(app.getActiveAlerts().isFlashing).toBe(true);
  });

  it('is shared by simultaneous alerts', async () => {
    const app = await launchWithAlerts();

    app.emitSound('siren');
    app.clock.advanceMs(FLASH_DURATION_MS - 1);
    app.emitSound('fire_alarm');
    app.clock.advanceMs(1);

    expect(app.getActiveAlerts().isFlashing).toBe(false);
  });

  it('does not run over the alarm screen', async () => {
    const app = await launchWithAlerts();
    app.emitSound('fire_alarm');
    app.clock.advanceMs(FLASH_DURATION_MS);

    app.emitSound('siren');

    expect(app.getActiveAlerts().isFlashing).toBe(false);
  });
});

describe('a test alert', () => {
  it('is delivered while alerts are off, with no log entry', async () => {
    const { store, notifier, haptics } = await launchTestApp();

    store.dispatch(testAlert({ type: 'doorbell' }));

    expect(notifier.history).toMatchObject([{ title: 'Test: Doorbell' }]);
    expect(haptics.playedPatterns).toEqual([VIBRATION_PATTERNS.door]);
    expect(store.getState().alerts.log.detections).toEqual([]);
  });

  it('starts no cooldown', async () => {
    const app = await launchWithAlerts();

    app.store.dispatch(testAlert({ type: 'doorbell' }));
    app.emitSound('doorbell');

    expect(app.getLoggedTypes()).toEqual(['doorbell']);
  });
});

describe('own noise', () => {
  const DOOR_NOISE_MS = [getPatternDurationMs(VIBRATION_PATTERNS.door), 2_000];

  it('is reported for the vibration and the sound of an alert', async () => {
    const app = await launchWithAlerts();

    app.emitSound('doorbell');

    expect(app.soundClassifier.ownNoiseDurationsMs).toEqual(DOOR_NOISE_MS);
  });

  it('is reported for a test alert', async () => {
    const app = await launchWithAlerts();

    app.store.dispatch(testAlert({ type: 'doorbell' }));

    expect(app.soundClassifier.ownNoiseDurationsMs).toEqual(DOOR_NOISE_MS);
  });

  it('is reported for a word alert', async () => {
    const app = await launchWithAlerts();

    app.haptics.vibrateBriefly();

    expect(app.soundClassifier.ownNoiseDurationsMs).toHaveLength(1);
  });

  it('is reported again for each cycle of an alarm', async () => {
    const app = await launchWithAlerts();
    app.emitSound('fire_alarm');

    app.clock.advanceMs(9_000);

    const cycleMs = getPatternDurationMs(VIBRATION_PATTERNS.alarm);
    expect(app.soundClassifier.ownNoiseDurationsMs).toEqual([
      cycleMs,
      2_000,
      cycleMs,
      cycleMs,
    ]);
  });

  it('is not reported for an alert without vibration and sound', async () => {
    const app = await launchWithAlerts();
    app.changeRule('doorbell', { vibrate: false });

    app.emitSound('doorbell');

    expect(app.soundClassifier.ownNoiseDurationsMs).toEqual([]);
  });
});

it('keeps a siren ahead of three later sounds', async () => {
  const app = await launchWithAlerts();

  ['siren', 'doorbell', 'knock', 'dog_bark'].forEach(type =>
    app.emitSound(type),
  );

  expect(app.getActiveAlerts().banners.map(({ type }) => type)).toEqual([
    'siren',
    'dog_bark',
    'knock',
    'doorbell',
  ]);
});

it('alerts once for ten minutes of battery chirps', async () => {
  const app = await launchWithAlerts();

  for (let chirpIndex = 0; chirpIndex < 10; chirpIndex++) {
    app.emitSound('smoke_alarm_battery');
    app.clock.advanceMs(60_000);
  }

  expect(app.getNotificationTitles()).toEqual(['Smoke alarm battery']);
});
