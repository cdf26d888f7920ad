import type { Embedding } from './speaker-embedder';
import {
  computeDotProduct,
  computeMeanVector,
  normalizeVector,
} from './vector-math';

// Selected by cross-validation on the training speakers; see docs/speaker-labels.md.
const BASE_SIMILARITY_OFFSET = 0.52;
const NOISE_OFFSET_GAIN = 0.09;
const LOG_DURATION_OFFSET_GAIN = -0.04;
const REFERENCE_DURATION_MS = 3_000;

// The range of durations in the training data.
const MIN_DURATION_MS = 1_000;
const MAX_DURATION_MS = 6_000;

/** Trained parameters that map the model's 192 values to an `Embedding`. */
export interface SpeakerProjection {
  mean: number[];
  /** One row per `Embedding` value, except the last. */
  matrix: number[][];
  /** A linear estimate of the noise in a recording: 0 for clean speech, 1 for noisy. */
  noiseEstimator: { weights: number[]; bias: number };
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Noisy and short recordings of one voice agree less, so their offset is higher. */
function computeSimilarityOffset(
  noiseEstimate: number,
  durationMs: number,
): number {
  const relativeDuration =
    clampValue(durationMs, MIN_DURATION_MS, MAX_DURATION_MS) /
    REFERENCE_DURATION_MS;
  return (
    BASE_SIMILARITY_OFFSET +
    NOISE_OFFSET_GAIN * clampValue(noiseEstimate, 0, 1) +
    LOG_DURATION_OFFSET_GAIN * Math.log(relativeDuration)
  );
}

export function poolWindowEmbeddings(windowEmbeddings: number[][]): number[] {
  return normalizeVector(
    computeMeanVector(windowEmbeddings.map(normalizeVector)),
  );
}

/**
 * Returns a unit vector whose last value is shared by all voices. Two vectors
 * with the same offset have the cosine `offset + (1 - offset) * voiceCosine`,
 * which puts the model's scores on the scale of the fixed assignment thresholds.
 */
export function projectEmbedding(
  { mean, matrix, noiseEstimator }: SpeakerProjection,
  pooledEmbedding: number[],
  durationMs: number,
): Embedding {
  const centered = pooledEmbedding.map((value, index) => value - mean[index]);
  const voice = normalizeVector(
    matrix.map(row => computeDotProduct(row, centered)),
  );
  const noiseEstimate =
    computeDotProduct(noiseEstimator.weights, pooledEmbedding) +
    noiseEstimator.bias;
  const offset = computeSimilarityOffset(noiseEstimate, durationMs);
  return [
    ...voice.map(value => value * Math.sqrt(1 - offset)),
    Math.sqrt(offset),
  ];
}
