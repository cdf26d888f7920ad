import { DEFAULT_BOOST_PARAMETERS } from '../../audio/boost/boost-parameters';
import { FAKE_ROUTES } from '../../../dev/fakes/fake-boost-output';
import {
  launchTestApp,
  type TestApp,
  type TestAppOptions,
} from '../../../test/launch-test-app';
import { relaunchStarted } from '../../store/app-slice';
import { launchApp } from '../../app/launch-app';
import { boostFeature } from './boost-feature';
import {
  balanceChanged,
  confirmationDeclined,
  deviceForgotten,
  gainChanged,
  noiseReductionChanged,
} from './boost-slice';
import {
  confirmDeviceAndStart,
  startBoost,
  stopBoost,
  toggleBoost,
} from './boost-thunks';

const { speaker, wiredHeadphones, bluetoothA2dp } = FAKE_ROUTES;

function launchOnRoute(route = wiredHeadphones, options: TestAppOptions = {}) {
  return launchTestApp({
    ...options,
    beforeLaunch: ({ boostOutput }) => boostOutput.changeRoute(route),
  });
}

async function launchWithBoostOn(route = wiredHeadphones) {
  const app = await launchOnRoute(route);
  await app.store.dispatch(startBoost());
  await app.store.dispatch(confirmDeviceAndStart());
  expect(app.boostOutput.isGateOpen).toBe(true);
  return app;
}

function getBoostState({ store }: TestApp) {
  return store.getState().boost;
}

async function expectBoostOff(app: TestApp) {
  await app.clock.advanceMsAsync(10_000);
  expect(getBoostState(app).status).toBe('off');
  expect(app.boostOutput.isGateOpen).toBe(false);
  expect(app.audioCapture.isCapturing).toBe(false);
}

describe('routes', () => {
  it.each([
    'wiredHeadphones',
    'usbHeadset',
    'hearingAid',
    'bleHeadset',
  ] as const)('starts on %s without a question', async kind => {
    const app = await launchOnRoute(FAKE_ROUTES[kind]);

    await app.store.dispatch(startBoost());

    expect(getBoostState(app).status).toBe('on');
    expect(app.boostOutput.isGateOpen).toBe(true);
  });

  it.each(['bluetoothA2dp', 'bluetoothLe', 'usbDevice'] as const)(
    'asks before it starts on an unconfirmed %s',
    async kind => {
      const app = await launchOnRoute(FAKE_ROUTES[kind]);

      await app.store.dispatch(startBoost());

      expect(getBoostState(app).isConfirmingDevice).toBe(true);
      await expectBoostOff(app);
    },
  );

  it('starts on an A2DP device that was confirmed before the relaunch', async () => {
    const { storage, settlePromises } = await launchWithBoostOn(bluetoothA2dp);
    await settlePromises();
    const app = await launchOnRoute(bluetoothA2dp, { storage });

    await app.store.dispatch(startBoost());

    expect(getBoostState(app).status).toBe('on');
  });

  it('refuses the built-in speaker', async () => {
    const app = await launchOnRoute(speaker);

    await app.store.dispatch(startBoost());

    expect(getBoostState(app).isConfirmingDevice).toBe(false);
    await expectBoostOff(app);
  });

  it('reads a route that changed without an event on return to the foreground', async () => {
    const app = await launchOnRoute(speaker);

    app.boostOutput.route = wiredHeadphones;
    app.appLifecycle.setForeground(true);
    await app.settlePromises();

    expect(getBoostState(app).route).toEqual(wiredHeadphones);
  });
});

describe('device confirmation', () => {
  it('remembers nothing when the user declines', async () => {
    const app = await launchOnRoute(bluetoothA2dp);
    await app.store.dispatch(startBoost());

    app.store.dispatch(confirmationDeclined());

    expect(getBoostState(app).settings.confirmedDevices).toEqual([]);
    await expectBoostOff(app);
  });

  it('does not confirm a device that connected during the question', async () => {
    const app = await launchOnRoute(bluetoothA2dp);
    await app.store.dispatch(startBoost());

    app.boostOutput.changeRoute({ ...bluetoothA2dp, deviceId: 'car' });
    await app.store.dispatch(confirmDeviceAndStart());

    expect(getBoostState(app).settings.confirmedDevices).toEqual([]);
    await expectBoostOff(app);
  });

  it('stops when the device in use is forgotten', async () => {
    const app = await launchWithBoostOn(bluetoothA2dp);

    app.store.dispatch(deviceForgotten(bluetoothA2dp.deviceId));

    await expectBoostOff(app);
  });

  it('asks again about a device that was forgotten while disconnected', async () => {
    const app = await launchWithBoostOn(bluetoothA2dp);
    app.boostOutput.changeRoute(speaker);

    app.store.dispatch(deviceForgotten(bluetoothA2dp.deviceId));
    app.boostOutput.changeRoute(bluetoothA2dp);
    await app.store.dispatch(startBoost());

    expect(getBoostState(app).isConfirmingDevice).toBe(true);
  });
});

describe('stopping', () => {
  it('turns off and announces it in the same task as the unplugging', async () => {
    const app = await launchWithBoostOn();

    app.boostOutput.changeRoute(speaker);

    expect(getBoostState(app)).toMatchObject({
      status: 'off',
      stopReason: 'disconnected',
    });
    expect(app.screenReader.announcements).toEqual([
      'Boost turned off. Your headphones were disconnected.',
    ]);
  });

  it('shows no banner for unplugging after the user stopped it', async () => {
    const app = await launchWithBoostOn();

    await app.store.dispatch(stopBoost());
    app.boostOutput.changeRoute(speaker);

    expect(getBoostState(app).stopReason).toBeNull();
  });

  it('stays off when the headphones reconnect', async () => {
    const app = await launchWithBoostOn();

    app.boostOutput.changeRoute(speaker);
    app.boostOutput.changeRoute(wiredHeadphones);

    await expectBoostOff(app);
  });

  it('stays off when an interruption ends', async () => {
    const app = await launchWithBoostOn();

    app.audioCapture.interruptCapture();
    app.audioCapture.endInterruption();

    await expectBoostOff(app);
  });

  it('is off after a double tap', async () => {
    const app = await launchOnRoute();

    app.store.dispatch(toggleBoost());
    app.store.dispatch(toggleBoost());

    await expectBoostOff(app);
  });

  it('has released the microphone when shutDown resolves', async () => {
    const app = await launchWithBoostOn();

    await app.store.dispatch(boostFeature.shutDown!);

    expect(app.audioCapture.isCapturing).toBe(false);
  });

  it('continues in the background', async () => {
    const app = await launchWithBoostOn();

    app.appLifecycle.setForeground(false);
    await app.clock.advanceMsAsync(60_000);

    expect(getBoostState(app).status).toBe('on');
    expect(app.boostOutput.isGateOpen).toBe(true);
  });
});

describe('microphone permission', () => {
  it('stays off when the user denies it', async () => {
    const app = await launchOnRoute();
    app.permissions.statuses.microphone = 'requestable';
    app.permissions.namesToDeny = ['microphone'];

    await app.store.dispatch(startBoost());

    expect(app.store.getState().permissions.microphone).toBe('blocked');
    await expectBoostOff(app);
  });

  it('stops when it is revoked', async () => {
    const app = await launchWithBoostOn();

    app.permissions.statuses.microphone = 'blocked';
    app.appLifecycle.setForeground(true);

    await expectBoostOff(app);
  });

  it('does not start on headphones that were swapped during the prompt', async () => {
    const app = await launchOnRoute();
    app.permissions.statuses.microphone = 'requestable';

    app.store.dispatch(startBoost());
    app.boostOutput.changeRoute(FAKE_ROUTES.hearingAid);

    await expectBoostOff(app);
  });
});

describe('settings', () => {
  const DEFAULTS = DEFAULT_BOOST_PARAMETERS;

  it('applies the stored settings to the output after a relaunch', async () => {
    const { store, storage, settlePromises } = await launchOnRoute();
    store.dispatch(gainChanged(18));
    store.dispatch(balanceChanged(-0.3));
    store.dispatch(noiseReductionChanged(false));
    await settlePromises();

    const app = await launchOnRoute(wiredHeadphones, { storage });

    expect(app.boostOutput.parameters).toEqual({
      ...DEFAULTS,
      gainDb: 18,
      balance: -0.3,
      noiseReduction: false,
    });
  });

  it('is off after a relaunch', async () => {
    const { store, storage, settlePromises } = await launchWithBoostOn();
    store.dispatch(gainChanged(18));
    await settlePromises();

    await expectBoostOff(await launchOnRoute(wiredHeadphones, { storage }));
  });

  it('resets only the invalid stored field', async () => {
    const app = await launchTestApp({
      beforeLaunch: ({ keyValueStore }) =>
        keyValueStore.setItem('boost', '{"gainDb":90,"balance":0.5}'),
    });

    expect(app.boostOutput.parameters).toEqual({ ...DEFAULTS, balance: 0.5 });
  });

  it('applies the defaults after all data is deleted', async () => {
    const app = await launchWithBoostOn();
    app.store.dispatch(gainChanged(30));

    app.store.dispatch(relaunchStarted());

    expect(app.boostOutput.parameters).toEqual(DEFAULTS);
  });

  it('stores no settings as a result of deleting all data', async () => {
    const app = await launchWithBoostOn();

    app.store.dispatch(relaunchStarted());
    await app.store.dispatch(launchApp());
    await app.settlePromises();

    expect(await app.keyValueStore.getItem('boost')).toBeNull();
  });
});

it('reads the route again when a start finds that it changed without an event', async () => {
  const { store, boostOutput, settlePromises } = await launchOnRoute();
  boostOutput.route = speaker;

  await store.dispatch(startBoost());
  await settlePromises();

  expect(store.getState().boost.route).toEqual(speaker);
});
