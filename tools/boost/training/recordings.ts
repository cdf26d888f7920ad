import { existsSync, mkdirSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import { SAMPLE_RATE_HZ } from '../../../src/audio/audio-format';
import { computeRms } from '../../audio/augmentation';
import { readManifest, resolveAudioDataPath } from '../../audio/manifest';
import { runProgram } from '../../audio/run-program';
import { BUILD_DIRECTORY } from '../cmake-build';
import { applyGain } from './signal-effects';

const CACHE_DIRECTORY = path.join(BUILD_DIRECTORY, 'boost-recordings');
/** Starting ffmpeg takes longer than decoding one recording. */
const FILES_PER_PROCESS = 100;

/** Sounds that a listener who wears earbuds must still hear. */
const WARNING_LABELS = [
  'baby_cry',
  'car_horn',
  'doorbell',
  'phone_ring',
  'siren',
  'smoke_detector',
  'timer',
];
/** Negative rows that the network must not learn to attenuate. */
const EXCLUDED_NOISES = [
  'cat',
  'glass_breaking',
  'laughing',
  'music',
  'speech',
];
const CONTINUOUS_NOISES = [
  'airplane',
  'crackling_fire',
  'engine',
  'helicopter',
  'rain',
  'sea_waves',
  'thunderstorm',
  'train',
  'vacuum_cleaner',
  'washing_machine',
  'wind',
];

/** Every recording has an RMS of 1. */
export interface Recordings {
  audiobookUtterances: Float32Array[];
  /** Non-native speakers, half of them children, recorded on phones. */
  learnerUtterances: Float32Array[];
  longNoises: Float32Array[];
  continuousNoises: Float32Array[];
  intermittentNoises: Float32Array[];
  /** One array for each label that has recordings. */
  warningSounds: Float32Array[][];
}

function getCachePath(filePath: string): string {
  const relativePath = path.relative(resolveAudioDataPath(), filePath);
  return path.join(CACHE_DIRECTORY, relativePath.replaceAll(path.sep, '-'));
}

function decodeIntoCache(filePaths: string[]): void {
  const cachePaths = filePaths.map(getCachePath);
  runProgram('ffmpeg', [
    ...'-nostdin -v error -y'.split(' '),
    ...filePaths.flatMap(filePath => ['-i', `file:${filePath}`]),
    ...cachePaths.flatMap((cachePath, index) => [
      ...`-map ${index} -ac 1 -ar ${SAMPLE_RATE_HZ} -f f32le`.split(' '),
      `file:${cachePath}.partial`,
    ]),
  ]);
  cachePaths.forEach(cachePath =>
    renameSync(`${cachePath}.partial`, cachePath),
  );
}

function loadRecordings(rows: { path: string }[]): Float32Array[] {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const uncachedPaths = rows
    .map(row => row.path)
    .filter(filePath => !existsSync(getCachePath(filePath)));
  while (uncachedPaths.length > 0) {
    decodeIntoCache(uncachedPaths.splice(0, FILES_PER_PROCESS));
  }
  return rows.map(row => {
    const bytes = new Uint8Array(readFileSync(getCachePath(row.path)));
    const samples = new Float32Array(bytes.buffer);
    applyGain(samples, -20 * Math.log10(computeRms(samples) + Number.EPSILON));
    return samples;
  });
}

export function loadTrainingRecordings(): Recordings {
  const speechRows = readManifest('speech', 'train');
  const soundRows = readManifest('sounds', 'train');
  const noiseRows = soundRows
    .filter(row => row.label.startsWith('negative:'))
    .map(row => ({ ...row, name: row.label.replace('negative:', '') }))
    .filter(row => !EXCLUDED_NOISES.includes(row.name));
  return {
    audiobookUtterances: loadRecordings(
      speechRows.filter(row => row.source.startsWith('librispeech')),
    ),
    learnerUtterances: loadRecordings(
      speechRows.filter(row => row.source === 'speechocean762'),
    ),
    longNoises: loadRecordings(readManifest('speech', 'noise_train')),
    continuousNoises: loadRecordings(
      noiseRows.filter(row => CONTINUOUS_NOISES.includes(row.name)),
    ),
    intermittentNoises: loadRecordings(
      noiseRows.filter(row => !CONTINUOUS_NOISES.includes(row.name)),
    ),
    warningSounds: WARNING_LABELS.map(label =>
      loadRecordings(soundRows.filter(row => row.label === label)),
    ).filter(recordings => recordings.length > 0),
  };
}
