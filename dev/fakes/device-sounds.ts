import {
  CHUNK_SAMPLE_COUNT,
  convertMsToSamples,
  SAMPLE_RATE_HZ,
} from '../../src/audio/audio-format';
import {
  SoundRecorder,
  type Recording,
} from '../../src/audio/custom-sounds/sound-recorder';
import { INT16_FULL_SCALE } from '../../src/audio/level';

const NOTE_DURATION_MS = 450;
const DECAY_MS = 300;
/** Frequency ratio and amplitude of each partial. */
const PARTIALS = [
  [1, 1],
  [2.76, 0.3],
];
const LEADING_PAUSE_MS = 1_000;
/** Longer than the pause that ends a recording. */
const TRAILING_PAUSE_MS = 3_000;

interface SceneOptions {
  /** The peak level of each note. */
  levelDbfs?: number;
  noiseLevelDbfs?: number;
  seed?: number;
}

function convertToAmplitude(levelDbfs: number): number {
  return INT16_FULL_SCALE * 10 ** (levelDbfs / 20);
}

/** The pitches of a two-note chime. Each `deviceIndex` from 0 to 10 has other pitches. */
export function getDeviceTune(deviceIndex: number): number[] {
  const firstNoteHz = 950 * 1.06 ** deviceIndex;
  return [firstNoteHz, firstNoteHz / (1.16 + 0.04 * deviceIndex)];
}

/** A quiet room in which a device plays `notesHz` once, after 1 s. */
export function createDeviceScene(
  notesHz: number[],
  { levelDbfs = -20, noiseLevelDbfs = -60, seed = 1 }: SceneOptions = {},
): Int16Array {
  const { exp, sin, PI } = Math;
  const noteSampleCount = convertMsToSamples(NOTE_DURATION_MS);
  const onsetIndex = convertMsToSamples(LEADING_PAUSE_MS);
  const samples = new Int16Array(
    onsetIndex +
      notesHz.length * noteSampleCount +
      convertMsToSamples(TRAILING_PAUSE_MS),
  );

  const noisePeak = Math.sqrt(3) * convertToAmplitude(noiseLevelDbfs);
  const modulus = 2_147_483_647;
  let state = seed;
  for (let index = 0; index < samples.length; index++) {
    state = (state * 48_271) % modulus;
    samples[index] = noisePeak * ((2 * state) / modulus - 1);
  }

  const amplitude = convertToAmplitude(levelDbfs);
  const decaySampleCount = convertMsToSamples(DECAY_MS);
  notesHz.forEach((noteHz, noteIndex) => {
    const startIndex = onsetIndex + noteIndex * noteSampleCount;
    for (const [ratio, gain] of PARTIALS) {
      const phaseStep = (2 * PI * noteHz * ratio) / SAMPLE_RATE_HZ;
      for (let index = 0; index < 5 * decaySampleCount; index++) {
        samples[startIndex + index] +=
          amplitude *
          gain *
          exp(-index / decaySampleCount) *
          sin(phaseStep * index);
      }
    }
  });
  return samples;
}

/** The starting pitch and the formant of each syllable, in Hz. */
const SYLLABLES = [
  [210, 700],
  [165, 350],
  [240, 500],
  [140, 850],
  [190, 300],
  [125, 600],
];

/** A quiet room in which a voice speaks six syllables of falling pitch, after 1 s. */
export function createVoiceScene(): Int16Array {
  const { sin, PI } = Math;
  const samples = createDeviceScene([0, 0, 0, 0]);
  const syllableSampleCount = convertMsToSamples(250);
  const amplitude = convertToAmplitude(-28);
  let sampleIndex = convertMsToSamples(LEADING_PAUSE_MS);
  let phase = 0;
  for (const [startPitchHz, formantHz] of SYLLABLES) {
    for (let index = 0; index < syllableSampleCount; index++, sampleIndex++) {
      const fraction = index / syllableSampleCount;
      const pitchHz = startPitchHz * (1 - 0.2 * fraction);
      phase += (2 * PI * pitchHz) / SAMPLE_RATE_HZ;
      for (let harmonic = 1; harmonic <= 12; harmonic++) {
        const gain = 1 / (1 + ((harmonic * pitchHz - formantHz) / 120) ** 2);
        samples[sampleIndex] +=
          amplitude * gain * sin(PI * fraction) * sin(harmonic * phase);
      }
    }
  }
  return samples;
}

export function splitIntoChunks(pcm: Int16Array): Int16Array[] {
  return Array.from(
    { length: Math.floor(pcm.length / CHUNK_SAMPLE_COUNT) },
    (_, index) =>
      pcm.subarray(
        index * CHUNK_SAMPLE_COUNT,
        (index + 1) * CHUNK_SAMPLE_COUNT,
      ),
  );
}

export function findRecordings(pcm: Int16Array): Recording[] {
  const recorder = new SoundRecorder();
  const recordings = splitIntoChunks(pcm).map(samples =>
    recorder.addChunk(samples),
  );
  return [...recordings, recorder.finishRecording()].filter(
    recording => recording !== null,
  );
}
