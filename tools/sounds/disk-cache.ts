import { createHash } from 'node:crypto';
import {
  appendFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ModelRunner } from '../../src/audio/model-runner';
import { MODEL_CLASS_COUNT } from '../../src/audio/sounds/head-features';
import { decodeAudio } from '../audio/decode-audio';
import { SOUND_MODEL_PATH } from '../models/model-paths';
import { createNodeModelRunner } from '../models/node-model-runner';

const CACHE_DIRECTORY = path.join(tmpdir(), 'saylight-sound-cache');
/** The heads of the latest training run, which cross-validation reads. */
export const FOLD_HEADS_PATH = path.join(CACHE_DIRECTORY, 'fold-heads.json');

const HASH_LENGTH = 32;
/** YAMNet's scores are multiples of 1/256, so one byte holds a score exactly. */
const SCORE_STEP_COUNT = 256;

function hashContent(content: NodeJS.ArrayBufferView): string {
  return createHash('md5').update(content).digest('hex');
}

function resolveCachePath(sourcePath: string, extension: string): string {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  return path.join(
    CACHE_DIRECTORY,
    hashContent(readFileSync(sourcePath)) + extension,
  );
}

/** Like `decodeAudio`, but runs ffmpeg once for each file content. */
export function decodeAudioCached(filePath: string): Float32Array {
  const cachePath = resolveCachePath(filePath, '.f32');
  if (!existsSync(cachePath)) {
    const temporaryPath = `${cachePath}.${process.pid}`;
    writeFileSync(temporaryPath, decodeAudio(filePath));
    renameSync(temporaryPath, cachePath);
  }
  return new Float32Array(new Uint8Array(readFileSync(cachePath)).buffer);
}

/** Runs YAMNet once for each distinct input, across processes. */
export function createCachedModelRunner(): ModelRunner {
  const runner = createNodeModelRunner(SOUND_MODEL_PATH);
  const cachePath = resolveCachePath(SOUND_MODEL_PATH, '.scores');
  const records = readFileSync(cachePath, { flag: 'a+' });
  const recordLength = HASH_LENGTH + MODEL_CLASS_COUNT;
  const stepsByHash = new Map<string, Uint8Array>();
  for (let end = recordLength; end <= records.length; end += recordLength) {
    const record = records.subarray(end - recordLength, end);
    stepsByHash.set(
      record.toString('ascii', 0, HASH_LENGTH),
      record.subarray(HASH_LENGTH),
    );
  }

  return {
    loadModel: runner.loadModel,
    async runModel(input) {
      const hash = hashContent(input);
      let steps = stepsByHash.get(hash);
      if (!steps) {
        const scores = await runner.runModel(input);
        steps = Uint8Array.from(scores, score => score * SCORE_STEP_COUNT);
        stepsByHash.set(hash, steps);
        appendFileSync(cachePath, Buffer.concat([Buffer.from(hash), steps]));
      }
      return new Float32Array(steps).map(step => step / SCORE_STEP_COUNT);
    },
  };
}
