import { DEFAULT_BOOST_PARAMETERS } from '../../audio/boost/boost-parameters';
import { FAKE_ROUTES } from '../../../dev/fakes/fake-boost-output';
import {
  launchOnRoute,
  launchWithBoostOn,
} from '../../../test/helpers/boost-harness';
import { launchTestApp, type TestApp } from '../../../test/launch-test-app';
import { relaunchStarted } from '../../store/app-slice';
import { launchApp } from '../../app/launch-app';
import { boostFeature } from './boost-feature';
import {
  balanceChanged,
  confirmationDeclined,
  confirmationDismissed,
  gainChanged,
  noiseReductionChanged,
} from './boost-slice';
import {
  confirmDeviceAndStart,
  forgetDevice,
  startBoost,
  stopBoost,
  toggleBoost,
} from './boost-thunks';

const { speaker, wiredHeadphones, bluetoothA2dp } = FAKE_ROUTES;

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
  it('neither asks nor starts after a relaunch on a device declared a loudspeaker', async () => {
    const { store, storage, settlePromises } = await launchOnRoute(
      bluetoothA2dp,
    );
    await store.dispatch(startBoost());
    store.dispatch(confirmationDeclined());
    await settlePromises();
    const app = await launchOnRoute(bluetoothA2dp, { storage });

    await app.store.dispatch(startBoost());

    expect(getBoostState(app).isConfirmingDevice).toBe(false);
    await expectBoostOff(app);
  });

  it('asks again about a loudspeaker that was forgotten', async () => {
    const app = await launchOnRoute(bluetoothA2dp);
    await app.store.dispatch(startBoost());
    app.store.dispatch(confirmationDeclined());

    app.store.dispatch(forgetDevice(bluetoothA2dp.deviceId));
    await app.store.dispatch(startBoost());

    expect(getBoostState(app).isConfirmingDevice).toBe(true);
  });

  it('asks again after the question was closed unanswered', async () => {
    const app = await launchOnRoute(bluetoothA2dp);
    await app.store.dispatch(startBoost());

    app.store.dispatch(confirmationDismissed());
    await app.store.dispatch(startBoost());

    expect(getBoostState(app).isConfirmingDevice).toBe(true);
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

    app.store.dispatch(forgetDevice(bluetoothA2dp.deviceId));

    await expectBoostOff(app);
  });

  it('asks again about a device that was forgotten while disconnected', async () => {
    const app = await launchWithBoostOn(bluetoothA2dp);
    app.boostOutput.changeRoute(speaker);

    app.store.dispatch(forgetDevice(bluetoothA2dp.deviceId));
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

  it('stops on the Stop action of the Android service', async () => {
    const app = await launchWithBoostOn();

    app.notifier.pressStopAction();

    await expectBoostOff(app);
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

describe('settings of each device', () => {
  const { hearingAid, bluetoothLe, usbHeadset } = FAKE_ROUTES;

  it('restores the gain of a device when it reconnects', async () => {
    const { store, boostOutput } = await launchOnRoute(wiredHeadphones);
    store.dispatch(gainChanged(12));
    boostOutput.changeRoute(usbHeadset);
    store.dispatch(gainChanged(27));

    boostOutput.changeRoute(wiredHeadphones);

    expect(boostOutput.parameters?.gainDb).toBe(12);
  });

  it('does not apply the gain of one device to a new one', async () => {
    const { store, boostOutput } = await launchOnRoute(wiredHeadphones);
    store.dispatch(gainChanged(30));

    boostOutput.changeRoute(usbHeadset);

    expect(boostOutput.parameters?.gainDb).toBe(20);
  });

  it('starts a new device with the values that were set without headphones', async () => {
    const { store, boostOutput } = await launchOnRoute(speaker);
    store.dispatch(gainChanged(8));

    boostOutput.changeRoute(usbHeadset);

    expect(boostOutput.parameters?.gainDb).toBe(8);
  });

  it.each([speaker, wiredHeadphones, hearingAid])(
    'uses the values of storage format 1 on the route $name',
    async route => {
      const controls = { gainDb: 7, balance: -0.4, noiseReduction: false };
      const json = JSON.stringify({ ...controls, confirmedDevices: [] });
      const app = await launchTestApp({
        beforeLaunch: ({ keyValueStore }) =>
          keyValueStore.setItem('boost', json),
      });

      app.boostOutput.changeRoute(route);

      expect(app.boostOutput.parameters).toMatchObject(controls);
    },
  );

  it.each([hearingAid, bluetoothLe])(
    'starts the route kind $kind with the flat profile',
    async route => {
      const { boostOutput } = await launchOnRoute(route);

      expect(boostOutput.parameters).toMatchObject({
        leftProfile: 'flat',
        rightProfile: 'flat',
      });
    },
  );

  it('returns a forgotten device to the starting point', async () => {
    const { store, boostOutput } = await launchOnRoute(wiredHeadphones);
    store.dispatch(gainChanged(30));

    store.dispatch(forgetDevice(wiredHeadphones.deviceId));

    expect(boostOutput.parameters?.gainDb).toBe(20);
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
