import type { Embedding } from './speaker-embedder';
import {
  computeDotProduct,
  computeMeanVector,
  normalizeVector,
} from './vector-math';

/** Trained parameters that map the model's 192 values to an `Embedding`. */
export interface SpeakerProjection {
  mean: number[];
  /** One row per output value, except the last. */
  matrix: number[][];
  constantWeight: number;
}

export function poolWindowEmbeddings(windowEmbeddings: number[][]): number[] {
  return normalizeVector(
    computeMeanVector(windowEmbeddings.map(normalizeVector)),
  );
}

export function projectEmbedding(
  { mean, matrix, constantWeight }: SpeakerProjection,
  windowEmbeddings: number[][],
): Embedding {
  const centered = poolWindowEmbeddings(windowEmbeddings).map(
    (value, index) => value - mean[index],
  );
  const direction = normalizeVector(
    matrix.map(row => computeDotProduct(row, centered)),
  );
  return [
    ...direction.map(value => value * Math.sqrt(1 - constantWeight)),
    Math.sqrt(constantWeight),
  ];
}
