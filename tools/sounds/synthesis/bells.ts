import { convertMsToSamples } from '../../../src/audio/audio-format';
import type { SeededRandom } from '../../audio/seeded-random';
import {
  addAudio,
  createGate,
  createSilence,
  drawHarmonics,
  drawLogUniform,
  synthesizeResonance,
  type Contour,
  type Mode,
} from './signals';

const BAR_RATIOS = [1, 2.756, 5.404, 8.933];
const GONG_RATIOS = [1, 1.7, 2.45, 3.3, 4.2, 5.3, 6.5, 7.8, 9.2];

/** Semitones from the first note. */
const DOORBELL_MELODIES = [
  [0, -4],
  [0, -4],
  [0, -3],
  [0, -4],
  [0, -5],
  [0, -4, 0, -4],
  [0, -4, -7],
  [0, -4, -2, -9],
  [0, -4, -2, -9, -9, -2, 0, -4],
];

const RING_CADENCES_MS = [
  [2000, 4000],
  [1500, 3000],
  [1000, 3000],
  [1200, 1800],
  [400, 200, 400, 2000],
];

export function drawRingGate(random: SeededRandom): Contour {
  const tempo = random.drawFloat(0.85, 1.15);
  return createGate(
    random.drawItem(RING_CADENCES_MS).map(segmentMs => segmentMs * tempo),
  );
}

/** Returns the modes of one instrument at any pitch: a metal bar or an electronic chime. */
function drawChimeTimbre(
  random: SeededRandom,
  decayMs: number,
): (pitchHz: number) => Mode[] {
  const barPartials = BAR_RATIOS.map((ratio, index) => ({
    ratio,
    amplitude: index === 0 ? 1 : drawLogUniform(random, 0.03, 1.2),
    decayMs: decayMs / ratio ** random.drawFloat(0.2, 1.2),
  }));
  const electronicPartials = drawHarmonics(random).map((amplitude, index) => ({
    ratio: index + 1,
    amplitude,
    decayMs,
  }));
  const partials = random.drawFloat() < 0.6 ? barPartials : electronicPartials;
  const detuningHz = random.drawFloat(1, 9);
  const beatDepth = random.drawItem([0, 0.15, 0.4]);
  return pitchHz => [
    ...partials.map(partial => ({
      ...partial,
      frequencyHz: pitchHz * partial.ratio,
    })),
    { frequencyHz: pitchHz + detuningHz, amplitude: beatDepth, decayMs },
  ];
}

function strikeModes(modes: Mode[], durationMs: number): Float32Array {
  const impulse = createSilence(durationMs);
  impulse[0] = 1;
  return synthesizeResonance(impulse, modes);
}

function synthesizeChimes(
  random: SeededRandom,
  pitchesHz: number[],
  intervalMs: number,
  decayMs: number,
): Float32Array {
  const createModes = drawChimeTimbre(random, decayMs);
  const noteMs = Math.min(2200, 4 * decayMs);
  const audio = createSilence((pitchesHz.length - 1) * intervalMs + noteMs);
  const isMonophonic = random.drawFloat() < 0.3;
  pitchesHz.forEach((pitchHz, index) => {
    const isCutOff = isMonophonic && index < pitchesHz.length - 1;
    const note = strikeModes(
      createModes(pitchHz),
      isCutOff ? intervalMs : pitchesHz.length * intervalMs + noteMs,
    );
    addAudio(audio, note, index * intervalMs, random.drawFloat(0.6, 1));
  });
  return audio;
}

function transposePitch(pitchHz: number, semitones: number): number {
  return pitchHz * 2 ** (semitones / 12);
}

export function synthesizeDoorbell(random: SeededRandom): Float32Array {
  const firstPitchHz =
    random.drawFloat() < 0.7
      ? random.drawFloat(580, 950)
      : drawLogUniform(random, 480, 1700);
  return synthesizeChimes(
    random,
    random
      .drawItem(DOORBELL_MELODIES)
      .map(semitones => transposePitch(firstPitchHz, semitones)),
    random.drawFloat(250, 850),
    drawLogUniform(random, 250, 1100),
  );
}

/** One to three short notes, like the default notification sounds of phones. */
export function synthesizeNotification(random: SeededRandom): Float32Array {
  const pitchHz = drawLogUniform(random, 600, 2800);
  return synthesizeChimes(
    random,
    Array.from({ length: 1 + random.drawIndex(3) }, () =>
      transposePitch(pitchHz, random.drawItem([0, 4, 7, 12])),
    ),
    random.drawFloat(80, 200),
    drawLogUniform(random, 60, 350),
  );
}

/** A tune over a bass line, whose notes must not count as a doorbell. */
export function synthesizeTune(random: SeededRandom): Float32Array {
  const tonicHz = drawLogUniform(random, 220, 520);
  const beatMs = random.drawFloat(160, 400);
  const synthesizeVoice = (octave: number, noteMs: number): Float32Array =>
    synthesizeChimes(
      random,
      Array.from({ length: Math.ceil(3500 / noteMs) }, () =>
        transposePitch(
          tonicHz * 2 ** octave,
          random.drawItem([0, 2, 4, 5, 7, 9, 11, 12]),
        ),
      ),
      noteMs,
      random.drawFloat(150, 500),
    );
  return addAudio(synthesizeVoice(0, beatMs), synthesizeVoice(-1, 2 * beatMs));
}

interface GongOptions {
  pitchHz: number;
  strikeIntervalMs: number;
  decayMs: number;
  gate: Contour;
}

/** A gong that a clapper strikes repeatedly while `gate` is on. */
function synthesizeGong(
  random: SeededRandom,
  durationMs: number,
  { pitchHz, strikeIntervalMs, decayMs, gate }: GongOptions,
): Float32Array {
  const strikes = createSilence(durationMs);
  let timeMs = random.drawFloat(0, strikeIntervalMs);
  while (timeMs < durationMs - 1) {
    strikes[convertMsToSamples(timeMs)] =
      gate(timeMs) * random.drawFloat(0.6, 1);
    timeMs += strikeIntervalMs * random.drawFloat(0.95, 1.05);
  }
  const ringModes = GONG_RATIOS.map(ratio => ({
    frequencyHz: pitchHz * ratio * random.drawFloat(0.92, 1.08),
    amplitude: drawLogUniform(random, 0.08, 1),
    decayMs: decayMs / Math.sqrt(ratio),
  }));
  const clatterModes = Array.from({ length: 12 }, () => ({
    frequencyHz: random.drawFloat(600, 7500),
    amplitude: drawLogUniform(random, 0.05, 0.8),
    decayMs: drawLogUniform(random, 2, 25),
  }));
  return synthesizeResonance(strikes, [...ringModes, ...clatterModes]);
}

/** The two gongs of an electromechanical telephone. */
export function synthesizeTelephoneBell(
  random: SeededRandom,
  durationMs = 3000,
): Float32Array {
  const options = {
    pitchHz: drawLogUniform(random, 750, 1700),
    strikeIntervalMs: random.drawFloat(36, 62),
    decayMs: random.drawFloat(250, 900),
    gate: drawRingGate(random),
  };
  const secondPitchHz = options.pitchHz * random.drawFloat(1.08, 1.35);
  return addAudio(
    synthesizeGong(random, durationMs, options),
    synthesizeGong(random, durationMs, { ...options, pitchHz: secondPitchHz }),
  );
}

/** One large gong that rings without a pause. */
export function synthesizeFireBell(
  random: SeededRandom,
  durationMs = 6000,
): Float32Array {
  return synthesizeGong(random, durationMs, {
    pitchHz: drawLogUniform(random, 500, 1300),
    strikeIntervalMs: random.drawFloat(28, 110),
    decayMs: random.drawFloat(250, 1200),
    gate: () => 1,
  });
}
