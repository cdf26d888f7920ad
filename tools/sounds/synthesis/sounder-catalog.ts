import type { SeededRandom } from '../../audio/seeded-random';
import {
  CONTINUOUS_SEGMENTS_MS,
  createSweep,
  createTwoTone,
} from './sounder-patterns';
import {
  createGate,
  createPulseGroup,
  drawHarmonics,
  synthesizeTone,
  T3_SEGMENTS_MS,
  T4_SEGMENTS_MS,
  type Contour,
} from './signals';

/** So many cycles have their own timing before it repeats. */
const DRIFTING_CYCLE_COUNT = 20;

/** The signal of one product or standard. */
export interface SignalPattern {
  pitchHz: Contour;
  /** Alternates between on and off. */
  segmentsMs: number[];
  /** Undefined for a signal that does not end. */
  cycleCount?: number;
  /** The share by which the pitch wanders, and twice that by which each segment varies. */
  driftShare?: number;
}

function createPattern(
  pitchHz: number | Contour,
  segmentsMs = CONTINUOUS_SEGMENTS_MS,
  cycleCount?: number,
): SignalPattern {
  return {
    pitchHz: typeof pitchHz === 'number' ? () => pitchHz : pitchHz,
    segmentsMs,
    cycleCount,
  };
}

/** The rules of the sounder detector were tuned on these signals. */
export const TUNED_ALARMS = {
  piezoT3: createPattern(3100, T3_SEGMENTS_MS),
  lowT3: createPattern(520, T3_SEGMENTS_MS),
  piezoT4: createPattern(3200, T4_SEGMENTS_MS),
  fastPiezo: createPattern(3300, [170, 100]),
  continuousPiezo: createPattern(3100),
  continuous970: createPattern(970),
  britishTwoTone: createPattern(createTwoTone([800, 250], [970, 250])),
  frenchTwoTone: createPattern(createTwoTone([554, 100], [440, 400])),
  germanSweep: createPattern(createSweep(1200, 500, 1000)),
  dutchWhoop: createPattern(createSweep(500, 1300, 4000), [3500, 500]),
};

/** These were written down after the rules, and no threshold was chosen on them. */
export const HELD_OUT_ALARMS = {
  pulsed970: createPattern(970, [1000, 1000]),
  pulsed660: createPattern(660, [150, 150]),
  pulsed2850: createPattern(2850, [500, 500]),
  continuous2400: createPattern(2400),
  slowTwoTone: createPattern(createTwoTone([510, 500], [610, 500])),
  highTwoTone: createPattern(createTwoTone([2400, 250], [2900, 250])),
  sweep800At7Hz: createPattern(createSweep(800, 970, 143)),
  sweep800At1Hz: createPattern(createSweep(800, 970, 1000)),
  sweep2400At7Hz: createPattern(createSweep(2400, 2850, 143)),
  sweep2400At1Hz: createPattern(createSweep(2400, 2850, 1000)),
  piezoYelp: createPattern(createSweep(2700, 3500, 330)),
  whoopInT3: createPattern(createSweep(500, 1200, 500), T3_SEGMENTS_MS),
  sweepInT3: createPattern(createSweep(2400, 2850, 125), T3_SEGMENTS_MS),
  twoToneInT3: createPattern(
    createTwoTone([800, 125], [970, 125]),
    T3_SEGMENTS_MS,
  ),
  driftingT3: { ...createPattern(3200, T3_SEGMENTS_MS), driftShare: 0.03 },
  driftingFastPiezo: { ...createPattern(3000, [220, 130]), driftShare: 0.03 },
};

export const HOUSEHOLD_SIGNALS = {
  oneBeep: createPattern(3000, [500, 1000], 1),
  microwave: createPattern(2700, [400, 600], 5),
  threeBeeps: createPattern(3000, [500, 500], 3),
  washer: createPattern(3400, [250, 250], 8),
  refrigeratorDoor: createPattern(3200, createPulseGroup(2, 150, 150, 4000)),
  alarmClock: createPattern(2900, createPulseGroup(4, 80, 60, 500)),
  reversingTruck: createPattern(1100, [500, 500], 6),
  hearingAidWhistle: createPattern(
    timeMs => 3300 + 60 * Math.sin(timeMs / 333),
    [3000, 1000],
    1,
  ),
  telephone: createPattern(createTwoTone([1000, 35], [1300, 35]), [2000, 4000]),
  britishTelephone: createPattern(
    createTwoTone([900, 30], [1150, 30]),
    [400, 200, 400, 2000],
  ),
};

/** Renders `pattern` with random harmonics, within 4% of its nominal pitch and tempo. */
export function synthesizePattern(
  { pitchHz, segmentsMs, cycleCount = Infinity, driftShare = 0 }: SignalPattern,
  random: SeededRandom,
  durationMs: number,
): Float32Array {
  const tempo = random.drawFloat(0.96, 1.04);
  const pitchScale = random.drawFloat(0.96, 1.04);
  const driftPeriodMs = random.drawFloat(6000, 20_000);
  const gate = createGate(
    Array.from(
      { length: driftShare > 0 ? DRIFTING_CYCLE_COUNT : 1 },
      () => segmentsMs,
    )
      .flat()
      .map(
        segmentMs => segmentMs * (1 + 2 * driftShare * random.drawFloat(-1, 1)),
      ),
  );
  const endMs =
    cycleCount * segmentsMs.reduce((sum, segmentMs) => sum + segmentMs);
  return synthesizeTone({
    durationMs,
    pitchHz: timeMs =>
      pitchHz(tempo * timeMs) *
      pitchScale *
      (1 + driftShare * Math.sin((2 * Math.PI * timeMs) / driftPeriodMs)),
    harmonics: drawHarmonics(random),
    gate: timeMs => (tempo * timeMs < endMs ? gate(tempo * timeMs) : 0),
  });
}
