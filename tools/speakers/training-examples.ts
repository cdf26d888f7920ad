import { convertMsToSamples } from '../../src/audio/audio-format';
import { computeWindowEmbeddings } from '../../src/audio/embedding/window-embeddings';
import type { ModelRunner } from '../../src/audio/model-runner';
import { decodeAudio } from '../audio/decode-audio';
import { readManifest } from '../audio/manifest';
import type { SpeechManifestRow } from '../audio/manifest';
import { SeededRandom } from '../audio/seeded-random';
import { AcousticConditions } from './acoustic-conditions';
import type { NoiseType } from './acoustic-conditions';

export interface Utterance extends SpeechManifestRow {
  audio: Float32Array;
}

/** One pass over every training utterance. */
export interface Variant {
  seed: number;
  /** Range of the crop's duration. A shorter utterance is used whole. */
  durationRangeMs: [number, number];
  noiseType?: NoiseType;
}

export interface TrainingExample {
  speaker: string;
  source: string;
  windowEmbeddings: number[][];
}

export function readTrainingUtterances(): Utterance[] {
  return readManifest('speech', 'train').map(row => ({
    ...row,
    audio: decodeAudio(row.path),
  }));
}

function cropAudio(
  audio: Float32Array,
  durationMs: number,
  random: SeededRandom,
): Float32Array {
  const sampleCount = Math.min(audio.length, convertMsToSamples(durationMs));
  const startIndex = random.drawIndex(audio.length - sampleCount + 1);
  return audio.subarray(startIndex, startIndex + sampleCount);
}

export async function extractExamples(
  runner: ModelRunner,
  utterances: Utterance[],
  { seed, durationRangeMs, noiseType }: Variant,
): Promise<TrainingExample[]> {
  const random = new SeededRandom(seed);
  const conditions = new AcousticConditions(
    utterances.map(utterance => utterance.audio),
    random,
  );
  const examples: TrainingExample[] = [];
  for (const { speaker, source, audio } of utterances) {
    const crop = cropAudio(audio, random.drawFloat(...durationRangeMs), random);
    const input = noiseType ? conditions.degradeSpeech(crop, noiseType) : crop;
    examples.push({
      speaker,
      source,
      windowEmbeddings: await computeWindowEmbeddings(runner, input),
    });
  }
  return examples;
}
