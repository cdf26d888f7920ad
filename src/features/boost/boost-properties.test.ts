import fc from 'fast-check';
import { FAKE_ROUTES } from '../../../dev/fakes/fake-boost-output';
import { launchTestApp, type TestApp } from '../../../test/launch-test-app';
import { boostFeature } from './boost-feature';
import { selectDeviceClass } from './boost-selectors';
import { confirmationDeclined } from './boost-slice';
import {
  confirmDeviceAndStart,
  forgetDevice,
  toggleBoost,
} from './boost-thunks';

const REPLY_DELAY_MS = 10;
const SETTLE_DURATION_MS = 200;
const RUN_OPTIONS = { seed: 20_260_312, numRuns: 200 };

function setMicrophonePermission(app: TestApp, status: 'granted' | 'blocked') {
  app.permissions.statuses.microphone = status;
  app.appLifecycle.setForeground(true);
}

/** None is awaited, so each one races with those before it. */
const COMMANDS = {
  toggle: ({ store }) => store.dispatch(toggleBoost()),
  confirm: ({ store }) => store.dispatch(confirmDeviceAndStart()),
  decline: ({ store }) => store.dispatch(confirmationDeclined()),
  forget: ({ store }) =>
    store.dispatch(forgetDevice(FAKE_ROUTES.bluetoothA2dp.deviceId)),
  shutDown: ({ store }) => store.dispatch(boostFeature.shutDown!),
  connectWired: ({ boostOutput }) =>
    boostOutput.changeRoute(FAKE_ROUTES.wiredHeadphones),
  connectA2dp: ({ boostOutput }) =>
    boostOutput.changeRoute(FAKE_ROUTES.bluetoothA2dp),
  unplug: ({ boostOutput }) => boostOutput.changeRoute(FAKE_ROUTES.speaker),
  loseFocus: ({ boostOutput }) => boostOutput.closeGateNatively('interrupted'),
  interrupt: ({ audioCapture }) => audioCapture.interruptCapture(),
  endInterruption: ({ audioCapture }) => audioCapture.endInterruption(),
  failCapture: ({ audioCapture }) => audioCapture.failCapture(),
  toggleGateFailure: ({ boostOutput }) => {
    boostOutput.shouldFailToOpen = !boostOutput.shouldFailToOpen;
  },
  revokePermission: app => setMicrophonePermission(app, 'blocked'),
  grantPermission: app => setMicrophonePermission(app, 'granted'),
} satisfies Record<string, (app: TestApp) => unknown>;

type CommandName = keyof typeof COMMANDS;

const USER_STARTS: CommandName[] = ['toggle', 'confirm'];

const stepsArbitrary = fc.array(
  fc.record({
    command: fc.oneof(
      fc.constantFrom(...(Object.keys(COMMANDS) as CommandName[])),
      fc.constantFrom<CommandName>(
        'toggle',
        'toggle',
        'confirm',
        'connectWired',
      ),
    ),
    // Null runs the next command in the same task.
    delayMs: fc.constantFrom(
      null,
      0,
      REPLY_DELAY_MS,
      2 * REPLY_DELAY_MS,
      SETTLE_DURATION_MS,
    ),
  }),
  { minLength: 1, maxLength: 25, size: 'max' },
);

type Steps = typeof stepsArbitrary extends fc.Arbitrary<infer Value>
  ? Value
  : never;

/** Calls `checkState` after each command and each delay, then lets everything settle. */
async function runSteps(
  steps: Steps,
  checkState: (app: TestApp, command: CommandName | null) => void = () => {},
) {
  const app = await launchTestApp();
  app.boostOutput.changeRoute(FAKE_ROUTES.wiredHeadphones);
  app.boostOutput.waitForReply = () =>
    new Promise(resolve => app.clock.setTimeout(resolve, REPLY_DELAY_MS));
  for (const { command, delayMs } of steps) {
    COMMANDS[command](app);
    checkState(app, command);
    if (delayMs !== null) {
      await app.clock.advanceMsAsync(delayMs);
      checkState(app, null);
    }
  }
  await app.clock.advanceMsAsync(SETTLE_DURATION_MS);
  checkState(app, null);
  app.storage.connection.close();
  return app;
}

it('opens the gate only on permitted headphones, while the status is not off', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      await runSteps(steps, ({ store, boostOutput }) => {
        const state = store.getState();
        if (boostOutput.isGateOpen) {
          expect(state.boost.route).toEqual(boostOutput.route);
          expect(selectDeviceClass(state)).toBe('headphones');
          expect(state.permissions.microphone).toBe('granted');
          expect(state.boost.status).not.toBe('off');
        }
      });
    }),
    RUN_OPTIONS,
  ));

it('leaves the off status only on a tap of the user', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      let wasOff = true;
      await runSteps(steps, ({ store }, command) => {
        const isOff = store.getState().boost.status === 'off';
        if (wasOff && !isOff) {
          expect(USER_STARTS).toContain(command);
        }
        wasOff = isOff;
      });
    }),
    RUN_OPTIONS,
  ));

it('settles either on with gate and microphone, or off with neither', async () => {
  const finalStatuses = new Set<string>();

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const { store, boostOutput, audioCapture, microphone } = await runSteps(
        steps,
      );
      const { status } = store.getState().boost;
      finalStatuses.add(status);

      expect(boostOutput.isGateOpen).toBe(status === 'on');
      expect(audioCapture.isCapturing).toBe(status === 'on');
      expect(microphone.getStatus()).toBe(
        status === 'on' ? 'running' : 'stopped',
      );
    }),
    RUN_OPTIONS,
  );

  expect(finalStatuses).toEqual(new Set(['on', 'off']));
});
