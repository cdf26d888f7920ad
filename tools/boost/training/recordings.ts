import { decodeAudio } from '../../audio/decode-audio';
import { readManifest } from '../../audio/manifest';

export interface Recordings {
  utterances: Float32Array[];
  noises: Float32Array[];
}

function loadSplit(split: string): Float32Array[] {
  return readManifest('speech', split).map(row => decodeAudio(row.path));
}

export function loadTrainingRecordings(): Recordings {
  return { utterances: loadSplit('train'), noises: loadSplit('noise_train') };
}
