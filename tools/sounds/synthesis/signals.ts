import {
  convertMsToSamples,
  SAMPLE_RATE_HZ,
} from '../../../src/audio/audio-format';
import { INT16_FULL_SCALE } from '../../../src/audio/level';
import type { SeededRandom } from '../../audio/seeded-random';

// In Jest's sandbox, looking up the global Math for each sample costs more than the synthesis.
const { cos, exp, floor, max, min, PI, round, sin } = Math;

const NYQUIST_HZ = SAMPLE_RATE_HZ / 2;
const SAMPLE_MS = 1000 / SAMPLE_RATE_HZ;
/** Smooths gate edges over about 2 ms, as a loudspeaker does. */
const GATE_SMOOTHING = 0.04;

/** Amplitude, or frequency in Hz, at `timeMs`. */
export type Contour = (timeMs: number) => number;

export const SQUARE_HARMONICS = [1, 0, 1 / 3, 0, 1 / 5, 0, 1 / 7, 0, 1 / 9];

export function createSilence(durationMs: number): Float32Array {
  return new Float32Array(convertMsToSamples(durationMs));
}

/** Adds `source` to `target` in place, from `startMs` to the end of either. */
export function addAudio(
  target: Float32Array,
  source: Float32Array,
  startMs = 0,
  gain = 1,
): Float32Array {
  const offset = convertMsToSamples(startMs);
  const sampleCount = min(source.length, target.length - offset);
  for (let index = 0; index < sampleCount; index++) {
    target[offset + index] += gain * source[index];
  }
  return target;
}

export function convertToPcm(audio: Float32Array): Int16Array {
  const pcm = new Int16Array(audio.length);
  for (let index = 0; index < audio.length; index++) {
    const sample = round(audio[index] * INT16_FULL_SCALE);
    pcm[index] = max(-INT16_FULL_SCALE, min(INT16_FULL_SCALE - 1, sample));
  }
  return pcm;
}

/** A gate that repeats `segmentsMs`, which alternate between on and off. */
export function createGate(segmentsMs: number[]): Contour {
  const periodMs = segmentsMs.reduce((sum, segmentMs) => sum + segmentMs);
  return timeMs => {
    let remainingMs = timeMs % periodMs;
    let index = 0;
    while (remainingMs >= segmentsMs[index]) {
      remainingMs -= segmentsMs[index++];
    }
    return index % 2 === 0 ? 1 : 0;
  };
}

/** The segments of `pulseCount` pulses and the pause that follows them. */
export function createPulseGroup(
  pulseCount: number,
  onMs: number,
  offMs: number,
  pauseMs: number,
): number[] {
  return Array.from({ length: pulseCount }, (_, index) => [
    onMs,
    index === pulseCount - 1 ? pauseMs : offMs,
  ]).flat();
}

export const T3_SEGMENTS_MS = createPulseGroup(3, 500, 500, 1500);
export const T4_SEGMENTS_MS = createPulseGroup(4, 100, 100, 5000);

interface ToneOptions {
  durationMs: number;
  pitchHz: number | Contour;
  /** Amplitudes of the harmonics, from the fundamental up. */
  harmonics?: number[];
  gate?: Contour;
}

export function synthesizeTone({
  durationMs,
  pitchHz,
  harmonics = [1],
  gate = () => 1,
}: ToneOptions): Float32Array {
  const audio = createSilence(durationMs);
  let phase = 0;
  let amplitude = 0;
  for (let index = 0; index < audio.length; index++) {
    const timeMs = index * SAMPLE_MS;
    const frequencyHz = typeof pitchHz === 'number' ? pitchHz : pitchHz(timeMs);
    phase += (2 * PI * frequencyHz) / SAMPLE_RATE_HZ;
    amplitude += GATE_SMOOTHING * (gate(timeMs) - amplitude);
    const harmonicCount = min(
      harmonics.length,
      floor(NYQUIST_HZ / frequencyHz),
    );
    let sum = 0;
    for (let order = 1; order <= harmonicCount && amplitude > 1e-5; order++) {
      sum += harmonics[order - 1] * sin(order * phase);
    }
    audio[index] = amplitude * sum;
  }
  return audio;
}

export interface Mode {
  frequencyHz: number;
  amplitude: number;
  /** Time in which the amplitude falls to 1/e. */
  decayMs: number;
}

/** The sound of a body with resonant `modes` that is driven by `excitation`. */
export function synthesizeResonance(
  excitation: Float32Array,
  modes: Mode[],
): Float32Array {
  const audio = new Float32Array(excitation.length);
  for (const { frequencyHz, amplitude, decayMs } of modes) {
    if (frequencyHz >= NYQUIST_HZ) {
      continue;
    }
    const angle = (2 * PI * frequencyHz) / SAMPLE_RATE_HZ;
    const radius = exp(-SAMPLE_MS / decayMs);
    const inputGain = amplitude * sin(angle);
    const feedback = 2 * radius * cos(angle);
    let previous = 0;
    let beforePrevious = 0;
    for (let index = 0; index < audio.length; index++) {
      const output =
        inputGain * excitation[index] +
        feedback * previous -
        radius * radius * beforePrevious;
      beforePrevious = previous;
      previous = output;
      audio[index] += output;
    }
  }
  return audio;
}

/** First-order low-pass filter. A `feedback` near 1 gives brown noise from white noise. */
export function applyLowPass(
  audio: Float32Array,
  feedback: number,
): Float32Array {
  let output = 0;
  return audio.map(sample => (output = sample + feedback * (output - sample)));
}

export function synthesizeNoise(
  durationMs: number,
  random: SeededRandom,
): Float32Array {
  return createSilence(durationMs).map(() => random.drawFloat(-1, 1));
}

/** The direct sound and a diffuse tail that falls to 1/e in `decayMs`, which is 1/6.9 of the reverberation time. */
export function synthesizeRoomResponse(
  random: SeededRandom,
  decayMs: number,
  tailGain: number,
): Float32Array {
  const decaySampleCount = convertMsToSamples(decayMs);
  const response = applyLowPass(synthesizeNoise(600, random), 0.3).map(
    (sample, index) => tailGain * sample * exp(-index / decaySampleCount),
  );
  response[0] = 1;
  return response;
}

/** Uniform on a logarithmic scale. */
export function drawLogUniform(
  random: SeededRandom,
  minimum: number,
  maximum: number,
): number {
  return minimum * (maximum / minimum) ** random.drawFloat();
}

/** Harmonics of a loudspeaker that plays a sine, a square or an arbitrary wave. */
export function drawHarmonics(random: SeededRandom): number[] {
  const rolloff = random.drawFloat(1, 3);
  const arbitraryHarmonics = Array.from({ length: 8 }, (_, index) =>
    index === 0 ? 1 : random.drawFloat(0, 1.5) / (index + 1) ** rolloff,
  );
  return random.drawItem([
    [1, 0.02, 0.01],
    SQUARE_HARMONICS,
    arbitraryHarmonics,
    arbitraryHarmonics,
  ]);
}
