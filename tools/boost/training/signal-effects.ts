import { SAMPLE_RATE_HZ } from '../../../src/audio/audio-format';
import { computeRms } from '../../audio/augmentation';
import type { SeededRandom } from '../../audio/seeded-random';

// Every effect changes `samples` in place.

/** Keeps a filter's state out of the slow denormal range during digital silence. */
const DENORMAL_GUARD = 1e-12;

function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/** Adds `source`, scaled to an RMS level of `levelDb`. */
export function addAtLevel(
  samples: Float32Array,
  source: Float32Array,
  levelDb: number,
): void {
  const sourceDb = 20 * Math.log10(computeRms(source) + Number.EPSILON);
  addScaled(samples, source, levelDb - sourceDb);
}

export function addScaled(
  samples: Float32Array,
  source: Float32Array,
  gainDb: number,
): void {
  const gain = convertDbToGain(gainDb);
  const sampleCount = Math.min(samples.length, source.length);
  for (let index = 0; index < sampleCount; index++) {
    samples[index] += gain * source[index];
  }
}

export function applyGain(samples: Float32Array, gainDb: number): void {
  const gain = convertDbToGain(gainDb);
  for (let index = 0; index < samples.length; index++) {
    samples[index] *= gain;
  }
}

/** A first-order shelf: `gainDb` applies below `frequencyHz`. */
export function applyLowShelf(
  samples: Float32Array,
  frequencyHz: number,
  gainDb: number,
): void {
  const smoothing = 1 - Math.exp((-2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  const lowGain = convertDbToGain(gainDb) - 1;
  let low = 0;
  for (let index = 0; index < samples.length; index++) {
    low += smoothing * (samples[index] - low) + DENORMAL_GUARD;
    samples[index] += lowGain * low;
  }
}

/** A peaking biquad with a quality factor of 0.7. */
function applyPeak(
  samples: Float32Array,
  frequencyHz: number,
  gainDb: number,
): void {
  const angle = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  const alpha = Math.sin(angle) / 1.4;
  const amplitude = convertDbToGain(gainDb / 2);
  const a0 = 1 + alpha / amplitude;
  const a1 = (-2 * Math.cos(angle)) / a0;
  const a2 = (1 - alpha / amplitude) / a0;
  const b0 = (1 + alpha * amplitude) / a0;
  const b2 = (1 - alpha * amplitude) / a0;
  let firstState = 0;
  let secondState = 0;
  for (let index = 0; index < samples.length; index++) {
    const input = samples[index] + DENORMAL_GUARD;
    const output = b0 * input + firstState;
    firstState = a1 * (input - output) + secondState;
    secondState = b2 * input - a2 * output;
    samples[index] = output;
  }
}

export function applyRandomEqualizer(
  samples: Float32Array,
  maxGainDb: number,
  random: SeededRandom,
): void {
  const drawFrequencyHz = (): number => 100 * 2 ** random.drawFloat(0, 6);
  const drawGainDb = (): number => random.drawFloat(-maxGainDb, maxGainDb);
  applyLowShelf(samples, drawFrequencyHz(), drawGainDb());
  applyPeak(samples, drawFrequencyHz(), drawGainDb());
}

/** Changes the level smoothly, by up to `depthDb` in each direction. */
export function applyRandomModulation(
  samples: Float32Array,
  depthDb: number,
  random: SeededRandom,
): void {
  const smoothing = 1 / (random.drawFloat(0.1, 2) * SAMPLE_RATE_HZ);
  const intervalSampleCount = Math.round(1 / smoothing);
  let gain = 1;
  for (let start = 0; start < samples.length; start += intervalSampleCount) {
    const targetGain = convertDbToGain(random.drawFloat(-depthDb, depthDb));
    const end = Math.min(start + intervalSampleCount, samples.length);
    for (let index = start; index < end; index++) {
      gain += smoothing * (targetGain - gain);
      samples[index] *= gain;
    }
  }
}

/** Adds the output of six feedback comb filters at `levelDb` relative to the direct sound. */
export function applyRandomReverb(
  samples: Float32Array,
  levelDb: number,
  random: SeededRandom,
): void {
  const decayTimeS = random.drawFloat(0.2, 0.8);
  const reverb = new Float32Array(samples.length);
  const comb = new Float32Array(samples.length);
  for (let combIndex = 0; combIndex < 6; combIndex++) {
    const delayS = random.drawFloat(0.007, 0.045);
    const delaySampleCount = Math.round(delayS * SAMPLE_RATE_HZ);
    const feedback = convertDbToGain((-60 * delayS) / decayTimeS);
    comb.fill(0);
    for (let index = delaySampleCount; index < samples.length; index++) {
      comb[index] =
        samples[index - delaySampleCount] -
        feedback * comb[index - delaySampleCount];
      reverb[index] += comb[index];
    }
  }
  addAtLevel(samples, reverb, 20 * Math.log10(computeRms(samples)) + levelDb);
}
