import { launchWithAlerts } from '../../../test/helpers/alert-harness';
import { selectDetections } from './alert-selectors';
import { enrollmentChanged } from './monitoring-slice';
import { customSoundMatched } from './sound-events';
import { getSoundLabel } from './sound-labels';

const INTERCOM = {
  type: 'custom:1',
  customName: 'Intercom',
  customIcon: 'intercom',
};

function matchIntercom({ store }) {
  store.dispatch(
    customSoundMatched({ ...INTERCOM, confidence: 0.9, audioAgeMs: 3_000 }),
  );
}

function listDisplayedTitles({ notifier }) {
  return [...notifier.displayed.values()].map(({ title }) => title);
}

it('applies the cooldown to a custom sound', async () => {
  const app = await launchWithAlerts();

  matchIntercom(app);
  app.clock.advanceMs(9_000);
  matchIntercom(app);

  expect(app.getNotificationTitles()).toEqual(['Intercom']);
});

it('keeps the name in the stored log, without the sound', async () => {
  const app = await launchWithAlerts();
  matchIntercom(app);
  await app.settlePromises();

  const { store } = await launchWithAlerts({ storage: app.storage });

  expect(selectDetections(store.getState()).map(getSoundLabel)).toEqual([
    'Intercom',
  ]);
});

describe('after a built-in alert for the same audio', () => {
  async function launchAndRename() {
    const app = await launchWithAlerts();
    app.emitSound('doorbell');
    app.clock.advanceMs(1_000);
    matchIntercom(app);
    return app;
  }

  it('renames its card, notification and log entry', async () => {
    const app = await launchAndRename();

    expect(app.getActiveAlerts().banners).toMatchObject([INTERCOM]);
    expect(listDisplayedTitles(app)).toEqual(['Intercom']);
    expect(app.getLoggedTypes()).toEqual([INTERCOM.type]);
  });

  it('does not vibrate again', async () => {
    const app = await launchAndRename();

    expect(app.haptics.playedPatterns).toHaveLength(1);
  });

  it('keeps the earlier detections of the built-in episode', async () => {
    const app = await launchWithAlerts();
    app.emitSound('doorbell');
    const [firstRing] = selectDetections(app.store.getState());
    app.clock.advanceMs(30_000);

    app.emitSound('doorbell');
    matchIntercom(app);

    expect(selectDetections(app.store.getState())).toMatchObject([
      INTERCOM,
      firstRing,
    ]);
  });
});

it('suppresses a built-in alert that follows for the same audio', async () => {
  const app = await launchWithAlerts();

  matchIntercom(app);
  app.emitSound('doorbell');

  expect(app.getNotificationTitles()).toEqual(['Intercom']);
});

it('suppresses nothing while it is switched off', async () => {
  const app = await launchWithAlerts();
  app.changeRule(INTERCOM.type, { enabled: false });

  matchIntercom(app);
  app.emitSound('doorbell');

  expect(app.getNotificationTitles()).toEqual(['Doorbell']);
});

it('neither renames nor suppresses an emergency', async () => {
  const app = await launchWithAlerts();

  app.emitSound('siren');
  matchIntercom(app);
  app.emitSound('fire_alarm');

  expect(listDisplayedTitles(app)).toEqual(['Siren', 'Intercom', 'Fire alarm']);
});

it('raises only emergencies while a sound is being recorded', async () => {
  const app = await launchWithAlerts();
  app.store.dispatch(enrollmentChanged(true));

  app.emitSound('doorbell');
  matchIntercom(app);
  app.emitSound('smoke_detector');

  expect(app.getLoggedTypes()).toEqual(['smoke_detector']);
});
