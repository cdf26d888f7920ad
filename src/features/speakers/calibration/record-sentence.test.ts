import fc from 'fast-check';
import { createNoiseChunk } from '../../../../dev/fakes/fake-audio-capture';
import {
  openCalibration,
  readSentence,
  startReading,
} from '../../../../test/helpers/calibration-harness';
import type { TestApp } from '../../../../test/launch-test-app';
import { startCaptions } from '../../captions/caption-thunks';
import { calibrationClosed, calibrationOpened } from './calibration-slice';
import { requestRecording } from './calibration-thunks';
import { ONSET_TIMEOUT_MS } from './sentence-detector';

const getCalibration = ({ store }: TestApp) => store.getState().calibration;

it('accepts a spoken sentence', async () => {
  const app = await openCalibration();

  await readSentence(app);

  expect(getCalibration(app)).toMatchObject({ status: 'ready', problem: null });
  expect(getCalibration(app).embeddings).toHaveLength(1);
});

it('releases the microphone between sentences', async () => {
  const app = await openCalibration();

  await readSentence(app);

  expect(app.audioCapture.isCapturing).toBe(false);
});

it('counts captured audio, not elapsed time', async () => {
  const app = await openCalibration();
  await startReading(app, 2_000);

  app.audioCapture.setInput('none');
  await app.clock.advanceMsAsync(2_000);

  expect(getCalibration(app).capturedMs).toBe(2_000);
});

it.each([
  [-42, null],
  [-52, null],
  [-63, 'tooQuiet'],
])(
  'gives a voice at %d dBFS of the raw microphone the problem %s',
  async (levelDbfs, expectedProblem) => {
    const app = await openCalibration();
    await app.store.dispatch(requestRecording());
    await app.settlePromises();
    const roomLevels = Array(20).fill(-75);
    const syllableLevels = [levelDbfs + 3, levelDbfs, levelDbfs - 10];
    const levels = [
      ...roomLevels,
      ...Array(15).fill(syllableLevels).flat(),
      ...roomLevels,
    ];

    levels.forEach(level =>
      app.audioCapture.emitSamples(createNoiseChunk(level)),
    );
    await app.settlePromises();

    expect(getCalibration(app)).toMatchObject({
      status: 'ready',
      problem: expectedProblem,
    });
  },
);

it('reports a room without a voice as too quiet, however loud it is', async () => {
  const app = await openCalibration();
  await app.store.dispatch(requestRecording());
  await app.settlePromises();

  for (let index = 0; index < 100; index += 1) {
    app.audioCapture.emitSamples(createNoiseChunk(-40 + (index % 5)));
  }
  await app.settlePromises();

  expect(getCalibration(app).problem).toBe('tooQuiet');
});

it('reports a silent recording as too quiet', async () => {
  const app = await openCalibration();

  await app.store.dispatch(requestRecording());
  await app.clock.advanceMsAsync(ONSET_TIMEOUT_MS);

  expect(getCalibration(app).problem).toBe('tooQuiet');
});

it('has stopped the recognizer when the recording starts', async () => {
  const app = await openCalibration();
  await app.store.dispatch(startCaptions());

  await app.store.dispatch(requestRecording());
  await app.settlePromises();

  expect(getCalibration(app).status).toBe('recording');
  expect(app.speechRecognizer.activeRequest).toBeNull();
});

it('starts no capture when the microphone is denied', async () => {
  const app = await openCalibration();
  app.permissions.statuses.microphone = 'blocked';

  await readSentence(app);

  expect(app.audioCapture.startCount).toBe(0);
});

it('reports a microphone that cannot start', async () => {
  const app = await openCalibration();
  app.audioCapture.shouldFailToStart = true;

  await startReading(app, 0);

  expect(getCalibration(app).problem).toBe('microphoneUnavailable');
  expect(app.microphone.getStatus()).toBe('stopped');
});

describe.each<[string, string, (app: TestApp) => void]>([
  ['a call', 'interrupted', app => app.audioCapture.interruptCapture()],
  [
    'the background',
    'interrupted',
    app => app.appLifecycle.setForeground(false),
  ],
  [
    'a capture failure',
    'microphoneUnavailable',
    app => app.audioCapture.failCapture(),
  ],
])(
  'after %s during the second sentence',
  (_name, expectedProblem, interruptRecording) => {
    async function interruptSecondRecording() {
      const app = await openCalibration();
      await readSentence(app);
      await startReading(app, 2_000);
      interruptRecording(app);
      await app.settlePromises();
      return app;
    }

    it('asks for that sentence again', async () => {
      const calibration = getCalibration(await interruptSecondRecording());

      expect(calibration).toMatchObject({
        status: 'ready',
        problem: expectedProblem,
      });
      expect(calibration.embeddings).toHaveLength(1);
    });

    it('releases the microphone', async () => {
      const { microphone } = await interruptSecondRecording();

      expect(microphone.getStatus()).toBe('stopped');
    });
  },
);

it('reports a model failure', async () => {
  const app = await openCalibration();
  app.speakerEmbedder.shouldFail = true;

  await readSentence(app);

  expect(getCalibration(app)).toMatchObject({
    problem: 'modelFailed',
    embeddings: [],
  });
});

it('leaves the capture running for another consumer', async () => {
  const app = await openCalibration();
  await app.microphone.acquireCapture('boost');

  await readSentence(app);

  expect(app.microphone.getStatus()).toBe('running');
});

it('ignores an embedding that arrives after cancelling', async () => {
  const app = await openCalibration();
  let resolveEmbedding = (_embedding: number[]) => {};
  app.speakerEmbedder.computeEmbedding = () =>
    new Promise(resolve => (resolveEmbedding = resolve));
  await readSentence(app);

  app.store.dispatch(calibrationClosed());
  resolveEmbedding([1]);
  await app.settlePromises();

  expect(getCalibration(app)).toMatchObject({
    status: 'closed',
    embeddings: [],
  });
});

it('holds the microphone exactly while recording, for any order of events', async () => {
  const events: Record<string, (app: TestApp) => unknown> = {
    open: app => app.store.dispatch(calibrationOpened()),
    close: app => app.store.dispatch(calibrationClosed()),
    record: app => app.store.dispatch(requestRecording()),
    background: app => app.appLifecycle.setForeground(false),
    fail: app => app.audioCapture.failCapture(),
    wait: app => app.clock.advanceMsAsync(300),
  };
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...Object.keys(events)), { minLength: 3 }),
      async eventNames => {
        const app = await openCalibration();
        for (const name of eventNames) {
          await events[name](app);
        }
        await app.clock.advanceMsAsync(100);

        expect(app.audioCapture.isCapturing).toBe(
          getCalibration(app).status === 'recording',
        );
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
