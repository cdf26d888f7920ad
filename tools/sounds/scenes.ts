import {
  convertMsToSamples,
  convertSamplesToMs,
  SAMPLE_RATE_HZ,
} from '../../src/audio/audio-format';
import { applyRoomResponse, scaleToRms } from '../audio/augmentation';
import type { SeededRandom } from '../audio/seeded-random';
import type { Acoustics } from './acoustics';
import { addAudio, createSilence, synthesizeNoise } from './synthesis/signals';

/** Silence before and after the sound of a test scene. */
export const PADDING_MS = 1000;

const NOISE_FLOOR_DBFS = -70;
const DEGRADED_LEVEL_DBFS = -30;
const DEGRADED_SNR_DB = 10;

/** Scales `audio` so that its loudest second has an RMS level of `levelDbfs`. */
export function scaleToLevel(
  audio: Float32Array,
  levelDbfs: number,
): Float32Array {
  let energy = 0;
  let maxEnergy = 1e-12;
  for (let index = 0; index < audio.length; index++) {
    energy += audio[index] * audio[index];
    if (index >= SAMPLE_RATE_HZ) {
      const oldestSample = audio[index - SAMPLE_RATE_HZ];
      energy -= oldestSample * oldestSample;
    }
    if (energy > maxEnergy) {
      maxEnergy = energy;
    }
  }
  const gain = 10 ** (levelDbfs / 20) / Math.sqrt(maxEnergy / SAMPLE_RATE_HZ);
  return audio.map(sample => sample * gain);
}

export function padAudio(
  audio: Float32Array,
  leadMs: number,
  tailMs: number,
): Float32Array {
  const durationMs = leadMs + convertSamplesToMs(audio.length) + tailMs;
  return addAudio(createSilence(durationMs), audio, leadMs);
}

/** Loops the part of `audio` between its first and last sample above a tenth of the peak, as an alarm keeps sounding. */
export function repeatRecording(
  audio: Float32Array,
  durationMs: number,
): Float32Array {
  const threshold =
    audio.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0) / 10;
  const isActive = (sample: number): boolean => Math.abs(sample) > threshold;
  const loop = audio.subarray(
    audio.findIndex(isActive),
    audio.length - audio.slice().reverse().findIndex(isActive),
  );
  return new Float32Array(convertMsToSamples(durationMs)).map(
    (_, index) => loop[index % loop.length],
  );
}

/** Adds white noise to `audio` in place. */
export function addNoiseFloor(
  audio: Float32Array,
  random: SeededRandom,
  levelDbfs = NOISE_FLOOR_DBFS,
): Float32Array {
  const noise = synthesizeNoise(convertSamplesToMs(audio.length), random);
  return addAudio(audio, scaleToRms(noise, 10 ** (levelDbfs / 20)));
}

/** Adds `noise` to `audio` in place, looped from a random index. */
export function addLoopedNoise(
  audio: Float32Array,
  noise: Float32Array,
  levelDbfs: number,
  random: SeededRandom,
): Float32Array {
  const startIndex = random.drawIndex(noise.length);
  const loop = audio.map(
    (_, index) => noise[(startIndex + index) % noise.length],
  );
  return addAudio(audio, scaleToLevel(loop, levelDbfs));
}

/** The recording as it is, in a silent room. */
export function createCleanScene(
  audio: Float32Array,
  random: SeededRandom,
): Float32Array {
  return addNoiseFloor(padAudio(audio, PADDING_MS, PADDING_MS), random);
}

/** The recording across a reverberant room, at -30 dBFS with noise 10 dB below it. */
export function createDegradedScene(
  audio: Float32Array,
  { roomResponses, noises }: Acoustics,
  random: SeededRandom,
): Float32Array {
  const reverberantAudio = applyRoomResponse(
    createCleanScene(audio, random),
    random.drawItem(roomResponses),
  );
  return addLoopedNoise(
    scaleToLevel(reverberantAudio, DEGRADED_LEVEL_DBFS),
    random.drawItem(noises),
    DEGRADED_LEVEL_DBFS - DEGRADED_SNR_DB,
    random,
  );
}
