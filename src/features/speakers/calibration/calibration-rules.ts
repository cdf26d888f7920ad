import { convertMsToSamples } from '../../../audio/audio-format';
import type { Embedding } from '../../../audio/embedding/speaker-embedder';
import {
  computeCosineSimilarity,
  computeMeanVector,
} from '../../../audio/embedding/vector-math';
import { computeLevelDbfs } from '../../../audio/level';

/** Recordings per voice profile. */
export const CALIBRATION_SAMPLE_COUNT = 3;
export const MIN_CALIBRATION_DURATION_MS = 4_000;
const MIN_CALIBRATION_LEVEL_DBFS = -40;
const MIN_CALIBRATION_QUALITY = 0.6;

export type CalibrationSampleResult = 'accepted' | 'tooShort' | 'tooQuiet';

export interface CalibrationResult {
  embedding: Embedding;
  /** Mean pairwise cosine similarity of the recordings, limited to [0, 1]. */
  quality: number;
}

/** `audio` is 16 kHz mono in [-1, 1]. Its level is the RMS of the whole recording. */
export function checkCalibrationSample(
  audio: Float32Array,
): CalibrationSampleResult {
  if (audio.length < convertMsToSamples(MIN_CALIBRATION_DURATION_MS)) {
    return 'tooShort';
  }
  return computeLevelDbfs(audio) > MIN_CALIBRATION_LEVEL_DBFS
    ? 'accepted'
    : 'tooQuiet';
}

export function computeVoiceProfile(
  embeddings: Embedding[],
): CalibrationResult {
  if (embeddings.length !== CALIBRATION_SAMPLE_COUNT) {
    throw new RangeError(
      `A voice profile needs ${CALIBRATION_SAMPLE_COUNT} embeddings, received ${embeddings.length}.`,
    );
  }
  const similarities = embeddings.flatMap((first, index) =>
    embeddings
      .slice(index + 1)
      .map(second => computeCosineSimilarity(first, second)),
  );
  const meanSimilarity =
    similarities.reduce((sum, similarity) => sum + similarity) /
    similarities.length;
  return {
    embedding: computeMeanVector(embeddings),
    quality: Math.min(1, Math.max(0, meanSimilarity)),
  };
}

export function isWeakCalibration(quality: number): boolean {
  return quality < MIN_CALIBRATION_QUALITY;
}
