import {
  convertMsToSamples,
  convertSamplesToMs,
} from '../../src/audio/audio-format';
import { applyRoomResponse } from '../audio/augmentation';
import type { SeededRandom } from '../audio/seeded-random';
import type { Acoustics } from './acoustics';
import {
  addLoopedNoise,
  addNoiseFloor,
  createCleanScene,
  padAudio,
  PADDING_MS,
  scaleToLevel,
} from './scenes';
import {
  addAudio,
  applyLowPass,
  synthesizeRoomResponse,
} from './synthesis/signals';
import { synthesizeVibration } from './synthesis/sounders';
import type { TrainingSource } from './training-sources';

export interface TrainingScene {
  audio: Float32Array;
  /** The sound alone, aligned with `audio`. It shows which windows contain the sound. */
  dryAudio: Float32Array;
}

const MAX_POSITIVE_MS = 6000;
const SHORT_EXCERPT_MS = 1000;

/** Changes pitch and tempo together, by linear interpolation. */
function changeSpeed(audio: Float32Array, speed: number): Float32Array {
  return new Float32Array(Math.floor((audio.length - 1) / speed)).map(
    (_, index) => {
      const position = index * speed;
      const before = Math.floor(position);
      const step = audio[before + 1] - audio[before];
      return audio[before] + (position - before) * step;
    },
  );
}

/** Boosts or cuts low frequencies, as walls and microphones do. */
function tiltSpectrum(audio: Float32Array, random: SeededRandom): Float32Array {
  const lowBand = applyLowPass(audio, random.drawFloat(0.6, 0.93));
  const gain = random.drawItem([-0.9, -0.5, 0, 1, 3]);
  return addAudio(audio.slice(), lowBand, 0, gain);
}

/** An excerpt that contains the peak of `audio`. */
function cutExcerpt(
  audio: Float32Array,
  durationMs: number,
  random: SeededRandom,
): Float32Array {
  const sampleCount = convertMsToSamples(durationMs);
  const peakIndex = audio.reduce(
    (best, sample, index) => (sample > audio[best] ? index : best),
    0,
  );
  const startIndex = Math.min(
    peakIndex - random.drawIndex(sampleCount / 2),
    audio.length - sampleCount,
  );
  return audio.subarray(Math.max(0, startIndex)).subarray(0, sampleCount);
}

function varySound(source: TrainingSource, random: SeededRandom): Float32Array {
  let audio = source.createAudio(random);
  if (source.type) {
    const isShort = random.drawFloat() < 0.2;
    audio = cutExcerpt(
      audio,
      isShort ? SHORT_EXCERPT_MS : MAX_POSITIVE_MS,
      random,
    );
  }
  if (source.isRecording) {
    // The pitch of a smoke detector is what separates it from a timer.
    const maxOctaves = source.type === 'smoke_detector' ? 0.05 : 0.22;
    audio = changeSpeed(audio, 2 ** random.drawFloat(-maxOctaves, maxOctaves));
  }
  return tiltSpectrum(audio, random);
}

export function renderCleanScene(
  source: TrainingSource,
  random: SeededRandom,
): TrainingScene {
  const audio = source.createAudio(random);
  return {
    audio: createCleanScene(audio, random),
    dryAudio: padAudio(audio, PADDING_MS, PADDING_MS),
  };
}

/** The sound at a random pitch and level, in a random room with random noise. */
export function renderAugmentedScene(
  source: TrainingSource,
  { roomResponses, noises }: Acoustics,
  random: SeededRandom,
): TrainingScene {
  const leadMs = random.drawFloat(600, 1400);
  const dryAudio = padAudio(varySound(source, random), leadMs, 700);
  const levelDbfs = random.drawFloat(-45, -18);
  const isDegraded = random.drawFloat() < (source.isRecording ? 0.85 : 0.65);

  let audio = dryAudio;
  if (random.drawFloat() < (isDegraded ? 0.9 : 0.5)) {
    const roomResponse =
      random.drawFloat() < 0.5
        ? random.drawItem(roomResponses)
        : synthesizeRoomResponse(
            random,
            random.drawFloat(25, 100),
            random.drawFloat(0.02, 0.15),
          );
    audio = applyRoomResponse(audio, roomResponse);
  }
  audio = scaleToLevel(audio, levelDbfs);
  if (isDegraded) {
    // A television or a conversation is the most likely background.
    const babble = noises[noises.length - 1];
    const noise = random.drawFloat() < 0.3 ? babble : random.drawItem(noises);
    addLoopedNoise(audio, noise, levelDbfs - random.drawFloat(5, 22), random);
  }
  const isAlarm =
    source.type === 'fire_alarm' || source.type === 'smoke_detector';
  if (isAlarm && random.drawFloat() < 0.15) {
    const durationMs = convertSamplesToMs(audio.length);
    const vibration = synthesizeVibration(random, durationMs);
    addLoopedNoise(
      audio,
      vibration,
      levelDbfs + random.drawFloat(-10, 8),
      random,
    );
  }
  addNoiseFloor(audio, random, levelDbfs - random.drawFloat(30, 60));
  return { audio, dryAudio };
}

/** An augmented scene under music, speech or the phone's vibration, which is nearly as loud as the sound. */
export function renderMaskedScene(
  source: TrainingSource,
  acoustics: Acoustics,
  random: SeededRandom,
): TrainingScene {
  const leadMs = random.drawFloat(1000, 2500);
  const dryAudio = padAudio(varySound(source, random), leadMs, 700);
  const levelDbfs = random.drawFloat(-50, -25);
  const audio = scaleToLevel(
    applyRoomResponse(dryAudio, random.drawItem(acoustics.roomResponses)),
    levelDbfs,
  );
  const drawMasker = random.drawItem([
    () => random.drawItem(acoustics.music),
    () => random.drawItem(acoustics.speech),
    () => synthesizeVibration(random, convertSamplesToMs(audio.length)),
  ]);
  addLoopedNoise(
    audio,
    drawMasker(),
    levelDbfs - random.drawFloat(0, 12),
    random,
  );
  addNoiseFloor(audio, random, levelDbfs - random.drawFloat(20, 45));
  return { audio, dryAudio };
}
