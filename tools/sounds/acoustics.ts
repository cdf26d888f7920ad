import { readManifest } from '../audio/manifest';
import { decodeAudioCached } from './disk-cache';

export interface Acoustics {
  roomResponses: Float32Array[];
  noises: Float32Array[];
}

export function readAcoustics(split: 'train' | 'test'): Acoustics {
  const decodeSplit = (name: string): Float32Array[] =>
    readManifest('speech', name)
      // Running water is a sound to detect, not a background noise.
      .filter(row => !row.path.includes('running_tap'))
      .map(row => decodeAudioCached(row.path));
  return {
    roomResponses: decodeSplit(`rir_${split}`),
    noises: decodeSplit(`noise_${split}`),
  };
}
