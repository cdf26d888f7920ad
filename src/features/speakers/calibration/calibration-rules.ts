import { convertMsToSamples } from '../../../audio/audio-format';
import type { SpeakerEmbedder } from '../../../audio/embedding/speaker-embedder';
import {
  computeDotProduct,
  computeMeanVector,
} from '../../../audio/embedding/vector-math';
import { computeLevelDbfs } from '../../../audio/level';
import { roundEmbedding } from '../round-embedding';
import { createComparisonVector } from '../timeline/similarity';

/** Recordings per voice profile. */
export const CALIBRATION_SAMPLE_COUNT = 3;
export const MIN_CALIBRATION_DURATION_MS = 4_000;
const MIN_CALIBRATION_LEVEL_DBFS = -40;
/** The capture is unprocessed, and gives a normal voice at -52 to -42 dBFS. */
const MICROPHONE_GAIN_DB = 20;
const MIN_CALIBRATION_QUALITY = 0.6;
const QUALITY_DIGIT_COUNT = 4;
const RECORDING_OFFSET = 0.5;

export type CalibrationSampleResult = 'accepted' | 'tooShort' | 'tooQuiet';

export interface CalibrationResult {
  /** The mean of the recordings' unprojected embeddings. */
  embedding: number[];
  /** Mean pairwise similarity of the recordings, from 0 to 1. */
  quality: number;
}

/** `audio` is 16 kHz mono in [-1, 1]. Its level is the RMS of the whole recording. */
export function checkCalibrationSample(
  audio: Float32Array,
): CalibrationSampleResult {
  if (audio.length < convertMsToSamples(MIN_CALIBRATION_DURATION_MS)) {
    return 'tooShort';
  }
  const levelDbfs = computeLevelDbfs(audio) + MICROPHONE_GAIN_DB;
  return levelDbfs > MIN_CALIBRATION_LEVEL_DBFS ? 'accepted' : 'tooQuiet';
}

/** The unprojected embedding of a recording, or null if it is a steady sound without a voice. */
export async function embedCalibrationSample(
  embedder: SpeakerEmbedder,
  audio: Float32Array,
): Promise<number[] | null> {
  const blocks = await embedder.embedRecording(audio);
  return blocks.length === 0
    ? null
    : Array.from(computeMeanVector(blocks.map(block => block.embedding)));
}

export function computeVoiceProfile(
  embedder: SpeakerEmbedder,
  embeddings: number[][],
): CalibrationResult {
  if (embeddings.length !== CALIBRATION_SAMPLE_COUNT) {
    throw new RangeError(
      `A voice profile needs ${CALIBRATION_SAMPLE_COUNT} embeddings, received ${embeddings.length}.`,
    );
  }
  const vectors = embeddings.map(embedding =>
    createComparisonVector(
      embedder.projectEmbedding(embedding),
      RECORDING_OFFSET,
    ),
  );
  const similarities = vectors.flatMap((first, index) =>
    vectors.slice(index + 1).map(second => computeDotProduct(first, second)),
  );
  const meanSimilarity =
    similarities.reduce((sum, similarity) => sum + similarity) /
    similarities.length;
  return {
    embedding: roundEmbedding(computeMeanVector(embeddings)),
    quality: Number(Math.max(0, meanSimilarity).toFixed(QUALITY_DIGIT_COUNT)),
  };
}

export function isWeakCalibration(quality: number): boolean {
  return quality < MIN_CALIBRATION_QUALITY;
}
