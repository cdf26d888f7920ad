import { convertMsToSamples } from '../../src/audio/audio-format';
import type { SoundType } from '../../src/audio/sounds/sound-classifier';
import type { HeadOutput } from '../../src/audio/sounds/sound-head';
import { readManifest } from '../audio/manifest';
import type { SeededRandom } from '../audio/seeded-random';
import { decodeAudioCached } from './disk-cache';
import { FOLD_COUNT, readMusicRecordings, readRecordings } from './recordings';
import * as bells from './synthesis/bells';
import { synthesizeKnocks } from './synthesis/knocks';
import { applyLowPass, synthesizeNoise } from './synthesis/signals';
import * as patterns from './synthesis/sounder-patterns';
import * as sounders from './synthesis/sounders';

/** A sound from which training scenes are rendered. */
export interface TrainingSource {
  /** Unique. It seeds the scenes, so that a new source changes no other scene. */
  name: string;
  createAudio(random: SeededRandom): Float32Array;
  /** Undefined for a sound that must fire no alert. */
  type?: SoundType;
  /** Outputs for which the sound is neither a positive nor a negative example. */
  ambiguousOutputs: HeadOutput[];
  fold: number;
  /** True for a row of the sound manifest, which is also rendered without augmentation. */
  isRecording: boolean;
  augmentedSceneCount: number;
  /** Count of further scenes under music, speech or the phone's vibration. */
  maskedSceneCount: number;
}

/** Types with few recordings get more scenes from each. */
const AUGMENTED_SCENE_COUNTS: Partial<Record<SoundType, number>> = {
  doorbell: 30,
  phone_ring: 30,
  smoke_detector: 12,
  timer: 6,
  knock: 14,
  dog_bark: 6,
  water_running: 6,
  car_horn: 4,
  siren: 4,
  baby_cry: 6,
};

const SPEECH_SOURCE_COUNT = 200;
const MUSIC_EXCERPT_MS = 8000;
const MUSIC_SCENE_COUNT = 3;

function synthesizeColoredNoise(random: SeededRandom): Float32Array {
  const feedback = random.drawItem([0, 0.5, 0.8, 0.95, 0.99]);
  return applyLowPass(synthesizeNoise(3000, random), feedback);
}

interface Synthesizer {
  synthesize(random: SeededRandom): Float32Array;
  count: number;
  type?: SoundType;
  ambiguousOutputs?: HeadOutput[];
}

const SYNTHESIZERS: Synthesizer[] = [
  { synthesize: bells.synthesizeDoorbell, count: 260, type: 'doorbell' },
  { synthesize: bells.synthesizeTelephoneBell, count: 100, type: 'phone_ring' },
  {
    synthesize: sounders.synthesizeTelephoneTrill,
    count: 120,
    type: 'phone_ring',
  },
  {
    synthesize: bells.synthesizeFireBell,
    count: 80,
    type: 'fire_alarm',
    ambiguousOutputs: ['phone_ring'],
  },
  { synthesize: sounders.synthesizeFireHorn, count: 90, type: 'fire_alarm' },
  {
    synthesize: sounders.synthesizeFireSweep,
    count: 90,
    type: 'siren',
    ambiguousOutputs: ['timer', 'sounder'],
  },
  {
    synthesize: sounders.synthesizeSmokeDetector,
    count: 150,
    type: 'smoke_detector',
  },
  {
    synthesize: patterns.synthesizeSingleToneSounder,
    count: 120,
    type: 'timer',
    ambiguousOutputs: ['sounder'],
  },
  {
    synthesize: patterns.synthesizeTwoToneSounder,
    count: 100,
    type: 'siren',
    ambiguousOutputs: ['timer', 'sounder'],
  },
  {
    synthesize: patterns.synthesizeSweepingSounder,
    count: 80,
    type: 'siren',
    ambiguousOutputs: ['timer', 'sounder'],
  },
  { synthesize: sounders.synthesizeTimerBeeps, count: 180, type: 'timer' },
  {
    synthesize: sounders.synthesizeCarbonMonoxideAlarm,
    count: 180,
    type: 'timer',
  },
  {
    synthesize: sounders.synthesizeLowFrequencyAlarm,
    count: 50,
    type: 'timer',
    ambiguousOutputs: ['sounder'],
  },
  { synthesize: synthesizeKnocks, count: 120, type: 'knock' },
  { synthesize: sounders.synthesizeChirp, count: 80 },
  { synthesize: sounders.synthesizeVibration, count: 100 },
  {
    synthesize: bells.synthesizeNotification,
    count: 100,
    ambiguousOutputs: ['timer', 'phone_ring'],
  },
  { synthesize: bells.synthesizeTune, count: 50 },
  { synthesize: synthesizeColoredNoise, count: 50 },
];

function listRecordedSources(): TrainingSource[] {
  return readRecordings('train').map(({ name, path, type, fold }) => ({
    name,
    createAudio: () => decodeAudioCached(path),
    type,
    ambiguousOutputs: [],
    fold,
    isRecording: true,
    augmentedSceneCount: (type && AUGMENTED_SCENE_COUNTS[type]) ?? 2,
    maskedSceneCount: type ? 2 : 0,
  }));
}

/** Speech is the most common sound in a home, and the sound manifest has little of it. */
function listSpeechSources(): TrainingSource[] {
  const rows = readManifest('speech', 'train');
  return Array.from({ length: SPEECH_SOURCE_COUNT }, (_, index) => {
    const row = rows[Math.floor((index * rows.length) / SPEECH_SOURCE_COUNT)];
    return {
      name: `speech/${index}`,
      createAudio: () => decodeAudioCached(row.path),
      ambiguousOutputs: [],
      fold: index % FOLD_COUNT,
      isRecording: false,
      augmentedSceneCount: 1,
      maskedSceneCount: 1,
    };
  });
}

/** A long recording counts as one negative, although a home hears music for hours. */
function listMusicSources(): TrainingSource[] {
  const sampleCount = convertMsToSamples(MUSIC_EXCERPT_MS);
  return readMusicRecordings().flatMap(({ name, path, fold }) => {
    const audio = decodeAudioCached(path);
    return Array.from({ length: audio.length / sampleCount }, (_, index) => ({
      name: `${name}/${index}`,
      createAudio: () =>
        audio.subarray(index * sampleCount, (index + 1) * sampleCount),
      ambiguousOutputs: [],
      fold,
      isRecording: false,
      augmentedSceneCount: MUSIC_SCENE_COUNT,
      maskedSceneCount: 0,
    }));
  });
}

function listSynthesizedSources(): TrainingSource[] {
  return SYNTHESIZERS.flatMap(({ synthesize, count, type, ambiguousOutputs }) =>
    Array.from({ length: count }, (_, index) => ({
      name: `${synthesize.name}/${index}`,
      createAudio: synthesize,
      type,
      ambiguousOutputs: ambiguousOutputs ?? [],
      fold: index % FOLD_COUNT,
      isRecording: false,
      augmentedSceneCount: 1,
      maskedSceneCount: type && index % 3 === 0 ? 1 : 0,
    })),
  );
}

/** Only rows of the `train` splits and synthesized audio. */
export function listTrainingSources(): TrainingSource[] {
  return [
    ...listSynthesizedSources(),
    ...listRecordedSources(),
    ...listSpeechSources(),
    ...listMusicSources(),
  ];
}
