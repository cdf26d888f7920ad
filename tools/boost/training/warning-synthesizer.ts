import { SAMPLE_RATE_HZ } from '../../../src/audio/audio-format';
import type { SeededRandom } from '../../audio/seeded-random';
import { applyRandomReverb } from './signal-effects';

const WAVE_TABLE_SIZE = 4096;
const MAX_HARMONIC_HZ = 7500;

/** One period of a tone whose harmonics fall by a random slope. */
function createWaveTable(maxHz: number, random: SeededRandom): Float32Array {
  const table = new Float32Array(WAVE_TABLE_SIZE);
  const slope = random.drawFloat(0.3, maxHz < 700 ? 1.5 : 5);
  for (let harmonic = 1; harmonic * maxHz < MAX_HARMONIC_HZ; harmonic++) {
    const amplitude = random.drawFloat(0.3, 1) / harmonic ** slope;
    const phase = random.drawFloat(0, 2 * Math.PI);
    for (let index = 0; index < WAVE_TABLE_SIZE; index++) {
      const angle = (2 * Math.PI * harmonic * index) / WAVE_TABLE_SIZE;
      table[index] += amplitude * Math.sin(angle + phase);
    }
  }
  return table;
}

/**
 * Returns a steady, swept or two-pitch tone, continuous or in beeps. A third
 * have the pitch of a smoke alarm, and the rest those of horns, sirens and timers.
 */
export function createSyntheticWarning(
  sampleCount: number,
  random: SeededRandom,
): Float32Array {
  const baseHz =
    random.drawFloat() < 1 / 3
      ? random.drawFloat(2700, 4200)
      : 350 * 2 ** random.drawFloat(0, 3.6);
  const sweepRatio =
    random.drawFloat() < 0.5
      ? 0
      : random.drawFloat(0.1, baseHz < 1500 ? 1.5 : 0.4);
  const sweepSampleCount = 0.1 * 2 ** random.drawFloat(0, 6) * SAMPLE_RATE_HZ;
  const isTwoPitch = random.drawFloat() < 0.3;
  const beepSampleCount = 0.06 * 2 ** random.drawFloat(0, 4.5) * SAMPLE_RATE_HZ;
  const pauseS = random.drawFloat() < 0.5 ? 0 : random.drawFloat(0.05, 0.7);
  const periodSampleCount = Math.round(
    beepSampleCount + pauseS * SAMPLE_RATE_HZ,
  );
  const table = createWaveTable(baseHz * (1 + sweepRatio), random);

  const samples = new Float32Array(sampleCount);
  const basePhaseStep = baseHz / SAMPLE_RATE_HZ;
  let phase = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sweepPhase = index / sweepSampleCount;
    const triangle = 2 * Math.abs(sweepPhase - Math.round(sweepPhase));
    const sweep = isTwoPitch ? Math.round(triangle) : triangle;
    phase += basePhaseStep * (1 + sweepRatio * sweep);
    phase -= Math.floor(phase);
    if (index % periodSampleCount < beepSampleCount) {
      samples[index] = table[Math.floor(phase * WAVE_TABLE_SIZE)];
    }
  }
  applyRandomReverb(samples, random.drawFloat(-20, 5), random);
  return samples;
}
