import { FAKE_ROUTES } from '../../../dev/fakes/fake-boost-output';
import {
  launchOnRoute,
  launchWithBoostOn,
} from '../../../test/helpers/boost-harness';
import type { TestApp } from '../../../test/launch-test-app';
import { selectVolumeHint } from './boost-selectors';
import { gainChanged } from './boost-slice';
import { startBoost, stopBoost, undoHowlReduction } from './boost-thunks';

const STATUS_POLL_MS = 600;

const FAULTS: [string, (app: TestApp) => void, string][] = [
  [
    'hearing aids connect',
    app => app.boostOutput.changeRoute(FAKE_ROUTES.hearingAid),
    'The sound moved to another device.',
  ],
  [
    'a call starts',
    app => app.audioCapture.interruptCapture(),
    'A call or another app is using the sound.',
  ],
  [
    'the microphone fails',
    app => app.audioCapture.failCapture(),
    'The microphone isn’t working.',
  ],
  [
    'the permission is withdrawn',
    app => {
      app.permissions.statuses.microphone = 'blocked';
      app.audioCapture.failCapture();
    },
    'Microphone access was turned off.',
  ],
];

describe('stop reasons', () => {
  it.each(FAULTS)(
    'announces the true reason when %s',
    async (_name, causeFault, body) => {
      const app = await launchWithBoostOn();

      causeFault(app);
      await app.settlePromises();

      expect(app.screenReader.announcements).toEqual([
        `Boost turned off. ${body}`,
      ]);
    },
  );

  it.each(FAULTS)(
    'posts a notification in the background when %s',
    async (_name, causeFault, body) => {
      const app = await launchWithBoostOn();
      app.appLifecycle.setForeground(false);

      causeFault(app);
      await app.settlePromises();

      expect(app.notifier.displayed.get('boost')).toMatchObject({
        title: 'Boost turned off',
        body,
      });
    },
  );

  it('names the microphone when it fails to start', async () => {
    const app = await launchOnRoute();
    app.audioCapture.shouldFailToStart = true;

    await app.store.dispatch(startBoost());
    await app.settlePromises();

    expect(app.screenReader.announcements).toEqual([
      'Boost can’t start. The microphone isn’t working.',
    ]);
  });

  it('removes the notification when Boost starts again', async () => {
    const app = await launchWithBoostOn();
    app.appLifecycle.setForeground(false);
    app.boostOutput.changeRoute(FAKE_ROUTES.hearingAid);

    app.appLifecycle.setForeground(true);
    await app.store.dispatch(startBoost());

    expect(app.notifier.displayed.has('boost')).toBe(false);
  });
});

describe('howl', () => {
  async function launchWithHowl(isForeground = true) {
    const app = await launchWithBoostOn();
    app.appLifecycle.setForeground(isForeground);
    app.boostOutput.simulateHowl();
    await app.clock.advanceMsAsync(STATUS_POLL_MS);
    expect(app.store.getState().boost.howlReductionDb).toBe(10);
    return app;
  }

  it('posts a notification in the background', async () => {
    const app = await launchWithHowl(false);

    expect(app.notifier.displayed.get('boost')?.title).toBe(
      'Boost turned itself down',
    );
  });

  it('clears the reduction on undo', async () => {
    const app = await launchWithHowl();

    app.store.dispatch(undoHowlReduction());
    await app.settlePromises();

    expect(app.store.getState().boost.howlReductionDb).toBe(0);
  });

  it('clears the reduction when Boost stops', async () => {
    const app = await launchWithHowl();

    await app.store.dispatch(stopBoost());

    expect(app.store.getState().boost.howlReductionDb).toBe(0);
  });
});

it.each([
  { volume: 0, gainDb: 20, expectedHint: 'muted' },
  { volume: 0.6, gainDb: 29, expectedHint: null },
  { volume: 0.6, gainDb: 30, expectedHint: 'raise' },
  { volume: 1, gainDb: 30, expectedHint: null },
])(
  'gives the volume hint $expectedHint at volume $volume and $gainDb dB',
  async ({ volume, gainDb, expectedHint }) => {
    const app = await launchWithBoostOn();

    app.boostOutput.volume = volume;
    app.store.dispatch(gainChanged(gainDb));
    await app.clock.advanceMsAsync(STATUS_POLL_MS);

    expect(selectVolumeHint(app.store.getState())).toBe(expectedHint);
  },
);
