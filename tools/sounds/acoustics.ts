import { readManifest } from '../audio/manifest';
import { SeededRandom } from '../audio/seeded-random';
import { decodeAudioCached } from './disk-cache';
import { readMusicRecordings } from './recordings';

export interface Acoustics {
  roomResponses: Float32Array[];
  noises: Float32Array[];
  music: Float32Array[];
  speech: Float32Array[];
}

const SPEECH_RECORDING_COUNT = 40;

export function readAcoustics(split: 'train' | 'test'): Acoustics {
  const decodeSplit = (name: string): Float32Array[] =>
    readManifest('speech', name)
      // Running water is a sound to detect, not a background noise.
      .filter(row => !row.path.includes('running_tap'))
      .map(row => decodeAudioCached(row.path));
  return {
    roomResponses: decodeSplit(`rir_${split}`),
    noises: decodeSplit(`noise_${split}`),
    music: readMusicRecordings(split === 'train' ? 'train' : 'eval_only').map(
      ({ path }) => decodeAudioCached(path),
    ),
    speech: new SeededRandom(1)
      .shuffleItems(
        readManifest('speech', split === 'train' ? 'train' : 'noise_reduction'),
      )
      .slice(0, SPEECH_RECORDING_COUNT)
      .map(row => decodeAudioCached(row.path)),
  };
}
