import { convertMsToSamples } from '../../../src/audio/audio-format';
import type { SeededRandom } from '../../audio/seeded-random';
import {
  applyLowPass,
  createSilence,
  drawLogUniform,
  synthesizeResonance,
} from './signals';

/** Three to six evenly spaced knocks on a door. */
export function synthesizeKnocks(random: SeededRandom): Float32Array {
  const knockCount = 3 + random.drawIndex(4);
  const intervalMs = random.drawFloat(130, 300);
  const impulses = createSilence(knockCount * intervalMs + 400);
  for (let index = 0; index < knockCount; index++) {
    const timeMs = index * intervalMs + random.drawFloat(0, 15);
    impulses[convertMsToSamples(timeMs)] = random.drawFloat(0.6, 1);
  }
  const lowestModeHz = drawLogUniform(random, 70, 250);
  const rolloff = random.drawFloat(0, 0.8);
  const modes = Array.from({ length: 40 }, () => {
    const ratio = drawLogUniform(random, 1, 25);
    return {
      frequencyHz: lowestModeHz * ratio,
      amplitude: random.drawFloat(-1, 1) / ratio ** rolloff,
      decayMs: random.drawFloat(12, 45) / ratio ** 0.4,
    };
  });
  return synthesizeResonance(
    applyLowPass(impulses, random.drawFloat(0.3, 0.85)),
    modes,
  );
}
