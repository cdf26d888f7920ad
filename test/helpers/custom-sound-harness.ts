import {
  createDeviceScene,
  getDeviceTune,
  splitIntoChunks,
} from '../../dev/fakes/device-sounds';
import { seedCustomSounds } from '../../dev/fakes/seed-custom-sounds';
import {
  openEnrollment,
  startEnrollmentListening,
} from '../../src/features/alerts/custom-sounds/custom-sound-thunks';
import { launchTestApp, type TestApp } from '../launch-test-app';

/** Alerts are on, and the sound at index N has the ID `custom:N` and the tune of device N. */
export function launchWithSounds(
  sounds: Parameters<typeof seedCustomSounds>[1] = [],
): Promise<TestApp> {
  return launchTestApp({
    preferences: { alertsEnabled: true },
    beforeLaunch: ({ keyValueStore }) =>
      seedCustomSounds(keyValueStore, sounds),
  });
}

/** Plays the device in simulated time. It starts to sound at chunk 10, and `onChunk` runs after each chunk. */
export async function playDevice(
  { audioCapture, clock }: TestApp,
  deviceIndex: number,
  onChunk?: (chunkIndex: number) => void,
): Promise<void> {
  audioCapture.setInput('none');
  const chunks = splitIntoChunks(
    createDeviceScene(getDeviceTune(deviceIndex), { seed: 7 }),
  );
  for (const [chunkIndex, samples] of chunks.entries()) {
    audioCapture.emitSamples(samples);
    onChunk?.(chunkIndex);
    await clock.advanceMsAsync(100);
  }
  audioCapture.setInput('quietRoom');
}

export async function startRecording(
  { store, settlePromises }: TestApp,
  ...options: Parameters<typeof openEnrollment> | []
): Promise<void> {
  store.dispatch(openEnrollment(options[0] ?? 'add', options[1]));
  await store.dispatch(startEnrollmentListening());
  await settlePromises();
}

export async function playDeviceThreeTimes(
  app: TestApp,
  deviceIndex: number,
): Promise<void> {
  for (let count = 0; count < 3; count++) {
    await playDevice(app, deviceIndex);
  }
}

export function listLoggedNames({ store }: TestApp): string[] {
  return store
    .getState()
    .alerts.log.detections.map(({ type, customName }) => customName ?? type);
}
