import { FakeAudioCapture } from '../../../dev/fakes/fake-audio-capture';
import { FAKE_ROUTES } from '../../../dev/fakes/fake-boost-output';
import { createFakeBoostServices } from '../../../dev/fakes/fake-boost-services';
import { FakeClock } from '../../../dev/fakes/fake-clock';
import { createMemoryDiagnostics } from '../../../dev/fakes/fake-diagnostics';
import { createMicrophone } from '../microphone/create-microphone';
import { DEFAULT_BOOST_PARAMETERS } from './boost-parameters';

const REPLY_DELAY_MS = 10;
const WIRED_TARGET = {
  deviceId: FAKE_ROUTES.wiredHeadphones.deviceId,
  isConfirmed: false,
};

function createHarness(route = FAKE_ROUTES.wiredHeadphones) {
  const clock = new FakeClock();
  const capture = new FakeAudioCapture(clock);
  const microphone = createMicrophone({
    capture,
    clock,
    getCaptureNotice: () => ({ channelName: '', title: '', body: '' }),
  });
  const diagnostics = createMemoryDiagnostics(clock);
  const { boostEngine: engine, boostOutput: output } = createFakeBoostServices(
    capture,
    microphone,
    diagnostics,
  );
  output.changeRoute(route);
  const events: string[] = [];
  engine.on('started', () => events.push('started'));
  engine.on('stopped', reason => events.push(reason));

  /** Leaves `openGate` executed, with its reply still pending. */
  async function startUntilGateOpens() {
    output.waitForReply = () =>
      new Promise(resolve => clock.setTimeout(resolve, REPLY_DELAY_MS));
    engine.start(WIRED_TARGET);
    await clock.advanceMsAsync(REPLY_DELAY_MS);
    expect(output.isGateOpen).toBe(true);
  }

  async function expectReleased() {
    await clock.advanceMsAsync(1_000);
    expect(output.isGateOpen).toBe(false);
    expect(capture.isCapturing).toBe(false);
  }

  return {
    clock,
    capture,
    microphone,
    engine,
    output,
    diagnostics,
    events,
    startUntilGateOpens,
    expectReleased,
  };
}

describe('start', () => {
  it('opens the gate on headphones', async () => {
    const { engine, output, events } = createHarness();

    await engine.start(WIRED_TARGET);

    expect(output.isGateOpen).toBe(true);
    expect(events).toEqual(['started']);
  });

  it.each([
    ['the speaker, even if confirmed', FAKE_ROUTES.speaker, true],
    ['an unconfirmed A2DP device', FAKE_ROUTES.bluetoothA2dp, false],
  ])(
    'refuses %s without using the microphone',
    async (_name, route, isConfirmed) => {
      const { engine, capture, events } = createHarness(route);

      await engine.start({ deviceId: route.deviceId, isConfirmed });

      expect(events).toEqual(['disconnected']);
      expect(capture.startCount).toBe(0);
    },
  );

  it('does not apply a confirmation to another device', async () => {
    const { engine, events } = createHarness(FAKE_ROUTES.bluetoothA2dp);

    await engine.start({ deviceId: 'another device', isConfirmed: true });

    expect(events).toEqual(['outputChanged']);
  });

  it('starts once when called twice', async () => {
    const { engine, events } = createHarness();

    await Promise.all([engine.start(WIRED_TARGET), engine.start(WIRED_TARGET)]);

    expect(events).toEqual(['started']);
  });

  it('unregisters from a capture that fails to start', async () => {
    const { engine, capture, clock, events } = createHarness();
    capture.shouldFailToStart = true;

    await engine.start(WIRED_TARGET);
    capture.shouldFailToStart = false;
    await clock.advanceMsAsync(60_000);

    expect(events).toEqual(['microphoneFailed']);
    expect(capture.startCount).toBe(0);
  });

  it('releases the microphone when the gate fails to open', async () => {
    const { engine, output, events, expectReleased } = createHarness();
    output.shouldFailToOpen = true;

    await engine.start(WIRED_TARGET);

    expect(events).toEqual(['outputFailed']);
    await expectReleased();
  });

  it('fails on a shared capture that delivers only zeros', async () => {
    const { engine, capture, microphone, clock, events } = createHarness();
    capture.setInput('zeros');
    await microphone.acquireCapture('alerts');
    await clock.advanceMsAsync(11_000);

    await engine.start(WIRED_TARGET);

    expect(events).toEqual(['interrupted']);
  });
});

describe('while the gate is opening', () => {
  it('a stop cancels the start', async () => {
    const { engine, events, startUntilGateOpens, expectReleased } =
      createHarness();
    await startUntilGateOpens();

    engine.stop();

    await expectReleased();
    expect(events).toEqual([]);
  });

  it('unplugging and replugging cancels the start', async () => {
    const { output, events, startUntilGateOpens, expectReleased } =
      createHarness();
    await startUntilGateOpens();

    output.changeRoute(FAKE_ROUTES.speaker);
    output.changeRoute(FAKE_ROUTES.wiredHeadphones);

    await expectReleased();
    expect(events).toEqual(['disconnected']);
  });

  it('a cancelled start does not end the next one', async () => {
    const { engine, output, clock, events, startUntilGateOpens } =
      createHarness();
    await startUntilGateOpens();

    engine.stop();
    engine.start(WIRED_TARGET);
    await clock.advanceMsAsync(1_000);

    expect(output.isGateOpen).toBe(true);
    expect(events).toEqual(['started']);
  });
});

describe('while on', () => {
  type Harness = ReturnType<typeof createHarness>;

  it.each<[string, string, (harness: Harness) => void]>([
    [
      'unplugging',
      'disconnected',
      ({ output }) => output.changeRoute(FAKE_ROUTES.speaker),
    ],
    [
      'other headphones',
      'outputChanged',
      ({ output }) => output.changeRoute(FAKE_ROUTES.hearingAid),
    ],
    [
      'an output error',
      'outputFailed',
      ({ output }) => output.closeGateNatively('outputFailed'),
    ],
    ['a call', 'interrupted', ({ capture }) => capture.interruptCapture()],
    [
      'lost audio focus',
      'interrupted',
      ({ output }) => output.closeGateNatively('interrupted'),
    ],
    [
      'digital silence',
      'interrupted',
      ({ capture }) => capture.setInput('zeros'),
    ],
    [
      'a capture error',
      'microphoneFailed',
      ({ capture }) => capture.failCapture(),
    ],
    [
      'a stalled capture',
      'microphoneFailed',
      ({ capture }) => capture.setInput('none'),
    ],
  ])('%s stops it once, as %s', async (_name, reason, causeStop) => {
    const harness = createHarness();
    await harness.engine.start(WIRED_TARGET);

    causeStop(harness);
    await harness.clock.advanceMsAsync(11_000);

    expect(harness.events).toEqual(['started', reason]);
    await harness.expectReleased();
  });

  it('emits the level only until it stops', async () => {
    const { engine, microphone, clock } = createHarness();
    const levelsDbfs: number[] = [];
    engine.on('level', levelDbfs => levelsDbfs.push(levelDbfs));
    await microphone.acquireCapture('alerts');
    await engine.start(WIRED_TARGET);

    await clock.advanceMsAsync(100);
    await engine.stop();
    await clock.advanceMsAsync(1_000);

    expect(levelsDbfs).toEqual([expect.closeTo(-60, 0)]);
  });
});

describe('status', () => {
  const POLL_INTERVAL_MS = 500;

  async function startHarness() {
    const harness = createHarness();
    const reductionsDb: number[] = [];
    const volumes: number[] = [];
    harness.engine.on('howlReductionChanged', value =>
      reductionsDb.push(value),
    );
    harness.engine.on('volumeChanged', volume => volumes.push(volume));
    await harness.engine.start(WIRED_TARGET);
    await harness.clock.advanceMsAsync(POLL_INTERVAL_MS);
    return { ...harness, reductionsDb, volumes };
  }

  it('reports a howl reduction once', async () => {
    const { output, clock, reductionsDb } = await startHarness();

    output.simulateHowl();
    await clock.advanceMsAsync(3 * POLL_INTERVAL_MS);

    expect(reductionsDb).toEqual([10]);
  });

  it('reports an undo before the next poll', async () => {
    const { engine, output, clock, reductionsDb } = await startHarness();
    output.simulateHowl();
    await clock.advanceMsAsync(POLL_INTERVAL_MS);

    engine.undoHowlReduction();
    await clock.advanceMsAsync(1);

    expect(reductionsDb).toEqual([10, 0]);
  });

  it('starts without the howl reduction of the previous run', async () => {
    const { engine, output } = await startHarness();
    output.simulateHowl();
    await engine.stop();

    await engine.start(WIRED_TARGET);

    expect(output.howlReductionDb).toBe(0);
  });

  it('reports the volume at the start and after each change', async () => {
    const { output, clock, volumes } = await startHarness();

    output.volume = 0;
    await clock.advanceMsAsync(3 * POLL_INTERVAL_MS);

    expect(volumes).toEqual([0.6, 0]);
  });

  it('records underruns in the diagnostics', async () => {
    const { output, clock, diagnostics } = await startHarness();
    const recordMeasurement = jest.spyOn(diagnostics, 'recordMeasurement');

    output.underrunCount = 3;
    await clock.advanceMsAsync(3 * POLL_INTERVAL_MS);

    expect(
      recordMeasurement.mock.calls.filter(([code]) => code.startsWith('boost')),
    ).toEqual([['boost.underrunCount', 3]]);
  });
});

it('records a route change by its kind, without the device name', () => {
  const { output, diagnostics } = createHarness();

  output.changeRoute(FAKE_ROUTES.bluetoothA2dp);

  const log = JSON.stringify(diagnostics.getContent());
  expect(log).toContain('route.bluetoothA2dp');
  expect(log).not.toContain(FAKE_ROUTES.bluetoothA2dp.name);
});

it.each([
  [31, 30],
  [Infinity, 30],
  [-1, 0],
  [NaN, 0],
  [12.4, 12],
])('a gainDb of %d applies %d dB', (gainDb, expectedGainDb) => {
  const { engine, output } = createHarness();

  engine.setParameters({ ...DEFAULT_BOOST_PARAMETERS, gainDb });

  expect(output.parameters?.gainDb).toBe(expectedGainDb);
});

it.each([
  [1.5, 1],
  [-1.5, -1],
  [NaN, 0],
])('a balance of %d applies %d', (balance, expectedBalance) => {
  const { engine, output } = createHarness();

  engine.setParameters({ ...DEFAULT_BOOST_PARAMETERS, balance });

  expect(output.parameters?.balance).toBe(expectedBalance);
});
