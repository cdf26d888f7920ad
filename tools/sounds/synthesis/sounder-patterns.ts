import type { SeededRandom } from '../../audio/seeded-random';
import {
  createGate,
  drawHarmonics,
  drawLogUniform,
  synthesizeTone,
  T3_SEGMENTS_MS,
  type Contour,
} from './signals';

const DURATION_MS = 4000;
export const CONTINUOUS_SEGMENTS_MS = [1, 0];

/** Moves linearly from `startHz` to `endHz` in each period. */
export function createSweep(
  startHz: number,
  endHz: number,
  periodMs: number,
): Contour {
  return timeMs => startHz + (endHz - startHz) * ((timeMs / periodMs) % 1);
}

/** Alternates between two pitches. */
export function createTwoTone(
  [firstHz, firstMs]: [number, number],
  [secondHz, secondMs]: [number, number],
): Contour {
  return timeMs =>
    timeMs % (firstMs + secondMs) < firstMs ? firstHz : secondHz;
}

/** One pitch that sounds continuously, in even pulses or in T3. */
export function synthesizeSingleToneSounder(
  random: SeededRandom,
  durationMs = DURATION_MS,
): Float32Array {
  const pulseMs = drawLogUniform(random, 150, 1200);
  return synthesizeTone({
    durationMs,
    pitchHz: drawLogUniform(random, 420, 3700),
    harmonics: drawHarmonics(random),
    gate: createGate(
      random.drawItem([
        CONTINUOUS_SEGMENTS_MS,
        T3_SEGMENTS_MS,
        [pulseMs, pulseMs * random.drawFloat(0.4, 1.1)],
      ]),
    ),
  });
}

export function synthesizeTwoToneSounder(
  random: SeededRandom,
  durationMs = DURATION_MS,
): Float32Array {
  const lowHz = random.drawItem([
    random.drawFloat(420, 950),
    drawLogUniform(random, 420, 2600),
  ]);
  const lowMs = drawLogUniform(random, 120, 700);
  return synthesizeTone({
    durationMs,
    pitchHz: createTwoTone(
      [lowHz, lowMs],
      [
        lowHz * random.drawFloat(1.12, 1.4),
        Math.max(100, lowMs * random.drawItem([1, 1, 0.25])),
      ],
    ),
    harmonics: drawHarmonics(random),
  });
}

/** A rising or falling sweep that sounds continuously, with a short pause, or in T3. */
export function synthesizeSweepingSounder(
  random: SeededRandom,
  durationMs = DURATION_MS,
): Float32Array {
  const lowHz = drawLogUniform(random, 450, 2600);
  const highHz = Math.min(3800, lowHz * drawLogUniform(random, 1.15, 2.5));
  const [startHz, endHz] = random.shuffleItems([lowHz, highHz]);
  const periodMs = drawLogUniform(random, 110, 4000);
  const [cycleMs, segmentsMs] = random.drawItem([
    [periodMs, CONTINUOUS_SEGMENTS_MS],
    [periodMs, [0.85 * periodMs, 0.15 * periodMs]],
    [random.drawItem([125, 250, 500]), T3_SEGMENTS_MS],
  ] as [number, number[]][]);
  return synthesizeTone({
    durationMs,
    pitchHz: createSweep(startHz, endHz, cycleMs),
    harmonics: drawHarmonics(random),
    gate: createGate(segmentsMs),
  });
}
