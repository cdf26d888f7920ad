import type { SeededRandom } from '../../audio/seeded-random';
import { drawRingGate } from './bells';
import {
  createGate,
  createPulseGroup,
  drawHarmonics,
  drawLogUniform,
  SQUARE_HARMONICS,
  synthesizeTone,
  T3_SEGMENTS_MS,
  T4_SEGMENTS_MS,
  type Contour,
} from './signals';

const DURATION_MS = 3500;

function drawGate(random: SeededRandom, segmentsMs: number[]): Contour {
  const tempo = random.drawFloat(0.8, 1.15);
  return createGate(segmentsMs.map(segmentMs => segmentMs * tempo));
}

/** A piezo sounder near 3 kHz, whose pitch may waver. */
function synthesizePiezo(
  random: SeededRandom,
  gate: Contour,
  durationMs: number,
): Float32Array {
  const centerHz = random.drawFloat(2800, 3550);
  const depthHz = random.drawItem([0, 0, 10, 40, 150]);
  const periodMs = drawLogUniform(random, 15, 300);
  return synthesizeTone({
    durationMs,
    pitchHz: timeMs => centerHz + depthHz * ((timeMs / periodMs) % 1),
    harmonics: [1, drawLogUniform(random, 0.005, 0.4)],
    gate,
  });
}

export function synthesizeSmokeDetector(
  random: SeededRandom,
  durationMs = DURATION_MS,
): Float32Array {
  const periodMs = drawLogUniform(random, 170, 700);
  const onMs = periodMs * random.drawFloat(0.6, 0.88);
  const segmentsMs = random.drawItem([T3_SEGMENTS_MS, [onMs, periodMs - onMs]]);
  return synthesizePiezo(random, drawGate(random, segmentsMs), durationMs);
}

export function synthesizeCarbonMonoxideAlarm(
  random: SeededRandom,
  durationMs = 1500,
): Float32Array {
  const gate = drawGate(random, T4_SEGMENTS_MS);
  return synthesizePiezo(random, gate, durationMs);
}

/** The single chirp of a low battery or a key press. */
export function synthesizeChirp(random: SeededRandom): Float32Array {
  return synthesizeTone({
    durationMs: 1000,
    pitchHz: random.drawItem([
      random.drawFloat(2800, 3550),
      drawLogUniform(random, 800, 4200),
    ]),
    harmonics: drawHarmonics(random),
    gate: createGate([drawLogUniform(random, 30, 160), 1000]),
  });
}

/** The 520 Hz square wave of alarms for sleeping areas, which only its cadence identifies. */
export function synthesizeLowFrequencyAlarm(
  random: SeededRandom,
): Float32Array {
  return synthesizeTone({
    durationMs: DURATION_MS,
    pitchHz: random.drawFloat(460, 580),
    harmonics: SQUARE_HARMONICS,
    gate: drawGate(random, random.drawItem([T3_SEGMENTS_MS, T4_SEGMENTS_MS])),
  });
}

/** Many harmonics of a low pitch, under one resonance of the horn. */
function drawBuzzTimbre(
  random: SeededRandom,
  minResonanceHz: number,
  maxResonanceHz: number,
): { pitchHz: number; harmonics: number[] } {
  const pitchHz = drawLogUniform(random, 100, 520);
  const resonanceHz = random.drawFloat(minResonanceHz, maxResonanceHz);
  const bandwidthHz = random.drawFloat(200, 900);
  const harmonics = Array.from({ length: 6000 / pitchHz }, (_, index) => {
    const distance = ((index + 1) * pitchHz - resonanceHz) / bandwidthHz;
    return random.drawFloat(0.4, 1) / (1 + distance ** 2);
  });
  return { pitchHz, harmonics };
}

/** A shrill buzzing horn that sounds in T3, in even pulses or continuously. */
export function synthesizeFireHorn(
  random: SeededRandom,
  durationMs = DURATION_MS,
): Float32Array {
  return synthesizeTone({
    durationMs,
    ...drawBuzzTimbre(random, 1800, 3500),
    gate: drawGate(
      random,
      random.drawItem([T3_SEGMENTS_MS, T3_SEGMENTS_MS, [250, 250], [1, 0]]),
    ),
  });
}

/** A large or distant horn in march time: 60 to 120 even pulses a minute. One pulse resembles a car horn. */
export function synthesizeMarchTimeHorn(
  random: SeededRandom,
  durationMs = 6000,
): Float32Array {
  const periodMs = random.drawFloat(500, 1000);
  const onMs = periodMs * random.drawFloat(0.45, 0.65);
  return synthesizeTone({
    durationMs,
    ...drawBuzzTimbre(random, 400, 1800),
    gate: createGate([onMs, periodMs - onMs]),
  });
}

/** Start and end pitch in Hz and period in ms of the sweeps that European sounders offer. */
const SWEEPS = [
  [500, 1200, 3500],
  [1200, 500, 1000],
  [800, 970, 143],
  [800, 970, 1000],
  [800, 1000, 500],
  [2400, 2850, 143],
  [2400, 2850, 1000],
  [2000, 3600, 300],
];

export function synthesizeFireSweep(
  random: SeededRandom,
  durationMs = DURATION_MS,
): Float32Array {
  const [startHz, endHz, nominalPeriodMs] = random.drawItem(SWEEPS);
  const periodMs = nominalPeriodMs * random.drawFloat(0.6, 1.3);
  const pitchScale = random.drawFloat(0.85, 1.25);
  const isTwoTone = nominalPeriodMs === 500;
  return synthesizeTone({
    durationMs,
    pitchHz: timeMs => {
      const phase = (timeMs / periodMs) % 1;
      const position = isTwoTone ? Math.round(phase) : phase;
      return pitchScale * (startHz + (endHz - startHz) * position);
    },
    harmonics: drawHarmonics(random).map(Math.sqrt),
  });
}

/** An electronic ringer that alternates quickly between two or three pitches. */
export function synthesizeTelephoneTrill(
  random: SeededRandom,
  durationMs = 2600,
): Float32Array {
  const basePitchHz = drawLogUniform(random, 450, 2200);
  const pitchRatio = random.drawFloat(1.12, 1.35);
  const pitchCount = random.drawItem([2, 2, 2, 3]);
  const stepMs = drawLogUniform(random, 20, 70);
  return synthesizeTone({
    durationMs,
    pitchHz: timeMs =>
      basePitchHz * pitchRatio ** (Math.floor(timeMs / stepMs) % pitchCount),
    harmonics: drawHarmonics(random).map(Math.sqrt),
    gate: drawRingGate(random),
  });
}

/** The beeps of an alarm clock, a kitchen timer or a microwave oven. */
export function synthesizeTimerBeeps(
  random: SeededRandom,
  durationMs = DURATION_MS,
): Float32Array {
  const shortBeepMs = random.drawFloat(50, 120);
  const longBeepMs = random.drawFloat(150, 600);
  const shortBeeps = createPulseGroup(
    random.drawItem([2, 3, 4, 4, 4]),
    shortBeepMs,
    shortBeepMs * random.drawFloat(0.7, 1.3),
    random.drawFloat(350, 750),
  );
  const longBeeps = [longBeepMs, longBeepMs * random.drawFloat(0.7, 1.6)];
  const pitchesHz = [
    random.drawFloat(1900, 2300),
    random.drawFloat(3850, 4300),
    drawLogUniform(random, 850, 2600),
  ];
  const hasShortBeeps = random.drawFloat() < 0.55;
  if (hasShortBeeps) {
    // Long beeps at this pitch are what a smoke detector emits.
    pitchesHz.push(random.drawFloat(2600, 3800));
  }
  return synthesizeTone({
    durationMs,
    pitchHz: random.drawItem(pitchesHz),
    harmonics: drawHarmonics(random),
    gate: createGate(hasShortBeeps ? shortBeeps : longBeeps),
  });
}

/** A phone's vibration motor, with the harmonics of rattling on a table. */
export function synthesizeVibration(
  random: SeededRandom,
  durationMs = DURATION_MS,
  segmentsMs = [random.drawFloat(100, 1200), random.drawFloat(80, 500)],
): Float32Array {
  const pitchHz = random.drawFloat(130, 240);
  const rolloff = random.drawFloat(0.6, 2.5);
  return synthesizeTone({
    durationMs,
    pitchHz,
    harmonics: Array.from(
      { length: 24 },
      (_, index) => random.drawFloat(0.4, 1) / (index + 1) ** rolloff,
    ),
    gate: createGate(segmentsMs),
  });
}
