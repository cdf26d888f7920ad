import {
  accumulateVector,
  multiplyMatrix,
  normalizeVector,
  sumVectors,
} from '../../src/audio/embedding/vector-math';
import legacyProjection from './legacy-projection.json';

export function poolWindowEmbeddings(windows: Float32Array[]): Float32Array {
  return normalizeVector(sumVectors(windows.map(normalizeVector)));
}

/** Version 1.0's unit voice vector for a pooled embedding. It stored this, scaled, with an offset appended. */
export function projectLegacyEmbedding(embedding: Float32Array): Float32Array {
  const centered = embedding.slice();
  accumulateVector(centered, legacyProjection.mean, -1);
  return normalizeVector(multiplyMatrix(legacyProjection.matrix, centered));
}
