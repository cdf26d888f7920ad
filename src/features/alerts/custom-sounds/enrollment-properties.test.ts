import fc from 'fast-check';
import {
  createDeviceScene,
  getDeviceTune,
} from '../../../../dev/fakes/device-sounds';
import { launchTestApp, type TestApp } from '../../../../test/launch-test-app';
import {
  selectIsRecording,
  selectTrialSoundId,
} from './custom-sound-selectors';
import {
  openEnrollment,
  saveEnrolledSound,
  startEnrollmentListening,
} from './custom-sound-thunks';
import { earlyFinishRequested, enrollmentClosed } from './enrollment-slice';

const scene = createDeviceScene(getDeviceTune(1));

const COMMANDS = {
  open: ({ store }) => store.dispatch(openEnrollment('add')),
  close: ({ store }) => store.dispatch(enrollmentClosed()),
  start: ({ store }) => store.dispatch(startEnrollmentListening()),
  play: ({ audioCapture }) => audioCapture.emitSamples(scene),
  finishEarly: ({ store }) => store.dispatch(earlyFinishRequested()),
  save: ({ store }) =>
    store.dispatch(saveEnrolledSound({ name: 'Gate', icon: 'bell' })),
  interrupt: ({ audioCapture }) => audioCapture.interruptCapture(),
  endInterruption: ({ audioCapture }) => audioCapture.endInterruption(),
  failCapture: ({ audioCapture }) => audioCapture.failCapture(),
  enterBackground: ({ appLifecycle }) => appLifecycle.setForeground(false),
  enterForeground: ({ appLifecycle }) => appLifecycle.setForeground(true),
} satisfies Record<string, (app: TestApp) => unknown>;

type CommandName = keyof typeof COMMANDS;

const commandsArbitrary = fc.array(
  fc.oneof(
    fc.constantFrom(...(Object.keys(COMMANDS) as CommandName[])),
    fc.constantFrom<CommandName>('start', 'play', 'finishEarly', 'save'),
  ),
  { maxLength: 12, size: 'max' },
);

it('holds the microphone and pauses ordinary alerts only while the step needs it', () =>
  fc.assert(
    fc.asyncProperty(commandsArbitrary, async commands => {
      const app = await launchTestApp();
      for (const command of ['open', 'start', ...commands] as const) {
        COMMANDS[command](app);
        await app.clock.advanceMsAsync(100);

        const state = app.store.getState();
        const isRecording = selectIsRecording(state);
        expect(state.alerts.monitoring.isEnrolling).toBe(isRecording);
        expect(app.audioCapture.isCapturing).toBe(
          isRecording || selectTrialSoundId(state) !== null,
        );
      }
      app.storage.connection.close();
    }),
    { seed: 1, numRuns: 30 },
  ));
