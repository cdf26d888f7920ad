import { calibrationOpened } from '../../src/features/speakers/calibration/calibration-slice';
import { requestRecording } from '../../src/features/speakers/calibration/calibration-thunks';
import { CALIBRATION_SAMPLE_COUNT } from '../../src/features/speakers/calibration/calibration-rules';
import {
  launchTestApp,
  type TestApp,
  type TestAppOptions,
} from '../launch-test-app';

export async function openCalibration(
  options?: TestAppOptions,
): Promise<TestApp> {
  const app = await launchTestApp(options);
  app.store.dispatch(calibrationOpened());
  return app;
}

/** Starts a recording, and speaks for `durationMs` after a second of room noise. */
export async function startReading(
  app: TestApp,
  durationMs: number,
): Promise<void> {
  app.audioCapture.setInput('quietRoom');
  await app.store.dispatch(requestRecording());
  await app.clock.advanceMsAsync(1_000);
  app.audioCapture.setInput('speech');
  await app.clock.advanceMsAsync(durationMs);
}

export async function readSentence(app: TestApp): Promise<void> {
  await startReading(app, 5_000);
  app.audioCapture.setInput('quietRoom');
  await app.clock.advanceMsAsync(2_000);
}

export async function readAllSentences(app: TestApp): Promise<void> {
  for (let index = 0; index < CALIBRATION_SAMPLE_COUNT; index += 1) {
    await readSentence(app);
  }
}
