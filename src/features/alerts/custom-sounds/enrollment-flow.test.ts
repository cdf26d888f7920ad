import {
  launchWithSounds,
  listLoggedNames,
  playDevice,
  playDeviceThreeTimes,
  startRecording,
} from '../../../../test/helpers/custom-sound-harness';
import { launchTestApp, type TestApp } from '../../../../test/launch-test-app';
import { selectCustomSounds } from './custom-sound-selectors';
import {
  saveEnrolledSound,
  startEnrollmentListening,
} from './custom-sound-thunks';
import { LISTENING_TIMEOUT_MS } from './enrollment-capture';
import { earlyFinishRequested, enrollmentClosed } from './enrollment-slice';

const NAME = { name: 'Intercom', icon: 'intercom' };

function getStep({ store }: TestApp) {
  return store.getState().alerts.enrollment?.step;
}

async function launchRecording(): Promise<TestApp> {
  const app = await launchWithSounds();
  await startRecording(app);
  return app;
}

async function addSound(app: TestApp): Promise<void> {
  await startRecording(app);
  await playDeviceThreeTimes(app, 2);
  app.store.dispatch(saveEnrolledSound(NAME));
  await app.settlePromises();
}

it('alerts for an added sound after a relaunch', async () => {
  const app = await launchWithSounds();
  await addSound(app);

  const relaunchedApp = await launchTestApp({ storage: app.storage });
  await playDevice(relaunchedApp, 2);

  expect(listLoggedNames(relaunchedApp)).toEqual(['Intercom']);
});

it('recognizes the sound in a trial while alerts are off', async () => {
  const app = await launchTestApp();
  await addSound(app);

  await playDevice(app, 2);

  expect(getStep(app)).toEqual({ name: 'trial', status: 'matched' });
});

it('saves a sound from one recording', async () => {
  const app = await launchRecording();
  await playDevice(app, 2);

  app.store.dispatch(earlyFinishRequested());
  await app.clock.advanceMsAsync(100);
  app.store.dispatch(saveEnrolledSound(NAME));

  expect(selectCustomSounds(app.store.getState())).toMatchObject([
    { ...NAME, recordingCount: 1 },
  ]);
});

it('adds one recording when a sound is improved', async () => {
  const app = await launchWithSounds([{ name: 'Washer', recordingCount: 1 }]);
  await startRecording(app, 'improve', 'custom:0');

  await playDevice(app, 0);

  expect(selectCustomSounds(app.store.getState())).toMatchObject([
    { name: 'Washer', recordingCount: 2 },
  ]);
});

it('alerts under the old name for a sound that was recorded again', async () => {
  const app = await launchWithSounds([{ name: 'Front door' }]);
  await startRecording(app, 'replace', 'custom:0');
  await playDeviceThreeTimes(app, 5);

  await playDevice(app, 5);

  expect(listLoggedNames(app)).toEqual(['Front door']);
});

describe('alerts during a recording', () => {
  it('raises none for the recorded sound', async () => {
    const app = await launchWithSounds([{ name: 'Front door' }]);
    await startRecording(app, 'replace', 'custom:0');

    await playDevice(app, 0);
    app.soundClassifier.emitDetection({ type: 'doorbell', confidence: 0.9 });

    expect(listLoggedNames(app)).toEqual([]);
  });

  it('raises a smoke alarm', async () => {
    const app = await launchRecording();

    app.soundClassifier.emitDetection({
      type: 'smoke_detector',
      confidence: 0.9,
    });

    expect(listLoggedNames(app)).toEqual(['smoke_detector']);
  });

  it.each<[string, (app: TestApp) => unknown]>([
    ['the screen closes', app => app.store.dispatch(enrollmentClosed())],
    [
      'the app enters the background',
      app => app.appLifecycle.setForeground(false),
    ],
    [
      'the timeout expires',
      app => app.clock.advanceMsAsync(LISTENING_TIMEOUT_MS),
    ],
  ])('resumes ordinary alerts when %s', async (_name, endRecording) => {
    const app = await launchRecording();

    await endRecording(app);
    app.soundClassifier.emitDetection({ type: 'doorbell', confidence: 0.9 });

    expect(listLoggedNames(app)).toEqual(['doorbell']);
  });
});

describe('faults', () => {
  it('keeps the recordings across a call', async () => {
    const app = await launchRecording();
    await playDevice(app, 2);
    app.audioCapture.interruptCapture();
    await app.settlePromises();
    expect(getStep(app)).toEqual({ name: 'stopped', cause: 'interrupted' });

    app.audioCapture.endInterruption();
    await app.clock.advanceMsAsync(1_000);
    await app.store.dispatch(startEnrollmentListening());
    await playDevice(app, 2);
    await playDevice(app, 2);

    expect(getStep(app)?.name).toBe('naming');
  });

  it('reports a microphone that fails to start', async () => {
    const app = await launchTestApp();
    app.audioCapture.shouldFailToStart = true;

    await startRecording(app);

    expect(getStep(app)).toEqual({
      name: 'stopped',
      cause: 'microphoneFailed',
    });
  });

  it('does not capture without the permission', async () => {
    const app = await launchTestApp();
    app.permissions.statuses.microphone = 'blocked';

    await startRecording(app);

    expect(app.audioCapture.startCount).toBe(0);
  });

  it('releases the microphone when the screen closes', async () => {
    const app = await launchTestApp();
    await startRecording(app);

    app.store.dispatch(enrollmentClosed());
    await app.settlePromises();

    expect(app.audioCapture.isCapturing).toBe(false);
  });
});
