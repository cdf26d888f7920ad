import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { decodeAudio } from '../../audio/decode-audio';
import { readManifest } from '../../audio/manifest';
import { BUILD_DIRECTORY } from '../cmake-build';

const CACHE_DIRECTORY = path.join(BUILD_DIRECTORY, 'boost-training');

export interface Recordings {
  utterances: Float32Array[];
  noises: Float32Array[];
}

function loadSplit(split: string): Float32Array[] {
  return readManifest('speech', split).map(row => {
    const cachePath = path.join(
      CACHE_DIRECTORY,
      `${path.basename(row.path)}.f32`,
    );
    if (!existsSync(cachePath)) {
      writeFileSync(cachePath, decodeAudio(row.path));
    }
    return new Float32Array(new Uint8Array(readFileSync(cachePath)).buffer);
  });
}

export function loadTrainingRecordings(): Recordings {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  return { utterances: loadSplit('train'), noises: loadSplit('noise_train') };
}
