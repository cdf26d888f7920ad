import {
  CHUNK_SAMPLE_COUNT,
  convertSamplesToMs,
} from '../../src/audio/audio-format';
import {
  selectCustomSounds,
  selectIsRecording,
  selectTrialSoundId,
} from '../../src/features/alerts/custom-sounds/custom-sound-selectors';
import type { RootState } from '../../src/store/types';
import { createDeviceScene, getDeviceTune } from '../fakes/device-sounds';
import type { Preview } from '../preview';

const CHUNK_DURATION_MS = convertSamplesToMs(CHUNK_SAMPLE_COUNT);

/** The sound at index N of the list is the device N, and a new sound is the next device. */
function selectDeviceIndex(state: RootState): number {
  const sounds = selectCustomSounds(state);
  const index = sounds.findIndex(
    ({ id }) => id === state.alerts.enrollment?.soundId,
  );
  return index >= 0 ? index : sounds.length;
}

/** Makes the fake capture deliver a chime again and again while the user records or tries a sound. `?conversation=off` disables it. */
export function startDeviceSimulator({
  store,
  services,
  conversation,
}: Preview): void {
  const { audioCapture, clock } = services;
  let isPlaying = false;

  function isListening(): boolean {
    const state = store.getState();
    return (
      conversation.isEnabled &&
      (selectIsRecording(state) || selectTrialSoundId(state) !== null)
    );
  }

  function playChunk(remainingSamples: Int16Array): void {
    if (!isListening()) {
      isPlaying = false;
      audioCapture.setInput('quietRoom');
      return;
    }
    const samples =
      remainingSamples.length >= CHUNK_SAMPLE_COUNT
        ? remainingSamples
        : createDeviceScene(getDeviceTune(selectDeviceIndex(store.getState())));
    audioCapture.emitSamples(samples.subarray(0, CHUNK_SAMPLE_COUNT));
    clock.setTimeout(
      () => playChunk(samples.subarray(CHUNK_SAMPLE_COUNT)),
      CHUNK_DURATION_MS,
    );
  }

  store.subscribe(() => {
    if (!isPlaying && isListening()) {
      isPlaying = true;
      audioCapture.setInput('none');
      clock.setTimeout(() => playChunk(new Int16Array(0)), 0);
    }
  });
}
